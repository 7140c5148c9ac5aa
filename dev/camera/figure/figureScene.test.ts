import { exercises } from '@rules/exercises';
import { openSetup, startSession } from '@test/poses/SessionDriver';

import { createPoseFrame } from './createPoseFrame';
import { getFigureScene } from './figureScene';

const DURATION_MS = 20_000;

/** Plays `action` to `driver` at the frame rate that the session asks for. */
function performAction(driver, exercise, action) {
  driver.frameIntervalMs = null;
  return driver.play({
    durationMs: DURATION_MS,
    createFrame(timestampMs) {
      const { pose, placement } = getFigureScene(exercise, action, timestampMs);
      return createPoseFrame(pose, { ...placement, timestampMs });
    },
  });
}

function listPromptKinds({ promptCounts }) {
  return Object.keys(promptCounts).filter((kind) => promptCounts[kind] > 0);
}

describe.each(exercises)('%s', (exercise) => {
  test.each(['exercise', 'standStill'])('%s passes Camera Setup', (action) => {
    const { status } = performAction(openSetup(exercise), exercise, action);

    expect(status.phase).toBe('running');
  });

  test('exercise earns time without a prompt', () => {
    const { result } = performAction(startSession(exercise), exercise, 'exercise');

    expect(result.effectiveSeconds).toBeGreaterThanOrEqual(17);
    expect(listPromptKinds(result)).toEqual([]);
  });

  test('goShallow is seen as an attempt, not as standing still', () => {
    const { status } = performAction(startSession(exercise), exercise, 'goShallow');

    expect(status.prompt.cause).toBe('shallow');
  });

  test.each([
    ['standStill', 'smallRange'],
    ['goShallow', 'smallRange'],
    ['turn', 'badAngle'],
    ['stepOut', 'outOfFrame'],
    ['standTooClose', 'outOfFrame'],
  ])('%s earns no time and the %s prompt', (action, expectedKind) => {
    const { result } = performAction(startSession(exercise), exercise, action);

    expect(result.effectiveSeconds).toBe(0);
    expect(listPromptKinds(result)).toEqual([expectedKind]);
  });
});
