import { ILLNESS_HALVES, MAYA_ID, aProtocol } from '@smidgen/dev/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpApi, START, tablesHolding } from '../harness';
import { newAdmin, newColleague, newPatient, unlink, type Staff } from './portal';

const api = setUpApi('PostgreSQL');

async function auditOf(admin: Staff, query = '') {
  return (await admin.read(`/audit?${query}`)).rows.filter(({ action }) => action !== 'signed_in');
}

test('the audit list says who viewed, exported or changed what, and when', async () => {
  const { staff: admin, path, chart } = await newPatient(api);
  const nurse = await newColleague(api, admin, { name: 'Nina Park' });

  await nurse.get(path);
  await nurse.get(`${path}/log.csv`);
  await nurse.post(`${path}/pause`);

  const event = {
    staffName: 'Nina Park',
    subject: 'Maya',
    linkId: chart.clinicPlan.linkId,
    at: START,
  };
  expect(await auditOf(admin)).toMatchObject([
    { ...event, action: 'paused' },
    { ...event, action: 'exported_log' },
    { ...event, action: 'viewed_patient' },
  ]);
});

test('the requests of one visit make one row, and a later visit another', async () => {
  const { staff, path } = await newPatient(api);

  await Promise.all([path, `${path}/log`, `${path}/chart`].map(staff.read));
  api.advance({ minutes: 15 });
  await staff.read(`${path}/log`);

  expect(await auditOf(staff)).toMatchObject([
    { action: 'viewed_patient' },
    { action: 'viewed_patient' },
  ]);
});

test('a refused change is not listed', async () => {
  const { staff, path } = await newPatient(api);

  await staff.post(`${path}/resume`).expect(409);

  expect(await auditOf(staff)).toEqual([]);
});

test('an unlinked patient is named until the family deletes them', async () => {
  const { staff, phone, path } = await newPatient(api);
  await staff.post(`${path}/unlink`);
  const before = await auditOf(staff);

  await phone.delete(`/patients/${MAYA_ID}`);

  expect(before).toMatchObject([{ action: 'unlinked', subject: 'Maya', linkId: null }]);
  expect(await auditOf(staff)).toMatchObject([{ subject: 'A deleted patient' }]);
});

test('what a removed staff member did stays listed', async () => {
  const admin = await newAdmin(api);
  const nurse = await newColleague(api, admin, { name: 'Nina Park' });
  await nurse.get('/patients');

  await admin.delete(`/staff/${nurse.id}`);

  expect(await auditOf(admin)).toMatchObject([
    { action: 'removed_staff', subject: 'Nina Park' },
    { action: 'viewed_patients', staffName: 'Nina Park' },
  ]);
});

test('a family’s unlink is listed', async () => {
  const { staff, phone } = await newPatient(api);

  await unlink(phone);

  expect(await auditOf(staff)).toMatchObject([
    { action: 'unlinked', staffName: 'The family', subject: 'Maya' },
  ]);
});

describe('after a rule is changed', () => {
  let patient;
  beforeEach(async () => {
    patient = await newPatient(api);
    const rules = aProtocol().rules.with(0, { ...ILLNESS_HALVES, reducePercent: 25 });
    await patient.staff
      .put(`${patient.path}/protocol`, { version: 1, protocol: aProtocol({ rules }) })
      .expect(200);
  });

  test('its row says what it was and what it is now', async () => {
    const [{ detail }] = await auditOf(patient.staff);

    expect(detail.split('\n')).toEqual([
      `Was: “${ILLNESS_HALVES.question}” reduces 50%`,
      `Now: “${ILLNESS_HALVES.question}” reduces 25%`,
    ]);
  });

  test('deleting the patient erases what was set', async () => {
    await patient.phone.delete(`/patients/${MAYA_ID}`);

    expect(await tablesHolding(api.database, 'reduces 25')).toEqual([]);
  });
});

test.each([
  ['filter=care', ['paused']],
  ['filter=views', ['viewed_patients']],
  ['search=soren', ['viewed_patients']],
  ['search=MAYA', ['paused']],
  ['since=2027-03-01T12:05:00Z', ['viewed_patients']],
  ['until=2027-03-01T12:05:00Z', ['paused']],
])('%s lists %j', async (query, actions) => {
  const { staff: admin, path } = await newPatient(api);
  const nurse = await newColleague(api, admin, { name: 'Søren Park' });
  await admin.post(`${path}/pause`);
  api.advance({ minutes: 10 });
  await nurse.get('/patients');

  expect((await auditOf(admin, query)).map(({ action }) => action)).toEqual(actions);
});
