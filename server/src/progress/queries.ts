import { and, between, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { definePreparedQuery, type Executor } from '../db/database';
import { dailyRecords, memberships, users } from '../db/tables';
import type { DateRange } from '../http/fieldSchemas';
import { ProblemError } from '../http/problem';
import { userColumns, type User } from '../profiles/users';
import { createDailyProgress } from '../rules/days';
import { getLocalDate } from '../rules/localDate';
import { getProgressStartDate } from '../rules/progress';
import type { DailyRecord, Progress } from './schemas';
import { getUserSnapshot, toProgress } from './snapshot';

const getTeammateQuery = definePreparedQuery((executor) => {
  const callerMembership = alias(memberships, 'caller_membership');
  return executor
    .select(userColumns)
    .from(users)
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .innerJoin(callerMembership, eq(callerMembership.teamId, memberships.teamId))
    .where(
      and(
        eq(users.id, sql.placeholder('userId')),
        eq(callerMembership.userId, sql.placeholder('callerId')),
      ),
    )
    .prepare('select_teammate');
});

/** Returns the user `userId` if that is `caller` or a current teammate, or throws `notFound`. */
export async function getVisibleUser(
  executor: Executor,
  caller: User,
  userId: string,
): Promise<User> {
  if (userId === caller.id) return caller;
  const [teammate] = await getTeammateQuery(executor).execute({ userId, callerId: caller.id });
  if (!teammate) throw new ProblemError('notFound');
  return teammate;
}

export async function getProgress(executor: Executor, user: User, now: Date): Promise<Progress> {
  const today = getLocalDate(now.getTime(), user.timezone);
  const snapshot = await getUserSnapshot(executor, user.id, getProgressStartDate(today));
  return toProgress(snapshot.user, snapshot.state, today);
}

const getDailyRecordsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(dailyRecords)
    .where(
      and(
        eq(dailyRecords.userId, sql.placeholder('userId')),
        between(dailyRecords.localDate, sql.placeholder('startDate'), sql.placeholder('endDate')),
      ),
    )
    .orderBy(dailyRecords.localDate)
    .prepare('select_daily_records'),
);

export async function listDailyRecords(
  executor: Executor,
  userId: string,
  dateRange: DateRange,
): Promise<DailyRecord[]> {
  const rows = await getDailyRecordsQuery(executor).execute({ userId, ...dateRange });
  return rows.map(({ teamId, localDate, effectiveSeconds, minApplied }) => ({
    userId,
    teamId,
    ...createDailyProgress(localDate, effectiveSeconds, minApplied),
  }));
}
