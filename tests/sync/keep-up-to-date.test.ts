import { MAYA_ID, aChart, aReminder, takenAt, withCheck } from '@smidgen/dev/samples';
import { keepUpToDate } from '@smidgen/mobile/src/store/keep-up-to-date';
import { addHours } from 'date-fns';
import { expect, onTestFinished, test, vi } from 'vitest';
import { NOW, aFamily } from './harness';

const MINUTE_MS = 60_000;
const NOTHING_NEW = {
  records: [],
  deletedPatientIds: [],
  cursor: 'here',
  hasMore: false,
  restarted: false,
};

/** Real HTTP cannot run on fake timers, so here the server is reduced to up or down. */
async function runningApp({ isUp }, charts = [aChart()]) {
  const { phone, clock } = await aFamily({ charts });
  vi.useFakeTimers({ now: NOW });
  vi.spyOn(clock, 'now').mockImplementation(() => new Date());

  const server = { isUp, pulledAtSeconds: [] };
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    const isPull = url.includes('/sync?');
    if (isPull) server.pulledAtSeconds.push((Date.now() - NOW.getTime()) / 1000);
    if (isPull && server.isUp) return Response.json(NOTHING_NEW);
    throw new TypeError('Network request failed');
  });

  const stop = keepUpToDate(phone.store, phone.services);
  onTestFinished(() => {
    stop();
    vi.useRealTimers();
  });
  await vi.advanceTimersByTimeAsync(0);
  return { phone, server, stop };
}

test('an open app syncs at start and every five minutes', async () => {
  const { server } = await runningApp({ isUp: true });

  await vi.advanceTimersByTimeAsync(11 * MINUTE_MS);

  expect(server.pulledAtSeconds).toEqual([0, 300, 600]);
});

test('the wait between failed syncs doubles, up to five minutes', async () => {
  const { server } = await runningApp({ isUp: false });

  await vi.advanceTimersByTimeAsync(19 * MINUTE_MS);

  expect(server.pulledAtSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test.each([
  ['reconnecting', (phone) => phone.services.network.setOnline(true)],
  ['coming to the foreground', (phone) => phone.services.lifecycle.foreground()],
  ['saving an entry', (phone) => phone.save(takenAt(NOW))],
])('%s syncs at once', async (_, act) => {
  const { phone, server } = await runningApp({ isUp: false });
  await vi.advanceTimersByTimeAsync(100_000);

  await act(phone);
  await vi.advanceTimersByTimeAsync(0);

  expect(server.pulledAtSeconds.at(-1)).toBe(100);
});

test('an app left open offline records the missed day on the minute', async () => {
  const { phone } = await runningApp({ isUp: false }, [
    aChart({ reminders: [aReminder('15:32')] }),
  ]);

  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS - 1);
  expect(phone.log).toEqual([]);

  await vi.advanceTimersByTimeAsync(1);
  expect(phone.log).toMatchObject([{ kind: 'missed' }]);
});

test.each([
  [0, true],
  [24, false],
])('a safety check from a clock that was %i hours ahead is kept: %s', async (hours, isKept) => {
  const { phone } = await runningApp({ isUp: false });
  const { safetyCheck } = withCheck(phone.chart, addHours(NOW, hours)).phone;
  await phone.actions.setPatientLocal(MAYA_ID, { safetyCheck });

  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(phone.chart.phone.safetyCheck !== null).toBe(isKept);
});

test('nothing is retried once it is stopped', async () => {
  const { server, stop } = await runningApp({ isUp: false });

  stop();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(server.pulledAtSeconds).toEqual([0]);
});
