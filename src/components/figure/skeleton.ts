import { addRotatedOffset, type Hinge, type Point } from './geometry';

export type FigureView = 'side' | 'front';

/**
 * Rotation of each segment from its standing position, not from its parent. Positive is forwards
 * in the side view and outwards in the front view. The extremity is the hand or the foot.
 */
export type LimbAngles = readonly [
  upperDegrees: number,
  lowerDegrees: number,
  extremityDegrees: number,
];

export const limbNames = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'] as const;
export type LimbName = (typeof limbNames)[number];

/** In the side view the figure faces +x, which puts its right limbs nearer the viewer. */
export interface FigurePose extends Record<LimbName, LimbAngles> {
  view: FigureView;
  /** Midpoint of the hip joints. */
  pelvis: Point;
  /** Forward lean from upright: 90 is face down, -90 is face up. */
  torsoDegrees: number;
  headDegrees: number;
  hasClosedHands?: boolean;
}

export interface LimbJoints {
  /** Shoulder or hip. */
  root: Point;
  /** Elbow or knee. */
  middle: Point;
  /** Wrist or ankle. */
  end: Point;
  /** Knuckles or ball of the foot. */
  tip: Point;
}

export interface Skeleton extends Record<LimbName, LimbJoints> {
  neck: Point;
  /** Centre of the head. */
  head: Point;
}

// Proportions of an adult who is 175 cm tall.
export const TORSO_CM = 50;
export const ARM: Hinge = { upperCm: 29, lowerCm: 26, bendSign: -1 };
const LEG: Hinge = { upperCm: 43, lowerCm: 42, bendSign: 1 };
const NECK_OFFSET: Point = { x: 0, y: -55 };
const HEAD_OFFSET: Point = { x: 0, y: -17 };

// Height of a joint's centre above the surface that it rests on.
export const ANKLE_HEIGHT_CM = 8;
export const BALL_HEIGHT_CM = 3;
export const WRIST_HEIGHT_CM = 2.6;

const armLayout = { hinge: ARM, rootY: -TORSO_CM, halfWidthCm: 17, tipOffset: { x: 0, y: 10 } };
const legLayout = {
  hinge: LEG,
  rootY: 0,
  halfWidthCm: 8,
  tipOffset: { x: 13, y: ANKLE_HEIGHT_CM - BALL_HEIGHT_CM },
};

export const limbLayouts = {
  leftArm: { ...armLayout, side: 'left' },
  rightArm: { ...armLayout, side: 'right' },
  leftLeg: { ...legLayout, side: 'left' },
  rightLeg: { ...legLayout, side: 'right' },
} as const;

/** Returns -1 for a limb that is drawn mirrored, which is a right limb in the front view. */
export function getMirrorSign(view: FigureView, limbName: LimbName): 1 | -1 {
  return view === 'front' && limbLayouts[limbName].side === 'right' ? -1 : 1;
}

function computeLimbJoints(pose: FigurePose, limbName: LimbName): LimbJoints {
  const { hinge, rootY, halfWidthCm, tipOffset } = limbLayouts[limbName];
  const [upperDegrees, lowerDegrees, extremityDegrees] = pose[limbName];
  const sign = getMirrorSign(pose.view, limbName);
  const isFront = pose.view === 'front';

  const rootOffset = { x: isFront ? sign * halfWidthCm : 0, y: rootY };
  const root = addRotatedOffset(pose.pelvis, rootOffset, -pose.torsoDegrees);
  const middle = addRotatedOffset(root, { x: 0, y: hinge.upperCm }, sign * upperDegrees);
  const end = addRotatedOffset(middle, { x: 0, y: hinge.lowerCm }, sign * lowerDegrees);
  // In the front view a foot points at the viewer, so its length is not visible.
  const visibleTipOffset = { x: isFront ? 0 : tipOffset.x, y: tipOffset.y };
  const tip = addRotatedOffset(end, visibleTipOffset, sign * extremityDegrees);
  return { root, middle, end, tip };
}

/** Forward kinematics: returns the joint positions of `pose`. */
export function computeSkeleton(pose: FigurePose): Skeleton {
  const neck = addRotatedOffset(pose.pelvis, NECK_OFFSET, -pose.torsoDegrees);
  return {
    neck,
    head: addRotatedOffset(neck, HEAD_OFFSET, -pose.headDegrees),
    leftArm: computeLimbJoints(pose, 'leftArm'),
    rightArm: computeLimbJoints(pose, 'rightArm'),
    leftLeg: computeLimbJoints(pose, 'leftLeg'),
    rightLeg: computeLimbJoints(pose, 'rightLeg'),
  };
}
