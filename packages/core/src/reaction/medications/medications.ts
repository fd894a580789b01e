import { MEDICINE_NAMES } from '../../clinical';
import { linkedPlan, TIER_LEVELS } from '../../model';
import type { ActionPlan, PatientChart, Medication, MedicationKind, PlanAction } from '../../model';

export interface PatientMedication extends Medication {
  source: 'clinic' | 'user';
}

/** The clinic's first, then the family's own, newest first. */
export function medicationsOf({
  clinicPlan,
  ownMedications,
}: Pick<PatientChart, 'clinicPlan' | 'ownMedications'>): PatientMedication[] {
  // A former clinic's medicines were handed over, and are among the family's own.
  const fromClinic = linkedPlan({ clinicPlan })?.medications ?? [];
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

/** As "not Benadryl" or "such as Zyrtec", which mention a drug without asking for it. */
const PASSING_MENTION = /\b(not|never|avoid|instead of|such as) (give |use )?\w+/g;

function drugsNamedIn(text: string): typeof MEDICINE_NAMES {
  const words = text
    .toLowerCase()
    .replace(PASSING_MENTION, '')
    .split(/[^a-z]+/);
  return MEDICINE_NAMES.filter((names) => names.some((name) => words.includes(name)));
}

/**
 * An action that names a medicine, by its id or in its words, gets that one or none. Any other
 * gets the first of its kind.
 */
export function medicationForAction(
  { text, medicationKind, medicationId }: PlanAction,
  medications: Medication[],
): Medication | null {
  const ofKind = medications.filter(({ kind }) => kind === medicationKind);
  const asked = drugsNamedIn(text);
  const fitsWords = ({ name }: Medication): boolean =>
    medicationKind === 'epinephrine' ||
    asked.length === 0 ||
    drugsNamedIn(name).some((drug) => asked.includes(drug));

  if (medicationId !== null) {
    const tied = ofKind.find(({ id }) => id === medicationId);
    // Editing a medicine keeps its id, also where it turns it into another drug.
    const isAnotherDrug = tied && drugsNamedIn(tied.name).length > 0 && !fitsWords(tied);
    return tied && !isAnotherDrug ? tied : null;
  }
  // Two medicines of the kind "other" have nothing in common, so one never stands in for another.
  return medicationKind === 'other' ? null : (ofKind.find(fitsWords) ?? null);
}

/** The plan's actions under which the guide shows this medicine. */
export function actionsGiving(
  medication: Medication,
  plan: ActionPlan,
  medications: Medication[],
): PlanAction[] {
  return TIER_LEVELS.flatMap((tier) => plan.tiers[tier].actions)
    .filter(({ role }) => role === 'medication')
    .filter((action) => medicationForAction(action, medications) === medication);
}
