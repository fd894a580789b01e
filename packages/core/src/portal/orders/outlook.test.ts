import {
  aChart,
  aClinicPlan,
  aProtocol,
  aStepCopy,
  aThreeFoodProtocol,
  at,
  deferredAt,
  takenAt,
  visitAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { dosingOutlook, foodsNotInLastDose, reactedDoseWithinStep } from './outlook';

const NOW = at('Thu 12:00');

test.each([
  [12, true],
  [20, true],
  [40, false],
])('a reaction at the clinic to %i mg is within a step of 20 mg: %s', (plannedMg, isWithin) => {
  const dose = takenAt(at('Thu 10:00'), { place: 'clinic', step: aStepCopy(4, { plannedMg }) });
  const visit = visitAt(at('Thu 10:00'), { outcome: 'reacted', doseId: dose.id });
  const chart = aChart({ clinicPlan: aClinicPlan(), entries: [dose, visit] });

  expect(reactedDoseWithinStep(chart, NOW)).toEqual(isWithin ? dose : null);
});

test.each([
  ['no dose', [], ['Peanut', 'Cashew', 'Egg']],
  ['a dose of peanut alone', [takenAt(at('Wed 19:00'))], ['Cashew', 'Egg']],
])('after %s, the foods still to start are $2', (_case, entries, names) => {
  const chart = aChart({ clinicPlan: aClinicPlan({ protocol: aThreeFoodProtocol() }), entries });

  expect(foodsNotInLastDose(chart, NOW).map(({ name }) => name)).toEqual(names);
});

function outlookInDeferral(hours: number) {
  const restartRules = [{ afterDays: 2, percentOfDose: 50, doseCount: 2 }];
  const clinicPlan = aClinicPlan({ protocol: aProtocol({ restartRules }) });
  const entries = [takenAt(at('Wed 19:00')), deferredAt(at('Thu 09:00'), hours)];
  return dosingOutlook(aChart({ clinicPlan, entries }), NOW);
}

test('the dose after a deferral follows the restart rule that its empty days bring', () => {
  expect(outlookInDeferral(48).advice.amounts[0].mg).toBe(10);
});

test('a deferral that ends in a hold promises no next dose', () => {
  expect(outlookInDeferral(96).isStopped).toBe(true);
});
