import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPointsQuery, keepFirstPage } from './cache/queries';
import type { LedgerPages } from './cache/queryKeys';
import { mergePoints, type Ledger } from './merge/points';
import { getVisibleData, type QueryResult } from './queryResult';
import { useSync } from './SyncContext';
import { usePendingEarnings } from './useProgress';

export interface PointsResult extends QueryResult<Ledger> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  /** Does nothing at the last page, or while the next one is loading. */
  fetchNextPage: () => Promise<void>;
}

/** Returns the loaded part of a user's points history. One's own includes pending sessions. */
export function usePoints(userId: string): PointsResult {
  const sync = useSync();
  const query = useInfiniteQuery(getPointsQuery(sync, userId));
  const { error, refetch, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const pendingEarnings = usePendingEarnings();
  const pendingEntries = userId === sync.userId ? pendingEarnings?.pointsEntries : undefined;
  const pages = getVisibleData(query.data, error)?.pages;

  // A refetch reloads every cached page, so the pages that were scrolled through are not kept.
  useEffect(() => {
    const { queryKey } = getPointsQuery(sync, userId);
    return () => {
      sync.queryClient.setQueryData<LedgerPages>(queryKey, (data) =>
        data && data.pages.length > 1 ? keepFirstPage(data) : undefined,
      );
    };
  }, [sync, userId]);

  return {
    data: pages && mergePoints(pages, pendingEntries ?? []),
    error,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    async fetchNextPage() {
      if (hasNextPage && !isFetchingNextPage) await query.fetchNextPage();
    },
  };
}
