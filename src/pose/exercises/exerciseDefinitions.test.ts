import { type Exercise, exercises } from '@rules/exercises';
import {
  createReps,
  createStill,
  foreshortenScene,
  type FrameOptions,
  rollCamera,
  type Scene,
} from '@test/poses/scenes';
import { startSession } from '@test/poses/SessionDriver';

import { getExercisePose } from '@/components/figure/exercisePoses';

import { exerciseDefinitions } from './exerciseDefinitions';

const isHold = (exercise: Exercise) => exerciseDefinitions[exercise].mode === 'hold';
const holdExercises = exercises.filter(isHold);
const repExercises = exercises.filter((exercise) => !isHold(exercise));

/** Returns 10 s of `exercise`: five reps, or the held position. */
function createWorkout(exercise: Exercise, options?: FrameOptions) {
  return isHold(exercise)
    ? createStill(getExercisePose(exercise, 1), 10_000, options)
    : createReps(exercise, 5, options);
}

function evaluateAtOwnRate(exercise: Exercise, scene: Scene) {
  const session = startSession(exercise);
  session.frameIntervalMs = null;
  return session.play(scene).result;
}

describe.each<[string, (exercise: Exercise) => Scene]>([
  ['as drawn', (exercise) => createWorkout(exercise)],
  ['mirrored', (exercise) => createWorkout(exercise, { facing: 'left' })],
  ['at half the size', (exercise) => createWorkout(exercise, { pixelsPerCm: 1.7 })],
  ['turned by 45°', (exercise) => createWorkout(exercise, { shoulderWidthRatio: 0.4 })],
  ['foreshortened as at 45°', (exercise) => foreshortenScene(createWorkout(exercise), 45)],
  ['rolled clockwise', (exercise) => rollCamera(createWorkout(exercise), 8)],
  ['rolled anticlockwise', (exercise) => rollCamera(createWorkout(exercise), -8)],
])('%s', (_, createScene) => {
  test.each(repExercises)('counts five reps of %s', (exercise) => {
    expect(evaluateAtOwnRate(exercise, createScene(exercise)).reps).toBe(5);
  });

  test.each(holdExercises)('times 10 s of %s', (exercise) => {
    expect(evaluateAtOwnRate(exercise, createScene(exercise)).effectiveSeconds).toBe(10);
  });
});

test.each<[Exercise, number]>([
  ['highKnees', 290],
  ['jumpingJack', 650],
  ['pushUp', 850],
  ['wallPushUp', 1050],
  ['chairDip', 1050],
  ['squat', 1050],
  ['gluteBridge', 1150],
  ['lunge', 1350],
  ['chairSquat', 1350],
])('analyses %s often enough for reps of %i ms', (exercise, repDurationMs) => {
  expect(evaluateAtOwnRate(exercise, createReps(exercise, 20, { repDurationMs })).reps).toBe(20);
});

test.each(repExercises)('counts no rep of %s at a sixth of its range', (exercise) => {
  const result = evaluateAtOwnRate(exercise, createReps(exercise, 5, { maxDepth: 1 / 6 }));

  expect(result).toMatchObject({ reps: 0, effectiveSeconds: 0 });
});

test.each(exercises)('earns nothing for resting in the start pose of %s', (exercise) => {
  const rest = createStill(getExercisePose(exercise, 0), 10_000);

  expect(evaluateAtOwnRate(exercise, rest).effectiveSeconds).toBe(0);
});

test.each(exercises)('earns nothing in a %s session for any other movement', (exercise) => {
  // The camera sees no chair, so the two squats are the same movement.
  const toMovement = (name: Exercise) => (name === 'chairSquat' ? 'squat' : name);

  const creditedExercises = exercises
    .filter((other) => toMovement(other) !== toMovement(exercise))
    .filter((other) => evaluateAtOwnRate(exercise, createWorkout(other)).effectiveSeconds > 0);

  expect(creditedExercises).toEqual([]);
});
