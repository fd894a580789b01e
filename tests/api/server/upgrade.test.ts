import { migrateDatabase } from '@smidgen/api/src/db/migrate';
import { openReactionOf, recordKey, todayStatus, upgradeRecord } from '@smidgen/core';
import { startPostgresApi } from '@smidgen/dev/local-api/postgres';
import { storedEntries, storedRecords } from '@smidgen/dev/local-api/seed';
import { createMovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { addDays } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { Phone } from '../../sync/harness/phone';
import { browserOf } from '../clinic/portal';
import { readSample, restoreSample } from '../harness/released';

const dataByKey = (records) =>
  Object.fromEntries(records.map((record) => [recordKey(record), record.data]));

// Each sample is a database and one phone of its family, frozen at the same moment.
// The phone is offline. It holds an unsent dose, and a reaction that is open after epinephrine.
describe.each([
  ['1.0', 'version-1-family', [40]],
  ['1.1', 'version-2-family', [320, 40, 400]],
])('a family that was on release %s', (_release, sample, unsentMg) => {
  let api, clock, phone, releasedRecords;

  beforeEach(async () => {
    const { frozenAt, storage, keychain } = JSON.parse(await readSample(`${sample}.json`));
    releasedRecords = Object.entries(storage)
      .filter(([key]) => key.includes('/records/'))
      .flatMap(([, { version, data }]) => data.map(({ record }) => upgradeRecord(record, version)));

    const scratch = await restoreSample(`${sample}.sql`);
    await migrateDatabase(scratch.database);
    clock = createMovableClock(new Date(frozenAt), { frozen: true });
    api = await startPostgresApi(scratch.database, { now: clock.now });

    phone = new Phone(api.url, clock);
    await phone.keychain.write('tokens', JSON.stringify(keychain.tokens));
    for (const [key, value] of Object.entries(storage)) {
      await phone.storage.write(key, JSON.stringify(value));
    }
    await phone.restart({ online: false });
    return () => api.close().then(scratch.drop);
  });

  async function goOnline() {
    phone.services.network.setOnline(true);
    await phone.actions.syncNow();
  }

  const onServer = async ({ id }) =>
    (await storedEntries(api.services, phone.state.account.id)).find((entry) => entry.id === id);

  test('has every record on the phone before it connects', async () => {
    // Offline, a sync only reads the older months from storage.
    await phone.sync();

    expect(phone.requests).toEqual([]);
    expect(phone.state.sync.recovery).toBe('none');
    expect(dataByKey(phone.records)).toMatchObject(dataByKey(releasedRecords));
  });

  test('is still signed in once its access token has expired', async () => {
    clock.moveTo(addDays(clock.now(), 1));

    await goOnline();

    expect(phone.requests).toContain('POST /auth/refresh');
    expect(phone.state.account.email).toBe('dana@example.com');
    expect(phone.state.sync).toMatchObject({ failure: null, pendingCount: 0 });
  });

  test('can still log before it connects', () => {
    expect(phone.state.access.locked).toBe(false);
  });

  test('sends the unsent dose', async () => {
    const dose = phone.log.find(({ note }) => note === 'In applesauce');
    expect(await onServer(dose)).toBeUndefined();

    await goOnline();

    expect((await onServer(dose)).foods.map(({ takenMg }) => takenMg)).toEqual(unsentMg);
    expect(phone.storedAs(dose).syncState).toBe('synced');
  });

  test('carries on with the open reaction', () => {
    expect(todayStatus(phone.chart, clock.now())).toBe('reaction_open');
    expect(openReactionOf(phone.chart, clock.now())).toMatchObject({
      symptoms: ['wheeze'],
      tierReached: 'severe',
      actionsDone: [{ text: 'Gave epinephrine 0.15\u00a0mg', doneAt: '2027-03-01T11:57:00.000Z' }],
    });
  });

  test('shows the open reaction to the clinic', async () => {
    await goOnline();

    const staff = await browserOf(api, { email: 'asha@riverside.example' });
    expect((await staff.read('/patients')).rows).toMatchObject([{ today: 'reaction_open' }]);
  });

  test('keeps the reaction and its hold if the app is next opened a day later', async () => {
    const reaction = openReactionOf(phone.chart, clock.now());
    clock.moveTo(addDays(clock.now(), 1));

    await goOnline();

    expect(await onServer(reaction)).toMatchObject({ tier: 'severe', holdCause: 'epinephrine' });
    expect(todayStatus(phone.chart, clock.now())).toBe('held');
  });

  test('ends with the same records as the server, and none lost', async () => {
    await goOnline();

    const stored = await storedRecords(api.services, phone.state.account.id);
    const serverRecords = dataByKey(stored.map(({ record }) => record));
    expect(dataByKey(phone.records)).toEqual(serverRecords);
    expect(serverRecords).toMatchObject(dataByKey(releasedRecords));
  });

  test('does not take the upgrade for a restore from backup', async () => {
    await goOnline();

    expect(phone.chart.phone.restoreChanges).toEqual([]);
  });
});
