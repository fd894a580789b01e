import { DEMO_CODES } from '@smidgen/dev/demo/logins';
import { seedDemo } from '@smidgen/dev/demo/postgres';
import { expect, test } from 'vitest';
import { redeem } from '../clinic/portal';
import { newPhone, setUpApi } from '../harness';

const api = setUpApi('PostgreSQL');

test('a second start of `npm run dev` leaves a developer’s own account and link alone', async () => {
  const { code, patientName, birthDate } = DEMO_CODES.valid;
  await seedDemo(api.services, api.database);
  const phone = await newPhone(api);
  await redeem(phone, code, { name: patientName, birthDate }).expect(200);
  const before = await phone.pull();

  await seedDemo(api.services, api.database);

  expect(await phone.pull()).toEqual(before);
});
