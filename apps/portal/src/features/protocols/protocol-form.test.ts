import { THREE_FOOD_STEP, aFood, stepsOf } from '@smidgen/dev/samples';
import { STANDARD_PROTOCOL } from '@smidgen/core';
import { expect, test } from 'vitest';
import {
  newRule,
  newStep,
  protocolFormSchema,
  protocolValues,
  ruleFormSchema,
  stepFormSchema,
  stepValues,
} from './protocol-form';

function readStep({ dose = { text: '1', unit: 'mg' }, measure = {}, ...facts }) {
  const blank = newStep();
  const [food] = blank.foods;
  const foods = [
    { ...food, name: 'Peanut', plannedMg: dose, measure: { ...food.measure, ...measure } },
  ];
  return stepFormSchema('.').safeParse({ ...blank, foods, ...facts });
}

test.each([
  ['2,5', 'mg', 2.5],
  [' 1.386 ', 'mg', 1.386],
  ['10 mg', 'mg', 10],
  ['0.1', 'mcg', 0.0001],
  ['0,7', 'mcg', 0.0007],
  ['1386', 'mcg', 1.386],
])('a dose typed as "%s" %s is exactly %d mg', (text, unit, doseMg) => {
  expect(readStep({ dose: { text, unit } }).data.foods[0].plannedMg).toBe(doseMg);
});

test.each([
  ['', 'mg', 'Enter an amount in mg.'],
  ['1,000', 'mg', 'Is that 1 or 1000?'],
  ['25 mcg', 'mg', 'This field is in mg, not mcg.'],
  ['0.05', 'mcg', 'The smallest dose is 0.1 mcg'],
])('a dose typed as "%s" %s is refused with its cause', (text, unit, message) => {
  expect(readStep({ dose: { text, unit } }).error.issues[0].message).toContain(message);
});

test.each(['', '0', '1.5', '1e2', '14-28'])('an interval of "%s" is refused', (minDays) => {
  expect(readStep({ minDays }).error.issues[0].message).toBe(
    'Enter a whole number from 1 to 3650.',
  );
});

test.each([' 14 ', '14d', '14 Days'])('an interval typed as "%s" is 14 days', (minDays) => {
  expect(readStep({ minDays }).data.minDays).toBe(14);
});

test('an interval in weeks is refused, not read as days', () => {
  expect(readStep({ minDays: '2 weeks' }).error.issues[0].message).toBe(
    'Enter only the number, in days.',
  );
});

test('a deferral’s hours never become a reduction’s percentage', () => {
  const switched = { ...newRule(), question: 'Ill?', deferHours: '24', outcome: 'reduce' };

  expect(ruleFormSchema.safeParse(switched).error.issues[0].path).toEqual(['reducePercent']);
});

test.each(['.', ','])(
  'with the decimal mark "%s", an untouched protocol saves as it was',
  (mark) => {
    const oneFood = [0.0001, 0.0007, 0.025, 1.386, 1000].map((plannedMg) => [aFood({ plannedMg })]);
    const steps = stepsOf([...oneFood, STANDARD_PROTOCOL.steps[1].foods, THREE_FOOD_STEP.foods]);
    const protocol = {
      ...STANDARD_PROTOCOL,
      steps,
      restartRules: [{ afterDays: 2, percentOfDose: 50, doseCount: 2 }],
    };

    expect(protocolFormSchema(mark, steps).parse(protocolValues(protocol, mark))).toEqual(protocol);
  },
);

test.each([
  ['mL', '1,5', '0,05', 1.5, 0.05],
  ['mL', '2 ml', '.1', 2, 0.1],
  ['piece', '1 1/2', '½', 1.5, 0.5],
])(
  'a measure in %s typed as "%s" and "%s" is read exactly',
  (unit, typed, typedSmallest, quantity, smallestQuantity) => {
    const { data } = readStep({
      measure: { unit, quantity: typed, smallestQuantity: typedSmallest },
    });

    expect(data.foods[0].measure).toMatchObject({ unit, quantity, smallestQuantity });
  },
);

test.each([
  ['', '0.1', 'quantity', 'Enter an amount in mL.'],
  ['2 g', '0.1', 'quantity', 'This field is in mL, not g.'],
  ['1', '2', 'smallestQuantity', 'That is more than the whole quantity.'],
])(
  'a measure of "%s" mL down to "%s" is refused beside its field',
  (quantity, smallestQuantity, field, message) => {
    const { error } = readStep({ measure: { unit: 'mL', quantity, smallestQuantity } });

    expect(error.issues).toMatchObject([{ path: ['foods', 0, 'measure', field], message }]);
  },
);

test('a step can’t name one food twice', () => {
  const [step] = stepsOf([[aFood(), aFood({ id: 'other', name: 'PEANUT' })]]);

  const { error } = stepFormSchema('.').safeParse(stepValues(step, '.'));

  expect(error.issues).toMatchObject([{ path: ['foods', 1, 'name'] }]);
});

test('two restart rules can’t be for the same number of days', () => {
  const rule = { afterDays: 2, percentOfDose: 50, doseCount: 2 };
  const typed = protocolValues({ ...STANDARD_PROTOCOL, restartRules: [rule, rule] }, '.');

  const { error } = protocolFormSchema('.', []).safeParse(typed);

  expect(error.issues).toMatchObject([{ path: ['restartRules', 1, 'afterDays'] }]);
});
