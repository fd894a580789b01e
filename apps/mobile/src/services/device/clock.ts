import { deviceLifecycle, type Unsubscribe } from './lifecycle';

export interface Clock {
  now: () => Date;
  /** Calls back when the time may have jumped, so that whatever shows it reads it again. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export const deviceClock: Clock = {
  now: () => new Date(),
  // Timers sleep in the background, and that is also when a user can set the clock.
  subscribe: deviceLifecycle.onForeground,
};
