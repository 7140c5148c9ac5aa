import type { Exercise } from '@rules/exercises';

import { observeFrame } from '../checks/observation';
import { exerciseDefinitions } from '../exercises/exerciseDefinitions';
import type { PoseFrame } from '../poseFrame';
import { advanceRunning, hasReachedTimeLimit } from './runningPhase';
import type { SessionAction, SessionState, SessionTransition } from './sessionTypes';
import { advanceCountdown, advanceSetup, canBegin, startCountdown } from './setupPhase';

/**
 * The camera counts as lost after this long without a frame. The machine has no clock of its own,
 * so its caller dispatches `interrupt` then; a frame that arrives so late has the same effect.
 */
export const FRAME_TIMEOUT_MS = 5000;

export function createSession(exercise: Exercise): SessionState {
  return {
    exercise,
    stage: { phase: 'setup' },
    totals: {
      effectiveMs: 0,
      totalMs: 0,
      repCount: 0,
      promptCounts: { outOfFrame: 0, lowLight: 0, smallRange: 0, badAngle: 0 },
    },
    observation: null,
  };
}

/** Discards the observation, so that the checks start again from the next frame. */
function enterPhase(
  state: SessionState,
  phase: 'setup' | 'paused' | 'autoPaused' | 'finished',
): SessionTransition {
  return { state: { ...state, stage: { phase }, observation: null }, events: [] };
}

function interruptSession(state: SessionState): SessionTransition {
  const { phase } = state.stage;
  if (phase === 'running') {
    return { ...enterPhase(state, 'paused'), events: [{ type: 'interrupted' }] };
  }
  if (phase === 'countdown') {
    return { ...enterPhase(state, 'setup'), events: [{ type: 'countdownCancelled' }] };
  }
  return enterPhase(state, phase);
}

function reduceFrame(previousState: SessionState, frame: PoseFrame): SessionTransition {
  const { exercise, stage } = previousState;
  const observation = observeFrame(exerciseDefinitions[exercise], previousState.observation, frame);
  if (observation.elapsedMs > FRAME_TIMEOUT_MS) return interruptSession(previousState);

  const state = { ...previousState, observation };
  switch (stage.phase) {
    case 'setup':
      return advanceSetup(state, observation);
    case 'countdown':
      return advanceCountdown(state, stage.remainingMs, observation);
    case 'running':
      return advanceRunning(state, stage.workout, observation);
    case 'autoPaused':
      return observation.checks.outOfFrame.failure
        ? { state, events: [] }
        : enterPhase(state, 'setup');
    case 'paused':
    case 'finished':
      return { state: previousState, events: [] };
  }
}

/** Returns the state after `action`, and its events. An action that does not apply is ignored. */
export function reduceSession(state: SessionState, action: SessionAction): SessionTransition {
  const { phase } = state.stage;
  const unchanged = { state, events: [] };
  switch (action.type) {
    case 'frame':
      return reduceFrame(state, action.frame);
    case 'begin':
      return canBegin(state) ? startCountdown(state) : unchanged;
    case 'pause':
      return phase === 'finished' ? unchanged : enterPhase(state, 'paused');
    case 'interrupt':
      return interruptSession(state);
    case 'resume': {
      const isStopped = phase === 'paused' || phase === 'autoPaused' || phase === 'finished';
      const canResume = isStopped && !hasReachedTimeLimit(state.totals);
      return canResume ? enterPhase(state, 'setup') : unchanged;
    }
    case 'finish':
      return enterPhase(state, 'finished');
  }
}
