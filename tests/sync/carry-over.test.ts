import { chartForMonths, dayOf, doseGate, instantOf, isEqual, monthOf } from '@smidgen/core';
import { backUp } from '@smidgen/dev/memory-server/backup';
import {
  MAYA_ID,
  aChart,
  aClinicPlan,
  clearedAt,
  dailyDoses,
  pausedAt,
  reactionAt,
  reactionDraftAt,
  removed,
  resumedAt,
} from '@smidgen/dev/samples';
import { monthlyLogOf } from '@smidgen/mobile/src/storage/monthly-log';
import { addHours, subDays, subYears } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';
import { NOW, aFamily, atEveryKillPoint } from './harness';

const yearsAgo = (years) => subYears(NOW, years);

const MILD = reactionAt(yearsAgo(5));
const SEVERE = reactionAt(yearsAgo(4), { tier: 'severe' });
const CLEARANCE = clearedAt(yearsAgo(3), 'allergist_cleared', [`${SEVERE.id}:severe`]);

/** Those old entries, and a dose on each of the last 60 days. */
function aFamilyWith(...oldEntries) {
  const entries = [...oldEntries, ...dailyDoses(60, subDays(NOW, 1))];
  const patient = { createdAt: instantOf(yearsAgo(6)) };
  return aFamily({ charts: [aChart({ patient, entries, clinicPlan: aClinicPlan() })] });
}

async function gateAtStart(phone) {
  await phone.restart();
  return doseGate(phone.chart, NOW).kind;
}

const carryOverKey = (phone) => [...phone.storage.values.keys()].find((key) => /carry/.test(key));

test('start reads none of the earlier years', async () => {
  const { phone } = await aFamilyWith(MILD, SEVERE, CLEARANCE, reactionAt(yearsAgo(1)));
  const read = vi.spyOn(phone.storage, 'read');

  await phone.restart();

  const years = read.mock.calls.flatMap(([key]) => /standing\/(.*)/.exec(key)?.[1] ?? []);
  expect(years).toEqual(['2026']);
});

test('a new reaction leaves the carry-over in place', async () => {
  const { phone } = await aFamilyWith(MILD);
  const write = vi.spyOn(phone.storage, 'write');

  await phone.save(reactionAt(NOW));

  expect(write).toHaveBeenCalledOnce();
});

test('the chart at start has only the old entries that can still decide a dose', async () => {
  const orders = [5, 4, 1].flatMap((years) => [
    pausedAt(addHours(yearsAgo(years), 1)),
    resumedAt(addHours(yearsAgo(years), 2)),
  ]);
  const { phone } = await aFamilyWith(MILD, SEVERE, CLEARANCE, ...orders);

  await phone.restart();

  const kept = phone.chart.entries.filter(({ kind }) => kind !== 'dose');
  expect(kept).toEqual([SEVERE, CLEARANCE, ...orders.slice(-2)]);
});

