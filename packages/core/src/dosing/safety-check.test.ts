import { TZDate } from '@date-fns/tz';
import {
  ILLNESS_DEFERS,
  ILLNESS_HALVES,
  aChart,
  aClinicPlan,
  aProtocol,
  at,
  deferredAt,
  removed,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { completeCheck, resultInForce, safetyResult } from './safety-check';

const now = at('Mon 16:00');
const cut = (reducePercent) => ({ ...ILLNESS_HALVES, reducePercent });
const wait = (deferHours) => ({ ...ILLNESS_DEFERS, deferHours });

function chartWith(rules, facts = {}) {
  return aChart({ clinicPlan: aClinicPlan({ protocol: aProtocol({ rules }), ...facts }) });
}

const chart = chartWith([ILLNESS_HALVES]);
const illAt = (time) => completeCheck(chart, new Map([['illness', true]]), at(time));

test('with no "yes" the dose proceeds', () => {
  expect(safetyResult([], 20, now)).toEqual({ kind: 'proceed' });
});

test('defer beats reduce, and every reason is kept', () => {
  const reasons = [cut(50), wait(3)];

  expect(safetyResult(reasons, 20, now)).toMatchObject({ kind: 'defer', reasons });
});

test('the longest deferral applies', () => {
  expect(safetyResult([wait(3), wait(24)], 20, now).until).toEqual(at('Tue 16:00'));
});

test('the largest single reduction applies', () => {
  expect(safetyResult([cut(25), cut(50)], 20, now)).toMatchObject({ kind: 'reduce', doseMg: 10 });
});

test('a 24-hour deferral from 19:00 ends at 20:00 when the clocks go forward', () => {
  const saturday = new TZDate(2027, 2, 13, 19, 0, 'America/New_York');

  expect(safetyResult([wait(24)], 20, saturday).until.getHours()).toBe(20);
});

test('an unanswered question is not a "no"', () => {
  expect(completeCheck(chart, new Map(), now)).toBeNull();
});

test.each([
  ['Mon 16:00', 'Mon 16:29', 'reduce'],
  ['Mon 16:00', 'Mon 16:30', undefined],
  ['Mon 23:50', 'Tue 00:00', undefined],
  ['Mon 16:00', 'Mon 12:00', undefined],
])('a check taken at %s gives, at %s, %s', (checkedAt, time, kind) => {
  expect(resultInForce(illAt(checkedAt), chart, at(time))?.kind).toBe(kind);
});

test.each([
  ['step', chartWith([ILLNESS_HALVES], { stepId: 'step-5' })],
  ['rule', chartWith([cut(75)])],
])('a changed %s ends the result', (_, changed) => {
  expect(resultInForce(illAt('Mon 16:00'), changed, at('Mon 16:01'))).toBeNull();
});

test('the check is asked again after a deferral, even a deleted one', () => {
  const entries = [removed(deferredAt(at('Mon 16:01')))];

  expect(resultInForce(illAt('Mon 16:00'), { ...chart, entries }, at('Mon 16:05'))).toBeNull();
});
