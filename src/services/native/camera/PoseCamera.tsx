import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraFormat,
  type CameraRuntimeError,
  type FormatFilter,
} from 'react-native-vision-camera';

import type { PoseCameraProps, PoseCameraStatus } from '../../camera';
import type { FrameAnalyzer } from './frameAnalyzer';
import { loadFrameAnalyzer } from './loadFrameAnalyzer';

// In order of priority. The preview and the analysed frames both take the format's video aspect
// ratio. 4:3 is the whole sensor, wide enough for a person lying down, and 640×480 is the smallest
// common size above that of the analysed image.
const formatFilters: FormatFilter[] = [
  { videoAspectRatio: 4 / 3 },
  { videoResolution: { width: 640, height: 480 } },
];

export function PoseCamera({
  facing,
  isActive,
  framesPerSecond,
  onFrame,
  onStatusChange,
}: PoseCameraProps): ReactNode {
  const device = useCameraDevice(facing);
  const format = useCameraFormat(device, formatFilters);
  const [analyzer, setAnalyzer] = useState<FrameAnalyzer | null>(null);
  const [hasModelFailed, setHasModelFailed] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isDeviceUpright, setIsDeviceUpright] = useState(true);

  const handleModelError = useEffectEvent((error: unknown) => {
    console.warn('Loading or running the pose models failed.', error);
    setHasModelFailed(true);
  });

  useEffect(() => {
    loadFrameAnalyzer().then(setAnalyzer, (error: unknown) => handleModelError(error));
  }, []);

  useEffect(() => {
    if (!isActive) return;
    return analyzer?.subscribe({
      facing,
      framesPerSecond,
      isDeviceUpright,
      onFrame,
      onError: (error) => handleModelError(error),
    });
  }, [analyzer, facing, framesPerSecond, isActive, isDeviceUpright, onFrame]);

  function getStatus(): PoseCameraStatus {
    if (device === undefined) return 'noCamera';
    if (hasModelFailed) return 'modelFailed';
    if (hasCameraFailed) return 'cameraFailed';
    return analyzer === null ? 'modelLoading' : 'ready';
  }

  const status = getStatus();
  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus(status);
  }, [status]);

  function handleCameraError(error: CameraRuntimeError): void {
    console.warn(`The camera failed with code=${error.code}.`, error);
    setHasCameraFailed(true);
  }

  if (device === undefined || analyzer === null || hasModelFailed) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      format={format}
      isActive={isActive}
      frameProcessor={analyzer.frameProcessor}
      // On Android the resize plugin reads the channels of an `rgb` frame in the wrong order.
      pixelFormat="yuv"
      // This concerns the frames only. The system mirrors a front camera's preview regardless.
      isMirrored={false}
      resizeMode="contain"
      // A surface view ignores clipping and screen transitions.
      androidPreviewViewType="texture-view"
      // `device` follows the accelerometer, although the screen is locked to portrait.
      outputOrientation="device"
      onOutputOrientationChanged={(orientation) => setIsDeviceUpright(orientation === 'portrait')}
      onError={handleCameraError}
      // Android reopens the camera by itself once another app has released it.
      onStarted={() => setHasCameraFailed(false)}
    />
  );
}
