import journal from '@smidgen/api/migrations/meta/_journal.json';
import { migrateDatabase } from '@smidgen/api/src/db/migrate';
import { deviceSessions, linkCodes } from '@smidgen/api/src/db/schema';
import { isServerOwned, syncRecordSchema, upgradeRecord } from '@smidgen/core';
import { startPostgresApi } from '@smidgen/dev/local-api/postgres';
import { THEO } from '@smidgen/dev/samples';
import { isNotNull } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { dataIn, newPhone, phoneOf, post, secondPhone, START } from '../harness';
import { restoreSample } from '../harness/released';
import { alertLabels, browserOf, redeem } from '../clinic/portal';

// Drizzle silently skips a migration whose time is not later than the last one applied.
test('each migration’s time is later than the one before', () => {
  const times = journal.entries.map(({ when }) => when);

  expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
});

describe('the database of release 1.0', () => {
  const MAYA = '/patients/9a86490a-db97-40a9-bc50-407bf19721a5';
  const OPEN_CODE = 'EKEQ7KFG';
  // What the family's phone held when the dump was made.
  const CURSOR = 'b3bdc1a3-a76c-4c02-8fb7-d149bdc6815a.36';
  const REFRESH_TOKEN =
    '28cc5d14-3fee-465b-a39d-865a667257f5.__ryLAIO2lXSaiicLVDuDP-x3TrhEWxiTPU_3uAMGqw.GSwZIOWt5VATUfb3dA-jxujZblsdB7Ydd72FVHEncRU';

  let api, database, releasedRecords, phone, staff;

  beforeEach(async () => {
    const scratch = await restoreSample('version-1.sql');
    database = scratch.database;
    releasedRecords = (
      await database.execute(
        'select type, revision::float8, data from sync_records where revision is not null order by counter',
      )
    ).rows;

    await migrateDatabase(database);
    api = await startPostgresApi(database, { now: () => new Date(START) });
    phone = phoneOf(api, (await post(api, '/auth/refresh', { refreshToken: REFRESH_TOKEN })).body);
    staff = await browserOf(api, { email: 'asha@riverside.example' });
    return () => api.close().then(scratch.drop);
  });

  const upgraded = (record) => syncRecordSchema.parse(upgradeRecord(record, 1));

  test('gives a phone every record', async () => {
    const page = await phone.pull();

    expect(page.records.map(({ record }) => record)).toEqual(releasedRecords.map(upgraded));
    expect(page.records).toHaveLength(30);
    expect(new Set(dataIn(page, 'entry').map(({ kind }) => kind)).size).toBe(13);
    expect(page.deletedPatientIds).toHaveLength(1);
  });

  test('keeps the signed-in phone’s cursor', async () => {
    expect(await phone.pull(CURSOR)).toMatchObject({ restarted: false, records: [] });
  });

  test('keeps the family’s password and subscription', async () => {
    const another = await secondPhone(api, { account: { email: 'dana@example.com' } });

    expect((await another.get('/subscription')).body).toMatchObject({
      state: 'trial',
      plan: 'yearly',
    });
  });

  describe('a push that names no format', () => {
    const ownRecords = () => releasedRecords.filter((record) => !isServerOwned(upgraded(record)));

    test('is upgraded from format 1', async () => {
      const newcomer = await newPhone(api);

      await newcomer.post('/sync', { records: ownRecords() }).expect(200);

      const pulled = (await newcomer.pull()).records.map(({ record }) => record);
      expect(new Set(pulled)).toEqual(new Set(ownRecords().map(upgraded)));
    });

    test('changes nothing when it repeats what is stored', async () => {
      const { body } = await phone.post('/sync', { records: ownRecords() });

      expect(new Set(body.results.map(({ outcome }) => outcome))).toEqual(new Set(['stored']));
      expect((await phone.pull(CURSOR)).records).toEqual([]);
    });
  });

  test('lists the linked patient, without what staff had reviewed', async () => {
    const { rows } = await staff.read('/patients');

    expect(rows).toMatchObject([{ name: 'Maya Lind', step: { number: 5 }, today: 'due' }]);
    expect(alertLabels(rows[0])).toEqual(['Mild reaction', '2 days missed']);
    expect(rows[0].lastSevenDays.map(({ status }) => status).join(' ')).toBe(
      'missed taken held taken taken taken due',
    );
  });

  test('shows the patient’s page as that release did', async () => {
    expect(await staff.read(MAYA)).toMatchObject({
      timeZone: 'Europe/London',
      phoneHasCurrentPlan: true,
      adherence: { dosedDays: 7, totalDays: 11 },
      hold: null,
      pause: null,
    });
  });

  test('keeps the log, with an edited dose’s earlier version', async () => {
    const { rows } = await staff.read(`${MAYA}/log`);

    expect(rows).toHaveLength(19);
    expect(rows.filter(({ earlierVersions }) => earlierVersions.length > 0)).toMatchObject([
      { entry: { note: 'With yogurt' }, earlierVersions: [{ kind: 'dose', note: '' }] },
    ]);
  });

  test.each([
    ['/protocols', ['Peanut ladder', 'Standard peanut protocol']],
    ['/action-plans', ['Standard action plan']],
  ])('keeps the templates under %s', async (path, names) => {
    expect((await staff.read(path)).map(({ content }) => content.name)).toEqual(names);
  });

  test('keeps the staff', async () => {
    expect((await staff.read('/clinic')).staff).toMatchObject([
      { name: 'Dr. Asha Rao', role: 'admin' },
      { name: 'Nina Park', role: 'member' },
    ]);
  });

  test('lists its open and used link codes', async () => {
    const { rows } = await staff.read('/link-codes');

    expect(rows.map(({ step }) => step.number)).toEqual([2, 4, 4]);
    expect(rows[0]).toMatchObject({ code: OPEN_CODE, state: 'valid' });
  });

  test('links a patient with its open code', async () => {
    const { body } = await redeem(phone, OPEN_CODE, { ...THEO, name: 'Theo Lind' }).expect(200);

    expect(dataIn(body, 'clinicPlan')).toMatchObject([{ stepId: 'step-2', unlinkedAt: null }]);
  });

  test('credits the account’s last pull to its only phone', async () => {
    expect(await database.select().from(deviceSessions)).toMatchObject([
      { cursor: CURSOR, lastSyncAt: '2027-03-01T11:00:00.000Z', timeZone: 'Europe/London' },
    ]);
  });

  test('dates the link that had ended', async () => {
    expect(
      await database.select().from(linkCodes).where(isNotNull(linkCodes.unlinkedAt)),
    ).toMatchObject([{ patientName: 'Theo Lind', unlinkedAt: '2027-02-18T15:00:00.001Z' }]);
  });
});
