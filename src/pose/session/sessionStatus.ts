import { type Check, hasFailedFor, hasPassedFor } from '../checks/check';
import type { Observation } from '../checks/observation';
import { exerciseDefinitions } from '../exercises/exerciseDefinitions';
import { type Prompt, prompts } from '../prompts';
import { PROMPT_DELAY_MS } from './promptSchedule';
import { hasReachedTimeLimit } from './runningPhase';
import type { SessionResult, SessionState, SessionStatus, TrafficLight } from './sessionTypes';
import { canBegin, getCountdownSeconds } from './setupPhase';

/** A check that passes only in single frames stays amber instead of flashing green. */
const SETTLING_MS = 500;

/** Setup is short, and this rate keeps its overlay smooth and the countdown even. */
const SETUP_FRAMES_PER_SECOND = 10;

/** Enough to notice a return to the frame within half a second. */
const ABSENT_FRAMES_PER_SECOND = 2;

function getTrafficLight(check: Check | undefined): TrafficLight {
  if (check?.failure) return 'red';
  return check && hasPassedFor(check, SETTLING_MS) ? 'green' : 'amber';
}

/** Darkness or a fallen phone is usually why nobody is detected, so those hints come first. */
function getSetupHint({ checks }: Observation): Prompt | null {
  return checks.lowLight.failure ?? checks.badAngle.failure ?? checks.outOfFrame.failure;
}

function getFramesPerSecond({ exercise, stage, observation }: SessionState): number {
  const framing = observation?.checks.outOfFrame;
  if (framing?.failure === prompts.nobody && hasFailedFor(framing, PROMPT_DELAY_MS)) {
    return ABSENT_FRAMES_PER_SECOND;
  }
  return stage.phase === 'running'
    ? exerciseDefinitions[exercise].framesPerSecond
    : SETUP_FRAMES_PER_SECOND;
}

export function getSessionResult({ exercise, totals }: SessionState): SessionResult {
  return {
    effectiveSeconds: Math.floor(totals.effectiveMs / 1000),
    totalSeconds: Math.floor(totals.totalMs / 1000),
    reps: exerciseDefinitions[exercise].mode === 'reps' ? totals.repCount : null,
    promptCounts: totals.promptCounts,
  };
}

export function getSessionStatus(state: SessionState): SessionStatus {
  const { stage, observation, totals } = state;
  const { effectiveSeconds, totalSeconds, reps } = getSessionResult(state);
  const workout = stage.phase === 'running' ? stage.workout : null;
  const bodyCheck = getTrafficLight(observation?.checks.outOfFrame);
  const angleCheck = getTrafficLight(observation?.checks.badAngle);
  return {
    phase: stage.phase,
    hasStarted: workout !== null || totals.totalMs > 0,
    bodyCheck,
    lightCheck: getTrafficLight(observation?.checks.lowLight),
    // The view cannot be measured until the body is in frame.
    angleCheck: angleCheck === 'green' && bodyCheck !== 'green' ? 'amber' : angleCheck,
    setupHint: observation && !workout ? getSetupHint(observation) : null,
    canBegin: canBegin(state),
    countdownSeconds: stage.phase === 'countdown' ? getCountdownSeconds(stage.remainingMs) : null,
    effectiveSeconds,
    totalSeconds,
    reps,
    isCounting: workout?.isCounting ?? false,
    prompt: workout?.promptSchedule.shownPrompt ?? null,
    canContinue: !hasReachedTimeLimit(totals),
    framesPerSecond: getFramesPerSecond(state),
  };
}
