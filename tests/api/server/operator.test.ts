import { clinics } from '@smidgen/api/src/db/schema';
import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { newAdmin, newColleague, newPatient, signIn } from '../clinic/portal';
import { maya, newPhone, post, runToEnd, setUpApi, tablesHolding, times } from '../harness';

const email = 'dana@example.com';

describe('the operator’s command', () => {
  const api = setUpApi('PostgreSQL', () => ({ now: () => new Date() }));
  const operator = (...args) => runToEnd(['dist/operator.js', ...args], api.databaseUrl);
  const recordPayment = (email, plan) =>
    operator('record-payment', '--email', email, '--plan', plan);

  test('record-payment makes a lapsed subscription active', async () => {
    const phone = await newPhone(api, { email: 'dana@example.com', subscription: 'past_due' });

    const { exitCode, stdout } = await recordPayment(' Dana@Example.com', 'Yearly');

    const { body } = await phone.get('/subscription');
    expect(exitCode).toBe(0);
    expect(body).toMatchObject({ state: 'active', plan: 'yearly' });
    expect(stdout).toContain(`dana@example.com is active until ${body.renewsAt}`);
  });

  test.each([
    ['nobody@example.com', 'monthly', 'No account has the email nobody@example.com.'],
    ['dana@example.com', 'weekly', 'The plan is monthly or yearly.'],
  ])('record-payment refuses %s, %s', async (email, plan, stderr) => {
    expect(await recordPayment(email, plan)).toEqual({ exitCode: 1, stdout: '', stderr });
  });

  test('undo-payment takes the payment back', async () => {
    const phone = await newPhone(api, { email, subscription: 'past_due' });
    await recordPayment(email, 'yearly');

    await operator('undo-payment', '--email', email);

    expect((await phone.get('/subscription')).body.state).toBe('past_due');
  });

  test('find-account takes a part of the email, and names no patient', async () => {
    await newPhone(api, { email, records: [maya] });
    await newPhone(api, { email: 'other@example.com' });

    const { stdout } = await operator('find-account', '--email', 'DANA');

    expect(stdout).toMatch(/^dana@example.com \(confirmed\).*Patients: 1.*Subscription: trial/s);
    expect(stdout).not.toMatch(/Maya|other@/);
  });

  test('unlock-account lets a family in again', async () => {
    await newPhone(api, { email });
    await Promise.all(times(10, () => post(api, '/auth/sign-in', { email, password: 'wrong' })));

    await operator('unlock-account', '--email', email);

    await post(api, '/auth/sign-in', { email, password: SEEDED_PASSWORD }).expect(200);
  });

  test('unlock-account lets a member of staff in again', async () => {
    const admin = await newAdmin(api);
    await Promise.all(times(10, () => signIn(api, admin.email, 'wrong')));

    await operator('unlock-account', '--email', admin.email);

    await signIn(api, admin.email).expect(200);
  });

  test('delete-account deletes nothing without --yes', async () => {
    const phone = await newPhone(api, { email });

    const { stderr } = await operator('delete-account', '--email', email);

    expect(stderr).toContain('Nothing was deleted');
    await phone.get('/sync').expect(200);
  });

  test('delete-account --yes erases the family, and its phones are told', async () => {
    const phone = await newPhone(api, { email, records: [maya] });

    await operator('delete-account', '--email', email, '--yes');

    expect(await tablesHolding(api.database, 'Maya')).toEqual([]);
    await phone.get('/sync').expect(410);
  });

  test('list-clinics gives each clinic’s size and admins', async () => {
    const { staff } = await newPatient(api);

    const { stdout } = await operator('list-clinics');

    expect(stdout).toMatch(/^Riverside Allergy\n {2}NPI: \d{10}.*Patients: 1/s);
    expect(stdout).toContain(`Admin: ${staff.email}`);
  });

  describe('invite-admin', () => {
    async function inviteAdmin(admin, invitee) {
      const npi = '1234567893';
      await api.database
        .update(clinics)
        .set({ npi })
        .where(eq(clinics.id, admin.context.clinic.id));
      return operator(
        'invite-admin',
        '--npi',
        npi,
        '--admin-name',
        invitee.name,
        '--admin-email',
        invitee.email,
      );
    }

    test('makes a nurse of the clinic an admin', async () => {
      const admin = await newAdmin(api);
      const nurse = await newColleague(api, admin);

      await inviteAdmin(admin, nurse);

      expect((await nurse.read('/session')).staff.role).toBe('admin');
    });

    test('refuses a nurse of another clinic', async () => {
      const nurse = await newColleague(api, await newAdmin(api, 'Hillside Allergy'));

      const { stderr } = await inviteAdmin(await newAdmin(api), nurse);

      expect(stderr).toBe('This email already has a portal login.');
    });
  });

  test('after-restore ends the sessions that the backup brought back', async () => {
    const phone = await newPhone(api);

    await operator('after-restore');

    await phone.get('/sync').expect(401);
  });
});
