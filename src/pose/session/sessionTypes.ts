import type { Exercise } from '@rules/exercises';

import type { Observation } from '../checks/observation';
import type { PoseFrame } from '../poseFrame';
import type { Prompt, PromptKind } from '../prompts';
import type { Workout } from './workout';

export type { Prompt, PromptKind };

export type PromptCounts = Record<PromptKind, number>;

/** The phase, with the data that exists only during it. */
type SessionStage =
  | { phase: 'setup' | 'paused' | 'autoPaused' | 'finished' }
  | { phase: 'countdown'; remainingMs: number }
  | { phase: 'running'; workout: Workout };

export type SessionPhase = SessionStage['phase'];

/** What a session has earned, across pauses. */
export interface SessionTotals {
  effectiveMs: number;
  totalMs: number;
  repCount: number;
  promptCounts: PromptCounts;
}

/** Read it with `getSessionStatus`. Its size does not depend on the session's length. */
export interface SessionState {
  exercise: Exercise;
  stage: SessionStage;
  totals: SessionTotals;
  /** Null until the first frame after the camera starts or restarts. */
  observation: Observation | null;
}

export type SessionAction =
  | { type: 'frame'; frame: PoseFrame }
  | { type: 'begin' }
  | { type: 'pause' }
  /** The app went to the background, or the camera was lost or switched. */
  | { type: 'interrupt' }
  /** Returns to setup from a pause, or from a finished session ("Keep going"). */
  | { type: 'resume' }
  | { type: 'finish' };

export type SessionEvent =
  | { type: 'countdownTick'; remainingSeconds: number }
  | { type: 'countdownCancelled' }
  /** Sent at the first start and at each resume. */
  | { type: 'started' }
  | { type: 'rep'; repCount: number }
  | { type: 'holdMark'; heldSeconds: number }
  | { type: 'prompt'; prompt: Prompt }
  | { type: 'autoPaused' }
  | { type: 'interrupted' }
  | { type: 'timeLimitReached' };

export interface SessionTransition {
  state: SessionState;
  events: SessionEvent[];
}

/** Red is failing. Amber is settling, or not yet measurable. Green is passing. */
export type TrafficLight = 'red' | 'amber' | 'green';

/** The numbers that are drafted and saved. */
export interface SessionResult {
  effectiveSeconds: number;
  totalSeconds: number;
  /** Null for a hold. */
  reps: number | null;
  promptCounts: PromptCounts;
}

/** What the screens show. It is shallow-equal between frames unless something visible changed. */
export interface SessionStatus extends Omit<SessionResult, 'promptCounts'> {
  phase: SessionPhase;
  hasStarted: boolean;
  bodyCheck: TrafficLight;
  lightCheck: TrafficLight;
  angleCheck: TrafficLight;
  /** What to fix first, while the checks decide whether the session starts. */
  setupHint: Prompt | null;
  canBegin: boolean;
  countdownSeconds: number | null;
  isCounting: boolean;
  prompt: Prompt | null;
  /** False once the time limit is reached. */
  canContinue: boolean;
  /** The rate at which the camera should analyse frames now. */
  framesPerSecond: number;
}
