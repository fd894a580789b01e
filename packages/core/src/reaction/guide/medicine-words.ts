import type { DecimalMark } from '../../amounts';
import { EPINEPHRINE_SITES } from '../../clinical';
import type { Medication } from '../../model';
import { routeText } from '../labels';
import { medicationProblem } from '../medications/medication-problem';
import { medicationDoseText, medicationText } from '../medications/medication-text';

interface MedicineWords {
  /** As "Cetirizine 5 mL (strength 1 mg/mL)". */
  named: string;
  /** As "by mouth". */
  how: string;
  /** As "Gave epinephrine 0.15 mg". */
  given: string;
}

/** How the guide speaks of a listed medicine. A dose that can't be right is never shown. */
export function medicineWords(
  medication: Medication,
  decimalMark: DecimalMark,
  dose: 'first' | 'second' = 'first',
): MedicineWords {
  const isSound = medicationProblem(medication) === null;
  const named = isSound ? medicationText(medication, decimalMark) : medication.name;
  const isEpinephrine = medication.kind === 'epinephrine';
  return {
    named,
    how: isSound ? howGiven(medication, dose) : 'as prescribed',
    given: `Gave ${isEpinephrine ? epinephrineText(medication, decimalMark) : named}`,
  };
}

/** As "epinephrine 0.15 mg", or the bare word where the dose is not known. */
export function epinephrineText(medication: Medication | null, decimalMark: DecimalMark): string {
  if (!medication || medicationProblem(medication)) return 'epinephrine';
  return `epinephrine ${medicationDoseText(medication, decimalMark)}`;
}

function howGiven({ kind, route }: Medication, dose: 'first' | 'second'): string {
  const isDevice = kind === 'epinephrine' && (route === 'injection' || route === 'nasal');
  return isDevice ? EPINEPHRINE_SITES[route][dose] : routeText(route);
}
