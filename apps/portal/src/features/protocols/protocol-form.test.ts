import { STANDARD_PROTOCOL } from '@smidgen/core';
import { expect, test } from 'vitest';
import {
  newRule,
  newStep,
  protocolFormSchema,
  protocolValues,
  ruleFormSchema,
  stepFormSchema,
} from './protocol-form';

function readStep(facts, decimalMark = '.') {
  const step = { ...newStep(), food: 'Peanut', doseMg: { text: '1', unit: 'mg' }, ...facts };
  return stepFormSchema(decimalMark).safeParse(step);
}

test.each([
  ['2,5', 'mg', 2.5],
  [' 1.386 ', 'mg', 1.386],
  ['10 mg', 'mg', 10],
  ['0.1', 'mcg', 0.0001],
  ['0,7', 'mcg', 0.0007],
  ['1386', 'mcg', 1.386],
])('a dose typed as "%s" %s is exactly %d mg', (text, unit, doseMg) => {
  expect(readStep({ doseMg: { text, unit } }).data.doseMg).toBe(doseMg);
});

test.each([
  ['', 'mg', 'Enter an amount in mg.'],
  ['1,000', 'mg', 'Is that 1 or 1000?'],
  ['25 mcg', 'mg', 'This field is in mg, not mcg.'],
  ['0.05', 'mcg', 'The smallest dose is 0.1 mcg'],
])('a dose typed as "%s" %s is refused with its cause', (text, unit, message) => {
  expect(readStep({ doseMg: { text, unit } }).error.issues[0].message).toContain(message);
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
    const steps = [0.0001, 0.0007, 0.025, 1.386, 1000].map((doseMg, index) => ({
      ...STANDARD_PROTOCOL.steps[index],
      doseMg,
    }));
    const protocol = { ...STANDARD_PROTOCOL, steps };

    expect(protocolFormSchema(mark).parse(protocolValues(protocol, mark))).toEqual(protocol);
  },
);
