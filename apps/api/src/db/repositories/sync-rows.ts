import type { Entry, ServerRecord } from '@smidgen/core';
import type { syncRecords } from '../schema';
import { parseRecord } from '../stored-json';

export interface FoundRecords {
  records: ServerRecord[];
  deletedPatientIds: string[];
}

type EntryColumns = Pick<Entry, 'kind' | 'day' | 'deviceTime' | 'removedAt'>;

/** The fields that `log_entries` repeats beside an entry's JSON, so that they can be indexed. */
export function entryColumns({ kind, day, deviceTime, removedAt }: Entry): EntryColumns {
  return { kind, day, deviceTime, removedAt };
}

type SyncRow = typeof syncRecords.$inferSelect;

export function parseServerRecord(row: SyncRow): ServerRecord {
  return { record: parseRecord(row), serverTime: row.serverTime };
}

export function parseSyncRows(rows: SyncRow[]): FoundRecords {
  const found: FoundRecords = { records: [], deletedPatientIds: [] };
  for (const row of rows) {
    if (row.type === 'deletedPatient') found.deletedPatientIds.push(row.id);
    else found.records.push(parseServerRecord(row));
  }
  return found;
}
