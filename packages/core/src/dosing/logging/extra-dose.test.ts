import {
  aChart,
  aReminder,
  at,
  deferredAt,
  contextAt,
  missedAt,
  saved,
  takenAt,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { unexcusedMissedEntries } from '../missed/missed-days';
import { recordMissedDays } from '../missed/record-missed';
import { todayStatus } from '../status/today';
import { removeEntry } from './editing';
import { recordExtraDose } from './extra-dose';

function recordLastNight(chart) {
  return recordExtraDose(chart, { givenAt: at('Wed 21:00'), note: '' }, contextAt(at('Thu 08:00')));
}

test.each([
  ['second_dose', takenAt(at('Wed 08:00'))],
  ['during_deferral', deferredAt(at('Wed 19:00'), 3)],
])('an extra dose is recorded as %s by what stood at its own time', (circumstance, entry) => {
  const decision = recordLastNight(aChart({ entries: [entry] }));

  expect(decision.changes).toMatchObject([{ data: { circumstance } }]);
});

test('an extra dose is refused where it would be the day’s only one', () => {
  const chart = aChart({ entries: [takenAt(at('Thu 07:00'))] });

  expect(recordLastNight(chart).message).toContain('a dose already given');
});

describe('after a dose at 07:00, in a deferral that ends at 09:00', () => {
  const givenAt = at('Thu 07:00');
  const deferred = aChart({
    reminders: [aReminder('19:00')],
    entries: [deferredAt(at('Wed 09:00'), 24)],
  });
  const chart = saved(
    deferred,
    recordExtraDose(deferred, { givenAt, note: '' }, contextAt(givenAt)),
  );

  test.each([
    ['Thu 20:00', 'too_soon'],
    ['Fri 00:00', 'due'],
  ])('%s reads %s', (time, status) => {
    expect(todayStatus(chart, at(time))).toBe(status);
  });

  test('the day is not Missed', () => {
    expect(recordMissedDays(chart, at('Fri 08:00')).changes).toEqual([]);
  });
});

test('a day whose first dose is deleted is not Missed while its extra dose stands', () => {
  const first = takenAt(at('Wed 14:00'));
  const dosed = aChart({ entries: [missedAt(at('Wed 12:00')), first] });
  const twice = saved(dosed, recordLastNight(dosed));

  const chart = saved(twice, removeEntry(twice, first.id, contextAt(at('Thu 08:00'))));

  expect(unexcusedMissedEntries(chart.entries, at('Thu 08:00'))).toEqual([]);
});
