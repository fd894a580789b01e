import { inTransaction, openDatabase, REQUEST_TIME_LIMITS } from '@smidgen/api/src/db/database';
import { isDatabaseUnavailable } from '@smidgen/api/src/db/errors';
import { createLogger } from '@smidgen/api/src/logger';
import { RECORD_FORMAT } from '@smidgen/core';
import { createEmptyDatabase } from '@smidgen/dev/local-api/postgres';
import { storedEntries } from '@smidgen/dev/local-api/seed';
import request from 'supertest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  aDose,
  maya,
  newPhone,
  patiently,
  phoneOf,
  setUpApi,
  startServer,
  startWithRealLimits,
  times,
  untilWaitingForLocks,
} from '../harness';
import { startDatabaseProxy } from '../harness/silent-servers';

const api = setUpApi('PostgreSQL', () => ({ now: () => new Date() }));
const POOL_SIZE = 10;
const UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };

describe('with a database that has gone silent', () => {
  async function silencedServer() {
    const proxy = await startDatabaseProxy(api.databaseUrl);
    const server = await startWithRealLimits(proxy.url);
    const phone = phoneOf(server, await newPhone(api, { records: [maya] }));
    await patiently(() => phone.pull());
    proxy.goSilent();
    return { server, phone, proxy };
  }

  test('the health check answers 503', async () => {
    const { server } = await silencedServer();

    expect(await request(server.url).get('/health')).toMatchObject(UNAVAILABLE);
  });

  test('requests get 503, on an open connection, on a new one and in the queue for one', async () => {
    const { phone } = await silencedServer();

    const answers = await Promise.all(times(POOL_SIZE + 2, () => phone.get('/sync')));

    expect(answers).toMatchObject(times(POOL_SIZE + 2, () => UNAVAILABLE));
  });

  test('the server works again by itself once the database does', async () => {
    const { phone, proxy } = await silencedServer();
    await Promise.all(times(POOL_SIZE, () => phone.get('/sync')));
    const dose = aDose();

    proxy.recover();

    await patiently(() => phone.push(dose));
    expect(await storedEntries(api.services, phone.account.id)).toHaveLength(1);
  });

  test('SIGTERM ends the server', async () => {
    const { server } = await silencedServer();

    expect(await server.stop('SIGTERM')).toBe(1);
  });

  test('the connection of a transaction that timed out is not used again', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const proxy = await startDatabaseProxy(api.databaseUrl);
    const database = await openDatabase(proxy.url, createLogger('silent'), REQUEST_TIME_LIMITS);
    onTestFinished(() => database.$client.end());
    const transaction = inTransaction(database, async (open) => {
      proxy.goSilent();
      const unanswered = Promise.resolve(open.execute('select 1'));
      await Promise.allSettled([unanswered, vi.runAllTimersAsync()]);
      return unanswered;
    });
    await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);

    proxy.recover();

    expect(await database.execute('select 1')).toMatchObject({ rowCount: 1 });
  });
});

describe('with one account’s row locked', () => {
  async function pushesToLockedAccount(server) {
    const phone = phoneOf(server, await newPhone(api, { records: [maya] }));
    const holder = await api.database.$client.connect();
    onTestFinished(() => holder.release(true));
    await holder.query('begin');
    await holder.query('select from accounts where id = $1 for update', [phone.account.id]);

    const pushes = times(2 * POOL_SIZE, async () =>
      phone.post('/sync', { format: RECORD_FORMAT, records: [aDose()] }),
    );
    return { pushes, unlock: () => holder.query('rollback') };
  }

  test('another family’s push is stored before any of that account’s is answered', async () => {
    const server = await startServer(api.databaseUrl);
    const other = phoneOf(server, await newPhone(api, { records: [maya] }));
    const { pushes, unlock } = await pushesToLockedAccount(server);
    await untilWaitingForLocks(api.database, 1);

    const first = await Promise.race([...pushes, other.push(aDose())]);

    expect(first).toMatchObject([{ outcome: 'stored' }]);
    await Promise.all([unlock(), ...pushes]);
  });

  test('its own pushes get 503', async () => {
    const server = await startWithRealLimits(api.databaseUrl);
    const { pushes, unlock } = await pushesToLockedAccount(server);

    const answers = await Promise.all(pushes).finally(unlock);

    expect(answers).toMatchObject(pushes.map(() => UNAVAILABLE));
  });
});

test('a migration has no time limit', async () => {
  const { database, url, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  // Drizzle's own record of migrations, with a column that notes the limits of whoever writes it.
  await database.execute(`
    create schema drizzle;
    create table drizzle.__drizzle_migrations (
      id serial, hash text, created_at bigint,
      limits text[] default array[current_setting('statement_timeout'), current_setting('lock_timeout')]
    )`);

  await startWithRealLimits(url);

  const { rows } = await database.execute(
    'select distinct limits from drizzle.__drizzle_migrations',
  );
  expect(rows).toEqual([{ limits: ['0', '0'] }]);
});
