import {
  editsAfter,
  findConflicts,
  firstEdits,
  mergeVersions,
  type OwnRecord,
  type SyncRecord,
} from '@smidgen/core';
import { withConflicts, withUnknownFieldsOf, type StoredRecord } from './stored-record';

const PENDING = { syncState: 'pending', refusal: null } as const;

export function asNew(record: OwnRecord): StoredRecord {
  const edits = firstEdits(record, record.revision);
  return { record: { ...record, edits }, ...PENDING, serverTime: null };
}

function inPlaceOf(earlier: StoredRecord, record: SyncRecord): StoredRecord {
  return { ...withUnknownFieldsOf(earlier, record), ...PENDING, serverTime: earlier.serverTime };
}

/**
 * This phone's edit of `earlier`. `base` is the version that the edit began from, where a newer
 * one may have arrived since. Null if the two together are more than a record can hold.
 */
export function asEdited(
  edited: OwnRecord,
  earlier: StoredRecord,
  base = earlier.record,
): StoredRecord | null {
  // Release 1.0 did not note what it changed, so its unsent version must still go whole.
  if (!earlier.record.edits && earlier.syncState !== 'synced') return inPlaceOf(earlier, edited);

  const version = { ...edited, edits: editsAfter(base, edited, earlier.record) };
  if (base === earlier.record) return withConflicts(inPlaceOf(earlier, version), earlier, []);

  const merged = mergeVersions(earlier.record, version);
  const conflicts = findConflicts(earlier.record, version);
  return merged && withConflicts(inPlaceOf(earlier, merged), earlier, conflicts);
}
