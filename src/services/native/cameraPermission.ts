import { Camera } from 'expo-camera';

import type { CameraPermission } from '../camera';

export const cameraPermission: CameraPermission = {
  getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
  request: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
