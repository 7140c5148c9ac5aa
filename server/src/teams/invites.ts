import { eq } from 'drizzle-orm';

import type { Database, Executor } from '../db/database';
import { teams } from '../db/tables';
import { ProblemError } from '../http/problem';
import { runUserTransaction, type User } from '../profiles/users';
import type { RateLimiter } from '../rateLimiter';
import { MAX_TEAM_MEMBERS } from '../rules/teams';
import { getTeam } from './getTeam';
import { assertNoTeam, getTeamState, insertMembership, type TeamState } from './memberships';
import type { Team, TeamPreview } from './schemas';

/** Returns the team that `userId` may join with `inviteCode`. A transaction keeps it locked. */
async function getJoinableTeam(
  executor: Executor,
  userId: string,
  inviteCode: string,
): Promise<{ name: string; teamState: TeamState }> {
  await assertNoTeam(executor, userId);
  const [team] = await executor
    .select({ id: teams.id, name: teams.name })
    .from(teams)
    .where(eq(teams.inviteCode, inviteCode))
    .for('update');
  if (!team) throw new ProblemError('inviteCodeNotFound');
  const teamState = await getTeamState(executor, team.id);
  if (teamState.members.length >= MAX_TEAM_MEMBERS) throw new ProblemError('teamFull');
  return { name: team.name, teamState };
}

export async function previewInvite(
  database: Database,
  userId: string,
  inviteCode: string,
): Promise<TeamPreview> {
  const { name, teamState } = await getJoinableTeam(database, userId, inviteCode);
  return { name, memberCount: teamState.members.length };
}

export function acceptInvite(
  database: Database,
  user: User,
  inviteCode: string,
  now: Date,
): Promise<Team> {
  return runUserTransaction(database, user.id, async (transaction) => {
    const { teamState } = await getJoinableTeam(transaction, user.id, inviteCode);
    await insertMembership(transaction, teamState, user, now);
    return getTeam(transaction, user.id, teamState.teamId, now);
  });
}

/** Runs `useInviteCode` within the limits on guessing, which count only unknown codes. */
export async function limitInviteGuesses<Result>(
  rateLimiter: RateLimiter,
  userId: string,
  clientAddress: string,
  useInviteCode: () => Promise<Result>,
): Promise<Result> {
  const { refund } = await rateLimiter.consume(
    ['unknownInvitesPerUser', userId],
    ['unknownInvitesPerIp', clientAddress],
  );
  let isUnknownCode = false;
  try {
    return await useInviteCode();
  } catch (error) {
    isUnknownCode = error instanceof ProblemError && error.problem.code === 'inviteCodeNotFound';
    throw error;
  } finally {
    if (!isUnknownCode) await refund();
  }
}
