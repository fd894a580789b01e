import {
  aChart,
  aClinicPlan,
  aReminder,
  aStandardPlan,
  at,
  deferredAt,
  contextAt,
  pausedAt,
  reactionAt,
  removed,
  saved,
  takenAt,
  unlinkedAt,
  withHoldCleared,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { instantOf } from '../../time';
import { acknowledgeMissedDays } from '../blocks/clearances';
import { weekStatuses } from '../status/day-status';
import { recordMissedDays } from './record-missed';
import { doseGate } from '../blocks/dose-blocks';

const mondayDose = takenAt(at('Mon 08:00'));

function dosedOnMonday(times, facts = {}) {
  const entries = [mondayDose, ...(facts.entries ?? [])];
  return aChart({ reminders: times.map((time) => aReminder(time)), ...facts, entries });
}

const newMissedEntries = (chart, now) =>
  recordMissedDays(chart, now).changes.map(({ data }) => data);
const opened = (chart, time) => saved(chart, recordMissedDays(chart, at(time)));
const missedDays = (chart, time) => newMissedEntries(chart, at(time)).map(({ day }) => day);

test.each([
  [['19:00'], 'Tue 22:59', 'Tue 23:00'],
  [['08:00', '19:00'], 'Tue 22:59', 'Tue 23:00'],
  [['21:30'], 'Wed 01:29', 'Wed 01:30'],
  [[], 'Tue 23:59', 'Wed 00:00'],
])('with reminders %j, Tuesday turns Missed between %s and %s', (times, before, deadline) => {
  expect(missedDays(dosedOnMonday(times), before)).toEqual([]);
  expect(missedDays(dosedOnMonday(times), deadline)).toEqual(['2027-01-05']);
});

test('a reminder that is off sets no deadline', () => {
  const chart = dosedOnMonday([], { reminders: [aReminder('08:00', { enabled: false })] });

  expect(missedDays(chart, 'Tue 23:59')).toEqual([]);
});

test('a reminder made at 15:00 for 08:00 leaves that day’s deadline at midnight', () => {
  const reminders = [aReminder('08:00', { activeFrom: instantOf(at('Tue 15:00')) })];

  const missed = newMissedEntries(dosedOnMonday([], { reminders }), at('Wed 13:00'));

  expect(missed.map(({ deviceTime }) => deviceTime)).toEqual(
    [at('Wed 00:00'), at('Wed 12:00')].map(instantOf),
  );
});

test('the day on which the patient was added has no midnight deadline', () => {
  expect(missedDays(aChart({ addedAt: at('Mon 21:00') }), 'Tue 09:00')).toEqual([]);
});

test('a dose just past midnight leaves the day before Missed', () => {
  const chart = dosedOnMonday(['21:30'], { entries: [takenAt(at('Wed 00:20'))] });

  expect(missedDays(chart, 'Wed 01:30')).toEqual(['2027-01-05']);
});

test.each([
  ['has a deferral that has ended', { entries: [deferredAt(at('Tue 16:00'), 3)] }],
  ['is still under a deferral', { entries: [deferredAt(at('Mon 23:30'))] }],
  ['is on hold', { entries: [reactionAt(at('Mon 09:00'), { tier: 'moderate' })] }],
  ['is paused', { entries: [pausedAt(at('Tue 09:00'))] }],
  ['is held after a restore', { phone: { restoreChanges: ['plan'] } }],
  ['was held after a restore', { phone: { restoreHoldEndedAt: instantOf(at('Wed 08:00')) } }],
  ['is locked', { unlockedSince: null }],
  ['was locked', { unlockedSince: instantOf(at('Wed 08:00')) }],
])('a day that %s is not Missed', (_, facts) => {
  expect(missedDays(dosedOnMonday(['19:00'], facts), 'Wed 09:00')).toEqual([]);
});

test('a day is Missed if the day before’s deferral ended ahead of its deadline', () => {
  const chart = dosedOnMonday(['19:00'], { entries: [deferredAt(at('Tue 18:00'))] });

  expect(missedDays(chart, 'Wed 23:00')).toEqual(['2027-01-06']);
});

test('a later change of reminder does not turn an excused day Missed', () => {
  const reminders = [aReminder('09:00', { activeFrom: instantOf(at('Thu 07:00')) })];
  const chart = dosedOnMonday([], { reminders, entries: [deferredAt(at('Tue 21:00'))] });

  expect(missedDays(chart, 'Thu 07:01')).toEqual([]);
});

test('the days between an unlink and a new plan are not Missed, and the next one is', () => {
  const unlink = unlinkedAt(at('Tue 09:00'));
  const clinicPlan = aClinicPlan({ unlinkedAt: unlink.deviceTime });
  const pickedAt = instantOf(at('Thu 09:00'));
  const standardPlan = aStandardPlan({ followsLinkId: clinicPlan.linkId, pickedAt });
  const chart = dosedOnMonday(['19:00'], { clinicPlan, standardPlan, entries: [unlink] });

  expect(missedDays(chart, 'Thu 23:00')).toEqual(['2027-01-07']);
});

test('three days deferred for illness are not Missed', () => {
  const entries = ['Tue 08:00', 'Wed 08:00', 'Thu 08:00'].map((time) => deferredAt(at(time)));

  expect(missedDays(dosedOnMonday(['19:00'], { entries }), 'Sat 09:00')).toEqual([]);
});

test('a day whose dose was deleted is Missed', () => {
  const chart = dosedOnMonday(['19:00'], { entries: [removed(takenAt(at('Tue 19:00')))] });

  expect(missedDays(chart, 'Wed 09:00')).toEqual(['2027-01-05']);
});

test('two phones give a Missed day the same id', () => {
  const [first] = newMissedEntries(dosedOnMonday(['19:00']), at('Tue 23:00'));
  const [second] = newMissedEntries(dosedOnMonday(['19:00']), at('Wed 09:00', 'Europe/London'));

  expect(second.id).toBe(first.id);
});

test('last dose Monday, next opened Thursday: two Missed days block the dose', () => {
  const chart = opened(dosedOnMonday(['19:00']), 'Thu 09:00');

  expect(doseGate(chart, at('Thu 09:00'))).toEqual({
    kind: 'contact_allergist',
    missedDays: ['2027-01-05', '2027-01-06'],
  });
});

test('acknowledging two Missed days opens the gate', () => {
  const blocked = opened(dosedOnMonday(['19:00']), 'Thu 09:00');

  const chart = saved(blocked, acknowledgeMissedDays(blocked, contextAt(at('Thu 09:01'))));

  expect(doseGate(chart, at('Thu 09:01')).kind).toBe('open');
});

test('two Missed days outrank a deferral', () => {
  const chart = dosedOnMonday(['19:00'], { entries: [deferredAt(at('Thu 08:00'))] });

  expect(doseGate(opened(chart, 'Thu 09:00'), at('Thu 09:00')).kind).toBe('contact_allergist');
});

test('Missed days with a dose between them block nothing', () => {
  const chart = dosedOnMonday(['19:00'], { entries: [takenAt(at('Wed 19:00'))] });

  expect(doseGate(opened(chart, 'Fri 09:00'), at('Fri 09:00')).kind).toBe('open');
});

test.each([[['19:00']], [['21:30']], [[]]])(
  'with reminders %j, a long absence gives three Missed days and no more',
  (times) => {
    const days = ['2027-01-05', '2027-01-06', '2027-01-07'];

    expect(missedDays(dosedOnMonday(times), 'Sun 09:00')).toEqual(days);
  },
);

test('last dose Monday, next opened Friday: on hold', () => {
  const chart = opened(dosedOnMonday(['19:00']), 'Fri 09:00');

  expect(doseGate(chart, at('Fri 09:00')).kind).toBe('on_hold');
});

test('a hold’s clearance is the acknowledgement as well', () => {
  const held = opened(dosedOnMonday(['19:00']), 'Fri 09:00');

  const chart = withHoldCleared(held, at('Fri 09:05'));

  expect(doseGate(chart, at('Fri 09:05')).kind).toBe('open');
});

test('a clock set days ahead and back again leaves no block', () => {
  const chart = opened(dosedOnMonday(['19:00']), 'Fri 12:00');

  expect(doseGate(chart, at('Tue 12:00')).kind).toBe('open');
});

test('a clock set days ahead and back again shows no Missed day', () => {
  const chart = opened(dosedOnMonday(['19:00']), 'Fri 12:00');

  expect(weekStatuses(chart, at('Tue 12:00')).map(({ status }) => status)).not.toContain('missed');
});
