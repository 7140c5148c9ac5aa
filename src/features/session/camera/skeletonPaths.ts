import type { Point } from '@/pose/geometry';
import type { Bone } from '@/pose/skeleton';

interface SkeletonPaths {
  bones: string;
  joints: string;
}

// Draws nothing. Each path starts with it, so that its data is never the empty string.
const EMPTY_PATH = 'M0 0';

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data. A joint is a very short segment, which a round line cap draws as a dot. */
export function createSkeletonPaths(bones: readonly Bone[]): SkeletonPaths {
  const boneSegments = bones.map(({ start, end }) => `M${formatPoint(start)}L${formatPoint(end)}`);
  const jointSegments = bones
    .flatMap(({ start, end }) => [start, end])
    .map((joint) => `M${formatPoint(joint)}h0.1`);
  return {
    bones: EMPTY_PATH + boneSegments.join(''),
    joints: EMPTY_PATH + jointSegments.join(''),
  };
}
