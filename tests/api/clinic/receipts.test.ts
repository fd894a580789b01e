import { expect, test } from 'vitest';
import { setUpApi, type Phone } from '../harness';
import { newPatient } from './portal';

const api = setUpApi('PostgreSQL');

const CHANGES = [
  ['step', { version: 1, stepId: 'step-5', fromMg: 20, toMg: 40 }],
  ['pause', {}],
] as const;

/** Pulls as the app does, for as long as the server says that there is more. */
async function sync(phone: Phone, since?: string): Promise<string> {
  const { cursor, hasMore } = await phone.pull(since);
  return hasMore ? sync(phone, cursor) : cursor;
}

async function changedSinceSync(action: string, body: object) {
  const patient = await newPatient(api);
  const cursor = await sync(patient.phone);
  await patient.staff.post(`${patient.path}/${action}`, body).expect(200);
  return { ...patient, cursor };
}

test.each(CHANGES)('a %s has reached the phone after its next sync', async (action, body) => {
  const { phone, cursor, read } = await changedSinceSync(action, body);

  await sync(phone, cursor);

  expect((await read()).phoneHasCurrentPlan).toBe(true);
});

test.each(CHANGES)('a %s has not reached a phone that lost the reply', async (action, body) => {
  const { phone, cursor, read } = await changedSinceSync(action, body);

  await phone.pull(cursor);

  expect((await read()).phoneHasCurrentPlan).toBe(false);
});
