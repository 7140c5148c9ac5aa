import { useQuery } from '@tanstack/react-query';

import { getMonthQuery } from './cache/queries';
import { inferMonthHistory, mergeMonth, type Month, type MonthHistory } from './merge/month';
import type { QueryResult } from './queryResult';
import { useSync } from './SyncContext';
import { useUnsentSessions } from './useLocalSessions';
import { useServerProgress } from './useProgress';

/** Returns the user's days and sessions in `month`, unsent sessions included. */
export function useMonth(month: Month): QueryResult<MonthHistory> {
  const { data: serverHistory, error, refetch } = useQuery(getMonthQuery(useSync(), month));
  const progress = useServerProgress();
  const unsentSessions = useUnsentSessions();
  const history = serverHistory ?? inferMonthHistory(month, progress);
  return { data: history && mergeMonth(month, history, unsentSessions, progress), error, refetch };
}
