import { and, eq, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor, type Transaction } from '../db/database';
import {
  dailyRecords,
  memberships,
  milestones,
  pointsEntries,
  sessions,
  streaks,
  users,
} from '../db/tables';
import type { SessionOutcome } from '../rules/progress';
import type { NewSession } from './schemas';

const userId = sql.placeholder('userId');
const localDate = sql.placeholder('localDate');
const endedAt = sql.placeholder('endedAt');
// Both are null unless the session is the first of its date.
const streakStartDate = sql`${sql.placeholder('streakStartDate')}::date`;
const streakEndDate = sql`${sql.placeholder('streakEndDate')}::date`;

function insertSession(executor: Executor) {
  return executor.insert(sessions).values({
    userId,
    localDate,
    endedAt,
    id: sql.placeholder('id'),
    exercise: sql.placeholder('exercise'),
    startedAt: sql.placeholder('startedAt'),
    effectiveSeconds: sql.placeholder('effectiveSeconds'),
    totalSeconds: sql.placeholder('totalSeconds'),
    reps: sql.placeholder('reps'),
    promptCounts: sql.placeholder('promptCounts'),
  });
}

function upsertDailyRecord(executor: Executor) {
  // The lock orders this write with a concurrent removal, which takes the record out of the team.
  const teamId = executor
    .select({ teamId: memberships.teamId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.teamId, sql.placeholder('teamId'))))
    .for('key share');
  return executor
    .insert(dailyRecords)
    .values({
      userId,
      localDate,
      teamId: sql`${teamId}`,
      effectiveSeconds: sql.placeholder('dailyEffectiveSeconds'),
      minApplied: sql.placeholder('minApplied'),
    })
    .onConflictDoUpdate({
      target: [dailyRecords.userId, dailyRecords.localDate],
      set: { effectiveSeconds: sql`excluded.effective_seconds` },
    });
}

function deletePreviousStreak(executor: Executor) {
  return executor
    .delete(streaks)
    .where(and(eq(streaks.userId, userId), eq(streaks.endDate, sql`${localDate}::date - 1`)));
}

function upsertMergedStreak(executor: Executor) {
  return executor
    .insert(streaks)
    .select(
      sql`select ${userId}::uuid, ${streakStartDate}, ${streakEndDate}
        where ${streakEndDate} is not null`,
    )
    .onConflictDoUpdate({
      target: [streaks.userId, streaks.endDate],
      set: { startDate: streakStartDate },
    });
}

function insertPointsEntries(executor: Executor) {
  return executor.insert(pointsEntries).select(
    sql`select ${userId}::uuid, ${localDate}::date, reason, amount, ${endedAt}::timestamptz
      from unnest(
        ${sql.placeholder('pointsReasons')}::points_reason[],
        ${sql.placeholder('pointsAmounts')}::smallint[]
      ) as entry (reason, amount)`,
  );
}

// The writes are parts of one statement, because round trips dominate the cost of saving a session.
const getWriteQuery = definePreparedQuery((executor) =>
  executor
    .with(
      executor.$with('session').as(insertSession(executor)),
      executor.$with('daily_record').as(upsertDailyRecord(executor)),
      executor.$with('previous_streak').as(deletePreviousStreak(executor)),
      executor.$with('merged_streak').as(upsertMergedStreak(executor)),
      executor.$with('points').as(insertPointsEntries(executor)),
    )
    .update(users)
    .set({
      totalPoints: sql`${sql.placeholder('totalPoints')}`,
      totalEffectiveSeconds: sql`${sql.placeholder('totalEffectiveSeconds')}`,
      bestStreak: sql`${sql.placeholder('bestStreak')}`,
    })
    .where(eq(users.id, userId))
    .prepare('store_session_outcome'),
);

/** Writes `session` and all that it earned. A new daily record belongs to `owner.teamId`. */
export async function storeOutcome(
  transaction: Transaction,
  owner: { userId: string; teamId: string | null },
  session: NewSession,
  outcome: SessionOutcome,
): Promise<void> {
  await getWriteQuery(transaction).execute({
    ...session,
    ...owner,
    startedAt: new Date(session.startedAt),
    endedAt: new Date(session.endedAt),
    dailyEffectiveSeconds: outcome.dailyRecord.effectiveSeconds,
    minApplied: outcome.dailyRecord.minApplied,
    streakStartDate: outcome.mergedStreak?.startDate ?? null,
    streakEndDate: outcome.mergedStreak?.endDate ?? null,
    pointsReasons: outcome.pointsEntries.map(({ reason }) => reason),
    pointsAmounts: outcome.pointsEntries.map(({ amount }) => amount),
    totalPoints: outcome.state.totalPoints,
    totalEffectiveSeconds: outcome.state.totalEffectiveSeconds,
    bestStreak: outcome.state.bestStreak,
  });

  for (const milestone of outcome.milestones) {
    await transaction
      .insert(milestones)
      .values({ ...milestone, userId: owner.userId, reachedAt: new Date(milestone.reachedAt) });
  }
}
