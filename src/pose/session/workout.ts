import { type Check, updateCheck } from '../checks/check';
import { haveAllChecksPassedFor, type Observation } from '../checks/observation';
import type { ExerciseDefinition } from '../exercises/exerciseDefinition';
import { timeHold } from '../movement/holdTimer';
import { countReps, initialRepCounter, type RepCounter } from '../movement/repCounter';
import type { Prompt } from '../prompts';
import {
  advancePromptSchedule,
  initialPromptSchedule,
  type PromptSchedule,
} from './promptSchedule';

/** Nothing is known about the body during a longer interval between frames, so it earns nothing. */
const MAX_CREDITED_GAP_MS = 1000;

/** Time to do a first rep, or to get into a hold, before the range of motion can fail. */
const RANGE_GRACE_MS = 4000;

/** The state of one uninterrupted run, from a start or resume to the next pause. */
export interface Workout {
  elapsedMs: number;
  /** Unused by a hold. */
  counter: RepCounter;
  isInRange: boolean;
  /** The range of motion as the prompts see it: it also passes during `RANGE_GRACE_MS`. */
  rangeCheck: Check;
  promptSchedule: PromptSchedule;
}

export const initialWorkout: Workout = {
  elapsedMs: 0,
  counter: initialRepCounter,
  isInRange: false,
  rangeCheck: { failure: null, durationMs: 0 },
  promptSchedule: initialPromptSchedule,
};

export interface WorkoutStep {
  workout: Workout;
  earnedMs: number;
  isRepCompleted: boolean;
  firedPrompt: Prompt | null;
}

/** Judges one frame of a running session. */
export function advanceWorkout(
  definition: ExerciseDefinition,
  workout: Workout,
  observation: Observation,
): WorkoutStep {
  const intervalMs = observation.elapsedMs;
  const elapsedMs = workout.elapsedMs + intervalMs;
  const { counter, inRangeMs, isRepCompleted, failure } =
    definition.mode === 'reps'
      ? countReps(definition, workout.counter, observation)
      : { ...timeHold(definition, workout.isInRange, observation), counter: workout.counter };

  const promptedFailure = elapsedMs < RANGE_GRACE_MS ? null : failure;
  const rangeCheck = updateCheck(workout.rangeCheck, promptedFailure, intervalMs);
  const { schedule, firedPrompt } = advancePromptSchedule(
    workout.promptSchedule,
    { ...observation.checks, smallRange: rangeCheck },
    observation.timestampMs,
  );
  const isIntervalObserved =
    intervalMs <= MAX_CREDITED_GAP_MS && haveAllChecksPassedFor(observation, intervalMs);

  return {
    workout: {
      elapsedMs,
      counter,
      isInRange: failure === null,
      rangeCheck,
      promptSchedule: schedule,
    },
    earnedMs: isIntervalObserved ? inRangeMs : 0,
    isRepCompleted,
    firedPrompt,
  };
}
