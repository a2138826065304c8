import { queryOptions } from '@tanstack/react-query';
import type { CursorListSource } from '../query/cursorList';
import { queryClient } from '../query/queryClient';
import {
  findCachedThread,
  type InboxFilter,
  refreshThread,
  removeFromInbox,
  storeThread,
  threadKeys,
} from '../threads/threadCache';
import { storeMessage } from '../threads/threadHistory';
import { request } from './client';
import type { RequestBody } from './requestTypes';
import type { Schemas } from './types';

type Thread = Schemas['Thread'];

export function getInboxSource(filter: InboxFilter): CursorListSource<Thread> {
  return {
    queryKey: threadKeys.list(filter),
    fetchPage: (cursor, signal) =>
      request('get', '/threads', { query: { filter, cursor }, signal }),
    meta: { persist: true },
  };
}

export function getSearchSource(query: string): CursorListSource<Schemas['ThreadSearchResult']> {
  return {
    queryKey: threadKeys.search(query),
    fetchPage: (cursor, signal) =>
      request('get', '/threads/search', { query: { query, cursor }, signal }),
  };
}

export function getRecipientSource(query: string): CursorListSource<Schemas['Recipient']> {
  return {
    queryKey: threadKeys.recipients(query),
    fetchPage: (cursor, signal) =>
      request('get', '/threads/recipients', { query: { query, cursor }, signal }),
  };
}

export const unreadSummaryQueryOptions = queryOptions({
  queryKey: threadKeys.unread,
  queryFn: ({ signal }) => request('get', '/threads/unread', { signal }),
  meta: { persist: true },
});

/** Exists only while the thread is open. Offline, it starts from the saved inbox. */
export function getThreadOptions(id: string) {
  return queryOptions({
    queryKey: threadKeys.detail(id),
    queryFn: ({ signal }) => request('get', '/threads/{id}', { params: { id }, signal }),
    initialData: () => findCachedThread(id),
    gcTime: 0,
  });
}

export function getThreadLookupOptions(userId: string) {
  return queryOptions({
    queryKey: threadKeys.lookup(userId),
    queryFn: ({ signal }) =>
      request('get', '/users/{id}/thread', { params: { id: userId }, signal }),
    gcTime: 0,
  });
}

/** Returns the id of the thread with `userId`, which is created if the lookup found none. */
export async function ensureThread(userId: string): Promise<string> {
  const { queryKey } = getThreadLookupOptions(userId);
  const knownThread = queryClient.getQueryData(queryKey)?.thread;
  if (knownThread) return knownThread.id;
  const thread = await request('post', '/threads', { body: { userId } });
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (lookup) => lookup && { ...lookup, thread });
  return thread.id;
}

export async function updateThread(id: string, body: RequestBody<'patch', '/threads/{id}'>) {
  storeThread(await request('patch', '/threads/{id}', { params: { id }, body }));
  if (body.isHidden === true) removeFromInbox(id);
  if (body.isHidden === false) refreshThread(id);
}

export async function acceptRequest(id: string): Promise<void> {
  storeThread(await request('post', '/threads/{id}/accept', { params: { id } }));
}

export async function markThreadRead(id: string, sequence: number): Promise<void> {
  storeThread(await request('post', '/threads/{id}/read', { params: { id }, body: { sequence } }));
}

/** `emoji` is null to remove the user's reaction. */
export async function setReaction(id: string, messageId: string, emoji: string | null) {
  const message = await request('put', '/threads/{id}/messages/{messageId}/reaction', {
    params: { id, messageId },
    body: { emoji },
  });
  storeMessage(id, message);
}

export async function unsendMessage(id: string, messageId: string): Promise<void> {
  const params = { id, messageId };
  storeMessage(id, await request('delete', '/threads/{id}/messages/{messageId}', { params }));
}
