import {
  RECORD_FORMAT,
  findConflicts,
  hasSameContent,
  isEqual,
  mergeVersions,
  patientIdOf,
  type RecordList,
  type UnparsedRecord,
} from '@smidgen/core';
import type { AccountStorage } from '../storage/account-storage';
import {
  parseRecord,
  withConflicts,
  withUnknownFieldsOf,
  type StoredRecord,
} from '../storage/stored-record';

/** Null if this version can't read it. */
export function parseServerRecord(
  { record, serverTime }: UnparsedRecord,
  format: number,
): StoredRecord | null {
  const parsed = parseRecord(record, format);
  return parsed && { ...parsed, syncState: 'synced', serverTime, refusal: null };
}

interface ParsedList {
  /** The ones that this version can read. */
  records: StoredRecord[];
  /** False if any was left out, or the format is a later one. */
  isComplete: boolean;
}

export function parseRecordList(list: RecordList): ParsedList {
  const records = list.records.flatMap((record) => parseServerRecord(record, list.format) ?? []);
  const isComplete = list.format <= RECORD_FORMAT && records.length === list.records.length;
  return { records, isComplete };
}

/** What the phone should store, now that the server has sent these records. */
export function recordsToStore(records: StoredRecord[], storage: AccountStorage): StoredRecord[] {
  return records
    .filter(({ record }) => !storage.isDeleted(patientIdOf(record)))
    .flatMap((theirs) => {
      const ours = storage.find(theirs.record);
      if (!ours) return theirs;
      const next =
        ours.syncState === 'synced' ? laterOf(theirs, ours) : mergeUnsynced(theirs, ours);
      // The phone's own pushes come back with the next pull, and need no second write.
      return isEqual(next, ours) ? [] : next;
    });
}

/** The server's version in place of the phone's, noting any change that it replaces. */
export function takeTheirs(theirs: StoredRecord, ours: StoredRecord): StoredRecord {
  return withConflicts(theirs, ours, findConflicts(theirs.record, ours.record));
}

function laterOf(theirs: StoredRecord, ours: StoredRecord): StoredRecord {
  if (theirs.record.revision < ours.record.revision) return ours;
  // A record in a later format is read only in part, so a full copy of that revision is kept.
  if (theirs.isReadOnly && theirs.record.revision === ours.record.revision) return ours;
  return takeTheirs(theirs, ours);
}

/**
 * The other phone's changes show at once, since one may hold dosing. This phone's own version is
 * still pushed, so that the server keeps whatever of it was replaced.
 */
function mergeUnsynced(theirs: StoredRecord, ours: StoredRecord): StoredRecord {
  const merged = theirs.isReadOnly ? null : mergeVersions(theirs.record, ours.record);
  if (!merged) return ours;

  const { record, fullData, unsent = { record, fullData }, ...state } = ours;
  const hasArrived = isEqual(merged, theirs.record) && hasSameContent(merged, unsent.record);
  if (hasArrived) return takeTheirs(theirs, ours);

  const next = isEqual(merged, record)
    ? ours
    : { ...state, ...withUnknownFieldsOf(theirs, merged), unsent };
  const { serverTime } = theirs;
  return withConflicts({ ...next, serverTime }, ours, findConflicts(theirs.record, record));
}
