import { aFood, aProtocol, stepsOf } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { sideBySide } from './side-by-side';

const ladder = (name, dosesMg) => stepsOf(dosesMg.map((plannedMg) => [aFood({ name, plannedMg })]));
const dosesOf = ({ steps }) => steps.map(({ foods }) => foods.map(({ plannedMg }) => plannedMg));

function beside(steps, addedSteps, placement = {}) {
  const added = aProtocol({ steps: addedSteps });
  return sideBySide(steps, { added, fromStepId: 'step-1', besideStepId: 'step-1', ...placement });
}

test('a food that runs out of steps stays at its last amount', () => {
  const result = beside(ladder('Peanut', [3, 6]), ladder('Egg', [10, 20, 40]));

  expect(dosesOf(result)).toEqual([
    [3, 10],
    [6, 20],
    [6, 40],
  ]);
});

test('a food can join at a later step, part of the way up its own ladder', () => {
  const placement = { fromStepId: 'step-2', besideStepId: 'step-3' };

  const result = beside(ladder('Peanut', [3, 6, 12]), ladder('Egg', [10, 20]), placement);

  expect(dosesOf(result)).toEqual([[3], [6], [12, 20]]);
});

test('a shared step keeps the longer interval', () => {
  const eggSteps = ladder('Egg', [10]).map((step) => ({ ...step, minDays: 28 }));

  expect(beside(ladder('Peanut', [3]), eggSteps).steps).toMatchObject([{ minDays: 28 }]);
});

test('a food that the steps already have is refused', () => {
  expect(beside(ladder('Peanut', [3]), ladder('peanut', [10])).message).toBe(
    'These steps already have peanut.',
  );
});
