import {
  CASHEW_MILK,
  EGG_POWDER,
  PEANUT_PUFFS,
  THREE_FOOD_STEP,
  aFood,
  aMeasure,
  anAmount,
  plain,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { plannedAmount, plannedAmounts } from './food-amount';
import { createFoodFormats } from './food-formats';
import { reducedAmount } from './reduced-dose';

const formats = createFoodFormats('.');
const measured = (...measure) => aFood({ measure: aMeasure(...measure) });
const CAPSULE = aFood({ measure: { kind: 'text', text: '1 capsule' } });

test.each([
  ['2 mL of mix B', measured(2, 'mL', 'mix B')],
  ['1½ pieces', measured(1.5, 'piece')],
  ['⅓ piece', measured(0.333333, 'piece')],
  ['0.3 piece', measured(0.3, 'piece')],
  ['3 peanut puffs', PEANUT_PUFFS],
  ['1/16 tsp of peanut butter', measured(0.0625, 'tsp', 'peanut butter')],
  ['1 drop of vial C', measured(1, 'drop', 'vial C')],
  ['40 mg of powder', measured(40, 'mg_powder')],
  ['40 mg of peanut flour', measured(40, 'mg_powder', 'peanut flour')],
  ['1 capsule', CAPSULE],
  ['', aFood()],
])('a full dose is measured as "%s"', (text, food) => {
  expect(plain(formats.measure(plannedAmount(food)))).toBe(text);
});

test('a text measure never shows beside another amount', () => {
  expect(formats.measure(anAmount(10, CAPSULE))).toBe('');
});

test('a quantity follows the decimal mark', () => {
  expect(plain(createFoodFormats(',').quantity(plannedAmount(CASHEW_MILK)))).toBe('1,5 mL');
});

test.each([
  ['figure', measured(2, 'mL', 'mix B'), '2', 'mL of mix B'],
  ['figure', aFood({ plannedMg: 0.025 }), '25', 'mcg protein'],
  ['rowFigure', EGG_POWDER, '0.5\u00a0g', 'egg powder'],
  ['rowFigure', PEANUT_PUFFS, '3', 'peanut puffs'],
  ['rowFigure', aFood(), '20\u00a0mg', 'protein'],
])('%s splits an amount into $2 and $3', (format, food, number, unit) => {
  expect(formats[format](plannedAmount(food))).toEqual({ number, unit });
});

test.each([
  ['protein', plannedAmount(aFood()), 'Peanut · 20 mg protein'],
  ['foods', [plannedAmount(aFood())], 'Peanut 20 mg'],
  ['dose', [plannedAmount(aFood())], '20 mg'],
  ['dose', plannedAmounts(THREE_FOOD_STEP), 'Peanut 240 mg, Cashew 25 mg and Egg 400 mg'],
  ['reduction', [reducedAmount(CASHEW_MILK, 50)], 'Reduce to 12.5 mg'],
])('%s reads $2', (format, amounts, text) => {
  expect(plain(formats[format](amounts))).toBe(text);
});

test('a food that was left out comes last, so that its "no" is not read with another', () => {
  const amounts = [
    anAmount(240, PEANUT_PUFFS),
    anAmount(0, CASHEW_MILK),
    anAmount(400, EGG_POWDER),
  ];

  expect(plain(formats.foods(amounts))).toBe('Peanut 240 mg, Egg 400 mg and no Cashew');
});

test('a list of foods never breaks between a food and its amount', () => {
  const pieces = formats.foods(plannedAmounts(THREE_FOOD_STEP)).split(' ');

  expect(pieces.map(plain)).toEqual(['Peanut 240 mg,', 'Cashew 25 mg', 'and', 'Egg 400 mg']);
});

test.each([
  ['1½ peanut puffs', PEANUT_PUFFS, 50],
  ['1 piece (peanut puffs), rounded down', PEANUT_PUFFS, 60],
  ['0.7 mL of cashew milk, rounded down', CASHEW_MILK, 50],
  [
    'Peanut 10 mg can’t be measured this way: call the clinic, or skip today',
    measured(1, 'piece', '', 1),
    50,
  ],
  ['', CAPSULE, 50],
])('a reduced dose is measured as "%s"', (text, food, percent) => {
  expect(plain(formats.reducedMeasure(reducedAmount(food, percent)))).toBe(text);
});
