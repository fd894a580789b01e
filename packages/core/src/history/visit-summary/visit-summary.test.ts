import {
  THREE_FOOD_STEP,
  US_FORMATS,
  aChart,
  aClinicPlan,
  aFood,
  aThreeFoodProtocol,
  doseOutcomeAt,
  mildReactionTo,
  visitAt,
  aMedication,
  dailyDoses,
  deferredAt,
  missedAt,
  pausedAt,
  reactionAt,
  reducedAt,
  removed,
  resumedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { addMinutes, subDays } from 'date-fns';
import { expect, test } from 'vitest';
import { visitSummaryHtml } from './visit-summary';

const at = (time) => new Date(`2027-01-${time}`);
const NOW = at('07T12:00');
const htmlOf = (facts, lastSyncAt?) =>
  visitSummaryHtml(aChart(facts), NOW, US_FORMATS, lastSyncAt ? 'clinic' : 'family', lastSyncAt);
const textOf = (facts, lastSyncAt?) =>
  htmlOf(facts, lastSyncAt)
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test('the summary names each food of the step, with both figures', () => {
  const text = textOf({ clinicPlan: aClinicPlan({ protocol: aThreeFoodProtocol() }) });

  expect(text).toMatch(
    /Step 4 .*Peanut · 240 mg protein · 3 peanut puffs.*Cashew · 25 mg protein · 1.5 mL.*Egg · 400 mg/,
  );
});

test('a partly given dose is listed with the food that was left out', () => {
  const dose = takenAt(at('06T19:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } });

  expect(textOf({ entries: [dose] })).toContain('Jan 6, 2027 Partly given Egg left out');
});

const FIVE_FOODS = ['Peanut', 'Cashew', 'Hazelnut', 'Cow’s milk', 'Egg white'].map((name, index) =>
  aFood({ id: `food-${index}`, name }),
);
const fiveFoodDoses = () =>
  [5, 4, 3, 2, 1].map((daysAgo) =>
    reducedAt(subDays(NOW, daysAgo), { step: { number: 1, foods: FIVE_FOODS } }),
  );

test('rows of five foods are all listed while the page has room', () => {
  expect(textOf({ entries: fiveFoodDoses() }).match(/5 foods, reduced/g)).toHaveLength(5);
});

test('on a full page, changed doses give way to reactions, and their list says so', () => {
  const doses = fiveFoodDoses();
  const reactions = doses.map(({ id, deviceTime }) =>
    reactionAt(addMinutes(deviceTime, 22), { doseEventId: id }),
  );
  const ownMedications = Array.from({ length: 5 }, () => aMedication());

  expect(textOf({ entries: [...doses, ...reactions], ownMedications })).toMatch(
    /their treatment 4 of 5 shown .* changed doses [1-4] of 5 shown/,
  );
});

test.each([
  ['claims no hold', /Step 4 Day 10/],
  ['does not count them', /Whole log 3 of 3 0 0 0 0 0 0 0/],
  ['marks them as unknown', /✓ ✓ ✓ \? \? \? \? \? /],
])('after days with no sync, the clinic’s summary %s', (_claim, expected) => {
  const entries = dailyDoses(3, at('02T19:00'));

  expect(textOf({ entries }, entries.at(-1).deviceTime)).toMatch(expected);
});

test('a pause is listed with its end', () => {
  const entries = [pausedAt(at('04T09:00')), resumedAt(at('06T09:00'))];

  expect(textOf({ entries })).toContain('Jan 6, 2027 Dosing resumed Jan 4, 2027 Dosing paused');
});

test('a dose that was spat out is listed', () => {
  const dose = takenAt(at('06T19:00'));
  const entries = [dose, doseOutcomeAt(at('06T19:05'), dose, 'spat_out')];

  expect(textOf({ entries })).toContain('Jan 6, 2027 20 mg given Spat it out');
});

test('a visit is listed with its dose', () => {
  const dose = takenAt(at('06T10:00'), { place: 'clinic', author: 'clinic' });
  const entries = [dose, visitAt(at('06T10:00'), { doseId: dose.id })];

  expect(textOf({ entries })).toContain('20 mg at the clinic Watched 1 hour, tolerated');
});

test('days are counted by their status, without a today that is still due', () => {
  const entries = [
    takenAt(at('02T19:00')),
    takenAt(at('03T19:00'), { status: 'reduced', takenMg: 10 }),
    deferredAt(at('04T19:00'), 3),
    missedAt(at('05T23:00')),
    takenAt(at('06T19:00')),
  ];

  expect(textOf({ entries })).toContain('Whole log 3 of 5 1 0 0 1 1 0 0');
});

test('a second missed day counts on that same day', () => {
  const entries = [takenAt(at('05T07:00')), missedAt(at('06T11:00')), missedAt(at('07T11:00'))];

  expect(textOf({ entries })).toContain('Whole log 1 of 3 0 0 0 0 2 0 0');
});

test('a reaction at the clinic is listed among the reactions', () => {
  const dose = takenAt(at('06T10:00'), { place: 'clinic', author: 'clinic' });
  const entries = [dose, visitAt(at('06T10:00'), { doseId: dose.id, outcome: 'reacted' })];

  expect(textOf({ entries })).toMatch(/their treatment .* reacted to the dose After 20 mg/);
});

test('the counts reach back over the whole log', () => {
  expect(textOf({ entries: dailyDoses(400, at('06T19:00')) })).toContain('Whole log 400 of 400');
});

test('a reaction is given with its dose and its treatment', () => {
  const dose = takenAt(at('06T19:00'));

  expect(textOf({ entries: [dose, mildReactionTo(dose)] })).toContain(
    'Mild reaction Itchy mouth Began 22 minutes after 20 mg Gave Cetirizine 5 mg. Settled at home',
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

test('a medicine that is named for its kind says it once', () => {
  const text = textOf({ ownMedications: [aMedication({ name: 'Epinephrine' })] });

  expect(text.match(/Epinephrine/g)).toHaveLength(1);
});

test('medications are listed with their doses and kinds', () => {
  expect(textOf({ ownMedications: [aMedication({ name: 'Auto-injector' })] })).toContain(
    'Epinephrine: Auto-injector 0.15 mg · By injection',
  );
});

test('HTML in a name stays text', () => {
  const name = '<img src=x>';

  const page = htmlOf({ patient: { name }, ownMedications: [aMedication({ name })] });

  expect(page).toContain('<h1>&lt;img src=x&gt;</h1>');
  expect(page).not.toContain('<img');
});
