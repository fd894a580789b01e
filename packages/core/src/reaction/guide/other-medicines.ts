import type { DecimalMark } from '../../amounts';
import type { Medication } from '../../model';
import { FIRST_DOSE_ID, type GuideStep } from './guide-steps';
import { medicineWords } from './medicine-words';

/** A step for each listed medicine that `steps` don't give, so that it can be marked as given. */
export function otherMedicineSteps(
  steps: GuideStep[],
  medications: Medication[],
  decimalMark: DecimalMark = '.',
): GuideStep[] {
  const others = medications
    .filter(({ id }) => !steps.some(({ medicationId }) => medicationId === id))
    .map((medication) => listedMedicineStep(medication, decimalMark));
  if (steps.some(({ id }) => id === FIRST_DOSE_ID)) return others;

  // Under the first dose's id, two phones that mark the same injection record it once.
  const device = others.find(({ medicationKind }) => medicationKind === 'epinephrine');
  return others.map((step) => (step === device ? { ...step, id: FIRST_DOSE_ID } : step));
}

function listedMedicineStep(medication: Medication, decimalMark: DecimalMark): GuideStep {
  const { id, kind, name } = medication;
  const { named, how, given } = medicineWords(medication, decimalMark);
  const isEpinephrine = kind === 'epinephrine';
  return {
    id,
    role: 'medication',
    title: named,
    medicine: '',
    detail: isEpinephrine ? `Epinephrine, ${how}` : how.charAt(0).toUpperCase() + how.slice(1),
    medicationKind: kind,
    medicationId: id,
    logText: isEpinephrine ? `${given} (${name})` : given,
  };
}
