import { eq } from 'drizzle-orm';

import type { AppContext } from '../context';
import { computeHmac } from '../crypto';
import type { Executor } from '../db/database';
import { signInCodes, users } from '../db/tables';
import { getUserSnapshot } from '../progress/snapshot';
import { getLocalDate, getLocalDateBounds } from '../rules/localDate';
import { summarizeProgress } from '../rules/progress';
import { leaveCurrentTeam } from '../teams/memberships';
import type { Profile, ProfileUpdate } from './schemas';
import { DEFAULT_DISPLAY_NAME, runUserTransaction } from './users';

export async function getProfile(executor: Executor, userId: string, now: Date): Promise<Profile> {
  const { earliest } = getLocalDateBounds(now.getTime());
  const { user, membership, state } = await getUserSnapshot(executor, userId, earliest);
  const summary = summarizeProgress(state, getLocalDate(now.getTime(), user.timezone));
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName ?? DEFAULT_DISPLAY_NAME,
    hasDisplayName: user.displayName !== null,
    avatarColor: user.avatarColor,
    teamId: membership?.teamId ?? null,
    currentStreak: summary.currentStreak,
    bestStreak: user.bestStreak,
    tier: summary.tier,
    totalPoints: user.totalPoints,
    todayMinMinutes: summary.todayMinMinutes,
    reminderTime: user.reminderTime,
    timezone: user.timezone,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function updateProfile(
  executor: Executor,
  userId: string,
  update: ProfileUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await executor.update(users).set(update).where(eq(users.id, userId));
}

export function deleteAccount(
  { database, authSecret }: Pick<AppContext, 'database' | 'authSecret'>,
  userId: string,
  now: Date,
): Promise<void> {
  return runUserTransaction(database, userId, async (transaction) => {
    await leaveCurrentTeam(transaction, userId, now);
    // Every table with a user id cascades from this row.
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.emailHmac, computeHmac(authSecret, user!.email)));
  });
}
