import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../services';

let acquisitionCount = 0;

export const wakeLock: WakeLock = {
  acquire() {
    // The screen stays on while any tag is active, so each holder needs a tag of its own.
    acquisitionCount += 1;
    const tag = `wake-lock-${acquisitionCount}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
