import type { DailyProgress } from './days';
import { addDays, type LocalDate } from './localDate';

export const MAX_TEAM_MEMBERS = 5;

/** The number of days in a team's trend and goal rate. */
export const TEAM_WINDOW_DAYS = 7;

interface MemberDays {
  today: LocalDate;
  dailyRecords: readonly DailyProgress[];
}

// The window ends yesterday until today's goal is met, so a perfect team doesn't drop each morning.
function countGoalDays({ today, dailyRecords }: MemberDays): number {
  const goalDates = dailyRecords.filter(({ goalMet }) => goalMet).map(({ localDate }) => localDate);
  const endOffsetDays = goalDates.includes(today) ? 0 : -1;
  const startDate = addDays(today, endOffsetDays + 1 - TEAM_WINDOW_DAYS);
  return goalDates.filter((date) => startDate <= date && date <= today).length;
}

/** Returns the mean share of goal days over `members`, from 0 to 1. */
export function getTeamGoalRate(members: readonly MemberDays[]): number {
  const goalDayCount = members.reduce((sum, member) => sum + countGoalDays(member), 0);
  // A single division keeps 14 / 35 equal to the threshold 0.4, which a sum of sevenths may miss.
  return goalDayCount / (members.length * TEAM_WINDOW_DAYS);
}
