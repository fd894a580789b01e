import { afterRestore } from '@smidgen/api/src/commands/after-restore';
import { accounts, deviceSessions, logEntries } from '@smidgen/api/src/db/schema';
import { jsonBytes, LIMITS, pullResponseSchema, RECORD_FORMAT } from '@smidgen/core';
import { writeRecords } from '@smidgen/dev/local-api/seed';
import {
  aChart,
  aClinicPlan,
  aMedication,
  aReminder,
  dailyDoses,
  recordsOf,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import {
  aDose,
  dataIn,
  edited,
  EVENING,
  maya,
  newPhone,
  queriesDuring,
  secondPhone,
  setUpApi,
  START,
  STORAGES,
  times,
} from '../harness';

describe.each(STORAGES)('pulling, on %s', (storage) => {
  const api = setUpApi(storage);

  test('a second phone gets the patient and the whole log, page by page', async () => {
    const chart = aChart({
      entries: dailyDoses(700, EVENING),
      reminders: [aReminder('19:00')],
      ownMedications: [aMedication()],
    });
    const records = recordsOf(chart);
    const phone = await newPhone(api);
    await phone.push(...records.slice(0, 400));
    await phone.push(...records.slice(400));
    const other = await secondPhone(api, phone);

    const first = pullResponseSchema.parse(await other.pull());
    const second = await other.pull(first.cursor);

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.records, ...second.records].map((stored) => stored.record)).toEqual(records);
  });

  test('a page of large records ends at its size, and the next goes on from there', async () => {
    const doses = dailyDoses(120, EVENING).map((dose) => ({ ...dose, note: '花'.repeat(2000) }));
    const phone = await newPhone(api, { records: recordsOf(aChart({ entries: doses })) });

    const first = await phone.pull();
    const second = await phone.pull(first.cursor);

    expect(jsonBytes(first)).toBeLessThan(LIMITS.pageBytes);
    expect([...dataIn(first, 'entry'), ...dataIn(second, 'entry')]).toEqual(doses);
  });

  test('with nothing new the answer is empty, and the cursor stays', async () => {
    const phone = await newPhone(api, { records: [maya] });
    const { cursor } = await phone.pull();

    expect(await phone.pull(cursor)).toEqual({
      format: RECORD_FORMAT,
      records: [],
      deletedPatientIds: [],
      cursor,
      hasMore: false,
      restarted: false,
      serverTime: START,
      phoneName: '',
      otherPhoneUsedAt: null,
    });
  });

  test('only what changed since the cursor comes', async () => {
    const [old, changed, added] = times(3, () => aDose());
    const edit = edited(changed, { note: 'With yoghurt' });
    const phone = await newPhone(api);
    await phone.push(maya, old, changed);
    const { cursor } = await phone.pull();

    await phone.push(added);
    await phone.push(edit);

    expect(dataIn(await phone.pull(cursor), 'entry')).toEqual([added.data, edit.data]);
  });

  test('what a clinic writes comes too', async () => {
    const phone = await newPhone(api, { records: [maya] });
    const { cursor } = await phone.pull();
    const plan = aClinicPlan();

    await writeRecords(api.services, phone.account.id, [{ type: 'clinicPlan', data: plan }]);

    expect(dataIn(await phone.pull(cursor), 'clinicPlan')).toEqual([plan]);
  });

  test.each([
    ['that is not a cursor', () => '2027-01-07T00:00:00Z'],
    ['from ahead of the server', (cursor) => `${cursor}0`],
    ['with a huge number', (cursor) => cursor + '9'.repeat(400)],
    ['of another account', async () => (await (await newPhone(api)).pull()).cursor],
  ])('a cursor %s restarts the pull', async (_name, spoil) => {
    const phone = await newPhone(api, { records: [maya] });
    const first = await phone.pull();

    expect(await phone.pull(await spoil(first.cursor))).toEqual({ ...first, restarted: true });
  });
});

describe('what a pull tells the clinic', () => {
  const api = setUpApi('PostgreSQL');
  const report = async () => (await api.database.select().from(deviceSessions))[0];

  test('the phone’s time zone and the time of the sync are kept', async () => {
    const phone = await newPhone(api);

    await phone.get('/sync').query({ timeZone: 'America/Chicago' });

    expect(await report()).toMatchObject({ timeZone: 'America/Chicago', lastSyncAt: START });
  });

  test.each(['Mars/Olympus', 'UTC\0', ''])(
    'the zone %j is passed over, and the pull works',
    async (timeZone) => {
      const phone = await newPhone(api);
      await phone.get('/sync').query({ timeZone: 'America/Chicago' });

      await phone.get('/sync').query({ timeZone }).expect(200);

      expect(await report()).toMatchObject({ timeZone: 'America/Chicago' });
    },
  );

  test('a pull with nothing new takes one query, its report included', async () => {
    const phone = await newPhone(api, { records: [maya] });
    const { cursor } = await phone.pull();
    api.advance({ minutes: 5 });

    expect(await queriesDuring(api.database, () => phone.pull(cursor))).toBe(1);
    expect(await report()).toMatchObject({ cursor, lastSyncAt: api.now.toISOString() });
  });
});

describe('after a restore from backup', () => {
  const api = setUpApi('PostgreSQL');

  test('an old cursor restarts the pull, even once the counter has grown past it', async () => {
    const before = await newPhone(api, { records: [maya] });
    const [backup] = await api.database.select().from(accounts);
    await before.push(aDose(), aDose());
    const { cursor } = await before.pull();
    await api.database.delete(logEntries);
    await api.database.update(accounts).set(backup);

    await afterRestore(api.database);
    const phone = await secondPhone(api, before);
    await phone.push(aDose(), aDose(), aDose());

    const page = await phone.pull(cursor);
    expect(page.restarted).toBe(true);
    expect(dataIn(page, 'entry')).toHaveLength(3);
  });
});
