import type { Milestone } from '@/api/types';

import { excludeKnownIds, sortBy } from '../lists';

/** Returns both lists as one, newest first. The server's version of a milestone stands. */
export function mergeMilestones(
  serverMilestones: readonly Milestone[],
  pendingMilestones: readonly Milestone[],
): Milestone[] {
  const milestones = [...serverMilestones, ...excludeKnownIds(pendingMilestones, serverMilestones)];
  return sortBy(milestones, ({ reachedAt }) => -Date.parse(reachedAt));
}
