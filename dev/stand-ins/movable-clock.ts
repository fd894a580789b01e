import type { Clock } from '@smidgen/mobile/src/services/device/clock';
import { createListeners } from './listeners';

export interface MovableClock extends Clock {
  moveTo: (time: Date) => void;
}

/** It runs on from `start`, unless it is frozen. */
export function createMovableClock(start: Date, { frozen }: { frozen: boolean }): MovableClock {
  const moves = createListeners();
  let setTo = start.getTime();
  let setAt = Date.now();

  return {
    now: () => new Date(frozen ? setTo : setTo + Date.now() - setAt),
    subscribe: moves.add,
    moveTo(time) {
      setTo = time.getTime();
      setAt = Date.now();
      moves.notify();
    },
  };
}
