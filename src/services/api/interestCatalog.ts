import { queryOptions } from '@tanstack/react-query';
import { request } from './client';

const CATALOG_STALE_TIME_MS = 5 * 60_000;

export const interestCatalogQueryOptions = queryOptions({
  queryKey: ['interestCatalog'],
  queryFn: async ({ signal }) => (await request('get', '/interests', { signal })).items,
  staleTime: CATALOG_STALE_TIME_MS,
  meta: { persist: true, resync: false },
});
