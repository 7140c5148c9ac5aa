import type { TeamMember } from '@/api/types';
import { formatDate, formatTimeOfDay } from '@/format/dates';
import { tierNames } from '@/format/tiers';
import { CODE_LENGTH } from '@rules/input';
import { addDays, getLocalDate, type LocalDate } from '@rules/localDate';
import { MAX_TEAM_MEMBERS } from '@rules/teams';
import { getNextTeamTier } from '@rules/tiers';

import { countTrainedMembers } from './teamMembers';

export function formatMemberCount(memberCount: number): string {
  return `${memberCount}/${MAX_TEAM_MEMBERS} members`;
}

export function formatTrainedCount(members: readonly TeamMember[]): string {
  return `${countTrainedMembers(members)} of ${members.length} trained`;
}

/** Formats "048213" as "048 213". */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, CODE_LENGTH / 2)} ${inviteCode.slice(CODE_LENGTH / 2)}`;
}

/** Rounds down, so that a rate under a tier's threshold never shows as that threshold. */
function formatPercentage(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}

export function formatGoalRate(goalRate: number, separator: string): string {
  const next = getNextTeamTier(goalRate);
  const target = next
    ? `${formatPercentage(next.minGoalRate)} for ${tierNames[next.tier]}`
    : 'Top tier';
  return `${formatPercentage(goalRate)} of goals met${separator}${target}`;
}

/** Returns how a member's date differs from the viewer's, or null if it does not. */
export function formatDateDifference(memberDate: LocalDate, viewerDate: LocalDate): string | null {
  if (memberDate === viewerDate) return null;
  const weekday = formatDate(memberDate, 'fullWeekday');
  return memberDate < viewerDate ? `Still ${weekday} there` : `Already ${weekday} there`;
}

export function formatLastUpdated(timeMs: number, timeZone: string, today: LocalDate): string {
  const date = getLocalDate(timeMs, timeZone);
  const time = formatTimeOfDay(timeMs, timeZone);
  if (date === today) return `Last updated ${time}`;
  const day = date === addDays(today, -1) ? 'yesterday' : formatDate(date, 'short');
  return `Last updated ${day}, ${time}`;
}
