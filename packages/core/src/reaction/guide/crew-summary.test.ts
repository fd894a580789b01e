import {
  THREE_FOOD_STEP,
  US_FORMATS,
  aChart,
  aClinicPlan,
  aThreeFoodProtocol,
  entryBaseAt,
  extraDoseAt,
  plain,
  reactionAt,
  stepChangedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { crewSummary } from './crew-summary';
import { startReaction } from './open-reaction';

const at = (time) => new Date(`2027-01-07T${time}`);
const now = at('19:30');

function linesFor(chart) {
  const sections = crewSummary(chart, startReaction({ now, newId: () => 'id' }), US_FORMATS, now);
  return sections.flatMap(({ lines }) => lines).map(plain);
}

test.each([
  ['2020-01-07', 23, '7 years old, 23 kg (50.7 lb)'],
  ['2020-01-08', 22.5, '6 years old, 22.5 kg (49.6 lb)'],
  ['2025-07-01', null, '18 months old, weight not recorded'],
])('a child born on %s who weighs %s is "%s"', (birthDate, weightKg, line) => {
  expect(linesFor(aChart({ patient: { birthDate, weightKg } }))).toContain(line);
});

test('the crew hears that the dose was spat out', () => {
  const dose = takenAt(at('19:00'));
  const answer = { kind: 'dose_outcome', doseId: dose.id, outcome: 'spat_out' };
  const entries = [dose, { ...entryBaseAt(at('19:01')), ...answer }];

  expect(linesFor(aChart({ entries }))).toContain('Not all of it was eaten');
});

test('the crew hears of an extra dose given after the day’s dose', () => {
  const extra = extraDoseAt(at('19:10'));

  expect(linesFor(aChart({ entries: [takenAt(at('08:00')), extra] }))).toContain(
    'An extra dose, 7:10 PM',
  );
});

test('the crew hears of an up-dose given after the day’s dose', () => {
  const dose = takenAt(at('08:00'));
  const upDose = stepChangedAt(at('16:00'), { author: 'family' });

  expect(linesFor(aChart({ entries: [dose, upDose] }))).toContain('An up-dose of 40 mg, 4:00 PM');
});

test('the crew hears of both doses where each parent gave one', () => {
  const entries = [takenAt(at('18:00')), takenAt(at('19:00'))];

  expect(linesFor(aChart({ entries }))).toContain('Another dose of 20 mg, 6:00 PM');
});

test('when symptoms are back, the crew hears of the epinephrine that was given before', () => {
  const doneAt = at('18:42').toISOString();
  const actionsDone = [{ text: 'Gave epinephrine', medicationKind: 'epinephrine', doneAt }];

  expect(linesFor(aChart({ entries: [reactionAt(at('18:40'), { actionsDone })] }))).toContain(
    'Gave epinephrine, 6:42 PM',
  );
});

test('the crew hears of every food, also one that was left out', () => {
  const clinicPlan = aClinicPlan({ protocol: aThreeFoodProtocol() });
  const entries = [takenAt(at('19:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } })];

  expect(linesFor(aChart({ clinicPlan, entries })).slice(2, 6)).toEqual([
    'In treatment for allergy to Peanut, Cashew and Egg',
    'Peanut, 240 mg of protein',
    'Cashew, 25 mg of protein',
    'Egg, left out',
  ]);
});
