import { onlineManager, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { isPartnerText } from '../../../components/chat/useChatRows';
import type { MessageFocus } from '../../../components/chat/useChatScroll';
import { showErrorToast } from '../../../components/showErrorToast';
import { LIMITS } from '../../../services/api/limits.generated';
import type { Schemas } from '../../../services/api/types';
import {
  getCachedHistory,
  getHistoryOptions,
  loadAdjacentPage,
  pruneHistories,
} from '../../../services/threads/threadHistory';

interface HistoryPosition {
  anchorSequence: number | null;
  focus: MessageFocus | null;
}

const NEWEST_POSITION: HistoryPosition = { anchorSequence: null, focus: null };

function getInitialPosition(thread: Schemas['Thread'], focusSequence?: number): HistoryPosition {
  if (focusSequence !== undefined) {
    return { anchorSequence: focusSequence, focus: { sequence: focusSequence } };
  }
  const isFirstUnreadFar =
    thread.unreadCount > 0 &&
    thread.lastSequence - thread.lastReadSequence >= LIMITS.messagePageSize &&
    onlineManager.isOnline();
  return isFirstUnreadFar
    ? { anchorSequence: thread.lastReadSequence, focus: null }
    : NEWEST_POSITION;
}

/** The loaded range of a thread's messages, and the ways to extend or move it. */
export function useThreadHistory(thread: Schemas['Thread'], focusSequence?: number) {
  const threadId = thread.id;
  const [threadAtOpen] = useState(thread);
  const [{ anchorSequence, focus }, setPosition] = useState(() =>
    getInitialPosition(thread, focusSequence),
  );
  const range = { threadId, anchorSequence };
  const query = useQuery(getHistoryOptions(range));
  const paging = useMutation({
    mutationFn: (direction: 'older' | 'newer') => loadAdjacentPage(range, direction),
    onError: showErrorToast,
  });
  useEffect(() => pruneHistories, []);

  const focusMessage = useCallback(
    (sequence: number) =>
      setPosition((position) => {
        const history = getCachedHistory({ threadId, anchorSequence: position.anchorSequence });
        const isLoaded = history?.messages.some((message) => message.sequence === sequence);
        return {
          anchorSequence: isLoaded ? position.anchorSequence : sequence,
          focus: { sequence },
        };
      }),
    [threadId],
  );

  function loadPage(direction: 'older' | 'newer', hasMore: boolean | undefined): void {
    const isLoading = paging.isPending && paging.variables === direction;
    if (hasMore && !isLoading && onlineManager.isOnline()) paging.mutate(direction);
  }

  // The divider marks what was unread at opening, and stays while the thread is being read.
  const firstUnread = query.data?.messages.find(
    (message) =>
      threadAtOpen.unreadCount > 0 &&
      message.sequence > threadAtOpen.lastReadSequence &&
      message.sequence <= threadAtOpen.lastSequence &&
      isPartnerText(message),
  );

  return {
    query,
    anchorSequence,
    focus,
    focusMessage,
    firstUnreadSequence: thread.isRequest ? null : (firstUnread?.sequence ?? null),
    isLoadingOlder: paging.isPending && paging.variables === 'older',
    loadOlder: () => loadPage('older', query.data?.hasOlder),
    loadNewer: () => loadPage('newer', query.data?.hasNewer),
    showNewest: () => setPosition(NEWEST_POSITION),
  };
}
