import { doseGate } from '@smidgen/core';
import { THEO, aChart, reactionAt, recordsOf, takenAt } from '@smidgen/dev/samples';
import { addDays, addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { NOW, aFamily } from './harness';

describe.each(['none', 'past_due', 'cancelled'])('with the subscription %s', (subscription) => {
  test('a dose is refused', async () => {
    const { phone } = await aFamily({ subscription });

    expect(await phone.save(takenAt(NOW))).toMatchObject({ ok: false });
    expect(phone.log).toEqual([]);
  });

  test('a new patient is refused', async () => {
    const { phone } = await aFamily({ subscription });

    await phone.actions.addPatient(recordsOf(aChart({ patient: THEO })));

    expect(phone.patientNames).toEqual(['Maya']);
  });

  test('a reaction is saved and synced', async () => {
    const { phone, serverLog } = await aFamily({ subscription });
    const reaction = reactionAt(NOW);

    await phone.save(reaction);
    await phone.sync();

    expect(await serverLog()).toEqual([reaction]);
  });
});

test('a slow answer from before the trial does not lock it again', async () => {
  const { phone } = await aFamily({ subscription: 'none' });

  phone.interceptNext('GET /subscription', async (forward) => {
    const stale = await forward();
    await phone.actions.startTrial('monthly');
    return stale;
  });
  await phone.actions.refreshSubscription();

  expect(phone.state.access.state).toBe('trial');
});

test('a lapse outlives a restart', async () => {
  const { phone, clock } = await aFamily();
  phone.services.billing.failing = true;
  await phone.actions.refreshSubscription();

  clock.moveTo(addDays(NOW, 4));
  await phone.restart({ online: false });

  expect(phone.state.access).toMatchObject({ state: 'none', lock: 'unconfirmed' });
});

test('the days that a lapse locked are not recorded as missed afterwards', async () => {
  const { phone, clock } = await aFamily({ charts: [aChart({ entries: [takenAt(NOW)] })] });
  phone.services.billing.failing = true;
  await phone.actions.refreshSubscription();
  for (const day of [1, 2, 3]) {
    clock.moveTo(addDays(NOW, day));
    await phone.save(takenAt(clock.now()));
  }
  clock.moveTo(addDays(NOW, 4));
  await phone.actions.refreshSubscription();

  clock.moveTo(addDays(NOW, 6));
  phone.services.billing.failing = false;
  await phone.actions.refreshSubscription();
  await phone.actions.updateLog();

  expect(phone.log.map(({ kind }) => kind)).toEqual(['dose', 'dose', 'dose', 'dose']);
});

test('two missed days still count where the last call before them had failed', async () => {
  const { phone, clock } = await aFamily({ charts: [aChart({ entries: [takenAt(NOW)] })] });
  phone.services.billing.failing = true;
  await phone.actions.refreshSubscription();

  clock.moveTo(addHours(NOW, 73));
  await phone.restart();
  await phone.actions.syncNow();

  expect(doseGate(phone.chart, clock.now()).kind).toBe('contact_allergist');
});
