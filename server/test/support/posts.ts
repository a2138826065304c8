import { getInterestId } from '../../dev/members.js';
import type { Post, PostInput } from '../../src/modules/posts/schemas.js';
import type { TestMember } from './members.js';

export interface PostPage {
  items: Post[];
  nextCursor: string | null;
}

/** Sends POST /posts with a valid input, changed by `overrides`, and returns the response. */
export function submitPost(author: TestMember, overrides: Partial<PostInput> = {}) {
  const input = { body: 'A post', interestIds: [getInterestId('jazz')], ...overrides };
  return author.post<Post>('/posts', input);
}

/** Publishes a post. Its default interest is in the feed of every default member. */
export async function createPost(author: TestMember, overrides?: Partial<PostInput>) {
  const { status, body } = await submitPost(author, overrides);
  if (status !== 200) throw new Error(`POST /posts answered ${status}: ${body.message}`);
  return body;
}

/** The ids on the first page of a post list. */
export async function listPostIds(viewer: TestMember, path = '/feed'): Promise<string[]> {
  const { body } = await viewer.get<PostPage>(path);
  return body.items.map((post) => post.id);
}
