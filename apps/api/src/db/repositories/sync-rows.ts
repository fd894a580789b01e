import type { Instant, SyncRecord } from '@smidgen/core';
import { sql } from 'drizzle-orm';
import type { FoundRecords } from '../../repositories';
import { syncRecords } from '../schema';

interface SyncRow {
  record: SyncRecord | { type: 'deletedPatient'; data: { id: string } };
  serverTime: Instant;
}

export const syncRowFields = {
  record: sql<SyncRow['record']>`json_build_object(
    'type', ${syncRecords.type}, 'revision', ${syncRecords.revision}, 'data', ${syncRecords.data}
  )`,
  serverTime: syncRecords.serverTime,
  counter: syncRecords.counter,
};

export function sortOutRows(rows: SyncRow[]): FoundRecords {
  const found: FoundRecords = { records: [], deletedPatientIds: [] };
  for (const { record, serverTime } of rows) {
    if (record.type === 'deletedPatient') found.deletedPatientIds.push(record.data.id);
    else found.records.push({ record, serverTime });
  }
  return found;
}
