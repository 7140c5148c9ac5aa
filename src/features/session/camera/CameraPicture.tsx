import { useEffect, useRef, type ReactNode } from 'react';

import type { PoseFrame } from '@/pose/poseFrame';
import { FRAME_TIMEOUT_MS } from '@/pose/session/sessionMachine';
import type { SessionStatus } from '@/pose/session/sessionTypes';
import { useServices } from '@/services/ServicesContext';
import type { ColorName } from '@/theme';

import type { SessionStore } from '../sessionStore';
import { areChecksGreen, isSetupPhase } from '../setup/setupStatus';
import { PoseOverlay } from './PoseOverlay';
import type { Camera } from './useCamera';
import { useWakeLock } from './useWakeLock';

interface CameraPictureProps {
  store: SessionStore;
  status: SessionStatus;
  camera: Camera;
}

function getOutlineColor(status: SessionStatus): ColorName | null {
  if (!isSetupPhase(status)) return null;
  return areChecksGreen(status) ? 'success' : 'warning';
}

/** Shows the live picture with its overlay, and feeds the frames to the session. */
export function CameraPicture({ store, status, camera }: CameraPictureProps): ReactNode {
  const { PoseCamera } = useServices();
  const frameTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isActive = camera.isVisible && status.phase !== 'paused';
  const isAvailable = camera.isVisible && camera.status === 'ready';

  useWakeLock(store, status, isActive);

  // Losing, regaining or switching the camera pauses a running session, and restarts the checks.
  useEffect(() => {
    store.dispatch({ type: 'interrupt' });
  }, [camera.facing, isAvailable, store]);

  // A camera that is starting can take longer than the timeout to deliver its first frame.
  useEffect(() => () => clearTimeout(frameTimeout.current), [isActive, camera.facing]);

  function handleFrame(frame: PoseFrame): void {
    clearTimeout(frameTimeout.current);
    frameTimeout.current = setTimeout(
      () => store.dispatch({ type: 'interrupt' }),
      FRAME_TIMEOUT_MS,
    );
    store.dispatch({ type: 'frame', frame });
  }

  return (
    <>
      <PoseCamera
        key={camera.retryCount}
        facing={camera.facing}
        isActive={isActive}
        framesPerSecond={status.framesPerSecond}
        onFrame={handleFrame}
        onStatusChange={camera.reportStatus}
      />
      {isActive && isAvailable && (
        <PoseOverlay
          store={store}
          isMirrored={camera.facing === 'front'}
          boneColor={status.isCounting ? 'success' : 'accent'}
          outlineColor={getOutlineColor(status)}
        />
      )}
    </>
  );
}
