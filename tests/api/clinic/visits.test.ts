import { lowerDoseAt, pausedAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { setUpApi, START } from '../harness';
import { daysAgo, newPatient, pulled, UP_ONE_STEP } from './portal';

const api = setUpApi('PostgreSQL');

const requestId = 'one-form-saved-twice';
const VISIT = {
  outcome: 'tolerated',
  at: START,
  dose: { ...UP_ONE_STEP, watchedMinutes: 60 },
  nextVisit: { day: '2027-03-15', timeOfDay: '10:00' },
};

test('a visit reaches the phone with its dose, its step and the next visit, all signed', async () => {
  const { staff, phone, path } = await newPatient(api);

  await staff.post(`${path}/visits`, VISIT).expect(200);

  expect(await pulled(phone, 'entry')).toMatchObject(
    ['dose', 'visit', 'next_visit', 'step_change'].map((kind) => ({
      kind,
      authorName: staff.name,
    })),
  );
});

test('an undone visit leaves the patient on the old step, with today’s dose still due', async () => {
  const { staff, phone, path } = await newPatient(api);
  await staff.post(`${path}/visits`, VISIT).expect(200);
  const visit = (await pulled(phone, 'entry')).find(({ kind }) => kind === 'visit');

  const response = await staff.post(`${path}/undo-visit`, { visitId: visit.id });

  expect(response.body).toMatchObject({ today: 'due', step: { number: 4 }, nextVisit: null });
});

test('the audit list says what undoing a visit removed', async () => {
  const { staff, phone, path } = await newPatient(api);
  await staff.post(`${path}/visits`, VISIT).expect(200);
  const visit = (await pulled(phone, 'entry')).find(({ kind }) => kind === 'visit');

  await staff.post(`${path}/undo-visit`, { visitId: visit.id });

  expect((await staff.read('/audit')).rows[0].detail).toMatch(/Removed: 40\smg at the clinic/);
});

test.each([
  ['visits', VISIT],
  ['step', UP_ONE_STEP],
  ['lower-dose', { stages: [{ percentOfDose: 50, doseCount: 2 }] }],
  ['next-visit', { nextVisit: VISIT.nextVisit }],
  ['resume', {}],
])('a retried Save of /%s succeeds, and writes nothing more', async (action, order) => {
  const { staff, phone, path } = await newPatient(api, { entries: [pausedAt(daysAgo(1))] });
  const save = () => staff.post(`${path}/${action}`, { ...order, requestId }).expect(200);
  await save();
  const { cursor } = await phone.pull();

  await save();

  expect((await phone.pull(cursor)).records).toEqual([]);
});

test('a form that was changed after its first try went through is told so', async () => {
  const { staff, path } = await newPatient(api);
  await staff.post(`${path}/visits`, { ...VISIT, requestId }).expect(200);

  const response = await staff.post(`${path}/visits`, { ...VISIT, outcome: 'reacted', requestId });

  expect(response).toMatchObject({ status: 409, body: { code: 'already_saved' } });
});

test('a page that has not shown a colleague’s lower dose can’t replace it', async () => {
  const { staff, path } = await newPatient(api, { entries: [lowerDoseAt(daysAgo(1))] });

  const response = await staff.post(`${path}/lower-dose`, { stages: [], lastOrderAt: null });

  expect(response).toMatchObject({ status: 409, body: { code: 'newer_order' } });
});
