import { getInterestId } from '../../dev/members.js';
import type { Post, PostInput } from '../../src/modules/posts/schemas.js';
import type { TestMember } from './members.js';
import type { Page } from './threads.js';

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
  const { body } = await viewer.get<Page<Post>>(path);
  return body.items.map((post) => post.id);
}

/** Follows the cursors of a list to its end. `betweenPages` runs after each page but the last. */
export async function listPages<Item>(
  viewer: TestMember,
  path: string,
  betweenPages?: () => Promise<unknown>,
): Promise<Item[][]> {
  let { body } = await viewer.get<Page<Item>>(path);
  const pages = [body.items];
  while (body.nextCursor) {
    await betweenPages?.();
    ({ body } = await viewer.get<Page<Item>>(`${path}?cursor=${body.nextCursor}`));
    pages.push(body.items);
  }
  return pages;
}
