import {
  THREE_FOOD_STEP,
  aChart,
  aClinicPlan,
  aProtocol,
  aStandardPlan,
  aStepCopy,
  aThreeFoodProtocol,
  at,
  byMonth,
  missedAt,
  pausedAt,
  reactionAt,
  resumedAt,
  saved,
  takenAt,
  withHoldCleared,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { currentStreak } from '../../history/current-streak';
import { instantOf } from '../../time';
import { recordMissedDays } from '../missed/record-missed';
import { mayHaveKeptDosing } from './clearances';
import { countDays } from '../status/day-counts';
import { dayStatuses } from '../status/day-status';
import { gapBefore } from './gaps';
import { activeHold } from './holds';
import { todayStatus } from '../status/today';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const mondayDose = takenAt(at('Mon 19:00'));

describe('with several foods', () => {
  const withoutEgg = (time) => takenAt(at(time), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } });
  const entries = [
    takenAt(at('Mon 19:00'), { step: THREE_FOOD_STEP }),
    ...['Tue 19:00', 'Wed 19:00', 'Thu 19:00'].map(withoutEgg),
  ];
  const protocol = aThreeFoodProtocol();
  const chart = aChart({ clinicPlan: aClinicPlan({ protocol }), entries });

  test('three days without one of them are a hold that names it', () => {
    expect(activeHold(chart, at('Fri 09:00'))).toEqual({
      cause: 'no_dose',
      since: '2027-01-05',
      keys: [],
      foods: ['Egg'],
    });
  });

  test('the longest gap is the one that counts', () => {
    expect(gapBefore(chart, '2027-01-07', at('Thu 20:00'))).toMatchObject({
      days: 2,
      foods: ['Egg'],
    });
  });

  test('an empty day in that hold reads On hold', () => {
    expect(dayStatuses(chart, at('Sat 09:00'))(FRIDAY)).toBe('held');
  });

  test('"We kept dosing" is not offered for a food that the log says was left out', () => {
    expect(mayHaveKeptDosing(chart, at('Fri 09:00'))).toBe(false);
  });

  test('a food that the clinic adds starts its count then', () => {
    const clinicPlan = aClinicPlan({ protocol, foodAddedOn: { egg: '2027-01-06' } });

    expect(gapBefore({ ...chart, clinicPlan }, FRIDAY, at('Fri 09:00')).days).toBe(1);
  });
});

test('linking a clinic does not hide the days with no dose before it', () => {
  const clinicPlan = aClinicPlan({ linkedAt: instantOf(at('Fri 08:00')) });

  expect(todayStatus(aChart({ clinicPlan, entries: [mondayDose] }), at('Fri 09:00'))).toBe('held');
});

test('leaving a clinic whose food had another id is no break', () => {
  const clinicPlan = aClinicPlan({ unlinkedAt: instantOf(at('Fri 08:00')) });
  const standardPlan = aStandardPlan({ followsLinkId: clinicPlan.linkId });
  const entries = [takenAt(at('Thu 19:00'), { step: aStepCopy(4, { id: 'flour' }) })];
  const chart = aChart({ addedAt: at('Mon 08:00'), clinicPlan, standardPlan, entries });

  expect(todayStatus(chart, at('Fri 09:00'))).toBe('due');
});

test.each([
  [2, 'Wed 23:59', 'Thu 00:00'],
  [5, 'Sat 23:59', 'Sun 00:00'],
])(
  'a protocol that holds after %i days does so between %s and %s',
  (holdAfterDays, before, after) => {
    const clinicPlan = aClinicPlan({ protocol: aProtocol({ holdAfterDays }) });
    const chart = aChart({ clinicPlan, entries: [mondayDose] });

    expect(activeHold(chart, at(before))).toBeNull();
    expect(activeHold(chart, at(after))).toMatchObject({ cause: 'no_dose' });
  },
);

test('a resume does not shorten the gap that a restart rule reads', () => {
  const entries = [mondayDose, pausedAt(at('Tue 09:00')), resumedAt(at('Sat 09:00'))];

  expect(gapBefore(aChart({ entries }), SATURDAY, at('Sat 19:00')).days).toBe(4);
});

describe('after "We kept dosing" for four empty days', () => {
  const now = at('Sat 10:00');
  const empty = aChart({ entries: [mondayDose] });
  const held = saved(empty, recordMissedDays(empty, now));
  const chart = withHoldCleared(held, now, 'kept_dosing');

  test('they count as neither Missed nor On hold', () => {
    expect(countDays(chart, now)).toMatchObject({ dosed: 1, keptDosing: 4, missed: 0, held: 0 });
  });

  test('no gap is left for a restart rule', () => {
    expect(gapBefore(chart, SATURDAY, now).days).toBe(0);
  });

  test('they neither add to the streak nor break it', () => {
    expect(currentStreak(byMonth(chart), now)).toBe(1);
  });
});

test('"We kept dosing" also covers the empty days before a dose recorded in the hold', () => {
  const now = at('Sat 20:00');
  const held = aChart({
    entries: [mondayDose, takenAt(at('Sat 19:00'), { flags: ['during_hold'] })],
  });

  const chart = withHoldCleared(held, now, 'kept_dosing');

  expect(countDays(chart, now)).toMatchObject({ keptDosing: 4, held: 0 });
});

describe.each(['2000-01-01T19:00', '2199-01-01T19:00'])('a dose dated %s', (time) => {
  const chart = aChart({
    addedAt: at('Mon 08:00'),
    entries: [mondayDose, takenAt(new Date(time))],
  });

  test('does not switch off the hold', () => {
    expect(activeHold(chart, at('Fri 09:00'))).toMatchObject({ since: '2027-01-05' });
  });

  test('is left out of the count of days', () => {
    expect(countDays(chart, at('Tue 09:00'))).toMatchObject({ days: 1, dosed: 1 });
  });

  test('is left out of the streak', () => {
    expect(currentStreak(byMonth(chart), at('Tue 09:00'))).toBe(1);
  });
});

describe('a reaction dated in 2000 does not turn a Missed day into one on hold', () => {
  const now = at('Wed 10:00');
  const reaction = reactionAt(new Date('2000-01-01T19:00'), { tier: 'severe' });
  const held = aChart({
    addedAt: at('Mon 08:00'),
    entries: [reaction, mondayDose, missedAt(at('Tue 23:00'))],
  });

  test('while it holds today’s dose', () => {
    expect(countDays(held, now)).toMatchObject({ missed: 1, held: 1 });
  });

  test('once it is cleared', () => {
    const chart = withHoldCleared(held, now);

    expect(countDays(chart, now)).toMatchObject({ missed: 1, held: 0 });
  });
});
