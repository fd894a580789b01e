import {
  ILLNESS_HALVES,
  THREE_FOOD_STEP,
  US_FORMATS,
  aMeasure,
  aStepCopy,
  actionDoneAt,
  deferredAt,
  doseOutcomeAt,
  lowerDoseAt,
  missedAt,
  nextVisitSetAt,
  pausedAt,
  plain,
  reactionAt,
  removed,
  skippedAt,
  stepChangedAt,
  takenAt,
  visitAt,
  visitCancelledAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { describeEntry } from './describe-entry';
import { entryFlags } from './entry-flags';
import { authorOf } from './entry-words';
import { loneItem } from '../log-items';

const TIME = new Date('2027-01-07T19:00');
const words = (entry) => describeEntry(entry, US_FORMATS);
const flagsOf = (entry) => entryFlags(loneItem(entry)).map(({ label }) => label);
const done = (text, medicationKind = null) => actionDoneAt(TIME, { text, medicationKind });

test.each([
  ['20 mg taken', 'good', takenAt(TIME)],
  ['25 mcg taken', 'good', takenAt(TIME, { takenMg: 0.025 })],
  ['Deferred for 1 hour', 'caution', deferredAt(TIME, 1)],
  ['Missed', 'danger', missedAt(TIME)],
  ['Mild reaction', 'caution', reactionAt(TIME)],
  ['Itchy mouth', 'caution', reactionAt(TIME, { symptoms: ['itchy_mouth'] })],
  ['20 mg at the clinic', 'clinic', takenAt(TIME, { place: 'clinic' })],
  ['3 foods taken', 'good', takenAt(TIME, { step: THREE_FOOD_STEP })],
  ['Moderate reaction', 'warning', reactionAt(TIME, { tier: 'moderate' })],
  ['Severe reaction', 'danger', reactionAt(TIME, { tier: 'severe' })],
  ['Dosing paused', 'warning', pausedAt(TIME)],
])('an entry reads "%s" in the tone "%s"', (title, tone, entry) => {
  expect([plain(words(entry).title), words(entry).tone]).toEqual([title, tone]);
});

test.each([
  ['Skipped for the day', 'Ran out', skippedAt(TIME, 'ran_out')],
  ['How the dose went', 'Ate about half', doseOutcomeAt(TIME, takenAt(TIME), 'ate_half')],
  ['Lower dose ordered', '50% for 2 doses, then the full dose', lowerDoseAt(TIME)],
  ['Lower dose ended', '', lowerDoseAt(TIME, [])],
  ['Clinic visit', 'No dose given', visitAt(TIME, { outcome: 'not_dosed', watchedMinutes: null })],
  [
    'Next visit set',
    'Jan 12, 2027 at 10:00 AM',
    nextVisitSetAt(TIME, { day: '2027-01-12', timeOfDay: '10:00' }),
  ],
  ['No visit planned', '', nextVisitSetAt(TIME, null)],
  ['Visit did not happen', '', visitCancelledAt(TIME)],
])('an entry reads "%s", and then "%s"', (title, summary, entry) => {
  expect([words(entry).title, words(entry).summary.join()].map(plain)).toEqual([title, summary]);
});

test('a measured dose gives both figures', () => {
  const step = aStepCopy(4, { measure: aMeasure(2, 'mL', 'mix B', 0.1) });

  const { title, summary } = words(takenAt(TIME, { step }));

  expect([title, ...summary].map(plain)).toEqual(['20 mg taken', '2 mL of mix B']);
});

test('a partly given dose says which foods fell short', () => {
  const dose = takenAt(TIME, { step: THREE_FOOD_STEP, takenMg: { cashew: 12.5, egg: 0 } });

  expect(words(dose)).toMatchObject({
    title: 'Partly given',
    details: ['Cashew given in part', 'Egg left out'],
  });
});

test('a dose of several foods gives each a line, with both figures', () => {
  expect(words(takenAt(TIME, { step: THREE_FOOD_STEP })).summary.map(plain)).toEqual([
    'Peanut 240 mg (3 pieces)',
    'Cashew 25 mg (1.5 mL)',
    'Egg 400 mg (0.5 g)',
  ]);
});

test.each([
  ['Dad', takenAt(TIME, { authorName: 'Dad' })],
  ['Family', takenAt(TIME)],
  ['Clinic', pausedAt(TIME)],
  ['Smidgen', missedAt(TIME, { authorName: 'Dad' })],
])('an entry is by %s', (author, entry) => {
  expect(authorOf(entry)).toBe(author);
});

test('a reduced dose gives the planned amount and its reason', () => {
  const dose = takenAt(TIME, { status: 'reduced', takenMg: 10, reasons: [ILLNESS_HALVES] });

  const { summary, details } = words(dose);

  expect([...summary, ...details].map(plain)).toEqual([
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
  const from = aStepCopy(11, { plannedMg: 300 });
  const change = stepChangedAt(TIME, { from, to: { ...from, number: null } });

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
