import {
  aChart,
  aClinicPlan,
  aFood,
  aProtocol,
  at,
  aThreeFoodProtocol,
  contextAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { changeStepSchema } from './order-schemas';
import { chartAfter } from './outlook';
import { changeStep, editPlan } from './plan-changes';

const context = contextAt(at('Thu 11:00'));
const onThreeFoods = aChart({ clinicPlan: aClinicPlan({ protocol: aThreeFoodProtocol() }) });
const sesame = (plannedMg) => aFood({ id: 'sesame', name: 'Sesame', plannedMg });

function decideStep(choice) {
  const order = { version: 1, stepId: 'step-5', fromMg: [240, 25, 400], ...choice };
  return changeStep(onThreeFoods, changeStepSchema.parse(order), context);
}

const planAfter = (choice) => chartAfter(onThreeFoods, decideStep(choice).changes).clinicPlan;

function ladderMg({ protocol }, foodId) {
  return protocol.steps.map(({ foods }) => foods.find(({ id }) => id === foodId)?.plannedMg ?? 0);
}

test('a kept food skips none of its amounts, and a step is added for its last', () => {
  const plan = planAfter({ keptFoodIds: ['cashew'], toMg: [320, 25, 600] });

  expect(ladderMg(plan, 'cashew')).toEqual([10, 15, 20, 25, 25, 40, 50]);
  expect(ladderMg(plan, 'egg')).toEqual([160, 240, 320, 400, 600, 800, 800]);
});

test('a food can be kept while the others step down', () => {
  const plan = planAfter({ stepId: 'step-3', keptFoodIds: ['cashew'], toMg: [200, 25, 320] });

  expect(ladderMg(plan, 'cashew')).toEqual([10, 15, 25, 40, 50, 50]);
});

test('a dropped food does not come back on a later step', () => {
  const plan = planAfter({ droppedFoodIds: ['egg'], toMg: [320, 40] });

  expect(ladderMg(plan, 'egg')).toEqual([160, 240, 320, 400, 0, 0]);
});

test('an added food brings its later amounts, and its count of days starts today', () => {
  const plan = planAfter({
    stepId: 'step-4',
    addedLadders: [[sesame(1), sesame(2)]],
    toMg: [240, 25, 400, 1],
  });

  expect(ladderMg(plan, 'sesame')).toEqual([0, 0, 0, 1, 2, 2]);
  expect(plan.foodAddedOn).toEqual({ sesame: '2027-01-07' });
});

test.each([
  [{ droppedFoodIds: ['food-1', 'cashew', 'egg'] }, 'Keep at least one food'],
  [{ addedLadders: ['a', 'b', 'c'].map((id) => [aFood({ id })]) }, 'at most 5 foods'],
  [{ keptFoodIds: ['egg'] }, 'The doses that you confirmed'],
])('a step change with %j is refused', (choice, message) => {
  expect(decideStep({ toMg: [320, 40, 600], ...choice }).message).toContain(message);
});

function chartAfterEditing(editFoods) {
  const chart = aChart({ clinicPlan: aClinicPlan() });
  const steps = aProtocol().steps.map((step) => ({ ...step, foods: editFoods(step.foods) }));
  const { changes } = editPlan(chart, { version: 1, protocol: aProtocol({ steps }) }, context);
  return chartAfter(chart, changes);
}

test('mending a food’s spelling keeps the step’s count, and logs no step change', () => {
  const chart = chartAfterEditing((foods) => foods.map((food) => ({ ...food, name: 'Peanuts' })));

  expect(chart).toMatchObject({ clinicPlan: { stepSince: '2026-12-29' }, entries: [] });
});

test('a food that is added in the protocol editor starts its count today', () => {
  const chart = chartAfterEditing((foods) => [...foods, sesame(1)]);

  expect(chart.clinicPlan.foodAddedOn).toEqual({ sesame: '2027-01-07' });
});
