import { recordPayment, undoPayment } from '@smidgen/api/src/commands/payments';
import { DEV_SETTINGS } from '@smidgen/dev/local-api/start';
import { beforeEach, describe, expect, test } from 'vitest';
import { newPhone, secondPhone, setUpApi, START, STORAGES } from '../harness';

const TRIAL_END = '2027-04-01T12:00:00.000Z';

describe.each(STORAGES)('the subscription, on %s', (storage) => {
  const api = setUpApi(storage);
  let phone;
  beforeEach(async () => {
    phone = await newPhone(api, { subscription: 'none' });
  });

  const current = async () => (await phone.get('/subscription').expect(200)).body;
  const startTrial = (plan = 'monthly') => phone.post('/subscription/trial', { plan });
  const cancel = () => phone.post('/subscription/manage', { action: 'cancel' });
  const restore = async () => (await phone.post('/subscription/restore').expect(200)).body;
  const pay = (plan) => recordPayment(api.services, { email: phone.account.email, plan });

  async function wait(duration) {
    api.advance(duration);
    phone = await secondPhone(api, phone);
  }

  test('a new account has none, and is offered the free month and the prices', async () => {
    expect(await current()).toEqual({
      state: 'none',
      plan: null,
      renewsAt: null,
      unlockedSince: null,
      lockedSince: null,
      trialAvailable: true,
      prices: DEV_SETTINGS.prices,
      billingContact: DEV_SETTINGS.billingContact,
    });
  });

  test.each(['monthly', 'yearly'])('the trial of the %s plan lasts one month', async (plan) => {
    const { body } = await startTrial(plan).expect(200);

    expect(body).toMatchObject({ state: 'trial', plan, renewsAt: TRIAL_END, unlockedSince: START });
  });

  test('starting the trial again while it runs does not lengthen it', async () => {
    await startTrial();
    await wait({ days: 20 });

    const { body } = await startTrial().expect(200);

    expect(body.renewsAt).toBe(TRIAL_END);
  });

  test('an account has only one trial', async () => {
    await startTrial();
    await wait({ months: 2 });

    const { body } = await startTrial().expect(409);

    expect(body.code).toBe('trial_used');
    expect(await current()).toMatchObject({ trialAvailable: false });
  });

  test('a period that ends unpaid becomes past due', async () => {
    await startTrial();

    await wait({ months: 1 });

    expect(await current()).toMatchObject({ state: 'past_due', unlockedSince: null });
  });

  test('switching plan keeps the period', async () => {
    await startTrial();

    await phone.post('/subscription/manage', { action: 'switch', plan: 'yearly' }).expect(200);

    expect(await current()).toMatchObject({ state: 'trial', plan: 'yearly', renewsAt: TRIAL_END });
  });

  test('cancelling locks at once', async () => {
    await startTrial();

    await cancel().expect(200);

    expect(await current()).toMatchObject({ state: 'cancelled', unlockedSince: null });
  });

  test('there is nothing to cancel before the trial', async () => {
    const { body } = await cancel().expect(409);

    expect(body.code).toBe('no_subscription');
  });

  test('restore undoes a cancellation while its period lasts, and unlocks from then', async () => {
    await startTrial();
    await cancel();
    await wait({ days: 3 });

    expect(await restore()).toMatchObject({
      state: 'trial',
      renewsAt: TRIAL_END,
      unlockedSince: '2027-03-04T12:00:00.000Z',
    });
  });

  test('restore after the period leaves it cancelled', async () => {
    await startTrial();
    await cancel();
    await wait({ months: 1 });

    expect(await restore()).toMatchObject({ state: 'cancelled' });
  });

  test('restore with no subscription leaves the free month on offer', async () => {
    expect(await restore()).toMatchObject({ state: 'none', trialAvailable: true });
  });

  test('a payment during the trial adds its period after the free month', async () => {
    await startTrial();
    await wait({ days: 10 });

    await pay('yearly');

    expect(await current()).toMatchObject({
      state: 'active',
      plan: 'yearly',
      renewsAt: '2028-04-01T12:00:00.000Z',
      unlockedSince: START,
    });
  });

  test('a late payment starts its period when it is recorded', async () => {
    await startTrial();
    await wait({ months: 3 });

    await pay('monthly');

    expect(await current()).toMatchObject({
      state: 'active',
      renewsAt: '2027-07-01T12:00:00.000Z',
      unlockedSince: '2027-06-01T12:00:00.000Z',
    });
  });

  test('a lock by cancelling is remembered after a restore', async () => {
    await startTrial();
    await cancel();
    await wait({ days: 3 });

    expect(await restore()).toMatchObject({ state: 'trial', lockedSince: START });
  });

  test('a lock by the period’s end is remembered after two payments', async () => {
    await startTrial();
    await wait({ months: 2 });

    await pay('monthly');
    await pay('monthly');

    expect(await current()).toMatchObject({ state: 'active', lockedSince: TRIAL_END });
  });

  describe('undoing a payment', () => {
    const undo = () => undoPayment(api.services, { email: phone.account.email });

    test.each([
      ['no subscription', async () => {}],
      ['the free month', () => startTrial()],
      ['an earlier payment', () => pay('monthly')],
      ['a cancellation', () => startTrial().then(cancel)],
    ])('brings back %s exactly', async (_name, arrange) => {
      await arrange();
      const before = await current();
      await pay('yearly');

      await undo();

      expect(await current()).toEqual(before);
    });

    test('loses no days at the end of a long month', async () => {
      await wait({ days: 30 });
      await pay('yearly');
      await pay('monthly');

      await undo();

      expect((await current()).renewsAt).toBe('2028-03-31T12:00:00.000Z');
    });

    test('keeps a later cancellation', async () => {
      await startTrial();
      await pay('yearly');
      await cancel();

      await undo();

      expect((await current()).state).toBe('cancelled');
    });

    test('is refused when there is none', async () => {
      await startTrial();

      await expect(undo()).rejects.toThrow('This account has no payment that can be undone.');
    });
  });
});
