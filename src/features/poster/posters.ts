import type { Milestone } from '@/api/types';
import { groupBy } from '@/features/progress/groupBy';
import type { LocalDate } from '@rules/localDate';
import { milestoneDefinitions } from '@rules/milestones';
import { getPersonalTier, type Tier } from '@rules/tiers';

/** All the milestones that one session reached. */
export interface Poster {
  milestoneIds: string[];
  localDate: LocalDate;
  /** The streak length of the highest milestone. */
  streakDays: number;
  hasStreakMilestone: boolean;
  newTier: Tier | null;
  totalEffectiveSeconds: number;
}

function createPoster(milestones: readonly Milestone[]): Poster {
  const definitions = milestoneDefinitions.filter((definition) =>
    milestones.some(({ kind, value }) => kind === definition.kind && value === definition.value),
  );
  const streakDays = Math.max(...definitions.map((definition) => definition.streakDays));
  const [{ localDate, totalEffectiveSeconds }] = milestones;
  return {
    milestoneIds: milestones.map(({ id }) => id),
    localDate,
    streakDays,
    hasStreakMilestone: milestones.some(({ kind }) => kind === 'streak'),
    newTier: milestones.some(({ kind }) => kind === 'tier') ? getPersonalTier(streakDays) : null,
    totalEffectiveSeconds,
  };
}

/** Returns the posters of `milestones`, in the same order. */
export function listPosters(milestones: readonly Milestone[]): Poster[] {
  return groupBy(milestones, ({ reachedAt }) => reachedAt).map(createPoster);
}

/** Returns the streak length that earns the next poster, or null after the last one. */
export function getNextPosterStreakDays(currentStreak: number): number | null {
  const laterStreakDays = milestoneDefinitions
    .map(({ streakDays }) => streakDays)
    .filter((streakDays) => streakDays > currentStreak);
  return laterStreakDays.length > 0 ? Math.min(...laterStreakDays) : null;
}
