import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../networkMonitor';

// Both fields are undefined until the system has checked, which does not mean offline.
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      listener(isOnline(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (isInitialStateNeeded) listener(isOnline(state));
    });
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
