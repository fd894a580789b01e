import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { addClinic, addStaff } from '@smidgen/dev/local-api/seed-clinic';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  codeOtherThan,
  lastMailedCode,
  newPhone,
  post,
  setUpApi,
  STORAGES,
  times,
} from '../harness';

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

  describe('after ten wrong passwords', () => {
    beforeEach(async () => {
      await newPhone(api, { email });
      await Promise.all(times(10, () => signIn(wrongPassword)));
    });

    test('the refusal says how long to wait', async () => {
      api.advance({ minutes: 5 });

      const refused = await signIn(rightPassword).expect(429).expect('Retry-After', '600');

      expect(refused.body.message).toBe('Too many tries. Try again in 10 minutes.');
    });

    test('the right one works 15 minutes later', async () => {
      api.advance({ minutes: 15 });

      await signIn(rightPassword).expect(200);
    });
  });

  test('sign-ins that succeed do not count', async () => {
    await newPhone(api, { email });

    for (let count = 0; count < 12; count++) await signIn(rightPassword).expect(200);
  });

  test('an address is stopped after 50 failures, whatever it says that it forwards', async () => {
    await Promise.all(times(50, (index) => signIn(stranger(index)).expect(401)));

    await signIn(stranger(50)).set('X-Forwarded-For', '203.0.113.9').expect(429);
  });

  test('refused retries do not stop a colleague at the same address', async () => {
    await newPhone(api, { email });
    for (let count = 0; count < 70; count++) await signIn(stranger(1));

    await signIn(rightPassword).expect(200);
  });

  test('an address can sign up 100 accounts in an hour, and no more', async () => {
    const signUp = (index) => post(api, '/auth/sign-up', stranger(index));
    for (let index = 0; index < 100; index++) await signUp(index).expect(201);

    await signUp(100).expect(429).expect('Retry-After', '3600');
  });

  test('an address can ask for 100 reset mails in an hour, and no more', async () => {
    const ask = (index) => post(api, '/auth/reset-request', stranger(index));
    for (let index = 0; index < 100; index++) await ask(index).expect(204);

    await ask(100).expect(429);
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

describe.each([
  ['a family', '/auth/sign-in', '/auth'],
  ['staff', '/portal-api/session', '/portal-api/password'],
])('a stranger at another address, and %s', (_who, signInPath, resetPath) => {
  const api = setUpApi('PostgreSQL', () => ({ settings: { trustedProxies: 1 } }));
  beforeEach(async () => {
    await newPhone(api, { email });
    await addStaff(await addClinic(api.services, api.database), { email });
  });

  /** The address is only named in the header that a proxy adds. */
  function personAt(number) {
    const send = (path, body) =>
      post(api, path, body).set('X-Forwarded-For', `203.0.113.${number}`);
    return {
      signIn: (credentials) => send(signInPath, credentials),
      enterCode: (code) => send(`${resetPath}/reset-confirm`, { ...rightPassword, code }),
      async askForCode() {
        await send(`${resetPath}/reset-request`, { email });
        return lastMailedCode(api);
      },
    };
  }
  const owner = personAt(200);
  const intruder = personAt(201);

  test('wrong passwords do not refuse the owner’s right one', async () => {
    for (let count = 0; count < 12; count++) await intruder.signIn(wrongPassword);

    await intruder.signIn(rightPassword).expect(429);
    await owner.signIn(rightPassword).expect(200);
  });

  test('200 wrong passwords from many addresses stop every address', async () => {
    for (let number = 0; number < 20; number++) {
      await Promise.all(times(10, () => personAt(number).signIn(wrongPassword).expect(401)));
    }

    await intruder.signIn(wrongPassword).expect(429);
  });

  test('wrong codes do not use up the code that the owner holds', async () => {
    const code = await owner.askForCode();
    for (let count = 0; count < 60; count++) await intruder.enterCode(codeOtherThan(code));

    await owner.enterCode(code).expect(204);
  });

  test('50 wrong codes from many addresses end the code', async () => {
    const code = await owner.askForCode();
    for (let number = 0; number < 50; number++)
      await personAt(number).enterCode(codeOtherThan(code));

    await owner.enterCode(code).expect(400);
  });

  test('a new code clears the count of wrong ones', async () => {
    const first = await owner.askForCode();
    await Promise.all(times(10, () => owner.enterCode(codeOtherThan(first))));

    await owner.enterCode(await owner.askForCode()).expect(204);
  });

  test('asking for many codes does not stop the owner from getting one', async () => {
    for (let count = 0; count < 45; count++) await intruder.askForCode();

    await owner.askForCode();

    expect(api.sentMail).toHaveLength(11);
  });
});
