import { STANDARD_ACTION_PLAN } from '@smidgen/core';
import { prescriptions } from '@smidgen/dev/demo/medications';
import { ILLNESS_DEFERS, aClinicPlan, aFood, aMedication, aProtocol } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { setUpApi, START } from '../harness';
import { newColleague, newPatient, pulled, TODAY, UP_ONE_STEP } from './portal';

const api = setUpApi('PostgreSQL');
const { steps } = aProtocol();

test.each([
  ['protocol', { protocol: aProtocol({ rules: [ILLNESS_DEFERS], watchMinutes: 90 }) }],
  ['action-plan', { actionPlan: { ...STANDARD_ACTION_PLAN, twoSystemsAreSevere: false } }],
  ['medications', { medications: prescriptions(0.3, new Date(START)) }],
])('a change of %s reaches the phone as a new version', async (part, change) => {
  const { staff, phone, path } = await newPatient(api);
  const { cursor } = await phone.pull();

  await staff.put(`${path}/${part}`, { version: 1, ...change }).expect(200);

  const { records } = await phone.pull(cursor);
  expect(records.map(({ record }) => record.data)).toMatchObject([{ ...change, version: 2 }]);
});

test('an impossible epinephrine dose is refused', async () => {
  const { staff, path } = await newPatient(api);
  const medications = [aMedication({ dose: 0.15, unit: 'mcg' })];

  const response = await staff.put(`${path}/medications`, { version: 1, medications }).expect(400);

  expect(response.body.message).toContain('less than the smallest device');
});

test('a save that changes nothing makes no new version', async () => {
  const { staff, path } = await newPatient(api);

  const response = await staff.put(`${path}/protocol`, { version: 1, protocol: aProtocol() });

  expect(response.body.plan.version).toBe(1);
});

test('of two staff members who save at once, the second is told why theirs was not saved', async () => {
  const { staff, path } = await newPatient(api);
  const colleague = await newColleague(api, staff);
  const save = (member, watchMinutes) =>
    member.put(`${path}/protocol`, { version: 1, protocol: aProtocol({ watchMinutes }) });

  const responses = await Promise.all([save(staff, 30), save(colleague, 90)]);

  expect(responses.filter(({ ok }) => !ok)).toMatchObject([
    {
      status: 409,
      body: { code: 'stale_save', message: expect.stringContaining('Someone else changed') },
    },
  ]);
});

test('the current step cannot be deleted', async () => {
  const { staff, path } = await newPatient(api);
  const protocol = aProtocol({ steps: steps.filter(({ id }) => id !== 'step-4') });

  const response = await staff.put(`${path}/protocol`, { version: 1, protocol }).expect(409);

  expect(response.body.message).toContain('current step can’t be deleted');
});

test('reordering the steps keeps the patient’s dose and their days on it', async () => {
  const { staff, path } = await newPatient(api, {
    clinicPlan: aClinicPlan({ stepSince: '2027-02-20' }),
  });
  const protocol = aProtocol({ steps: steps.toReversed() });

  const response = await staff.put(`${path}/protocol`, { version: 1, protocol });

  expect(response.body).toMatchObject({
    step: { number: 8, foods: [{ plannedMg: 20 }] },
    dayOnStep: 10,
  });
});

test('editing the current step’s dose is logged as a step change', async () => {
  const { staff, phone, path } = await newPatient(api);
  const protocol = aProtocol({
    steps: steps.with(3, { ...steps[3], foods: [aFood({ plannedMg: 25 })] }),
  });

  await staff.put(`${path}/protocol`, { version: 1, protocol });

  expect(await pulled(phone, 'entry')).toMatchObject([
    {
      kind: 'step_change',
      from: { foods: [{ plannedMg: 20 }] },
      to: { foods: [{ plannedMg: 25 }] },
    },
  ]);
});

test.each([
  ['up', 'step-5', 40],
  ['down', 'step-2', 6],
])(
  'a step %s starts today, and is logged with the old and the new dose',
  async (_way, stepId, toMg) => {
    const { staff, phone, path } = await newPatient(api, { clinicPlan: aClinicPlan() });

    await staff
      .post(`${path}/step`, { version: 1, stepId, fromMg: 20, toMg, note: 'Seen today' })
      .expect(200);

    expect(await pulled(phone, 'clinicPlan')).toMatchObject([
      { stepId, stepSince: TODAY, version: 2 },
    ]);
    expect(await pulled(phone, 'entry')).toMatchObject([
      {
        author: 'clinic',
        from: { foods: [{ plannedMg: 20 }] },
        to: { foods: [{ plannedMg: toMg }] },
        note: 'Seen today',
      },
    ]);
  },
);

test.each([
  [{ toMg: 30 }, 'doses_not_confirmed'],
  [{ fromMg: 12 }, 'doses_not_confirmed'],
  [{ stepId: 'step-4', toMg: 20 }, 'same_step'],
  [{ stepId: 'step-99' }, 'invalid_input'],
  [{ version: 2 }, 'stale_save'],
])('a step change with %j is refused as %s', async (fault, code) => {
  const { staff, path, read } = await newPatient(api);

  const response = await staff.post(`${path}/step`, { ...UP_ONE_STEP, ...fault });

  expect(response.body.code).toBe(code);
  expect((await read()).step.foods[0].plannedMg).toBe(20);
});

test('the clinic’s new phone number reaches the phone, with no change of plan to announce', async () => {
  const { staff, phone } = await newPatient(api);
  const clinic = { name: 'Riverside Allergy and Asthma', phone: '(202) 555-0199' };

  await staff.put('/clinic', clinic).expect(204);

  expect(await pulled(phone, 'clinicPlan')).toMatchObject([{ clinic, version: 1 }]);
});
