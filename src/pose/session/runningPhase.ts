import { MAX_SESSION_SECONDS } from '@rules/sessionLimits';

import { hasFailedFor } from '../checks/check';
import type { Observation } from '../checks/observation';
import { exerciseDefinitions } from '../exercises/exerciseDefinitions';
import type { SessionEvent, SessionState, SessionTotals, SessionTransition } from './sessionTypes';
import { advanceWorkout, initialWorkout, type Workout, type WorkoutStep } from './workout';

const MAX_SESSION_MS = MAX_SESSION_SECONDS * 1000;

/** How long the body is out of frame before the session pauses by itself. */
const AUTO_PAUSE_DELAY_MS = 60_000;

/** The held time is announced at each multiple of this. */
const HOLD_MARK_INTERVAL_SECONDS = 15;

export function hasReachedTimeLimit(totals: SessionTotals): boolean {
  return totals.totalMs >= MAX_SESSION_MS;
}

/** Starts or resumes both timers. */
export function startRunning(state: SessionState): SessionTransition {
  return {
    state: { ...state, stage: { phase: 'running', workout: initialWorkout } },
    events: [{ type: 'started' }],
  };
}

function addStep(totals: SessionTotals, step: WorkoutStep, elapsedMs: number): SessionTotals {
  const { promptCounts } = totals;
  const kind = step.firedPrompt?.kind;
  return {
    effectiveMs: Math.min(totals.effectiveMs + step.earnedMs, MAX_SESSION_MS),
    totalMs: Math.min(totals.totalMs + elapsedMs, MAX_SESSION_MS),
    repCount: totals.repCount + (step.isRepCompleted ? 1 : 0),
    promptCounts: kind ? { ...promptCounts, [kind]: promptCounts[kind] + 1 } : promptCounts,
  };
}

function getLastHoldMarkSeconds({ effectiveMs }: SessionTotals): number {
  return Math.floor(effectiveMs / 1000 / HOLD_MARK_INTERVAL_SECONDS) * HOLD_MARK_INTERVAL_SECONDS;
}

/** Applies one frame of a running session to its totals. */
export function advanceRunning(
  state: SessionState,
  workout: Workout,
  observation: Observation,
): SessionTransition {
  const definition = exerciseDefinitions[state.exercise];
  const step = advanceWorkout(definition, workout, observation);
  const totals = addStep(state.totals, step, observation.elapsedMs);

  const events: SessionEvent[] = [];
  if (step.isRepCompleted) events.push({ type: 'rep', repCount: totals.repCount });
  const heldSeconds = getLastHoldMarkSeconds(totals);
  if (definition.mode === 'hold' && heldSeconds > getLastHoldMarkSeconds(state.totals)) {
    events.push({ type: 'holdMark', heldSeconds });
  }
  if (step.firedPrompt) events.push({ type: 'prompt', prompt: step.firedPrompt });

  if (hasReachedTimeLimit(totals)) {
    events.push({ type: 'timeLimitReached' });
    return { state: { ...state, totals, stage: { phase: 'finished' } }, events };
  }
  if (hasFailedFor(observation.checks.outOfFrame, AUTO_PAUSE_DELAY_MS)) {
    events.push({ type: 'autoPaused' });
    return { state: { ...state, totals, stage: { phase: 'autoPaused' } }, events };
  }
  const stage = { phase: 'running', workout: step.workout } as const;
  return { state: { ...state, totals, stage }, events };
}
