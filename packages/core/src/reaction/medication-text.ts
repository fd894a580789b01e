import type { Medication } from '../model';
import { MEDICATION_UNIT_LABELS } from './labels';

/** As "0.15 mg" or "2 puffs". The space does not break, so the number stays with its unit. */
export function medicationDoseText({ dose, unit }: Pick<Medication, 'dose' | 'unit'>): string {
  return `${dose}\u00A0${dose > 1 ? MEDICATION_UNIT_LABELS[unit] : unit}`;
}

/** As "Cetirizine 5 mL (strength 1 mg/mL)". */
export function medicationText(medication: Medication): string {
  const named = `${medication.name} ${medicationDoseText(medication)}`;
  const strength = medication.strength.replace(/(\d) /g, '$1\u00A0');
  return strength ? `${named} (strength ${strength})` : named;
}

export function givenText(medication: Medication): string {
  return `Gave ${medicationText(medication)}`;
}
