import {
  countOf,
  firstName,
  latestDose,
  stepName,
  takenAmounts,
  type DoseAdvice,
  type LinkedPatient,
  type StepReadiness,
} from '@smidgen/core';
import { formats } from '../../formats';
import { patientNow } from '../../patient-time';

/** 8 of 14. The last step has no number to reach. */
export function fullDosesText({ fullDoses, dosesNeeded }: StepReadiness): string {
  return dosesNeeded === null ? String(fullDoses) : `${fullDoses} of ${dosesNeeded}`;
}

/** 1, mild; or 3, up to moderate */
export function symptomsCountText({ dosesWithSymptoms: count, worstLevel }: StepReadiness): string {
  if (worstLevel === null) return '0';
  if (worstLevel === 'at_clinic') return `${count}, ${count > 1 ? 'also ' : ''}at the clinic`;
  const isAllAlike = count === 1 || worstLevel === 'mild';
  return `${count}, ${isAllAlike ? worstLevel : `up to ${worstLevel}`}`;
}

export function readinessText({ step, readiness }: LinkedPatient): string {
  const { dosesWithSymptoms, daysWithNoDose } = readiness;
  const facts = [
    `${fullDosesText(readiness)} full doses`,
    dosesWithSymptoms > 0 && `symptoms after ${countOf(dosesWithSymptoms, 'dose')}`,
    daysWithNoDose > 0 && `${countOf(daysWithNoDose, 'day')} with no dose logged`,
  ];
  return `${stepName(step.number)} so far: ${facts.filter(Boolean).join(', ')}.`;
}

export function lastDoseSentence(patient: LinkedPatient): string {
  const now = patientNow(patient);
  const dose = latestDose(patient.chart.entries, now);
  if (!dose) return 'No dose has been logged yet.';
  return `The last dose logged was ${formats.foods(takenAmounts(dose))}, ${formats.ago(dose.deviceTime, now)}.`;
}

/** Peanut 10 mg (1 mL of mix B) */
export function amountsText({ amounts }: DoseAdvice): string {
  const foods = amounts.map((amount) => {
    const measure = formats.measure(amount);
    return measure ? `${formats.foods([amount])} (${measure})` : formats.foods([amount]);
  });
  return foods.join(', ');
}

/** To follow a claim about the next dose, since a phone may hold doses for the Unknown days. */
export function unknownDaysCondition({ lastSevenDays }: LinkedPatient): string {
  const hasUnknownDays = lastSevenDays.some(({ status }) => status === 'unknown');
  return hasUnknownDays ? ', if no dose is missing from the log' : '';
}

export function ownCopyHint(name: string): string {
  return `This copy is ${firstName(name)}’s own. Changing it affects no other patient.`;
}
