import { MINUTE_MS } from '@cleartide/core';
import { QueryClient, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import type { LocalStore } from '../../platform/types';
import { isRefusal } from '../http/requestError';

/** Increase when cached data changes shape. A cache of another version is discarded. */
const CACHE_FORMAT_VERSION = '1';
const VERSION_KEY = 'formatVersion';
/** Keeps start-up quick after the user has scrolled through years of history. */
const MAX_STORED_PAGES = 3;
const RETRY_INTERVAL_MS = 10_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function getStorageKey(query: Query): string {
  return encodeURIComponent(query.queryHash);
}

function saveQuery(storage: LocalStore, query: Query): void {
  const { data } = query.state;
  const stored: StoredQuery = {
    queryKey: query.queryKey,
    data: isPaged(data)
      ? {
          pages: data.pages.slice(0, MAX_STORED_PAGES),
          pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
        }
      : data,
  };
  try {
    storage.set(getStorageKey(query), JSON.stringify(stored));
  } catch {
    // Storage is full. An old list would silently lack sent entries; an old profile still allows logging.
    if (isPaged(data)) storage.remove(getStorageKey(query));
  }
}

function restoreQueries(storage: LocalStore, queryClient: QueryClient): void {
  if (storage.getString(VERSION_KEY) !== CACHE_FORMAT_VERSION) {
    storage.clearAll();
    storage.set(VERSION_KEY, CACHE_FORMAT_VERSION);
  }
  for (const key of storage.getAllKeys().filter((storedKey) => storedKey !== VERSION_KEY)) {
    try {
      const { queryKey, data } = JSON.parse(storage.getString(key) ?? '') as StoredQuery;
      queryClient.setQueryData(queryKey, data);
    } catch {
      storage.remove(key);
    }
  }
}

/**
 * Creates one account's query client, mirrored in `storage`. Each query is written synchronously,
 * because a sent entry must be on disk before the outbox removes it; React Query's own
 * persisters write later.
 */
export function createPersistentQueryClient(storage: LocalStore) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // Socket events and `Account.synchronizeData` keep the data current.
        staleTime: 15 * MINUTE_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        // A failure shows at once, and the query is then retried until it succeeds.
        retry: false,
        refetchInterval: ({ state }) =>
          state.error && !isRefusal(state.error) ? RETRY_INTERVAL_MS : false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  restoreQueries(storage, queryClient);

  const stopPersisting = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'removed') storage.remove(getStorageKey(query));
    if (event.type === 'updated' && event.action.type === 'success' && !query.meta?.memoryOnly) {
      saveQuery(storage, query);
    }
  });
  return { queryClient, stopPersisting };
}
