import { LIMITS, type Entry } from '@smidgen/core';
import type { AccountRecords } from '../../db/repositories';

const { entriesPerDay, notesPerEntry, versionsPerEntry } = LIMITS;

/** Something that an entry counts toward, such as the entries of one day. */
interface Quota {
  key: string;
  max: number;
  message: string;
}

function dayQuota({ patientId, day }: Pick<Entry, 'patientId' | 'day'>): Quota {
  const message = `A patient’s log holds at most ${entriesPerDay} entries for one day.`;
  return { key: `day/${patientId}/${day}`, max: entriesPerDay, message };
}

function noteQuota(entryId: string): Quota {
  const message = `An entry can have at most ${notesPerEntry} notes.`;
  return { key: `notes/${entryId}`, max: notesPerEntry, message };
}

function versionQuota(entryId: string): Quota {
  const message = `An entry can be changed at most ${versionsPerEntry} times. Add a note instead.`;
  return { key: `versions/${entryId}`, max: versionsPerEntry, message };
}

/** How much of each quota is used, by its key. */
export type EntryCounts = Map<string, number>;

/** Reads the counts that these entries could add to. */
export async function readEntryCounts(
  account: AccountRecords,
  entries: Entry[],
): Promise<EntryCounts> {
  const counts: EntryCounts = new Map();
  if (entries.length === 0) return counts;

  const { days, notes, versions } = await account.countEntries(entries);
  for (const row of days) counts.set(dayQuota(row).key, row.count);
  for (const row of notes) counts.set(noteQuota(row.entryId).key, row.count);
  for (const row of versions) counts.set(versionQuota(row.entryId).key, row.count);
  return counts;
}

function quotasOf(entry: Entry, earlier: Entry | undefined): Quota[] {
  const day = entry.day === earlier?.day ? [] : [dayQuota(entry)];
  if (earlier) return [...day, versionQuota(entry.id)];
  return entry.kind === 'added_note' ? [noteQuota(entry.entryId), ...day] : day;
}

/** Counts a new entry, or an edit of `earlier`. If it is one too many, returns the refusal instead. */
export function countEntry(counts: EntryCounts, entry: Entry, earlier?: Entry): string | null {
  const quotas = quotasOf(entry, earlier);
  const full = quotas.find(({ key, max }) => (counts.get(key) ?? 0) >= max);
  if (full) return full.message;

  for (const { key } of quotas) counts.set(key, (counts.get(key) ?? 0) + 1);
  return null;
}
