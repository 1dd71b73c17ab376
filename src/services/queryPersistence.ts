import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, noop, type Query, type QueryClient } from '@tanstack/react-query';
import { persistQueryClient, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { serializeQueryCache } from './queryCacheSerializer';
import { queryKeys } from './queryKeys';
import type { KeyValueStorage } from './storage';
import { QUERY_CACHE_KEY } from '../constants/storageKeys';

// Increment when a cached response changes shape; a cache of another version is discarded.
const CACHE_VERSION = '1';

export interface QueryPersistence {
  /** Writes the cache without the usual throttling. */
  saveNow: () => Promise<void>;
  stop: () => void;
  /** Also cancels a throttled write. */
  removeStoredCache: () => Promise<void>;
}

// The library's default drops a query whose last refetch failed, which is each query while offline.
function shouldStoreQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    query.gcTime === Infinity &&
    [queryKeys.account, queryKeys.workspaces].some((queryKey) => matchQuery({ queryKey }, query))
  );
}

/** Restores the stored cache, however old, and then stores each change. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage
): Promise<QueryPersistence> {
  const createPersister = () =>
    createAsyncStoragePersister({ storage, key: QUERY_CACHE_KEY, serialize: serializeQueryCache });
  const options = {
    queryClient,
    persister: createPersister(),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  };

  const [stop, restoration] = persistQueryClient(options);
  // The library has discarded an unreadable cache by the time it rejects.
  await restoration.catch(noop);
  await queryClient.invalidateQueries();

  return {
    // A new persister has no previous write to throttle against.
    saveNow: () => persistQueryClientSave({ ...options, persister: createPersister() }),
    stop,
    removeStoredCache: async () => options.persister.removeClient(),
  };
}
