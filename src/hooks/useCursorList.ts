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
    // A page request would only join a running refetch, and a list reports each end only once.
    const current = query.isRefetching ? await query.refetch({ cancelRefetch: false }) : query;
    if (current.data?.pages.at(-1)?.nextCursor) await query.fetchNextPage({ cancelRefetch: false });
  }

  function loadMore(): void {
    void fetchNextPage();
  }

  function refresh(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  return { query, items, loadMore, refresh, isRefreshing };
}
