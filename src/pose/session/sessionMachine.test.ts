import { MAX_SESSION_SECONDS } from '@rules/sessionLimits';
import { createReps, holdPlank, holdSquat, leaveFrame, standSideOn } from '@test/poses/scenes';
import { openSetup, startSession } from '@test/poses/SessionDriver';

import { exerciseDefinitions } from '../exercises/exerciseDefinitions';

describe.each(['pause', 'interrupt'] as const)('%s', (type) => {
  test('stops both timers', () => {
    const session = startSession('plank').play(holdPlank(5000));

    session.dispatch({ type }).play(holdPlank(10_000));

    expect(session.status).toMatchObject({ phase: 'paused', effectiveSeconds: 5, totalSeconds: 5 });
  });

  test('is followed by the checks and the countdown on resume', () => {
    const session = startSession('plank').play(holdPlank(5000)).dispatch({ type });

    session.advanceClock(60_000).dispatch({ type: 'resume' }).play(holdPlank(10_000));

    expect(session.status).toMatchObject({
      phase: 'running',
      effectiveSeconds: 9,
      totalSeconds: 9,
    });
  });

  test('drops the partial rep', () => {
    const session = startSession('squat').play(standSideOn(500), holdSquat(500));

    session.dispatch({ type }).dispatch({ type: 'resume' }).play(standSideOn(7000));

    expect(session.result.reps).toBe(0);
  });

  test('leaves a finished session finished', () => {
    const session = startSession('plank').dispatch({ type: 'finish' }).dispatch({ type });

    expect(session.status.phase).toBe('finished');
  });
});

test('returns to the checks when the countdown is interrupted', () => {
  const session = openSetup('plank').play(holdPlank(4000)).dispatch({ type: 'interrupt' });

  expect(session.status).toMatchObject({ phase: 'setup', canBegin: false });
});

test('keeps 40 s and pauses when no frame arrives for 20 s', () => {
  const session = startSession('plank').play(holdPlank(40_000));

  session.advanceClock(20_000).play(holdPlank(1000));

  expect(session.status).toMatchObject({ phase: 'paused', effectiveSeconds: 40, totalSeconds: 40 });
});

test('loses no time when the clock steps backwards', () => {
  const session = startSession('plank').play(holdPlank(5000));

  session.advanceClock(-60_000).play(holdPlank(5000));

  expect(session.result).toMatchObject({ effectiveSeconds: 10, totalSeconds: 10 });
});

test('keeps the totals when a finished session keeps going', () => {
  const session = startSession('plank').play(holdPlank(20_000)).dispatch({ type: 'finish' });

  session.dispatch({ type: 'resume' }).play(holdPlank(16_000));

  expect(session.result.effectiveSeconds).toBe(30);
});

describe('auto-pause', () => {
  test('follows 60 s out of frame', () => {
    const session = startSession('plank').play(holdPlank(5000), leaveFrame(90_000));

    expect(session.listEventTimesMs('autoPaused')).toEqual([65_000]);
    expect(session.status).toMatchObject({ phase: 'autoPaused', totalSeconds: 65 });
  });

  test('needs the 60 s to be continuous', () => {
    const session = startSession('plank').play(
      leaveFrame(40_000),
      holdPlank(1000),
      leaveFrame(40_000),
    );

    expect(session.status.phase).toBe('running');
  });

  test('resumes through the checks and the countdown when the user steps back in', () => {
    const session = startSession('plank').play(leaveFrame(70_000), holdPlank(7000));

    expect(session.listEvents('countdownTick')).toHaveLength(3);
    expect(session.status.phase).toBe('running');
  });
});

describe('time limit', () => {
  function exceedTimeLimit() {
    const session = startSession('plank');
    session.frameIntervalMs = 990;
    return session.play(holdPlank((MAX_SESSION_SECONDS + 60) * 1000));
  }

  test('finishes the session', () => {
    const session = exceedTimeLimit();

    expect(session.listEvents('timeLimitReached')).toHaveLength(1);
    expect(session.status.phase).toBe('finished');
  });

  test('clamps both times', () => {
    expect(exceedTimeLimit().state.totals).toMatchObject({
      effectiveMs: MAX_SESSION_SECONDS * 1000,
      totalMs: MAX_SESSION_SECONDS * 1000,
    });
  });

  test('refuses to keep going', () => {
    const session = exceedTimeLimit().dispatch({ type: 'resume' });

    expect(session.status).toMatchObject({ phase: 'finished', canContinue: false });
  });
});

describe('analysis rate', () => {
  const { framesPerSecond } = exerciseDefinitions.highKnees;

  test("stays at the exercise's rate through a brief loss of the body", () => {
    expect(startSession('highKnees').play(leaveFrame(500)).status.framesPerSecond).toBe(
      framesPerSecond,
    );
  });

  test('falls to 2 while nobody is in view', () => {
    expect(startSession('highKnees').play(leaveFrame(2000)).status.framesPerSecond).toBe(2);
  });

  test('recovers with the first frame that shows a body', () => {
    const session = startSession('highKnees').play(leaveFrame(2000), standSideOn(0));

    expect(session.status.framesPerSecond).toBe(framesPerSecond);
  });
});

test('keeps the status unchanged between frames of the same second', () => {
  const session = startSession('plank').play(holdPlank(3000));
  const { status } = session;

  expect(session.play(holdPlank(900)).status).toEqual(status);
});

test('holds no more values after 100 reps than after 5', () => {
  const countValues = (repCount: number) =>
    JSON.stringify(startSession('squat').play(createReps('squat', repCount)).state).split(',')
      .length;

  expect(countValues(100)).toBe(countValues(5));
});
