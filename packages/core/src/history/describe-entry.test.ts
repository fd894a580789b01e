import {
  ILLNESS_HALVES,
  deferredAt,
  entryBaseAt,
  missedAt,
  pausedAt,
  reactionAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { createFormats } from '../time';
import { describeEntry } from './describe-entry';
import { entryFlags } from './entry-flags';

const TIME = new Date('2027-01-07T19:00');
const formats = createFormats({ locale: 'en-US', decimalMark: '.' });
const words = (entry) => describeEntry(entry, formats);
const plain = (text) => text.replaceAll('\u00a0', ' ');
const flagsOf = (entry) =>
  entryFlags({ entry, sharesDayWithDose: false }).map(({ label }) => label);
const done = (text, medicationKind = null) => ({
  actionId: 'step',
  text,
  medicationKind,
  doneAt: TIME.toISOString(),
});

test.each([
  ['20 mg taken', 'good', takenAt(TIME)],
  ['25 mcg taken', 'good', takenAt(TIME, { takenMg: 0.025 })],
  ['Deferred for 1 hour', 'caution', deferredAt(TIME, 1)],
  ['Missed', 'danger', missedAt(TIME)],
  ['Mild reaction', 'caution', reactionAt(TIME)],
  ['Moderate reaction', 'warning', reactionAt(TIME, { tier: 'moderate' })],
  ['Severe reaction', 'danger', reactionAt(TIME, { tier: 'severe' })],
  ['Dosing paused', 'warning', pausedAt(TIME)],
])('an entry reads "%s" in the tone "%s"', (title, tone, entry) => {
  expect([plain(words(entry).title), words(entry).tone]).toEqual([title, tone]);
});

test('a reduced dose gives the planned amount and its reason', () => {
  const dose = takenAt(TIME, { status: 'reduced', takenMg: 10, reasons: [ILLNESS_HALVES] });

  const { summary, details } = words(dose);

  expect([summary, ...details].map(plain)).toEqual([
    'Reduced from 20 mg',
    'Illness or fever: reduce 50%',
  ]);
});

test('a reaction gives its symptoms, its medicines and its outcome', () => {
  const actionsDone = [done('Stay with Maya'), done('Gave Cetirizine 5 mg', 'antihistamine')];

  const { details } = words(reactionAt(TIME, { symptoms: ['itchy_mouth'], actionsDone }));

  expect(details).toEqual(['Itchy mouth', 'Gave Cetirizine 5 mg', 'Settled at home']);
});

test('a change of step gives both steps', () => {
  const from = { number: 11, food: 'Peanut', plannedMg: 300, route: 'oral' };
  const change = { ...entryBaseAt(TIME), kind: 'step_change', from, to: { ...from, number: null } };

  expect(words(change).details.map(plain)).toEqual([
    'To Maintenance, Peanut 300 mg',
    'From Step 11, Peanut 300 mg',
  ]);
});

test.each([
  ['More than advised', takenAt(TIME, { flags: ['above_advised'] })],
  ['No safety check', takenAt(TIME, { flags: ['unchecked'] })],
  ['Epinephrine used', reactionAt(TIME, { actionsDone: [done('Gave it', 'epinephrine')] })],
  ['Edited', takenAt(TIME, { editedAt: TIME.toISOString() })],
  ['Removed', removed(takenAt(TIME))],
])('an entry is flagged "%s"', (label, entry) => {
  expect(flagsOf(entry)).toEqual([label]);
});
