import type { Entry, Instant, RecordType, ServerRecord, SyncRecord } from '@smidgen/core';

export type EntryRecord = Extract<SyncRecord, { type: 'entry' }>;

export interface EntryVersion {
  revision: number;
  fingerprint: string;
  keptAt: Instant;
  data: Entry;
}

export interface FoundRecords {
  records: ServerRecord[];
  deletedPatientIds: string[];
}

/** One account's records, while its lock is held. All of the work is stored, or none of it. */
export interface AccountRecords {
  /** Of any type: a patient's id finds the patient, both plans, or the mark of their deletion. */
  find(ids: string[]): Promise<FoundRecords>;
  list(types: RecordType[]): Promise<ServerRecord[]>;
  /** Adds or replaces each record, and raises the account's counter so that phones pull it. */
  write(records: ServerRecord[]): Promise<void>;
  /** Passes over a version that it already keeps. */
  keepVersions(versions: EntryVersion[]): Promise<void>;
  /** Deletes all that belongs to the patient, and leaves a mark that phones pull. */
  deletePatient(patientId: string, deletedAt: Instant): Promise<void>;
}

export interface RecordRepository {
  withLock<Result>(
    accountId: string,
    work: (records: AccountRecords) => Promise<Result>,
  ): Promise<Result>;
  /** Adds the entries whose id is new and whose patient is stored, and says how many those were. */
  addNewEntries(accountId: string, entries: EntryRecord[], serverTime: Instant): Promise<number>;
  /** The oldest changes first. `lastCounter` is that of the last one, or else `counter`. */
  changesAfter(
    accountId: string,
    counter: number,
    limit: number,
  ): Promise<FoundRecords & { lastCounter: number }>;
}
