import { patientIdOf, recordIdOf, type ServerRecord, type SyncRecord } from '@smidgen/core';

/** Unique within an account. */
export function keyOf(record: SyncRecord): string {
  return `${record.type} ${recordIdOf(record)}`;
}

export function byKey(records: ServerRecord[]): Map<string, ServerRecord> {
  return new Map(records.map((stored) => [keyOf(stored.record), stored]));
}

export function patientKeyOf(record: SyncRecord): string {
  return `patient ${patientIdOf(record)}`;
}
