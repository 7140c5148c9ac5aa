import type { FigureColors } from '@/theme';

import { frontOutlines, limbOutlines, sideOutlines } from './bodyOutlines';
import { clamp, convertToDegrees, type Point } from './geometry';
import {
  BALL_HEIGHT_CM,
  computeSkeleton,
  getMirrorSign,
  limbLayouts,
  type FigurePose,
  type LimbName,
  type Skeleton,
} from './skeleton';

interface BodyPart {
  outline: string;
  colorName: keyof FigureColors;
  transform: string;
}

const TOE_CAP_CM = 7;

const nearColorNames = { skin: 'skin', leggings: 'leggings', shoe: 'shoe' } as const;
const farColorNames = { skin: 'farSkin', leggings: 'farLeggings', shoe: 'farShoe' } as const;

function getColorNames(
  pose: FigurePose,
  limbName: LimbName,
): typeof nearColorNames | typeof farColorNames {
  const isFar = pose.view === 'side' && limbLayouts[limbName].side === 'left';
  return isFar ? farColorNames : nearColorNames;
}

/** Returns `outline` with its origin at `pivot`, rotated counter-clockwise by `degrees`. */
function createPart(
  outline: string,
  colorName: keyof FigureColors,
  pivot: Point,
  degrees: number,
  mirrorSign = 1,
): BodyPart {
  const translation = `translate(${pivot.x.toFixed(2)} ${pivot.y.toFixed(2)})`;
  const transform = `${translation} scale(${mirrorSign} 1) rotate(${(-degrees).toFixed(2)})`;
  return { outline, colorName, transform };
}

function getArmParts(pose: FigurePose, skeleton: Skeleton, limbName: LimbName): BodyPart[] {
  const [upperDegrees, lowerDegrees, handDegrees] = pose[limbName];
  const { root, middle, end } = skeleton[limbName];
  const { skin } = getColorNames(pose, limbName);
  const sign = getMirrorSign(pose.view, limbName);
  return [
    createPart(limbOutlines.upperArm, skin, root, upperDegrees, sign),
    createPart(limbOutlines.forearm, skin, middle, lowerDegrees, sign),
    createPart(limbOutlines.hand, skin, end, handDegrees, sign),
  ];
}

function getShoeParts(pose: FigurePose, skeleton: Skeleton, limbName: LimbName): BodyPart[] {
  const [, , footDegrees] = pose[limbName];
  const { end, tip } = skeleton[limbName];
  const { shoe } = getColorNames(pose, limbName);
  if (pose.view === 'front') {
    return [
      createPart(frontOutlines.shoe, shoe, end, footDegrees, getMirrorSign('front', limbName)),
    ];
  }
  // The toes continue the foot, unless the floor bends them.
  const clearance = clamp((-tip.y - BALL_HEIGHT_CM) / TOE_CAP_CM, 0, 1);
  const toeDegrees = Math.max(footDegrees, -convertToDegrees(Math.asin(clearance)));
  return [
    createPart(sideOutlines.shoe, shoe, end, footDegrees),
    createPart(sideOutlines.toeCap, shoe, tip, toeDegrees),
  ];
}

function getLegParts(pose: FigurePose, skeleton: Skeleton, limbName: LimbName): BodyPart[] {
  const [thighDegrees, shinDegrees] = pose[limbName];
  const { root, middle } = skeleton[limbName];
  const { skin, leggings } = getColorNames(pose, limbName);
  const sign = getMirrorSign(pose.view, limbName);
  return [
    createPart(limbOutlines.ankle, skin, middle, shinDegrees, sign),
    ...getShoeParts(pose, skeleton, limbName),
    createPart(limbOutlines.shin, leggings, middle, shinDegrees, sign),
    createPart(limbOutlines.thigh, leggings, root, thighDegrees, sign),
  ];
}

/** Returns the parts that draw `pose`, from the farthest to the nearest. */
export function getBodyParts(pose: FigurePose): BodyPart[] {
  const skeleton = computeSkeleton(pose);
  const outlines = pose.view === 'side' ? sideOutlines : frontOutlines;
  const leftArm = getArmParts(pose, skeleton, 'leftArm');
  const rightArm = getArmParts(pose, skeleton, 'rightArm');
  const body = [
    ...getLegParts(pose, skeleton, 'leftLeg'),
    ...getLegParts(pose, skeleton, 'rightLeg'),
    createPart(outlines.pelvis, 'leggings', pose.pelvis, -pose.torsoDegrees),
    createPart(outlines.head, 'skin', skeleton.neck, -pose.headDegrees),
    createPart(outlines.hair, 'hair', skeleton.neck, -pose.headDegrees),
    createPart(outlines.shirt, 'shirt', pose.pelvis, -pose.torsoDegrees),
  ];
  return pose.view === 'side'
    ? [...leftArm, ...body, ...rightArm]
    : [...leftArm, ...rightArm, ...body];
}
