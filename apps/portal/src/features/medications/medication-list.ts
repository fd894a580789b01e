import { MEDICATION_KINDS, medicationInForce, type Medication } from '@smidgen/core';

/** The Reaction Guide names the first of a kind, so a new prescription goes ahead of the old. */
export function withMedicationAdded(medications: Medication[], added: Medication): Medication[] {
  const newestFirst = [added, ...medications.filter(({ id }) => id !== added.id)];
  return MEDICATION_KINDS.flatMap((kind) => newestFirst.filter((it) => it.kind === kind));
}

export function isSuperseded({ id, kind }: Medication, medications: Medication[]): boolean {
  return kind !== 'other' && medicationInForce(medications, kind)?.id !== id;
}
