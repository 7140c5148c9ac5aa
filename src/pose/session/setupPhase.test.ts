import { exercises } from '@rules/exercises';
import { createStill, DIM_ROOM, leaveFrame, standSideOn } from '@test/poses/scenes';
import { openSetup } from '@test/poses/SessionDriver';

import { standingPoses } from '@/components/figure/exercisePoses';

import { exerciseDefinitions } from '../exercises/exerciseDefinitions';

describe('traffic lights', () => {
  test.each([
    ['before the first frame', [], ['amber', 'amber', 'amber']],
    ['while passing checks settle', [standSideOn(300)], ['amber', 'amber', 'amber']],
    ['once they have settled', [standSideOn(500)], ['green', 'green', 'green']],
    ['in an empty room', [leaveFrame(1000)], ['red', 'green', 'amber']],
    ['in an empty, dim room', [leaveFrame(1000, DIM_ROOM)], ['red', 'red', 'amber']],
    ['in the wrong view', [createStill(standingPoses.front, 1000)], ['green', 'green', 'red']],
  ])('shows body, light and angle %s', (_, scenes, expectedLights) => {
    const { bodyCheck, lightCheck, angleCheck } = openSetup('squat').play(...scenes).status;

    expect([bodyCheck, lightCheck, angleCheck]).toEqual(expectedLights);
  });

  test('hints at the light first when nobody is detected in a dim room', () => {
    const session = openSetup('squat').play(leaveFrame(1000, DIM_ROOM));

    expect(session.status.setupHint?.kind).toBe('lowLight');
  });
});

describe('Begin', () => {
  test.each([
    [1900, false],
    [2000, true],
  ])('after passing for %i ms, canBegin=%s', (durationMs, canBegin) => {
    expect(openSetup('squat').play(standSideOn(durationMs)).status.canBegin).toBe(canBegin);
  });

  test('waits 2 s again after a check fails', () => {
    const session = openSetup('squat').play(
      standSideOn(2500),
      standSideOn(100, DIM_ROOM),
      standSideOn(1900),
    );

    expect(session.status.canBegin).toBe(false);
  });

  test.each(exercises)('accepts a standing person for %s', (exercise) => {
    const pose = standingPoses[exerciseDefinitions[exercise].cameraView];

    expect(openSetup(exercise).play(createStill(pose, 2000)).status.canBegin).toBe(true);
  });

  test('ignores a tap while it is inactive', () => {
    const session = openSetup('squat').play(standSideOn(1000)).dispatch({ type: 'begin' });

    expect(session.status.phase).toBe('setup');
  });

  test('starts the countdown at once on a tap', () => {
    const session = openSetup('squat').play(standSideOn(2000)).dispatch({ type: 'begin' });

    expect(session.status).toMatchObject({ phase: 'countdown', countdownSeconds: 3 });
  });

  test('acts once on a double tap', () => {
    const session = openSetup('squat').play(standSideOn(2000));

    session.dispatch({ type: 'begin' }).dispatch({ type: 'begin' });

    expect(session.listEvents('countdownTick')).toHaveLength(1);
  });
});

describe('countdown', () => {
  test('ticks 3, 2, 1 by itself from a second after Begin is active', () => {
    const session = openSetup('squat').play(standSideOn(7000));

    expect(session.listEvents('countdownTick')).toMatchObject([
      { remainingSeconds: 3, timestampMs: 3000 },
      { remainingSeconds: 2, timestampMs: 4000 },
      { remainingSeconds: 1, timestampMs: 5000 },
    ]);
  });

  test('starts the session when it ends', () => {
    expect(openSetup('squat').play(standSideOn(7000)).listEventTimesMs('started')).toEqual([6000]);
  });

  test('adds nothing to the total time', () => {
    expect(openSetup('squat').play(standSideOn(7000)).result.totalSeconds).toBe(1);
  });

  test('is cancelled by a check that fails for 1.5 s', () => {
    const session = openSetup('squat').play(standSideOn(3000), leaveFrame(4000));

    expect(session.listEventTimesMs('countdownCancelled')).toEqual([4500]);
    expect(session.status).toMatchObject({ phase: 'setup', hasStarted: false });
  });

  test('runs on through a shorter failure', () => {
    const session = openSetup('squat').play(standSideOn(3000), leaveFrame(1400), standSideOn(1600));

    expect(session.status.phase).toBe('running');
  });
});
