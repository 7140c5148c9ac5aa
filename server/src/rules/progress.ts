import { createDailyProgress, getDayStatus, type DailyProgress, type DayStatus } from './days';
import { addDays, type LocalDate } from './localDate';
import { getMilestoneId, milestoneDefinitions, type ReachedMilestone } from './milestones';
import { getMinMinutes, type MinimumPeriod } from './minimum';
import {
  getPointsEntryId,
  pointsByReason,
  pointsReasons,
  streakBonusDays,
  type EarnedPoints,
  type PointsReason,
} from './points';
import {
  crossesThreshold,
  getCurrentStreak,
  mergeCheckIn,
  type Streak,
  type StreakMerge,
} from './streaks';
import { getPersonalTier, type Tier } from './tiers';

export const PROGRESS_WINDOW_DAYS = 30;

/** Everything that decides what a session dated `startDate` or later earns. Lists run oldest first. */
export interface ProgressState {
  startDate: LocalDate;
  totalPoints: number;
  totalEffectiveSeconds: number;
  bestStreak: number;
  dailyRecords: DailyProgress[];
  /** The streaks that end on the day before `startDate` or later. */
  streaks: Streak[];
  minimumSchedule: MinimumPeriod[];
  /** The sessions that `dailyRecords` already counts, in id order. */
  sessionIds: string[];
}

interface ProgressSummary {
  localDate: LocalDate;
  status: DayStatus;
  todayEffectiveSeconds: number;
  todayMinMinutes: number;
  currentStreak: number;
  tier: Tier;
}

interface CompletedSession {
  id: string;
  localDate: LocalDate;
  effectiveSeconds: number;
  /** ISO 8601 */
  endedAt: string;
}

export interface SessionOutcome {
  /** The state with the session counted. */
  state: ProgressState;
  dailyRecord: DailyProgress;
  /** The streak that contains the session's date, or null if that date was already checked in. */
  mergedStreak: Streak | null;
  pointsEntries: EarnedPoints[];
  milestones: ReachedMilestone[];
}

export function getProgressStartDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - PROGRESS_WINDOW_DAYS);
}

/** Returns the figures that depend on the date. `today` may be later than the state's last read. */
export function summarizeProgress(
  state: Pick<ProgressState, 'dailyRecords' | 'streaks' | 'minimumSchedule'>,
  today: LocalDate,
): ProgressSummary {
  const record = state.dailyRecords.find(({ localDate }) => localDate === today);
  const currentStreak = getCurrentStreak(state.streaks, today);
  return {
    localDate: today,
    status: getDayStatus(record),
    todayEffectiveSeconds: record?.effectiveSeconds ?? 0,
    todayMinMinutes: record?.minApplied ?? getMinMinutes(state.minimumSchedule, today),
    currentStreak,
    tier: getPersonalTier(currentStreak),
  };
}

function listEarnedPoints(
  { localDate, endedAt }: CompletedSession,
  merge: StreakMerge | null,
  isNewGoalDay: boolean,
): EarnedPoints[] {
  const isEarned: Record<PointsReason, boolean> = {
    checkIn: merge !== null,
    goalDay: isNewGoalDay,
    streakBonus: merge !== null && streakBonusDays.some((days) => crossesThreshold(merge, days)),
  };
  return pointsReasons
    .filter((reason) => isEarned[reason])
    .map((reason) => ({
      id: getPointsEntryId(localDate, reason),
      localDate,
      reason,
      amount: pointsByReason[reason],
      createdAt: endedAt,
    }));
}

function listReachedMilestones(
  { localDate, endedAt }: CompletedSession,
  merge: StreakMerge,
  totalEffectiveSeconds: number,
): ReachedMilestone[] {
  return milestoneDefinitions
    .filter(({ streakDays }) => crossesThreshold(merge, streakDays))
    .map(({ kind, value }) => ({
      id: getMilestoneId(kind, value, localDate),
      kind,
      value,
      localDate,
      totalEffectiveSeconds,
      reachedAt: endedAt,
    }));
}

/**
 * Decides what `session` earns, for the server's transaction and for the app's offline figures.
 * Returns null if `state` already counts the session, or starts after its date and so cannot tell.
 */
export function applySession(
  state: ProgressState,
  session: CompletedSession,
): SessionOutcome | null {
  const { localDate } = session;
  if (localDate < state.startDate || state.sessionIds.includes(session.id)) return null;

  const previousRecord = state.dailyRecords.find((record) => record.localDate === localDate);
  const dailyRecord = createDailyProgress(
    localDate,
    (previousRecord?.effectiveSeconds ?? 0) + session.effectiveSeconds,
    previousRecord?.minApplied ?? getMinMinutes(state.minimumSchedule, localDate),
  );
  const merge = previousRecord ? null : mergeCheckIn(state.streaks, localDate);
  const isNewGoalDay = dailyRecord.goalMet && !previousRecord?.goalMet;
  const pointsEntries = listEarnedPoints(session, merge, isNewGoalDay);
  const totalEffectiveSeconds = state.totalEffectiveSeconds + session.effectiveSeconds;

  return {
    state: {
      startDate: state.startDate,
      totalPoints: pointsEntries.reduce((sum, { amount }) => sum + amount, state.totalPoints),
      totalEffectiveSeconds,
      bestStreak: Math.max(state.bestStreak, merge?.mergedStreakDays ?? 0),
      dailyRecords: [
        ...state.dailyRecords.filter((record) => record.localDate < localDate),
        dailyRecord,
        ...state.dailyRecords.filter((record) => record.localDate > localDate),
      ],
      streaks: merge?.streaks ?? state.streaks,
      minimumSchedule: state.minimumSchedule,
      sessionIds: [...state.sessionIds, session.id].sort(),
    },
    dailyRecord,
    mergedStreak: merge?.mergedStreak ?? null,
    pointsEntries,
    milestones: merge ? listReachedMilestones(session, merge, totalEffectiveSeconds) : [],
  };
}
