import type { Milestone } from '@/api/types';

import { excludeKnownIds, sortBy } from '../lists';

/** Merges both lists, newest first. The server's version of a milestone takes precedence. */
export function mergeMilestones(
  serverMilestones: readonly Milestone[],
  pendingMilestones: readonly Milestone[],
): Milestone[] {
  const milestones = [...serverMilestones, ...excludeKnownIds(pendingMilestones, serverMilestones)];
  return sortBy(milestones, ({ reachedAt }) => -Date.parse(reachedAt));
}
