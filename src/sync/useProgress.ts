import type { DailyProgress } from '@rules/days';
import type { EarnedPoints } from '@rules/points';
import { useQuery } from '@tanstack/react-query';

import type { NewSession, Progress } from '@/api/types';

import { getProgressQuery } from './cache/queries';
import { excludeKnownIds } from './lists';
import { listPending } from './localSession';
import { applySessions, mergeProgress, type Earnings } from './merge/progress';
import { getVisibleData, type QueryResult } from './queryResult';
import { useSync, useToday } from './SyncContext';
import { useUnsentSessions } from './useLocalSessions';

interface SessionOutcome {
  /** The session's day, with the session counted. */
  dailyRecord: DailyProgress;
  pointsEntries: EarnedPoints[];
}

/** Returns a teammate's progress, or the user's own for today with pending sessions counted. */
export function useProgress(userId: string): QueryResult<Progress> {
  const sync = useSync();
  const today = useToday();
  const unsentSessions = useUnsentSessions();
  const { data: serverProgress, error, refetch } = useQuery(getProgressQuery(sync, userId));
  const progress = getVisibleData(serverProgress, error);
  const data =
    progress && userId === sync.userId
      ? mergeProgress(progress, listPending(unsentSessions), today)
      : progress;
  return { data, error, refetch };
}

export function useOwnProgress(): QueryResult<Progress> {
  return useProgress(useSync().userId);
}

/** Returns the user's own progress as the server last reported it. */
export function useServerProgress(): Progress | undefined {
  const sync = useSync();
  return useQuery(getProgressQuery(sync, sync.userId)).data;
}

/** Returns what the pending sessions will earn. */
export function usePendingEarnings(): Earnings | undefined {
  const progress = useServerProgress();
  const unsentSessions = useUnsentSessions();
  return progress && applySessions(progress, listPending(unsentSessions));
}

/** Returns what saving `session` earns, or undefined if no cached progress covers its date. */
export function useSessionOutcome(session: NewSession): SessionOutcome | undefined {
  const serverProgress = useServerProgress();
  const unsentSessions = useUnsentSessions();
  if (!serverProgress) return undefined;

  const otherSessions = excludeKnownIds(listPending(unsentSessions), [session]);
  const previousProgress = applySessions(serverProgress, otherSessions).progress;
  const { progress, pointsEntries } = applySessions(previousProgress, [session]);
  const dailyRecord = progress.dailyRecords.find(
    ({ localDate }) => localDate === session.localDate,
  );
  return dailyRecord && { dailyRecord, pointsEntries };
}
