import { RECORD_FORMAT, doseBlocks } from '@smidgen/core';
import { aChart, aReminder, dailyDoses, takenAt } from '@smidgen/dev/samples';
import { addDays, subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { NOW, aFamily, atEveryKillPoint } from './harness';

const readable = takenAt(subDays(NOW, 1));
const newer = takenAt(NOW);

/** Plays a later server, which sends one entry with these fields. */
function sendsWith({ id }, fields) {
  return (_key, value) => (value?.id === id ? { ...value, ...fields } : value);
}

const sendsUnknownKind = sendsWith(newer, { kind: 'from_the_future' });
const sendsLaterFormat = (key, value) => (key === 'format' ? RECORD_FORMAT + 1 : value);

async function outdatedPhone(laterServer, charts = [aChart()]) {
  const family = await aFamily({ charts });
  await family.writeOnServer({ type: 'entry', data: newer }, { type: 'entry', data: readable });
  family.phone.rewriteAnswers = laterServer;
  await family.phone.sync();
  return family;
}

/** Once updated, the app reads what the server sends. */
async function update(phone) {
  phone.rewriteAnswers = null;
  await phone.restart();
  await phone.sync();
}

describe.each([
  ['an entry of an unknown kind', sendsUnknownKind],
  ['a later format', sendsLaterFormat],
])('a phone that meets %s', (_, laterServer) => {
  test('stores the record behind it', async () => {
    const { phone } = await outdatedPhone(laterServer);

    expect(phone.log).toContainEqual(readable);
    expect(phone.state.sync.failure).toBeNull();
  });

  test('advises no dose, also after a restart with no connection', async () => {
    const { phone } = await outdatedPhone(laterServer);

    await phone.restart({ online: false });

    expect(doseBlocks(phone.chart, NOW)).toContainEqual({ kind: 'needs_update' });
  });

  test('still pushes a new entry, and its own edit of it', async () => {
    const { phone, serverLog } = await outdatedPhone(laterServer);
    const dose = takenAt(subDays(NOW, 2));

    await phone.save(dose);
    await phone.sync();
    await phone.save({ ...dose, note: 'Edited' });
    await phone.sync();

    expect(await serverLog()).toContainEqual({ ...dose, note: 'Edited' });
  });

  test('records no Missed day', async () => {
    const entries = [takenAt(subDays(NOW, 2))];
    const charts = [aChart({ entries, reminders: [aReminder('19:00')] })];
    const { phone, clock } = await outdatedPhone(laterServer, charts);
    const before = phone.log;

    clock.moveTo(addDays(NOW, 2));
    await phone.actions.updateLog();

    expect(phone.log).toEqual(before);
  });

  test('has the whole log once it is updated, wherever it was killed', async () => {
    const { syncedPhone, writeOnServer, serverLog } = await aFamily();

    await atEveryKillPoint(async (runUntilKilled) => {
      const phone = await syncedPhone();
      await writeOnServer({ type: 'entry', data: { ...newer, note: crypto.randomUUID() } });
      phone.rewriteAnswers = laterServer;

      await runUntilKilled(phone, () => phone.sync());

      await update(phone);
      expect(phone.log).toEqual(await serverLog());
      expect(phone.state.sync.needsUpdate).toBe(false);
    });
  });
});

test('the pages after an unreadable record are stored too', async () => {
  const entries = dailyDoses(600, NOW);
  const { newPhone } = await aFamily({ charts: [aChart({ entries })] });
  const phone = await newPhone();
  phone.rewriteAnswers = sendsWith(entries[0], { kind: 'from_the_future' });

  await phone.sync();
  expect(phone.log).toEqual(entries.slice(1));

  await update(phone);
  expect(phone.log).toEqual(entries);
});

test('a record from a later format can be edited only after the update', async () => {
  const { phone } = await outdatedPhone(sendsLaterFormat);
  const edited = { ...newer, note: 'Edited' };
  await phone.restart();
  expect((await phone.save(edited)).message).toMatch(/^Update Smidgen to change this/);

  await update(phone);

  expect(await phone.save(edited)).toEqual({ ok: true });
});

test('an edit that lost to an unreadable version does not fail the push', async () => {
  const { phone, clock, writeOnServer } = await aFamily({ charts: [aChart({ entries: [newer] })] });
  await phone.save({ ...newer, note: 'Earlier' });
  clock.moveTo(addDays(NOW, 1));
  await writeOnServer({ type: 'entry', data: { ...newer, note: 'Later' } });
  phone.rewriteAnswers = sendsUnknownKind;

  await phone.sync();

  expect(phone.state.sync).toMatchObject({ failure: null, pendingCount: 0, needsUpdate: true });
});

test('a value that a later version stored asks for the update', async () => {
  const { phone } = await aFamily({ charts: [aChart({ entries: [readable] })] });
  const key = [...phone.storage.values.keys()].find((name) => name.endsWith('log/2027-01'));
  phone.storage.values.set(key, JSON.stringify({ version: RECORD_FORMAT + 1, data: [] }));

  await phone.restart();

  expect(doseBlocks(phone.chart, NOW)).toContainEqual({ kind: 'needs_update' });
});

describe('a field that this version does not know', () => {
  const sendsMood = sendsWith(newer, { mood: 'cheerful' });

  test('asks for no update', async () => {
    const { phone } = await outdatedPhone(sendsMood);

    expect(phone.state.sync.needsUpdate).toBe(false);
  });

  test('is kept in storage, where the updated app finds it', async () => {
    const { phone } = await outdatedPhone(sendsMood);

    expect([...phone.storage.values.values()].join()).toContain('"mood":"cheerful"');
  });

  test('is pushed back with an edit made after a restart', async () => {
    const { phone } = await outdatedPhone(sendsMood);
    await phone.restart();
    let pushed;
    phone.interceptNext('POST /sync', (forward, { body }) => {
      pushed = JSON.parse(body).records;
      return forward();
    });

    await phone.save({ ...newer, note: 'Edited' });
    await phone.sync();

    expect(pushed).toMatchObject([{ data: { note: 'Edited', mood: 'cheerful' } }]);
  });
});
