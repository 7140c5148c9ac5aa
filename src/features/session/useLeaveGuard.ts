import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

interface LeaveGuard {
  isLeaving: boolean;
  /** Disables the guard and returns to Home. */
  leave: () => void;
}

/** While `isGuarded`, a back gesture or any other way off the screen calls `onAttempt` instead. */
export function useLeaveGuard(isGuarded: boolean, onAttempt: () => void): LeaveGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  usePreventRemove(isGuarded && !isLeaving, onAttempt);
  useEffect(() => {
    if (isLeaving) router.dismissTo('/');
  }, [isLeaving]);
  return { isLeaving, leave: () => setIsLeaving(true) };
}
