import { and, between, eq, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor } from '../db/database';
import { sessions } from '../db/tables';
import type { DateRange } from '../http/fieldSchemas';
import type { Session } from './schemas';

const getSessionsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, sql.placeholder('userId')),
        between(sessions.localDate, sql.placeholder('startDate'), sql.placeholder('endDate')),
      ),
    )
    .orderBy(sessions.localDate, sessions.startedAt, sessions.id)
    .prepare('select_sessions'),
);

export async function listSessions(
  executor: Executor,
  userId: string,
  dateRange: DateRange,
): Promise<Session[]> {
  const rows = await getSessionsQuery(executor).execute({ userId, ...dateRange });
  return rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    syncState: 'synced',
  }));
}
