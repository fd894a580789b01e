import {
  aChart,
  aClinicPlan,
  aStepCopy,
  at,
  deferredAt,
  doseOutcomeAt,
  reactionAt,
  reducedAt,
  removed,
  takenAt,
  visitAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { stepReadiness } from './readiness';

/** The step began on Monday, and the log is complete until Friday begins. */
function readinessOf(entries, plan = {}) {
  const chart = aChart({ clinicPlan: aClinicPlan({ stepSince: '2027-01-04', ...plan }), entries });
  return stepReadiness(chart, { firstOpenDay: '2027-01-08' });
}

const dose = takenAt(at('Tue 19:00'));

test.each([
  ['a full dose', [dose], { fullDoses: 1, smallerDoses: 0, daysWithNoDose: 3 }],
  ['a reduced dose', [reducedAt(at('Tue 19:00'))], { fullDoses: 0, smallerDoses: 1 }],
  [
    'a dose that was spat out',
    [dose, doseOutcomeAt(at('Tue 19:05'), dose, 'spat_out')],
    { fullDoses: 0, smallerDoses: 1 },
  ],
  [
    'a dose of a higher step',
    [takenAt(at('Tue 19:00'), { step: aStepCopy(5, { plannedMg: 40 }) })],
    { fullDoses: 0, largerDoses: 1, smallerDoses: 0 },
  ],
  [
    'a dose with a food that the step has dropped',
    [{ ...dose, foods: [...dose.foods, { ...dose.foods[0], id: 'egg' }] }],
    { fullDoses: 0, largerDoses: 1 },
  ],
  ['two doses in a day', [dose, takenAt(at('Tue 20:00'))], { fullDoses: 1, daysWithNoDose: 3 }],
  ['a deleted dose', [removed(dose)], { fullDoses: 0, daysWithNoDose: 4 }],
  ['a deferred day', [deferredAt(at('Tue 19:00'))], { daysWithNoDose: 4 }],
  [
    'the first day’s dose of the step before',
    [takenAt(at('Mon 08:00'), { step: aStepCopy(3, { plannedMg: 12 }) })],
    { fullDoses: 0, smallerDoses: 0, daysWithNoDose: 3 },
  ],
  [
    'two reactions to one dose',
    [dose, reactionAt(at('Tue 19:20')), reactionAt(at('Tue 21:00'), { tier: 'moderate' })],
    { dosesWithSymptoms: 1, worstLevel: 'moderate' },
  ],
  [
    'a reaction two days after the dose',
    [dose, reactionAt(at('Thu 19:00'))],
    { dosesWithSymptoms: 0, worstLevel: null },
  ],
  [
    'a reaction at a visit',
    [dose, visitAt(at('Tue 19:00'), { outcome: 'reacted', doseId: dose.id })],
    { dosesWithSymptoms: 1, worstLevel: 'at_clinic' },
  ],
])('readiness after %s', (_case, entries, counts) => {
  expect(readinessOf(entries)).toMatchObject(counts);
});

test('the last step has no number of doses to reach', () => {
  expect(readinessOf([], { stepId: 'step-11' }).dosesNeeded).toBeNull();
});
