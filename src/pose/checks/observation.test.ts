import type { Exercise } from '@rules/exercises';
import {
  createStill,
  DIM_ROOM,
  FACING_CAMERA,
  hideKeypoints,
  layPhoneOnSide,
  leaveFrame,
  mapKeypoints,
  type Scene,
  standSideOn,
} from '@test/poses/scenes';
import { openSetup } from '@test/poses/SessionDriver';

import { getExercisePose } from '@/components/figure/exercisePoses';

const LEFT_LIMB_INDICES = [13, 15, 25, 27];
const WRIST_INDICES = [15, 16];
const KNEE_INDICES = [25, 26];
const ANKLE_INDICES = [27, 28];

const getHintText = (exercise: Exercise, ...scenes: Scene[]) =>
  openSetup(exercise).play(...scenes).status.setupHint?.text;

test.each<[string, Exercise, Scene]>([
  ['Step back into view', 'squat', leaveFrame(1000)],
  ["Step back, I can't see your feet", 'squat', standSideOn(1000, { floorYPixels: 1400 })],
  ["Step back, I can't see all of you", 'squat', standSideOn(1000, { floorYPixels: 400 })],
  ['Move to the middle', 'squat', standSideOn(1000, { originXPixels: 0 })],
  ["I can't see your legs", 'squat', hideKeypoints(standSideOn(1000), KNEE_INDICES)],
  ["I can't see your arms", 'pushUp', hideKeypoints(standSideOn(1000), WRIST_INDICES)],
  ['Turn on more light', 'squat', standSideOn(1000, DIM_ROOM)],
  ['Turn side-on', 'squat', standSideOn(1000, FACING_CAMERA)],
  ['Face the camera', 'jumpingJack', standSideOn(1000)],
  ['Stand your phone upright', 'squat', layPhoneOnSide(standSideOn(1000))],
])('words a failing check by its cause: %s', (expectedText, exercise, scene) => {
  expect(getHintText(exercise, scene)).toBe(expectedText);
});

test.each<[string, Exercise, Scene]>([
  ['a clipped head', 'squat', standSideOn(1000, { floorYPixels: 510 })],
  ['clipped toes', 'squat', standSideOn(1000, { floorYPixels: 1305 })],
  ['hidden far limbs in a side view', 'squat', hideKeypoints(standSideOn(1000), LEFT_LIMB_INDICES)],
  [
    'hidden joints that the exercise ignores',
    'squat',
    hideKeypoints(standSideOn(1000), WRIST_INDICES),
  ],
  ['five of six required joints', 'pushUp', hideKeypoints(standSideOn(1000), ANKLE_INDICES)],
  ['a dark gym', 'squat', standSideOn(1000, { meanLuma: 49 })],
])('accepts %s', (_, exercise, scene) => {
  expect(getHintText(exercise, scene)).toBeUndefined();
});

test('asks for a turn when standing side-on hides the far limbs of a front view', () => {
  const scene = hideKeypoints(standSideOn(1000), LEFT_LIMB_INDICES);

  expect(getHintText('jumpingJack', scene)).toBe('Face the camera');
});

test('refuses four of six required joints', () => {
  const scene = hideKeypoints(standSideOn(1000), [...KNEE_INDICES, ...ANKLE_INDICES]);

  expect(openSetup('pushUp').play(scene).status.bodyCheck).toBe('red');
});

test.each([
  [45, 'green'],
  [70, 'red'],
])('judges a lying body that is turned by %i° as %s', (degrees, expectedLight) => {
  const shoulderWidthRatio = 0.68 * Math.tan((degrees * Math.PI) / 180);
  const scene = createStill(getExercisePose('plank', 1), 1000, {
    shoulderWidthRatio,
    pixelsPerCm: 2,
  });

  expect(openSetup('plank').play(scene).status.angleCheck).toBe(expectedLight);
});

test('accepts a brief twist of the shoulders', () => {
  const twist = standSideOn(400, FACING_CAMERA);

  expect(getHintText('squat', standSideOn(1000), twist)).toBeUndefined();
});

test('recovers from a frame whose keypoints all coincide', () => {
  const collapsed = mapKeypoints(standSideOn(1000), () => ({ x: 100, y: 100 }));

  expect(getHintText('squat', collapsed, standSideOn(1000))).toBeUndefined();
});
