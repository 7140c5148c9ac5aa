import { eq, gte, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor } from '../db/database';
import { dailyRecords, memberships, users } from '../db/tables';
import { ProblemError } from '../http/problem';
import { DEFAULT_DISPLAY_NAME } from '../profiles/users';
import { getLocalDate, type LocalDate } from '../rules/localDate';
import { buildMinimumSchedule } from '../rules/minimum';
import { summarizeProgress, type ProgressState } from '../rules/progress';
import type { NewSession } from '../sessions/schemas';
import type { Progress } from './schemas';
import {
  selectDailyTuples,
  selectMinimumChanges,
  selectSessionIds,
  selectStreaks,
  toDailyProgressList,
} from './subqueries';

type UserRow = typeof users.$inferSelect;

interface UserSnapshot {
  user: UserRow;
  membership: { teamId: string; joinedDate: LocalDate } | null;
  state: ProgressState;
}

const getSnapshotQuery = definePreparedQuery((executor) => {
  const startDate = sql.placeholder('startDate');
  return executor
    .select({
      user: users,
      membership: { teamId: memberships.teamId, joinedAt: memberships.joinedAt },
      minimumChanges: selectMinimumChanges(memberships.teamId, startDate),
      dailyTuples: selectDailyTuples(
        eq(dailyRecords.userId, users.id),
        gte(dailyRecords.localDate, startDate),
      ),
      streaks: selectStreaks(users.id, startDate),
      sessionIds: selectSessionIds(users.id, startDate),
    })
    .from(users)
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_user_snapshot');
});

function getJoinedDate(joinedAt: Date, timeZone: string, session?: NewSession): LocalDate {
  const joinedDate = getLocalDate(joinedAt.getTime(), timeZone);
  if (!session || session.localDate >= joinedDate) return joinedDate;
  // After travelling east, `timeZone` can date the join later than a session that followed it.
  return new Date(session.startedAt) > joinedAt ? session.localDate : joinedDate;
}

/**
 * Reads a user with their progress from `startDate` on, or throws `notFound`. Pass `session` when
 * the snapshot is to score it.
 */
export async function getUserSnapshot(
  executor: Executor,
  userId: string,
  startDate: LocalDate,
  session?: NewSession,
): Promise<UserSnapshot> {
  const [row] = await getSnapshotQuery(executor).execute({ userId, startDate });
  if (!row) throw new ProblemError('notFound');

  const { user } = row;
  const membership = row.membership && {
    teamId: row.membership.teamId,
    joinedDate: getJoinedDate(row.membership.joinedAt, user.timezone, session),
  };
  const state = {
    startDate,
    totalPoints: user.totalPoints,
    totalEffectiveSeconds: user.totalEffectiveSeconds,
    bestStreak: user.bestStreak,
    dailyRecords: toDailyProgressList(row.dailyTuples),
    streaks: row.streaks,
    minimumSchedule: membership
      ? buildMinimumSchedule(row.minimumChanges, membership.joinedDate, user.timezone)
      : [],
    sessionIds: row.sessionIds,
  };
  return { user, membership, state };
}

export function toProgress(user: UserRow, state: ProgressState, today: LocalDate): Progress {
  return {
    userId: user.id,
    displayName: user.displayName ?? DEFAULT_DISPLAY_NAME,
    avatarColor: user.avatarColor,
    ...summarizeProgress(state, today),
    ...state,
  };
}
