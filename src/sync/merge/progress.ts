import type { LocalDate } from '@rules/localDate';
import type { EarnedPoints } from '@rules/points';
import { applySession, summarizeProgress } from '@rules/progress';

import type { Milestone, NewSession, Progress } from '@/api/types';

/** A user's progress after some sessions, with what those sessions earned. */
export interface Earnings {
  progress: Progress;
  pointsEntries: EarnedPoints[];
  milestones: Milestone[];
}

/** Counts `sessions` in order, as the server will. Skips those that `progress` already counts. */
export function applySessions(progress: Progress, sessions: readonly NewSession[]): Earnings {
  const earnings: Earnings = { progress, pointsEntries: [], milestones: [] };
  for (const session of sessions) {
    const outcome = applySession(earnings.progress, session);
    if (outcome === null) continue;
    earnings.progress = { ...progress, ...outcome.state };
    earnings.pointsEntries.push(...outcome.pointsEntries);
    for (const milestone of outcome.milestones) {
      earnings.milestones.push({ ...milestone, userId: progress.userId, posterShared: false });
    }
  }
  return earnings;
}

/** Returns what the server will report on `today` once it has `pendingSessions`. */
export function mergeProgress(
  serverProgress: Progress,
  pendingSessions: readonly NewSession[],
  today: LocalDate,
): Progress {
  const { progress } = applySessions(serverProgress, pendingSessions);
  return { ...progress, ...summarizeProgress(progress, today) };
}
