import { TZDate } from '@date-fns/tz';
import {
  THEO,
  aChart,
  aReminder,
  at,
  deferredAt,
  entryBaseAt,
  pausedAt,
  reactionAt,
  sampleId,
  takenAt,
} from '@smidgen/dev/samples';
import { format } from 'date-fns';
import { expect, test } from 'vitest';
import { plannedNotifications } from './notifications';

function remindedAt(time, facts = {}) {
  return aChart({ addedAt: at('Mon 07:00'), reminders: [aReminder(time)], ...facts });
}

function timetable(charts, now) {
  return plannedNotifications(charts, now).map((it) => `${format(it.at, 'EEE HH:mm')} ${it.kind}`);
}

function wordsAt(chart, time) {
  return plannedNotifications([chart], at('Mon 23:58')).find((it) => +it.at === +at(time));
}

const newYork = (...fields) => new TZDate(...fields, 'America/New_York');

test('after a dose, three days are booked and the hold that would follow is not', () => {
  const chart = remindedAt('19:00', { entries: [takenAt(at('Mon 18:55'))] });

  expect(timetable([chart], at('Mon 18:56'))).toEqual([
    'Tue 19:00 reminder',
    'Tue 23:00 missed',
    'Wed 19:00 reminder',
    'Wed 23:00 missed',
    'Thu 19:00 reminder',
    'Thu 23:00 missed',
  ]);
});

test('one patient’s dose leaves the other’s notifications for today', () => {
  const maya = remindedAt('19:00', { entries: [takenAt(at('Mon 18:55'))] });
  const theo = remindedAt('19:00', { patient: THEO });

  const today = plannedNotifications([maya, theo], at('Mon 18:56')).filter(
    (it) => it.at < at('Tue 00:00'),
  );

  expect(today.map(({ title }) => title)).toEqual([
    'Time for Theo’s dose',
    'No dose was logged for Theo',
  ]);
});

test('yesterday’s alert is still booked just after midnight', () => {
  expect(timetable([remindedAt('21:30')], at('Tue 00:10'))[0]).toBe('Tue 01:30 missed');
});

test('a dose just after midnight stops yesterday’s alert', () => {
  const chart = remindedAt('21:30', { entries: [takenAt(at('Tue 00:20'))] });

  expect(timetable([chart], at('Tue 00:21'))[0]).toBe('Wed 21:30 reminder');
});

test.each([
  ['a hold', { entries: [reactionAt(at('Mon 08:00'), { tier: 'moderate' })] }],
  ['a pause', { entries: [pausedAt(at('Mon 08:00'))] }],
  ['a lock', { unlockedSince: null }],
  ['a log that can’t be read', { logUnreadable: true }],
])('nothing is booked in %s', (_, facts) => {
  expect(timetable([remindedAt('19:00', facts)], at('Mon 09:00'))).toEqual([]);
});

test('a deferral silences the reminders in it, and its end is marked', () => {
  const chart = remindedAt('19:00', { entries: [deferredAt(at('Mon 19:05'))] });

  expect(timetable([chart], at('Mon 19:06'))[0]).toBe('Tue 19:05 deferral_end');
});

test('the end of a deferral is not marked at night', () => {
  const chart = remindedAt('19:00', { entries: [deferredAt(at('Mon 19:05'), 3)] });

  expect(timetable([chart], at('Mon 19:06'))[0]).toBe('Tue 19:00 reminder');
});

test('after two empty days the reminder says to contact the allergist', () => {
  const chart = remindedAt('19:00', { entries: [takenAt(at('Mon 19:00'))] });

  expect(wordsAt(chart, 'Thu 19:00').title).toBe('Contact your allergist before next dose');
});

test('a reminder under 12 hours after a dose says to wait', () => {
  const chart = remindedAt('08:00', { entries: [takenAt(at('Mon 23:55'))] });

  expect(wordsAt(chart, 'Tue 08:00').title).toBe('Maya’s dose needs to wait');
});

test('a deadline under 12 hours after last night’s dose still alerts, and says to look first', () => {
  const chart = remindedAt('07:00', { entries: [takenAt(at('Mon 23:30'))] });

  expect(wordsAt(chart, 'Tue 11:00').body).toMatch(/^Open Smidgen before any dose/);
});

test('no alert says that nothing was logged just after a dose given in a deferral', () => {
  const givenAnyway = { ...entryBaseAt(at('Tue 17:00')), kind: 'extra_dose' };
  const chart = remindedAt('19:00', { entries: [deferredAt(at('Mon 18:00')), givenAnyway] });

  expect(timetable([chart], at('Tue 17:01'))).not.toContain('Tue 23:00 missed');
});

test('a missed-dose alert gives the first name and warns against bedtime and doubling', () => {
  const patient = { name: 'Maya Ellis' };
  const chart = remindedAt('19:00', { patient, entries: [takenAt(at('Mon 19:00'))] });

  expect(wordsAt(chart, 'Tue 23:00')).toMatchObject({
    title: 'No dose was logged for Maya',
    body: 'Don’t give it near bedtime, and never double up.',
  });
});

test('the soonest 60 are kept for all patients together', () => {
  const charts = Array.from({ length: 20 }, () =>
    remindedAt('19:00', { patient: { id: sampleId() } }),
  );

  const booked = timetable(charts, at('Mon 09:00'));

  expect([booked.length, booked.at(-1)]).toEqual([60, 'Tue 19:00 reminder']);
});

test('a 19:00 reminder stays at 19:00 over a clock change, 23 hours after the one before', () => {
  const now = newYork(2027, 2, 13, 9);

  const [first, second] = plannedNotifications([remindedAt('19:00', { addedAt: now })], now).filter(
    ({ kind }) => kind === 'reminder',
  );

  expect([first.at.getHours(), (second.at - first.at) / 3_600_000]).toEqual([19, 23]);
});

test.each([
  ['02:30', newYork(2027, 2, 13, 20), 'Sun 03:30 reminder'],
  ['01:30', newYork(2027, 10, 6, 20), 'Sun 01:30 reminder'],
])('a %s reminder fires once on the night of a clock change', (time, now, expected) => {
  const booked = timetable([remindedAt(time, { addedAt: now })], now);

  expect(booked.filter((line) => /^Sun .* reminder/.test(line))).toEqual([expected]);
});
