import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { CameraFacing, CameraPermissionStatus, PoseCameraStatus } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';

import { useCameraPermission } from './useCameraPermission';

export type CameraStatus =
  'readingPermission' | Exclude<CameraPermissionStatus, 'granted'> | PoseCameraStatus;

export interface Camera {
  status: CameraStatus;
  hasPermission: boolean;
  /** False in the background and under another screen. */
  isVisible: boolean;
  facing: CameraFacing;
  /** The key of the camera view, which retries by remounting. */
  retryCount: number;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  reportStatus: (status: PoseCameraStatus) => void;
  retry: () => void;
  switchFacing: () => void;
}

export function useCamera(): Camera {
  const { lifecycle, systemUi } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const { permission, requestPermission } = useCameraPermission();
  const [viewStatus, setViewStatus] = useState<PoseCameraStatus>('modelLoading');
  const [facing, setFacing] = useState<CameraFacing>('front');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);

  return {
    status: permission === 'granted' ? viewStatus : (permission ?? 'readingPermission'),
    hasPermission: permission === 'granted',
    isVisible: isForeground && isFocused,
    facing,
    retryCount,
    requestPermission,
    openSettings: () => systemUi.openSettings(),
    reportStatus: setViewStatus,
    retry: () => setRetryCount(retryCount + 1),
    switchFacing: () => setFacing(facing === 'front' ? 'back' : 'front'),
  };
}
