import { setSubscription, writeRecords } from '@smidgen/dev/local-api/seed';
import { aClinicPlan, clearedAt, entryBaseAt, pausedAt } from '@smidgen/dev/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  aDose,
  dataIn,
  edited,
  EVENING,
  maya,
  newPhone,
  post,
  queriesDuring,
  record,
  secondPhone,
  setUpApi,
  START,
  STORAGES,
  theo,
  times,
} from '../harness';

const stored = { outcome: 'stored', serverTime: START };

describe.each(STORAGES)('pushing, on %s', (storage) => {
  const api = setUpApi(storage);
  let phone;
  beforeEach(async () => {
    phone = await newPhone(api);
    await phone.push(maya);
  });

  const entries = async () => dataIn(await phone.pull(), 'entry');

  test('a dose is stored as it was sent, with the server’s time', async () => {
    const dose = aDose({ note: `"Yum" 🥜 <b>'; -- \\u0000 $1`, takenMg: 0.025 });

    expect(await phone.push(dose)).toEqual([stored]);
    expect(await entries()).toEqual([dose.data]);
  });

  test('a repeated push makes one row and returns the first time', async () => {
    const dose = aDose();
    await phone.push(dose);
    api.advance({ minutes: 5 });

    expect(await phone.push(dose)).toEqual([stored]);
    expect(await entries()).toHaveLength(1);
  });

  test('the same push many times at once makes one row', async () => {
    const dose = aDose();

    const answers = await Promise.all(times(12, () => phone.push(dose)));

    expect(answers.flat()).toEqual(times(12, () => stored));
    expect(await entries()).toHaveLength(1);
  });

  test('a push that holds an entry and its edit ends with the edit', async () => {
    const dose = aDose();

    await phone.push(dose, edited(dose, { note: 'With yoghurt' }));

    expect(await entries()).toMatchObject([{ note: 'With yoghurt' }]);
  });

  test('an entry may come before its patient in a push', async () => {
    expect(await phone.push(aDose({ patientId: theo.data.id }), theo)).toEqual([stored, stored]);
  });

  test('refusals hold nothing else up, and each answer keeps its place', async () => {
    const orphan = aDose({ patientId: theo.data.id });

    const results = await phone.push(aDose({ takenMg: -2 }), aDose(), null, orphan, aDose());

    expect(results).toEqual([
      { outcome: 'refused', message: 'The amount must be more than zero. (data.foods.0.takenMg)' },
      stored,
      { outcome: 'refused', message: expect.any(String) },
      { outcome: 'refused', message: 'The server does not have this patient.' },
      stored,
    ]);
    expect(await entries()).toHaveLength(2);
  });

  test('two phones’ doses on one day are both kept', async () => {
    const other = await secondPhone(api, phone);

    await phone.push(aDose());
    await other.push(aDose());

    expect(await entries()).toHaveLength(2);
  });

  test.each(['cancelled', 'past_due'])(
    'a dose is taken while the subscription is %s',
    async (state) => {
      await setSubscription(api.services, phone.account.id, state);

      expect(await phone.push(aDose())).toEqual([stored]);
    },
  );

  test.each(['1970-01-01', '2099-12-31'])(
    'a dose from a clock that says %s is taken',
    async (day) => {
      expect(await phone.push(aDose({ day, deviceTime: `${day}T19:00:00.000Z` }))).toEqual([
        stored,
      ]);
    },
  );

  test('a phone that was signed out stores nothing', async () => {
    const lost = await secondPhone(api, phone);
    await post(api, '/auth/sign-out', { refreshToken: lost.refreshToken });

    await lost.post('/sync', { records: [aDose()] }).expect(401);

    expect(await entries()).toEqual([]);
  });

  test('an entry cannot move to another patient', async () => {
    const dose = aDose();
    await phone.push(theo, dose);

    const [result] = await phone.push(edited(dose, { patientId: theo.data.id }));

    expect(result.outcome).toBe('refused');
    expect(await entries()).toEqual([dose.data]);
  });

  test.each([
    ['a clinic’s plan', record('clinicPlan', aClinicPlan())],
    ['an entry in the clinic’s name', aDose({ author: 'clinic' })],
    ['a resume', record('entry', { ...entryBaseAt(EVENING), kind: 'resume' })],
    ['a clinic’s release of a hold', record('entry', clearedAt(EVENING, 'clinic_release'))],
  ])('a phone cannot push %s', async (_name, clinicOwned) => {
    const [result] = await phone.push(clinicOwned);

    expect(result.outcome).toBe('refused');
    expect((await phone.pull()).records).toHaveLength(1);
  });

  test('a phone cannot write over a clinic’s pause', async () => {
    const pause = pausedAt(EVENING);
    await writeRecords(api.services, phone.account.id, [{ type: 'entry', data: pause }]);

    await phone.push({ ...aDose({ id: pause.id }), revision: Number.MAX_SAFE_INTEGER });

    expect(await entries()).toEqual([pause]);
  });
});

describe('the cost of a push', () => {
  const api = setUpApi('PostgreSQL');

  test('a new dose takes one query, the check of its session included', async () => {
    const phone = await newPhone(api, { records: [maya] });

    expect(await queriesDuring(api.database, () => phone.push(aDose()))).toBe(1);
  });
});
