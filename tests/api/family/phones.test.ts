import { startSession } from '@smidgen/api/src/family/account/sessions';
import { LIMITS } from '@smidgen/core';
import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { beforeEach, describe, expect, test } from 'vitest';
import { newPhone, post, secondPhone, setUpApi, START, STORAGES } from '../harness';

describe.each(STORAGES)('an account’s phones, on %s', (storage) => {
  const api = setUpApi(storage);
  let moms, dads;
  beforeEach(async () => {
    moms = await newPhone(api);
    dads = await secondPhone(api, moms);
  });

  const phones = async (phone) => (await phone.get('/phones').expect(200)).body.phones;
  const idOf = async (phone) => (await phones(phone)).find((each) => each.isThisPhone).id;

  test('each is listed with its own name and last sync', async () => {
    await dads.post('/phones/name', { name: ' Dad ' }).expect(204);
    await dads.pull();

    expect(await phones(moms)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: '', isThisPhone: true, lastSyncAt: null }),
        expect.objectContaining({ name: 'Dad', isThisPhone: false, lastSyncAt: START }),
      ]),
    );
  });

  test.each(['', 'x'.repeat(61), 'Dad\0'])('the name %j is refused', async (name) => {
    expect((await dads.post('/phones/name', { name }).expect(400)).body.field).toBe('name');
  });

  test('one phone signs out another', async () => {
    await moms.delete(`/phones/${await idOf(dads)}`).expect(204);

    await dads.get('/sync').expect(401);
    expect((await moms.pull()).otherPhoneUsedAt).toBeNull();
  });

  test('another account cannot sign it out', async () => {
    await (await newPhone(api)).delete(`/phones/${await idOf(dads)}`);

    expect(await phones(dads)).toHaveLength(2);
  });

  test('a pull says when another phone was last used', async () => {
    api.advance({ minutes: 1 });
    const { serverTime } = await dads.pull();
    api.advance({ minutes: 1 });

    expect((await moms.pull()).otherPhoneUsedAt).toBe(serverTime);
  });

  test('phones that are unused for 30 days no longer count', async () => {
    api.advance({ days: 30 });

    expect((await (await secondPhone(api, moms)).pull()).otherPhoneUsedAt).toBeNull();
  });

  test('a 31st phone is refused, and told what to do', async () => {
    for (let count = 2; count < LIMITS.phonesPerAccount; count++) {
      await startSession(api.services, moms.account.id);
    }
    const credentials = { email: moms.account.email, password: SEEDED_PASSWORD };

    const { body } = await post(api, '/auth/sign-in', credentials).expect(409);

    expect(body.message).toMatch(/signed in on 30 phones\. Sign one out/);
  });
});
