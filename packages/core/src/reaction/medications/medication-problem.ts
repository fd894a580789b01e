import { formatAmount, toMg, type DecimalMark } from '../../amounts';
import { EPINEPHRINE_DEVICES, MEDICATION_FORMS } from '../../clinical';
import type { Medication } from '../../model';
import { MEDICATION_ROUTE_LABELS, MEDICATION_UNIT_LABELS } from '../labels';

export interface MedicationProblem {
  field: 'dose' | 'unit' | 'route';
  message: string;
}

type Prescription = Pick<Medication, 'kind' | 'dose' | 'unit' | 'route'>;

/**
 * Why this cannot be right. Forms refuse such a medicine. One that is already stored still
 * opens, asks to be corrected, and shows no dose in the guide.
 */
export function medicationProblem(
  medication: Prescription,
  decimalMark: DecimalMark = '.',
): MedicationProblem | null {
  const { kind, unit, route } = medication;
  const { units, routes } = MEDICATION_FORMS[kind];
  const medicine = kind === 'epinephrine' ? kind : `an ${kind}`;

  if (!units.includes(unit)) {
    const message = `“${MEDICATION_UNIT_LABELS[unit]}” can’t be right for ${medicine}. Check the label.`;
    return { field: 'unit', message };
  }
  if (!routes.includes(route)) {
    const message = `“${MEDICATION_ROUTE_LABELS[route]}” can’t be right for ${medicine}. Check the label.`;
    return { field: 'route', message };
  }
  const message = kind === 'epinephrine' && epinephrineDoseProblem(medication, decimalMark);
  return message ? { field: 'dose', message } : null;
}

/** The first problem in a list, with the name of its medicine. */
export function medicationListProblem(medications: Medication[]): string | null {
  for (const medication of medications) {
    const problem = medicationProblem(medication);
    if (problem) return `${medication.name}: ${problem.message}`;
  }
  return null;
}

// A lost decimal mark or a wrong unit would otherwise show in large type on the emergency screen.
function epinephrineDoseProblem(
  { dose, unit, route }: Prescription,
  decimalMark: DecimalMark,
): string | null {
  const doseMg = toMg(dose, unit === 'mcg' ? 'mcg' : 'mg');
  const devicesMg = EPINEPHRINE_DEVICES.filter((device) => device.route === route).map(
    (device) => device.doseMg,
  );
  const smallestMg = Math.min(...devicesMg);
  const largestMg = Math.max(...devicesMg);

  if (doseMg > largestMg) {
    return `That is more than the largest device holds (${formatAmount(largestMg, decimalMark)}). Check the label.`;
  }
  if (doseMg < smallestMg) {
    return `That is less than the smallest device holds (${formatAmount(smallestMg, decimalMark)}). Check the label.`;
  }
  return null;
}
