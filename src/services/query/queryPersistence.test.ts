import { createCursorListOptions } from './cursorList';
import { queryClient } from './queryClient';
import { persistQueryCache, restoreQueryCache } from './queryPersistence';

const PERSISTED = { meta: { persist: true } };

/** Runs `fillCache` in one launch of the app, and restores the cache as the next launch does. */
async function relaunchAfter(fillCache: () => Promise<unknown>): Promise<void> {
  const stopPersisting = persistQueryCache();
  await fillCache();
  await jest.advanceTimersByTimeAsync(5_000);
  stopPersisting();
  queryClient.clear();
  await restoreQueryCache();
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

it('restores only the queries that opted in', async () => {
  await relaunchAfter(async () => {
    await queryClient.fetchQuery({ queryKey: ['inbox'], queryFn: () => 'saved', ...PERSISTED });
    await queryClient.fetchQuery({ queryKey: ['transcript'], queryFn: () => 'private' });
  });

  expect(queryClient.getQueriesData({})).toEqual([[['inbox'], 'saved']]);
});

it('restores the first page of a list', async () => {
  const options = createCursorListOptions({
    queryKey: ['feed'],
    fetchPage: (cursor) => Promise.resolve({ items: [cursor ?? 'first'], nextCursor: 'next' }),
    ...PERSISTED,
  });

  await relaunchAfter(() => queryClient.fetchInfiniteQuery({ ...options, pages: 3 }));

  expect(queryClient.getQueryData(options.queryKey)).toEqual({
    pages: [{ items: ['first'], nextCursor: 'next' }],
    pageParams: [null],
  });
});

it('restores the data of a query whose last refetch failed, as stale', async () => {
  const options = { queryKey: ['inbox'], staleTime: 0, ...PERSISTED };

  await relaunchAfter(async () => {
    await queryClient.prefetchQuery({ ...options, queryFn: () => 'saved' });
    await queryClient.prefetchQuery({ ...options, queryFn: () => Promise.reject(new Error()) });
  });

  expect(queryClient.getQueryState(['inbox'])).toMatchObject({
    data: 'saved',
    error: null,
    isInvalidated: true,
  });
});
