import type { LocalDate } from './localDate';

/** In ledger order within one date. */
export const pointsReasons = ['checkIn', 'goalDay', 'streakBonus'] as const;

export type PointsReason = (typeof pointsReasons)[number];

export const pointsByReason: Record<PointsReason, number> = {
  checkIn: 10,
  goalDay: 20,
  streakBonus: 50,
};

export const streakBonusDays = [7, 30, 100];

export interface EarnedPoints {
  id: string;
  localDate: LocalDate;
  reason: PointsReason;
  amount: number;
  /** The end of the session that earned the points, in ISO 8601. */
  createdAt: string;
}

/** Returns an id such as "2027-01-17-goalDay". Ids sort in ledger order. */
export function getPointsEntryId(localDate: LocalDate, reason: PointsReason): string {
  return `${localDate}-${reason}`;
}
