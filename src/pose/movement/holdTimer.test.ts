import { createStill, holdPlank } from '@test/poses/scenes';
import { startSession } from '@test/poses/SessionDriver';

import { getExercisePose } from '@/components/figure/exercisePoses';

const restHips = (durationMs: number) => createStill(getExercisePose('plank', 0), durationMs);

test('stores no rep count for a hold', () => {
  expect(startSession('plank').play(holdPlank(5000)).result.reps).toBeNull();
});

test('earns only the time spent in position', () => {
  const session = startSession('plank').play(holdPlank(5000), restHips(3000), holdPlank(4000));

  expect(session.result).toMatchObject({ effectiveSeconds: 9, totalSeconds: 12 });
});

test('rounds down once, after summing the intervals', () => {
  const session = startSession('plank').play(holdPlank(2900), restHips(1000), holdPlank(2900));

  expect(session.result.effectiveSeconds).toBe(5);
});

test('earns nothing for a position that lasts under 2 s', () => {
  const session = startSession('plank').play(holdPlank(1900), restHips(1000), holdPlank(1900));

  expect(session.status).toMatchObject({ effectiveSeconds: 0, isCounting: false });
});

test('counts again at once after a tracking glitch', () => {
  const session = startSession('plank').play(holdPlank(3000), restHips(300), holdPlank(1000));

  expect(session.status).toMatchObject({ effectiveSeconds: 4, isCounting: true });
});

test.each([
  [1000, 7000],
  [1001, 6000],
])('across a gap of %i ms between frames, two 3 s holds earn %i ms', (gapMs, expectedMs) => {
  const session = startSession('plank').play(holdPlank(3000));

  session.advanceClock(gapMs).play(holdPlank(3000));

  expect(session.state.totals.effectiveMs).toBe(expectedMs);
});

test('reports every 15 s of held time', () => {
  const session = startSession('plank').play(holdPlank(20_000), restHips(5000), holdPlank(12_000));

  expect(session.listEvents('holdMark')).toMatchObject([
    { heldSeconds: 15, timestampMs: 15_000 },
    { heldSeconds: 30, timestampMs: 35_000 },
  ]);
});
