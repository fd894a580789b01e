import { TZDate } from '@date-fns/tz';
import { ILLNESS_DEFERS, ILLNESS_HALVES, aFood, at } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { safetyResult } from './safety-result';

const now = at('Mon 16:00');
const foods = [aFood()];
const cut = (reducePercent) => ({ ...ILLNESS_HALVES, reducePercent });
const wait = (deferHours) => ({ ...ILLNESS_DEFERS, deferHours });

test('with no "yes" the dose proceeds', () => {
  expect(safetyResult([], foods, now)).toEqual({ kind: 'proceed' });
});

test('defer beats reduce, and every reason is kept', () => {
  const reasons = [cut(50), wait(3)];

  expect(safetyResult(reasons, foods, now)).toMatchObject({ kind: 'defer', reasons });
});

test('the longest deferral applies', () => {
  expect(safetyResult([wait(3), wait(24)], foods, now).until).toEqual(at('Tue 16:00'));
});

test('the largest single reduction applies', () => {
  expect(safetyResult([cut(25), cut(50)], foods, now)).toMatchObject({
    kind: 'reduce',
    amounts: [{ mg: 10 }],
  });
});

test('a 24-hour deferral from 19:00 ends at 20:00 when the clocks go forward', () => {
  const saturday = new TZDate(2027, 2, 13, 19, 0, 'America/New_York');

  expect(safetyResult([wait(24)], foods, saturday).until.getHours()).toBe(20);
});
