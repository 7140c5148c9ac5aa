import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../services';

export const connectivity: Connectivity = {
  subscribe(listener) {
    let reportedIsOnline: boolean | null = null;
    let isSubscribed = true;

    // Android repeats the state on each change of signal strength. `isInternetReachable` is not
    // used: it is false on networks that block Android's probe, where the API may still answer.
    function reportChange({ isConnected = true }: NetworkState): void {
      if (isConnected === reportedIsOnline) return;
      reportedIsOnline = isConnected;
      listener(isConnected);
    }

    const subscription = addNetworkStateListener(reportChange);
    void getNetworkStateAsync().then((initialState) => {
      // An event that arrived in the meantime is newer than `initialState`.
      if (isSubscribed && reportedIsOnline === null) reportChange(initialState);
    });

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
