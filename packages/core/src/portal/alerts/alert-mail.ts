import { subDays } from 'date-fns/subDays';
import { RECENT_DAYS, type Entry } from '../../model';
import { instantOf } from '../../time';

/** Epinephrine or a severe reaction, unless a phone is only sending an old entry again. */
export function needsAlertMail(entry: Entry, now: Date): boolean {
  if (entry.kind !== 'reaction') return false;
  const isRecent = (entry.editedAt ?? entry.createdAt) > instantOf(subDays(now, RECENT_DAYS));
  return isRecent && (entry.holdCause === 'severe' || entry.holdCause === 'epinephrine');
}
