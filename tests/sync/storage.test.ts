import { doseGate, refuse, saveEntries, startReaction } from '@smidgen/core';
import { MAYA_ID, aStandardPlan, sampleId, takenAt } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { NOW, aFamily, atEveryKillPoint } from './harness';

function upDose(phone) {
  const changes = [
    { type: 'standardPlan', data: aStandardPlan({ stepId: 'standard-5' }) },
    { type: 'entry', data: takenAt(NOW) },
  ];
  return phone.actions.record(MAYA_ID, () => ({ ok: true, changes }));
}

test('three saves at once each decide on what the one before stored', async () => {
  const { phone } = await aFamily();
  const oneADay = (chart) =>
    doseGate(chart, NOW).kind === 'open' ? saveEntries(takenAt(NOW)) : refuse('Already logged');

  await Promise.all([1, 2, 3].map(() => phone.actions.record(MAYA_ID, oneADay)));

  expect(phone.log).toHaveLength(1);
});

test('a record that breaks its schema is refused before it can corrupt its month', async () => {
  const { phone } = await aFamily();

  const outcome = await phone.save(takenAt(NOW, { takenMg: 0 }));

  expect(outcome).toMatchObject({ ok: false, message: 'The amount must be more than zero.' });
});

test('a new step and its dose are stored together or not at all, wherever the app is killed', async () => {
  const { syncedPhone } = await aFamily();

  await atEveryKillPoint(async (runUntilKilled) => {
    const phone = await syncedPhone();

    const { ok } = await runUntilKilled(phone, () => upDose(phone));

    await phone.restart();
    expect(phone.chart.standardPlan.stepId).toBe(ok ? 'standard-5' : 'standard-4');
    expect(phone.log).toHaveLength(ok ? 1 : 0);
  });
});

test('a half-done save does not undo an edit made after the restart', async () => {
  const { phone } = await aFamily();
  phone.killAfterWrites(1);
  await upDose(phone);
  await phone.restart();

  await phone.save({ ...phone.log[0], note: 'Edited' });
  await phone.restart();

  expect(phone.log).toMatchObject([{ note: 'Edited' }]);
});

describe('on a full disk', () => {
  test('a dose is refused in plain words, and does not show as saved', async () => {
    const { phone } = await aFamily();
    phone.storage.failWrites = /./;

    const outcome = await phone.save(takenAt(NOW));

    expect(outcome.message).toMatch(/storage may be full/);
    expect(phone.log).toEqual([]);
  });

  test('a reaction can still be opened', async () => {
    const { phone } = await aFamily();
    phone.storage.failWrites = /./;
    const openReaction = startReaction({ now: NOW, newId: sampleId });

    const outcome = await phone.actions.setPatientLocal(MAYA_ID, { openReaction });

    expect(outcome.ok).toBe(false);
    expect(phone.chart.phone.reactionDraft).toEqual(openReaction);
  });

  test('a page that could not be stored is pulled again', async () => {
    const { phone, writeOnServer } = await aFamily();
    await writeOnServer({ type: 'entry', data: takenAt(NOW) });
    phone.storage.failWrites = /log/;
    await phone.sync();

    phone.storage.failWrites = null;
    await phone.sync();

    expect(phone.log).toHaveLength(1);
  });
});
