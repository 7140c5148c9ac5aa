import { and, between, eq, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor } from '../db/database';
import { dailyRecords, memberships, teams, users } from '../db/tables';
import { ProblemError } from '../http/problem';
import { DEFAULT_DISPLAY_NAME } from '../profiles/users';
import {
  selectDailyTuples,
  selectMinimumChanges,
  selectStreaks,
  toDailyProgressList,
  type DailyTuple,
} from '../progress/subqueries';
import { toWholeMinutes, type DailyProgress } from '../rules/days';
import {
  addDays,
  getLocalDate,
  getLocalDateBounds,
  listDatesEndingAt,
  type LocalDate,
} from '../rules/localDate';
import { buildMinimumSchedule, type MinimumChange } from '../rules/minimum';
import { summarizeProgress } from '../rules/progress';
import type { Streak } from '../rules/streaks';
import { getTeamGoalRate, TEAM_WINDOW_DAYS } from '../rules/teams';
import { getTeamTier } from '../rules/tiers';
import type { Team, TeamDay, TeamMember } from './schemas';

interface MemberRow {
  userId: string;
  displayName: string | null;
  avatarColor: string;
  timezone: string;
  isOwner: boolean;
  joinedAt: string;
  dailyTuples: DailyTuple[];
  streaks: Streak[];
}

interface MemberDays {
  row: MemberRow;
  today: LocalDate;
  dailyRecords: DailyProgress[];
}

const getTeamQuery = definePreparedQuery((executor) => {
  const earliestToday = sql.placeholder('earliestToday');
  // With only a lower bound, PostgreSQL misjudges the row count and plans each execution anew.
  const isInWindow = between(
    dailyRecords.localDate,
    sql.placeholder('startDate'),
    sql.placeholder('latestToday'),
  );
  const memberRows = executor
    .select({
      json: sql`json_build_object(
        'userId', ${users.id},
        'displayName', ${users.displayName},
        'avatarColor', ${users.avatarColor},
        'timezone', ${users.timezone},
        'isOwner', ${memberships.isOwner},
        'joinedAt', ${memberships.joinedAt},
        'dailyTuples', ${selectDailyTuples(eq(dailyRecords.userId, users.id), isInWindow)},
        'streaks', ${selectStreaks(users.id, earliestToday)}
      )`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.teamId, teams.id))
    .orderBy(memberships.joinedAt, memberships.memberIndex);

  return executor
    .select({
      team: teams,
      minimumChanges: selectMinimumChanges(teams.id, earliestToday),
      dailyTuples: selectDailyTuples(eq(dailyRecords.teamId, teams.id), isInWindow),
      memberRows: sql<MemberRow[]>`to_json(array(${memberRows}))`,
    })
    .from(teams)
    .innerJoin(memberships, eq(memberships.teamId, teams.id))
    .where(
      and(
        eq(teams.id, sql.placeholder('teamId')),
        eq(memberships.userId, sql.placeholder('callerId')),
      ),
    )
    .prepare('select_team');
});

function toTeamMember(
  { row, today, dailyRecords }: MemberDays,
  minimumChanges: MinimumChange[],
): TeamMember {
  const minimumSchedule = buildMinimumSchedule(minimumChanges, today, row.timezone);
  return {
    userId: row.userId,
    displayName: row.displayName ?? DEFAULT_DISPLAY_NAME,
    avatarColor: row.avatarColor,
    isOwner: row.isOwner,
    joinedAt: new Date(row.joinedAt).toISOString(),
    ...summarizeProgress({ dailyRecords, streaks: row.streaks, minimumSchedule }, today),
  };
}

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
  // The members' zones are not known yet, so the query covers today's date in all zones.
  const { earliest, latest } = getLocalDateBounds(now.getTime());
  const [result] = await getTeamQuery(executor).execute({
    teamId,
    callerId,
    startDate: addDays(earliest, -TEAM_WINDOW_DAYS),
    earliestToday: earliest,
    latestToday: latest,
  });
  if (!result) throw new ProblemError('notFound');

  const { team, minimumChanges, dailyTuples, memberRows } = result;
  const memberDays = memberRows.map((row) => ({
    row,
    today: getLocalDate(now.getTime(), row.timezone),
    dailyRecords: toDailyProgressList(row.dailyTuples),
  }));
  const members = memberDays.map((days) => toTeamMember(days, minimumChanges));
  const caller = members.find(({ userId }) => userId === callerId)!;
  const goalRate = getTeamGoalRate(memberDays);
  return {
    id: team.id,
    name: team.name,
    inviteCode: team.inviteCode,
    createdAt: team.createdAt.toISOString(),
    ownerId: members.find(({ isOwner }) => isOwner)!.userId,
    dailyMinMinutes: minimumChanges.at(-1)!.minMinutes,
    todayMinMinutes: caller.todayMinMinutes,
    localDate: caller.localDate,
    memberCount: members.length,
    tier: getTeamTier(goalRate),
    goalRate,
    members,
    trend: buildTrend(teamId, toDailyProgressList(dailyTuples), caller.localDate),
  };
}
