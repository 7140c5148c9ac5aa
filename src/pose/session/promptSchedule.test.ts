import {
  createReps,
  DIM_ROOM,
  FACING_CAMERA,
  holdSquat,
  leaveFrame,
  standSideOn,
} from '@test/poses/scenes';
import { startSession } from '@test/poses/SessionDriver';

describe('squats with the knees and ankles below the image edge', () => {
  const croppedSquats = createReps('squat', 3, { floorYPixels: 1500 });

  test('prompt as out of frame at 1.5 s', () => {
    expect(startSession('squat').play(croppedSquats).listEvents('prompt')).toMatchObject([
      { prompt: { kind: 'outOfFrame' }, timestampMs: 1500 },
    ]);
  });

  test('earn no time', () => {
    expect(startSession('squat').play(croppedSquats).result.effectiveSeconds).toBe(0);
  });
});

test('gives no prompt during good reps', () => {
  expect(startSession('squat').play(createReps('squat', 10)).listEvents('prompt')).toEqual([]);
});

test('gives no prompt for a failure under 1.5 s', () => {
  expect(
    startSession('squat').play(leaveFrame(1400), standSideOn(1000)).listEvents('prompt'),
  ).toEqual([]);
});

test('repeats a prompt every 5 s', () => {
  const session = startSession('squat').play(leaveFrame(12_000));

  expect(session.listEventTimesMs('prompt')).toEqual([1500, 6500, 11_500]);
});

test('keeps the 5 s limit when a condition passes and fails again', () => {
  const session = startSession('squat').play(leaveFrame(2000), standSideOn(500), leaveFrame(5000));

  expect(session.listEventTimesMs('prompt')).toEqual([1500, 6500]);
});

test('shows the banner again while its 5 s limit keeps it silent', () => {
  const session = startSession('squat').play(leaveFrame(2000), standSideOn(500), leaveFrame(1500));

  expect(session.status.prompt?.kind).toBe('outOfFrame');
});

test('gives each kind its own 5 s limit', () => {
  const session = startSession('squat').play(leaveFrame(2000), standSideOn(2000, DIM_ROOM));

  expect(session.listEventTimesMs('prompt')).toEqual([1500, 3500]);
});

test('counts the firings of each kind', () => {
  const session = startSession('squat').play(standSideOn(2000, DIM_ROOM), leaveFrame(7000));

  expect(session.result.promptCounts).toEqual({
    outOfFrame: 2,
    lowLight: 1,
    badAngle: 0,
    smallRange: 0,
  });
});

test('clears the banner as soon as its condition passes', () => {
  expect(startSession('squat').play(leaveFrame(2000), standSideOn(0)).status.prompt).toBeNull();
});

test.each([
  ['outOfFrame', leaveFrame(8000, DIM_ROOM)],
  ['lowLight', standSideOn(8000, { ...DIM_ROOM, ...FACING_CAMERA })],
  ['badAngle', standSideOn(8000, FACING_CAMERA)],
])('fires only %s while conditions of lower priority also fail', (expectedKind, scene) => {
  const events = startSession('squat').play(scene).listEvents('prompt');

  expect(events.map(({ prompt }) => prompt.kind)).toEqual([expectedKind, expectedKind]);
});

test('holds back a due prompt while a higher priority has just begun to fail', () => {
  const session = startSession('squat').play(standSideOn(5000), leaveFrame(2000));

  expect(session.listEvents('prompt')).toMatchObject([{ prompt: { kind: 'outOfFrame' } }]);
});

test('lets the range of motion fail only from 4 s after the start', () => {
  expect(startSession('squat').play(standSideOn(6000)).listEvents('prompt')).toMatchObject([
    { prompt: { kind: 'smallRange', text: 'Keep moving' }, timestampMs: 5500 },
  ]);
});

test('lets the range of motion fail only from 4 s after a resume', () => {
  const session = startSession('squat').play(standSideOn(5000)).dispatch({ type: 'pause' });

  session.dispatch({ type: 'resume' }).play(standSideOn(12_000));

  const [resumedMs] = session.listEventTimesMs('started');
  expect(session.listEventTimesMs('prompt')).toEqual([resumedMs + 5500]);
});

test('asks for the return while the user stays in the end position', () => {
  const session = startSession('squat').play(standSideOn(500), holdSquat(6000));

  expect(session.status.prompt?.text).toBe('Stand all the way up');
});

test('changes from "Go lower" to "Keep moving" once the shallow reps stop', () => {
  const session = startSession('squat').play(
    createReps('squat', 3, { maxDepth: 0.45 }),
    standSideOn(5000),
  );

  const texts = session.listEvents('prompt').map(({ prompt }) => prompt.text);
  expect(texts).toEqual(['Go lower', 'Keep moving']);
});
