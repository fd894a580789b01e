import { doubleDoseDays, standingMissed } from '../dosing';
import { byTime, type Dose, type Entry, type EntryOf } from '../model';
import { doseBefore } from '../reaction';

export type AddedNote = EntryOf<'added_note'>;

/** An entry as a reader sees it, with what the rest of the log says about it. */
export interface LogItem {
  entry: Entry;
  /** Oldest first. */
  addedNotes: AddedNote[];
  /** Two phones, both offline, can each log a real dose on one day. */
  sharesDayWithDose: boolean;
}

/** The clinic also sees what the family removed. */
export type LogReader = 'family' | 'clinic';

/** Newest first. `entries` must hold whole days, since a day's entries outrank each other. */
export function logItems(entries: Entry[], now: Date, reader: LogReader): LogItem[] {
  const shown = shownEntries([...entries].sort(byDayAndTime), now, reader);
  const notesByEntry = groupNotes(shown);
  const doubleDays = doubleDoseDays(entries);

  // A note whose entry is not shown stands alone, so that no words are lost.
  const placedNotes = new Set<Entry>(shown.flatMap(({ id }) => notesByEntry.get(id) ?? []));
  return shown
    .filter((entry) => !placedNotes.has(entry))
    .map((entry) => ({
      entry,
      addedNotes: notesByEntry.get(entry.id) ?? [],
      sharesDayWithDose: entry.kind === 'dose' && !entry.removedAt && doubleDays.has(entry.day),
    }))
    .reverse();
}

function shownEntries(entries: Entry[], now: Date, reader: LogReader): Entry[] {
  const missed = new Set<Entry>(standingMissed(entries, now));
  return entries.filter((entry) => {
    if (entry.kind === 'missed') return missed.has(entry);
    return reader === 'clinic' || entry.removedAt === null;
  });
}

function groupNotes(entries: Entry[]): Map<string, AddedNote[]> {
  const notesByEntry = new Map<string, AddedNote[]>();
  for (const note of entries) {
    if (note.kind !== 'added_note' || note.removedAt) continue;
    notesByEntry.set(note.entryId, [...(notesByEntry.get(note.entryId) ?? []), note]);
  }
  return notesByEntry;
}

/** The day comes first, since a deadline after midnight still belongs to the day before. */
export function byDayAndTime(a: Entry, b: Entry): number {
  if (a.day === b.day) return byTime(a, b);
  return a.day < b.day ? -1 : 1;
}

/**
 * The dose that a reaction followed, from `entries` that are oldest first. It is found by its
 * time, since a dose is often recorded only once the reaction is over.
 */
export function doseOfReaction(reaction: Entry, entries: Entry[]): Dose | undefined {
  return reaction.kind === 'reaction' ? doseBefore(entries, reaction.deviceTime) : undefined;
}
