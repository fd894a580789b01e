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
  // The push settles this one, so that the server sees it and keeps whichever version loses.
  if (ours.syncState !== 'synced') return false;
  if (theirs.record.revision < ours.record.revision) return false;
  // The phone's own pushes come back with the next pull, and need no second write.
  return JSON.stringify(theirs) !== JSON.stringify(ours);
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
