import type { Post } from '../../src/services/api/posts';
import { INTERESTS } from './factories';

export function buildPost(overrides: Partial<Post> = {}): Post {
  const { id = 'post-1' } = overrides;
  return {
    id,
    author: { id: 'author-id', name: 'Amber Lynx', appearance: 'anonymous', photo: null },
    isFollowingAuthor: false,
    canMessageAuthor: true,
    body: `Body of ${id}`,
    interests: [INTERESTS.jazz],
    media: [],
    createdAt: '2026-01-04T12:00:00.000Z',
    ...overrides,
  };
}

export function buildPostPage(items: Post[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
