import { aChart, aReminder, at, missedAt, withCheck } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { canRecordMissedDose, likelyDoseTime } from './dose-time';

test.each([
  ['its last reminder', ['08:00', '19:30'], 'Tue 08:00', 'Mon 19:30'],
  ['dinner, with no reminder', [], 'Tue 08:00', 'Mon 18:00'],
  ['now, while the reminder is still to come', ['19:30'], 'Mon 12:00', 'Mon 12:00'],
  ['its reminder, even over 24 hours ago', ['19:00'], 'Tue 19:05', 'Mon 19:00'],
])('the guess for Monday’s unlogged dose is %s', (_, times, now, guess) => {
  const chart = aChart({ reminders: times.map((time) => aReminder(time)) });

  expect(likelyDoseTime(chart, '2027-01-04', at(now))).toEqual(at(guess));
});

test.each([
  ['Mon 20:30', 'Mon 20:30'],
  ['Mon 08:00', 'Mon 18:00'],
  ['Tue 07:00', 'Mon 18:00'],
])('after a safety check on %s, the guess for Monday’s dose is %s', (checkedAt, guess) => {
  const chart = withCheck(aChart(), at(checkedAt));

  expect(likelyDoseTime(chart, '2027-01-04', at('Tue 08:00'))).toEqual(at(guess));
});

test.each([
  ['Wed 01:59', true],
  ['Wed 02:00', false],
])('a Monday that was Missed on Tuesday at 02:00 can be made good at %s: %s', (now, isOffered) => {
  const missed = missedAt(at('Tue 02:00'), { day: '2027-01-04' });

  expect(canRecordMissedDose(missed, at(now))).toBe(isOffered);
});
