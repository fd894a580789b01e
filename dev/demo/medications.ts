import { dayOf, medicationSchema, shiftDay, type Medication } from '@smidgen/core';
import { aMedication } from '../samples';

/** An injector of the given strength, and an antihistamine. */
export function prescriptions(epinephrineMg: number, now: Date): Medication[] {
  const injector = aMedication({
    name: 'Auto-injector',
    dose: epinephrineMg,
    expiresOn: shiftDay(dayOf(now), 240),
  });
  const antihistamine = aMedication({
    kind: 'antihistamine',
    name: 'Cetirizine',
    dose: 5,
    unit: 'mL',
    route: 'oral',
    strength: '5 mg/5 mL',
  });
  return [injector, antihistamine].map((medication) => medicationSchema.parse(medication));
}
