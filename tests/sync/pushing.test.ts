import { LIMITS } from '@smidgen/core';
import { MAYA_ID, aChart, aReminder, dailyDoses, recordsOf, takenAt } from '@smidgen/dev/samples';
import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { NOW, aFamily, answerWith, loseTheReply } from './harness';

test('a dose saved offline is still pending after a restart', async () => {
  const { phone } = await aFamily();
  const dose = takenAt(NOW);

  await phone.save(dose);
  await phone.restart({ online: false });
  await phone.sync();

  expect(phone.storedAs(dose)).toMatchObject({ syncState: 'pending', serverTime: null });
});

test('a synced dose carries the time at which the server got it', async () => {
  const { phone, clock } = await aFamily();
  const dose = takenAt(NOW);
  await phone.save(dose);

  clock.moveTo(addMinutes(NOW, 5));
  await phone.sync();

  const serverTime = addMinutes(NOW, 5).toISOString();
  expect(phone.storedAs(dose)).toMatchObject({ syncState: 'synced', serverTime });
});

test('a push whose reply is lost leaves one entry on the server', async () => {
  const { phone, serverLog } = await aFamily();
  const dose = takenAt(NOW);
  await phone.save(dose);

  phone.interceptNext('POST /sync', loseTheReply);
  await phone.sync();
  await phone.sync();

  expect(await serverLog()).toEqual([dose]);
  expect(phone.state.sync.pendingCount).toBe(0);
});

test('an edit made during a push stays pending', async () => {
  const { phone } = await aFamily();
  const dose = takenAt(NOW);
  await phone.save(dose);

  phone.interceptNext('POST /sync', async (forward) => {
    await phone.save({ ...dose, note: 'With yogurt' });
    return forward();
  });
  await phone.sync();

  expect(phone.storedAs(dose)).toMatchObject({
    syncState: 'pending',
    record: { data: { note: 'With yogurt' } },
  });
});

test('a pending entry in a month that start did not read is still sent', async () => {
  const { phone, serverLog } = await aFamily();
  await phone.save(...dailyDoses(120, NOW));

  await phone.restart();
  await phone.sync();

  expect(await serverLog()).toHaveLength(120);
});

test('a patient renamed after 600 offline doses is sent ahead of them', async () => {
  const { phone, clock, serverLog } = await aFamily({ charts: [] });
  const chart = aChart({ entries: dailyDoses(600, NOW) });
  await phone.actions.addPatient(recordsOf(chart));
  clock.moveTo(addMinutes(NOW, 1));
  const renamed = { type: 'patient', data: { ...chart.patient, name: 'Maya R' } };
  await phone.actions.record(MAYA_ID, () => ({ ok: true, changes: [renamed] }));

  await phone.sync();

  expect(await serverLog()).toHaveLength(600);
});

test('long notes in a three-byte script are split over pushes of under 1 MB', async () => {
  const { phone, serverLog } = await aFamily();
  await phone.save(...dailyDoses(300, NOW, { note: '豆'.repeat(LIMITS.noteCharacters) }));

  await phone.sync();

  expect(await serverLog()).toHaveLength(300);
});

test.each([408, 429, 500, 503])('a %i leaves the entry pending', async (status) => {
  const { phone } = await aFamily();
  const dose = takenAt(NOW);
  await phone.save(dose);

  phone.interceptNext('POST /sync', answerWith(status));
  await phone.sync();

  expect(phone.storedAs(dose).syncState).toBe('pending');
});

test.each([400, 403, 413])(
  'a %i marks the entry as needing attention, with why',
  async (status) => {
    const { phone } = await aFamily();
    const dose = takenAt(NOW);
    await phone.save(dose);

    phone.interceptNext('POST /sync', answerWith(status, 'Not today.'));
    await phone.sync();

    expect(phone.storedAs(dose)).toMatchObject({
      syncState: 'needs_attention',
      refusal: 'Not today.',
    });
  },
);

test('a refused entry is sent again only when the user asks', async () => {
  const { phone, serverLog } = await aFamily();
  await phone.save(takenAt(NOW));
  phone.interceptNext('POST /sync', answerWith(400));
  await phone.sync();

  await phone.sync();
  expect(await serverLog()).toHaveLength(0);

  await phone.actions.retryRefused();
  expect(await serverLog()).toHaveLength(1);
});

test('one refused record holds nothing else up', async () => {
  const reminders = Array.from({ length: LIMITS.remindersPerPatient }, () => aReminder('20:00'));
  const { phone } = await aFamily({ charts: [aChart({ reminders })] });
  const oneTooMany = { type: 'reminder', data: aReminder('21:00') };
  const dose = takenAt(NOW);
  await phone.actions.record(MAYA_ID, () => ({ ok: true, changes: [oneTooMany] }));
  await phone.save(dose);

  await phone.sync();

  expect(phone.storedAs(dose).syncState).toBe('synced');
  expect(phone.state.sync.needsAttention).toMatchObject([{ record: oneTooMany }]);
});

test('a pull that fails does not keep the log from the server', async () => {
  const { phone, serverLog } = await aFamily();
  await phone.save(takenAt(NOW));

  phone.interceptNext('GET /sync', answerWith(500));
  await phone.sync();

  expect(await serverLog()).toHaveLength(1);
});

test('a Wi-Fi sign-in page in place of the server acknowledges nothing', async () => {
  const { phone } = await aFamily();
  await phone.save(takenAt(NOW));

  phone.interceptNext('POST /sync', async () => new Response('<h1>Welcome, guest</h1>'));
  await phone.sync();

  expect(phone.state.sync).toMatchObject({
    pendingCount: 1,
    failure: "Can't reach the server, try again",
  });
});

test.each([401, 403, 404])(
  'a proxy’s own %i leaves the entry pending and the phone signed in',
  async (status) => {
    const { phone, accountId } = await aFamily();
    await phone.save(takenAt(NOW));
    const proxyPage = async () => new Response('<h1>Not allowed</h1>', { status });

    phone.interceptNext('POST /sync', proxyPage);
    phone.interceptNext('POST /auth/refresh', proxyPage);
    await phone.sync();

    expect(phone.state).toMatchObject({ account: { id: accountId }, sync: { pendingCount: 1 } });
  },
);

test('syncs asked for together share one round of requests', async () => {
  const { phone } = await aFamily();

  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);

  expect(phone.requests).toEqual(['GET /sync']);
});
