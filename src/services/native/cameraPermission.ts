import { Camera } from 'expo-camera';

import type { CameraPermission } from '../camera';

export function createCameraPermission(): CameraPermission {
  let wasRequestDenied = false;

  return {
    async getStatus() {
      const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
      // Android also reports `denied` once "Only this time" has expired (PermissionsService.kt).
      return status === 'denied' && canAskAgain && !wasRequestDenied ? 'undetermined' : status;
    },

    async request() {
      const { status } = await Camera.requestCameraPermissionsAsync();
      wasRequestDenied = status === 'denied';
      return status;
    },
  };
}
