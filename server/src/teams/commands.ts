import { randomUUID } from 'node:crypto';

import { and, eq, ne } from 'drizzle-orm';

import { generateCode } from '../crypto';
import type { Database, Transaction } from '../db/database';
import { violatesConstraint } from '../db/errors';
import { INVITE_CODE_CONSTRAINT, teamMinimums, teams } from '../db/tables';
import { runUserTransaction, type User } from '../profiles/users';
import { getTeam } from './getTeam';
import {
  assertNoTeam,
  assertOwner,
  deleteLockedTeam,
  deleteMembership,
  getMember,
  insertMembership,
  lockTeam,
  setIsOwner,
  type TeamState,
} from './memberships';
import type { NewTeam, Team } from './schemas';

// Even with half of all codes taken, 20 draws fail once in a million times.
const MAX_INVITE_CODE_ATTEMPTS = 20;

/** A request by `callerId` to change the team `teamId`. */
export interface TeamCommand {
  database: Database;
  callerId: string;
  teamId: string;
  now: Date;
}

async function retryOnInviteCodeConflict(run: () => Promise<Team>): Promise<Team> {
  for (let attempt = 1; attempt < MAX_INVITE_CODE_ATTEMPTS; attempt += 1) {
    try {
      return await run();
    } catch (error) {
      if (!violatesConstraint(error, INVITE_CODE_CONSTRAINT)) throw error;
    }
  }
  return run();
}

/** Applies the owner's `change` to the locked team, and returns the result. */
function changeTeam(
  { database, callerId, teamId, now }: TeamCommand,
  change: (transaction: Transaction, teamState: TeamState) => Promise<void>,
): Promise<Team> {
  return runUserTransaction(database, callerId, async (transaction) => {
    const teamState = await lockTeam(transaction, teamId);
    assertOwner(teamState, callerId);
    await change(transaction, teamState);
    return getTeam(transaction, callerId, teamId, now);
  });
}

async function setMinimum(
  transaction: Transaction,
  teamId: string,
  minMinutes: number,
  now: Date,
): Promise<void> {
  await transaction.insert(teamMinimums).values({ teamId, minMinutes, changedAt: now });
}

export function createTeam(
  database: Database,
  owner: User,
  { name, dailyMinMinutes }: NewTeam,
  now: Date,
): Promise<Team> {
  return retryOnInviteCodeConflict(() =>
    runUserTransaction(database, owner.id, async (transaction) => {
      await assertNoTeam(transaction, owner.id);
      const teamId = randomUUID();
      await transaction
        .insert(teams)
        .values({ id: teamId, name, inviteCode: generateCode(), createdAt: now });
      await setMinimum(transaction, teamId, dailyMinMinutes, now);
      await insertMembership(transaction, { teamId, members: [] }, owner, now);
      return getTeam(transaction, owner.id, teamId, now);
    }),
  );
}

export function updateTeam(
  command: TeamCommand,
  { name, dailyMinMinutes }: Partial<NewTeam>,
): Promise<Team> {
  return changeTeam(command, async (transaction, { teamId }) => {
    if (name) await transaction.update(teams).set({ name }).where(eq(teams.id, teamId));
    if (dailyMinMinutes) await setMinimum(transaction, teamId, dailyMinMinutes, command.now);
  });
}

async function replaceInviteCode(transaction: Transaction, teamState: TeamState): Promise<void> {
  const inviteCode = generateCode();
  const { rowCount } = await transaction
    .update(teams)
    .set({ inviteCode })
    .where(and(eq(teams.id, teamState.teamId), ne(teams.inviteCode, inviteCode)));
  // The draw repeated the current code, which must stop working.
  if (rowCount === 0) await replaceInviteCode(transaction, teamState);
}

export function regenerateInviteCode(command: TeamCommand): Promise<Team> {
  return retryOnInviteCodeConflict(() => changeTeam(command, replaceInviteCode));
}

export function transferOwnership(command: TeamCommand, userId: string): Promise<Team> {
  return changeTeam(command, async (transaction, teamState) => {
    const successor = getMember(teamState, userId);
    await setIsOwner(transaction, command.callerId, false);
    await setIsOwner(transaction, successor.id, true);
  });
}

/** Any member may remove themselves. Only the owner may remove another. */
export function removeMember(
  { database, callerId, teamId, now }: TeamCommand,
  userId: string,
): Promise<void> {
  return runUserTransaction(database, callerId, async (transaction) => {
    const teamState = await lockTeam(transaction, teamId);
    if (userId !== callerId) assertOwner(teamState, callerId);
    await deleteMembership(transaction, teamState, getMember(teamState, userId), now);
  });
}

export function deleteTeam({ database, callerId, teamId, now }: TeamCommand): Promise<void> {
  return runUserTransaction(database, callerId, async (transaction) => {
    const teamState = await lockTeam(transaction, teamId);
    assertOwner(teamState, callerId);
    await deleteLockedTeam(transaction, teamState, now);
  });
}
