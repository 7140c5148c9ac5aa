import type { LocalDate } from './localDate';
import { minStreakDaysByTier, tiers } from './tiers';

export const milestoneKinds = ['streak', 'tier'] as const;

export type MilestoneKind = (typeof milestoneKinds)[number];

export interface ReachedMilestone {
  id: string;
  kind: MilestoneKind;
  /** The streak length in days, or the tier. */
  value: string;
  localDate: LocalDate;
  /** Lifetime effective time, including the session that reached the milestone. */
  totalEffectiveSeconds: number;
  /** The end of that session, in ISO 8601. */
  reachedAt: string;
}

interface MilestoneDefinition extends Pick<ReachedMilestone, 'kind' | 'value'> {
  streakDays: number;
}

const streakMilestoneDays = [3, 7, 14, 30, 60, 100, 180, 365];

/** Every milestone, with the streak length that reaches it. */
export const milestoneDefinitions: readonly MilestoneDefinition[] = [
  ...streakMilestoneDays.map((streakDays) => ({
    kind: 'streak' as const,
    value: String(streakDays),
    streakDays,
  })),
  ...tiers
    .filter((tier) => tier !== 'bronze')
    .map((tier) => ({ kind: 'tier' as const, value: tier, streakDays: minStreakDaysByTier[tier] })),
];

/** Returns an id such as "streak-7-2027-01-17" or "tier-silver-2027-01-17". */
export function getMilestoneId(kind: MilestoneKind, value: string, localDate: LocalDate): string {
  return `${kind}-${value}-${localDate}`;
}
