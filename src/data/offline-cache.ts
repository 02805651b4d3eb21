import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
} from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns';
import Constants from 'expo-constants';

import { PERSISTED_QUERY_KEYS, selectPersistedQueries } from './cache-selection';

export const OFFLINE_CACHE_KEY = 'deskbell.offline-cache';
const MAX_AGE_MS = milliseconds({ days: 30 });

/** The saved copy of the signed-in user's query cache. */
export interface OfflineCache {
  /** Rejects if the saved copy is corrupt, after deleting it. */
  restoreQueries(): Promise<void>;
  startSaving(): void;
  stopSaving(): void;
  deleteQueries(): Promise<void>;
}

function serializeClient(client: PersistedClient): string {
  const queries = selectPersistedQueries(client.clientState.queries);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createOfflineCache(queryClient: QueryClient): OfflineCache {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: OFFLINE_CACHE_KEY,
    serialize: serializeClient,
  });
  const options: PersistedQueryClientSaveOptions = {
    queryClient,
    persister,
    // Another version of the app may expect another shape of data.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
  let unsubscribe: (() => void) | undefined;

  // A garbage-collected query would also be dropped from the saved copy.
  PERSISTED_QUERY_KEYS.forEach((key) => queryClient.setQueryDefaults(key, { gcTime: Infinity }));

  return {
    restoreQueries: () => persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }),
    startSaving() {
      unsubscribe ??= persistQueryClientSubscribe(options);
      void persistQueryClientSave(options);
    },
    stopSaving() {
      unsubscribe?.();
      unsubscribe = undefined;
    },
    deleteQueries: async () => persister.removeClient(),
  };
}
