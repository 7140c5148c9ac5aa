import { useEffect, useState } from 'react';

import type { SessionStatus } from '@/pose/session/sessionTypes';
import { useServices } from '@/services/ServicesContext';

import type { SessionStore } from '../sessionStore';

/** Longer than a rest between sets, or than it takes to move furniture and the phone. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

/**
 * Keeps the screen on while the camera is active. After `IDLE_TIMEOUT_MS` in setup or auto-pause, a
 * started session pauses, which releases the camera, and a first setup lets the screen lock.
 */
export function useWakeLock(
  store: SessionStore,
  { phase, hasStarted }: SessionStatus,
  isCameraActive: boolean,
): void {
  const { wakeLock } = useServices();
  const [hasSetupTimedOut, setHasSetupTimedOut] = useState(false);
  const isIdle = isCameraActive && phase !== 'running';
  const isLockRequired = isCameraActive && !hasSetupTimedOut;

  useEffect(() => {
    if (!isIdle) return;
    const timeout = setTimeout(() => {
      if (hasStarted) store.dispatch({ type: 'pause' });
      else setHasSetupTimedOut(true);
    }, IDLE_TIMEOUT_MS);
    return () => {
      clearTimeout(timeout);
      setHasSetupTimedOut(false);
    };
  }, [hasStarted, isIdle, store]);

  useEffect(() => (isLockRequired ? wakeLock.acquire() : undefined), [isLockRequired, wakeLock]);
}
