/** In ascending order. */
export const tiers = ['bronze', 'silver', 'gold', 'platinum', 'diamond'] as const;

export type Tier = (typeof tiers)[number];

export const minStreakDaysByTier: Record<Tier, number> = {
  bronze: 0,
  silver: 7,
  gold: 21,
  platinum: 60,
  diamond: 180,
};

const minGoalRateByTier: Record<Tier, number> = {
  bronze: 0,
  silver: 0.4,
  gold: 0.6,
  platinum: 0.8,
  diamond: 0.95,
};

function getTier(thresholds: Record<Tier, number>, value: number): Tier {
  return tiers.filter((tier) => thresholds[tier] <= value).pop() ?? 'bronze';
}

export function getPersonalTier(streakDays: number): Tier {
  return getTier(minStreakDaysByTier, streakDays);
}

/** Returns the next personal tier and the check-ins still needed, or null at the top tier. */
export function getNextPersonalTier(
  streakDays: number,
): { tier: Tier; remainingDays: number } | null {
  const tier = tiers.find((candidate) => minStreakDaysByTier[candidate] > streakDays);
  return tier ? { tier, remainingDays: minStreakDaysByTier[tier] - streakDays } : null;
}

/** `goalRate` is an unrounded fraction from 0 to 1. */
export function getTeamTier(goalRate: number): Tier {
  return getTier(minGoalRateByTier, goalRate);
}

/** Returns the next team tier and the goal rate at which it starts, or null at the top tier. */
export function getNextTeamTier(goalRate: number): { tier: Tier; minGoalRate: number } | null {
  const tier = tiers.find((candidate) => minGoalRateByTier[candidate] > goalRate);
  return tier ? { tier, minGoalRate: minGoalRateByTier[tier] } : null;
}
