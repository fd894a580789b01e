import { SUBSCRIPTION_STATES, subscriptionSchema } from '@smidgen/core';
import { afterEach, expect, test, vi } from 'vitest';
import { createFakeBilling } from './fake-billing';
import { createMovableClock } from './movable-clock';

const real = { getState: async () => 'the real answer' };
const aBilling = () => createFakeBilling(real, createMovableClock(new Date(0), { frozen: true }));

afterEach(() => vi.useRealTimers());

test('until a state is set, the real Billing answers', async () => {
  expect(await aBilling().getState()).toBe('the real answer');
});

test.each(SUBSCRIPTION_STATES)('it answers %s in the form that the API would', async (state) => {
  const billing = aBilling();

  billing.setState(state);

  expect(subscriptionSchema.parse(await billing.getState()).state).toBe(state);
});

test('a delayed answer comes when the delay is over', async () => {
  vi.useFakeTimers();
  const billing = aBilling();
  const onAnswer = vi.fn();
  billing.delayMs = 11_000;

  billing.getState().then(onAnswer);
  await vi.advanceTimersByTimeAsync(10_999);
  expect(onAnswer).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(onAnswer).toHaveBeenCalled();
});
