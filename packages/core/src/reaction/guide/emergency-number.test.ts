import { expect, test } from 'vitest';
import { emergencyNumberFor, emergencyNumberSchema } from './emergency-number';

test.each([
  ['US', '911'],
  ['gb', '999'],
  ['AU', '000'],
  ['DE', '112'],
  ['AQ', '112'],
  [null, '112'],
])('the emergency number for region %s is %s', (region, number) => {
  expect(emergencyNumberFor(region)).toBe(number);
});

test.each([
  [' 9 1 1 ', '911'],
  ['000', '000'],
  ['+1 (555) 010-0199', '+15550100199'],
])('a typed %j is dialled as %s', (typed, number) => {
  expect(emergencyNumberSchema.parse(typed)).toBe(number);
});

test.each(['', '9', 'nine', '911 or 112', '*21*911#'])('a typed %j is refused', (typed) => {
  expect(emergencyNumberSchema.safeParse(typed).success).toBe(false);
});
