import type { Body } from '../../body';
import { createCue } from '../../prompts';
import type { RepDefinition } from '../exerciseDefinition';
import { getElbowDegrees, getHeightTorsos, getHipDegrees, toTorsoLengths } from '../measures';
import { isTorsoUpright, straightenArmsCue } from '../sharedRules';

/** A straight body measures 170° or more, and a seated one 120° or less. */
const MIN_HIP_DEGREES = 140;

/** Hands on the wall are near shoulder height. Hanging hands are a torso lower. */
const MAX_HAND_DROP_TORSOS = 0.6;

/** A rep carries the shoulders about 0.4 torsos further ahead of the knees. */
const MIN_SHOULDER_TRAVEL_TORSOS = 0.12;

const closerCue = createCue('shallow', 'Bring your chest to the wall');

/** Tells leaning in to a wall from pulling the hands back through the air. */
function hasLeanedTowardsHands(body: Body, startBody: Body): boolean {
  const wallDirection = Math.sign(startBody.near.wrist.x - startBody.near.shoulder.x);
  const getLeanTorsos = (leaningBody: Body): number =>
    toTorsoLengths(leaningBody, leaningBody.near.shoulder.x - leaningBody.near.knee.x);
  const travelTorsos = wallDirection * (getLeanTorsos(body) - getLeanTorsos(startBody));
  return travelTorsos >= MIN_SHOULDER_TRAVEL_TORSOS;
}

export const wallPushUp: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'elbow', 'wrist'],
  supportingJoints: ['hip', 'knee', 'ankle'],
  framesPerSecond: 6,
  posture: [
    {
      isMet: (body) =>
        isTorsoUpright(body) &&
        getHeightTorsos(body, body.near.shoulder, body.near.wrist) <= MAX_HAND_DROP_TORSOS,
      cue: createCue('posture', 'Put your hands on the wall'),
    },
    {
      isMet: ({ near }) => getHipDegrees(near) >= MIN_HIP_DEGREES,
      cue: createCue('posture', 'Keep your body straight'),
    },
  ],
  measures: [({ near }) => getElbowDegrees(near)],
  // Someone who stands close to the wall starts at about 135°.
  startThreshold: 125,
  rangeThreshold: 105,
  endPosition: [{ isMet: hasLeanedTowardsHands, cue: closerCue }],
  rangeCue: closerCue,
  returnCue: straightenArmsCue,
};
