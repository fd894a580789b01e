import { CASHEW_MILK, PEANUT_PUFFS, aFood, aMeasure } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { plannedAmount, reducedAmount } from '../../amounts';
import { amountField, amountFieldsSchema, refillFields } from './dose-form';

const typed = (food, text) => ({ ...amountField(plannedAmount(food), '.'), text });
const read = (...fields) => amountFieldsSchema('.').safeParse(fields);
const inMix = (plannedMg, mL, name) => aFood({ plannedMg, measure: aMeasure(mL, 'mL', name) });

test.each([
  ['0.75 mL', CASHEW_MILK, { quantity: 0.75, mg: 12.5 }],
  ['0,7', CASHEW_MILK, { quantity: 0.7, mg: 11.7 }],
  ['1 1/2', PEANUT_PUFFS, { quantity: 1.5, mg: 120 }],
  ['3', inMix(1.386, 3, 'vial C'), { quantity: 3, mg: 1.386 }],
  ['12.5', aFood({ plannedMg: 0.025 }), { quantity: null, mg: 0.0125 }],
])('"%s" reads as $2', (text, food, amount) => {
  expect(read(typed(food, text)).data).toMatchObject([amount]);
});

test.each([
  ['12.5 mg', 'This field is in mL, not mg.'],
  ['0', 'The amount must be more than zero.'],
  ['9999', 'The amount can be at most 50000 mg.'],
])('"%s" is refused beside its field', (text, message) => {
  expect(read(typed(CASHEW_MILK, text)).error.issues).toMatchObject([
    { path: [0, 'text'], message },
  ]);
});

test('0 leaves out one of several foods', () => {
  expect(read(typed(PEANUT_PUFFS, '3'), typed(CASHEW_MILK, '0')).data).toMatchObject([
    { mg: 240 },
    { mg: 0 },
  ]);
});

test('a reduction that can’t be measured is typed in mg', () => {
  const food = aFood({ plannedMg: 80, measure: aMeasure(1, 'piece', '', 1) });

  expect(amountField(reducedAmount(food, 50), '.')).toMatchObject({ text: '40', unit: 'mg' });
});

test.each([
  ['an untouched amount follows it', '2', inMix(12, 1.2, 'mix B'), '1.2'],
  ['a typed amount stays', '0.5', inMix(12, 1.2, 'mix B'), '0.5'],
  ['a quantity typed for another mix does not', '0.5', inMix(12, 6, 'mix A'), '6'],
])('when the advice changes, %s', (_, text, earlierFood, refilled) => {
  const food = inMix(20, 2, 'mix B');
  const advised = [plannedAmount(earlierFood)];

  expect(refillFields([typed(food, text)], advised, '.')).toMatchObject([{ text: refilled }]);
});
