import { AppState } from 'react-native';

import type { Lifecycle } from '../services';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under a system dialog or Control Centre, where the app keeps running.
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
