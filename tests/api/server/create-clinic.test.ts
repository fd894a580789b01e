import { createClinicWithAdmin, inviteAdmin } from '@smidgen/api/src/commands/clinics';
import { startMailCatcher } from '@smidgen/dev/mail';
import { describe, expect, onTestFinished, test } from 'vitest';
import { lastMailedToken, post, runToEnd, setUpApi, tablesHolding } from '../harness';
import { browserAfter, newAdmin } from '../clinic/portal';

const api = setUpApi('PostgreSQL');
const email = 'ivy@example.com';

function acceptInvitation() {
  const token = lastMailedToken(api);
  return post(api, '/portal-api/invitations/accept', { token, password: 'a password of her own' });
}

describe('the operator', () => {
  const OPTIONS = {
    name: 'Hillside Allergy',
    phone: '202 555 0111',
    npi: '1234567893',
    adminName: 'Ivy Lund',
    adminEmail: email,
  };
  const run = (command, options = {}) =>
    command({ ...api.services, database: api.database }, { ...OPTIONS, ...options });

  test('creates a clinic, whose first admin joins from the email', async () => {
    await run(createClinicWithAdmin);

    const browser = browserAfter(api, await acceptInvitation());

    expect(await browser.read('/clinic')).toMatchObject({
      clinic: { name: 'Hillside Allergy', npi: '1234567893' },
      staff: [{ email, role: 'admin', invitationExpiresAt: null }],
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
      `--admin-email=${email}`,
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
    const admin = await newAdmin(api);

    await expect(run(createClinicWithAdmin, { adminEmail: admin.email })).rejects.toThrow(
      'already has a portal login',
    );

    expect(await tablesHolding(api.database, 'Hillside')).toEqual([]);
  });

  test('invites the admin again after the first invitation has expired', async () => {
    await run(createClinicWithAdmin);
    api.advance({ days: 8 });
    await acceptInvitation().expect(410);

    await run(inviteAdmin);

    await acceptInvitation().expect(200);
  });
});
