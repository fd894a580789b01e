import { addNetworkStateListener } from 'expo-network';
import type { Unsubscribe } from './unsubscribe';

export interface Network {
  /** A hint to try again. A phone can be connected with no route out, so it gates no request. */
  onReconnect: (listener: () => void) => Unsubscribe;
}

export const deviceNetwork: Network = {
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
