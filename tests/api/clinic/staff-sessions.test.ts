import { describe, expect, test } from 'vitest';
import { lastMailedCode, newPhone, post, setUpApi } from '../harness';
import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { newAdmin, signIn } from './portal';

const PORTAL = 'https://portal.smidgen.example';
const api = setUpApi('PostgreSQL', () => ({ settings: { publicUrl: PORTAL } }));

test('signing in sets a cookie that scripts, other sites and plain HTTP do not get', async () => {
  const { email } = await newAdmin(api);

  const response = await signIn(api, ` ${email.toUpperCase()} `).expect(200);

  expect(response.get('Set-Cookie')[0]).toMatch(
    /; Path=\/portal-api; HttpOnly; Secure; SameSite=Strict$/,
  );
});

test('the session names the staff member and the clinic, and nothing else', async () => {
  const admin = await newAdmin(api);
  const { staff, clinic } = admin.context;

  await signIn(api, admin.email).expect(200, { staff, clinic });
  await admin.get('/session').expect(200, { staff, clinic });
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await newAdmin(api);

  const { body } = await signIn(api, email, 'not the password').expect(401);

  await signIn(api, 'nobody@example.com').expect(401, body);
});

test('a family’s login does not open the portal', async () => {
  const phone = await newPhone(api);

  await signIn(api, phone.account.email).expect(401);
});

test('a staff login does not open the app', async () => {
  const { email } = await newAdmin(api);

  await post(api, '/auth/sign-in', { email, password: SEEDED_PASSWORD }).expect(401);
});

test('a session ends after 30 idle minutes', async () => {
  const admin = await newAdmin(api);

  api.advance({ minutes: 30 });

  await admin.get('/session').expect(401);
});

test('each request starts the 30 minutes again', async () => {
  const admin = await newAdmin(api);
  api.advance({ minutes: 29 });
  await admin.get('/patients');

  api.advance({ minutes: 29 });

  await admin.get('/session').expect(200);
});

test('the cookie is worthless after signing out', async () => {
  const admin = await newAdmin(api);

  await admin.delete('/session').expect(204);

  await admin.get('/session').expect(401);
});

test.each([
  [{ 'Sec-Fetch-Site': 'same-origin' }, 204],
  [{ Origin: PORTAL }, 204],
  [{ 'Sec-Fetch-Site': 'cross-site' }, 403],
  [{ 'Sec-Fetch-Site': 'same-site' }, 403],
  [{ Origin: 'https://blog.smidgen.example' }, 403],
  [{ Origin: 'null' }, 403],
])('a change sent with %j gets %i', async (headers, status) => {
  const admin = await newAdmin(api);

  await admin.put('/clinic', admin.context.clinic).set(headers).expect(status);
});

describe('a password reset', () => {
  const password = 'a brand new password';
  const requestReset = (email) =>
    post(api, '/portal-api/password/reset-request', { email }).expect(204);
  const confirm = (email, code, body = {}) =>
    post(api, '/portal-api/password/reset-confirm', { email, code, password, ...body });

  async function mailedCode(email) {
    await requestReset(email);
    return lastMailedCode(api);
  }

  test('puts the new password in place of the old', async () => {
    const { email } = await newAdmin(api);

    await confirm(email, await mailedCode(email)).expect(204);

    await signIn(api, email, password).expect(200);
    await signIn(api, email).expect(401);
  });

  test('ends every session', async () => {
    const admin = await newAdmin(api);

    await confirm(admin.email, await mailedCode(admin.email));

    await admin.get('/session').expect(401);
  });

  test('stops a sign-in with the old password that it overtakes', async () => {
    const { email } = await newAdmin(api);
    const code = await mailedCode(email);
    const { matches } = api.services.passwords;
    api.services.passwords.matches = async (typed, storedHash) => {
      await confirm(email, code).expect(204);
      return matches(typed, storedHash);
    };

    await signIn(api, email).expect(401);
  });

  test('takes its code once', async () => {
    const { email } = await newAdmin(api);
    const code = await mailedCode(email);
    await confirm(email, code).expect(204);

    await confirm(email, code, { password: 'yet another password' }).expect(400);
  });

  test('can be repeated after a lost reply', async () => {
    const { email } = await newAdmin(api);
    const code = await mailedCode(email);
    await confirm(email, code).expect(204);

    await confirm(email, code).expect(204);
  });

  test('sends nothing to an unknown email, or to someone who was only invited', async () => {
    const admin = await newAdmin(api);
    await admin.post('/staff', { name: 'Ivy', email: 'ivy@example.com', role: 'member' });

    await requestReset('nobody@example.com');
    await requestReset('ivy@example.com');

    expect(api.sentMail).toMatchObject([{ subject: 'Your invitation to Smidgen' }]);
  });
});
