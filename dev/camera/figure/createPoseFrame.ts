import { addRotatedOffset, type Point } from '@/components/figure/geometry';
import {
  computeSkeleton,
  TORSO_CM,
  type FigurePose,
  type FigureView,
  type Skeleton,
} from '@/components/figure/skeleton';
import type { Keypoint, PoseFrame } from '@/pose/poseFrame';

/** How the camera sees the figure. */
export interface FigurePlacement {
  widthPixels: number;
  heightPixels: number;
  /** Where the pose's `x = 0` lies in the frame. */
  originXPixels: number;
  floorYPixels: number;
  pixelsPerCm: number;
  /** The edge of the unmirrored frame that a side-view figure faces. */
  facing: 'left' | 'right';
}

export interface PoseFrameOptions extends Partial<FigurePlacement> {
  timestampMs: number;
  meanLuma?: number;
  /** Shoulder width ÷ torso length, which is about 0.4 at 45°. Defaults to that of `pose.view`. */
  shoulderWidthRatio?: number;
}

/** A 9:16 frame that contains every exercise, since each is centred near `x = 0`. */
const defaultPlacement: FigurePlacement = {
  widthPixels: 720,
  heightPixels: 1280,
  originXPixels: 360,
  floorYPixels: 960,
  pixelsPerCm: 3.4,
  facing: 'right',
};

export const WELL_LIT_LUMA = 110;

// Typical values of the model on real footage.
const shoulderWidthRatios: Record<FigureView, number> = { side: 0.13, front: 0.68 };
const HIP_TO_SHOULDER_WIDTH = 0.6;
const VISIBLE_CONFIDENCE = 0.99;
const OCCLUDED_CONFIDENCE = 0.6;

type Side = 'left' | 'right';

/** Offsets from the centre of the head and from the ankle: forwards, outwards and downwards. */
const offsetsCm = {
  nose: [12, 0, 3],
  innerEye: [10, 1.5, -1],
  eye: [9.5, 3, -1],
  outerEye: [9, 4.5, -1],
  ear: [1, 7.5, 1],
  mouth: [10, 2.5, 6.5],
  heel: [-4, 0, 6],
  toes: [18, 4, 6],
} as const;

type Feature = keyof typeof offsetsCm;
type Landmark = Feature | 'shoulder' | 'elbow' | 'wrist' | 'knuckles' | 'hip' | 'knee' | 'ankle';

/** BlazePose's order. The knuckles stand in for the little finger, index finger and thumb. */
const keypointOrder: (readonly [Side, Landmark])[] = [
  ['right', 'nose'],
  ...(['left', 'right'] as const).flatMap((side) =>
    (['innerEye', 'eye', 'outerEye'] as const).map((landmark) => [side, landmark] as const),
  ),
  ...(
    [
      'ear',
      'mouth',
      'shoulder',
      'elbow',
      'wrist',
      'knuckles',
      'knuckles',
      'knuckles',
      'hip',
      'knee',
      'ankle',
      'heel',
      'toes',
    ] as const
  ).flatMap((landmark) => [['left', landmark] as const, ['right', landmark] as const]),
];

function locateLandmarks(
  pose: FigurePose,
  skeleton: Skeleton,
  side: Side,
  shoulderWidthCm: number,
): Record<Landmark, Point> {
  const sideSign = side === 'left' ? 1 : -1;
  const arm = skeleton[`${side}Arm`];
  const leg = skeleton[`${side}Leg`];
  // Each limb moves sideways as a whole, which keeps its joint angles.
  const armShiftCm = (shoulderWidthCm - (skeleton.leftArm.root.x - skeleton.rightArm.root.x)) / 2;
  const legShiftCm =
    (shoulderWidthCm * HIP_TO_SHOULDER_WIDTH -
      (skeleton.leftLeg.root.x - skeleton.rightLeg.root.x)) /
    2;

  function shiftOutwards({ x, y }: Point, shiftCm: number): Point {
    return { x: x + sideSign * shiftCm, y };
  }

  function locateFeature(feature: Feature, origin: Point, degrees: number): Point {
    const [forwards, outwards, downwards] = offsetsCm[feature];
    const x = pose.view === 'side' ? forwards : sideSign * outwards;
    return addRotatedOffset(origin, { x, y: downwards }, degrees);
  }

  const ankle = shiftOutwards(leg.end, legShiftCm);
  const [, , footDegrees] = pose[`${side}Leg`];
  return {
    nose: locateFeature('nose', skeleton.head, -pose.headDegrees),
    innerEye: locateFeature('innerEye', skeleton.head, -pose.headDegrees),
    eye: locateFeature('eye', skeleton.head, -pose.headDegrees),
    outerEye: locateFeature('outerEye', skeleton.head, -pose.headDegrees),
    ear: locateFeature('ear', skeleton.head, -pose.headDegrees),
    mouth: locateFeature('mouth', skeleton.head, -pose.headDegrees),
    shoulder: shiftOutwards(arm.root, armShiftCm),
    elbow: shiftOutwards(arm.middle, armShiftCm),
    wrist: shiftOutwards(arm.end, armShiftCm),
    knuckles: shiftOutwards(arm.tip, armShiftCm),
    hip: shiftOutwards(leg.root, legShiftCm),
    knee: shiftOutwards(leg.middle, legShiftCm),
    ankle,
    heel: locateFeature('heel', ankle, footDegrees),
    toes: locateFeature('toes', ankle, footDegrees),
  };
}

function createKeypoints(
  pose: FigurePose,
  placement: FigurePlacement,
  shoulderWidthRatio: number,
): Keypoint[] {
  const skeleton = computeSkeleton(pose);
  const shoulderWidthCm = shoulderWidthRatio * TORSO_CM;
  const left = locateLandmarks(pose, skeleton, 'left', shoulderWidthCm);
  const right = locateLandmarks(pose, skeleton, 'right', shoulderWidthCm);
  const isMirrored = placement.facing === 'left';

  return keypointOrder.map(([side, landmark]) => {
    // The mirror image of a right limb is a left limb.
    const isFromLeft = (side === 'left') !== isMirrored;
    const { x, y } = (isFromLeft ? left : right)[landmark];
    const isOccluded = pose.view === 'side' && isFromLeft && landmark !== 'nose';
    return {
      x: placement.originXPixels + (isMirrored ? -x : x) * placement.pixelsPerCm,
      y: placement.floorYPixels + y * placement.pixelsPerCm,
      confidence: isOccluded ? OCCLUDED_CONFIDENCE : VISIBLE_CONFIDENCE,
    };
  });
}

/** Returns the frame that the pose model would report for `pose`, or for nobody if it is null. */
export function createPoseFrame(pose: FigurePose | null, options: PoseFrameOptions): PoseFrame {
  const { timestampMs, meanLuma = WELL_LIT_LUMA, shoulderWidthRatio, ...overrides } = options;
  const placement = { ...defaultPlacement, ...overrides };
  return {
    timestampMs,
    widthPixels: placement.widthPixels,
    heightPixels: placement.heightPixels,
    meanLuma,
    isDeviceUpright: true,
    keypoints:
      pose &&
      createKeypoints(pose, placement, shoulderWidthRatio ?? shoulderWidthRatios[pose.view]),
  };
}
