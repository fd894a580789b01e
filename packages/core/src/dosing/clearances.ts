import { refuse, saveEntries, type Chart, type Decision, type Moment } from '../model';
import { dayOf, daysBetween, inZoneOf } from '../time';
import { HOLD_AFTER_DAYS, activeHold } from './holds';
import { newEntryBase } from './log';
import { unacknowledgedMissedDays } from './missed-days';

export function acknowledgeMissedDays(chart: Chart, moment: Moment): Decision {
  if (!unacknowledgedMissedDays(chart, moment.now)) return saveEntries();
  return saveEntries({ ...newEntryBase(chart.patient.id, moment), kind: 'acknowledgement' });
}

/** Whether the empty days behind a hold could be days that were dosed while logging was locked. */
export function mayHaveKeptDosing(chart: Chart, now: Date): boolean {
  const hold = activeHold(chart, now);
  const followsBreak = hold?.cause === 'no_dose' || hold?.cause === 'dosed_after_break';
  if (!followsBreak || chart.unlockedSince === null) return false;
  const dayUnlocked = dayOf(inZoneOf(chart.unlockedSince, now));
  return daysBetween(dayUnlocked, dayOf(now)) < HOLD_AFTER_DAYS;
}

export interface ClearanceInput {
  basis: 'allergist_cleared' | 'kept_dosing';
  /** The keys of the hold that was on screen. */
  holdKeys: string[];
  note: string;
}

export function clearHold(chart: Chart, input: ClearanceInput, moment: Moment): Decision {
  if (!activeHold(chart, moment.now)) return saveEntries();
  if (input.basis === 'kept_dosing' && !mayHaveKeptDosing(chart, moment.now)) {
    return refuse('Only your allergist can clear this hold.');
  }
  return saveEntries({ ...newEntryBase(chart.patient.id, moment), kind: 'clearance', ...input });
}
