import { partialMatchKey, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import type { Milestone } from '@/api/types';
import type { KeyValueStorage } from '@/services/services';

import { sortBy } from '../lists';
import { loadCollection } from '../storage/collection';
import { cachedQueryFormat } from '../storage/formats';
import { logStorageError } from '../storage/userStorage';
import { keepFirstPage } from './queries';
import { ownKeys, teammateKeys, type LedgerPages } from './queryKeys';

// These bound the time to launch, and keep the cache far below AsyncStorage's limits on Android
// (2 MB a row, 6 MB in all). Anything beyond them stays in memory only.
const MAX_STORED_MONTHS = 12;
const MAX_STORED_MILESTONES = 100;
const MAX_STORED_TEAMMATE_QUERIES = 16;

interface CachedQuery {
  id: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAtMs: number;
}

export interface PersistentCache {
  queryClient: QueryClient;
  /** Waits for the writes so far, and resolves with whether each query's last write succeeded. */
  flush(): Promise<boolean>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Infinity sets no timer. A finite value above 2^31 ms would overflow and expire at once.
        gcTime: Infinity,
        // Offline, a paused query would leave pull to refresh spinning. This way it fails at once.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
}

/** Cuts the two lists that grow with a user's history to their newest part. */
function getStoredData({ queryKey, state: { data } }: Query): unknown {
  if (queryKey.includes('points')) return keepFirstPage(data as LedgerPages);
  if (queryKey.includes('milestones')) return (data as Milestone[]).slice(0, MAX_STORED_MILESTONES);
  return data;
}

/** Returns the earliest months and the least recently read teammate data beyond the limits. */
function listExcessQueries(queries: CachedQuery[]): CachedQuery[] {
  const listMatching = (prefix: QueryKey) =>
    queries.filter(({ queryKey }) => partialMatchKey(queryKey, prefix));
  const months = sortBy(listMatching(ownKeys.months), ({ id }) => id);
  const teammateQueries = sortBy(listMatching(teammateKeys.all), ({ updatedAtMs }) => updatedAtMs);
  return [
    ...months.slice(0, -MAX_STORED_MONTHS),
    ...teammateQueries.slice(0, -MAX_STORED_TEAMMATE_QUERIES),
  ];
}

/**
 * Restores a query cache from `storage` and stores each later change, one row a query.
 *
 * TanStack's persisters do not fit here: they cannot report that a write reached the disk, which
 * the session queue must know, and they delete data that they cannot read.
 */
export async function loadPersistentCache(storage: KeyValueStorage): Promise<PersistentCache> {
  const cachedQueries = await loadCollection<CachedQuery>(storage, cachedQueryFormat);
  const queryClient = createQueryClient();
  for (const { queryKey, data, updatedAtMs } of cachedQueries.list()) {
    queryClient.setQueryData(queryKey, data, { updatedAt: updatedAtMs });
  }
  await queryClient.invalidateQueries();

  async function storeQuery(query: Query): Promise<boolean> {
    const { queryHash, queryKey, state } = query;
    const data = getStoredData(query);
    try {
      await cachedQueries.put({ id: queryHash, queryKey, data, updatedAtMs: state.dataUpdatedAt });
      for (const { id } of listExcessQueries(cachedQueries.list())) void cachedQueries.discard(id);
      return true;
    } catch (error) {
      logStorageError(error);
      return false;
    }
  }

  const lastWritesByQueryHash = new Map<string, Promise<boolean>>();
  queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    const action = event.type === 'updated' ? event.action : undefined;
    const isAccessLost = action?.type === 'error' && hasErrorCode(action.error, 'notFound');
    if (action?.type === 'success') {
      lastWritesByQueryHash.set(query.queryHash, storeQuery(query));
    } else if (event.type === 'removed' || isAccessLost) {
      lastWritesByQueryHash.delete(query.queryHash);
      cachedQueries.remove(query.queryHash).catch(logStorageError);
    }
  });

  return {
    queryClient,
    flush: async () => (await Promise.all(lastWritesByQueryHash.values())).every(Boolean),
  };
}
