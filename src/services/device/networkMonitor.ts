import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../networkMonitor';

// Both fields are undefined until the system has checked, which does not mean offline.
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = (state: NetworkState): void => listener(isOnline(state));
    const subscription = addNetworkStateListener(notifyListener);
    void getNetworkStateAsync().then(notifyListener);
    return () => subscription.remove();
  },
};
