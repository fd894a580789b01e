import { activePause, doseGate } from '@smidgen/core';
import { backUp } from '@smidgen/dev/memory-server/backup';
import { MAYA_ID, aChart, aClinicPlan, pausedAt, takenAt } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { NOW, aFamily, atEveryKillPoint } from './harness';

describe('after the server is restored from a backup', () => {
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

  const clinicPlan = aClinicPlan();
  const pause = { type: 'entry', data: pausedAt(NOW) };

  /** The phone has pulled `change`, and has not synced since the server lost it. */
  async function afterLosing(change, chart = aChart({ clinicPlan })) {
    const { phone, server, writeOnServer } = await aFamily({ charts: [chart] });
    const restore = backUp(server);
    await writeOnServer(change);
    await phone.sync();
    restore();
    return phone;
  }

  test.each([
    ['pause', pause, undefined],
    ['plan', { type: 'clinicPlan', data: { ...clinicPlan, stepId: 'step-2' } }, undefined],
    ['clinic_dose', { type: 'entry', data: takenAt(NOW, { author: 'clinic' }) }, undefined],
    ['link', { type: 'clinicPlan', data: clinicPlan }, aChart()],
  ])('a lost %s holds dosing, also after a restart', async (name, change, chart) => {
    const phone = await afterLosing(change, chart);

    await phone.sync();
    await phone.restart();

    expect(doseGate(phone.chart, NOW)).toEqual({ kind: 'server_restored', changes: [name] });
  });

  test('a lost link is gone from the phone, so a new code can be entered', async () => {
    const phone = await afterLosing({ type: 'clinicPlan', data: clinicPlan }, aChart());

    await phone.sync();

    expect(phone.chart.clinicPlan).toBeNull();
  });

  test('dosing is not held where the clinic’s orders are the same', async () => {
    const phone = await afterLosing({ type: 'entry', data: takenAt(NOW) });

    await phone.sync();

    expect(phone.chart.phone).toMatchObject({ restoreChanges: [], logUnreadable: false });
  });

  test('the hold ends once the clinic has been contacted', async () => {
    const phone = await afterLosing(pause);
    await phone.sync();

    await phone.actions.confirmClinicContacted(MAYA_ID);

    expect(doseGate(phone.chart, NOW).kind).toBe('open');
  });

  test('a kill at any write never opens dosing, and the lost pause goes in the end', async () => {
    await atEveryKillPoint(async (runUntilKilled) => {
      const phone = await afterLosing(pause);

      await runUntilKilled(phone, () => phone.sync());

      await phone.restart();
      expect(doseGate(phone.chart, NOW).kind).not.toBe('open');
      await phone.sync();
      expect(activePause(phone.chart, NOW)).toBeNull();
      expect(phone.chart.phone.restoreChanges).toEqual(['pause']);
    });
  });
});
