import type { Chart, Medication, MedicationKind, PlanAction } from '../model';

export interface PatientMedication extends Medication {
  source: 'clinic' | 'user';
}

/** The clinic's first, then the family's own, newest first. */
export function medicationsOf({
  clinicPlan,
  ownMedications,
}: Pick<Chart, 'clinicPlan' | 'ownMedications'>): PatientMedication[] {
  // A former clinic's medicines were handed over, and are among the family's own.
  const fromClinic = clinicPlan?.unlinkedAt === null ? clinicPlan.medications : [];
  const own = [...ownMedications].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return [
    ...fromClinic.map((medication): PatientMedication => ({ ...medication, source: 'clinic' })),
    ...own.map((medication): PatientMedication => ({ ...medication, source: 'user' })),
  ];
}

export function medicationInForce(
  medications: Medication[],
  kind: MedicationKind,
): Medication | null {
  return medications.find((medication) => medication.kind === kind) ?? null;
}

export function medicationForAction(
  { medicationKind, medicationId }: PlanAction,
  medications: Medication[],
): Medication | null {
  const named = medications.find(({ id, kind }) => id === medicationId && kind === medicationKind);
  if (named) return named;
  // Two medicines of the kind "other" have nothing in common, so one never stands in for another.
  if (medicationKind === null || medicationKind === 'other') return null;
  return medicationInForce(medications, medicationKind);
}
