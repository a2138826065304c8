import { type CursorListData, type CursorListSource, updateListItems } from '../query/cursorList';
import { queryClient } from '../query/queryClient';
import { request } from './client';
import type { RequestBody } from './requestTypes';
import type { Schemas } from './types';

export type Post = Schemas['Post'];

export type PostSource =
  { type: 'feed' } | { type: 'user'; userId: string } | { type: 'interest'; interestId: string };

const POST_LISTS_KEY = ['posts'];

function getPostListKey(source: PostSource) {
  return [...POST_LISTS_KEY, source];
}

function fetchPosts(source: PostSource, cursor: string | undefined, signal: AbortSignal) {
  const options = { query: { cursor }, signal };
  switch (source.type) {
    case 'feed':
      return request('get', '/feed', options);
    case 'user':
      return request('get', '/users/{id}/posts', { ...options, params: { id: source.userId } });
    case 'interest':
      return request('get', '/interests/{id}/posts', {
        ...options,
        params: { id: source.interestId },
      });
  }
}

export function getPostListSource(source: PostSource): CursorListSource<Post> {
  return {
    queryKey: getPostListKey(source),
    fetchPage: (cursor, signal) => fetchPosts(source, cursor, signal),
    meta: { persist: source.type === 'feed' },
  };
}

function updatePosts(queryKey: unknown[], update: (posts: Post[], pageIndex: number) => Post[]) {
  queryClient.setQueriesData<CursorListData<Post>>({ queryKey }, (data) =>
    updateListItems(data, update),
  );
}

/** Refetches post lists, and the post count of a profile. */
function refetchAfterPostChange(): void {
  void queryClient.invalidateQueries({ queryKey: POST_LISTS_KEY });
  void queryClient.invalidateQueries({ queryKey: ['profile'] });
}

/** Drops the later pages of a list, so that its next refetch is one request. */
export function keepFirstPostPage(source: PostSource): void {
  queryClient.setQueryData<CursorListData<Post>>(
    getPostListKey(source),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}

export async function createPost(body: RequestBody<'post', '/posts'>): Promise<Post> {
  const post = await request('post', '/posts', { body });
  const sources: PostSource[] = [
    { type: 'feed' },
    { type: 'user', userId: post.author.id },
    ...post.interests.map(({ id }): PostSource => ({ type: 'interest', interestId: id })),
  ];
  for (const source of sources) {
    keepFirstPostPage(source);
    // After a retry, a list can hold the post already.
    updatePosts(getPostListKey(source), (posts) =>
      posts.some(({ id }) => id === post.id) ? posts : [post, ...posts],
    );
  }
  refetchAfterPostChange();
  return post;
}

export async function deletePost(postId: string): Promise<void> {
  await request('delete', '/posts/{id}', { params: { id: postId } });
  updatePosts(POST_LISTS_KEY, (posts) => posts.filter(({ id }) => id !== postId));
  refetchAfterPostChange();
}

export function removeCachedPostsByAuthor(userId: string): void {
  updatePosts(POST_LISTS_KEY, (posts) => posts.filter(({ author }) => author.id !== userId));
}

/** Records a follow or unfollow in every cached post of `userId`, and refetches the feed. */
export function setFollowingInPosts(userId: string, isFollowingAuthor: boolean): void {
  updatePosts(POST_LISTS_KEY, (posts) =>
    posts.map((post) => (post.author.id === userId ? { ...post, isFollowingAuthor } : post)),
  );
  void queryClient.invalidateQueries({ queryKey: getPostListKey({ type: 'feed' }) });
}
