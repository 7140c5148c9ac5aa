import type { PoseFrame } from '@/pose/poseFrame';

export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  getStatus(): Promise<CameraPermissionStatus>;
  /** Shows the system dialog where the system still allows it, and resolves with the result. */
  request(): Promise<CameraPermissionStatus>;
}

export type CameraFacing = 'front' | 'back';

export type PoseCameraStatus =
  'modelLoading' | 'ready' | 'noCamera' | 'modelFailed' | 'cameraFailed';

/**
 * Props of the live camera view. The view fills its parent, shows the whole frame centred
 * (`contain`), and is mirrored when `facing` is `front`. Remounting it retries after a failure.
 */
export interface PoseCameraProps {
  facing: CameraFacing;
  /** False releases the camera and stops `onFrame`. */
  isActive: boolean;
  /** Analysis rate. A slow device delivers fewer frames. */
  framesPerSecond: number;
  onFrame: (frame: PoseFrame) => void;
  onStatusChange: (status: PoseCameraStatus) => void;
}
