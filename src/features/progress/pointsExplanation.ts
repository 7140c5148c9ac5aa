import { pointsByReason } from '@rules/points';

export const pointsExplanation = `A check-in earns ${pointsByReason.checkIn} points, and meeting the daily goal ${pointsByReason.goalDay} more.`;
