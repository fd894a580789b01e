import { aChart } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { deletePatientFormSchema, patientFormSchema, patientFormValues } from './patient-form';

const schema = patientFormSchema('2027-01-07', '.');
const filledIn = { name: 'Maya', birthDate: '2019-09-14', weightKg: '' };

test('a name loses its stray spaces', () => {
  expect(schema.parse({ ...filledIn, name: '  Maya \n Ellis ' }).name).toBe('Maya Ellis');
});

test.each([
  ['', null],
  ['  ', null],
  ['23', 23],
  ['23,5', 23.5],
  [' 23.5 KG ', 23.5],
])('the weight "%s" is read as %s', (weightKg, expected) => {
  expect(schema.parse({ ...filledIn, weightKg }).weightKg).toBe(expected);
});

test.each([
  ['name', '   ', 'Enter a name.'],
  ['name', 'x'.repeat(61), 'Use at most 60 characters.'],
  ['birthDate', '', 'Choose the date of birth.'],
  ['birthDate', '2027-01-08', 'A date of birth can’t be in the future.'],
  ['birthDate', '2019-02-30', 'Choose a real date.'],
  ['weightKg', '50 lb', 'This field is in kg, not lb.'],
  ['weightKg', '1', 'Enter a weight from 2 to 300 kg.'],
  ['weightKg', '2300', 'Enter a weight from 2 to 300 kg.'],
])('the %s "%s" is refused with one message for that field', (field, typed, message) => {
  const { error } = schema.safeParse({ ...filledIn, [field]: typed });

  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

test('a stored weight comes back unchanged from a form with a decimal comma', () => {
  const values = patientFormValues(aChart({ patient: { weightKg: 12.345 } }).patient, ',');

  expect(patientFormSchema('2027-01-07', ',').parse(values).weightKg).toBe(12.345);
});

test.each([
  ['Maya Ellis', ' maya ', true],
  ['Maya Ellis', 'Maya Ellis', true],
  ['Zoë', 'ZOE', true],
  ["D'Arcy", 'D’Arcy', true],
  ['Maya Ellis', 'May', false],
  ['Maya Ellis', '', false],
])('to delete %s, typing "%s" is enough: %s', (name, typedName, isEnough) => {
  const { patient } = aChart({ patient: { name } });

  expect(deletePatientFormSchema(patient).safeParse({ typedName }).success).toBe(isEnough);
});
