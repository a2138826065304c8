import { queryOptions } from '@tanstack/react-query';
import { request } from '../api/client';
import { LIMITS } from '../api/limits.generated';
import type { Schemas } from '../api/types';
import { mergeMessages } from '../messages/mergeMessages';
import { outbox } from '../outbox/outbox';
import { queryClient } from '../query/queryClient';
import { restartQueries, threadKeys } from './threadCache';

/** Bounds what the phone's storage holds for offline reading. */
const SAVED_THREAD_COUNT = 20;

type Message = Schemas['Message'];

/** A contiguous range of a thread's messages. */
export interface ThreadHistory {
  /** Ascending by sequence. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** Selects the newest messages of a thread, or those around `anchorSequence`. */
export interface HistoryRange {
  threadId: string;
  anchorSequence: number | null;
}

type PageQuery = { cursor?: string; afterSequence?: number; aroundSequence?: number };

async function fetchPage(id: string, query: PageQuery, signal?: AbortSignal) {
  const page = await request('get', '/threads/{id}/messages', { params: { id }, query, signal });
  outbox.confirmMessages(page.items);
  return page;
}

function getHistoryKey({ threadId, anchorSequence }: HistoryRange) {
  return [...threadKeys.history(threadId), anchorSequence];
}

export function getCachedHistory(range: HistoryRange): ThreadHistory | undefined {
  return queryClient.getQueryData<ThreadHistory>(getHistoryKey(range));
}

/** Fetches the whole cached range again, because any message may have been unsent meanwhile. */
async function fetchHistory(range: HistoryRange, signal: AbortSignal): Promise<ThreadHistory> {
  const cached = getCachedHistory(range);
  const staleMessages = cached?.messages ?? [];
  const anchorSequence = cached?.hasNewer ? staleMessages.at(-1)?.sequence : undefined;
  const aroundSequence = cached ? anchorSequence : (range.anchorSequence ?? undefined);

  const { items, hasNewer, ...firstPage } = await fetchPage(
    range.threadId,
    { aroundSequence },
    signal,
  );
  const getOldestSequence = () => items.at(-1)?.sequence ?? 0;
  let cursor = firstPage.nextCursor;
  while (
    cursor !== null &&
    getOldestSequence() > (staleMessages[0]?.sequence ?? Infinity) &&
    items.length < staleMessages.length + LIMITS.messagePageSize
  ) {
    const page = await fetchPage(range.threadId, { cursor }, signal);
    items.push(...page.items);
    cursor = page.nextCursor;
  }

  // What an event changed during the requests is at least as recent as their responses.
  const staleSet = new Set(staleMessages);
  const changedMessages = (getCachedHistory(range)?.messages ?? []).filter(
    (message) => !staleSet.has(message) && message.sequence >= getOldestSequence(),
  );
  const fetchedIds = new Set(items.map(({ id }) => id));
  const retainedMessages = staleMessages.filter(({ id }) => fetchedIds.has(id));
  const messages = mergeMessages(retainedMessages, [...items, ...changedMessages]);
  return { messages, hasOlder: cursor !== null, hasNewer };
}

export function getHistoryOptions(range: HistoryRange) {
  const isNewest = range.anchorSequence === null;
  return queryOptions({
    queryKey: getHistoryKey(range),
    queryFn: ({ signal }) => fetchHistory(range, signal),
    meta: { persist: isNewest },
    ...(isNewest ? {} : { gcTime: 0 }),
  });
}

export async function loadAdjacentPage(range: HistoryRange, direction: 'older' | 'newer') {
  const getEdge = (history?: ThreadHistory) =>
    history?.messages.at(direction === 'older' ? 0 : -1)?.sequence;
  const edgeSequence = getEdge(getCachedHistory(range));
  if (edgeSequence === undefined) return;
  // The cursor of a history page is the sequence that the page precedes.
  const query =
    direction === 'older' ? { cursor: String(edgeSequence) } : { afterSequence: edgeSequence };
  const { items, nextCursor, hasNewer } = await fetchPage(range.threadId, query);

  queryClient.setQueryData<ThreadHistory>(getHistoryKey(range), (history) => {
    // A refetch may have replaced the range, which the page would then not adjoin.
    if (!history || getEdge(history) !== edgeSequence) return undefined;
    const bound = direction === 'older' ? { hasOlder: nextCursor !== null } : { hasNewer };
    return { ...history, ...bound, messages: mergeMessages(history.messages, items) };
  });
}

/** Adds or replaces `message` in each cached range that it belongs to. A gap causes a refetch. */
export function storeMessage(threadId: string, message: Message): void {
  const entries = queryClient.getQueriesData<ThreadHistory>({
    queryKey: threadKeys.history(threadId),
  });
  for (const [queryKey, history] of entries) {
    const oldestSequence = history?.messages.at(0)?.sequence ?? 0;
    const newestSequence = history?.messages.at(-1)?.sequence ?? 0;
    if (message.sequence < oldestSequence) continue;
    if (history?.hasNewer && message.sequence > newestSequence) continue;
    if (history) {
      const messages = mergeMessages(history.messages, [message]);
      queryClient.setQueryData<ThreadHistory>(queryKey, { ...history, messages });
    }
    if (!history || message.sequence > newestSequence + 1) void restartQueries(queryKey);
  }
}

/** Fetches the recent messages of `threads` ahead of time, so that they can be read offline. */
export function prefetchHistories(threads: readonly Schemas['Thread'][]): void {
  for (const { id, lastMessage } of threads) {
    const range = { threadId: id, anchorSequence: null };
    if (getCachedHistory(range)?.messages.at(-1)?.id === lastMessage?.id) continue;
    void queryClient.prefetchQuery(getHistoryOptions(range));
  }
}

/** Keeps one page of each of the most recently used threads that are not open. */
export function pruneHistories(): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: threadKeys.histories, type: 'inactive' })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  queries.forEach(({ queryKey }, index) => {
    if (index >= SAVED_THREAD_COUNT) return queryClient.removeQueries({ queryKey, exact: true });
    queryClient.setQueryData<ThreadHistory>(queryKey, (history) =>
      history && history.messages.length > LIMITS.messagePageSize
        ? { ...history, messages: history.messages.slice(-LIMITS.messagePageSize), hasOlder: true }
        : undefined,
    );
  });
}
