import {
  createReps,
  createStill,
  DIM_ROOM,
  FACING_CAMERA,
  holdSquat,
  leaveFrame,
  standSideOn,
} from '@test/poses/scenes';
import { startSession } from '@test/poses/SessionDriver';

import { getExercisePose, swapSides } from '@/components/figure/exercisePoses';

/** Returns a squat session at the instant that its first rep completes. */
function completeFirstRep() {
  return startSession('squat').play(standSideOn(1000), holdSquat(1000), standSideOn(0));
}

test('reports each rep with the running count', () => {
  const session = startSession('squat').play(createReps('squat', 3));

  expect(session.listEvents('rep').map((event) => event.repCount)).toEqual([1, 2, 3]);
});

test('counts no rep before the return to the start position', () => {
  expect(startSession('squat').play(standSideOn(1000), holdSquat(1000)).result.reps).toBe(0);
});

test('counts no rep that did not begin in the start position', () => {
  expect(startSession('squat').play(holdSquat(1000), standSideOn(1000)).result.reps).toBe(0);
});

test('counts bouncing at the bottom as one rep', () => {
  const bounces = createReps('squat', 4, { minDepth: 0.5 });

  expect(startSession('squat').play(standSideOn(500), bounces, standSideOn(500)).result.reps).toBe(
    1,
  );
});

test('counts glute bridges after lying down from a far more folded position', () => {
  const halfSitting = { ...getExercisePose('gluteBridge', 0), torsoDegrees: -48 };

  const session = startSession('gluteBridge').play(
    createStill(halfSitting, 1000),
    createReps('gluteBridge', 3, { minDepth: 0.2 }),
  );

  expect(session.result.reps).toBe(3);
});

test('counts a rep that takes 20 s', () => {
  const slowRep = createReps('squat', 1, { repDurationMs: 20_000 });

  expect(startSession('squat').play(slowRep).result.reps).toBe(1);
});

test('earns no time before the first rep completes', () => {
  expect(completeFirstRep().result).toMatchObject({ reps: 1, effectiveSeconds: 0 });
});

test('earns time until 4 s after the last rep', () => {
  expect(completeFirstRep().play(standSideOn(10_000)).state.totals.effectiveMs).toBe(4000);
});

test.each([
  [3900, true],
  [4000, false],
])('%i ms after a rep, reports isCounting=%s', (restMs, isCounting) => {
  expect(completeFirstRep().play(standSideOn(restMs)).status.isCounting).toBe(isCounting);
});

test('stops the timer as soon as the body leaves the frame', () => {
  const session = completeFirstRep().play(standSideOn(1000), leaveFrame(2000));

  expect(session.status).toMatchObject({ effectiveSeconds: 1, isCounting: false });
});

test('drops the partial rep when the body leaves the frame', () => {
  const session = startSession('squat').play(
    standSideOn(1000),
    holdSquat(1000),
    leaveFrame(1000),
    standSideOn(1000),
  );

  expect(session.result.reps).toBe(0);
});

test('keeps the partial rep through a tracking glitch', () => {
  const session = startSession('squat').play(
    standSideOn(1000),
    holdSquat(1000),
    leaveFrame(200),
    standSideOn(1000),
  );

  expect(session.result.reps).toBe(1);
});

test('counts one knee raise when the model swaps the legs for a frame', () => {
  const raisedPose = getExercisePose('highKnees', 1);

  const session = startSession('highKnees').play(
    standSideOn(500),
    createStill(raisedPose, 300),
    createStill(swapSides(raisedPose), 80),
    createStill(raisedPose, 300),
    standSideOn(500),
  );

  expect(session.result.reps).toBe(1);
});

test.each([
  ['in a dim room', DIM_ROOM],
  ['facing the camera', FACING_CAMERA],
])('earns nothing for squats %s', (_, options) => {
  const session = startSession('squat').play(createReps('squat', 5, options));

  expect(session.result).toMatchObject({ reps: 0, effectiveSeconds: 0 });
});
