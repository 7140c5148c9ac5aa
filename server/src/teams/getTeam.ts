import { eq, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor } from '../db/database';
import { dailyRecords, memberships, teams, users } from '../db/tables';
import { ProblemError } from '../http/problem';
import { DEFAULT_DISPLAY_NAME } from '../profiles/users';
import { selectDailyProgress, selectMinimumChanges, selectStreaks } from '../progress/subqueries';
import { toWholeMinutes, type DailyProgress } from '../rules/days';
import {
  addDays,
  getLocalDate,
  getLocalDateBounds,
  listDatesEndingAt,
  type LocalDate,
} from '../rules/localDate';
import { buildMinimumSchedule } from '../rules/minimum';
import { summarizeProgress } from '../rules/progress';
import { getTeamGoalRate, TEAM_WINDOW_DAYS } from '../rules/teams';
import { getTeamTier } from '../rules/tiers';
import type { Team, TeamDay } from './schemas';

const getTeamQuery = definePreparedQuery((executor) => {
  const teamId = sql.placeholder('teamId');
  const earliestToday = sql.placeholder('earliestToday');
  const startDate = sql.placeholder('startDate');
  return executor
    .select({
      team: teams,
      minimumChanges: selectMinimumChanges(teamId, earliestToday),
      teamRecords: selectDailyProgress(eq(dailyRecords.teamId, teamId), startDate),
      userId: users.id,
      displayName: users.displayName,
      avatarColor: users.avatarColor,
      timezone: users.timezone,
      isOwner: memberships.isOwner,
      joinedAt: memberships.joinedAt,
      dailyRecords: selectDailyProgress(eq(dailyRecords.userId, users.id), startDate),
      streaks: selectStreaks(users.id, earliestToday),
    })
    .from(teams)
    .innerJoin(memberships, eq(memberships.teamId, teams.id))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(teams.id, teamId))
    .orderBy(memberships.joinedAt, memberships.memberIndex)
    .prepare('select_team');
});

function buildTrend(teamId: string, teamRecords: DailyProgress[], endDate: LocalDate): TeamDay[] {
  return listDatesEndingAt(endDate, TEAM_WINDOW_DAYS).map((localDate) => {
    const records = teamRecords.filter((record) => record.localDate === localDate);
    const seconds = records.reduce((sum, { effectiveSeconds }) => sum + effectiveSeconds, 0);
    return {
      teamId,
      localDate,
      memberMinutes: toWholeMinutes(seconds),
      membersTrained: records.length,
      membersGoalMet: records.filter(({ goalMet }) => goalMet).length,
    };
  });
}

/** Returns the team as its member `callerId` sees it at `now`, or throws `notFound`. */
export async function getTeam(
  executor: Executor,
  callerId: string,
  teamId: string,
  now: Date,
): Promise<Team> {
  // The members' zones are not known yet, so the query covers the earliest date anywhere.
  const earliestToday = getLocalDateBounds(now.getTime()).earliest;
  const startDate = addDays(earliestToday, -TEAM_WINDOW_DAYS);
  const rows = await getTeamQuery(executor).execute({ teamId, earliestToday, startDate });
  const callerIndex = rows.findIndex(({ userId }) => userId === callerId);
  if (callerIndex < 0) throw new ProblemError('notFound');

  const { team, minimumChanges, teamRecords } = rows[0]!;
  const days = rows.map((row) => ({
    today: getLocalDate(now.getTime(), row.timezone),
    dailyRecords: row.dailyRecords,
  }));
  const members = rows.map((row, index) => {
    const { today } = days[index]!;
    const minimumSchedule = buildMinimumSchedule(minimumChanges, today, row.timezone);
    return {
      userId: row.userId,
      displayName: row.displayName ?? DEFAULT_DISPLAY_NAME,
      avatarColor: row.avatarColor,
      isOwner: row.isOwner,
      joinedAt: row.joinedAt.toISOString(),
      ...summarizeProgress({ ...row, minimumSchedule }, today),
    };
  });
  const caller = members[callerIndex]!;
  const goalRate = getTeamGoalRate(days);
  return {
    ...team,
    createdAt: team.createdAt.toISOString(),
    ownerId: members.find(({ isOwner }) => isOwner)!.userId,
    dailyMinMinutes: minimumChanges.at(-1)!.minMinutes,
    todayMinMinutes: caller.todayMinMinutes,
    localDate: caller.localDate,
    memberCount: members.length,
    tier: getTeamTier(goalRate),
    goalRate,
    members,
    trend: buildTrend(teamId, teamRecords, caller.localDate),
  };
}
