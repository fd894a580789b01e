import { afterRestore } from '@smidgen/api/src/commands/after-restore';
import { logEntries } from '@smidgen/api/src/db/schema';
import { dailyDoses, removed, takenAt } from '@smidgen/dev/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import { record, setUpApi } from '../harness';
import { browserOf, daysAgo, newPatient } from './portal';

describe('a log that the server has read before', () => {
  const api = setUpApi('PostgreSQL');
  const [first, second] = dailyDoses(2, daysAgo(1));
  let patient;
  beforeEach(async () => {
    patient = await newPatient(api, { entries: [first, second] });
    await patient.read();
  });

  async function listedIds(staff = patient.staff) {
    return (await staff.read(`${patient.path}/log`)).rows.map(({ entry }) => entry.id);
  }

  test('gains a dose that syncs late', async () => {
    const late = takenAt(daysAgo(3));

    await patient.phone.push(record('entry', late));

    expect(await listedIds()).toEqual([second.id, first.id, late.id]);
  });

  test('no longer counts a dose that is removed', async () => {
    await patient.phone.push(record('entry', removed(second), 2));

    expect((await patient.read()).adherence.dosedDays).toBe(1);
  });

  test('loses what a restore from backup lost', async () => {
    await api.database.delete(logEntries);

    await afterRestore(api.database);

    expect(await listedIds(await browserOf(api, patient.staff))).toEqual([]);
  });
});
