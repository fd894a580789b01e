import { aChart, aReminder, at, contextAt, saved } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { instantOf } from '../../time';
import { enabledReminders, listedReminders, removeReminder, saveReminder } from './reminders';

const context = contextAt(at('Thu 15:00'));
const evening = aReminder('19:00');
const chart = aChart({ reminders: [evening] });
const twelve = Array.from({ length: 12 }, (_, index) => aReminder(`${10 + index}:00`));

test('a moved reminder takes the place of the old one, and is active from now', () => {
  const decision = saveReminder(chart, { ...evening, timeOfDay: '08:00' }, context);

  expect(saved(chart, decision).reminders).toMatchObject([
    { id: evening.id, timeOfDay: '08:00', activeFrom: instantOf(context.now) },
  ]);
});

test('a second reminder at the same time is refused', () => {
  const decision = saveReminder(chart, { timeOfDay: '19:00', enabled: true }, context);

  expect(decision).toMatchObject({ ok: false, field: 'timeOfDay' });
});

test('a thirteenth reminder is refused', () => {
  const input = { timeOfDay: '08:00', enabled: true };

  expect(saveReminder(aChart({ reminders: twelve }), input, context).message).toContain('most 12');
});

test('one of twelve reminders can still be switched off', () => {
  const input = { ...twelve[0], enabled: false };

  expect(saveReminder(aChart({ reminders: twelve }), input, context).ok).toBe(true);
});

test('a deleted reminder leaves the list', () => {
  expect(listedReminders(saved(chart, removeReminder(chart, evening.id, context)))).toEqual([]);
});

test('the enabled reminders come earliest first', () => {
  const reminders = [evening, aReminder('12:00', { enabled: false }), aReminder('08:00')];

  expect(enabledReminders(aChart({ reminders }))).toMatchObject([
    { timeOfDay: '08:00' },
    { timeOfDay: '19:00' },
  ]);
});

const addedOnTwoPhones = aChart({ reminders: [evening, aReminder('19:00')] });

test('a time that two phones both added is listed once', () => {
  expect(listedReminders(addedOnTwoPhones)).toHaveLength(1);
});

test.each([
  ['switched off', { enabled: false }, []],
  ['moved', { timeOfDay: '18:00' }, [{ timeOfDay: '18:00' }]],
])('such a reminder can be %s', (_, change, left) => {
  const decision = saveReminder(addedOnTwoPhones, { ...evening, ...change }, context);

  expect(enabledReminders(saved(addedOnTwoPhones, decision))).toMatchObject(left);
});

test('such a reminder can be deleted', () => {
  const decision = removeReminder(addedOnTwoPhones, evening.id, context);

  expect(listedReminders(saved(addedOnTwoPhones, decision))).toEqual([]);
});
