import { patientRows } from '@smidgen/api/src/db/schema';
import { refreshPatientLists } from '@smidgen/api/src/jobs/refresh-patient-lists';
import { instantOf } from '@smidgen/core';
import { startPostgresApi } from '@smidgen/dev/local-api/postgres';
import { setSubscription } from '@smidgen/dev/local-api/seed';
import { deferredAt, MAYA_ID, reactionAt, takenAt } from '@smidgen/dev/samples';
import { subDays } from 'date-fns';
import { expect, onTestFinished, test } from 'vitest';
import { record, setUpApi, stallWritesTo, START, startServer, tablesHolding } from '../harness';
import { alertLabels, browserOf, daysAgo, newPatient, unlink } from './portal';

const api = setUpApi('PostgreSQL');

/** Signs in each time, since tests move the clock past the end of a session. */
async function loadRows(staff, server = api) {
  const browser = await browserOf(server, staff);
  return (await browser.read('/patients')).rows;
}

/** A patient whose row is already cached. */
async function listedPatient(facts = {}, report = {}) {
  const patient = await newPatient(api, facts, report);
  const reload = async () => (await loadRows(patient.staff))[0];
  return { ...patient, reload, firstRow: await reload() };
}

async function computedTimes() {
  const rows = await api.database.select().from(patientRows).orderBy(patientRows.validFrom);
  return rows.map(({ validFrom }) => validFrom);
}

test('a pull on the same day leaves the cached row in use', async () => {
  const { phone, reload } = await listedPatient();
  api.advance({ minutes: 5 });

  await phone.pull();
  await reload();

  expect(await computedTimes()).toEqual([START]);
});

test.each([
  ['computes rows before anyone loads the list', new AbortController().signal, [START]],
  ['does no more once the server is stopping', AbortSignal.abort(), []],
])('the periodic refresh %s', async (_name, signal, times) => {
  await newPatient(api);

  await refreshPatientLists({ ...api.services, database: api.database, buildId: 'test' }, signal);

  expect(await computedTimes()).toEqual(times);
});

test('the row follows a new dose', async () => {
  const { phone, reload } = await listedPatient();

  await phone.push(record('entry', takenAt(daysAgo(0))));

  expect((await reload()).today).toBe('taken');
});

test('the row follows an edit', async () => {
  const dose = takenAt(daysAgo(0));
  const { phone, reload } = await listedPatient({ entries: [dose] });

  await phone.push(record('entry', takenAt(daysAgo(1), { id: dose.id }), 2));

  expect((await reload()).lastDose.day).toBe('2027-02-28');
});

test('the row follows a pause', async () => {
  const { staff, path, reload } = await listedPatient();

  await staff.post(`${path}/pause`).expect(200);

  expect(alertLabels(await reload())).toEqual(['Dosing paused']);
});

test('the row follows a review', async () => {
  const { staff, path, reload, firstRow } = await listedPatient({
    entries: [reactionAt(daysAgo(0))],
  });

  await staff.post(`${path}/reviews`, { reviewKeys: firstRow.alerts[0].reviewKeys }).expect(200);

  expect(alertLabels(await reload())).toEqual([]);
});

test('the row follows the first pull after days with no sync', async () => {
  const { phone, reload, firstRow } = await listedPatient(
    {},
    { lastSyncAt: instantOf(daysAgo(2)) },
  );

  await phone.pull();

  expect([firstRow, await reload()].map(alertLabels)).toEqual([['No sync for 2 days'], []]);
});

test('the row follows a change of time zone', async () => {
  const { phone, reload } = await listedPatient();

  await phone.get('/sync?timeZone=Pacific/Auckland').expect(200);

  expect((await reload()).lastSevenDays.at(-1).day).toBe('2027-03-02');
});

test('the row follows a cancelled subscription', async () => {
  const { phone, reload } = await listedPatient();

  await phone.post('/subscription/manage', { action: 'cancel' }).expect(200);

  expect((await reload()).today).toBe('locked');
});

test('the row follows the end of the paid period', async () => {
  const { phone, reload } = await listedPatient();
  const periodEndsAt = instantOf(daysAgo(0, '13:00'));
  await setSubscription(api.services, phone.account.id, 'active', { periodEndsAt });
  const before = await reload();

  api.advance({ hours: 1 });

  expect([before.today, (await reload()).today]).toEqual(['due', 'locked']);
});

test('the row follows the patient’s midnight', async () => {
  const { reload } = await listedPatient({}, { timeZone: 'Asia/Tokyo' });

  api.advance({ hours: 3 });

  expect((await reload()).lastSevenDays.at(-1).day).toBe('2027-03-02');
});

test('the row follows the end of a deferral', async () => {
  const { reload, firstRow } = await listedPatient({
    entries: [deferredAt(daysAgo(1, '13:00'), 24)],
  });

  api.advance({ hours: 1 });

  expect([firstRow.today, (await reload()).today]).toEqual(['deferred', 'due']);
});

test('the row follows a clock that is set back', async () => {
  const { reload } = await listedPatient();

  api.advance({ days: -1 });

  expect((await reload()).lastSevenDays.at(-1).day).toBe('2027-02-28');
});

test('a dose that arrives while the row is being saved shows at the next load', async () => {
  const { staff, phone } = await newPatient(api);
  const stall = await stallWritesTo('patient_rows', api.database);
  const firstLoad = loadRows(staff);
  await stall.untilStalled();

  await phone.push(record('entry', takenAt(daysAgo(0))));
  await stall.release();
  await firstLoad;

  expect(await loadRows(staff)).toMatchObject([{ today: 'taken' }]);
});

test('the row goes with the link', async () => {
  const { staff, phone } = await listedPatient();

  await unlink(phone);

  expect(await loadRows(staff)).toEqual([]);
});

test('deleting the patient erases the row', async () => {
  const { phone } = await listedPatient();

  await phone.delete(`/patients/${MAYA_ID}`).expect(204);

  expect(await tablesHolding(api.database, 'Maya')).toEqual([]);
});

test('another build does not use this build’s rows', async () => {
  const { staff, firstRow } = await listedPatient();
  await api.database.update(patientRows).set({ data: { ...firstRow, today: 'missed' } });
  const nextBuild = await startPostgresApi(api.database, { now: () => api.now });
  onTestFinished(() => nextBuild.close());

  expect(await loadRows(staff, nextBuild)).toMatchObject([{ today: 'due' }]);
});

test('a retired build’s rows are deleted', async () => {
  const { reload } = await listedPatient();
  const validUntil = instantOf(subDays(api.now, 2));
  await api.database.update(patientRows).set({ buildId: 'retired', validUntil });

  await reload();

  expect(await tablesHolding(api.database, 'retired')).toEqual([]);
});

test('two processes of one build share their rows', async () => {
  const { staff } = await newPatient(api);
  const servers = await Promise.all([startServer(api.databaseUrl), startServer(api.databaseUrl)]);

  const lists = await Promise.all(servers.map((server) => loadRows(staff, server)));

  expect(lists).toMatchObject([[{ name: 'Maya' }], [{ name: 'Maya' }]]);
  expect(await computedTimes()).toHaveLength(1);
});
