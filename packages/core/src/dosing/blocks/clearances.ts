import {
  refuse,
  saveEntries,
  type PatientChart,
  type Decision,
  type RuleContext,
} from '../../model';
import { activeHold } from './holds';
import { newEntryBase } from '../log';
import { unacknowledgedMissedDays } from '../missed/missed-days';

export function acknowledgeMissedDays(chart: PatientChart, context: RuleContext): Decision {
  if (!unacknowledgedMissedDays(chart, context.now)) return saveEntries();
  return saveEntries({ ...newEntryBase(chart.patient.id, context), kind: 'acknowledgement' });
}

/** Whether the hold is for empty days, which may have been dosed and not logged. */
export function mayHaveKeptDosing(chart: PatientChart, now: Date): boolean {
  const hold = activeHold(chart, now);
  const followsBreak = hold?.cause === 'no_dose' || hold?.cause === 'dosed_after_break';
  // Where one food is named, the log itself says that it was left out.
  return followsBreak && hold.foods.length === 0;
}

interface ClearanceInput {
  basis: 'allergist_cleared' | 'kept_dosing';
  /** The keys of the hold that was on screen. */
  holdKeys: string[];
  note: string;
}

export function clearHold(
  chart: PatientChart,
  input: ClearanceInput,
  context: RuleContext,
): Decision {
  // The hold can be lifted while a note is being typed.
  if (!activeHold(chart, context.now) && input.note === '') return saveEntries();
  if (input.basis === 'kept_dosing' && !mayHaveKeptDosing(chart, context.now)) {
    return refuse('Only your allergist can clear this hold.');
  }
  return saveEntries({ ...newEntryBase(chart.patient.id, context), kind: 'clearance', ...input });
}
