import { formatNumber, type DecimalMark } from '../../amounts';
import type { Medication } from '../../model';
import { MEDICATION_UNIT_LABELS } from '../labels';

/** As "0.15 mg" or "2 puffs". The space does not break, so the number stays with its unit. */
export function medicationDoseText(
  { dose, unit }: Pick<Medication, 'dose' | 'unit'>,
  decimalMark: DecimalMark = '.',
): string {
  const unitText = dose > 1 ? MEDICATION_UNIT_LABELS[unit] : unit;
  return `${formatNumber(dose, decimalMark)}\u00A0${unitText}`;
}

/** As "Cetirizine 5 mL (strength 1 mg/mL)". */
export function medicationText(medication: Medication, decimalMark: DecimalMark = '.'): string {
  const named = `${medication.name} ${medicationDoseText(medication, decimalMark)}`;
  const strength = medication.strength.replace(/(\d) /g, '$1\u00A0');
  return strength ? `${named} (strength ${strength})` : named;
}
