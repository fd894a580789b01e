import { signedInSchema } from '@smidgen/core';
import { describe, expect, test } from 'vitest';
import { phoneOf, post, setUpApi, START, STORAGES } from '../harness';

const email = 'dana@example.com';
const password = 'three plain words';

describe.each(STORAGES)('signing up and in, on %s', (storage) => {
  const api = setUpApi(storage);
  const signUp = (body = {}) => post(api, '/auth/sign-up', { email, password, ...body });
  const signIn = (body = {}) => post(api, '/auth/sign-in', { email, password, ...body });

  test('sign-up answers with tokens that work, and no more of the account than a phone needs', async () => {
    const { body } = await signUp().expect(201);

    expect(body).toEqual(signedInSchema.parse(body));
    expect(body.account).toMatchObject({ email, createdAt: START, disclaimerAcceptedAt: null });
    await phoneOf(api, body).get('/sync').expect(200);
  });

  test('an email is the same with other case and spaces around it', async () => {
    const first = await signUp({ email: ' Dana@Example.com' });

    const second = await signIn({ email: 'DANA@example.COM  ' }).expect(200);

    expect(second.body.account).toEqual(first.body.account);
  });

  test('an accented password works however the keyboard encodes it', async () => {
    await signUp({ password: 'crème brûlée daily'.normalize('NFC') });

    await signIn({ password: 'crème brûlée daily'.normalize('NFD') }).expect(200);
  });

  test('of two sign-ups with one email, one is refused beside the field', async () => {
    const answers = await Promise.all([signUp(), signUp()]);

    const refusals = answers.filter(({ status }) => status === 409).map(({ body }) => body);
    expect(refusals).toMatchObject([{ code: 'email_taken', field: 'email' }]);
  });

  test.each([
    ['an email with no domain', { email: 'dana' }, 'email'],
    ['a password of 11 characters', { password: 'x'.repeat(11) }, 'password'],
    ['a password of 129 characters', { password: 'x'.repeat(129) }, 'password'],
  ])('sign-up refuses %s', async (_name, body, field) => {
    const response = await signUp(body).expect(400);

    expect(response.body).toMatchObject({ code: 'invalid_input', field });
  });

  test.each([12, 128])('a password of %i plain letters is enough', async (length) => {
    await signUp({ password: 'x'.repeat(length) }).expect(201);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    await signUp();

    const wrong = await signIn({ password: 'not the password' }).expect(401);
    const unknown = await signIn({ email: 'nobody@example.com' }).expect(401);

    expect(wrong.body).toEqual(unknown.body);
  });

  test('the time of the first acceptance of the disclaimer is kept', async () => {
    const phone = phoneOf(api, (await signUp()).body);
    await phone.post('/account/accept-disclaimer').expect(200);
    api.advance({ minutes: 5 });
    await phone.post('/account/accept-disclaimer').expect(200);

    const { body } = await signIn();

    expect(body.account.disclaimerAcceptedAt).toBe(START);
  });
});
