import { SYMPTOMS } from '../clinical';
import type {
  MedicationKind,
  MedicationRoute,
  MedicationUnit,
  ReactionOutcome,
  TierLevel,
} from '../model';

export const TIER_LABELS: Record<TierLevel, string> = {
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

/** Each tier's colour, by its name in the theme. */
export const TIER_TONES = { mild: 'caution', moderate: 'warning', severe: 'danger' } as const;

export const REACTION_OUTCOME_LABELS: Record<ReactionOutcome, string> = {
  settled: 'Settled at home',
  called_clinic: 'Called the allergist',
  urgent_care: 'Went to urgent care',
  hospital: 'Went to hospital',
};

export const MEDICATION_KIND_LABELS: Record<MedicationKind, string> = {
  epinephrine: 'Epinephrine',
  antihistamine: 'Antihistamine',
  inhaler: 'Inhaler',
  other: 'Other',
};

export const MEDICATION_UNIT_LABELS: Record<MedicationUnit, string> = {
  mg: 'mg',
  mcg: 'mcg',
  mL: 'mL',
  puff: 'puffs',
  tablet: 'tablets',
  drop: 'drops',
};

export const MEDICATION_ROUTE_LABELS: Record<MedicationRoute, string> = {
  injection: 'By injection',
  nasal: 'In the nose',
  oral: 'By mouth',
  inhaled: 'Inhaled',
  skin: 'On the skin',
};

/** For the middle of a sentence. */
export function routeText(route: MedicationRoute): string {
  return MEDICATION_ROUTE_LABELS[route].toLowerCase();
}

export function symptomLabel(symptomId: string): string {
  return SYMPTOMS.find(({ id }) => id === symptomId)?.label ?? 'Another symptom';
}

/** Joined with semicolons, since some labels hold a comma. */
export function symptomsText(symptomIds: string[]): string {
  return symptomIds.map(symptomLabel).join('; ');
}
