import type { TeamMember } from '@/api/types';
import { sortBy } from '@/sync/lists';

/** Returns `members` with the most minutes today first. Ties keep their order. */
export function sortByTodaySeconds(members: readonly TeamMember[]): TeamMember[] {
  return sortBy(members, ({ todayEffectiveSeconds }) => -todayEffectiveSeconds);
}

export function countTrainedMembers(members: readonly TeamMember[]): number {
  return members.filter(({ status }) => status !== 'notYet').length;
}
