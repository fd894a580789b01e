import { expect, test } from 'vitest';
import { KNOWN_FOOD_NAMES, foodDrawing } from './foods';

const bowl = foodDrawing('Sesame');

test.each(KNOWN_FOOD_NAMES)('%s has a picture other than the bowl', (name) => {
  expect(foodDrawing(name)).not.toBe(bowl);
});

test.each(['milk', 'MILK', ' Milk '])('“%s” gets the picture of Milk', (name) => {
  expect(foodDrawing(name)).toBe(foodDrawing('Milk'));
});

test.each(['cashew milk', 'Buckwheat', 'Eggplant', 'Peanut and egg', ''])(
  '“%s” gets the bowl',
  (name) => {
    expect(foodDrawing(name)).toBe(bowl);
  },
);
