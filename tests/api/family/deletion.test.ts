import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import {
  aChart,
  aClinicPlan,
  aMedication,
  aReminder,
  aStandardPlan,
  MAYA_ID,
  recordsOf,
} from '@smidgen/dev/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  aDose,
  edited,
  maya,
  newPhone,
  phoneOf,
  post,
  secondPhone,
  setUpApi,
  STORAGES,
  tablesHolding,
  theo,
  times,
} from '../harness';

const password = SEEDED_PASSWORD;

/** Maya has a record of every type, and an earlier version of an entry. */
async function phoneWithFullChart(api) {
  const chart = aChart({
    standardPlan: aStandardPlan(),
    clinicPlan: aClinicPlan(),
    reminders: [aReminder('19:00')],
    ownMedications: [aMedication()],
  });
  const phone = await newPhone(api, { records: recordsOf(chart) });
  const dose = aDose();
  await phone.push(dose, edited(dose, { note: 'With yoghurt' }));
  return phone;
}

describe.each(STORAGES)('deleting, on %s', (storage) => {
  const api = setUpApi(storage);
  let phone, other;
  beforeEach(async () => {
    phone = await phoneWithFullChart(api);
    other = await secondPhone(api, phone);
  });

  const deleteMaya = () => phone.delete(`/patients/${MAYA_ID}`).expect(204);
  const deleteAccount = () => phone.delete('/account', { password }).expect(204);

  test('the other phone learns of a deleted patient at its next pull', async () => {
    const { cursor } = await other.pull();

    await deleteMaya();

    expect(await other.pull(cursor)).toMatchObject({ records: [], deletedPatientIds: [MAYA_ID] });
  });

  test('a sibling’s records stay', async () => {
    const theosDose = aDose({ patientId: theo.data.id });
    await phone.push(theo, theosDose);

    await deleteMaya();

    expect((await other.pull()).records).toMatchObject([{ record: theo }, { record: theosDose }]);
  });

  test.each([
    ['a dose', aDose()],
    ['the patient', edited(maya, { name: 'Maya R.' }, Date.parse('2030-01-01'))],
  ])('a late push of %s brings nothing back', async (_name, late) => {
    await deleteMaya();

    expect(await other.push(late)).toEqual([{ outcome: 'patient_deleted' }]);
    expect((await other.pull()).records).toEqual([]);
  });

  test('a deletion that overtakes the push which adds the patient still holds', async () => {
    await phone.delete(`/patients/${theo.data.id}`).expect(204);

    expect(await phone.push(theo)).toEqual([{ outcome: 'patient_deleted' }]);
  });

  test('deleting a patient twice is harmless', async () => {
    await deleteMaya();
    await deleteMaya();

    expect((await other.pull()).deletedPatientIds).toEqual([MAYA_ID]);
  });

  test('pushes that race with the deletion of their patient are all answered, and leave nothing', async () => {
    const push = () => other.push(aDose());

    await Promise.all([...times(5, push), deleteMaya(), ...times(15, push)]);

    expect((await other.pull()).records).toEqual([]);
  });

  test('deleting an account needs its password', async () => {
    const { body } = await phone.delete('/account', { password: 'a wrong guess' }).expect(403);

    expect(body).toMatchObject({ code: 'wrong_password', field: 'password' });
    await phone.get('/sync').expect(200);
  });

  test('the other phone learns that the account is deleted, whatever it asks', async () => {
    await deleteAccount();

    const answers = await Promise.all([
      other.get('/sync').expect(410),
      other.post('/sync', { records: [maya] }).expect(410),
      post(api, '/auth/refresh', { refreshToken: other.refreshToken }).expect(410),
    ]);

    expect(answers.map(({ body }) => body.code)).toEqual(times(3, () => 'account_deleted'));
  });

  test('a deleted account’s email can sign up again, and starts empty', async () => {
    await deleteAccount();

    const { body } = await post(api, '/auth/sign-up', { email: phone.account.email, password });

    expect((await phoneOf(api, body).pull()).records).toEqual([]);
  });
});

describe('what deleting leaves in the database', () => {
  const api = setUpApi('PostgreSQL');

  test('of a patient, only the tombstone', async () => {
    const phone = await phoneWithFullChart(api);
    expect(await tablesHolding(api.database, MAYA_ID)).toHaveLength(7);

    await phone.delete(`/patients/${MAYA_ID}`).expect(204);

    expect(await tablesHolding(api.database, MAYA_ID)).toEqual(['deleted_patients']);
    expect(await tablesHolding(api.database, 'Maya')).toEqual([]);
  });

  test('of an account, only the tombstone', async () => {
    const phone = await phoneWithFullChart(api);
    await post(api, '/auth/reset-request', { email: phone.account.email }).expect(204);

    await phone.delete('/account', { password }).expect(204);

    expect(await tablesHolding(api.database, phone.account.id)).toEqual(['deleted_accounts']);
    expect(await tablesHolding(api.database, phone.account.email)).toEqual([]);
    expect(await tablesHolding(api.database, MAYA_ID)).toEqual([]);
  });
});
