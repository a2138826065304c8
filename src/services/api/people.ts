import { queryOptions } from '@tanstack/react-query';
import { type CursorListData, type CursorListSource, updateListItems } from '../query/cursorList';
import { queryClient } from '../query/queryClient';
import { request } from './client';
import { removeCachedPostsByAuthor, setFollowingInPosts } from './posts';
import type { Schemas } from './types';

export type Profile = Schemas['Profile'];
export type FollowListKind = 'followers' | 'following';
type PersonEntry = Schemas['PersonEntry'];

export function getProfileOptions(userId: string) {
  return queryOptions({
    queryKey: ['profile', userId],
    queryFn: ({ signal }) => request('get', '/users/{id}', { params: { id: userId }, signal }),
  });
}

export function getFollowListSource(
  userId: string,
  kind: FollowListKind,
): CursorListSource<PersonEntry> {
  return {
    queryKey: ['people', kind, userId],
    fetchPage: (cursor, signal) =>
      request('get', `/users/{id}/${kind}`, { params: { id: userId }, query: { cursor }, signal }),
  };
}

function updatePersonLists(update: (entries: PersonEntry[]) => PersonEntry[]): void {
  queryClient.setQueriesData<CursorListData<PersonEntry>>({ queryKey: ['people'] }, (data) =>
    updateListItems(data, update),
  );
}

/** Removes a blocked user from every cached list, without waiting for the refetch. */
export function removeCachedPerson(userId: string): void {
  updatePersonLists((entries) => entries.filter(({ person }) => person.id !== userId));
  removeCachedPostsByAuthor(userId);
}

/** Follows or unfollows `userId`, and records it in every cached profile, list and post. */
export async function setFollowing(userId: string, isFollowing: boolean): Promise<void> {
  const profile = await request(isFollowing ? 'put' : 'delete', '/users/{id}/follow', {
    params: { id: userId },
  });
  // A fetch in flight may predate the change, so it restarts.
  void queryClient.invalidateQueries({ queryKey: ['people'], fetchStatus: 'fetching' });
  void queryClient.invalidateQueries({ queryKey: ['profile'] });
  queryClient.setQueryData(getProfileOptions(userId).queryKey, profile);
  updatePersonLists((entries) =>
    entries.map((entry) => (entry.person.id === userId ? { ...entry, isFollowing } : entry)),
  );
  // An open list keeps an unfollowed row, so that the unfollow can be undone there.
  void queryClient.invalidateQueries({ queryKey: ['people'], refetchType: 'none' });
  setFollowingInPosts(userId, isFollowing);
}
