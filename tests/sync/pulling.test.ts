import { aChart, aClinicPlan, dailyDoses, reactionAt, takenAt } from '@smidgen/dev/samples';
import { subDays } from 'date-fns';
import { expect, test, vi } from 'vitest';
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

  await atEveryKillPoint(async (runUntilKilled) => {
    const phone = await newPhone();

    await runUntilKilled(phone, () => phone.sync());

    // Offline, a sync only reads the rest of the storage.
    await phone.restart({ online: false });
    await phone.sync();
    expect(phone.log).toEqual(phone.chart ? entries : []);

    await phone.restart();
    await phone.sync();
    expect(phone.log).toEqual(entries);
  });
});

test('a plan that the clinic changes replaces the one on the phone', async () => {
  const clinicPlan = aClinicPlan();
  const { phone, writeOnServer } = await aFamily({ charts: [aChart({ clinicPlan })] });

  await writeOnServer({ type: 'clinicPlan', data: { ...clinicPlan, stepId: 'step-5' } });
  await phone.sync();

  expect(phone.chart.clinicPlan.stepId).toBe('step-5');
});

test('a page that timed out is given twice as long', async () => {
  const stopwatch = vi.spyOn(performance, 'now').mockReturnValue(0);
  const { phone } = await aFamily();
  const timeout = vi.spyOn(AbortSignal, 'timeout');
  phone.interceptNext('GET /sync', () => {
    stopwatch.mockReturnValue(10_000);
    throw new DOMException('Timed out', 'TimeoutError');
  });

  await phone.sync();
  await phone.sync();

  expect(timeout.mock.calls).toEqual([[10_000], [20_000]]);
});

test('a fresh pull does not wait for the push that follows it', async () => {
  const { phone } = await aFamily();
  await phone.save(takenAt(NOW));
  phone.interceptNext('POST /sync', () => new Promise(() => {}));

  expect(await phone.actions.pullNow()).toEqual({ ok: true });
});
