import { LIMITS, pullResponseSchema, STANDARD_ACTION_PLAN } from '@smidgen/core';
import { ILLNESS_HALVES, aFood, aMedication, aProtocol } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { setUpApi } from '../harness';
import { withEachFieldAs } from '../harness/odd-values';
import { aCodeRequest, newAdmin, newPatient } from './portal';
import { asBrowser, asPhone, clinicWithEverything, ROUTES } from './routes';

const api = setUpApi('PostgreSQL');

const UNSTORABLE = ['a NUL \0 in the middle', 1e308, '2027-02-30'];
const CLINIC_ROUTES = ROUTES.filter(({ name }) => /portal-api|link/.test(name));

const STEP = aProtocol().steps[3];
const withStep = (facts) => ({ protocol: aProtocol({ steps: [{ ...STEP, ...facts }] }) });
const oneTooMany = (item, limit) =>
  Array.from({ length: limit + 1 }, (_, index) => ({ ...item, id: `step-${index}` }));

test('a NUL, a huge number or an impossible date in any field is no server error, and breaks no phone', async () => {
  const { admin, phone, call } = await clinicWithEverything(api);
  const headers = { ...asBrowser(admin), ...asPhone(phone) };

  for (const { name, body: validBody } of CLINIC_ROUTES) {
    for (const body of UNSTORABLE.flatMap((odd) => withEachFieldAs(odd, validBody))) {
      const { status } = await call({ name, body }, headers);
      expect(status, `${name} ${JSON.stringify(body)}`).toBeLessThan(500);
    }
  }

  expect(pullResponseSchema.safeParse(await phone.pull()).error).toBeUndefined();
});

test.each(['{"version": ', '[]'])(
  'the body %j is refused on every route that takes one',
  async (text) => {
    const { admin, phone, call } = await clinicWithEverything(api);
    const headers = { ...asBrowser(admin), ...asPhone(phone) };

    expect.hasAssertions();
    for (const { name } of CLINIC_ROUTES.filter(({ body }) => body)) {
      expect((await call({ name }, headers).type('json').send(text)).status, name).toBe(400);
    }
  },
);

test.each(['not-an-id', '%00', '%E0%A4%A'])('the id %s is refused in every path', async (id) => {
  const { admin, phone, call } = await clinicWithEverything(api);
  const headers = { ...asBrowser(admin), ...asPhone(phone) };

  expect.hasAssertions();
  for (const route of CLINIC_ROUTES.filter(({ name }) => name.includes(':id'))) {
    expect((await call(route, headers, id)).status, route.name).toBeOneOf([400, 404]);
  }
});

test.each([
  ['page=0', 'page'],
  ['page=1e99', 'page'],
  ['page=two', 'page'],
  ['filter=__proto__', 'filter'],
  ['search=a%00b', 'search'],
  ['search=a&search=b', 'search'],
])('the list for %s is refused, naming the %s', async (query, field) => {
  const admin = await newAdmin(api);

  expect((await admin.get(`/patients?${query}`).expect(400)).body.field).toBe(field);
});

test.each([
  ['from=2027-02-30', 'Choose a real date.'],
  ['from=2027-02-02&to=2027-02-01', 'The last day can’t be before the first.'],
])('the log for %s is refused with "%s"', async (query, message) => {
  const { staff, path } = await newPatient(api);

  expect((await staff.get(`${path}/log?${query}`).expect(400)).body.message).toBe(message);
});

test.each([
  [
    'at most 100 steps',
    { protocol: aProtocol({ steps: oneTooMany(STEP, LIMITS.stepsPerProtocol) }) },
  ],
  [
    'at most 20 rules',
    { protocol: aProtocol({ rules: oneTooMany(ILLNESS_HALVES, LIMITS.rulesPerProtocol) }) },
  ],
  [
    'at most 20 medications',
    { medications: oneTooMany(aMedication(), LIMITS.medicationsPerPatient) },
  ],
  ['at most 2000 characters', withStep({ notes: 'x'.repeat(2001) })],
  ['The smallest dose', withStep({ foods: [aFood({ plannedMg: 0.00009 })] })],
  ['from 1 to 99', { protocol: aProtocol({ rules: [{ ...ILLNESS_HALVES, reducePercent: 100 }] }) }],
  ['Two steps have the same id', { protocol: aProtocol({ steps: [STEP, STEP] }) }],
  ['Enter a name', { actionPlan: { ...STANDARD_ACTION_PLAN, name: ' ' } }],
  ['less than the smallest device', { medications: [aMedication({ unit: 'mcg' })] }],
  ['Choose a starting step', { stepId: 'step-99' }],
  ['in the future', { birthDate: '2027-03-03' }],
])('a link code is refused with "%s"', async (cause, facts) => {
  const admin = await newAdmin(api);

  const response = await admin.post('/link-codes', aCodeRequest(facts)).expect(400);

  expect(response.body.message).toContain(cause);
});

test('a damaged cookie reads as signed out', async () => {
  const admin = await newAdmin(api);

  await admin.get('/session').set('Cookie', 'smidgen_staff=j:{"a":1}').expect(401);
});
