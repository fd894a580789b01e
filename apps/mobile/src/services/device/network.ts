import { addNetworkStateListener, type NetworkState } from 'expo-network';
import type { Unsubscribe } from './lifecycle';

export interface Network {
  /** A hint to try again. A phone can be connected with no route out, so it gates no request. */
  onReconnect: (listener: () => void) => Unsubscribe;
}

export const deviceNetwork: Network = {
  onReconnect(listener) {
    let last: NetworkState = {};
    const subscription = addNetworkStateListener((state) => {
      // Android reports the same state again at each change of signal strength.
      const hasChanged =
        state.type !== last.type || state.isInternetReachable !== last.isInternetReachable;
      last = state;
      if (hasChanged && state.isConnected) listener();
    });
    return () => subscription.remove();
  },
};
