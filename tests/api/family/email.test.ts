import { SEEDED_PASSWORD as password } from '@smidgen/dev/local-api/seed';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  codeOtherThan,
  lastMailedCode,
  maya,
  newPhone,
  phoneOf,
  post,
  setUpApi,
  STORAGES,
  times,
} from '../harness';

const email = 'dana@example.com';
const newEmail = 'dana.ellis@example.com';

describe.each(STORAGES)('an account’s email, on %s', (storage) => {
  const api = setUpApi(storage);
  let phone;
  beforeEach(async () => {
    phone = phoneOf(api, (await post(api, '/auth/sign-up', { email, password }).expect(201)).body);
  });

  const account = async () => (await phone.get('/account').expect(200)).body;
  const signIn = (address) => post(api, '/auth/sign-in', { email: address, password });
  const confirm = (address, code = lastMailedCode(api)) =>
    phone.post('/account/confirm-email', { email: address, code });
  const askToChange = (facts = {}) =>
    phone.post('/account/change-email', { email: newEmail, password, ...facts });
  const reset = (code, birthDate?) =>
    post(api, '/auth/reset-confirm', { email, code, password: 'a whole new password', birthDate });

  async function resetCode() {
    await post(api, '/auth/reset-request', { email }).expect(204);
    return lastMailedCode(api);
  }

  describe('confirming', () => {
    test('the code that sign-up mails confirms the address', async () => {
      await confirm(email).expect(200);

      expect((await account()).emailConfirmedAt).toBe(api.now.toISOString());
    });

    test('an account that has not confirmed can log', async () => {
      expect(await phone.push(maya)).toMatchObject([{ outcome: 'stored' }]);
    });

    test('five wrong tries end the code', async () => {
      const code = lastMailedCode(api);
      await Promise.all(times(5, () => confirm(email, codeOtherThan(code)).expect(400)));

      await confirm(email, code).expect(400);
    });

    test.each([
      [47, 200],
      [48, 400],
    ])('after %i hours the code is answered with %i', async (hours, status) => {
      api.advance({ hours });
      phone = phoneOf(api, (await signIn(email)).body);

      await confirm(email).expect(status);
    });

    test('a new code takes the place of the last', async () => {
      const first = lastMailedCode(api);
      await phone.post('/account/email-code').expect(204);

      await confirm(email, first).expect(400);
      await confirm(email).expect(200);
    });

    test('its code resets no password', async () => {
      const code = lastMailedCode(api);
      await resetCode();

      await reset(code).expect(400);
    });
  });

  describe('changing', () => {
    test('the code goes to the new address, and nothing changes until it is entered', async () => {
      await askToChange({ email: ' Dana.Ellis@Example.com ' }).expect(204);

      expect(api.sentMail.at(-1).to).toBe(newEmail);
      expect((await account()).email).toBe(email);
    });

    test('once the code is entered, only the new address signs in', async () => {
      await askToChange();

      await confirm(newEmail).expect(200);

      await signIn(newEmail).expect(200);
      await signIn(email).expect(401);
    });

    test('entering the code again after a lost reply succeeds', async () => {
      await askToChange();
      await confirm(newEmail).expect(200);

      await confirm(newEmail).expect(200);
    });

    test('it needs the password', async () => {
      await askToChange({ password: 'a wrong guess' }).expect(403);
    });

    test('a code confirms only the address that it was sent to', async () => {
      await confirm(newEmail).expect(400);
    });

    test('an address that has an account is refused', async () => {
      await newPhone(api, { email: newEmail });

      await askToChange().expect(409);
    });

    test('an address that got an account meanwhile is refused', async () => {
      await askToChange();
      await newPhone(api, { email: newEmail });

      await confirm(newEmail).expect(409);
    });

    test('a reset code that went to the old address stops working', async () => {
      const code = await resetCode();
      await askToChange();
      await confirm(newEmail);

      await post(api, '/auth/reset-confirm', { email: newEmail, code, password }).expect(400);
    });

    test('a confirmed old address is told', async () => {
      await confirm(email);
      await askToChange();

      await confirm(newEmail);

      expect(api.sentMail.at(-1)).toMatchObject({
        to: email,
        subject: 'Your Smidgen email was changed',
      });
    });
  });

  describe('a reset before it is confirmed', () => {
    const { birthDate } = maya.data;
    const wrongDate = '2015-01-01';

    test('needs no date of birth while there are no patients', async () => {
      await reset(await resetCode()).expect(204);
    });

    describe('with a patient', () => {
      beforeEach(async () => {
        await phone.push(maya);
      });

      test('a right code alone is asked for a date of birth, and changes nothing', async () => {
        const { body } = await reset(await resetCode()).expect(400);

        expect(body).toMatchObject({ code: 'birth_date_needed', field: 'birthDate' });
        await signIn(email).expect(200);
      });

      test.each([undefined, wrongDate, birthDate])(
        'a wrong code with the date %s learns nothing of it',
        async (date) => {
          const { body } = await reset(codeOtherThan(await resetCode()), date).expect(400);

          expect(body.code).toBe('reset_code_not_valid');
        },
      );

      test.each([
        [2, 204],
        [3, 400],
      ])(
        'after 2 wrong codes and %i wrong dates, the right one is answered with %i',
        async (dates, status) => {
          const code = await resetCode();
          await Promise.all(times(2, () => reset(codeOtherThan(code))));
          await reset(code);
          await Promise.all(times(dates, () => reset(code, wrongDate).expect(400)));

          await reset(code, birthDate).expect(status);
        },
      );

      test('new codes buy no more than 15 guesses at the date', async () => {
        for (let day = 0; day < 3; day++) {
          const code = await resetCode();
          await Promise.all(times(5, () => reset(code, wrongDate).expect(400)));
          api.advance({ days: 1 });
        }

        const { body } = await reset(await resetCode(), birthDate).expect(429);

        expect(body.message).toBe('Too many tries. Try again in 25 days.');
      });

      test('once the address is confirmed, the code is enough', async () => {
        await confirm(email);

        await reset(await resetCode()).expect(204);
      });

      test('a reset with the right date confirms the address', async () => {
        await reset(await resetCode(), birthDate).expect(204);

        await reset(await resetCode()).expect(204);
      });
    });
  });
});
