import { activeTreatment } from '../../dosing';
import type { PatientChart } from '../../model';
import { instantOf } from '../../time';
import type { LogItem } from '../log-items';

/** What follows from deleting an entry, for the confirmation. */
export function describeRemoval(item: LogItem, chart: PatientChart, now: Date): string {
  const clinic = activeTreatment(chart)?.clinic;
  const trace = clinic
    ? `${clinic.name} will still see it, marked as removed.`
    : 'An exported log will still list it, marked as removed.';
  return `${effectOfRemoval(item, now)} ${trace}`;
}

const ONLY_A_MISTAKE = 'Delete it only if it was recorded by mistake.';

function effectOfRemoval({ entry }: LogItem, now: Date): string {
  if (entry.kind === 'dose') {
    return 'This dose will no longer count. Delete it only if it was not given, so that nobody gives it twice.';
  }
  if (entry.kind === 'deferral' && instantOf(now) < entry.endsAt) {
    return `This ends the deferral, and the safety check is asked again. ${ONLY_A_MISTAKE}`;
  }
  if (entry.kind === 'reaction' && entry.holdCause) {
    return 'Deleting a reaction does not lift its hold on dosing. Only the allergist can clear that.';
  }
  return ONLY_A_MISTAKE;
}
