import { SERVER_ENTRY_KINDS, patientIdOf, type ServerRecord, type SyncRecord } from '@smidgen/core';
import type { AccountFolder } from '../store/disk/account-folder';
import { asPending, type StoredRecord } from '../store/disk/stored-record';

export function asSynced({ record, serverTime }: ServerRecord): StoredRecord {
  return { record, syncState: 'synced', serverTime, refusal: null };
}

/** Those of the server's records that the phone should store. */
export function newsAmong(records: ServerRecord[], folder: AccountFolder): StoredRecord[] {
  return records
    .filter(({ record }) => !folder.isDeleted(patientIdOf(record)))
    .map(asSynced)
    .filter((theirs) => replaces(theirs, folder.find(theirs.record)));
}

function replaces(theirs: StoredRecord, ours: StoredRecord | undefined): boolean {
  if (!ours) return true;
  if (theirs.record.revision < ours.record.revision) return false;
  // A version that the server has not seen waits for the push, which keeps whichever one loses.
  if (ours.syncState !== 'synced') return areSame(theirs.record.data, ours.record.data);
  // The phone's own pushes come back with the next pull, and need no second write.
  return !areSame(theirs, ours);
}

/** Both sides came out of the same schema, so their keys are in the same order. */
function areSame(a: object, b: object): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/**
 * The server may have lost what it once had. The phone's own record is sent again, and the
 * server's gives way to whichever version the server has now.
 */
export function afterServerRestart(stored: StoredRecord): StoredRecord {
  if (isOwn(stored.record)) return asPending(stored);
  return { ...stored, record: { ...stored.record, revision: 0 } };
}

function isOwn(record: SyncRecord): boolean {
  if (record.type !== 'entry') return record.type !== 'clinicPlan';
  return record.data.author === 'family' && !SERVER_ENTRY_KINDS.includes(record.data.kind);
}
