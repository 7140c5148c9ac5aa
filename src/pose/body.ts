import type { Keypoint } from './poseFrame';

export type JointName = 'ear' | 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle' | 'toe';

export type BodySide = Record<JointName, Keypoint>;

/** The keypoints by name. */
export interface Body {
  left: BodySide;
  right: BodySide;
  /** The side that the camera sees better. In a side view it is the nearer one. */
  near: BodySide;
  far: BodySide;
}

/** Below this the model is guessing at a hidden point. */
const MIN_KEYPOINT_CONFIDENCE = 0.5;

export function isConfident(keypoint: Keypoint): boolean {
  return keypoint.confidence >= MIN_KEYPOINT_CONFIDENCE;
}

/** BlazePose lists each joint's left keypoint (`sideOffset` 0) and then its right (1). */
function getBodySide(keypoints: readonly Keypoint[], sideOffset: 0 | 1): BodySide {
  return {
    ear: keypoints[7 + sideOffset],
    shoulder: keypoints[11 + sideOffset],
    elbow: keypoints[13 + sideOffset],
    wrist: keypoints[15 + sideOffset],
    hip: keypoints[23 + sideOffset],
    knee: keypoints[25 + sideOffset],
    ankle: keypoints[27 + sideOffset],
    toe: keypoints[31 + sideOffset],
  };
}

/** Names the `keypoints`. The near side is the one more confident at `comparedJoints`. */
export function getBody(
  keypoints: readonly Keypoint[],
  comparedJoints: readonly JointName[],
): Body {
  const sumConfidence = (side: BodySide): number =>
    comparedJoints.reduce((sum, joint) => sum + side[joint].confidence, 0);
  const left = getBodySide(keypoints, 0);
  const right = getBodySide(keypoints, 1);
  return sumConfidence(left) >= sumConfidence(right)
    ? { left, right, near: left, far: right }
    : { left, right, near: right, far: left };
}
