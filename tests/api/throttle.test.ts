import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { describe, expect, test } from 'vitest';
import { newPhone, post, setUpApi, STORAGES, times } from './harness';

const email = 'dana@example.com';
const rightPassword = { email, password: SEEDED_PASSWORD };
const wrongPassword = { email, password: 'a wrong guess' };
const stranger = (index) => ({ ...wrongPassword, email: `stranger${index}@example.com` });

describe.each(STORAGES)('throttling, on %s', (storage) => {
  const api = setUpApi(storage);
  const signIn = (credentials) => post(api, '/auth/sign-in', credentials);

  test('of many guesses at once, only ten are checked', async () => {
    const answers = await Promise.all(times(25, () => signIn(wrongPassword)));

    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(15);
  });

  test('the refusal says how long to wait, and after that the password works', async () => {
    await newPhone(api, { email });
    await Promise.all(times(10, () => signIn(wrongPassword)));
    api.advance({ minutes: 5 });

    const refused = await signIn(rightPassword).expect(429).expect('Retry-After', '600');

    expect(refused.body.message).toBe('Too many tries. Try again in 10 minutes.');
    api.advance({ minutes: 10 });
    await signIn(rightPassword).expect(200);
  });

  test('sign-ins that succeed do not count', async () => {
    await newPhone(api, { email });

    for (let count = 0; count < 12; count++) await signIn(rightPassword).expect(200);
  });

  test('one account’s failures do not stop another', async () => {
    await newPhone(api, { email });
    await Promise.all(times(11, () => signIn(stranger(1))));

    await signIn(rightPassword).expect(200);
  });

  test('an address is stopped after 50 failures, whatever it says that it forwards', async () => {
    await Promise.all(times(50, (index) => signIn(stranger(index)).expect(401)));

    await signIn(stranger(50)).set('X-Forwarded-For', '203.0.113.9').expect(429);
  });

  test('reset requests stop after ten mails', async () => {
    await newPhone(api, { email });

    await Promise.all(times(12, () => post(api, '/auth/reset-request', { email })));

    expect(api.sentMail).toHaveLength(10);
  });

  test('guesses from a signed-in phone are stopped too', async () => {
    const phone = await newPhone(api);
    await Promise.all(times(10, () => phone.delete('/account', wrongPassword).expect(403)));

    await phone.delete('/account', rightPassword).expect(429);
  });
});

describe('throttling behind a proxy', () => {
  const api = setUpApi('memory', () => ({ settings: { trustedProxies: 1 } }));
  const signInFrom = (address, credentials) =>
    post(api, '/auth/sign-in', credentials).set('X-Forwarded-For', address);

  test('each forwarded address has a count of its own', async () => {
    await Promise.all(times(50, (index) => signInFrom('203.0.113.9', stranger(index))));

    await signInFrom('203.0.113.9', wrongPassword).expect(429);
    await signInFrom('203.0.113.10', wrongPassword).expect(401);
  });
});
