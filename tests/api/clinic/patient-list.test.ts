import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import {
  aChart,
  aClinicPlan,
  dailyDoses,
  deferredAt,
  missedAt,
  nextVisitSetAt,
  reactionAt,
  sampleId,
  takenAt,
  THEO,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { queriesDuring, record, setUpApi } from '../harness';
import { daysAgo, linkPatient, newAdmin, newPatient, TODAY, type Staff } from './portal';

const api = setUpApi('PostgreSQL');

async function namesOn(staff: Staff, query = '') {
  return (await staff.read(`/patients?${query}`)).rows.map(({ name }) => name);
}

function addPatients({ context }: Staff, count: number) {
  const charts = Array.from({ length: count }, () =>
    aChart({ patient: { id: sampleId() }, clinicPlan: aClinicPlan() }),
  );
  return addLinkedFamily(context, charts);
}

async function variedClinic() {
  const staff = await newAdmin(api);
  const add = (name, facts = {}, report = {}) =>
    linkPatient(api, staff, { patient: { name }, ...facts }, report);
  await add('Ada Fine');
  await add('Ben Ready', {
    clinicPlan: aClinicPlan({ stepSince: '2027-02-15' }),
    entries: dailyDoses(14, daysAgo(1)),
  });
  await add(
    'Cy Silent',
    { entries: [takenAt(daysAgo(4))] },
    { lastSyncAt: '2027-02-25T09:00:00Z' },
  );
  await add('Di Missed', { entries: [takenAt(daysAgo(2)), missedAt(daysAgo(1, '23:00'))] });
  await add('Inês O’Held', { entries: [reactionAt(daysAgo(1), { tier: 'severe' })] });
  return staff;
}

test('a row gives the step, today, the last 7 days and the last dose', async () => {
  const entries = [
    ...dailyDoses(4, daysAgo(3)),
    missedAt(daysAgo(2, '23:00')),
    deferredAt(daysAgo(1), 3),
  ];
  const { staff } = await newPatient(api, { entries });

  const [row] = (await staff.read('/patients')).rows;

  expect(row).toMatchObject({
    step: { number: 4, foods: [{ name: 'Peanut', plannedMg: 20 }] },
    today: 'due',
    lastDose: { deviceTime: '2027-02-26T09:00:00.000Z' },
  });
  expect(row.lastSevenDays.map(({ status }) => status).join(' ')).toBe(
    'taken taken taken taken missed deferred due',
  );
});

test('a last dose from long ago is still found', async () => {
  const { staff } = await newPatient(api, { entries: dailyDoses(3, daysAgo(365)) });

  expect((await staff.read('/patients')).rows[0].lastDose.day).toBe('2026-03-01');
});

test('those who need attention come first', async () => {
  expect(await namesOn(await variedClinic())).toEqual([
    'Inês O’Held',
    'Di Missed',
    'Cy Silent',
    'Ben Ready',
    'Ada Fine',
  ]);
});

test.each([
  ['filter=needs_review', ['Inês O’Held', 'Di Missed']],
  ['filter=no_sync', ['Cy Silent']],
  ['filter=step_complete', ['Ben Ready']],
  ['search=INES', ['Inês O’Held']],
  ["search=o'held,+in", ['Inês O’Held']],
  ['search=%25', []],
])('the list for %s holds %j', async (query, names) => {
  expect(await namesOn(await variedClinic(), query)).toEqual(names);
});

test.each(['soren', 'weiss', 'mimi', 'MRN 20-417', '%23MRN', '20417'])(
  'a search for %j finds them',
  async (text) => {
    const { staff, phone, chart, path } = await newPatient(api, {
      patient: { name: 'Søren Weiß' },
    });
    await linkPatient(api, staff, { patient: { name: 'Ada Fine' } });
    await phone.push(record('patient', { ...chart.patient, name: 'Mimi' }, 2));
    await staff.put(`${path}/contact`, { chartNumber: 'MRN 20-417' }).expect(200);

    expect(await namesOn(staff, `search=${text}`)).toEqual(['Søren Weiß']);
  },
);

test('today’s visits are listed in the order of their times', async () => {
  const staff = await newAdmin(api);
  const add = (name, day, timeOfDay) =>
    linkPatient(api, staff, {
      patient: { name },
      entries: [nextVisitSetAt(daysAgo(1), { day, timeOfDay })],
    });
  await add('Ada', TODAY, '14:30');
  await add('Ben', '2027-03-02', '08:00');
  await add('Cy', TODAY, '09:00');

  expect(await namesOn(staff, 'filter=visit_today')).toEqual(['Cy', 'Ada']);
});

test.each(['log_entries', 'clinic_plans'])(
  'an unreadable row in %s costs only that patient’s row',
  async (table) => {
    const { staff } = await newPatient(api, { entries: [takenAt(daysAgo(0))] });
    await api.database.execute(`update ${table} set data = data - 'patientId'`);
    await linkPatient(api, staff, { patient: { name: 'Ada Fine' } });

    expect((await staff.read('/patients')).rows).toMatchObject([
      { name: 'Maya', today: 'unknown', alerts: [{ label: 'Record can’t be read' }] },
      { name: 'Ada Fine', today: 'due' },
    ]);
  },
);

test('the page of an unreadable patient says what to do', async () => {
  const { staff, path } = await newPatient(api, { entries: [takenAt(daysAgo(0))] });
  await api.database.execute(`update log_entries set data = data - 'patientId'`);

  expect((await staff.get(path)).body.message).toContain('Tell whoever runs your Smidgen server');
});

test('every filter is counted, whichever is chosen', async () => {
  const staff = await variedClinic();

  const { counts, total } = await staff.read('/patients?filter=no_sync');

  expect(counts).toEqual({ all: 5, needs_review: 2, visit_today: 0, no_sync: 1, step_complete: 1 });
  expect(total).toBe(1);
});

test('the pages together list each patient once', async () => {
  const staff = await newAdmin(api);
  await addPatients(staff, 52);

  const pages = [await staff.read('/patients'), await staff.read('/patients?page=2')];

  expect(pages.map(({ rows }) => rows.length)).toEqual([50, 2]);
  expect(new Set(pages.flatMap(({ rows }) => rows.map(({ linkId }) => linkId))).size).toBe(52);
});

test('a linked patient’s sibling in standard mode is not listed', async () => {
  const staff = await newAdmin(api);

  await addLinkedFamily(staff.context, [
    aChart({ clinicPlan: aClinicPlan() }),
    aChart({ patient: THEO }),
  ]);

  expect(await namesOn(staff)).toEqual(['Maya']);
});

test.each([1, 15])('reloading a list of %i takes five queries', async (count) => {
  const staff = await newAdmin(api);
  await addPatients(staff, count);
  await staff.read('/patients');

  expect(await queriesDuring(api.database, () => staff.read('/patients'))).toBe(5);
});
