import { randomUUID } from 'node:crypto';

import { toWholeMinutes } from '@rules/days';
import { getLocalDate, listDatesEndingAt, type LocalDate } from '@rules/localDate';
import { buildMinimumSchedule, type MinimumChange } from '@rules/minimum';
import { summarizeProgress } from '@rules/progress';
import { getTeamGoalRate, TEAM_WINDOW_DAYS } from '@rules/teams';
import { getTeamTier } from '@rules/tiers';

import type { NewTeam, Team, TeamDay, TeamMember } from '@/api/types';

import { getProgress, getToday, type FakeStore, type FakeUser } from './fakeStore';

/** Invite codes count up from this one, so each has a leading zero. */
const FIRST_INVITE_CODE = 48_213;

export interface FakeTeam {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
  minimumChanges: MinimumChange[];
  /** Longest-standing first. */
  memberships: { user: FakeUser; joinedAtMs: number }[];
}

export function generateInviteCode(store: FakeStore): string {
  const nextCodes = store.teams.map(({ inviteCode }) => Number(inviteCode) + 1);
  return String(Math.max(FIRST_INVITE_CODE, ...nextCodes)).padStart(6, '0');
}

function updateMinimumSchedules(team: FakeTeam): void {
  for (const { user, joinedAtMs } of team.memberships) {
    const joinedDate = getLocalDate(joinedAtMs, user.timezone);
    user.minimumSchedule = buildMinimumSchedule(team.minimumChanges, joinedDate, user.timezone);
  }
}

export function setMinimum(store: FakeStore, team: FakeTeam, minMinutes: number): void {
  team.minimumChanges.push({ changedAtMs: store.clock.getTimeMs(), minMinutes });
  updateMinimumSchedules(team);
}

export function addMember(store: FakeStore, team: FakeTeam, user: FakeUser): void {
  user.teamId = team.id;
  team.memberships.push({ user, joinedAtMs: store.clock.getTimeMs() });
  updateMinimumSchedules(team);
}

/** Passes ownership on if `user` had it, and deletes the team if `user` was its last member. */
export function removeMember(store: FakeStore, team: FakeTeam, user: FakeUser): void {
  user.teamId = null;
  user.minimumSchedule = [];
  team.memberships = team.memberships.filter((membership) => membership.user !== user);
  if (team.memberships.length === 0) store.teams = store.teams.filter(({ id }) => id !== team.id);
  else if (team.ownerId === user.id) team.ownerId = team.memberships[0].user.id;
}

export function addTeam(
  store: FakeStore,
  owner: FakeUser,
  fields: Partial<NewTeam> = {},
): FakeTeam {
  const { name = 'Morning Crew', dailyMinMinutes = 15 } = fields;
  const team: FakeTeam = {
    id: randomUUID(),
    name,
    ownerId: owner.id,
    inviteCode: generateInviteCode(store),
    minimumChanges: [],
    memberships: [],
  };
  store.teams.push(team);
  setMinimum(store, team, dailyMinMinutes);
  addMember(store, team, owner);
  return team;
}

/** Unlike the server, this counts the current members' days from before they joined. */
function getTeamDay(team: FakeTeam, localDate: LocalDate): TeamDay {
  const records = team.memberships
    .flatMap(({ user }) => user.history.dailyRecords)
    .filter((record) => record.localDate === localDate);
  return {
    teamId: team.id,
    localDate,
    memberMinutes: toWholeMinutes(
      records.reduce((sum, record) => sum + record.effectiveSeconds, 0),
    ),
    membersTrained: records.length,
    membersGoalMet: records.filter(({ goalMet }) => goalMet).length,
  };
}

/** Returns `team` as the API shows it to `caller`. */
export function getTeam(store: FakeStore, team: FakeTeam, caller: FakeUser): Team {
  const { minimumChanges, memberships, ...fields } = team;
  const members = memberships.map(({ user, joinedAtMs }): TeamMember => ({
    userId: user.id,
    displayName: user.displayName,
    avatarColor: user.avatarColor,
    isOwner: user.id === team.ownerId,
    joinedAt: new Date(joinedAtMs).toISOString(),
    ...summarizeProgress(getProgress(store, user), getToday(store, user)),
  }));
  const goalRate = getTeamGoalRate(
    memberships.map(({ user }) => ({ ...user.history, today: getToday(store, user) })),
  );
  const { localDate, todayMinMinutes } = getProgress(store, caller);
  return {
    ...fields,
    createdAt: new Date(minimumChanges[0].changedAtMs).toISOString(),
    dailyMinMinutes: minimumChanges[minimumChanges.length - 1].minMinutes,
    todayMinMinutes,
    localDate,
    memberCount: members.length,
    tier: getTeamTier(goalRate),
    goalRate,
    members,
    trend: listDatesEndingAt(localDate, TEAM_WINDOW_DAYS).map((date) => getTeamDay(team, date)),
  };
}
