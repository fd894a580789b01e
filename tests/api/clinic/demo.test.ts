import { DEMO_CODES, DEMO_LOGINS } from '@smidgen/dev/demo/logins';
import { seedMemoryDemo } from '@smidgen/dev/demo/memory';
import { seedDemo } from '@smidgen/dev/demo/postgres';
import { pullResponseSchema } from '@smidgen/core';
import { describe, expect, test } from 'vitest';
import { dataIn, newPhone, phoneOf, post, setUpApi, STORAGES } from '../harness';
import { browserAfter, needLabels, redeem, signIn } from './portal';

function redeemDemoCode(phone, { code, patientName, birthDate }) {
  return redeem(phone, code, { name: patientName, birthDate });
}

describe.each(STORAGES)('the demo data, on %s', (storage) => {
  const api = setUpApi(storage);
  const seed = () =>
    storage === 'memory' ? seedMemoryDemo(api) : seedDemo(api.services, api.database);

  test('gives the demo family Maya and Theo, in records that a phone accepts', async () => {
    await seed();
    const phone = phoneOf(api, (await post(api, '/auth/sign-in', DEMO_LOGINS.family)).body);

    const page = pullResponseSchema.parse(await phone.pull());

    expect(dataIn(page, 'patient')).toMatchObject([{ name: 'Maya Ellis' }, { name: 'Theo Ellis' }]);
  });

  test('has one expired code and one valid code', async () => {
    await seed();
    const phone = await newPhone(api);

    await redeemDemoCode(phone, DEMO_CODES.expired).expect(410);
    await redeemDemoCode(phone, DEMO_CODES.valid).expect(200);
  });
});

describe('the demo clinic', () => {
  const api = setUpApi('PostgreSQL');
  const seed = () => seedDemo(api.services, api.database, 'America/New_York');

  async function patientRows() {
    const nurse = browserAfter(api, await signIn(api, DEMO_LOGINS.nurse.email));
    return (await nurse.read('/patients')).rows;
  }

  test('has a dozen patients in varied states, also when it is started again weeks later', async () => {
    await seed();
    api.advance({ days: 20 });

    await seed();

    expect((await patientRows()).map((row) => [row.name, row.today, ...needLabels(row)])).toEqual([
      ['Inês Duarte', 'held', 'Epinephrine used · on hold', '1 reaction to review'],
      ['Omar Haddad', 'due', '2 days missed'],
      ['Lily Chen', 'taken', 'Two doses logged in one day'],
      ['Mateo Alvarez', 'due', 'More than the advised dose'],
      ['Sam Okafor', 'unknown', 'No sync for 4 days'],
      ['Grace O’Neill', 'held', 'Dosing paused'],
      ['Ava Novak', 'taken', 'Step interval complete'],
      ['Priya Raman', 'due', 'Step interval complete'],
      ['Hana Kovač', 'taken'],
      ['Jonah Weiss', 'taken'],
      ['Maya Ellis', 'due'],
      ['Noah Berg', 'deferred'],
    ]);
  });

  test('leaves a developer’s own account and link alone, and renews the code that they used', async () => {
    await seed();
    const phone = await newPhone(api);
    await redeemDemoCode(phone, DEMO_CODES.valid);
    const before = await phone.pull();

    await seed();

    expect(await phone.pull()).toEqual(before);
    expect(await patientRows()).toHaveLength(13);
    await phone.post('/link-codes/preview', DEMO_CODES.valid).expect(200);
  });
});
