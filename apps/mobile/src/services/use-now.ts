import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';
import { useServices } from './context';

/**
 * The time now. The caller renders again at each whole `everyMs`, and when the clock jumps.
 * Each render reads the clock afresh, so that an entry saved a moment ago is never in the future.
 */
export function useNow(everyMs = millisecondsInMinute): Date {
  const { clock } = useServices();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => clock.subscribe(tick), [clock]);

  useEffect(() => {
    const timer = setTimeout(tick, everyMs - (clock.now().getTime() % everyMs));
    return () => clearTimeout(timer);
  }, [clock, everyMs, ticks]);

  return clock.now();
}
