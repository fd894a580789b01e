import type { AccountRecords, RecordRepository } from '@smidgen/api/src/db/repositories';
import { patientIdOf, recordIdOf, recordKey, type ServerRecord } from '@smidgen/core';
import { accountIn, type AccountMemory, type Memory, type RecordTables } from './memory';

/** Like SQL's `group by` with a count. */
function tally<Row extends object>(rows: Row[]): (Row & { count: number })[] {
  const groups = new Map<string, Row & { count: number }>();
  for (const row of rows) {
    const key = Object.values(row).join();
    groups.set(key, { ...row, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()];
}

function accountRecords(tables: RecordTables, nextCounter: () => number): AccountRecords {
  const all = (): ServerRecord[] => [...tables.records.values()].map(({ stored }) => stored);

  return {
    find(ids) {
      const wanted = new Set(ids);
      return Promise.resolve({
        records: all().filter(({ record }) => wanted.has(recordIdOf(record))),
        deletedPatientIds: [...wanted].filter((id) => tables.deletedPatients.has(id)),
      });
    },

    list: (types) => Promise.resolve(all().filter(({ record }) => types.includes(record.type))),

    countEntries() {
      const entries = all().flatMap(({ record }) => (record.type === 'entry' ? record.data : []));
      const notes = entries.filter((entry) => entry.kind === 'added_note');
      return Promise.resolve({
        days: tally(entries.map(({ patientId, day }) => ({ patientId, day }))),
        notes: tally(notes.map(({ entryId }) => ({ entryId }))),
        versions: tally([...tables.versions.values()].map(({ data }) => ({ entryId: data.id }))),
      });
    },

    write(records) {
      for (const stored of records) {
        tables.records.set(recordKey(stored.record), { stored, counter: nextCounter() });
      }
      return Promise.resolve();
    },

    keepVersions(versions) {
      for (const version of versions) {
        const key = [version.data.id, version.revision, version.fingerprint].join(' ');
        if (!tables.versions.has(key)) tables.versions.set(key, version);
      }
      return Promise.resolve();
    },

    deletePatient(patientId) {
      for (const [key, { stored }] of tables.records) {
        if (patientIdOf(stored.record) === patientId) tables.records.delete(key);
      }
      for (const [key, { data }] of tables.versions) {
        if (data.patientId === patientId) tables.versions.delete(key);
      }
      if (!tables.deletedPatients.has(patientId)) {
        tables.deletedPatients.set(patientId, nextCounter());
      }
      return Promise.resolve();
    },
  };
}

/** Works on a copy, which takes the place of the tables only if the work succeeds. */
async function transact<Result>(
  accountMemory: AccountMemory,
  work: (records: AccountRecords) => Promise<Result>,
): Promise<Result> {
  const tables = {
    records: new Map(accountMemory.tables.records),
    deletedPatients: new Map(accountMemory.tables.deletedPatients),
    versions: new Map(accountMemory.tables.versions),
  };
  let { syncCounter } = accountMemory.sync;
  const result = await work(accountRecords(tables, () => ++syncCounter));

  accountMemory.tables = tables;
  accountMemory.sync = { ...accountMemory.sync, syncCounter };
  return result;
}

export function memoryRecords(memory: Memory): RecordRepository {
  const withLock: RecordRepository['withLock'] = (accountId, work) => {
    const accountMemory = accountIn(memory, accountId);
    const result = accountMemory.lock.then(() => transact(accountMemory, work));
    accountMemory.lock = Promise.allSettled([result]);
    return result;
  };

  return {
    withLock,

    // The fast path only saves PostgreSQL some round trips. With none added, the merge adds them.
    addNewEntries: () => Promise.resolve(0),

    changesAfter(accountId, after, limit) {
      const { records, deletedPatients } = accountIn(memory, accountId).tables;
      const deletions = [...deletedPatients].map(([deletedPatientId, counter]) => ({
        deletedPatientId,
        counter,
      }));
      const changes = [...records.values(), ...deletions]
        .filter(({ counter }) => counter > after)
        .sort((a, b) => a.counter - b.counter);
      return Promise.resolve(changes.slice(0, limit));
    },
  };
}
