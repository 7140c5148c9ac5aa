import type { Progress, Team, TeamMember } from '@/api/types';
import { toWholeMinutes } from '@rules/days';
import { listDatesEndingAt, type LocalDate } from '@rules/localDate';
import { summarizeProgress } from '@rules/progress';
import { TEAM_WINDOW_DAYS } from '@rules/teams';

interface TrendDay {
  localDate: LocalDate;
  memberMinutes: number;
}

/** A team as the screens show it. */
export type DisplayedTeam = Omit<Team, 'trend'> & { trend: TrendDay[] };

/** Returns the user's seconds on `date` that the server had not counted in `ownMember`. */
function getUncountedSeconds(ownMember: TeamMember, progress: Progress, date: LocalDate): number {
  // For earlier dates the trend does not tell the user's share.
  if (date < ownMember.localDate) return 0;
  const countedSeconds = date === ownMember.localDate ? ownMember.todayEffectiveSeconds : 0;
  return Math.max(0, summarizeProgress(progress, date).todayEffectiveSeconds - countedSeconds);
}

function sumMemberSeconds(members: readonly TeamMember[], date: LocalDate): number {
  return members
    .filter(({ localDate }) => localDate === date)
    .reduce((sum, { todayEffectiveSeconds }) => sum + todayEffectiveSeconds, 0);
}

/**
 * Updates `team`, as last read from the server, with newer data from this device: the user's
 * pending sessions and the current date, both of which `progress` includes.
 */
export function mergeOwnProgress(team: Team, progress: Progress | undefined): DisplayedTeam {
  const ownMember = team.members.find(({ userId }) => userId === progress?.userId);
  if (!progress || !ownMember) return team;
  const today = progress.localDate;
  if (today === team.localDate && getUncountedSeconds(ownMember, progress, today) === 0) {
    return team;
  }

  const members = team.members.map((member): TeamMember => {
    if (member === ownMember) return { ...member, ...summarizeProgress(progress, today) };
    const isOutdated = team.localDate < today && member.localDate < today;
    if (!isOutdated) return member;
    return { ...member, localDate: today, status: 'notYet', todayEffectiveSeconds: 0 };
  });
  const trend = listDatesEndingAt(today, TEAM_WINDOW_DAYS).map((localDate) => {
    const countedMinutes =
      team.trend.find((day) => day.localDate === localDate)?.memberMinutes ?? 0;
    const uncountedMinutes = toWholeMinutes(getUncountedSeconds(ownMember, progress, localDate));
    const rowMinutes = toWholeMinutes(sumMemberSeconds(members, localDate));
    // Both are lower bounds: the first rounds down twice, the second omits members on other dates.
    return { localDate, memberMinutes: Math.max(countedMinutes + uncountedMinutes, rowMinutes) };
  });
  return { ...team, localDate: today, todayMinMinutes: progress.todayMinMinutes, members, trend };
}
