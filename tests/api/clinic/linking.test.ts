import { randomUUID } from 'node:crypto';
import { randomCode } from '@smidgen/api/src/clinic/link-codes';
import { LIMITS, redeemedSchema, type NewLinkCode } from '@smidgen/core';
import { addLinkCode } from '@smidgen/dev/memory-server/links';
import { aChart, MAYA_ID, recordsOf, takenAt, THEO } from '@smidgen/dev/samples';
import { addHours } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { dataIn, newPhone, setUpApi, STORAGES } from '../harness';
import { aCodeRequest, daysAgo, newAdmin, pulled, redeem, unlink } from './portal';

const NOT_VALID = { message: 'Code not valid — ask your clinic for a new one.' };

describe.each(STORAGES)('entering a link code, on %s', (storage) => {
  const api = setUpApi(storage);
  let admin;
  beforeEach(async () => {
    if (storage === 'PostgreSQL') admin = await newAdmin(api);
  });

  async function newCode(facts: Partial<NewLinkCode> = {}): Promise<string> {
    if (admin) return (await admin.post('/link-codes', aCodeRequest(facts)).expect(201)).body.code;
    const code = randomCode();
    addLinkCode(api.memory, code, { ...facts, expiresAt: addHours(api.now, 7 * 24).toISOString() });
    return code;
  }

  test('the preview names the clinic and does not spend the code', async () => {
    const [phone, code] = [await newPhone(api), await newCode()];

    await phone
      .post('/link-codes/preview', { code })
      .expect(200, { clinicName: 'Riverside Allergy', startsPaused: false });

    await redeem(phone, code).expect(200);
  });

  test('a code is accepted in lower case, with spaces and a dash', async () => {
    const [phone, code] = [await newPhone(api), await newCode()];

    await redeem(phone, ` ${code.slice(0, 4)} - ${code.slice(4)} `.toLowerCase()).expect(200);
  });

  test('a new patient is added and linked in one step', async () => {
    const phone = await newPhone(api);

    const response = await redeem(phone, await newCode());

    const { records } = redeemedSchema.parse(response.body);
    expect(
      Object.fromEntries(records.map(({ record }) => [record.type, record.data])),
    ).toMatchObject({
      patient: { id: MAYA_ID },
      clinicPlan: { stepId: 'step-4', version: 1, unlinkedAt: null },
      entry: { kind: 'link', clinicName: 'Riverside Allergy' },
    });
  });

  test('a code that waits for a first dose at the clinic answers with a pause', async () => {
    const response = await redeem(await newPhone(api), await newCode({ startsPaused: true }));

    expect(dataIn(response.body, 'entry')).toContainEqual(
      expect.objectContaining({ kind: 'pause', author: 'clinic', resumesOn: null }),
    );
  });

  test('the link is dated in the phone’s zone', async () => {
    const phone = await newPhone(api);
    await phone.get('/sync?timeZone=Pacific/Auckland');

    await redeem(phone, await newCode());

    expect(await pulled(phone, 'entry')).toMatchObject([
      { day: '2027-03-02', utcOffsetMinutes: 780 },
    ]);
  });

  test('a standard patient who links later keeps their history', async () => {
    const dose = takenAt(daysAgo(1));
    const phone = await newPhone(api, { records: recordsOf(aChart({ entries: [dose] })) });

    await redeem(phone, await newCode()).expect(200);

    expect(await pulled(phone, 'entry')).toMatchObject([dose, { kind: 'link' }]);
  });

  test('acceptance check 3: an expired code gives the error message and no link', async () => {
    const code = await newCode();
    api.advance({ days: 7 });
    const phone = await newPhone(api);

    const response = await redeem(phone, code).expect(410);

    expect(response.body).toMatchObject(NOT_VALID);
    expect((await phone.pull()).records).toEqual([]);
  });

  test('a code still works in the last minute of its seventh day', async () => {
    const code = await newCode();
    api.advance({ days: 7, minutes: -1 });

    await redeem(await newPhone(api), code).expect(200);
  });

  test('an unknown code is not valid', async () => {
    const phone = await newPhone(api);

    const response = await phone.post('/link-codes/preview', { code: 'ACDE3467' }).expect(410);

    expect(response.body).toMatchObject(NOT_VALID);
  });

  test('a used code does not link a second patient of the same family', async () => {
    const [phone, code] = [await newPhone(api), await newCode()];
    await redeem(phone, code);

    await redeem(phone, code, { id: randomUUID() }).expect(410);
  });

  test('of several families who enter one code at once, one is linked', async () => {
    const code = await newCode();
    const phones = await Promise.all([1, 2, 3, 4].map(() => newPhone(api)));

    const responses = await Promise.all(phones.map((phone) => redeem(phone, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410]);
    const patients = await Promise.all(phones.map((phone) => pulled(phone, 'patient')));
    expect(patients.flat()).toHaveLength(1);
  });

  test('a second try after a lost reply gets the same answer', async () => {
    const [phone, code] = [await newPhone(api), await newCode()];
    const first = await redeem(phone, code);

    await redeem(phone, code).expect(200, first.body);
  });

  test('a sibling’s code is refused for its date of birth, and is not spent', async () => {
    const [phone, code] = [await newPhone(api), await newCode()];

    const response = await redeem(phone, code, THEO).expect(409);

    expect(response.body.message).toContain('another date of birth');
    await redeem(phone, code).expect(200);
  });

  test('a short form of one twin’s name, with the other’s code, is asked about', async () => {
    const [phone, code] = [await newPhone(api), await newCode({ patientName: 'Samantha Ellis' })];

    const response = await redeem(phone, code, { name: 'Sam' }).expect(409);

    expect(response.body.message).toBe('This code is for Samantha Ellis. Is that Sam?');
    expect((await phone.pull()).records).toEqual([]);
  });

  test('case, accents and word order are no difference in a name', async () => {
    const code = await newCode({ patientName: 'Ellis, Zoë' });

    await redeem(await newPhone(api), code, { name: 'zoe ellis' }).expect(200);
  });

  describe('for a child who is already linked', () => {
    let firstPhone, secondCode;
    beforeEach(async () => {
      firstPhone = await newPhone(api);
      await redeem(firstPhone, await newCode());
      secondCode = await newCode({ confirmedSecondLink: true });
    });

    test('a second parent is told to sign in to the same account', async () => {
      const response = await redeem(await newPhone(api), secondCode).expect(409);

      expect(response.body.message).toContain('A second parent signs in to the same account');
    });

    test('a second link is made once it is confirmed', async () => {
      await redeem(await newPhone(api), secondCode, {}, { confirmedSecondLink: true }).expect(200);
    });

    test('a link that has ended brings no warning', async () => {
      await unlink(firstPhone);

      await redeem(await newPhone(api), secondCode).expect(200);
    });
  });

  test('a linked patient must unlink before another code', async () => {
    const phone = await newPhone(api);
    await redeem(phone, await newCode());

    const response = await redeem(
      phone,
      await newCode({ stepId: 'step-9', confirmedSecondLink: true }),
    ).expect(409);

    expect(response.body.message).toContain('already linked to Riverside Allergy');
    expect(await pulled(phone, 'clinicPlan')).toMatchObject([{ stepId: 'step-4' }]);
  });

  test('a code does not bring a deleted patient back', async () => {
    const phone = await newPhone(api, { records: recordsOf(aChart()) });
    await phone.delete(`/patients/${MAYA_ID}`);

    await redeem(phone, await newCode()).expect(404);

    expect(await pulled(phone, 'patient')).toEqual([]);
  });

  test('a code adds no patient past the account’s limit', async () => {
    const charts = Array.from({ length: LIMITS.patientsPerAccount }, () =>
      aChart({ patient: { id: randomUUID() } }),
    );
    const phone = await newPhone(api, { records: charts.flatMap(recordsOf) });

    const response = await redeem(phone, await newCode()).expect(409);

    expect(response.body.message).toBe('An account holds at most 20 patients.');
  });

  test('after ten wrong codes even the right one has to wait', async () => {
    const [phone, code] = [await newPhone(api), await newCode()];
    for (let tries = 0; tries < 10; tries++)
      await phone.post('/link-codes/preview', { code: 'ACDE3467' });

    await redeem(phone, code).expect(429);
  });

  test('an unlinked patient can link again with a new code', async () => {
    const phone = await newPhone(api);
    await redeem(phone, await newCode());
    await unlink(phone);

    await redeem(phone, await newCode({ stepId: 'step-2' })).expect(200);

    expect(await pulled(phone, 'clinicPlan')).toMatchObject([
      { stepId: 'step-2', unlinkedAt: null },
    ]);
  });

  test('the old code does not undo an unlink', async () => {
    const [phone, code] = [await newPhone(api), await newCode()];
    await redeem(phone, code);
    await unlink(phone);

    await redeem(phone, code).expect(410);
  });
});
