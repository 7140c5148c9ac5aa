import type { Exercise } from '@rules/exercises';
import {
  createAirPushPose,
  createAllFoursPose,
  createArmRaisePose,
  createKneePushUpPose,
  createLyingPose,
  createRunningPose,
  createStandingCurlPose,
  createStationaryLungePose,
  createWalkingPose,
  pikedPlankPose,
  uprightKneelPose,
  replaceLegs,
} from '@test/poses/customPoses';
import {
  createCycles,
  createReps,
  createStill,
  foreshortenScene,
  rollCamera,
  type Scene,
} from '@test/poses/scenes';
import { startSession } from '@test/poses/SessionDriver';

import { getExercisePose, standingPoses } from '@/components/figure/exercisePoses';
import type { FigurePose } from '@/components/figure/skeleton';

const highPlankPose = getExercisePose('pushUp', 0);
const wallSitPose = getExercisePose('wallSit', 1);

test('counts no push-up for walking in, kneeling and getting into position', () => {
  const session = startSession('pushUp').play(
    createCycles(createWalkingPose, 3, { repDurationMs: 1000 }),
    createStill(uprightKneelPose, 1000),
    createCycles(createAllFoursPose, 1),
    createStill(highPlankPose, 2000),
  );

  expect(session.result.reps).toBe(0);
});

test('counts knee push-ups', () => {
  const session = startSession('pushUp').play(createCycles(createKneePushUpPose, 5));

  expect(session.result.reps).toBe(5);
});

test.each([-8, 8])('counts knee push-ups seen at 45° by a phone rolled by %i°', (rollDegrees) => {
  const obliqueScene = foreshortenScene(createCycles(createKneePushUpPose, 5), 45);

  const session = startSession('pushUp').play(rollCamera(obliqueScene, rollDegrees));

  expect(session.result.reps).toBe(5);
});

test('counts lunges whose feet stay apart between reps', () => {
  const session = startSession('lunge').play(createCycles(createStationaryLungePose, 5));

  expect(session.result.reps).toBe(5);
});

test('counts chair dips that turn without locking the elbows', () => {
  const session = startSession('chairDip').play(createReps('chairDip', 5, { minDepth: 0.12 }));

  expect(session.result.reps).toBe(5);
});

test('times a plank on the hands', () => {
  const session = startSession('plank').play(createStill(highPlankPose, 10_000));

  expect(session.result.effectiveSeconds).toBe(10);
});

test('counts no squat for a 130° knee in a 720×1280 frame', () => {
  const createPose = (depth: number) =>
    replaceLegs({ ...standingPoses.side, torsoDegrees: 35 * depth }, [25 * depth, -25 * depth, 0]);

  const session = startSession('squat').play(
    createCycles(createPose, 5, { widthPixels: 720, heightPixels: 1280 }),
  );

  expect(session.result.reps).toBe(0);
});

describe.each<[Exercise, string, string, Scene]>([
  [
    'pushUp',
    'bending the elbows while standing',
    'Get down on your hands',
    createCycles(createStandingCurlPose, 10),
  ],
  [
    'pushUp',
    'dipping on all fours',
    'Keep your body straight',
    createCycles(createAllFoursPose, 4),
  ],
  [
    'wallPushUp',
    'pushing the air',
    'Bring your chest to the wall',
    createCycles(createAirPushPose, 4),
  ],
  [
    'chairDip',
    'bending the elbows while standing',
    'Hands on the chair behind you',
    createCycles(createStandingCurlPose, 4),
  ],
  [
    'jumpingJack',
    'raising only the arms',
    'Jump your feet wider',
    createCycles(createArmRaisePose, 4),
  ],
  ['highKnees', 'walking', 'Lift your knees higher', createCycles(createWalkingPose, 4)],
  ['lunge', 'squatting', 'Take a longer step', createReps('squat', 4)],
  ['lunge', 'running on the spot', 'Go lower', createCycles(createRunningPose, 4)],
  ['squat', 'lunging', 'Feet side by side', createReps('lunge', 4)],
  ['squat', 'stopping short', 'Go lower', createReps('squat', 4, { maxDepth: 0.45 })],
  [
    'gluteBridge',
    'stopping short',
    'Lift your hips',
    createReps('gluteBridge', 4, { maxDepth: 0.3 }),
  ],
])('%s session, %s', (exercise, _, expectedText, scene) => {
  test('earns no rep and no time', () => {
    expect(startSession(exercise).play(scene).result).toMatchObject({
      reps: 0,
      effectiveSeconds: 0,
    });
  });

  test(`prompts "${expectedText}"`, () => {
    expect(startSession(exercise).play(scene).status.prompt?.text).toBe(expectedText);
  });
});

describe.each<[Exercise, string, string, FigurePose]>([
  ['plank', 'hips on the floor', 'Lift your hips', getExercisePose('plank', 0)],
  ['plank', 'hips piked', 'Lower your hips', pikedPlankPose],
  ['plank', 'knees down', 'Straighten your legs', createKneePushUpPose(0)],
  ['plank', 'lying face down', 'Get onto your forearms or hands', createLyingPose(90)],
  ['plank', 'lying face up', 'Get onto your forearms or hands', createLyingPose(-90)],
  ['wallSit', 'standing', 'Slide lower', standingPoses.side],
  [
    'wallSit',
    'leaning forward',
    'Back flat against the wall',
    { ...wallSitPose, torsoDegrees: 30 },
  ],
  ['wallSit', 'sitting on the floor', 'Slide up the wall', replaceLegs(wallSitPose, [140, 30, 0])],
])('%s session, %s', (exercise, _, expectedText, pose) => {
  test('earns no time', () => {
    expect(startSession(exercise).play(createStill(pose, 6000)).result.effectiveSeconds).toBe(0);
  });

  test(`prompts "${expectedText}"`, () => {
    const session = startSession(exercise).play(createStill(pose, 6000));

    expect(session.status.prompt?.text).toBe(expectedText);
  });
});
