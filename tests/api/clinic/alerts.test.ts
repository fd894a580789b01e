import { instantOf } from '@smidgen/core';
import { setSubscription } from '@smidgen/dev/local-api/seed';
import {
  aClinicPlan,
  aProtocol,
  clearedAt,
  dailyDoses,
  deferredAt,
  extraDoseAt,
  lowerDoseAt,
  missedAt,
  pausedAt,
  reactionAt,
  removed,
  resumedAt,
  takenAt,
  unlinkedAt,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { record, setUpApi } from '../harness';
import { daysAgo, alertLabels, newPatient, TODAY, UP_ONE_STEP } from './portal';

const api = setUpApi('PostgreSQL');

const missed = (days) => missedAt(daysAgo(days, '23:00'));
const clearance = (days, holdKeys) => clearedAt(daysAgo(days), 'allergist_cleared', holdKeys);
const oldReaction = reactionAt(daysAgo(400), { id: 'old', tier: 'moderate' });
const leftWhilePaused = unlinkedAt(daysAgo(400), { id: 'left', wasPaused: true });

test.each([
  ['an ordinary week', dailyDoses(6, daysAgo(1)), []],
  ['a mild reaction', [reactionAt(daysAgo(1))], ['Mild reaction']],
  [
    'two unreviewed reactions long ago',
    [reactionAt(daysAgo(90)), reactionAt(daysAgo(400))],
    ['Mild reaction · 2 reactions'],
  ],
  ['a mild reaction that was removed', [removed(reactionAt(daysAgo(1)))], []],
  [
    'epinephrine',
    [reactionAt(daysAgo(0, '09:30'), { holdCause: 'epinephrine' })],
    ['Epinephrine used · on hold', '1 reaction to review'],
  ],
  [
    'an old hold, removed but never cleared',
    [removed(oldReaction), clearance(300, [])],
    ['Moderate reaction · on hold', '1 reaction to review', 'Dosed against advice'],
  ],
  [
    'an old hold, cleared long ago',
    [oldReaction, clearance(399, ['old:moderate']), clearance(300, [])],
    ['Moderate reaction'],
  ],
  [
    'an old hold, cleared yesterday',
    [oldReaction, clearance(1, ['old:moderate'])],
    ['Moderate reaction', 'Family says a hold was cleared'],
  ],
  [
    'a former clinic’s pause',
    [leftWhilePaused],
    ['Left a clinic while paused · on hold', 'Dosed against advice'],
  ],
  [
    'a former clinic’s pause, cleared',
    [leftWhilePaused, clearance(399, ['left:unlinked_while_paused']), clearance(300, [])],
    [],
  ],
  ['two missed days', [missed(1), missed(2)], ['2 days missed']],
  ['a Missed day that was dosed after all', [missed(1), takenAt(daysAgo(1))], []],
  ['a Missed day 16 days ago that was dosed', [takenAt(daysAgo(16)), missed(16)], []],
  ['a Missed day under an old deferral', [deferredAt(daysAgo(20), 336), missed(10)], []],
  ['a dose on each of two phones', [takenAt(daysAgo(0, '08:00'))], ['Two doses logged in one day']],
  ['an extra dose', [extraDoseAt(daysAgo(1))], ['Two doses logged in one day']],
  ['too large a dose', [takenAt(daysAgo(1), { takenMg: 40 })], ['More than the advised dose']],
  [
    'a dose during a deferral',
    [extraDoseAt(daysAgo(1), 'during_deferral')],
    ['Dosed against advice'],
  ],
  [
    'a dose during a hold',
    [takenAt(daysAgo(1), { flags: ['during_hold'] })],
    ['Dosed against advice'],
  ],
  ['a pause that ended long ago', [pausedAt(daysAgo(90)), resumedAt(daysAgo(80))], []],
])('the alerts after %s', async (_case, entries, labels) => {
  const patient = await newPatient(api, { entries: [...entries, takenAt(daysAgo(0))] });

  expect(alertLabels(await patient.read())).toEqual(labels);
});

test('three empty days on a phone that syncs are a hold', async () => {
  const patient = await newPatient(api, { entries: [takenAt(daysAgo(4))] });

  expect(alertLabels(await patient.read())).toEqual(['No dose for 3 days or more · on hold']);
});

test('the empty days of a long pause are no hold', async () => {
  const patient = await newPatient(api, { entries: [pausedAt(daysAgo(90))] });

  expect(alertLabels(await patient.read())).toEqual(['Dosing paused']);
});

test('a reaction from long before the link is history, not an alert', async () => {
  const clinicPlan = aClinicPlan({ linkedAt: instantOf(daysAgo(0)), stepSince: TODAY });
  const patient = await newPatient(api, {
    clinicPlan,
    entries: [reactionAt(daysAgo(90)), takenAt(daysAgo(0))],
  });

  expect(alertLabels(await patient.read())).toEqual([]);
});

test('a long lower dose that ended months ago is not held against recent doses', async () => {
  const order = lowerDoseAt(daysAgo(100), [
    { percentOfDose: 50, doseCount: 10 },
    { percentOfDose: 75, doseCount: 10 },
  ]);

  const patient = await newPatient(api, { entries: [order, ...dailyDoses(90, daysAgo(0))] });

  expect(alertLabels(await patient.read())).toEqual([]);
});

test('a step of 60 days is complete after 60 full doses', async () => {
  const steps = aProtocol().steps.map((step) => ({ ...step, minDays: 60 }));
  const entries = dailyDoses(60, daysAgo(0));
  const clinicPlan = aClinicPlan({ protocol: aProtocol({ steps }), stepSince: entries[0].day });
  const patient = await newPatient(api, { clinicPlan, entries });

  expect(alertLabels(await patient.read())).toEqual(['Step interval complete']);
});

test('days with no subscription read as that, and not as a hold', async () => {
  const { phone, read } = await newPatient(api, { entries: [takenAt(daysAgo(5))] });
  const cancelledAt = instantOf(daysAgo(4));
  await setSubscription(api.services, phone.account.id, 'cancelled', { cancelledAt });

  const patient = await read();

  expect(alertLabels(patient)).toEqual(['No subscription: can’t log doses']);
  expect(patient).toMatchObject({ today: 'locked', hold: null });
});

test('a mild reaction that the family removes is no longer an alert', async () => {
  const reaction = reactionAt(daysAgo(0));
  const patient = await newPatient(api);
  await patient.phone.push(record('entry', reaction));
  const before = await patient.read();

  await patient.phone.push(record('entry', removed(reaction), 2));

  expect([before, await patient.read()].map(alertLabels)).toEqual([['Mild reaction'], []]);
});

test('a dose that is edited to too much puts the patient among those to review', async () => {
  const [dose, ...later] = dailyDoses(3, daysAgo(0));
  const { staff, phone } = await newPatient(api, { entries: [dose, ...later] });

  await phone.push(record('entry', { ...dose, foods: [{ ...dose.foods[0], takenMg: 40 }] }, 2));

  expect((await staff.read('/patients')).counts.needs_review).toBe(1);
});

test('a change of step starts the interval again', async () => {
  const clinicPlan = aClinicPlan({ stepSince: '2027-02-15' });
  const entries = dailyDoses(15, daysAgo(0));
  const { staff, path, read } = await newPatient(api, { clinicPlan, entries });
  const before = await read();

  const response = await staff.post(`${path}/step`, UP_ONE_STEP).expect(200);

  expect([before, response.body].map(alertLabels)).toEqual([['Step interval complete'], []]);
});

describe('a phone that has not synced', () => {
  async function lastSynced(days, ...entries) {
    const report = { lastSyncAt: instantOf(daysAgo(days)) };
    const patient = await newPatient(
      api,
      { entries: [...dailyDoses(9, daysAgo(days)), ...entries] },
      report,
    );
    return patient.read();
  }

  test('for 4 days reads "No sync for 4 days", not Missed or On hold', async () => {
    const patient = await lastSynced(4);

    expect(alertLabels(patient)).toEqual(['No sync for 4 days']);
    expect(patient.lastSevenDays.map(({ status }) => status).join(' ')).toBe(
      'taken taken taken unknown unknown unknown unknown',
    );
  });

  test('for 4 days does not count them among the days that were not dosed', async () => {
    expect((await lastSynced(4)).adherence).toEqual({ dosedDays: 9, totalDays: 9 });
  });

  test('since before yesterday’s dose does not count yesterday as not dosed', async () => {
    const report = { lastSyncAt: instantOf(daysAgo(1)) };
    const patient = await newPatient(api, { entries: dailyDoses(9, daysAgo(2)) }, report);

    expect((await patient.read()).adherence).toEqual({ dosedDays: 9, totalDays: 9 });
  });

  test('since yesterday is simply Due', async () => {
    expect(await lastSynced(1)).toMatchObject({ alerts: [], today: 'due' });
  });

  test('since a severe reaction is still known to be on hold', async () => {
    const patient = await lastSynced(4, reactionAt(daysAgo(4), { tier: 'severe' }));

    expect(patient).toMatchObject({ today: 'held', hold: { label: 'Severe reaction' } });
  });
});
