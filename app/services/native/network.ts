import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '../network';

// `isInternetReachable` is ignored: a self-hosted server may be on a network without internet.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkService = {
  async isOnline() {
    return isConnected(await getNetworkStateAsync());
  },

  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
