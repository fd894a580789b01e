import {
  MAYA_ID,
  aChart,
  aClinicPlan,
  dailyDoses,
  pausedAt,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { createMovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { addMinutes, subDays, subHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { NOW, aFamily, atEveryKillPoint } from './harness';

test('a second phone gets the whole log, over several pages', async () => {
  const entries = dailyDoses(1200, NOW);

  const { phone } = await aFamily({ charts: [aChart({ entries })] });

  expect(phone.log).toEqual(entries);
});

test('a patient stays hidden until the whole of their log has come', async () => {
  const { newPhone } = await aFamily({ charts: [aChart({ entries: dailyDoses(600, NOW) })] });
  const phone = await newPhone();

  phone.interceptNext('GET /sync', (forward) => {
    phone.services.network.setOnline(false);
    return forward();
  });
  await phone.sync();
  await phone.restart({ online: false });

  expect(phone.state).toMatchObject({ patients: [], sync: { downloading: true, pendingCount: 0 } });
});

test('a first sync killed at any write shows all of the log or none, and finishes later', async () => {
  const entries = [reactionAt(subDays(NOW, 50)), ...dailyDoses(45, NOW)];
  const { newPhone } = await aFamily({ charts: [aChart({ entries, addedAt: NOW })] });

  await atEveryKillPoint(async (writes) => {
    const phone = await newPhone();
    phone.killAfterWrites(writes);
    await phone.sync();
    const { wasKilled } = phone;

    await phone.restart();
    expect(phone.chart?.entries.at(-1) ?? entries.at(-1)).toEqual(entries.at(-1));
    await phone.sync();
    expect(phone.log).toEqual(entries);
    return wasKilled;
  });
});

test('a plan that the clinic changes replaces the one on the phone', async () => {
  const clinicPlan = aClinicPlan();
  const { phone, writeOnServer } = await aFamily({ charts: [aChart({ clinicPlan })] });

  await writeOnServer({ type: 'clinicPlan', data: { ...clinicPlan, stepId: 'step-5' } });
  await phone.sync();

  expect(phone.chart.clinicPlan.stepId).toBe('step-5');
});

describe('two phones', () => {
  const dose = takenAt(NOW);

  async function twoPhones() {
    const family = await aFamily({ charts: [aChart({ entries: [dose] })] });
    return { ...family, other: await family.syncedPhone() };
  }

  test('agree on the later of two edits, though it syncs first', async () => {
    const { phone, other, clock } = await twoPhones();
    await phone.save({ ...dose, note: 'Earlier' });
    clock.moveTo(addMinutes(NOW, 1));
    await other.save({ ...dose, note: 'Later' });

    await other.sync();
    await phone.sync();

    expect(phone.storedAs(dose)).toEqual(other.storedAs(dose));
    expect(phone.log).toMatchObject([{ note: 'Later' }]);
  });

  test('still send an edit that has lost, for the server to keep', async () => {
    const { phone, other, clock } = await twoPhones();
    await phone.save({ ...dose, note: 'Earlier' });
    clock.moveTo(addMinutes(NOW, 1));
    await other.save({ ...dose, note: 'Later' });
    await other.sync();

    let sent;
    phone.interceptNext('POST /sync', (forward, { body }) => {
      sent = body;
      return forward();
    });
    await phone.sync();

    expect(sent).toContain('Earlier');
  });

  test('lose no edit to a slow clock', async () => {
    const { syncedPhone, serverLog } = await twoPhones();
    const slow = await syncedPhone(createMovableClock(subHours(NOW, 3), { frozen: true }));

    await slow.save({ ...dose, note: 'From the slow phone' });
    await slow.sync();

    expect(await serverLog()).toMatchObject([{ note: 'From the slow phone' }]);
  });

  test('each hold one copy of an entry that an edit moved to another month', async () => {
    const { phone, other } = await twoPhones();
    const moved = takenAt(new Date(2026, 11, 31, 23), { id: dose.id });

    await phone.save(moved);
    await phone.sync();
    await other.sync();
    await other.restart();

    expect(phone.log).toEqual([moved]);
    expect(other.log).toEqual([moved]);
  });
});

describe('after the server is restored from a backup', () => {
  function backUp({ memory }) {
    const [account] = memory.accounts.values();
    const backup = structuredClone({ sync: account.sync, tables: account.tables });
    return () => Object.assign(account, backup);
  }

  test('the phone sends the dose that the server lost', async () => {
    const { phone, server, serverLog } = await aFamily();
    const restore = backUp(server);
    const dose = takenAt(NOW);
    await phone.save(dose);
    await phone.sync();

    restore();
    await phone.sync();

    expect(await serverLog()).toEqual([dose]);
  });

  test('the phone does not send the clinic’s entries as its own', async () => {
    const { phone, server, writeOnServer } = await aFamily();
    const restore = backUp(server);
    await writeOnServer({ type: 'entry', data: pausedAt(NOW) });
    await phone.sync();

    restore();
    await phone.sync();

    expect(phone.state.sync).toMatchObject({ pendingCount: 0, needsAttention: [] });
  });

  test('the phone follows the plan that the clinic now sees', async () => {
    const clinicPlan = aClinicPlan();
    const { phone, server, writeOnServer } = await aFamily({ charts: [aChart({ clinicPlan })] });
    const restore = backUp(server);
    await writeOnServer({ type: 'clinicPlan', data: { ...clinicPlan, stepId: 'step-5' } });
    await phone.sync();

    restore();
    await phone.sync();

    expect(phone.chart.clinicPlan.stepId).toBe('step-4');
  });

  test('a deleted patient is deleted again', async () => {
    const { phone, server, serverRecords } = await aFamily();
    const restore = backUp(server);
    await phone.actions.deletePatient(MAYA_ID);
    await phone.sync();

    restore();
    await phone.sync();

    expect(phone.patientNames).toEqual([]);
    expect(await serverRecords()).toEqual([]);
  });
});
