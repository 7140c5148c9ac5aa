/** A body point in pixels of the upright, unmirrored frame. It may lie outside the frame. */
export interface Keypoint {
  x: number;
  y: number;
  /** Probability, 0 to 1, that the point is visible. */
  confidence: number;
}

/** The numeric result of analysing one camera frame. It holds no pixels. */
export interface PoseFrame {
  /** Capture time on a monotonic clock. Only differences between frames have a meaning. */
  timestampMs: number;
  widthPixels: number;
  heightPixels: number;
  /** Mean luma of the frame, 0 to 255. */
  meanLuma: number;
  /** False while the phone lies on its side or stands upside down. */
  isDeviceUpright: boolean;
  /** BlazePose's 33 keypoints in the model's order, or null when no person is detected. */
  keypoints: Keypoint[] | null;
}
