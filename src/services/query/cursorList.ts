import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';

export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type CursorListData<Item> = InfiniteData<CursorPage<Item>>;

export interface CursorListSource<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<CursorPage<Item>>;
  meta?: QueryMeta;
  enabled?: boolean;
  staleTime?: number;
}

export function createCursorListOptions<Item>({ fetchPage, ...options }: CursorListSource<Item>) {
  return infiniteQueryOptions({
    ...options,
    // null, unlike undefined, survives the JSON of the persisted cache.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Applies `update` to the items of every cached page. For use with `setQueryData`. */
export function updateListItems<Item>(
  data: CursorListData<Item> | undefined,
  update: (items: Item[], pageIndex: number) => Item[],
): CursorListData<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, pageIndex) => ({
        ...page,
        items: update(page.items, pageIndex),
      })),
    }
  );
}
