import type { Body } from '../../body';
import { getDistance } from '../../geometry';
import { createCue } from '../../prompts';
import type { RepDefinition } from '../exerciseDefinition';
import {
  getNearElbowDegrees,
  getHeightTorsos,
  getHipDegrees,
  getKneeDegrees,
  toTorsoLengths,
} from '../measures';
import { isTorsoUpright, straightenArmsCue } from '../commonRules';

/** The hips and knees of a straight body measure 170° or more. */
const MIN_STRAIGHT_JOINT_DEGREES = 145;

/** Hands on the wall are near shoulder height. Hanging hands are a torso lower. */
const MAX_HAND_DROP_TORSOS = 0.6;

/** A rep carries the shoulders about 0.4 torsos further ahead of the knees. */
const MIN_SHOULDER_TRAVEL_TORSOS = 0.12;

/**
 * A straight arm spans 1.1 torsos from the side, 0.8 at 45° and 0.55 at 60°. Between those last two
 * views the shoulder width hardly changes, so the view check cannot tell them apart.
 */
const MIN_START_REACH_TORSOS = 0.66;

const closerCue = createCue('shallow', 'Bring your chest to the wall');

/** Tells leaning in to a wall from pulling the hands back through the air. */
function hasLeanedTowardsHands(body: Body, startBody: Body): boolean {
  const wallDirection = Math.sign(startBody.near.wrist.x - startBody.near.shoulder.x);
  const getLeanTorsos = (leaningBody: Body): number =>
    toTorsoLengths(leaningBody, leaningBody.near.shoulder.x - leaningBody.near.knee.x);
  const travelTorsos = wallDirection * (getLeanTorsos(body) - getLeanTorsos(startBody));
  return travelTorsos >= MIN_SHOULDER_TRAVEL_TORSOS;
}

function hasStartedAtArmsLength(_body: Body, startBody: Body): boolean {
  const reachPixels = getDistance(startBody.near.shoulder, startBody.near.wrist);
  return toTorsoLengths(startBody, reachPixels) >= MIN_START_REACH_TORSOS;
}

export const wallPushUp: RepDefinition = {
  mode: 'reps',
  cameraView: 'side',
  measuredJoints: ['shoulder', 'elbow', 'wrist'],
  supportingJoints: ['hip', 'knee', 'ankle'],
  framesPerSecond: 5,
  posture: [
    {
      isMet: (body) =>
        isTorsoUpright(body) &&
        getHeightTorsos(body, body.near.shoulder, body.near.wrist) <= MAX_HAND_DROP_TORSOS,
      cue: createCue('posture', 'Put your hands on the wall'),
    },
    {
      isMet: ({ near }) =>
        Math.min(getHipDegrees(near), getKneeDegrees(near)) >= MIN_STRAIGHT_JOINT_DEGREES,
      cue: createCue('posture', 'Keep your body straight'),
    },
  ],
  measures: [getNearElbowDegrees],
  // Someone who stands close to the wall starts at about 135°.
  startThreshold: 125,
  rangeLimit: 'atMost',
  rangeThreshold: 105,
  endPosition: [
    { isMet: hasStartedAtArmsLength, cue: createCue('posture', "Stand side-on, at arm's length") },
    { isMet: hasLeanedTowardsHands, cue: closerCue },
  ],
  rangeCue: closerCue,
  returnCue: straightenArmsCue,
};
