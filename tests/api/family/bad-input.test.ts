import { pullResponseSchema } from '@smidgen/core';
import {
  aChart,
  aMedication,
  aReminder,
  deferredAt,
  reactionAt,
  recordsOf,
  takenAt,
} from '@smidgen/dev/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import { aDose, EVENING, maya, newPhone, setUpApi, STORAGES } from '../harness';
import { ODD_VALUES, withEachFieldAs } from '../harness/odd-values';

const ROUTES_WITH_BODIES = [
  ['post', '/auth/sign-up', ['email', 'password']],
  ['post', '/auth/sign-in', ['email', 'password']],
  ['post', '/auth/refresh', ['refreshToken']],
  ['post', '/auth/reset-request', ['email']],
  ['post', '/auth/reset-confirm', ['email', 'code', 'password']],
  ['post', '/account/change-password', ['currentPassword', 'newPassword']],
  ['post', '/account/change-email', ['email', 'password']],
  ['post', '/account/confirm-email', ['email', 'code']],
  ['delete', '/account', ['password']],
  ['post', '/subscription/trial', ['plan']],
  ['post', '/subscription/manage', ['action']],
  ['post', '/sync', ['records']],
] as const;

describe.each(STORAGES)('bad input, on %s', (storage) => {
  const api = setUpApi(storage);
  let phone;
  beforeEach(async () => {
    phone = await newPhone(api);
    await phone.push(maya);
  });

  const postText = (text) => phone.post('/sync').type('json').send(text);

  test.each(ROUTES_WITH_BODIES)(
    '%s %s refuses each odd body with a code and a message',
    async (method, path, fields) => {
      const filled = ODD_VALUES.map((odd) =>
        Object.fromEntries(fields.map((field) => [field, odd])),
      );

      for (const body of [undefined, [], ...filled]) {
        const response = await phone[method](path, body);

        expect(response.clientError).toBe(true);
        expect(response.body).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
      }
    },
  );

  test.each(['{"records": [', 'null', '{"records": ["\0"]}'])(
    '%j is refused as malformed',
    async (text) => {
      const { body } = await postText(text).expect(400);

      expect(body.code).toBe('malformed_json');
    },
  );

  test.each([
    ['an unknown charset', 'Content-Type', 'application/json; charset=latin9', 415],
    ['an unknown encoding', 'Content-Encoding', 'morse', 415],
    ['broken compression', 'Content-Encoding', 'gzip', 400],
  ])('a body with %s is refused', async (_name, header, value, status) => {
    await postText('{"records": []}').set(header, value).expect(status);
  });

  test('a record nested 100,000 deep is refused', async () => {
    const nested = '['.repeat(100_000) + ']'.repeat(100_000);

    const { body } = await postText(`{"records": [${nested}]}`).expect(200);

    expect(body.results).toMatchObject([{ outcome: 'refused' }]);
  });

  test.each(['not-an-id', '%00', '%E0%A4%A'])('the patient id %s is refused', async (id) => {
    await phone.delete(`/patients/${id}`).expect(400);
  });

  test('an unknown route answers in JSON', async () => {
    const { body } = await phone.get('/no-such-route').expect(404);

    expect(body.code).toBe('not_found');
  });

  test.each([
    [{ note: 'a\0b' }, 'This has a character that can’t be saved. (data.note)'],
    [
      { foods: aDose({ takenMg: 1e308 }).data.foods },
      'The amount can be at most 50000 mg. (data.foods.0.takenMg)',
    ],
    [{ day: '2027-02-30' }, 'Choose a real date. (data.day)'],
    [{ deviceTime: '9999-01-01T00:00:00Z' }, 'Use a date between 1900 and 2199. (data.deviceTime)'],
  ])('a dose with %j is refused, and told why', async (facts, message) => {
    expect(await phone.push(aDose(facts))).toEqual([{ outcome: 'refused', message }]);
  });

  test.each(ODD_VALUES)('odd value %# in any field breaks no push and no phone', async (odd) => {
    const chart = aChart({
      entries: [
        takenAt(EVENING),
        deferredAt(EVENING),
        reactionAt(EVENING, { symptoms: ['cough'] }),
      ],
      reminders: [aReminder('19:00')],
      ownMedications: [aMedication()],
    });
    let revision = 1;
    const spoilt = recordsOf(chart).flatMap(({ type, data }) =>
      withEachFieldAs(odd, data).map((data) => ({ type, data, revision: ++revision })),
    );
    const results = await phone.push(...spoilt);

    // One by one, since in a single push each would replace the last before it was written.
    for (const accepted of spoilt.filter((_, index) => results[index].outcome === 'stored')) {
      await phone.push({ ...accepted, revision: ++revision });
      expect(pullResponseSchema.safeParse(await phone.pull()).error).toBeUndefined();
    }
  });
});
