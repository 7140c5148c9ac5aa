import type { LocalDate } from '@rules/localDate';

import {
  getMilestonesQuery,
  getMonthQuery,
  getPointsQuery,
  getProfileQuery,
  getProgressQuery,
} from '@/sync/cache/queries';
import { ownKeys } from '@/sync/cache/queryKeys';
import type { Sync } from '@/sync/loadSync';
import { listPending } from '@/sync/localSession';
import { mergeMilestones } from '@/sync/merge/milestones';
import { getMonth, inferMonthHistory, mergeMonth } from '@/sync/merge/month';
import { mergePoints } from '@/sync/merge/points';
import { applySessions, mergeProgress } from '@/sync/merge/progress';

/** Fetches and stores what SyncProvider keeps current. */
export async function fetchOwnData(sync: Sync, today: LocalDate): Promise<void> {
  const { queryClient, userId } = sync;
  await queryClient.invalidateQueries();
  await Promise.all([
    queryClient.query(getProfileQuery(sync)),
    queryClient.query(getProgressQuery(sync, userId)),
    queryClient.query(getMonthQuery(sync, getMonth(today))),
    queryClient.query(getMilestonesQuery(sync)),
    queryClient.infiniteQuery(getPointsQuery(sync, userId)),
  ]);
  await sync.cache.flush();
}

/** Returns what the hooks give the screens, from the cache and the queue alone. */
export function readOwnData({ queryClient, queue }: Sync, today: LocalDate) {
  const month = getMonth(today);
  const progress = queryClient.getQueryData(ownKeys.progress);
  const points = queryClient.getQueryData(ownKeys.points);
  const milestones = queryClient.getQueryData(ownKeys.milestones);
  const history =
    queryClient.getQueryData(ownKeys.month(month)) ?? inferMonthHistory(month, progress);
  if (!progress) throw new Error('Expected the cache to hold the progress.');

  const pendingSessions = listPending(queue.list());
  const earnings = applySessions(progress, pendingSessions);
  return {
    progress: mergeProgress(progress, pendingSessions, today),
    month: history && mergeMonth(month, history, queue.list(), progress),
    points: points && mergePoints(points.pages, earnings.pointsEntries),
    milestones: milestones && mergeMilestones(milestones, earnings.milestones),
  };
}
