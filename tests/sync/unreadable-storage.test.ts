import { doseGate } from '@smidgen/core';
import { aChart, dailyDoses, reactionAt, takenAt } from '@smidgen/dev/samples';
import { subDays } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';
import { NOW, aFamily } from './harness';

const YESTERDAY = subDays(NOW, 1);

describe.each([
  ['cut short', '{"version":1,"data":[{"rec'],
  ['of the wrong shape', '{"version":1,"data":[{}]}'],
  ['from a later version of the app', '{"version":999,"data":[]}'],
])('with this month’s value %s', (_, corrupt) => {
  const entries = dailyDoses(30, YESTERDAY);

  async function phoneWithCorruptMonth() {
    const { phone } = await aFamily({ charts: [aChart({ entries })] });
    const key = [...phone.storage.values.keys()].find((name) => name.endsWith('log/2027-01'));
    phone.storage.values.set(key, corrupt);
    await phone.restart();
    return { phone, key };
  }

  test('the failure is shown, and its days are not recorded as missed', async () => {
    const { phone } = await phoneWithCorruptMonth();

    expect(phone.state.sync).toMatchObject({ recovery: 'refetching', pendingCount: 0 });
  });

  test('today’s dose is saved, and the value is left as it was', async () => {
    const { phone, key } = await phoneWithCorruptMonth();
    const dose = takenAt(NOW);

    await phone.save(dose);
    await phone.restart();

    expect(phone.log).toContainEqual(dose);
    expect(phone.storage.values.get(key)).toBe(corrupt);
  });

  test('the month comes back from the server, and stays', async () => {
    const { phone } = await phoneWithCorruptMonth();

    await phone.sync();
    await phone.restart({ online: false });

    expect(phone.log).toEqual(entries);
    expect(phone.state.sync.recovery).toBe('refetched');
  });
});

describe('the gate, with a bucket that can’t be read', () => {
  async function phoneWithout(bucket) {
    const entries = [...dailyDoses(60, YESTERDAY), reactionAt(YESTERDAY)];
    const { phone } = await aFamily({ charts: [aChart({ entries })] });
    phone.storage.failReads = new RegExp(`${bucket}$`);
    await phone.restart();
    return phone;
  }

  test.each([
    ['standing/2027', 'log_unreadable'],
    ['log/2027-01', 'log_unreadable'],
    ['log/2026-11', 'open'],
  ])('without %s is %s', async (bucket, kind) => {
    const phone = await phoneWithout(bucket);

    expect(doseGate(phone.chart, NOW).kind).toBe(kind);
  });

  test('opens once the bucket is fetched again', async () => {
    const phone = await phoneWithout('standing/2027');

    await phone.sync();

    expect(doseGate(phone.chart, NOW).kind).toBe('open');
  });
});

test('an unsynced edit in a month that failed to read once is sent when it reads again', async () => {
  const dose = takenAt(NOW);
  const { phone, serverLog } = await aFamily({ charts: [aChart({ entries: [dose] })] });
  await phone.save({ ...dose, note: 'Unsynced' });
  phone.storage.failReads = /2027-01$/;
  await phone.restart();
  await phone.sync();

  phone.storage.failReads = null;
  await phone.restart();
  await phone.sync();

  expect(await serverLog()).toMatchObject([{ note: 'Unsynced' }]);
});

test('whichever one key is corrupt, a sync makes the chart whole again', async () => {
  const { phone, syncedPhone } = await aFamily({
    charts: [aChart({ entries: dailyDoses(10, YESTERDAY) })],
  });

  for (const key of phone.storage.values.keys()) {
    const corrupt = await syncedPhone();
    corrupt.storage.values.set(key, 'corrupt');
    await corrupt.restart();
    await corrupt.actions.syncNow();

    expect(corrupt.chart, key).toEqual(phone.chart);
  }
});

test('storage that cannot be listed is not taken for a fresh install', async () => {
  const { phone } = await aFamily();
  vi.spyOn(phone.storage, 'keys').mockRejectedValueOnce(new Error('Database is locked'));

  await phone.restart();
  expect(phone.state.storage).toBe('unreadable');

  await phone.store.open();
  expect(await phone.sync()).toEqual({ ok: true });
});
