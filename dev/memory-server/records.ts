import type { AccountRecords, RecordRepository } from '@smidgen/api/src/repositories';
import { byKey, keyOf, patientKeyOf } from '@smidgen/api/src/services/sync/record-key';
import { patientIdOf, recordIdOf, type ServerRecord } from '@smidgen/core';
import { accountIn, type AccountMemory, type Memory, type RecordTables } from './memory';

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

    write(records) {
      for (const stored of records) {
        tables.records.set(keyOf(stored.record), { stored, counter: nextCounter() });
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
  held: AccountMemory,
  work: (records: AccountRecords) => Promise<Result>,
): Promise<Result> {
  const tables = {
    records: new Map(held.tables.records),
    deletedPatients: new Map(held.tables.deletedPatients),
    versions: new Map(held.tables.versions),
  };
  let { syncCounter } = held.sync;
  const result = await work(accountRecords(tables, () => ++syncCounter));

  held.tables = tables;
  held.sync = { ...held.sync, syncCounter };
  return result;
}

export function memoryRecords(memory: Memory): RecordRepository {
  const withLock: RecordRepository['withLock'] = (accountId, work) => {
    const held = accountIn(memory, accountId);
    const result = held.lock.then(() => transact(held, work));
    held.lock = Promise.allSettled([result]);
    return result;
  };

  return {
    withLock,

    addNewEntries: (accountId, entries, serverTime) =>
      withLock(accountId, async (account) => {
        const found = await account.find([...entries.map(recordIdOf), ...entries.map(patientIdOf)]);
        const known = new Set(byKey(found.records).keys());
        const added: ServerRecord[] = [];
        for (const record of entries) {
          if (known.has(keyOf(record)) || !known.has(patientKeyOf(record))) continue;
          known.add(keyOf(record));
          added.push({ record, serverTime });
        }
        await account.write(added);
        return added.length;
      }),

    changesAfter(accountId, after, limit) {
      const { records, deletedPatients } = accountIn(memory, accountId).tables;
      const deletions = [...deletedPatients].map(([patientId, counter]) => ({
        patientId,
        counter,
      }));
      const page = [...records.values(), ...deletions]
        .filter(({ counter }) => counter > after)
        .sort((a, b) => a.counter - b.counter)
        .slice(0, limit);

      return Promise.resolve({
        records: page.filter((row) => 'stored' in row).map(({ stored }) => stored),
        deletedPatientIds: page
          .filter((row) => 'patientId' in row)
          .map(({ patientId }) => patientId),
        lastCounter: page.at(-1)?.counter ?? after,
      });
    },
  };
}
