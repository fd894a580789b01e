import { dayOf, medicationSchema, shiftDay, type Medication } from '@smidgen/core';
import { aMedication, CETIRIZINE, sampleId } from '../samples';

/** An injector of the given strength, and an antihistamine. */
export function prescriptions(epinephrineMg: number, now: Date): Medication[] {
  const injector = aMedication({
    name: 'Auto-injector',
    dose: epinephrineMg,
    expiresOn: shiftDay(dayOf(now), 240),
  });
  const antihistamine = { ...CETIRIZINE, id: sampleId() };
  return [injector, antihistamine].map((medication) => medicationSchema.parse(medication));
}
