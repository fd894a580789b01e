import {
  aChart,
  aMedication,
  dailyDoses,
  deferredAt,
  missedAt,
  reactionAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { subDays } from 'date-fns';
import { expect, test } from 'vitest';
import { createFormats } from '../../time';
import { visitSummaryHtml } from './visit-summary';

const at = (time) => new Date(`2027-01-${time}`);
const NOW = at('07T12:00');
const formats = createFormats({ locale: 'en-US', decimalMark: '.' });
const htmlOf = (facts) => visitSummaryHtml(aChart(facts), NOW, formats);
const textOf = (facts) =>
  htmlOf(facts)
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test('the summary names the current step', () => {
  expect(textOf({})).toContain('Step 4 · 20 mg protein · Peanut, oral');
});

test('days are counted by their status, without a today that is still due', () => {
  const entries = [
    takenAt(at('02T19:00')),
    takenAt(at('03T19:00'), { status: 'reduced', takenMg: 10 }),
    deferredAt(at('04T19:00'), 3),
    missedAt(at('05T23:00')),
    takenAt(at('06T19:00')),
  ];

  expect(textOf({ entries })).toContain('Whole log 3 of 5 1 1 1 0 0');
});

test('the counts reach back over the whole log', () => {
  expect(textOf({ entries: dailyDoses(400, at('06T19:00')) })).toContain('Whole log 400 of 400');
});

test('a reaction is given with its dose and its treatment', () => {
  const dose = takenAt(at('06T19:00'));
  const actionsDone = [
    {
      actionId: 'give',
      text: 'Gave Cetirizine 5 mg',
      medicationKind: 'antihistamine',
      doneAt: dose.deviceTime,
    },
  ];
  const reaction = reactionAt(at('06T19:22'), {
    doseEventId: dose.id,
    symptoms: ['itchy_mouth'],
    actionsDone,
  });

  expect(textOf({ entries: [dose, reaction] })).toContain(
    '22 minutes after 20 mg Mild reaction Itchy mouth Gave Cetirizine 5 mg. Settled at home',
  );
});

test('a removed reaction is left out', () => {
  expect(textOf({ entries: [removed(reactionAt(at('06T19:22')))] })).not.toContain('Mild reaction');
});

test('a list that was cut short says so', () => {
  const entries = Array.from({ length: 9 }, (_, index) => reactionAt(subDays(NOW, index)));

  expect(textOf({ entries })).toContain('4 of 9 shown');
});

test('an older severe reaction is not crowded out by mild ones', () => {
  const mild = Array.from({ length: 9 }, (_, index) => reactionAt(subDays(NOW, index)));
  const severe = reactionAt(subDays(NOW, 30), { tier: 'severe' });

  expect(textOf({ entries: [severe, ...mild] })).toContain('Severe reaction');
});

test('a hold is stated beside the step', () => {
  const entries = [reactionAt(at('06T19:22'), { tier: 'severe' })];

  expect(textOf({ entries })).toContain('Dosing is on hold.');
});

test('medications are listed with their doses', () => {
  expect(textOf({ ownMedications: [aMedication()] })).toContain(
    'Epinephrine 0.15 mg · By injection',
  );
});

test('HTML in a name stays text', () => {
  const name = '<img src=x>';

  const page = htmlOf({ patient: { name }, ownMedications: [aMedication({ name })] });

  expect(page).toContain('<h1>&lt;img src=x&gt;</h1>');
  expect(page).not.toContain('<img');
});
