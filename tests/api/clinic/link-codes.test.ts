import { newCodeRow, randomCode } from '@smidgen/api/src/clinic/link-codes';
import { linkCodes } from '@smidgen/api/src/db/schema';
import { OPEN_CODES_PER_CLINIC, STANDARD_ACTION_PLAN } from '@smidgen/core';
import { prescriptions } from '@smidgen/dev/demo/medications';
import { SUBLINGUAL_PEANUT } from '@smidgen/dev/demo/protocols';
import { MAYA_ID, reactionAt } from '@smidgen/dev/samples';
import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { expect, test } from 'vitest';
import { newPhone, record, setUpApi, stallWritesTo, tablesHolding, times } from '../harness';
import { aCodeRequest, daysAgo, newAdmin, newPatient, pulled, redeem, unlink } from './portal';

const api = setUpApi('PostgreSQL');

async function issue(facts = {}) {
  const admin = await newAdmin(api);
  const { body: issued } = await admin.post('/link-codes', aCodeRequest(facts)).expect(201);
  return { admin, issued, phone: await newPhone(api) };
}

test('a code has 8 characters, without look-alikes', async () => {
  const { issued } = await issue();

  for (const code of [issued.code, ...times(200, randomCode)]) {
    expect(code).toMatch(/^[^0O1IL2Z5S8BUV]{8}$/);
  }
});

test('a new code lasts 7 days', async () => {
  const { issued } = await issue();

  expect(issued).toMatchObject({ state: 'valid', expiresAt: '2027-03-08T12:00:00.000Z' });
});

test('the protocol, the starting step, the action plan and the medications reach the phone', async () => {
  const plan = {
    protocol: SUBLINGUAL_PEANUT,
    stepId: 'step-2',
    actionPlan: STANDARD_ACTION_PLAN,
    medications: prescriptions(0.3, api.now),
  };
  const { issued, phone } = await issue(plan);

  await redeem(phone, issued.code);

  expect(await pulled(phone, 'clinicPlan')).toMatchObject([plan]);
});

test('a used code leads to its patient, under the name that the clinic entered', async () => {
  const { admin, issued, phone } = await issue({ patientName: 'Margaret Ellis' });

  await redeem(phone, issued.code, { name: 'Peggy' }, { confirmedName: true });

  const [{ state, linkId }] = (await admin.read('/link-codes')).rows;
  expect(state).toBe('used');
  expect(await admin.read(`/patients/${linkId}`)).toMatchObject({ name: 'Margaret Ellis' });
});

test('a revoked code is not valid', async () => {
  const { admin, issued, phone } = await issue();

  await admin.post(`/link-codes/${issued.id}/revoke`).expect(204);

  await redeem(phone, issued.code).expect(410);
  expect((await admin.read('/link-codes')).rows).toMatchObject([{ state: 'revoked' }]);
});

test('a used code cannot be revoked', async () => {
  const { admin, issued, phone } = await issue();
  await redeem(phone, issued.code);

  const response = await admin.post(`/link-codes/${issued.id}/revoke`).expect(409);

  expect(response.body.message).toContain('unlink the patient');
});

test('a patient has one valid code at a time', async () => {
  const { admin } = await issue({ patientName: 'Zoë Ellis' });

  const response = await admin
    .post('/link-codes', aCodeRequest({ patientName: 'zoe  ellis' }))
    .expect(409);

  expect(response.body.message).toContain('already has a valid code');
});

test('of two codes made for one patient at once, one is refused', async () => {
  const admin = await newAdmin(api);
  const stall = await stallWritesTo('link_codes', api.database);

  const [responses] = await Promise.all([
    Promise.all(times(2, () => admin.post('/link-codes', aCodeRequest()))),
    stall.untilStalled(2).then(stall.release),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('a family that links while the clinic changes its number gets the new number', async () => {
  const { admin, issued, phone } = await issue();
  const clinic = { name: 'Riverside Allergy', phone: '(202) 555-0199' };
  const stall = await stallWritesTo('patients', api.database);

  await Promise.all([
    redeem(phone, issued.code).expect(200),
    stall
      .untilStalled()
      .then(() => admin.put('/clinic', clinic).expect(204))
      .then(stall.release),
  ]);

  expect(await pulled(phone, 'clinicPlan')).toMatchObject([{ clinic }]);
});

test.each([
  ['patient', (phone) => phone.delete(`/patients/${MAYA_ID}`)],
  ['account', (phone) => phone.delete('/account', { password: SEEDED_PASSWORD })],
])(
  'deleting the %s leaves the clinic no name, date of birth or health data',
  async (_what, remove) => {
    const { admin, issued: mislaid, phone } = await issue();
    await admin.post(`/link-codes/${mislaid.id}/revoke`);
    const { body: issued } = await admin.post('/link-codes', aCodeRequest());
    await redeem(phone, issued.code);
    await phone.push(record('entry', reactionAt(daysAgo(0), { symptoms: ['wheezy-marker'] })));
    const { alerts } = await admin.read(`/patients/${issued.id}`);
    const reviewKeys = alerts.flatMap((alert) => alert.reviewKeys);
    await admin.post(`/patients/${issued.id}/reviews`, { reviewKeys }).expect(200);
    await admin.post(`/patients/${issued.id}/pause`, { note: 'Eczema flare' }).expect(200);
    const texts = ['Maya', '2019-09-14', 'mix B', 'wheezy-marker', 'Eczema', '"reaction"'];
    for (const text of texts) expect(await tablesHolding(api.database, text), text).not.toEqual([]);

    await remove(phone).expect(204);

    for (const text of texts) expect(await tablesHolding(api.database, text), text).toEqual([]);
  },
);

test('a code keeps the chart number and the parent’s name and phone', async () => {
  const contact = { chartNumber: '20417', parentName: 'Dana Ellis', parentPhone: '(202) 555-0117' };

  const { admin } = await issue(contact);

  expect((await admin.read('/link-codes')).rows).toMatchObject([contact]);
});

test('a parent’s phone that can’t be dialed is refused', async () => {
  const admin = await newAdmin(api);

  const response = await admin.post('/link-codes', aCodeRequest({ parentPhone: 'ask Dana' }));

  expect(response.body).toMatchObject({
    field: 'parentPhone',
    message: expect.stringContaining('dialed'),
  });
});

test('a code for a child who is already linked needs a confirmation', async () => {
  const { staff } = await newPatient(api);

  const response = await staff.post('/link-codes', aCodeRequest()).expect(409);

  expect(response.body.message).toContain('they sign in to the same account');
});

test('a code reads as unlinked once its link has ended', async () => {
  const { staff, phone } = await newPatient(api);

  await unlink(phone);

  expect((await staff.read('/link-codes')).rows).toMatchObject([{ state: 'unlinked' }]);
});

test('a code past the limit of open ones is refused', async () => {
  const admin = await newAdmin(api);
  const aRow = () =>
    newCodeRow(admin.context.clinic.id, aCodeRequest({ patientName: 'Theo' }), api.now);
  await api.database.insert(linkCodes).values(times(OPEN_CODES_PER_CLINIC, aRow));

  const response = await admin.post('/link-codes', aCodeRequest()).expect(409);

  expect(response.body.code).toBe('too_many_codes');
});
