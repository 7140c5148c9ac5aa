import { type Body, type BodySide, isConfident, type JointName } from '../body';
import type { CameraView, ExerciseDefinition } from '../exercises/exerciseDefinition';
import type { Keypoint, PoseFrame } from '../poseFrame';
import { type Prompt, prompts } from '../prompts';

/** The share of the required joints that must be seen for the body to be in frame. */
const MIN_VISIBLE_FRACTION = 0.8;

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
  if (u < -EDGE_TOLERANCE_FRACTION || u > 1 + EDGE_TOLERANCE_FRACTION) return prompts.offCenter;
  if (isConfident(keypoint)) return null;
  return isLegJoint ? prompts.legsHidden : prompts.armsHidden;
}

/** Returns why `body` does not count as in frame when seen in `observedView`, or null. */
export function findFramingFailure(
  definition: ExerciseDefinition,
  frame: PoseFrame,
  body: Body,
  observedView: CameraView,
): Prompt | null {
  const { measuredJoints, supportingJoints } = definition;
  const listFailures = (side: BodySide, joints: readonly JointName[]): Prompt[] =>
    joints.flatMap((joint) => findJointFailure(frame, joint, side[joint]) ?? []);

  const [measuredFailure] = listFailures(body.near, measuredJoints);
  if (measuredFailure) return measuredFailure;

  const requiredJoints = [...measuredJoints, ...supportingJoints];
  const requiredSides = observedView === 'side' ? [body.near] : [body.near, body.far];
  const failures = requiredSides.flatMap((side) => listFailures(side, requiredJoints));
  const requiredCount = requiredSides.length * requiredJoints.length;
  const visibleFraction = (requiredCount - failures.length) / requiredCount;
  return visibleFraction >= MIN_VISIBLE_FRACTION ? null : failures[0];
}
