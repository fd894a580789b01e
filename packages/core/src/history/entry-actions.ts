import { subHours } from 'date-fns/subHours';
import { BACKDATE_HOURS, currentPlan, deferralEnd } from '../dosing';
import type { Chart, Entry } from '../model';
import { dayOf, instantOf } from '../time';
import type { LogItem } from './log-items';

/** Whether this is a Missed entry whose dose can still be recorded as given. */
export function canRecordMissedDose(entry: Entry, now: Date): boolean {
  if (entry.kind !== 'missed') return false;
  const earliest = subHours(now, BACKDATE_HOURS);
  return entry.deviceTime >= instantOf(earliest) && entry.day >= dayOf(earliest);
}

/** What follows from deleting an entry, for the confirmation. */
export function describeRemoval(item: LogItem, chart: Chart, now: Date): string {
  const clinic = currentPlan(chart)?.clinic;
  const trace = clinic
    ? `${clinic.name} will still see it, marked as removed.`
    : 'An exported log will still list it, marked as removed.';
  return `${effectOfRemoval(item, now)} ${trace}`;
}

const ONLY_A_MISTAKE = 'Delete it only if it was recorded by mistake.';

function effectOfRemoval({ entry, sharesDayWithDose }: LogItem, now: Date): string {
  if (entry.kind === 'dose' && entry.flags.includes('up_dose')) {
    return 'Deleting an up-dose does not undo the change of step. If that was a mistake too, record a step down on the Plan tab.';
  }
  if (entry.kind === 'dose') {
    return sharesDayWithDose
      ? 'The other dose of that day stays. Delete this one only if it was not given.'
      : 'That day will have no dose. Delete it only if it was not given, so that nobody gives it twice.';
  }
  if (entry.kind === 'deferral' && now < deferralEnd(entry)) {
    return `This ends the deferral, and the safety check is asked again. ${ONLY_A_MISTAKE}`;
  }
  if (entry.kind === 'reaction' && entry.holdCause) {
    return 'Deleting a reaction does not lift its hold on dosing. Only the allergist can clear that.';
  }
  return ONLY_A_MISTAKE;
}
