import type { Network } from '@smidgen/mobile/src/services/device/network';
import { createListeners } from './listeners';

export interface NetworkSwitch extends Network {
  isOnline: () => boolean;
  setOnline: (online: boolean) => void;
  /** Fails while offline, as in airplane mode. */
  fetch: typeof fetch;
}

export function createNetworkSwitch(realFetch: typeof fetch): NetworkSwitch {
  const reconnections = createListeners();
  let isOnline = true;

  return {
    onReconnect: reconnections.add,
    isOnline: () => isOnline,
    setOnline(online) {
      isOnline = online;
      if (online) reconnections.notify();
    },
    fetch: (input, init) =>
      isOnline ? realFetch(input, init) : Promise.reject(new TypeError('Network request failed')),
  };
}
