import { expect, onTestFinished, test, vi } from 'vitest';
import { succeedsInTime } from './sync-timing';

test.each([
  [1999, true],
  [2001, false],
])('a pull that takes %i ms is waited for: %s', async (ms, isWaitedFor) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const outcome = succeedsInTime(new Promise((resolve) => setTimeout(resolve, ms, { ok: true })));

  await vi.advanceTimersByTimeAsync(2000);

  expect(await outcome).toBe(isWaitedFor);
});
