import type { QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';

import type { Api } from '@/api/createApi';
import type { Milestone, Profile, Progress } from '@/api/types';

import { listPending, type LocalSession } from '../localSession';
import { getMonthRange, type Month, type MonthHistory } from '../merge/month';
import type { LedgerPage } from '../merge/points';
import type { Collection } from '../storage/collection';
import { ownKeys, teammateKeys, type LedgerPages } from './queryKeys';
import { reconcileProgress } from './reconcileProgress';

interface QuerySource {
  userId: string;
  api: Api;
  queue: Collection<LocalSession>;
}

// Only a second phone changes a user's own data unnoticed, so opening a screen need not refetch it.
const OWN_DATA_STALE_TIME_MS = 60_000;

export function getProfileQuery({ api }: QuerySource): UseQueryOptions<Profile> {
  return { queryKey: ownKeys.profile, queryFn: api.getProfile, staleTime: OWN_DATA_STALE_TIME_MS };
}

export function getProgressQuery(source: QuerySource, userId: string): UseQueryOptions<Progress> {
  const { api, queue } = source;
  if (userId !== source.userId) {
    return { queryKey: teammateKeys.progress(userId), queryFn: () => api.getProgress(userId) };
  }
  return {
    queryKey: ownKeys.progress,
    async queryFn({ client }) {
      const progress = await api.getProgress(userId);
      const pendingSessions = listPending(queue.list());
      // The server counts a pending session if the reply to it was lost or is in flight.
      const confirmedSessions = pendingSessions.filter(({ id }) =>
        progress.sessionIds.includes(id),
      );
      const result = await reconcileProgress(client, progress, pendingSessions, confirmedSessions);
      if (confirmedSessions.length > 0)
        void client.invalidateQueries({ queryKey: ownKeys.history });
      return result;
    },
    staleTime: OWN_DATA_STALE_TIME_MS,
  };
}

export function getPointsQuery(
  source: QuerySource,
  userId: string,
): UseInfiniteQueryOptions<LedgerPage, Error, LedgerPages, QueryKey, string | null> {
  const isOwn = userId === source.userId;
  return {
    queryKey: isOwn ? ownKeys.points : teammateKeys.points(userId),
    queryFn: ({ pageParam }) => source.api.listPoints(userId, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: isOwn ? OWN_DATA_STALE_TIME_MS : 0,
  };
}

export function keepFirstPage({ pages, pageParams }: LedgerPages): LedgerPages {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

export function getMilestonesQuery({ api }: QuerySource): UseQueryOptions<Milestone[]> {
  return {
    queryKey: ownKeys.milestones,
    queryFn: async () => (await api.listMilestones()).items,
    staleTime: OWN_DATA_STALE_TIME_MS,
  };
}

export function getMonthQuery({ api }: QuerySource, month: Month): UseQueryOptions<MonthHistory> {
  return {
    queryKey: ownKeys.month(month),
    async queryFn() {
      const range = getMonthRange(month);
      const [dailyRecords, sessions] = await Promise.all([
        api.listDailyRecords(range),
        api.listSessions(range),
      ]);
      return { dailyRecords: dailyRecords.items, sessions: sessions.items };
    },
    staleTime: OWN_DATA_STALE_TIME_MS,
  };
}
