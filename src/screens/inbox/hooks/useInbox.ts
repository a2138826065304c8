import { useEffect } from 'react';
import { useCursorList } from '../../../hooks/useCursorList';
import { getInboxSource } from '../../../services/api/threads';
import type { InboxFilter } from '../../../services/threads/threadCache';
import { prefetchHistories } from '../../../services/threads/threadHistory';

const PREFETCHED_THREAD_COUNT = 10;

export function useInbox(filter: InboxFilter) {
  const list = useCursorList(getInboxSource(filter));
  const { items, query } = list;
  const isCurrent = filter === 'all' && query.isSuccess && query.isFetchedAfterMount;

  useEffect(() => {
    if (isCurrent) prefetchHistories(items.slice(0, PREFETCHED_THREAD_COUNT));
  }, [isCurrent, items]);

  return list;
}
