import type { QueryKey } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import { type CursorListData, updateListItems } from '../query/cursorList';
import { queryClient } from '../query/queryClient';

type Thread = Schemas['Thread'];

export function isUnread(thread: Thread): boolean {
  return thread.unreadCount > 0 || thread.isMarkedUnread;
}

const INBOX_FILTERS = {
  all: (thread: Thread) => !thread.isRequest,
  matches: (thread: Thread) => !thread.isRequest && thread.origin === 'match',
  unread: (thread: Thread) => !thread.isRequest && isUnread(thread),
  requests: (thread: Thread) => thread.isRequest,
};

export type InboxFilter = keyof typeof INBOX_FILTERS;

const FILTER_NAMES = Object.keys(INBOX_FILTERS) as InboxFilter[];

export const threadKeys = {
  all: ['threads'],
  lists: ['threads', 'list'],
  list: (filter: InboxFilter) => ['threads', 'list', filter],
  unread: ['threads', 'unread'],
  search: (query: string) => ['threads', 'search', query],
  recipients: (query: string) => ['threads', 'recipients', query],
  detail: (threadId: string) => ['threads', 'detail', threadId],
  lookup: (userId: string) => ['threads', 'lookup', userId],
  histories: ['threads', 'history'],
  history: (threadId: string) => ['threads', 'history', threadId],
} as const;

// Structural sharing compares by index, so it would copy every item that a new one displaces.
// An event that patches a query also marks it fresh, so every query is refetched when it is shown.
queryClient.setQueryDefaults(threadKeys.all, { structuralSharing: false, staleTime: 0 });

/** Refetches, and discards any response that is already on its way and so may be older. */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function refreshThread(threadId: string): void {
  for (const queryKey of [threadKeys.detail(threadId), threadKeys.lists, threadKeys.unread]) {
    void restartQueries(queryKey);
  }
}

/** Returns the most recent copy among the open thread and the inbox lists. */
export function findCachedThread(threadId: string): Thread | undefined {
  const openThread = queryClient.getQueryData<Thread>(threadKeys.detail(threadId));
  if (openThread) return openThread;
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: threadKeys.lists })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(
      ({ queryKey }) => queryClient.getQueryData<CursorListData<Thread>>(queryKey)?.pages ?? [],
    )
    .flatMap((page) => page.items)
    .find((thread) => thread.id === threadId);
}

function updateQuery<Data>(queryKey: QueryKey, update: (data?: Data) => Data | undefined): void {
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  queryClient.setQueryData<Data>(queryKey, update);
  if (isFetching) void restartQueries(queryKey);
}

function updateInbox(
  update: (threads: Thread[], filter: InboxFilter, pageIndex: number) => Thread[],
) {
  for (const filter of FILTER_NAMES) {
    updateQuery<CursorListData<Thread>>(threadKeys.list(filter), (data) =>
      updateListItems(data, (threads, pageIndex) => update(threads, filter, pageIndex)),
    );
  }
}

/** Fills a list that was never fetched from the All list, so that it also shows offline. */
export function seedInboxFilter(filter: InboxFilter): void {
  const allPages = queryClient.getQueryData<CursorListData<Thread>>(threadKeys.list('all'))?.pages;
  const items = allPages?.flatMap((page) => page.items).filter(INBOX_FILTERS[filter]) ?? [];
  if (items.length === 0 || queryClient.getQueryData(threadKeys.list(filter))) return;
  queryClient.setQueryData<CursorListData<Thread>>(threadKeys.list(filter), {
    pages: [{ items, nextCursor: null }],
    pageParams: [null],
  });
}

export function removeFromInbox(threadId: string): void {
  updateInbox((threads) => threads.filter(({ id }) => id !== threadId));
}

/** Writes `thread` wherever it is cached. A thread with a new message moves to the top. */
export function storeThread(thread: Thread): void {
  const known = findCachedThread(thread.id);
  if (known && known.lastSequence > thread.lastSequence) return refreshThread(thread.id);
  const hasNewMessage = known !== undefined && known.lastSequence < thread.lastSequence;

  updateQuery<Thread>(threadKeys.detail(thread.id), (openThread) => openThread && thread);
  updateInbox((threads, filter, pageIndex) => {
    const isListed = INBOX_FILTERS[filter](thread);
    if (isListed && !hasNewMessage) {
      return threads.map((other) => (other.id === thread.id ? thread : other));
    }
    const otherThreads = threads.filter(({ id }) => id !== thread.id);
    return isListed && pageIndex === 0 ? [thread, ...otherThreads] : otherThreads;
  });
  if (!known || isUnread(known) !== isUnread(thread)) void restartQueries(threadKeys.unread);
}
