import type { QueryClient } from '@tanstack/react-query';

import type { NewSession, Progress } from '@/api/types';

import { excludeKnownIds } from '../lists';
import { mergeMilestones } from '../merge/milestones';
import { getMonth, inferMonthHistory, mergeMonth } from '../merge/month';
import { addPointsEntries } from '../merge/points';
import { applySessions } from '../merge/progress';
import { ownKeys } from './queryKeys';

/** Writes `sessions`, and what they earn on top of `progress`, into the cached lists. */
function addToHistory(queryClient: QueryClient, progress: Progress, sessions: NewSession[]): void {
  const { pointsEntries, milestones } = applySessions(progress, sessions);
  queryClient.setQueryData(
    ownKeys.points,
    (points) => points && { ...points, pages: addPointsEntries(points.pages, pointsEntries) },
  );
  queryClient.setQueryData(
    ownKeys.milestones,
    (knownMilestones) => knownMilestones && mergeMilestones(knownMilestones, milestones),
  );

  const syncedSessions = sessions.map((session) => ({ ...session, syncState: 'synced' as const }));
  for (const month of new Set(sessions.map(({ localDate }) => getMonth(localDate)))) {
    queryClient.setQueryData(
      ownKeys.month(month),
      (history = inferMonthHistory(month, progress)) =>
        history && mergeMonth(month, history, syncedSessions, progress),
    );
  }
}

/**
 * Returns the progress to cache now that `serverProgress` has arrived, which counts the
 * `confirmedSessions` among `pendingSessions`.
 *
 * Screens stop adding a session once the cached progress counts it, so its points, milestones and
 * calendar entry are first written into the cached lists. The caller must refetch those lists.
 */
export async function reconcileProgress(
  queryClient: QueryClient,
  serverProgress: Progress,
  pendingSessions: NewSession[],
  confirmedSessions: NewSession[],
): Promise<Progress> {
  // A reply in flight may predate the sessions.
  if (confirmedSessions.length > 0) await queryClient.cancelQueries({ queryKey: ownKeys.history });

  const cachedProgress = queryClient.getQueryData(ownKeys.progress) ?? serverProgress;
  if (confirmedSessions.length > 0) addToHistory(queryClient, cachedProgress, confirmedSessions);

  // After a month offline, the server's window starts too late to add the remaining sessions to.
  const needsCachedWindow = excludeKnownIds(pendingSessions, confirmedSessions).some(
    ({ localDate }) =>
      cachedProgress.startDate <= localDate && localDate < serverProgress.startDate,
  );
  return needsCachedWindow
    ? applySessions(cachedProgress, confirmedSessions).progress
    : serverProgress;
}
