import { aChart } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import {
  deletePatientFormSchema,
  findSamePatient,
  patientFormSchema,
  patientFormValues,
} from './patient-form';
import { weightText, weightUnitFor } from './weight';

const schema = patientFormSchema('2027-01-07', '.');
const filledIn = { name: 'Maya', birthDate: '2019-09-14', weight: { text: '', unit: 'kg' } };
const withWeight = (text, unit) => schema.safeParse({ ...filledIn, weight: { text, unit } });

test('a name loses its stray spaces', () => {
  expect(schema.parse({ ...filledIn, name: '  Maya \n Ellis ' }).name).toBe('Maya Ellis');
});

test.each([
  ['name', '   ', 'Enter a name.'],
  ['name', 'x'.repeat(61), 'Use at most 60 characters.'],
  ['birthDate', '', 'Choose the date of birth.'],
  ['birthDate', '2027-01-08', 'A date of birth can’t be in the future.'],
  ['birthDate', '2019-02-30', 'Choose a real date.'],
])('the %s "%s" is refused with one message for that field', (field, typed, message) => {
  const { error } = schema.safeParse({ ...filledIn, [field]: typed });

  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  ['US', 'lb'],
  ['GB', 'kg'],
  [null, 'kg'],
])('in the region %s a weight is asked for in %s', (region, unit) => {
  expect(weightUnitFor(region)).toBe(unit);
});

test.each([
  ['  ', 'kg', null],
  ['23,5', 'kg', 23.5],
  ['28', 'lb', 12.701],
  ['٢٨', 'lb', 12.701],
  [' 23.5 KG ', 'lb', 23.5],
  ['28 lbs.', 'kg', 12.701],
  ['28 pounds', 'kg', 12.701],
])('the weight "%s" in a field for %s is %s kg', (text, unit, weightKg) => {
  expect(withWeight(text, unit).data.weightKg).toBe(weightKg);
});

test.each([
  ['1', 'kg', 'Enter a weight from 2 to 300 kg.'],
  ['2300', 'lb', 'Enter a weight from 5 to 660 lb.'],
  ['3 st', 'lb', 'This field is in lb, not st.'],
])('the weight "%s" in a field for %s is refused', (text, unit, message) => {
  expect(withWeight(text, unit).error.issues).toMatchObject([
    { path: ['weight', 'text'], message },
  ]);
});

test('a weight in pounds reads back as it was typed', () => {
  const saved = withWeight('28.5', 'lb').data;

  expect(patientFormValues(saved, 'lb', ',').weight.text).toBe('28,5');
});

test('a weight is given in both units', () => {
  expect(weightText(12.701, '.')).toBe('12.7\u00a0kg (28\u00a0lb)');
});

test.each([
  ['zoe  ELLIS', '2019-09-14', true],
  ['Zoë Ellis', '2019-09-15', false],
  ['Mia Ellis', '2019-09-14', false],
])('%s, born on %s, is the Zoë Ellis on the account: %s', (name, birthDate, isSame) => {
  const { patient } = aChart({ patient: { name: 'Zoë Ellis', birthDate: '2019-09-14' } });

  expect(findSamePatient({ name, birthDate }, [patient]) === patient).toBe(isSame);
});

test.each([
  ['Maya', ' maya ', true],
  ['Zoë', 'ZOE', true],
  ["D'Arcy", 'D’Arcy', true],
  ['Ana Sofia', 'Ana', false],
  ['Maya', '', false],
])('to delete %s, typing "%s" is enough: %s', (name, typedName, isEnough) => {
  expect(deletePatientFormSchema([name]).safeParse({ typedName }).success).toBe(isEnough);
});
