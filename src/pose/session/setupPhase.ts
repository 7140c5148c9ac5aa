import {
  hasAnyCheckFailedFor,
  haveAllChecksPassedFor,
  type Observation,
} from '../checks/observation';
import { startRunning } from './runningPhase';
import type { SessionState, SessionTransition } from './sessionTypes';

/** How long all checks pass before Begin is active. */
const BEGIN_DELAY_MS = 2000;

/** Begin is out of reach from 3 m, so the countdown follows by itself a second later. */
const AUTO_BEGIN_DELAY_MS = BEGIN_DELAY_MS + 1000;

const COUNTDOWN_MS = 3000;

/** A shorter failure, such as while getting down to the floor, lets the countdown run on. */
const COUNTDOWN_CANCEL_DELAY_MS = 1500;

export function canBegin({ stage, observation }: SessionState): boolean {
  return (
    stage.phase === 'setup' &&
    observation !== null &&
    haveAllChecksPassedFor(observation, BEGIN_DELAY_MS)
  );
}

export function getCountdownSeconds(remainingMs: number): number {
  return Math.ceil(remainingMs / 1000);
}

export function startCountdown(state: SessionState): SessionTransition {
  return {
    state: { ...state, stage: { phase: 'countdown', remainingMs: COUNTDOWN_MS } },
    events: [{ type: 'countdownTick', remainingSeconds: getCountdownSeconds(COUNTDOWN_MS) }],
  };
}

export function advanceSetup(state: SessionState, observation: Observation): SessionTransition {
  return haveAllChecksPassedFor(observation, AUTO_BEGIN_DELAY_MS)
    ? startCountdown(state)
    : { state, events: [] };
}

export function advanceCountdown(
  state: SessionState,
  previousRemainingMs: number,
  observation: Observation,
): SessionTransition {
  if (hasAnyCheckFailedFor(observation, COUNTDOWN_CANCEL_DELAY_MS)) {
    return {
      state: { ...state, stage: { phase: 'setup' } },
      events: [{ type: 'countdownCancelled' }],
    };
  }
  const remainingMs = previousRemainingMs - observation.elapsedMs;
  if (remainingMs <= 0) return startRunning(state);

  const remainingSeconds = getCountdownSeconds(remainingMs);
  const hasTicked = remainingSeconds < getCountdownSeconds(previousRemainingMs);
  return {
    state: { ...state, stage: { phase: 'countdown', remainingMs } },
    events: hasTicked ? [{ type: 'countdownTick', remainingSeconds }] : [],
  };
}
