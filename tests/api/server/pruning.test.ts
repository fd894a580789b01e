import { pruneExpired } from '@smidgen/api/src/jobs/prune';
import { expect, test } from 'vitest';
import { aCodeRequest, newAdmin, newPatient } from '../clinic/portal';
import { newPhone, post, setUpApi, startServer, tablesHolding } from '../harness';

const api = setUpApi('PostgreSQL');

function pruneAfter(duration) {
  api.advance(duration);
  return pruneExpired({ ...api.services, database: api.database });
}

const rowsIn = async (table) => (await api.database.execute(`select from ${table}`)).rowCount;

test.each([
  ['reset_codes', 15],
  ['staff_reset_codes', 15],
  ['staff_sessions', 30],
  ['throttles', 60],
  ['email_codes', 48 * 60],
  ['device_sessions', 180 * 24 * 60],
])('%s are kept for %i minutes, and no longer', async (table, minutes) => {
  const email = 'dana@example.com';
  await post(api, '/auth/sign-up', { email, password: 'three plain words' });
  await post(api, '/auth/reset-request', { email });
  await post(api, '/portal-api/password/reset-request', { email: (await newAdmin(api)).email });

  await pruneAfter({ minutes: minutes - 1 });
  expect(await rowsIn(table)).toBeGreaterThan(0);

  await pruneAfter({ minutes: 1 });
  expect(await rowsIn(table)).toBe(0);
});

test.each([
  [29, ['link_codes']],
  [30, []],
])('%i days after an unused link code expired, the child’s name is in %j', async (days, tables) => {
  const admin = await newAdmin(api);
  await admin.post('/link-codes', aCodeRequest({ patientName: 'Zoe Ellis' })).expect(201);

  await pruneAfter({ days: 7 + days });

  expect(await tablesHolding(api.database, 'Zoe Ellis')).toEqual(tables);
});

test('a link outlives the code that made it', async () => {
  await newPatient(api);

  await pruneAfter({ years: 1 });

  expect(await rowsIn('clinic_links')).toBe(1);
});

test('the server prunes by itself', async () => {
  api.now = new Date('2020-01-01');
  await newPhone(api);

  await startServer(api.databaseUrl);

  await expect.poll(() => rowsIn('device_sessions')).toBe(0);
});
