import { takenAt } from '@smidgen/dev/samples';
import { subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { post, record, secondPhone, setUpApi, type Phone } from '../harness';
import { newPatient, UP_ONE_STEP } from './portal';

const api = setUpApi('PostgreSQL');

const CHANGES = [
  ['step', UP_ONE_STEP],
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

test('the phone that lacks a pause is named, though the other has it', async () => {
  const { phone, cursor, read } = await changedSinceSync('pause', {});
  const dads = await secondPhone(api, phone);
  await dads.post('/phones/name', { name: 'Dad' });

  await sync(phone, cursor);

  const patient = await read();
  expect(patient.phoneHasCurrentPlan).toBe(false);
  expect(patient.phones.filter((each) => !each.hasCurrentPlan)).toMatchObject([{ name: 'Dad' }]);
});

test('a phone that is unused for 30 days is left out', async () => {
  const lastSyncAt = subDays(api.now, 30).toISOString();
  const { phone, read } = await newPatient(api, {}, { lastSyncAt });

  await sync(await secondPhone(api, phone));

  expect(await read()).toMatchObject({ phoneHasCurrentPlan: true, phones: [{}] });
});

test('a phone that needs an update does not have the current plan', async () => {
  const { phone, read } = await newPatient(api);

  await phone.get('/sync').query({ since: await sync(phone), needsUpdate: true });

  expect((await read()).phoneHasCurrentPlan).toBe(false);
});

test('with every phone signed out, none has the current plan', async () => {
  const { phone, read } = await newPatient(api);

  await post(api, '/auth/sign-out', { refreshToken: phone.refreshToken });

  expect(await read()).toMatchObject({ phoneHasCurrentPlan: false, phones: [] });
});

describe('the patient’s time zone', () => {
  async function zonesAfterDoseIn(timeZone: string) {
    const { phone, staff, read } = await newPatient(api);
    await phone.push(record('entry', takenAt(api.now, { timeZone })));
    await phone.get('/sync').query({ timeZone: 'Europe/London' });
    return [(await read()).timeZone, (await staff.read('/patients')).rows[0].timeZone];
  }

  test('is that of the last dose, wherever a phone syncs from', async () => {
    expect(await zonesAfterDoseIn('America/Denver')).toEqual(['America/Denver', 'America/Denver']);
  });

  test('is that of the phone where the dose names no real zone', async () => {
    expect(await zonesAfterDoseIn('Mars/Olympus')).toEqual(['Europe/London', 'Europe/London']);
  });
});
