import type { Day, Medication } from '../model';
import { dayOf, daysBetween } from '../time';

export const EXPIRY_WARNING_DAYS = 30;

export interface ExpiryWarning {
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
