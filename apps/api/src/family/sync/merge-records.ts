import {
  hasSameContent,
  instantOf,
  isEqual,
  isRemoved,
  mergeVersions,
  patientIdOf,
  patientKey,
  recordIdOf,
  recordKey,
  type Instant,
  type OwnRecord,
  type PushResult,
  type ServerRecord,
  type SyncRecord,
} from '@smidgen/core';
import type { AccountRecords, EntryVersion } from '../../db/repositories';
import { countEntry, readEntryCounts, type EntryCounts } from './entry-limits';
import { versionsToKeep } from './entry-versions';
import { TOO_LARGE, recordLimitRefusal, hasLimit, isTooLarge } from './record-limits';

/** The records that a push touches, as they will be once it is written. */
interface Draft {
  records: Map<string, ServerRecord>;
  deletedPatientIds: string[];
  entryCounts: EntryCounts;
  toWrite: Map<string, ServerRecord>;
  versions: EntryVersion[];
}

export function byKey(records: ServerRecord[]): Map<string, ServerRecord> {
  return new Map(records.map((stored) => [recordKey(stored.record), stored]));
}

async function readDraft(account: AccountRecords, pushed: OwnRecord[]): Promise<Draft> {
  const ids = new Set([...pushed.map(recordIdOf), ...pushed.map(patientIdOf)]);
  const limitedTypes = new Set(pushed.map((record) => record.type).filter(hasLimit));

  const { records, deletedPatientIds } = await account.find([...ids]);
  const counted = limitedTypes.size > 0 ? await account.list([...limitedTypes]) : [];
  const entries = pushed.flatMap(({ type, data }) => (type === 'entry' ? data : []));
  return {
    records: byKey([...records, ...counted]),
    deletedPatientIds,
    entryCounts: await readEntryCounts(account, entries),
    toWrite: new Map(),
    versions: [],
  };
}

function refused(message: string): PushResult {
  return { outcome: 'refused', message };
}

function put(draft: Draft, stored: ServerRecord): void {
  draft.records.set(recordKey(stored.record), stored);
  draft.toWrite.set(recordKey(stored.record), stored);
}

/** An edit may change a record's content, but not its patient, kind or author, or what a note is on. */
function identityOf(record: SyncRecord): unknown[] {
  if (record.type !== 'entry') return [patientIdOf(record)];
  const entry = record.data;
  return [entry.patientId, entry.kind, entry.author, entry.kind === 'added_note' && entry.entryId];
}

/** Returns the refusal if `record`, new or in place of `earlier`, would go over a limit. */
function limitRefusal(draft: Draft, record: SyncRecord, earlier?: SyncRecord): string | null {
  if (isTooLarge(record)) return TOO_LARGE;
  if (earlier && hasSameContent(record, earlier)) return null;
  if (record.type === 'entry') {
    const earlierEntry = earlier?.type === 'entry' ? earlier.data : undefined;
    return countEntry(draft.entryCounts, record.data, earlierEntry);
  }
  return earlier && !isRemoved(earlier) ? null : recordLimitRefusal(record, draft.records.values());
}

function addNew(draft: Draft, pushed: OwnRecord, serverTime: Instant): PushResult {
  const message = limitRefusal(draft, pushed);
  if (message) return refused(message);

  put(draft, { record: pushed, serverTime });
  return { outcome: 'stored', serverTime };
}

function mergeWithStored(
  draft: Draft,
  { record: stored, serverTime }: ServerRecord,
  pushed: OwnRecord,
  now: Instant,
): PushResult {
  if (!isEqual(identityOf(stored), identityOf(pushed))) {
    return refused('Another record already has this id.');
  }
  const record = mergeVersions(stored, pushed);
  if (!record) return refused(TOO_LARGE);

  const versions = versionsToKeep([stored, pushed], record, now);
  // An edit that loses changes nothing, but it is kept as a version, so it counts.
  const counted = hasSameContent(record, stored) && versions.length > 0 ? pushed : record;
  const message = limitRefusal(draft, counted, stored);
  if (message) return refused(message);

  draft.versions.push(...versions);
  if (!isEqual(record, stored)) put(draft, { record, serverTime });
  if (hasSameContent(record, pushed)) return { outcome: 'stored', serverTime };
  return { outcome: 'superseded', current: { record, serverTime } };
}

function mergeInto(draft: Draft, pushed: OwnRecord, now: Instant): PushResult {
  if (draft.deletedPatientIds.includes(patientIdOf(pushed))) return { outcome: 'patient_deleted' };
  if (pushed.type !== 'patient' && !draft.records.has(patientKey(pushed))) {
    return refused('The server does not have this patient.');
  }
  const stored = draft.records.get(recordKey(pushed));
  return stored ? mergeWithStored(draft, stored, pushed, now) : addNew(draft, pushed, now);
}

/** Patients come before their records, and removals before additions that could hit a limit. */
function mergeOrder(record: OwnRecord): number {
  if (record.type === 'patient') return 0;
  return isRemoved(record) ? 1 : 2;
}

/** Stores what a phone sent, and returns a result for each record in the order given. */
export async function mergeRecords(
  account: AccountRecords,
  pushed: OwnRecord[],
  now: Date,
): Promise<PushResult[]> {
  const draft = await readDraft(account, pushed);

  const results: PushResult[] = [];
  const ordered = [...pushed.entries()].sort(([, a], [, b]) => mergeOrder(a) - mergeOrder(b));
  for (const [position, record] of ordered) {
    results[position] = mergeInto(draft, record, instantOf(now));
  }

  await account.write([...draft.toWrite.values()]);
  await account.keepVersions(draft.versions);
  return results;
}
