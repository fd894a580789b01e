import { expect, test } from 'vitest';
import { STANDARD_PROTOCOL } from './standard-protocol';

const { steps, rules } = STANDARD_PROTOCOL;
const foods = steps.flatMap((step) => step.foods);

test('the ladder runs from step 0 to maintenance', () => {
  expect(foods.map(({ plannedMg }) => plannedMg)).toEqual([
    1, 3, 6, 12, 20, 40, 80, 120, 160, 200, 240, 300, 300,
  ]);
});

// Step 0 has no measure, and the last two come in a sachet.
test.each(foods.slice(1, -2))('$measure.text add up to $plannedMg mg', ({ measure, plannedMg }) => {
  const capsules = [...measure.text.matchAll(/(\d+) × (\d+) mg/g)];

  expect(capsules.reduce((sum, [, count, mg]) => sum + count * mg, 0)).toBe(plannedMg);
});

test('every rule defers: exercise for 3 hours and the rest for 24', () => {
  expect(Object.fromEntries(rules.map((rule) => [rule.trigger, rule.deferHours]))).toEqual({
    illness: 24,
    vaccination: 24,
    dental: 24,
    exercise: 3,
    asthma: 24,
  });
});
