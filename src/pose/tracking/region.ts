import type { Point } from '../geometry';
import type { ImageSize } from './sourceImage';

/** The rotated square of the frame that a model receives as its input. */
export interface Region {
  center: Point;
  sizePixels: number;
  /** Clockwise angle from the frame's up direction to the region's. */
  rotationRadians: number;
}

/** BlazePose is trained on the body's enclosing circle (2 radii) with a 25% margin. */
const REGION_SIZE_IN_BODY_RADII = 2.5;

/** Returns the region that letterboxes the whole frame. */
export function getFrameRegion(size: ImageSize): Region {
  'worklet';
  return {
    center: { x: size.widthPixels / 2, y: size.heightPixels / 2 },
    sizePixels: Math.max(size.widthPixels, size.heightPixels),
    rotationRadians: 0,
  };
}

/** Returns the region in which the body is upright, from BlazePose's two alignment points. */
export function getBodyRegion(hipCenter: Point, scalePoint: Point): Region {
  'worklet';
  const offsetX = scalePoint.x - hipCenter.x;
  const offsetY = scalePoint.y - hipCenter.y;
  return {
    center: { x: hipCenter.x, y: hipCenter.y },
    sizePixels: REGION_SIZE_IN_BODY_RADII * Math.hypot(offsetX, offsetY),
    rotationRadians: Math.atan2(offsetX, -offsetY),
  };
}

/** Maps `(u, v)`, each 0 to 1 across `region`, to frame pixels. */
export function mapToFrame(region: Region, u: number, v: number): Point {
  'worklet';
  const cosine = Math.cos(region.rotationRadians);
  const sine = Math.sin(region.rotationRadians);
  const offsetX = (u - 0.5) * region.sizePixels;
  const offsetY = (v - 0.5) * region.sizePixels;
  return {
    x: region.center.x + cosine * offsetX - sine * offsetY,
    y: region.center.y + sine * offsetX + cosine * offsetY,
  };
}
