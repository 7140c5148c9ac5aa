import { type Body, isConfident, type JointName } from '../body';
import { type ExerciseDefinition, getJudgedSides } from '../exercises/exerciseDefinition';
import type { Keypoint, PoseFrame } from '../poseFrame';
import { type Prompt, prompts } from '../prompts';

/** The share of the required joints that must be seen for the body to be in frame. */
const MIN_SEEN_FRACTION = 0.8;

/** The model places a joint on the frame's edge up to this fraction of the frame outside it. */
const EDGE_TOLERANCE_FRACTION = 0.02;

const LEG_JOINTS: readonly JointName[] = ['hip', 'knee', 'ankle'];

/** Checks the bounds as well, because the model is also confident of points outside the frame. */
function findJointFailure(frame: PoseFrame, joint: JointName, keypoint: Keypoint): Prompt | null {
  const u = keypoint.x / frame.widthPixels;
  const v = keypoint.y / frame.heightPixels;
  const isLegJoint = LEG_JOINTS.includes(joint);
  if (v < -EDGE_TOLERANCE_FRACTION || v > 1 + EDGE_TOLERANCE_FRACTION) {
    return isLegJoint ? prompts.feetCutOff : prompts.upperBodyCutOff;
  }
  if (u < -EDGE_TOLERANCE_FRACTION || u > 1 + EDGE_TOLERANCE_FRACTION) return prompts.offCentre;
  if (isConfident(keypoint)) return null;
  return isLegJoint ? prompts.legsHidden : prompts.armsHidden;
}

/** Returns why `body` does not count as in frame, or null when it does. */
export function findFramingFailure(
  definition: ExerciseDefinition,
  frame: PoseFrame,
  body: Body,
): Prompt | null {
  const { measuredJoints, supportingJoints } = definition;
  const sides = getJudgedSides(definition, body);
  const listFailures = (joints: readonly JointName[]): Prompt[] =>
    sides
      .flatMap((side) => joints.map((joint) => findJointFailure(frame, joint, side[joint])))
      .filter((failure) => failure !== null);

  const measuredFailures = listFailures(measuredJoints);
  if (measuredFailures.length > 0) return measuredFailures[0];

  const supportingFailures = listFailures(supportingJoints);
  const requiredCount = sides.length * (measuredJoints.length + supportingJoints.length);
  const seenFraction = (requiredCount - supportingFailures.length) / requiredCount;
  return seenFraction >= MIN_SEEN_FRACTION ? null : supportingFailures[0];
}
