import type { Entry } from '../../model';

/** Named as the theme's colours are. */
export type EntryTone = 'good' | 'caution' | 'warning' | 'danger' | 'clinic' | 'tint';

export interface EntryWords {
  /** Stands alone, as "20 mg taken". */
  title: string;
  /** Fits a badge or a column, as "Taken". */
  label: string;
  tone: EntryTone;
  /** Short lines under the title, for a row in a list. */
  summary: string[];
  /** All that the label leaves out, but for a dose's amounts, the flags and the notes. */
  details: string[];
}

/** The app makes a Missed entry by itself, on whichever phone is opened first. */
export function sourceOf({ kind, author }: Entry): 'Family' | 'Clinic' | 'Smidgen' {
  if (kind === 'missed') return 'Smidgen';
  return author === 'clinic' ? 'Clinic' : 'Family';
}

/** Who made an entry: a name where one is known, and otherwise its source. */
export function authorOf(entry: Entry): string {
  const name = entry.kind === 'missed' ? null : entry.authorName;
  return name ?? sourceOf(entry);
}
