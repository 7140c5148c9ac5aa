import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { PoseFrame } from '@/pose/poseFrame';
import type { PoseCameraProps, PoseCameraStatus } from '@/services/camera';

/** Returns a camera component that draws nothing, with functions that drive its callbacks. */
export function createTestCamera() {
  let mountedProps: PoseCameraProps | null = null;

  function registerProps(props: PoseCameraProps) {
    mountedProps = props;
    return () => {
      mountedProps = null;
    };
  }

  return {
    PoseCamera(props: PoseCameraProps) {
      useEffect(() => registerProps(props), [props]);
      return null;
    },
    /** Returns null while the camera is not mounted. */
    getProps: () => mountedProps,
    setStatus: (status: PoseCameraStatus) => act(async () => mountedProps?.onStatusChange(status)),
    /** Like a real camera, it delivers nothing while it is inactive. */
    emitFrames: (frames: PoseFrame[]) =>
      act(async () => {
        for (const frame of frames) if (mountedProps?.isActive) mountedProps.onFrame(frame);
      }),
  };
}
