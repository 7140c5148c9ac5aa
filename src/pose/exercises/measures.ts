import type { Body, BodySide } from '../body';
import { getAngleDegrees, getDistance, getMidpoint } from '../geometry';

export function getKneeDegrees(side: BodySide): number {
  return getAngleDegrees(side.hip, side.knee, side.ankle);
}

export function getHipDegrees(side: BodySide): number {
  return getAngleDegrees(side.shoulder, side.hip, side.knee);
}

export function getElbowDegrees(side: BodySide): number {
  return getAngleDegrees(side.shoulder, side.elbow, side.wrist);
}

export function getShoulderDegrees(side: BodySide): number {
  return getAngleDegrees(side.hip, side.shoulder, side.elbow);
}

/** Returns the unit of every length that a rule compares, so that distance does not matter. */
export function getTorsoLengthPixels({ near, far }: Body): number {
  return getDistance(getMidpoint(near.shoulder, far.shoulder), getMidpoint(near.hip, far.hip));
}
