import { storedEntries } from '@smidgen/dev/local-api/seed';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  aDose,
  dataIn,
  edited,
  maya,
  newPhone,
  patiently,
  phoneOf,
  post,
  setUpApi,
  stallWritesTo,
  startServer,
  times,
} from '../harness';

const WRITERS = 8;
const PUSHES_EACH = 25;

const idsOf = (entries) => entries.map(({ id }) => id).sort();

/** A lone new entry is written by one statement, and anything else by a transaction. */
const KINDS_OF_PUSH = [
  ['a statement', (dose) => [dose]],
  ['a transaction', (dose) => [edited(maya, { weightKg: 24 }), dose]],
] as const;

describe('two server processes on one database', () => {
  const api = setUpApi('PostgreSQL', () => ({ now: () => new Date() }));
  let first, second, viaFirst, viaSecond;

  beforeEach(async () => {
    const phone = await newPhone(api);
    await phone.push(maya);
    [first, second] = await Promise.all([
      startServer(api.databaseUrl, { PGAPPNAME: 'first' }),
      startServer(api.databaseUrl),
    ]);
    viaFirst = phoneOf(first, phone);
    viaSecond = phoneOf(second, phone);
  });

  const storedIds = async () => idsOf(await storedEntries(api.services, viaFirst.account.id));

  const cutFirstsConnections = () =>
    api.database.$client.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'first'`);

  /** Pushes doses from several writers at once, and returns the ids that were acknowledged. */
  async function pushMany(send, afterEachPush = async (_count) => {}) {
    const acknowledged = [];
    await Promise.all(
      times(WRITERS, async (writer) => {
        for (let count = 0; count < PUSHES_EACH; count++) {
          const dose = aDose();
          const [, recordsWith] = KINDS_OF_PUSH[count % 2];
          const results = await send(recordsWith(dose), writer);
          if (results.at(-1)?.outcome === 'stored')
            await afterEachPush(acknowledged.push(dose.data));
        }
      }),
    );
    return idsOf(acknowledged);
  }

  /** Pulls in turns from both processes, until a pull that began after the writing has ended. */
  async function pullDuring(writing) {
    let hasEnded = false;
    writing.finally(() => (hasEnded = true));
    const pulled = [];
    let page;
    for (let turn = 0, isLast = false; !isLast; turn++) {
      isLast = hasEnded;
      page = await [viaFirst, viaSecond][turn % 2].pull(page?.cursor);
      pulled.push(...dataIn(page, 'entry'));
    }
    return idsOf(pulled);
  }

  test('phones that pull while others push get every entry once', async () => {
    const writing = pushMany((records, writer) =>
      patiently(() => [viaFirst, viaSecond][writer % 2].push(...records)),
    );

    const pulled = await Promise.all(times(3, () => pullDuring(writing)));

    const pushed = await writing;
    expect(pushed).toHaveLength(WRITERS * PUSHES_EACH);
    expect(pulled).toEqual([pushed, pushed, pushed]);
  });

  test('a write that commits late is not overtaken by a cursor', async () => {
    const [slow, quick] = [aDose(), aDose()];
    const stall = await stallWritesTo('log_entry_versions', api.database);
    const slowPush = viaFirst.push(slow, edited(slow, { note: 'With yoghurt' }));
    await stall.untilStalled(1);
    const quickPush = viaSecond.push(quick);
    await stall.untilStalled(2);

    const { cursor } = await viaSecond.pull();
    await stall.release();
    await Promise.all([slowPush, quickPush]);

    const pulled = dataIn(await viaSecond.pull(cursor), 'entry');
    expect(idsOf(pulled)).toEqual(idsOf([slow.data, quick.data]));
  });

  test('killing one amid pushes loses no acknowledged entry, and retries make no doubles', async () => {
    let retries = 0;
    const acknowledged = await pushMany(
      (records) =>
        viaFirst.push(...records).catch(() => {
          retries++;
          return patiently(() => viaSecond.push(...records));
        }),
      async (count) => {
        if (count === 60) await first.stop('SIGKILL');
      },
    );

    expect(retries).toBeGreaterThan(0);
    expect(acknowledged).toHaveLength(WRITERS * PUSHES_EACH);
    expect(await storedIds()).toEqual(acknowledged);
  });

  test('cutting one’s connections again and again loses nothing, and it recovers each time', async () => {
    const acknowledged = await pushMany(
      (records) => patiently(() => viaFirst.push(...records)),
      async (count) => {
        if (count % 8 === 0) await cutFirstsConnections();
      },
    );

    expect(acknowledged).toHaveLength(WRITERS * PUSHES_EACH);
    expect(await storedIds()).toEqual(acknowledged);
    // It would wait for ever for a connection that was not handed back.
    expect(await first.stop()).toBe(0);
  });

  test.each(KINDS_OF_PUSH)(
    'a push cut in the middle of %s fails whole, and its retry works',
    async (_name, recordsWith) => {
      const records = recordsWith(aDose());
      const { cursor } = await viaSecond.pull();
      const stall = await stallWritesTo('log_entries', api.database);

      const [answer] = await Promise.all([
        viaFirst.post('/sync', { records }),
        stall.untilStalled().then(cutFirstsConnections),
      ]);
      await stall.release();

      expect(answer.serverError).toBe(true);
      expect(await viaSecond.pull(cursor)).toMatchObject({ records: [], cursor });
      await patiently(() => viaFirst.push(...records));
      expect(await storedIds()).toHaveLength(1);
    },
  );

  test('they count wrong passwords together', async () => {
    const guess = { email: viaFirst.account.email, password: 'a wrong guess' };
    await Promise.all(times(10, () => post(first, '/auth/sign-in', guess).expect(401)));

    await post(second, '/auth/sign-in', guess).expect(429);
  });
});
