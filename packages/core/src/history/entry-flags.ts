import type { DoseFlag, Reaction } from '../model';
import { holdCauseOf } from '../reaction';
import type { EntryTone } from './describe-entry';
import type { LogItem } from './log-items';

export interface EntryFlag {
  label: string;
  tone: EntryTone;
}

const DOSE_FLAG_WORDS: Record<DoseFlag, EntryFlag> = {
  unchecked: { label: 'No safety check', tone: 'tint' },
  up_dose: { label: 'Up-dose in the clinic', tone: 'tint' },
  above_advised: { label: 'More than advised', tone: 'warning' },
  told_to_defer: { label: 'The check said to defer', tone: 'warning' },
  during_pause: { label: 'Given during a pause', tone: 'warning' },
  during_hold: { label: 'Given during a hold', tone: 'warning' },
  too_soon: { label: 'Too soon after a dose', tone: 'warning' },
};

/** What a reader should not overlook about an entry. */
export function entryFlags({
  entry,
  sharesDayWithDose,
}: Pick<LogItem, 'entry' | 'sharesDayWithDose'>): EntryFlag[] {
  const flags: EntryFlag[] = [];
  if (sharesDayWithDose) flags.push({ label: 'Two doses in one day', tone: 'warning' });
  if (entry.kind === 'dose') flags.push(...entry.flags.map((flag) => DOSE_FLAG_WORDS[flag]));
  if (entry.kind === 'reaction') flags.push(...reactionFlags(entry));
  if (entry.editedAt) flags.push({ label: 'Edited', tone: 'tint' });
  if (entry.removedAt) flags.push({ label: 'Removed', tone: 'danger' });
  return flags;
}

function reactionFlags(reaction: Reaction): EntryFlag[] {
  const usedEpinephrine = holdCauseOf(reaction) === 'epinephrine';
  return usedEpinephrine ? [{ label: 'Epinephrine used', tone: 'danger' }] : [];
}
