import { queryOptions } from '@tanstack/react-query';
import type { CursorListSource } from '../query/cursorList';
import { queryClient } from '../query/queryClient';
import { setCachedAccount } from './account';
import { request } from './client';
import type { Schemas } from './types';

export function getInterestOptions(interestId: string) {
  return queryOptions({
    queryKey: ['interest', interestId],
    queryFn: ({ signal }) =>
      request('get', '/interests/{id}', { params: { id: interestId }, signal }),
  });
}

export function getInterestPeopleSource(
  interestId: string,
): CursorListSource<Schemas['PersonEntry']> {
  return {
    queryKey: ['people', 'interest', interestId],
    fetchPage: (cursor, signal) =>
      request('get', '/interests/{id}/people', {
        params: { id: interestId },
        query: { cursor },
        signal,
      }),
  };
}

/** Membership also decides the feed, the member counts and what profiles have in common. */
export async function setInterestMembership(interestId: string, isMember: boolean): Promise<void> {
  const options = { params: { id: interestId } };
  setCachedAccount(await request(isMember ? 'put' : 'delete', '/me/interests/{id}', options));
  void queryClient.invalidateQueries();
}
