import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import { aChart, aClinicPlan, MAYA_ID, reactionAt, THEO } from '@smidgen/dev/samples';
import { familyColors } from '@smidgen/theme';
import { expect, test } from 'vitest';
import { record, setUpApi, tablesHolding } from '../harness';
import { browserOf, daysAgo, newAdmin, newPatient, TODAY } from './portal';

const api = setUpApi('PostgreSQL');
const NOTE = { text: 'Reached Dana', followUpOn: '2027-03-02' };

async function notedPatient(note = NOTE) {
  const patient = await newPatient(api);
  await patient.staff.post(`${patient.path}/staff-notes`, note).expect(200);
  return patient;
}

async function countToReview(staff) {
  const browser = await browserOf(api, staff);
  return (await browser.read('/patients')).counts.needs_review;
}

test('a staff note is signed', async () => {
  const { staff, read } = await notedPatient();

  expect((await read()).followUps).toMatchObject([{ ...NOTE, staffName: staff.name }]);
});

test('neither a staff note nor the chart number reaches the phone', async () => {
  const { staff, phone, path } = await notedPatient();
  await staff.put(`${path}/contact`, { chartNumber: 'MRN 20417' }).expect(200);

  expect(JSON.stringify(await phone.pull())).not.toMatch(/Reached Dana|MRN/);
});

test('a follow-up brings the patient back to the list on its day', async () => {
  const { staff } = await notedPatient();
  const before = await countToReview(staff);

  api.advance({ hours: 12 });

  expect([before, await countToReview(staff)]).toEqual([0, 1]);
});

test('a follow-up that is done leaves the list', async () => {
  const { staff, path, read } = await notedPatient({ ...NOTE, followUpOn: TODAY });
  const [{ id }] = (await read()).followUps;
  const before = await countToReview(staff);

  await staff.post(`${path}/follow-up-done`, { noteId: id }).expect(200);

  expect([before, await countToReview(staff)]).toEqual([1, 0]);
});

test('a retried Save makes one note, with the later words', async () => {
  const requestId = 'one-form-saved-twice';
  const { staff, path } = await notedPatient({ ...NOTE, requestId });

  const response = await staff.post(`${path}/staff-notes`, {
    ...NOTE,
    text: 'No answer',
    requestId,
  });

  expect(response.body.followUps).toMatchObject([{ text: 'No answer' }]);
});

test('a review whose follow-up is in the past marks nothing', async () => {
  const { staff, path, read } = await newPatient(api, { entries: [reactionAt(daysAgo(0))] });
  const [{ reviewKeys }] = (await read()).alerts;

  const staffNote = { followUpOn: '2026-03-02' };
  await staff.post(`${path}/reviews`, { reviewKeys, staffNote }).expect(400);

  expect(await countToReview(staff)).toBe(1);
});

test('deleting the patient erases the staff notes and the parent’s name', async () => {
  const { staff, phone, path } = await notedPatient();
  await staff.put(`${path}/contact`, { parentName: 'Dana Ellis' }).expect(200);

  await phone.delete(`/patients/${MAYA_ID}`).expect(204);

  expect(await tablesHolding(api.database, 'Dana')).toEqual([]);
});

test.each([
  ['Mimi', 'Mimi'],
  ['MAYA', null],
])('where the family calls Maya %s, staff see %s beside her name', async (name, nameInApp) => {
  const { phone, chart, read } = await newPatient(api);

  await phone.push(record('patient', { ...chart.patient, name }, 2));

  expect((await read()).nameInApp).toBe(nameInApp);
});

test('a younger sibling has the colour that the phone gives them', async () => {
  const staff = await newAdmin(api);
  const maya = aChart({ addedAt: daysAgo(2) });
  const theo = aChart({ patient: THEO, clinicPlan: aClinicPlan(), addedAt: daysAgo(1) });
  await addLinkedFamily(staff.context, [maya, theo]);

  const { color } = await staff.read(`/patients/${theo.clinicPlan.linkId}`);

  expect(color).toEqual(familyColors([maya.patient, theo.patient]).get(THEO.id));
});
