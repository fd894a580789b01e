import { TZDate } from '@date-fns/tz';
import {
  aChart,
  at,
  byMonth,
  dailyDoses,
  deferredAt,
  missedAt,
  pausedAt,
  resumedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { currentStreak } from './current-streak';

const streakOf = (entries, now) => currentStreak(byMonth(aChart({ entries })), now);

const weekToMonday = dailyDoses(7, at('Mon 08:00'));
const missed = missedAt(at('Tue 12:00'));
const illDays = ['Tue 08:00', 'Wed 08:00', 'Thu 08:00'].map((time) => deferredAt(at(time)));
const longPause = [pausedAt(at('Mon 12:00')), resumedAt(at('Sat 12:00')), takenAt(at('Sat 18:00'))];

test.each([
  ['waits for today’s dose', [], 'Tue 09:00', 7],
  ['ends at a Missed day', [missed], 'Tue 13:00', 0],
  ['holds when a late dose outranks Missed', [missed, takenAt(at('Tue 18:00'))], 'Tue 19:00', 8],
  ['is kept through deferred days and the hold after them', illDays, 'Sun 09:00', 7],
  ['is kept through a deferral of several days', [deferredAt(at('Tue 08:00'), 48)], 'Thu 09:00', 7],
  ['goes on after a pause', longPause, 'Sat 19:00', 8],
])('the streak %s', (_, entries, time, days) => {
  expect(streakOf([...weekToMonday, ...entries], at(time))).toBe(days);
});

test('the streak holds over a clock change', () => {
  const sunday = new TZDate(2027, 2, 14, 19, 0, 'America/New_York');

  expect(streakOf(dailyDoses(2, sunday), sunday)).toBe(2);
});
