import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { createCursorListOptions, type CursorListSource } from '../services/query/cursorList';

/** Pages through a `{ items, nextCursor }` route, with the callbacks that a list needs. */
export function useCursorList<Item>(source: CursorListSource<Item>) {
  const query = useInfiniteQuery(createCursorListOptions(source));
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  // Background refetches must not show the pull-to-refresh spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function fetchNextPage(): Promise<void> {
    const result = await query.fetchNextPage({ cancelRefetch: false });
    // A concurrent refetch replaces the page request, and a list reports each end only once.
    const wasReplaced = result.isSuccess && result.data.pages.length === query.data?.pages.length;
    if (wasReplaced && result.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  function loadMore(): void {
    if (query.hasNextPage) void fetchNextPage();
  }

  function refresh(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  return { query, items, loadMore, refresh, isRefreshing };
}
