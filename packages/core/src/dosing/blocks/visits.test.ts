import {
  aChart,
  aClinicPlan,
  aReminder,
  at,
  byMonth,
  contextAt,
  linkedAt,
  nextVisitSetAt,
  saved,
  stepChangedAt,
  takenAt,
  unlinkedAt,
  visitAt,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { currentStreak } from '../../history/current-streak';
import { intakesIn } from '../intake';
import { doseOn, doubleDoseDays } from '../log';
import { recordMissedDays } from '../missed/record-missed';
import { todayStatus } from '../status/today';
import { cancelVisit, nextVisit, setNextVisit } from './visits';

const TUESDAY = { day: '2027-01-05', timeOfDay: '10:00' };
const WEDNESDAY = { day: '2027-01-06', timeOfDay: null };

function withVisit(appointment, ...entries) {
  const planned = nextVisitSetAt(at('Mon 09:00'), appointment);
  return aChart({ entries: [takenAt(at('Mon 08:00')), planned, ...entries] });
}

const missedDays = (chart, now) => recordMissedDays(chart, now).changes.map(({ data }) => data.day);

test('no dose is due at home on the day of a visit', () => {
  expect(todayStatus(withVisit(TUESDAY), at('Tue 19:00'))).toBe('visit_today');
});

test.each([
  ['its dose is logged', takenAt(at('Tue 10:05'), { place: 'clinic' })],
  ['the clinic records it', visitAt(at('Tue 11:00'), { outcome: 'not_dosed' })],
  ['it is called off', nextVisitSetAt(at('Tue 08:00'), null)],
  ['the link ends', unlinkedAt(at('Mon 12:00'))],
])('a visit is no longer to come once %s', (_, entry) => {
  expect(nextVisit(withVisit(TUESDAY, entry), at('Tue 12:00'))).toBeNull();
});

test('a visit that was entered before linking to a clinic is still to come', () => {
  const chart = withVisit(TUESDAY, linkedAt(at('Mon 12:00')));

  expect(todayStatus(chart, at('Tue 08:00'))).toBe('visit_today');
});

test('a visit whose day has passed is no longer to come', () => {
  expect(nextVisit(withVisit(TUESDAY), at('Wed 00:00'))).toBeNull();
});

test('the latest appointment is the one that applies', () => {
  const chart = withVisit(TUESDAY, nextVisitSetAt(at('Mon 15:00'), WEDNESDAY));

  expect(nextVisit(chart, at('Tue 09:00'))).toEqual(WEDNESDAY);
});

test('the day of a visit is not Missed, and the empty day before it is', () => {
  expect(missedDays(withVisit(WEDNESDAY), at('Thu 09:00'))).toEqual([TUESDAY.day]);
});

test('a visit at which no dose was given is not Missed', () => {
  const chart = withVisit(TUESDAY, visitAt(at('Tue 11:00'), { outcome: 'not_dosed' }));

  expect(missedDays(chart, at('Wed 09:00'))).toEqual([]);
});

test('a visit that the clinic has yet to record does not break the streak', () => {
  expect(currentStreak(byMonth(withVisit(TUESDAY)), at('Wed 09:00'))).toBe(1);
});

describe('a visit that did not happen', () => {
  const planned = { ...withVisit(TUESDAY), reminders: [aReminder('19:00')] };
  const chart = saved(planned, cancelVisit(planned, contextAt(at('Tue 12:00'))));

  test('leaves the dose due at home', () => {
    expect(todayStatus(chart, at('Tue 12:00'))).toBe('due');
  });

  test('leaves a day that can be Missed', () => {
    expect(missedDays(chart, at('Tue 23:00'))).toEqual([TUESDAY.day]);
  });
});

describe('the family’s own next visit', () => {
  const context = contextAt(at('Wed 09:00'));

  test('is kept in standard mode', () => {
    const chart = saved(aChart(), setNextVisit(aChart(), WEDNESDAY, context));

    expect(nextVisit(chart, context.now)).toEqual(WEDNESDAY);
  });

  test('is refused for a day that has passed', () => {
    expect(setNextVisit(aChart(), TUESDAY, context)).toMatchObject({ ok: false, field: 'day' });
  });

  test('is refused in clinic mode', () => {
    expect(setNextVisit(aChart({ clinicPlan: aClinicPlan() }), WEDNESDAY, context).ok).toBe(false);
  });
});

describe('an office dose that the clinic and the family both record', () => {
  const byClinic = takenAt(at('Tue 10:05'), { place: 'clinic', author: 'clinic' });
  const chart = withVisit(TUESDAY, byClinic, takenAt(at('Tue 10:30'), { place: 'clinic' }));

  test('is the clinic’s record', () => {
    expect(doseOn(chart.entries, TUESDAY.day).id).toBe(byClinic.id);
  });

  test('is not a double dose', () => {
    expect([...doubleDoseDays(chart.entries)]).toEqual([]);
  });

  test('reads as given at the clinic', () => {
    expect(todayStatus(chart, at('Tue 19:00'))).toBe('clinic');
  });
});

test('a dose at home and one at the clinic on the same day are two', () => {
  const entries = [takenAt(at('Tue 07:00')), takenAt(at('Tue 10:05'), { place: 'clinic' })];

  expect([...doubleDoseDays(entries)]).toEqual([TUESDAY.day]);
});

test('an up-dose on a day dosed at home counts as allergen eaten', () => {
  const entries = [takenAt(at('Tue 08:00')), stepChangedAt(at('Tue 15:00'), { author: 'family' })];

  expect(intakesIn(entries)).toEqual(entries);
});
