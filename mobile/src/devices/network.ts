import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { openSocket } from './socket';
import type { Network } from './types';

// Not `isInternetReachable`: a depot's Wi-Fi may reach the backend and nothing else.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
  fetch: (url, request) => fetch(url, request),
  openSocket,
};
