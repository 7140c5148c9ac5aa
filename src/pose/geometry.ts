/** A position in frame pixels. The y axis points down. */
export interface Point {
  x: number;
  y: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

/** Returns the angle at `vertex`, from 0 (folded) to 180 (straight). */
export function getAngleDegrees(start: Point, vertex: Point, end: Point): number {
  const startRadians = Math.atan2(start.y - vertex.y, start.x - vertex.x);
  const endRadians = Math.atan2(end.y - vertex.y, end.x - vertex.x);
  const degrees = Math.abs(startRadians - endRadians) * DEGREES_PER_RADIAN;
  return Math.min(degrees, 360 - degrees);
}

/** Returns 0 when `top` is straight above `base`, 90 when level with it and 180 when below. */
export function getTiltDegrees(base: Point, top: Point): number {
  return Math.atan2(Math.abs(top.x - base.x), base.y - top.y) * DEGREES_PER_RADIAN;
}

/** Returns the distance of `point` from the line through `start` and `end`, negative below it. */
export function getHeightAboveLine(point: Point, start: Point, end: Point): number {
  const crossProduct =
    (end.y - start.y) * (point.x - start.x) - (end.x - start.x) * (point.y - start.y);
  return (crossProduct * Math.sign(end.x - start.x)) / getDistance(start, end);
}
