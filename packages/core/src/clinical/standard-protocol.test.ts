import { expect, test } from 'vitest';
import { STANDARD_PROTOCOL } from './standard-protocol';

const { steps, rules } = STANDARD_PROTOCOL;

test('the ladder runs from step 0 to maintenance', () => {
  expect(steps.map(({ doseMg }) => doseMg)).toEqual([
    1, 3, 6, 12, 20, 40, 80, 120, 160, 200, 240, 300, 300,
  ]);
});

test.each(steps.filter(({ measure }) => measure.includes('capsule')))(
  '$measure add up to $doseMg mg',
  ({ measure, doseMg }) => {
    const capsules = [...measure.matchAll(/(\d+) × (\d+) mg/g)];

    expect(capsules.reduce((sum, [, count, mg]) => sum + count * mg, 0)).toBe(doseMg);
  },
);

test('every rule defers: exercise for 3 hours and the rest for 24', () => {
  expect(Object.fromEntries(rules.map((rule) => [rule.trigger, rule.deferHours]))).toEqual({
    illness: 24,
    vaccination: 24,
    dental: 24,
    exercise: 3,
    asthma: 24,
  });
});
