import {
  aChart,
  aClinicPlan,
  aThreeFoodProtocol,
  aReminder,
  at,
  reactionAt,
  takenAt,
  THREE_FOOD_STEP,
} from '@smidgen/dev/samples';
import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { afterWait } from './after-wait';

const monday = takenAt(at('Mon 18:00'));

function afterDeferralAt(time, facts = {}) {
  const chart = aChart({ entries: [monday], reminders: [aReminder('19:00')], ...facts });
  return afterWait(chart, addHours(at(time), 24), at(time));
}

test.each([
  ['Tue 19:00', null],
  ['Wed 19:00', 'unless_dosed_that_day'],
  ['Thu 19:00', 'by_its_end'],
])('after Monday’s dose, 24 hours from %s bring a hold: %s', (time, hold) => {
  expect(afterDeferralAt(time).hold).toBe(hold);
});

test('a food that was left out is named as the cause of the coming hold', () => {
  const clinicPlan = aClinicPlan({ protocol: aThreeFoodProtocol() });
  const entries = [
    takenAt(at('Mon 18:00'), { step: THREE_FOOD_STEP }),
    takenAt(at('Wed 18:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } }),
  ];

  expect(afterDeferralAt('Thu 19:00', { clinicPlan, entries }).leftOutFoods).toEqual(['Egg']);
});

test('a hold that has already begun is not told as a coming one', () => {
  const entries = [monday, reactionAt(at('Mon 19:00'), { tier: 'severe' })];

  expect(afterDeferralAt('Thu 19:00', { entries }).hold).toBeNull();
});

test.each([
  ['Tue 19:00', null],
  ['Tue 20:30', at('Wed 19:00')],
])('24 hours from %s outlast the usual dose time: %s', (time, doseTime) => {
  expect(afterDeferralAt(time).outlastedDoseTime).toEqual(doseTime);
});

test('with no reminder, the usual time is that of the last dose', () => {
  expect(afterDeferralAt('Tue 18:30', { reminders: [] }).outlastedDoseTime).toEqual(
    at('Wed 18:00'),
  );
});

test.each([
  ['Tue 20:59', false],
  ['Tue 21:00', true],
  ['Wed 01:00', false],
])('24 hours from %s end too late in their day for a dose: %s', (time, endsLate) => {
  expect(afterDeferralAt(time).endsLate).toBe(endsLate);
});
