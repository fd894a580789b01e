import type { Outcome } from '../store';

const LONGEST_WAIT_MS = 2000;

/** How often the dose screens and the Reaction Guide pull while they are open. */
export const PULL_EVERY_MS = 15_000;

/** Whether a sync succeeds within the time that a user can be kept waiting. A slower one goes on. */
export function succeedsInTime(sync: Promise<Outcome>): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), LONGEST_WAIT_MS);
    void sync.then(({ ok }) => {
      clearTimeout(timer);
      resolve(ok);
    });
  });
}
