import { restriction, type Restriction } from '../dosing/gate';
import type { Chart } from '../model';

/**
 * The reason not to dose that a family must still see while logging is locked. Days with no logged
 * dose are no such reason, since the lock itself causes them.
 */
export function restrictionWhileLocked(chart: Chart, now: Date): Restriction | null {
  const found = restriction(chart, now);
  return found?.kind === 'on_hold' && found.hold.cause === 'no_dose' ? null : found;
}
