import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { CameraPermissionStatus } from '@/services/camera';

/** The state of the simulated device, which the control panel edits and the fakes read. */
export interface DeviceSettings {
  cameraPermission: CameraPermissionStatus;
  clockOffsetMs: number;
  /** Null follows the browser. */
  timeZone: string | null;
  isOffline: boolean;
  isInBackground: boolean;
  isStorageFull: boolean;
  isStorageUnreadable: boolean;
  isSharingBroken: boolean;
  areNotificationsDenied: boolean;
}

export const useDeviceSettings = create<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      cameraPermission: 'undetermined',
      clockOffsetMs: 0,
      timeZone: null,
      isOffline: false,
      isInBackground: false,
      isStorageFull: false,
      isStorageUnreadable: false,
      isSharingBroken: false,
      areNotificationsDenied: false,
    }),
    { name: 'preview:deviceSettings' },
  ),
);
