import type { ColumnMajorTransformMatrix } from 'react-native-svg';

import type { FigureColors } from '@/theme';

import { frontOutlines, limbOutlines, sideOutlines } from './bodyOutlines';
import { addRotatedOffset, clamp, convertToDegrees, type Point } from './geometry';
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
  /** A matrix, because react-native-svg would parse a string again on each animation frame. */
  transform: ColumnMajorTransformMatrix;
}

const TOE_CAP_CM = 7;

const outlinesByView = { side: sideOutlines, front: frontOutlines };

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
  const { x: cosine, y: sine } = addRotatedOffset({ x: 0, y: 0 }, { x: 1, y: 0 }, degrees);
  return {
    outline,
    colorName,
    transform: [mirrorSign * cosine, sine, -mirrorSign * sine, cosine, pivot.x, pivot.y],
  };
}

function getArmParts(pose: FigurePose, skeleton: Skeleton, limbName: LimbName): BodyPart[] {
  const [upperDegrees, lowerDegrees, handDegrees] = pose[limbName];
  const { root, middle, end } = skeleton[limbName];
  const { skin } = getColorNames(pose, limbName);
  const sign = getMirrorSign(pose.view, limbName);
  return [
    createPart(limbOutlines.upperArm, skin, root, upperDegrees, sign),
    createPart(limbOutlines.forearm, skin, middle, lowerDegrees, sign),
    createPart(
      pose.hasClosedHands ? limbOutlines.closedHand : limbOutlines.openHand,
      skin,
      end,
      handDegrees,
      sign,
    ),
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
    createPart(outlinesByView[pose.view].thigh, leggings, root, thighDegrees, sign),
  ];
}

/** Returns the parts that draw `pose`, from the farthest to the nearest. */
export function getBodyParts(pose: FigurePose): BodyPart[] {
  const skeleton = computeSkeleton(pose);
  const outlines = outlinesByView[pose.view];
  const leftLimbs = [
    ...getArmParts(pose, skeleton, 'leftArm'),
    ...getLegParts(pose, skeleton, 'leftLeg'),
  ];
  const rightLimbs = [
    ...getLegParts(pose, skeleton, 'rightLeg'),
    ...getArmParts(pose, skeleton, 'rightArm'),
  ];
  const trunk = [
    createPart(outlines.pelvis, 'leggings', pose.pelvis, -pose.torsoDegrees),
    createPart(outlines.head, 'skin', skeleton.neck, -pose.headDegrees),
    createPart(outlines.hair, 'hair', skeleton.neck, -pose.headDegrees),
    createPart(outlines.shirt, 'shirt', pose.pelvis, -pose.torsoDegrees),
  ];
  if (pose.view === 'side') return [...leftLimbs, ...trunk, ...rightLimbs];

  const shoulders = createPart(frontOutlines.shoulders, 'skin', pose.pelvis, -pose.torsoDegrees);
  return [...leftLimbs, ...rightLimbs, shoulders, ...trunk];
}
