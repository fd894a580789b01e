import type { LogFlag } from '../../dosing';
import { holdCauseOf } from '../../reaction';
import type { EntryTone } from './entry-words';
import { reactedAtVisit, type LogItem } from '../log-items';
import { reactionLevelText } from '../reaction-levels';

interface EntryFlag {
  label: string;
  tone: EntryTone;
}

const DOSE_FLAG_WORDS: Record<LogFlag, EntryFlag> = {
  unchecked: { label: 'No safety check', tone: 'tint' },
  up_dose: { label: 'Up-dose in the clinic', tone: 'tint' },
  above_advised: { label: 'More than advised', tone: 'warning' },
  above_order: { label: 'More than the clinic ordered', tone: 'warning' },
  during_deferral: { label: 'Given during a deferral', tone: 'warning' },
  told_to_defer: { label: 'The check said to defer', tone: 'warning' },
  during_pause: { label: 'Given during a pause', tone: 'warning' },
  on_visit_day: { label: 'Given at home on a visit day', tone: 'warning' },
  during_hold: { label: 'Given during a hold', tone: 'warning' },
  too_soon: { label: 'Too soon after a dose', tone: 'warning' },
  clock_ahead: { label: 'Clock was wrong', tone: 'tint' },
  logged_late: { label: 'Logged late', tone: 'tint' },
};

/** What a reader should not overlook about an entry. */
export function entryFlags(item: LogItem): EntryFlag[] {
  const { entry } = item;
  const flags = item.doseFlags.map((flag) => DOSE_FLAG_WORDS[flag]);
  if (item.sharesDayWithDose) flags.unshift({ label: 'Two doses in one day', tone: 'warning' });
  if (reactedAtVisit(item)) flags.push({ label: reactionLevelText('at_clinic'), tone: 'warning' });
  if (item.isStillOpen) flags.push({ label: 'Still open', tone: 'danger' });
  if (entry.kind === 'reaction' && holdCauseOf(entry) === 'epinephrine') {
    flags.push({ label: 'Epinephrine used', tone: 'danger' });
  }
  if (entry.editedAt) flags.push({ label: 'Edited', tone: 'tint' });
  if (entry.removedAt) flags.push({ label: 'Removed', tone: 'danger' });
  return flags;
}
