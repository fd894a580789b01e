import { describe, expect, test } from 'vitest';
import { replyOf } from './harness/api';
import { failureOf, traceOf } from './harness/report';
import { runSchedule, type Sabotage } from './harness/schedule';

const QUICK_SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

test.each(QUICK_SEEDS)('nothing is lost and both phones agree, with seed %i', async (seed) => {
  const result = await runSchedule(seed);

  expect(result.problems, failureOf(result)).toEqual([]);
});

test('a seed gives the same trace each time', async () => {
  const first = await runSchedule(1);
  const second = await runSchedule(1);

  expect(traceOf(second)).toBe(traceOf(first));
});

describe('with sync broken on purpose', () => {
  /** As if the phone stored the cursor first and the page second. */
  const cursorAheadOfPage: Sabotage = (fetch) => {
    let cursor: string | undefined;
    return async (address, init) => {
      const url = new URL(address);
      if (init.method !== 'GET' || url.pathname !== '/sync') return fetch(address, init);

      if (cursor) url.searchParams.set('since', cursor);
      const reply = await fetch(url.href, init);
      if (reply.ok) cursor = (await reply.json()).cursor;
      return reply;
    };
  };

  /** As if the phone took a push for stored once it had tried to send it. */
  const falseAcknowledgement: Sabotage = (fetch) => async (address, init) => {
    if (init.method !== 'POST' || !address.endsWith('/sync')) return fetch(address, init);

    const stored = { outcome: 'stored', serverTime: '2027-01-01T00:00:00.000Z' };
    const results = JSON.parse(init.body).records.map(() => stored);
    const reply = await fetch(address, init).catch(() => null);
    return reply?.ok ? reply : replyOf(200, JSON.stringify({ results }));
  };

  /** As if the server took the later version whole. */
  const editsLeftOut: Sabotage = (fetch) => (address, init) => {
    const withoutEdits = (key, value) => (key === 'edits' ? undefined : value);
    const body = init.body && JSON.stringify(JSON.parse(init.body, withoutEdits));
    return fetch(address, { ...init, body });
  };

  /** Few schedules meet the rarer faults, and any change to the rules changes which ones do. */
  async function anySeedReports(problem: RegExp, sabotage: Sabotage) {
    for (let seed = 1; seed <= 200; seed += 1) {
      const { problems } = await runSchedule(seed, sabotage);
      if (problems.some((text) => problem.test(text))) return true;
    }
    return false;
  }

  test('a cursor ahead of its page is caught, as an entry that a phone lacks', async () => {
    expect(await anySeedReports(/^phone . lacks entry/, cursorAheadOfPage)).toBe(true);
  });

  test('a record replaced whole is caught, as a lost change', async () => {
    expect(await anySeedReports(/^the change that only phone . made/, editsLeftOut)).toBe(true);
  });

  test('a false acknowledgement is caught, as an entry that the server lacks', async () => {
    expect(await anySeedReports(/^the server lacks entry/, falseAcknowledgement)).toBe(true);
  });
});
