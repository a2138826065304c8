import { QueryClient } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { ApiError } from '../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Writes the query to the phone's storage, to be shown at launch and offline. */
      persist?: boolean;
      /** `false` exempts the query from the refetch after a reconnect or a foreground. */
      resync?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;
const CACHE_TIME_MS = hoursToMilliseconds(24);
const MAX_RETRY_COUNT = 1;

function shouldRetry(retryCount: number, error: Error): boolean {
  const isServerFault = error instanceof ApiError && (error.status ?? 0) >= 500;
  return isServerFault && retryCount < MAX_RETRY_COUNT;
}

// Requests are attempted even when the phone reports no connection, because that report can be wrong.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_TIME_MS,
      retry: shouldRetry,
      refetchOnReconnect: (query) => query.state.status === 'error',
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches what is on screen and marks the rest stale, after events may have been missed. */
export function resyncQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => query.meta?.resync !== false });
}
