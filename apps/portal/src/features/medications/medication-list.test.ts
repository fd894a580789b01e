import { medicationInForce } from '@smidgen/core';
import { expect, test } from 'vitest';
import { isSuperseded, withMedicationAdded } from './medication-list';

const OUTGROWN = { id: 'outgrown', kind: 'epinephrine', dose: 0.15 };
const PRESCRIBED = { id: 'prescribed', kind: 'epinephrine', dose: 0.3 };

test('the Reaction Guide names an added injector, not the outgrown one', () => {
  const medications = withMedicationAdded([OUTGROWN], PRESCRIBED);

  expect(medicationInForce(medications, 'epinephrine')).toBe(PRESCRIBED);
});

test('a medication that is saved again after a lost answer is listed once', () => {
  expect(withMedicationAdded([PRESCRIBED], PRESCRIBED)).toEqual([PRESCRIBED]);
});

test('of two injectors, only the older is superseded', () => {
  const medications = [PRESCRIBED, OUTGROWN];

  expect(medications.filter((it) => isSuperseded(it, medications))).toEqual([OUTGROWN]);
});
