import { activePause } from '@smidgen/core';
import { aChart, pausedAt, reactionAt, takenAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { record, setUpApi } from '../harness';
import { daysAgo, newPatient, pulled } from './portal';

const api = setUpApi('PostgreSQL');
const moderate = reactionAt(daysAgo(1), { tier: 'moderate' });

async function openedOnHold(entry) {
  const patient = await newPatient(api, { entries: [entry] });
  const { holdKeys } = (await patient.read()).hold;
  return {
    ...patient,
    release: () => patient.staff.post(`${patient.path}/release-hold`, { holdKeys }),
  };
}

test('a pause reaches the phone with its note, dated in the patient’s zone', async () => {
  const { staff, phone, path } = await newPatient(api, {}, { timeZone: 'America/New_York' });

  const response = await staff.post(`${path}/pause`, { note: 'Asthma flare' });

  expect(response.body).toMatchObject({ today: 'paused', pause: { note: 'Asthma flare' } });
  expect(await pulled(phone, 'entry')).toMatchObject([
    { kind: 'pause', author: 'clinic', note: 'Asthma flare', utcOffsetMinutes: -300 },
  ]);
});

test('a resume after a long pause makes today Due', async () => {
  const { staff, path } = await newPatient(api, { entries: [pausedAt(daysAgo(90))] });

  const response = await staff.post(`${path}/resume`);

  expect(response.body).toMatchObject({ today: 'due', pause: null, hold: null });
});

test('a pause follows the resume before it, even if the server’s clock has stepped back', async () => {
  const { staff, phone, path } = await newPatient(api, { entries: [pausedAt(daysAgo(1))] });
  await staff.post(`${path}/resume`).expect(200);
  api.advance({ seconds: -5 });

  await staff.post(`${path}/pause`, { note: 'Again' }).expect(200);

  const chart = aChart({ entries: await pulled(phone, 'entry') });
  expect(activePause(chart, api.now)).toMatchObject({ note: 'Again' });
});

test.each([
  ['pause', [pausedAt(daysAgo(1))], 'Dosing is already paused.'],
  ['resume', [takenAt(daysAgo(1))], 'Dosing is not paused, so nothing was saved.'],
  ['release-hold', [takenAt(daysAgo(1))], 'Dosing is no longer on hold, so nothing was saved.'],
])('a %s that a colleague already made is refused', async (action, entries, message) => {
  const { staff, path } = await newPatient(api, { entries });

  const response = await staff.post(`${path}/${action}`, { holdKeys: [] }).expect(409);

  expect(response.body.message).toBe(message);
});

test.each([
  ['a reaction', moderate],
  ['days with no dose', takenAt(daysAgo(5))],
])('releasing a hold for %s makes today Due', async (_cause, entry) => {
  const patient = await openedOnHold(entry);

  const response = await patient.release();

  expect(response.body).toMatchObject({ today: 'due', hold: null });
});

test('a release leaves the hold of a reaction that synced after the page was opened', async () => {
  const patient = await openedOnHold(moderate);
  await patient.phone.push(record('entry', reactionAt(daysAgo(2), { id: 'late', tier: 'severe' })));

  const response = await patient.release();

  expect(response.body.hold).toEqual({ label: 'Severe reaction', holdKeys: ['late:severe'] });
});

test('a release is refused once the reaction has turned out worse', async () => {
  const patient = await openedOnHold(moderate);
  await patient.phone.push(record('entry', { ...moderate, holdCause: 'epinephrine' }, 2));

  await patient.release().expect(409);

  expect((await patient.read()).hold.label).toBe('Epinephrine used');
});

test('a release for days with no dose does not lift the hold of a new reaction', async () => {
  const patient = await openedOnHold(takenAt(daysAgo(5)));
  await patient.phone.push(record('entry', moderate));

  await patient.release().expect(409);

  expect((await patient.read()).hold.label).toBe('Moderate reaction');
});
