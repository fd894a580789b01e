import {
  aChart,
  at,
  dailyDoses,
  deferredAt,
  doseOutcomeAt,
  extraDoseAt,
  missedAt,
  pausedAt,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { dayStatuses } from './day-status';
import { todayStatus } from './today';

const MONDAY = '2027-01-04';
const missed = missedAt(at('Tue 12:00'));
const weekToMonday = dailyDoses(7, at('Mon 08:00'));

test.each([
  ['nothing', [], 'due'],
  ['a Missed entry', [missed], 'missed'],
  ['a deferral after Missed', [missed, deferredAt(at('Tue 13:00'))], 'deferred'],
  ['a deferral that has ended', [deferredAt(at('Tue 13:00'), 3)], 'due'],
  ['a dose after Missed', [missed, takenAt(at('Tue 18:00'))], 'taken'],
  ['a dose after a deferral', [deferredAt(at('Tue 16:00'), 3), takenAt(at('Tue 19:00'))], 'taken'],
  ['a reduced dose', [takenAt(at('Tue 18:00'), { status: 'reduced' })], 'reduced'],
  ['yesterday’s deferral still running', [deferredAt(at('Mon 21:00'))], 'deferred'],
  ['a hold', [reactionAt(at('Mon 09:00'), { tier: 'moderate' })], 'held'],
  ['a pause', [pausedAt(at('Tue 09:00'))], 'paused'],
])('a day with %s has the status that outranks the rest', (_, entries, status) => {
  const chart = aChart({ entries: [...weekToMonday, ...entries] });

  expect(todayStatus(chart, at('Tue 20:00'))).toBe(status);
});

test.each([
  ['fine', 'taken'],
  ['spat_out', 'partial'],
])('a dose answered with %s makes its day %s', (answer, status) => {
  const dose = takenAt(at('Mon 18:00'));
  const chart = aChart({ entries: [dose, doseOutcomeAt(at('Mon 18:05'), dose, answer)] });

  expect(dayStatuses(chart, at('Mon 20:00'))(MONDAY)).toBe(status);
  expect(todayStatus(chart, at('Mon 20:00'))).toBe(status);
});

test('a deadline in the small hours makes the day before Missed and leaves today Due', () => {
  const entries = [missedAt(at('Tue 01:30'), { day: MONDAY })];

  const statusOn = dayStatuses(aChart({ addedAt: at('Mon 08:00'), entries }), at('Tue 01:30'));

  expect([statusOn(MONDAY), statusOn('2027-01-05')]).toEqual(['missed', 'due']);
});

test('a dose on Monday night in Los Angeles is still Monday’s in New York', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 22:00', 'America/Los_Angeles'))] });

  const statusOn = dayStatuses(chart, at('Tue 19:00'));

  expect([statusOn(MONDAY), statusOn('2027-01-05')]).toEqual(['taken', 'due']);
});

test('a day is not Missed once the phone learns that the clinic had paused it', () => {
  const chart = aChart({ entries: [...weekToMonday, pausedAt(at('Tue 09:00')), missed] });

  expect(dayStatuses(chart, at('Wed 09:00'))('2027-01-05')).toBe('held');
});

test.each(['Tue 22:00', 'Wed 09:00'])('a day with only an extra dose says so at %s', (time) => {
  const givenAnyway = extraDoseAt(at('Tue 19:00'));
  const chart = aChart({ entries: [deferredAt(at('Mon 21:00')), givenAnyway] });

  expect(dayStatuses(chart, at(time))('2027-01-05')).toBe('extra');
});

test.each([
  ['Tue 19:00', 'deferred'],
  ['Tue 20:30', 'due'],
  ['Wed 09:00', 'deferred'],
])('at %s, a Tuesday with a deferral until 20:00 is %s', (time, status) => {
  const chart = aChart({ entries: [...weekToMonday, deferredAt(at('Tue 17:00'), 3)] });

  expect(dayStatuses(chart, at(time))('2027-01-05')).toBe(status);
});

test('today is not Due while part of the log can’t be read', () => {
  const chart = aChart({ entries: weekToMonday, phone: { logUnreadable: true } });

  expect(todayStatus(chart, at('Tue 09:00'))).toBe('log_unreadable');
});

test('a day before the patient was added has no status', () => {
  expect(dayStatuses(aChart({ addedAt: at('Tue 09:00') }), at('Tue 10:00'))(MONDAY)).toBe('none');
});
