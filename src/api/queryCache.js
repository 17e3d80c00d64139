import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { accountKeys } from './account';

export const CACHE_STORAGE_KEY = 'wasla.queryCache';

// Below the 24.8 days at which a JavaScript timer overflows.
const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: CACHE_STORAGE_KEY,
});

/** Deletes the stored cache, and cancels a throttled write that would store it again. */
export function clearPersistedCache() {
  persister.removeClient().catch(console.warn);
}

/** Marks server data stale, and resolves once the mounted queries have been refetched. */
export function invalidateServerData(queryClient) {
  return queryClient.invalidateQueries({
    predicate: query => !query.meta?.isStatic,
  });
}

/** Removes everything that was read as a member of a business. */
export function removeBusinessData(queryClient) {
  queryClient.removeQueries({
    predicate: ({ queryKey, meta }) =>
      !meta?.isStatic && queryKey[0] !== accountKeys.me[0],
  });
}

export function createQueryClient() {
  function recheckMembership(error) {
    if (error.code === 'not_a_member') {
      queryClient.invalidateQueries({ queryKey: accountKeys.me });
    }
  }

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 &&
          error.isOutcomeUnknown &&
          error.code !== 'timeout',
      },
      // A paused mutation would move money later, when nobody is watching.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: recheckMembership }),
    mutationCache: new MutationCache({
      // Any write can change any list or total. A returned promise would delay the mutation.
      onSuccess: () => {
        invalidateServerData(queryClient);
      },
      onError: recheckMembership,
    }),
  });
  return queryClient;
}

function keepFirstPage(data) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** A query with `meta: {isTransient: true}`, such as a search or a quote, is not stored. */
export function createPersistOptions(sessionId) {
  return {
    persister,
    // Another session's cache is discarded, and so is one from another response format.
    buster: `1:${sessionId}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: query =>
        sessionId !== null &&
        query.state.data !== undefined &&
        !query.meta?.isTransient,
      serializeData: keepFirstPage,
    },
  };
}
