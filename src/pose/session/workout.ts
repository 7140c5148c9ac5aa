import { type Check, updateCheck } from '../checks/check';
import type { Observation } from '../checks/observation';
import type { ExerciseDefinition } from '../exercises/exerciseDefinition';
import { type HoldTimer, initialHoldTimer, timeHold } from '../movement/holdTimer';
import type { MovementResult } from '../movement/movement';
import { countReps, initialRepCounter, type RepCounter } from '../movement/repCounter';
import type { Prompt } from '../prompts';
import {
  advancePromptSchedule,
  initialPromptSchedule,
  type PromptSchedule,
} from './promptSchedule';

/** Time to do a first rep, or to get into a hold, before the range of motion can fail. */
const RANGE_GRACE_MS = 4000;

/** The state of one uninterrupted run, from a start or resume to the next pause. */
export interface Workout {
  elapsedMs: number;
  /** The exercise's mode decides which of `counter` and `timer` advances. */
  counter: RepCounter;
  timer: HoldTimer;
  isCounting: boolean;
  /** The range of motion as the prompts see it: it also passes during `RANGE_GRACE_MS`. */
  rangeCheck: Check;
  promptSchedule: PromptSchedule;
}

export const initialWorkout: Workout = {
  elapsedMs: 0,
  counter: initialRepCounter,
  timer: initialHoldTimer,
  isCounting: false,
  rangeCheck: { failure: null, durationMs: 0 },
  promptSchedule: initialPromptSchedule,
};

export interface WorkoutStep extends Pick<MovementResult, 'earnedMs' | 'isRepCompleted'> {
  workout: Workout;
  firedPrompt: Prompt | null;
}

function evaluateMovement(
  definition: ExerciseDefinition,
  { counter, timer }: Workout,
  observation: Observation,
): MovementResult & Pick<Workout, 'counter' | 'timer'> {
  return definition.mode === 'reps'
    ? { timer, ...countReps(definition, counter, observation) }
    : { counter, ...timeHold(definition, timer, observation) };
}

/** Judges one frame of a running session. */
export function advanceWorkout(
  definition: ExerciseDefinition,
  workout: Workout,
  observation: Observation,
): WorkoutStep {
  const { counter, timer, earnedMs, isRepCompleted, isCounting, failure } = evaluateMovement(
    definition,
    workout,
    observation,
  );
  const elapsedMs = workout.elapsedMs + observation.elapsedMs;
  const promptedFailure = elapsedMs < RANGE_GRACE_MS ? null : failure;
  const rangeCheck = updateCheck(workout.rangeCheck, promptedFailure, observation.elapsedMs);
  const { schedule, firedPrompt } = advancePromptSchedule(
    workout.promptSchedule,
    { ...observation.checks, smallRange: rangeCheck },
    observation.timestampMs,
  );
  return {
    workout: { elapsedMs, counter, timer, isCounting, rangeCheck, promptSchedule: schedule },
    earnedMs,
    isRepCompleted,
    firedPrompt,
  };
}
