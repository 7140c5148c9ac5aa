import { and, eq, gte, inArray, type SQL } from 'drizzle-orm';

import type { Executor, Transaction } from '../db/database';
import { dailyRecords, memberships, teams, users } from '../db/tables';
import { ProblemError } from '../http/problem';
import { avatarColors, userColumns, type User } from '../profiles/users';
import { getLocalDate } from '../rules/localDate';

export interface Member extends User {
  avatarColor: string;
  memberIndex: number;
  isOwner: boolean;
}

export interface TeamState {
  teamId: string;
  /** Longest-standing first. */
  members: Member[];
}

export async function getTeamState(executor: Executor, teamId: string): Promise<TeamState> {
  const members = await executor
    .select({
      ...userColumns,
      avatarColor: users.avatarColor,
      memberIndex: memberships.memberIndex,
      isOwner: memberships.isOwner,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.teamId, teamId))
    .orderBy(memberships.joinedAt, memberships.memberIndex);
  return { teamId, members };
}

/** Locks the team, which every change to its members requires. A deleted team has no members. */
export async function lockTeam(transaction: Transaction, teamId: string): Promise<TeamState> {
  await transaction.select({ id: teams.id }).from(teams).where(eq(teams.id, teamId)).for('update');
  // A separate statement sees the changes of the transaction that held the lock before.
  return getTeamState(transaction, teamId);
}

/** Returns the member `userId`, or throws `notFound`. */
export function getMember({ members }: TeamState, userId: string): Member {
  const member = members.find(({ id }) => id === userId);
  if (!member) throw new ProblemError('notFound');
  return member;
}

export function assertOwner(teamState: TeamState, userId: string): void {
  if (!getMember(teamState, userId).isOwner) throw new ProblemError('ownerRequired');
}

async function findTeamId(executor: Executor, userId: string): Promise<string | undefined> {
  const [membership] = await executor
    .select({ teamId: memberships.teamId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return membership?.teamId;
}

export async function assertNoTeam(executor: Executor, userId: string): Promise<void> {
  if (await findTeamId(executor, userId)) throw new ProblemError('alreadyInTeam');
}

export async function setIsOwner(
  transaction: Transaction,
  userId: string,
  isOwner: boolean,
): Promise<void> {
  await transaction.update(memberships).set({ isOwner }).where(eq(memberships.userId, userId));
}

// After travelling west, a user can also have a record for tomorrow.
function matchCurrentRecords(user: User, now: Date): SQL | undefined {
  const today = getLocalDate(now.getTime(), user.timezone);
  return and(eq(dailyRecords.userId, user.id), gte(dailyRecords.localDate, today));
}

/** Today's record follows a user into or out of a team. Earlier days stay where they were earned. */
async function moveCurrentRecords(
  transaction: Transaction,
  user: User,
  teamId: string | null,
  now: Date,
): Promise<void> {
  await transaction.update(dailyRecords).set({ teamId }).where(matchCurrentRecords(user, now));
}

/** Gives the locked user `userId` another avatar colour if one of `members` has the same. */
async function ensureDistinctAvatarColor(
  transaction: Transaction,
  userId: string,
  members: Member[],
): Promise<void> {
  const usedColors = members.map((member) => member.avatarColor);
  await transaction
    .update(users)
    .set({ avatarColor: avatarColors.find((color) => !usedColors.includes(color)) })
    .where(and(eq(users.id, userId), inArray(users.avatarColor, usedColors)));
}

/** Adds `user` to a locked team. Its first member is its owner. */
export async function insertMembership(
  transaction: Transaction,
  { teamId, members }: TeamState,
  user: User,
  now: Date,
): Promise<void> {
  const usedIndexes = new Set(members.map((member) => member.memberIndex));
  let memberIndex = 1;
  while (usedIndexes.has(memberIndex)) memberIndex += 1;

  await transaction
    .insert(memberships)
    .values({ userId: user.id, teamId, memberIndex, isOwner: members.length === 0, joinedAt: now });
  await moveCurrentRecords(transaction, user, teamId, now);
  await ensureDistinctAvatarColor(transaction, user.id, members);
}

export async function deleteLockedTeam(
  transaction: Transaction,
  { teamId, members }: TeamState,
  now: Date,
): Promise<void> {
  await transaction.delete(teams).where(eq(teams.id, teamId));
  for (const member of members) await moveCurrentRecords(transaction, member, null, now);
}

/** Removes `member` from a locked team, passing on ownership or deleting the emptied team. */
export async function deleteMembership(
  transaction: Transaction,
  teamState: TeamState,
  member: Member,
  now: Date,
): Promise<void> {
  const successor = teamState.members.find(({ id }) => id !== member.id);
  if (!successor) return deleteLockedTeam(transaction, teamState, now);

  await transaction.delete(memberships).where(eq(memberships.userId, member.id));
  await moveCurrentRecords(transaction, member, null, now);
  if (member.isOwner) await setIsOwner(transaction, successor.id, true);
}

/** Removes a locked user from their team, if they have one. */
export async function leaveCurrentTeam(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const teamId = await findTeamId(transaction, userId);
  if (!teamId) return;
  const teamState = await lockTeam(transaction, teamId);
  // The owner may have removed the user while this transaction waited for the lock.
  const member = teamState.members.find(({ id }) => id === userId);
  if (member) await deleteMembership(transaction, teamState, member, now);
}
