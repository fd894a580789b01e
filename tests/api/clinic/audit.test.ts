import { MAYA_ID } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { setUpApi, START } from '../harness';
import { newAdmin, newColleague, newPatient, type Staff } from './portal';

const api = setUpApi('PostgreSQL');

async function auditOf(admin: Staff) {
  return (await admin.read('/audit')).rows.filter(({ action }) => action !== 'signed_in');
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

test('the server’s own log holds no name that was searched for, and no cookie', async () => {
  const { staff } = await newPatient(api);

  await staff.read('/patients?search=Maya');

  expect(api.logLines.join('')).toContain('/patients');
  expect(api.logLines.join('')).not.toMatch(/Maya|smidgen_staff/);
});
