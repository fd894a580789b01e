import type { Day, Medication } from '../../model';
import { dayOf, daysBetween } from '../../time';
import { medicationProblem } from './medication-problem';

export const EXPIRY_WARNING_DAYS = 30;

interface ExpiryWarning {
  state: 'expiring' | 'expired';
  expiresOn: Day;
}

/** A medicine is good through the day on its label. */
export function expiryWarning({ expiresOn }: Medication, now: Date): ExpiryWarning | null {
  if (expiresOn === null) return null;
  const daysLeft = daysBetween(dayOf(now), expiresOn);
  if (daysLeft > EXPIRY_WARNING_DAYS) return null;
  return { state: daysLeft < 0 ? 'expired' : 'expiring', expiresOn };
}

/** One that needs correcting comes first, then an expired one, then one that soon will be. */
export function medicationToAttendTo<Listed extends Medication>(
  medications: Listed[],
  now: Date,
): Listed | undefined {
  return (
    medications.find((medication) => medicationProblem(medication)) ??
    medications.find((medication) => expiryWarning(medication, now)?.state === 'expired') ??
    medications.find((medication) => expiryWarning(medication, now))
  );
}
