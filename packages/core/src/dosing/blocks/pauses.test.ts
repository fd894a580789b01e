import { aChart, at, pausedAt, resumedAt, takenAt } from '@smidgen/dev/samples';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { recordMissedDays } from '../missed/record-missed';
import { activeHold } from './holds';
import { todayStatus } from '../status/today';

const SATURDAY = '2027-01-09';
const untilSaturday = { ...pausedAt(at('Tue 09:00')), resumesOn: SATURDAY };

function pausedUntilSaturday(...entries) {
  return aChart({ entries: [takenAt(at('Mon 19:00')), untilSaturday, ...entries] });
}

test.each([
  ['Fri 23:59', 'paused'],
  ['Sat 00:00', 'due'],
])('with a pause until Saturday, the status at %s is %s', (time, status) => {
  expect(todayStatus(pausedUntilSaturday(), at(time))).toBe(status);
});

test('a resume ends a pause before its date', () => {
  expect(todayStatus(pausedUntilSaturday(resumedAt(at('Wed 09:00'))), at('Wed 19:00'))).toBe('due');
});

test('a later pause takes the place of an end date', () => {
  expect(todayStatus(pausedUntilSaturday(pausedAt(at('Wed 09:00'))), at('Sat 19:00'))).toBe(
    'paused',
  );
});

test('the days of a pause are not Missed, and the day on which it ends can be', () => {
  const { changes } = recordMissedDays(pausedUntilSaturday(), at('Sun 09:00'));

  expect(changes.map(({ data }) => data.day)).toEqual([SATURDAY]);
});

test('the days to a hold count from the end date, as from a resume', () => {
  const nextWednesday = addDays(at('Wed 09:00'), 7);

  expect(activeHold(pausedUntilSaturday(), nextWednesday)).toMatchObject({ since: '2027-01-10' });
});

test('the empty days of a pause are no hold of their own', () => {
  expect(activeHold(pausedUntilSaturday(), at('Fri 19:00'))).toBeNull();
});
