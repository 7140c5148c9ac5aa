// Lengths are in torso lengths, so that they depend on neither the user's size nor distance.
import { type Body, type BodySide, isConfident, type JointName } from '../body';
import { getAngleDegrees, getDistance, getMidpoint, getTiltDegrees, type Point } from '../geometry';

export function getKneeDegrees(side: BodySide): number {
  return getAngleDegrees(side.hip, side.knee, side.ankle);
}

export function getHipDegrees(side: BodySide): number {
  return getAngleDegrees(side.shoulder, side.hip, side.knee);
}

export function getNearElbowDegrees({ near }: Body): number {
  return getAngleDegrees(near.shoulder, near.elbow, near.wrist);
}

export function getShoulderDegrees(side: BodySide): number {
  return getAngleDegrees(side.hip, side.shoulder, side.elbow);
}

/** Returns 0 for an upright torso and 90 for a horizontal one. */
export function getTorsoTiltDegrees({ near, far }: Body): number {
  return getTiltDegrees(getMidpoint(near.hip, far.hip), getMidpoint(near.shoulder, far.shoulder));
}

/** Returns the angle between the two thighs, which is 0 when they are parallel. */
export function getThighSpreadDegrees({ near, far }: Body): number {
  const shiftedFarKnee = {
    x: far.knee.x + near.hip.x - far.hip.x,
    y: far.knee.y + near.hip.y - far.hip.y,
  };
  return getAngleDegrees(near.knee, near.hip, shiftedFarKnee);
}

export function toTorsoLengths({ near, far }: Body, lengthPixels: number): number {
  const shoulderCenter = getMidpoint(near.shoulder, far.shoulder);
  const torsoPixels = getDistance(shoulderCenter, getMidpoint(near.hip, far.hip));
  // A torso that points at the camera has no length.
  return lengthPixels / Math.max(1, torsoPixels);
}

/** Returns how far `point` is above `base`, negative when it is below. */
export function getHeightTorsos(body: Body, point: Point, base: Point): number {
  return toTorsoLengths(body, base.y - point.y);
}

/** Returns the height of the hips above the lower ankle. */
export function getHipHeightTorsos(body: Body): number {
  const { near, far } = body;
  const lowerAnkle = near.ankle.y > far.ankle.y ? near.ankle : far.ankle;
  return getHeightTorsos(body, getMidpoint(near.hip, far.hip), lowerAnkle);
}

export function getStanceWidthTorsos(body: Body): number {
  return toTorsoLengths(body, getDistance(body.near.ankle, body.far.ankle));
}

/** Returns how far the hand is behind the hip of a seated body, whose knees are in front. */
export function getHandSetbackTorsos(body: Body): number {
  const { wrist, hip, knee } = body.near;
  return toTorsoLengths(body, (hip.x - wrist.x) * Math.sign(knee.x - hip.x));
}

/** Returns the mean of both sides' angles, or the near side's while `farJoint` is hidden. */
export function averageVisibleSides(
  { near, far }: Body,
  getDegrees: (side: BodySide) => number,
  farJoint: JointName,
): number {
  return isConfident(far[farJoint]) ? (getDegrees(near) + getDegrees(far)) / 2 : getDegrees(near);
}
