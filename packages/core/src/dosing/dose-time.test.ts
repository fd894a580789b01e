import { aChart, aReminder, at } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { likelyDoseTime } from './dose-time';

test.each([
  ['its last reminder', ['08:00', '19:30'], 'Tue 08:00', 'Mon 19:30'],
  ['dinner, with no reminder', [], 'Tue 08:00', 'Mon 18:00'],
  ['now, while the reminder is still to come', ['19:30'], 'Mon 12:00', 'Mon 12:00'],
  ['23 hours back, where the reminder is too long ago', ['08:00'], 'Tue 10:00', 'Mon 11:00'],
  ['its last minute, rather than the next day', ['21:30'], 'Tue 23:30', 'Mon 23:59'],
])('the guess for Monday’s unlogged dose is %s', (_, times, now, guess) => {
  const chart = aChart({ reminders: times.map((time) => aReminder(time)) });

  expect(likelyDoseTime(chart, '2027-01-04', at(now))).toEqual(at(guess));
});
