import { createClinicWithAdmin, inviteAdmin } from '@smidgen/api/src/commands/clinics';
import { staff } from '@smidgen/api/src/db/schema';
import { STAFF_PER_CLINIC } from '@smidgen/core';
import { startMailCatcher } from '@smidgen/dev/mail';
import { describe, expect, onTestFinished, test } from 'vitest';
import { post, runToEnd, setUpApi, tablesHolding, times } from '../harness';
import { browserAfter, newAdmin, newColleague, signIn } from './portal';

const api = setUpApi('PostgreSQL');
const IVY = { name: 'Ivy Lund', email: 'ivy@example.com', role: 'member' };
const PASSWORD = 'a password of her own';

const mailedToken = () => api.sentMail.at(-1).text.match(/\/accept-invitation#(\S+)/)[1];
const accept = (token) =>
  post(api, '/portal-api/invitations/accept', { token, password: PASSWORD });

describe('the operator', () => {
  const OPTIONS = {
    name: 'Hillside Allergy',
    phone: '202 555 0111',
    npi: '1234567893',
    adminName: IVY.name,
    adminEmail: IVY.email,
  };
  const run = (command, options = {}) =>
    command({ ...api.services, database: api.database }, { ...OPTIONS, ...options });

  test('creates a clinic, whose first admin joins from the email', async () => {
    await run(createClinicWithAdmin);

    const browser = browserAfter(api, await accept(mailedToken()));

    expect(await browser.read('/clinic')).toMatchObject({
      clinic: { name: 'Hillside Allergy', npi: '1234567893' },
      staff: [{ email: IVY.email, role: 'admin', invitationExpiresAt: null }],
    });
  });

  test('runs create-clinic from the command line, which sends the invitation by SMTP', async () => {
    const mail = await startMailCatcher();
    onTestFinished(() => mail.close());
    const clinic = ['--name=Hillside', '--phone=202 555 0111', '--npi=1234567893'];
    const args = [
      'dist/operator.js',
      'create-clinic',
      ...clinic,
      '--admin-name=Ivy',
      `--admin-email=${IVY.email}`,
    ];

    const result = await runToEnd(args, api.databaseUrl, { SMTP_URL: mail.url });

    expect(result.stdout).toBe('Created Hillside, and invited ivy@example.com as its admin.');
    expect(mail.caught[0].text).toContain('https://smidgen.example/accept-invitation#');
  });

  test('is stopped by a mistyped NPI', async () => {
    await expect(run(createClinicWithAdmin, { npi: '1234567890' })).rejects.toThrow('check digit');
  });

  test('cannot create one clinic twice', async () => {
    await run(createClinicWithAdmin);

    await expect(run(createClinicWithAdmin)).rejects.toThrow('already exists');
  });

  test('gets no clinic without an admin where the email is taken', async () => {
    const { email } = await newAdmin(api);

    await expect(run(createClinicWithAdmin, { adminEmail: email })).rejects.toThrow(
      'already has a portal login',
    );

    expect(await tablesHolding(api.database, 'Hillside')).toEqual([]);
  });

  test('invites the admin again after the first invitation has expired', async () => {
    await run(createClinicWithAdmin);
    api.advance({ days: 8 });
    await accept(mailedToken()).expect(410);

    await run(inviteAdmin);

    await accept(mailedToken()).expect(200);
  });
});

describe('an invitation', () => {
  async function invited() {
    const admin = await newAdmin(api);
    await admin.post('/staff', IVY).expect(204);
    const { id } = (await admin.read('/clinic')).staff.find(({ email }) => email === IVY.email);
    return { admin, id, token: mailedToken() };
  }

  test('shows who is invited, and to which clinic', async () => {
    const { token } = await invited();

    await post(api, '/portal-api/invitations/preview', { token }).expect(200, {
      name: IVY.name,
      email: IVY.email,
      clinicName: 'Riverside Allergy',
    });
  });

  test('sets the password once', async () => {
    const { token } = await invited();

    await accept(token).expect(200);

    await signIn(api, IVY.email, PASSWORD).expect(200);
    await accept(token).expect(410);
  });

  test('is stored only as a hash', async () => {
    const { token } = await invited();

    expect(await tablesHolding(api.database, token)).toEqual([]);
  });

  test('that is sent again ends the earlier link', async () => {
    const { admin, id, token } = await invited();

    await admin.post(`/staff/${id}/invitation`).expect(204);

    await accept(token).expect(410);
    await accept(mailedToken()).expect(200);
  });

  test('ends when the person is removed', async () => {
    const { admin, id, token } = await invited();

    await admin.delete(`/staff/${id}`).expect(204);

    await accept(token).expect(410);
  });

  test('cannot be taken over by another clinic', async () => {
    const { token } = await invited();
    const otherAdmin = await newAdmin(api, 'Hillside Allergy');

    await otherAdmin.post('/staff', { ...IVY, role: 'admin' }).expect(409);

    expect((await accept(token)).body).toMatchObject({
      staff: IVY,
      clinic: { name: 'Riverside Allergy' },
    });
  });

  test('that has expired no longer keeps the person from another clinic', async () => {
    await invited();
    api.advance({ days: 7 });
    const otherAdmin = await newAdmin(api, 'Hillside Allergy');

    await otherAdmin.post('/staff', IVY).expect(204);

    expect((await accept(mailedToken())).body.clinic.name).toBe('Hillside Allergy');
  });

  test('whose email fails says so, and stays listed to be sent again', async () => {
    const admin = await newAdmin(api);
    api.services.mailer.send = () => Promise.reject(new Error('The mail server is down.'));

    const response = await admin.post('/staff', IVY).expect(502);

    expect(response.body.message).toContain('its email could not be sent');
    expect((await admin.read('/clinic')).staff).toContainEqual(expect.objectContaining(IVY));
  });
});

describe('admins', () => {
  test('the last one can be neither removed nor made a member, even with another invited', async () => {
    const admin = await newAdmin(api);
    await admin.post('/staff', { ...IVY, role: 'admin' });

    await admin.delete(`/staff/${admin.id}`).expect(409);
    await admin.put(`/staff/${admin.id}/role`, { role: 'member' }).expect(409);

    expect((await admin.read('/session')).staff.role).toBe('admin');
  });

  test('of two who leave at once, one has to stay', async () => {
    const first = await newAdmin(api);
    const admins = [first, await newColleague(api, first, { role: 'admin' })];

    const responses = await Promise.all(admins.map((admin) => admin.delete(`/staff/${admin.id}`)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('a new role takes effect without signing in again', async () => {
    const admin = await newAdmin(api);
    const colleague = await newColleague(api, admin, { role: 'admin' });

    await admin.put(`/staff/${colleague.id}/role`, { role: 'member' }).expect(204);

    await colleague.get('/audit').expect(403);
  });

  test('someone whom they removed cannot sign in', async () => {
    const admin = await newAdmin(api);
    const nurse = await newColleague(api, admin);

    await admin.delete(`/staff/${nurse.id}`).expect(204);

    await signIn(api, nurse.email).expect(401);
  });
});

test('an invitation past the limit of staff is refused', async () => {
  const admin = await newAdmin(api);
  const others = times(STAFF_PER_CLINIC - 1, () => ({ ...IVY, clinicId: admin.context.clinic.id }));
  await api.database
    .insert(staff)
    .values(others.map((it, index) => ({ ...it, email: `${index}@example.com` })));

  const response = await admin.post('/staff', IVY).expect(409);

  expect(response.body.code).toBe('too_many_staff');
});
