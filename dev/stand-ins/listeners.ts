import type { Unsubscribe } from '@smidgen/mobile/src/services/device/lifecycle';

interface Listeners<Event> {
  add: (listener: (event: Event) => void) => Unsubscribe;
  notify: (event: Event) => void;
  isEmpty: () => boolean;
}

export function createListeners<Event = void>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: (event) => [...listeners].forEach((listener) => listener(event)),
    isEmpty: () => listeners.size === 0,
  };
}
