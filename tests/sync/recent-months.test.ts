import { doseGate, todayStatus } from '@smidgen/core';
import {
  aChart,
  dailyDoses,
  deferredAt,
  lowerDoseAt,
  reactionAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { addDays, subDays } from 'date-fns';
import { expect, test, vi } from 'vitest';
import { NOW, aFamily } from './harness';

const A_YEAR_OF_DOSES = dailyDoses(365, subDays(NOW, 1));

const logMonths = (keys) => keys.flatMap((key) => /log\/(.*)/.exec(key)?.[1] ?? []);

test('start reads only the last months of a long log', async () => {
  const { phone } = await aFamily({ charts: [aChart({ entries: A_YEAR_OF_DOSES })] });
  const read = vi.spyOn(phone.storage, 'read');

  await phone.restart();

  expect(logMonths(read.mock.calls.flat())).toEqual(['2027-01', '2026-12', '2026-11']);
});

test('saving a dose writes its month and nothing else', async () => {
  const { phone } = await aFamily({ charts: [aChart({ entries: A_YEAR_OF_DOSES })] });
  const write = vi.spyOn(phone.storage, 'write');

  await phone.save(takenAt(NOW));

  expect(write).toHaveBeenCalledExactlyOnceWith(
    expect.stringMatching(/2027-01$/),
    expect.anything(),
  );
});

test('older months are read offline too, and leave the chart as it was', async () => {
  const { phone } = await aFamily({ charts: [aChart({ entries: A_YEAR_OF_DOSES })] });
  await phone.restart({ online: false });
  const { chart } = phone;

  await phone.sync();

  expect(phone.log).toHaveLength(365);
  expect(phone.chart).toBe(chart);
});

test('syncing a dose leaves the chart as it was', async () => {
  const { phone } = await aFamily({ charts: [aChart({ entries: A_YEAR_OF_DOSES })] });
  await phone.save(takenAt(NOW));
  const { chart } = phone;

  await phone.sync();

  expect(phone.chart).toBe(chart);
});

test('a lower dose that ended months ago is not held against the 30th dose of a month', async () => {
  const thirtieth = new Date('2026-12-30T19:00');
  const entries = [...dailyDoses(200, thirtieth), lowerDoseAt(subDays(thirtieth, 150))];
  const { phone, clock } = await aFamily({ charts: [aChart({ entries })] });
  clock.moveTo(thirtieth);

  await phone.restart();

  expect(todayStatus(phone.chart, thirtieth)).toBe('taken');
});

test('a hold from months ago blocks the dose straight after start', async () => {
  const entries = [...A_YEAR_OF_DOSES, reactionAt(subDays(NOW, 200), { tier: 'severe' })];
  const { phone } = await aFamily({ charts: [aChart({ entries })] });

  await phone.restart();

  expect(doseGate(phone.chart, NOW).kind).toBe('on_hold');
});

test('the chart reaches back to the latest dose that stands, however old', async () => {
  const lastDose = takenAt(subDays(NOW, 200));
  const entries = [lastDose, removed(takenAt(subDays(NOW, 90))), deferredAt(subDays(NOW, 40))];
  const { phone } = await aFamily({ charts: [aChart({ entries })] });

  await phone.restart();

  expect(phone.chart.entries).toContainEqual(lastDose);
});

test('a clock set back by months brings that month into the chart', async () => {
  const { phone, clock } = await aFamily({ charts: [aChart({ entries: A_YEAR_OF_DOSES })] });
  await phone.restart();

  clock.moveTo(subDays(NOW, 100));
  await phone.actions.updateLog();

  expect(doseGate(phone.chart, clock.now()).kind).toBe('already_taken');
});

test('missed days are recorded before the first screen, and only once', async () => {
  const { phone, clock } = await aFamily({ charts: [aChart({ entries: [takenAt(NOW)] })] });
  clock.moveTo(addDays(NOW, 3));

  await phone.restart();
  await phone.restart();

  expect(phone.log.map(({ kind }) => kind)).toEqual(['dose', 'missed', 'missed']);
});
