import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  codeOtherThan,
  lastMailedCode,
  newPhone,
  post,
  secondPhone,
  setUpApi,
  STORAGES,
  times,
} from '../harness';

const email = 'dana@example.com';
const newPassword = 'a whole new password';

describe.each(STORAGES)('passwords, on %s', (storage) => {
  const api = setUpApi(storage);
  let phone;
  beforeEach(async () => {
    phone = await newPhone(api, { email });
  });

  const signIn = (password) => post(api, '/auth/sign-in', { email, password });
  const confirm = (code, body = {}) =>
    post(api, '/auth/reset-confirm', { email, code, password: newPassword, ...body });
  const change = (currentPassword) =>
    phone.post('/account/change-password', { currentPassword, newPassword });

  async function mailedCode() {
    await post(api, '/auth/reset-request', { email }).expect(204);
    return lastMailedCode(api);
  }

  test.each([
    ['a reset', async () => confirm(await mailedCode()).expect(204)],
    ['a change', () => change(SEEDED_PASSWORD).expect(204)],
  ])('%s replaces the password', async (_name, replace) => {
    await replace();

    await signIn(newPassword).expect(200);
    await signIn(SEEDED_PASSWORD).expect(401);
  });

  test('a reset signs every phone out', async () => {
    await confirm(await mailedCode()).expect(204);

    await phone.get('/sync').expect(401);
    await post(api, '/auth/refresh', { refreshToken: phone.refreshToken }).expect(401);
  });

  test.each([
    ['a sign-in', signIn],
    ['a change', change],
  ])('%s with the old password that a reset overtakes is refused', async (_name, send) => {
    const code = await mailedCode();
    const { matches } = api.services.passwords;
    api.services.passwords.matches = async (password, storedHash) => {
      await confirm(code).expect(204);
      return matches(password, storedHash);
    };

    await send(SEEDED_PASSWORD).expect(401);
  });

  test('a code may be typed with a space in it', async () => {
    const code = await mailedCode();

    await confirm(` ${code.slice(0, 4)} ${code.slice(4)}`).expect(204);
  });

  test('a code sets one password, even when two are sent at the same time', async () => {
    const code = await mailedCode();

    const answers = await Promise.all([
      confirm(code),
      confirm(code, { password: 'yet another password' }),
    ]);

    expect(answers.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  test('a reset that is repeated after a lost reply succeeds, and signs nobody out again', async () => {
    const code = await mailedCode();
    await confirm(code).expect(204);
    const { body } = await signIn(newPassword);

    await confirm(code).expect(204);

    await post(api, '/auth/refresh', { refreshToken: body.refreshToken }).expect(200);
  });

  test('the right password does not make a wrong code right', async () => {
    const code = await mailedCode();

    await confirm(codeOtherThan(code), { password: SEEDED_PASSWORD }).expect(400);
  });

  test.each([
    [14, 204],
    [15, 400],
  ])('after %i minutes a code is answered with %i', async (minutes, status) => {
    const code = await mailedCode();
    api.advance({ minutes });

    await confirm(code).expect(status);
  });

  test.each([
    [4, 204],
    [5, 400],
  ])('after %i wrong tries the right code is answered with %i', async (tries, status) => {
    const code = await mailedCode();
    await Promise.all(times(tries, () => confirm(codeOtherThan(code)).expect(400)));

    await confirm(code).expect(status);
  });

  test('a new code takes the place of the last', async () => {
    const first = await mailedCode();
    const second = await mailedCode();

    await confirm(first).expect(400);
    await confirm(second).expect(204);
  });

  test('a new password that is too short does not use up the code', async () => {
    const code = await mailedCode();

    await confirm(code, { password: 'short' }).expect(400);

    await confirm(code).expect(204);
  });

  test('a request for an unknown email is answered as any other, and sends nothing', async () => {
    await post(api, '/auth/reset-request', { email: 'nobody@example.com' }).expect(204);

    expect(api.sentMail).toEqual([]);
  });

  test('a wrong code and an unknown email get the same answer', async () => {
    const code = await mailedCode();

    const wrong = await confirm(codeOtherThan(code)).expect(400);
    const unknown = await confirm(code, { email: 'nobody@example.com' }).expect(400);

    expect(wrong.body).toEqual(unknown.body);
  });

  test('after too many wrong guesses, a reset lets the new password in at once', async () => {
    await Promise.all(times(10, () => signIn('a wrong guess')));
    await signIn(SEEDED_PASSWORD).expect(429);

    await confirm(await mailedCode()).expect(204);

    await signIn(newPassword).expect(200);
  });

  test('a change that is repeated after a lost reply succeeds', async () => {
    await change(SEEDED_PASSWORD).expect(204);

    await change(SEEDED_PASSWORD).expect(204);
  });

  test('a change signs the other phones out, and not this one', async () => {
    const other = await secondPhone(api, phone);

    await change(SEEDED_PASSWORD).expect(204);

    await other.get('/sync').expect(401);
    await phone.get('/sync').expect(200);
  });

  test('a change voids a reset code that is on its way', async () => {
    const code = await mailedCode();

    await change(SEEDED_PASSWORD).expect(204);

    await confirm(code).expect(400);
  });

  test('a change needs the current password', async () => {
    const response = await change('a wrong guess').expect(403);

    expect(response.body).toMatchObject({ code: 'wrong_password', field: 'currentPassword' });
    await signIn(SEEDED_PASSWORD).expect(200);
  });
});
