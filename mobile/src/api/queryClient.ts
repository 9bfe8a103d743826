import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

const CACHE_TIME_MS = 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Cached data renders immediately and is refetched in the background. Retries are the user's choice.
    queries: { staleTime: 10_000, gcTime: CACHE_TIME_MS, retry: false },
    // An offline write must fail visibly; a paused one would be lost when the app closes.
    mutations: { networkMode: 'always' },
  },
});

/** Only queries marked `isPersisted` are stored, because Android cannot read an entry over 2 MB. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'query-cache', throttleTime: 200 }),
  buster: '1',
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
  },
};
