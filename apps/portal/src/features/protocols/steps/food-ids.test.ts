import { DEFAULT_FOOD_ID } from '@smidgen/core';
import { aFood, stepsOf } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { withSharedFoodIds } from './food-ids';

const egg = (id) => aFood({ id, name: 'Egg' });
const idsOf = (steps) => steps.map(({ foods }) => foods.map(({ id }) => id));

test('a food that was typed on each step is one food', () => {
  expect(idsOf(withSharedFoodIds(stepsOf([[egg('a')], [egg('b')]]), []))).toEqual([['a'], ['a']]);
});

test('a saved food keeps its id when it is added to an earlier step', () => {
  const saved = stepsOf([[egg('saved')]]);

  const steps = withSharedFoodIds(stepsOf([[egg('new')], [egg('saved')]]), saved);

  expect(idsOf(steps)).toEqual([['saved'], ['saved']]);
});

test('a food keeps its id when its spelling is mended', () => {
  const saved = stepsOf([[aFood({ id: 'saved', name: 'Paenut' })]]);

  expect(idsOf(withSharedFoodIds(stepsOf([[aFood({ id: 'saved' })]]), saved))).toEqual([['saved']]);
});

test('a new protocol’s peanut is the standard protocol’s food', () => {
  expect(idsOf(withSharedFoodIds(stepsOf([[aFood({ id: 'new' })]]), []))).toEqual([
    [DEFAULT_FOOD_ID],
  ]);
});
