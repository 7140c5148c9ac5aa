import { solveHinge, type Point } from './geometry';
import {
  computeSkeleton,
  limbLayouts,
  limbNames,
  type FigurePose,
  type FigureView,
  type LimbAngles,
  type LimbJoints,
  type LimbName,
} from './skeleton';

/** A limb whose wrist or ankle is held at `target`. Its elbow or knee follows. */
export interface PlantedLimb {
  target: Point;
  extremityDegrees: number;
}

/** The joint that positions the whole figure. On a planted limb it must be `root`. */
export interface Anchor {
  limbName: LimbName;
  joint: keyof LimbJoints;
  position: Point;
}

interface PoseConstraints extends Record<LimbName, LimbAngles | PlantedLimb> {
  view?: FigureView;
  torsoDegrees: number;
  headDegrees: number;
  hasClosedHands?: boolean;
  anchor: Anchor;
}

function getInitialAngles(limb: LimbAngles | PlantedLimb): LimbAngles {
  return 'target' in limb ? [0, 0, 0] : limb;
}

/** Returns the pose that has its anchor joint and each planted limb at the given position. */
export function solvePose(constraints: PoseConstraints): FigurePose {
  const { view = 'side', torsoDegrees, headDegrees, hasClosedHands, anchor } = constraints;
  const pose: FigurePose = {
    view,
    pelvis: { x: 0, y: 0 },
    torsoDegrees,
    headDegrees,
    hasClosedHands,
    leftArm: getInitialAngles(constraints.leftArm),
    rightArm: getInitialAngles(constraints.rightArm),
    leftLeg: getInitialAngles(constraints.leftLeg),
    rightLeg: getInitialAngles(constraints.rightLeg),
  };

  const anchorOffset = computeSkeleton(pose)[anchor.limbName][anchor.joint];
  pose.pelvis = { x: anchor.position.x - anchorOffset.x, y: anchor.position.y - anchorOffset.y };

  const skeleton = computeSkeleton(pose);
  for (const limbName of limbNames) {
    const limb = constraints[limbName];
    if ('target' in limb) {
      const angles = solveHinge(limbLayouts[limbName].hinge, skeleton[limbName].root, limb.target);
      pose[limbName] = [...angles, limb.extremityDegrees];
    }
  }
  return pose;
}
