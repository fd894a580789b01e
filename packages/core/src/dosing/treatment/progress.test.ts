import {
  aChart,
  aClinicPlan,
  aStandardPlan,
  aStepCopy,
  aThreeFoodProtocol,
  at,
  takenAt,
} from '@smidgen/dev/samples';
import { subDays } from 'date-fns/subDays';
import { expect, test } from 'vitest';
import { activeTreatment } from './active-treatment';
import { treatmentProgress } from './progress';

const now = at('Thu 18:30');
const doseOnStep = (number, plannedMg, daysAgo) =>
  takenAt(subDays(now, daysAgo), { step: aStepCopy(number, { plannedMg }) });
const climb = [doseOnStep(1, 3, 62), doseOnStep(2, 6, 40), doseOnStep(3, 12, 20)];

function progressOf(facts) {
  const chart = aChart(facts);
  return treatmentProgress(chart, activeTreatment(chart), now);
}

test('the rise is measured from the first dose in the log', () => {
  expect(progressOf({ entries: climb }).rise).toEqual({ fromMg: 3, toMg: 20, days: 62 });
});

test('a dose dated long before the patient was added is not the start', () => {
  const entries = [doseOnStep(1, 3, 9000), ...climb];

  expect(progressOf({ entries, addedAt: subDays(now, 62) }).since).toBe('2026-11-06');
});

test('several foods have no one rise', () => {
  const clinicPlan = aClinicPlan({ protocol: aThreeFoodProtocol() });

  expect(progressOf({ entries: climb, clinicPlan }).rise).toBeNull();
});

test.each([
  ['has a dose on each', climb, true],
  ['began on a later step', climb.slice(1), false],
])('where the log %s, the earlier steps count as done: %s', (_, entries, areDone) => {
  expect(progressOf({ entries }).areEarlierStepsLogged).toBe(areDone);
});

test('a patient who began on step 1 has no step behind them', () => {
  expect(
    progressOf({ standardPlan: aStandardPlan({ stepId: 'standard-1' }) }).earlierSteps,
  ).toEqual([]);
});
