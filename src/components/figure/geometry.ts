/** A position in centimetres. `y` grows downwards, as in SVG, and the floor is at `y = 0`. */
export interface Point {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertToDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Maps `fraction`, clamped to 0–1, onto a curve that starts and ends at zero speed. */
export function easeInOut(fraction: number): number {
  return (1 - Math.cos(Math.PI * clamp(fraction, 0, 1))) / 2;
}

/** Returns `origin` plus `offset` rotated counter-clockwise by `degrees`. */
export function addRotatedOffset(origin: Point, offset: Point, degrees: number): Point {
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  return {
    x: origin.x + offset.x * cosine + offset.y * sine,
    y: origin.y - offset.x * sine + offset.y * cosine,
  };
}

function computeOppositeAngle(opposite: number, first: number, second: number): number {
  const cosine = (first ** 2 + second ** 2 - opposite ** 2) / (2 * first * second);
  return convertToDegrees(Math.acos(clamp(cosine, -1, 1)));
}

/** Two segments joined by a hinge. */
export interface Hinge {
  upperCm: number;
  lowerCm: number;
  /** 1 when the hinge points forwards like a knee, -1 when it points backwards like an elbow. */
  bendSign: 1 | -1;
}

/**
 * Two-segment inverse kinematics. Returns the rotations, counter-clockwise from straight down,
 * that take `hinge` from `root` to `target`. A `target` out of reach gives a straight hinge.
 */
export function solveHinge(
  { upperCm, lowerCm, bendSign }: Hinge,
  root: Point,
  target: Point,
): [upperDegrees: number, lowerDegrees: number] {
  const distanceCm = Math.hypot(target.x - root.x, target.y - root.y);
  const targetDegrees = convertToDegrees(Math.atan2(target.x - root.x, target.y - root.y));
  return [
    targetDegrees + bendSign * computeOppositeAngle(lowerCm, upperCm, distanceCm),
    targetDegrees - bendSign * computeOppositeAngle(upperCm, lowerCm, distanceCm),
  ];
}