describe('the dose, straight after start', () => {
  test.each([
    ['on_hold', 'a hold that was never cleared', [SEVERE]],
    ['paused', 'a pause that never ended', [pausedAt(yearsAgo(4))]],
    ['open', 'a hold that was cleared', [SEVERE, CLEARANCE]],
  ])('is %s years after %s', async (kind, _, entries) => {
    const { phone } = await aFamilyWith(...entries);

    expect(await gateAtStart(phone)).toBe(kind);
  });

  test.each([
    ['an old reaction that syncs late', [MILD], SEVERE],
    ['the deletion of an old clearance', [SEVERE, CLEARANCE], removed(CLEARANCE)],
    ['an edit that makes an old reaction worse', [MILD], { ...MILD, holdCause: 'severe' }],
    ['a hold that moves to another year', [MILD], { ...SEVERE, id: MILD.id }],
  ])('is held once %s is stored, wherever the app is killed', async (_, entries, arrival) => {
    await atEveryKillPoint(async (runUntilKilled) => {
      const { phone, writeOnServer } = await aFamilyWith(...entries);
      await writeOnServer({ type: 'entry', data: arrival });
      await runUntilKilled(phone, () => phone.sync());

      const isHeld = (await gateAtStart(phone)) === 'on_hold';

      // Offline, a sync only reads the rest of the storage.
      phone.services.network.setOnline(false);
      await phone.sync();
      expect(isHeld).toBe(isEqual(phone.storedAs(arrival)?.record.data, arrival));
    });
  });

  test('is paused again where a restore took away an old resume', async () => {
    const { phone, server, writeOnServer } = await aFamilyWith(pausedAt(yearsAgo(4)));
    const restore = backUp(server);
    await writeOnServer({ type: 'entry', data: resumedAt(yearsAgo(3)) });
    await phone.sync();

    restore();
    await phone.sync();
    await phone.actions.confirmClinicContacted(MAYA_ID);

    expect(await gateAtStart(phone)).toBe('paused');
  });

  test('is held though the carry-over can’t be read', async () => {
    const { phone } = await aFamilyWith(SEVERE);

    phone.storage.values.set(carryOverKey(phone), 'spoiled');

    expect(await gateAtStart(phone)).toBe('on_hold');
  });

  test('is held by a year that could not be read at the start before', async () => {
    const { phone } = await aFamilyWith(MILD, SEVERE);
    phone.storage.values.delete(carryOverKey(phone));
    phone.storage.failReads = /standing\/2023/;
    await phone.restart();

    phone.storage.failReads = null;

    expect(await gateAtStart(phone)).toBe('on_hold');
  });

  test('is held by what arrived while the carry-over could not be read', async () => {
    const { phone } = await aFamilyWith(MILD);
    phone.storage.failReads = /carry-over/;
    await phone.restart();
    await phone.save(SEVERE);

    phone.storage.failReads = null;

    expect(await gateAtStart(phone)).toBe('on_hold');
  });

  test('follows the log though a carry-over’s failed write reached the disk', async () => {
    const { phone } = await aFamilyWith(MILD);
    const key = carryOverKey(phone);
    const carryOver = phone.storage.values.get(key);
    phone.storage.values.delete(key);
    phone.storage.failWrites = /carry-over/;
    await phone.restart();
    phone.storage.values.set(key, carryOver);
    phone.storage.failWrites = null;

    phone.killAfterWrites(1);
    const { ok } = await phone.save(SEVERE);

    expect(await gateAtStart(phone)).toBe(ok ? 'on_hold' : 'open');
  });

  test('is held though the disk has no room for a carry-over', async () => {
    const { phone } = await aFamilyWith(SEVERE);
    phone.storage.values.delete(carryOverKey(phone));

    phone.storage.failWrites = /./;

    expect(await gateAtStart(phone)).toBe('on_hold');
  });
});

test('a carry-over that other rules made is replaced once the older months are read', async () => {
  const { phone } = await aFamilyWith(SEVERE);
  const empty = { version: 2, data: { year: '2026', records: [] } };
  phone.storage.values.set(carryOverKey(phone), JSON.stringify(empty));
  await phone.restart({ online: false });

  await phone.sync();

  expect(await gateAtStart(phone)).toBe('on_hold');
});

test('a clock set back by years brings that year into the chart', async () => {
  const { phone, clock } = await aFamilyWith(MILD);
  clock.moveTo(addHours(MILD.deviceTime, 1));

  await phone.restart();

  expect(phone.chart.entries).toContainEqual(MILD);
});

test('a draft whose entry is in an earlier year is not logged again', async () => {
  const { phone } = await aFamilyWith(MILD);
  const openReaction = reactionDraftAt(yearsAgo(5), { id: MILD.id });
  await phone.actions.setPatientLocal(MAYA_ID, { openReaction });

  await phone.restart();

  expect(phone.state.sync.pendingCount).toBe(0);
});

test('an old entry that is moved straight after start is stored once', async () => {
  const { phone } = await aFamilyWith(SEVERE);
  const moved = { ...SEVERE, deviceTime: instantOf(NOW), day: dayOf(NOW) };
  await phone.restart();

  await phone.save(moved);

  const years = [...phone.storage.values].filter(([key]) => key.includes('standing/'));
  expect(years.filter(([, text]) => text.includes(SEVERE.id))).toHaveLength(1);
});

describe('History', () => {
  function entriesSince(phone, day) {
    const [maya] = phone.state.patients;
    return chartForMonths(monthlyLogOf(maya.chart, maya), monthOf(day)).entries;
  }

  test('has an old reaction that is not carried over', async () => {
    const { phone } = await aFamilyWith(MILD);

    expect(entriesSince(phone, MILD.day)).toContainEqual(MILD);
  });

  test('has an old hold before the older months are read', async () => {
    const { phone } = await aFamilyWith(SEVERE);

    await phone.restart();

    expect(entriesSince(phone, SEVERE.day)).toContainEqual(SEVERE);
  });
});
