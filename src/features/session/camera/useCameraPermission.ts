import { useEffect, useState } from 'react';

import type { CameraPermissionStatus } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';

interface CameraPermissionState {
  /** Null until the first read has finished. */
  permission: CameraPermissionStatus | null;
  requestPermission: () => Promise<void>;
}

/** Reads the permission on mount and on each foreground, since the system settings can change it. */
export function useCameraPermission(): CameraPermissionState {
  const { cameraPermission, lifecycle } = useServices();
  const [permission, setPermission] = useState<CameraPermissionStatus | null>(null);

  useEffect(() => {
    const readPermission = () => void cameraPermission.getStatus().then(setPermission);
    readPermission();
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) readPermission();
    });
  }, [cameraPermission, lifecycle]);

  return { permission, requestPermission: () => cameraPermission.request().then(setPermission) };
}
