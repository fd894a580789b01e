import { LONG_AGO, aChart, aClinicPlan, aMedication } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../model';
import { expiryWarning } from './expiry';
import { medicationForAction, medicationInForce, medicationsOf } from './medications';
import { addMedication } from './own-medications';

const now = new Date('2027-01-07T23:30');
const epinephrineDose = (facts) =>
  medicationInForce(medicationsOf(aChart(facts)), 'epinephrine').dose;

test('where the clinic and the family both have one of a kind, the clinic’s is in force', () => {
  const clinicPlan = aClinicPlan({ medications: [aMedication({ dose: 0.3 })] });

  expect(epinephrineDose({ clinicPlan, ownMedications: [aMedication({ dose: 0.15 })] })).toBe(0.3);
});

test('a former clinic’s medicine no longer outranks the family’s', () => {
  const clinicPlan = aClinicPlan({
    medications: [aMedication({ dose: 0.15 })],
    unlinkedAt: LONG_AGO,
  });

  expect(epinephrineDose({ clinicPlan, ownMedications: [aMedication({ dose: 0.3 })] })).toBe(0.3);
});

test('among the family’s own, the newest is in force', () => {
  const newer = aMedication({ dose: 0.3, createdAt: now.toISOString() });

  expect(epinephrineDose({ ownMedications: [aMedication({ dose: 0.15 }), newer] })).toBe(0.3);
});

test.each([
  ['2027-02-07', undefined],
  ['2027-02-06', 'expiring'],
  ['2027-01-07', 'expiring'],
  ['2027-01-06', 'expired'],
  [null, undefined],
])('on 7 January, the warning for an expiry date of %s is %s', (expiresOn, state) => {
  expect(expiryWarning(aMedication({ expiresOn }), now)?.state).toBe(state);
});

test('a medicine beyond the limit is refused', () => {
  const ownMedications = Array.from({ length: LIMITS.medicationsPerPatient }, () => aMedication());

  const decision = addMedication(aChart({ ownMedications }), aMedication(), {
    now,
    newId: () => 'id',
  });

  expect(decision.message).toMatch(/up to 20 medicines/);
});

describe('the medicine under an action', () => {
  function shownUnder(text, names, medicationId = null) {
    const medications = names.map((name) => aMedication({ id: name, name, kind: 'antihistamine' }));
    const action = { text, medicationKind: 'antihistamine', medicationId };
    return medicationForAction(action, medications)?.name;
  }

  test.each([
    ['Give the antihistamine', ['Loratadine', 'Cetirizine'], 'Loratadine'],
    ['Give cetirizine', ['Loratadine', 'Cetirizine'], 'Cetirizine'],
    ['Give cetirizine', ['Children’s Zyrtec'], 'Children’s Zyrtec'],
    ['Give cetirizine', ['Levocetirizine', 'Allergy syrup'], undefined],
    ['Give Zyrtec or Claritin', ['Benadryl', 'Loratadine'], 'Loratadine'],
    ['Give the antihistamine, not Benadryl', ['Cetirizine', 'Benadryl'], 'Cetirizine'],
  ])('"%s", with %j listed, is %s', (text, names, expected) => {
    expect(shownUnder(text, names)).toBe(expected);
  });

  test.each([
    ['Allergy syrup', 'Allergy syrup'],
    ['Loratadine', undefined],
  ])('"Give cetirizine", tied to a medicine now called %s, is %s', (name, expected) => {
    expect(shownUnder('Give cetirizine', [name], name)).toBe(expected);
  });

  test('is still the epinephrine where its words mention another drug', () => {
    const device = aMedication();
    const action = {
      text: 'Use the injector before any Benadryl',
      medicationKind: 'epinephrine',
      medicationId: null,
    };

    expect(medicationForAction(action, [device])).toBe(device);
  });
});
