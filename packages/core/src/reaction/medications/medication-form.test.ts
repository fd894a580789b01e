import { expect, test } from 'vitest';
import { medicationFormSchema, withMedicationKind } from './medication-form';

const INJECTOR = {
  kind: 'epinephrine',
  name: 'Injector',
  dose: '0.15',
  unit: 'mg',
  route: 'injection',
  strength: '',
  expiresOn: null,
};
const SYRUP = { kind: 'antihistamine', dose: '5', unit: 'mL', route: 'oral', strength: '1 mg/mL' };

const parse = (typed) => medicationFormSchema('.').safeParse({ ...INJECTOR, ...typed });
const faultyFields = (typed) => parse(typed).error.issues.map(({ path }) => path[0]);

test.each([
  [{ dose: '0,15' }, 0.15],
  [{ dose: ' .3 mg ' }, 0.3],
  [{ dose: '150', unit: 'mcg' }, 150],
  [{ dose: '2', route: 'nasal' }, 2],
  [{ ...SYRUP, dose: '2.5 ML' }, 2.5],
])('%j is a dose of %d', (typed, dose) => {
  expect(parse(typed).data.dose).toBe(dose);
});

test.each(['', '0', '-1', '0.15 mL', 'one'])('a dose of %j is refused at its field', (dose) => {
  expect(faultyFields({ dose })).toEqual(['dose']);
});

test.each(['15', '3', '1.5'])('an injector of %s mg is taken for a slip', (dose) => {
  expect(parse({ dose }).error.issues[0].message).toMatch(/more than the largest device/);
});

test.each([
  [{ dose: '0.15', unit: 'mcg' }, 'dose'],
  [{ dose: '0.015' }, 'dose'],
  [{ dose: '0.3', route: 'nasal' }, 'dose'],
  [{ dose: '3', unit: 'mL', strength: '1 mg/mL' }, 'unit'],
  [{ route: 'oral' }, 'route'],
  [{ ...SYRUP, route: 'injection' }, 'route'],
])('no label says %j, so it is refused at its %s', (typed, field) => {
  expect(faultyFields(typed)).toEqual([field]);
});

test.each([
  ['a syrup', { ...INJECTOR, ...SYRUP }, { kind: 'epinephrine', unit: 'mg', route: 'injection' }],
  ['an injector', INJECTOR, { kind: 'antihistamine', unit: 'mL', route: 'oral' }],
])('when %s changes kind, the unit and route follow and the dose is cleared', (_, typed, form) => {
  expect(withMedicationKind(typed, form.kind)).toMatchObject({ ...form, dose: '' });
});

test.each(['mL', 'drop'])('a liquid measured by the %s needs its strength', (unit) => {
  expect(faultyFields({ ...SYRUP, unit, strength: ' ' })).toEqual(['strength']);
});

test('a strength typed before the unit changed to tablets is dropped', () => {
  expect(parse({ ...SYRUP, unit: 'tablet' }).data.strength).toBe('');
});

test('every fault shows at once', () => {
  const typed = { ...SYRUP, name: '', dose: '', strength: '' };

  expect(faultyFields(typed)).toEqual(['name', 'dose', 'strength']);
});
