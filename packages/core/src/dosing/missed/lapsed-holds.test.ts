import {
  aChart,
  aClinicPlan,
  aProtocol,
  aReminder,
  at,
  CASHEW_MILK,
  deferredAt,
  PEANUT_PUFFS,
  saved,
  stepChangedAt,
  stepsOf,
  takenAt,
  THREE_FOOD_STEP,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { dayOf, instantOf } from '../../time';
import { dayStatuses } from '../status/day-status';
import { recordMissedDays } from './record-missed';

/** As a phone that is opened on Saturday at noon shows them. */
function statusesOn(weekdays, chart) {
  const now = at('Sat 12:00');
  const statusOn = dayStatuses(saved(chart, recordMissedDays(chart, now)), now);
  return weekdays.map((weekday) => statusOn(dayOf(at(`${weekday} 12:00`))));
}

describe('with a hold after 2 days, when the clinic drops the egg that was last given on Monday', () => {
  const withoutEgg = (time) => takenAt(at(time), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } });
  const refusedTwice = [withoutEgg('Tue 19:00'), withoutEgg('Wed 19:00')];

  function droppedAt(time, entries, phone = {}) {
    const foods = [PEANUT_PUFFS, CASHEW_MILK];
    const protocol = aProtocol({ holdAfterDays: 2, steps: stepsOf([foods]) });
    const drop = stepChangedAt(at(time), { from: THREE_FOOD_STEP, to: { number: 1, foods } });
    return aChart({
      clinicPlan: aClinicPlan({ protocol, stepId: 'step-1' }),
      reminders: [aReminder('19:00')],
      entries: [takenAt(at('Mon 19:00'), { step: THREE_FOOD_STEP }), ...entries, drop],
      phone,
    });
  }

  test.each([
    ['Sat 09:00', ['held', 'held']],
    ['Fri 20:30', ['held', 'held']],
    ['Fri 09:00', ['held', 'missed']],
  ])('a drop on %s leaves Thursday and Friday %j', (time, statuses) => {
    expect(statusesOn(['Thu', 'Fri'], droppedAt(time, refusedTwice))).toEqual(statuses);
  });

  test('no day is Missed before the phone hears of it', () => {
    const phone = { ordersReceivedAt: instantOf(at('Sat 09:00')) };

    const statuses = statusesOn(['Thu', 'Fri'], droppedAt('Thu 09:00', refusedTwice, phone));

    expect(statuses).not.toContain('missed');
  });

  test('a drop that comes before the hold leaves no day on hold', () => {
    const entries = [withoutEgg('Tue 19:00'), deferredAt(at('Wed 22:00'))];

    expect(statusesOn(['Thu'], droppedAt('Wed 09:00', entries))).toEqual(['deferred']);
  });
});

test.each([
  ['staff record it', 'Sat 09:00', null],
  ['the phone hears of it', 'Thu 11:00', instantOf(at('Sat 09:00'))],
])('after a dose at the clinic ends a hold, no day is Missed until %s', (_, recorded, received) => {
  const byStaff = { author: 'clinic', place: 'clinic', createdAt: instantOf(at(recorded)) };
  const chart = aChart({
    clinicPlan: aClinicPlan({ protocol: aProtocol({ holdAfterDays: 2 }) }),
    entries: [takenAt(at('Mon 19:00')), takenAt(at('Thu 10:00'), byStaff)],
    phone: { ordersReceivedAt: received },
  });

  expect(statusesOn(['Fri'], chart)).toEqual(['none']);
});
