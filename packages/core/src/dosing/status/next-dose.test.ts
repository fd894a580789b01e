import {
  aChart,
  aReminder,
  at,
  deferredAt,
  nextVisitSetAt,
  pausedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { nextDose } from './next-dose';

const reminders = [aReminder('19:00')];
const appointment = { day: '2027-01-08', timeOfDay: '10:00' };
const dosed = [takenAt(at('Thu 08:00'))];

test.each([
  ['today’s reminder', { reminders }, { kind: 'at', time: at('Thu 19:00') }],
  ['today, with no reminder', {}, { kind: 'today' }],
  [
    'tomorrow’s reminder after a dose',
    { reminders, entries: dosed },
    { kind: 'at', time: at('Fri 19:00') },
  ],
  ['tomorrow, after a dose and with no reminder', { entries: dosed }, { kind: 'tomorrow' }],
  [
    'the end of a deferral',
    { entries: [deferredAt(at('Thu 11:00'))] },
    { kind: 'at', time: at('Fri 11:00') },
  ],
  [
    'tomorrow, after a dose and a deferral that ends today',
    { entries: [...dosed, deferredAt(at('Thu 11:00'), 3)] },
    { kind: 'tomorrow' },
  ],
  ['unknown in a pause', { reminders, entries: [pausedAt(at('Thu 09:00'))] }, { kind: 'on_hold' }],
  [
    'on the day that a pause ends',
    { entries: [{ ...pausedAt(at('Thu 09:00')), resumesOn: '2027-01-12' }] },
    { kind: 'on_day', day: '2027-01-12' },
  ],
  [
    'at tomorrow’s visit, and not at its reminder',
    { reminders, entries: [...dosed, nextVisitSetAt(at('Thu 09:00'), appointment)] },
    { kind: 'at_visit', appointment },
  ],
  [
    'unknown where a deferral runs into a hold',
    { entries: [deferredAt(at('Thu 11:00'), 120)] },
    { kind: 'on_hold' },
  ],
])('the next dose is %s', (_, facts, expected) => {
  expect(nextDose(aChart(facts), at('Thu 12:00'))).toEqual(expected);
});
