import type { Point } from './geometry';
import { CHAIR, WALL, type Support } from './movements/movement';
import { computeSkeleton, limbNames, type FigurePose } from './skeleton';

/** A rectangle, in centimetres, that stands on the floor. */
interface FigureBounds {
  centerX: number;
  width: number;
  height: number;
}

/** No outline extends farther than this from the nearest joint. */
const OUTLINE_MARGIN_CM = 13;

function getPoseCorners(pose: FigurePose): Point[] {
  const skeleton = computeSkeleton(pose);
  const joints = [skeleton.head, ...limbNames.flatMap((name) => Object.values(skeleton[name]))];
  return joints.flatMap(({ x, y }) => [
    { x: x - OUTLINE_MARGIN_CM, y: y - OUTLINE_MARGIN_CM },
    { x: x + OUTLINE_MARGIN_CM, y: y - OUTLINE_MARGIN_CM },
  ]);
}

function getSupportCorners({ kind, x }: Support): Point[] {
  return kind === 'chair'
    ? [x - CHAIR.depthCm, x].map((edgeX) => ({ x: edgeX, y: -CHAIR.heightCm }))
    : [-1, 1].map((sign) => ({ x: x + (sign * WALL.thicknessCm) / 2, y: -WALL.heightCm }));
}

/** Returns the bounds that contain each of `poses` and `support`. */
export function computeFigureBounds(poses: FigurePose[], support?: Support): FigureBounds {
  const corners = [
    ...poses.flatMap(getPoseCorners),
    ...(support ? getSupportCorners(support) : []),
  ];
  const left = Math.min(...corners.map(({ x }) => x));
  const right = Math.max(...corners.map(({ x }) => x));
  const top = Math.min(...corners.map(({ y }) => y));
  return { centerX: (left + right) / 2, width: right - left, height: -top };
}
