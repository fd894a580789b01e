import { describe, expect, test } from 'vitest';
import { newPhone, runToEnd, setUpApi } from './harness';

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

  test('after-restore ends the sessions that the backup brought back', async () => {
    const phone = await newPhone(api);

    await operator('after-restore');

    await phone.get('/sync').expect(401);
  });
});
