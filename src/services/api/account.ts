import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../query/queryClient';
import { request } from './client';
import type { RequestBody } from './requestTypes';
import type { Account, Schemas } from './types';

/** The server tells a suspended user nothing but the notice. */
export type AccountState = Account | { suspension: Schemas['Suspension'] };

export const accountQueryOptions = queryOptions<AccountState>({
  queryKey: ['account'],
  queryFn: ({ signal }) => request('get', '/me', { signal }),
  meta: { persist: true },
});

/** Stores a state that the server returned, and cancels any older fetch still in flight. */
export function setCachedAccount(account: AccountState): void {
  void queryClient.cancelQueries({ queryKey: accountQueryOptions.queryKey });
  queryClient.setQueryData(accountQueryOptions.queryKey, account);
}

export function refreshAccount(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: accountQueryOptions.queryKey });
}

export async function createProfile(body: RequestBody<'put', '/me/profile'>): Promise<void> {
  setCachedAccount(await request('put', '/me/profile', { body }));
}

export async function updateProfile(body: RequestBody<'patch', '/me/profile'>): Promise<void> {
  setCachedAccount(await request('patch', '/me/profile', { body }));
}

/** For name, photo, bio, anonymity and interests, which also appear in other cached data. */
export async function updatePublicProfile(body: Schemas['ProfileChanges']): Promise<void> {
  await updateProfile(body);
  void queryClient.invalidateQueries();
}

export function updateInterests(interestIds: string[]): Promise<void> {
  return updatePublicProfile({ interestIds });
}
