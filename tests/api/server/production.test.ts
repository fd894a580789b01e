import { DEMO_LOGINS } from '@smidgen/dev/demo/logins';
import { createEmptyDatabase } from '@smidgen/dev/local-api/postgres';
import request from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  aDose,
  lastMailedCode,
  maya,
  newPhone,
  patiently,
  phoneOf,
  post,
  runToEnd,
  setUpApi,
  stallWritesTo,
  startServer,
  tablesHolding,
  times,
} from '../harness';

const email = 'dana@example.com';
const password = 'three plain words';

async function emptyDatabase() {
  const scratch = await createEmptyDatabase();
  onTestFinished(() => scratch.drop());
  return scratch;
}

describe('the production server', () => {
  const api = setUpApi('PostgreSQL', () => ({ now: () => new Date() }));
  const failToStart = (settings) => runToEnd(['dist/server.js'], api.databaseUrl, settings);

  test('refuses to start without its secret', async () => {
    expect(await failToStart({ TOKEN_SECRET: undefined })).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'Set TOKEN_SECRET to at least 32 random characters, as from `openssl rand -hex 32`.',
    });
  });

  test('says in one sentence that it cannot reach its database', async () => {
    const gone = await createEmptyDatabase();
    await gone.drop();

    const { exitCode, stderr } = await failToStart({ DATABASE_URL: gone.url });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(
      /^PostgreSQL could not be reached \(.+\): start it, or correct DATABASE_URL\.$/,
    );
  });

  test('says in one sentence that its port is taken', async () => {
    const { port } = new URL(api.url);

    const { stderr } = await failToStart({ PORT: port });

    expect(stderr).toBe(`Port ${port} is not available (EADDRINUSE): change PORT or LISTEN_HOST.`);
  });

  test('migrates an empty database, even when three start at once', async () => {
    const { url } = await emptyDatabase();

    const servers = await Promise.all(times(3, () => startServer(url)));

    await post(servers[0], '/auth/sign-up', { email, password }).expect(201);
    await post(servers[1], '/auth/sign-in', { email, password }).expect(200);
    await post(servers[2], '/auth/sign-in', { email, password }).expect(200);
  });

  test('holds no demo data', async () => {
    const { url, database } = await emptyDatabase();

    await startServer(url);

    expect(await tablesHolding(database, '')).toEqual([]);
  });

  test('accepts no test login', async () => {
    const server = await startServer(api.databaseUrl);

    await post(server, '/auth/sign-in', DEMO_LOGINS.family).expect(401);
    await post(server, '/portal-api/session', DEMO_LOGINS.admin).expect(401);
    await post(server, '/portal-api/session', DEMO_LOGINS.nurse).expect(401);
  });

  test('hashes passwords at full cost', async () => {
    await post(await startServer(api.databaseUrl), '/auth/sign-up', { email, password });

    const { passwordHash } = await api.services.repositories.accounts.findByEmail(email);

    expect(passwordHash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });

  test('sends a reset code over SMTP, and the code works', async () => {
    const server = await startServer(api.databaseUrl);
    await newPhone(api, { email });

    await post(server, '/auth/reset-request', { email }).expect(204);

    await expect.poll(() => server.sentMail).toMatchObject([{ to: email }]);
    expect(server.sentMail[0].from).toContain('hello@smidgen.example');
    const code = lastMailedCode(server);
    await post(server, '/auth/reset-confirm', { email, code, password }).expect(204);
  });

  test('reports good health while its database answers', async () => {
    const server = await startServer(api.databaseUrl);

    const { body } = await patiently(() => request(server.url).get('/health').expect(200));

    expect(body).toEqual({ status: 'ok' });
  });

  test('reports ill health once its database is gone', async () => {
    const scratch = await createEmptyDatabase();
    const server = await startServer(scratch.url);

    await scratch.drop();

    await request(server.url).get('/health').expect(503);
  });

  test('finishes a push that is under way before it stops', async () => {
    const server = await startServer(api.databaseUrl);
    const phone = phoneOf(server, await newPhone(api, { records: [maya] }));
    const stall = await stallWritesTo('log_entries', api.database);
    const pushed = phone.push(aDose());
    await stall.untilStalled();
    const isListening = () =>
      request(server.url)
        .get('/health')
        .then(
          () => true,
          () => false,
        );

    const stopped = server.stop('SIGTERM');
    await expect.poll(isListening).toBe(false);
    await stall.release();

    expect(await pushed).toMatchObject([{ outcome: 'stored' }]);
    expect(await stopped).toBe(0);
  });
});
