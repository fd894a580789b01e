import { aMedication } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { setUpApi } from '../harness';
import { aCodeRequest, newAdmin, newPatient } from './portal';

const api = setUpApi('PostgreSQL');
const medications = [aMedication({ dose: 0.15, unit: 'mcg' })];

test('an impossible epinephrine dose is refused for a patient', async () => {
  const { staff, path } = await newPatient(api);

  const response = await staff.put(`${path}/medications`, { version: 1, medications });

  expect(response.text).toContain('less than the smallest device');
});

test('an impossible epinephrine dose is refused on a link code', async () => {
  const admin = await newAdmin(api);

  const response = await admin.post('/link-codes', aCodeRequest({ medications }));

  expect(response.text).toContain('less than the smallest device');
});
