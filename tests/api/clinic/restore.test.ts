import { afterRestore } from '@smidgen/api/src/commands/after-restore';
import { expect, test } from 'vitest';
import { lastMailedToken, newPhone, post, setUpApi } from '../harness';
import { aCodeRequest, browserOf, newAdmin, redeem } from './portal';

const api = setUpApi('PostgreSQL');

test('a restore voids open link codes', async () => {
  const admin = await newAdmin(api);
  const { body } = await admin.post('/link-codes', aCodeRequest()).expect(201);

  await afterRestore(api.database);

  await redeem(await newPhone(api), body.code).expect(410);
});

test('a restore voids open invitations', async () => {
  const admin = await newAdmin(api);
  await admin.post('/staff', { name: 'Ivy', email: 'ivy@example.com', role: 'member' });
  const token = lastMailedToken(api);

  await afterRestore(api.database);

  await post(api, '/portal-api/invitations/preview', { token }).expect(410);
});

test('each clinic is asked to check itself, until its own admin has', async () => {
  const admins = [await newAdmin(api), await newAdmin(api, 'Hillside Allergy')];
  await afterRestore(api.database);
  const [riverside, hillside] = await Promise.all(admins.map((admin) => browserOf(api, admin)));

  await riverside.post('/restore-check/done').expect(204);

  expect(await riverside.read('/restore-check')).toEqual({ restoredAt: null });
  expect(await hillside.read('/restore-check')).toEqual({ restoredAt: expect.any(String) });
});
