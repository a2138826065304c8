import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { queryClient } from './queryClient';

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'quindi.queryCache',
  serialize: serializeClient,
});

// Another version of the app may expect other response shapes.
const persistenceOptions = { queryClient, persister, buster: Constants.expoConfig?.version };

export async function restoreQueryCache(): Promise<void> {
  await persistQueryClientRestore({ ...persistenceOptions, maxAge: Infinity });
  // Writes are throttled, so even a recent entry can predate the last change.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves the queries that have `meta: { persist: true }` until the result is called. */
export function persistQueryCache(): () => void {
  return persistQueryClientSubscribe({
    ...persistenceOptions,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

export async function deletePersistedQueryCache(): Promise<void> {
  await persister.removeClient();
}

/** A query whose last refetch failed is saved with its last data and without the error. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}
