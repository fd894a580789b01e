import {
  aChart,
  actionDoneAt,
  dailyDoses,
  deferredAt,
  missedAt,
  noteAddedAt,
  reactionAt,
  recordsOf,
  removed,
  takenAt,
  THEO,
} from '@smidgen/dev/samples';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { record, setUpApi, START } from '../harness';
import { daysAgo, newPatient, pulled } from './portal';

const api = setUpApi('PostgreSQL');
const dose = takenAt(daysAgo(0));
const oneOfEach = [
  missedAt(daysAgo(4, '23:00')),
  deferredAt(daysAgo(3), 3),
  takenAt(daysAgo(2)),
  reactionAt(daysAgo(1)),
];

async function logOf({ staff, path }, query = '') {
  return (await staff.read(`${path}/log?${query}`)).rows;
}

test('acceptance check 7: a dose logged offline is in the portal once synced, with server time', async () => {
  const patient = await newPatient(api);

  await patient.phone.push(record('entry', dose));

  expect(await logOf(patient)).toMatchObject([{ entry: dose, serverTime: START }]);
});

test('acceptance check 9: a finished reaction is in the Patient Log, with its treatments', async () => {
  const patient = await newPatient(api, { entries: [dose] });
  const actionsDone = [actionDoneAt(daysAgo(0, '09:25'))];
  const reaction = reactionAt(daysAgo(0, '09:22'), { doseEventId: dose.id, actionsDone });

  await patient.phone.push(record('entry', reaction));

  expect(await logOf(patient, 'filter=reactions')).toMatchObject([
    { entry: reaction, intake: dose },
  ]);
});

test('a reaction follows the dose before it, even one that was recorded afterwards', async () => {
  const yesterdays = takenAt(daysAgo(1, '12:00'));
  const reaction = reactionAt(daysAgo(0, '09:22'), { doseEventId: yesterdays.id });
  const patient = await newPatient(api, { entries: [yesterdays, reaction] });

  await patient.phone.push(record('entry', dose));

  expect(await logOf(patient, 'filter=reactions')).toMatchObject([{ intake: dose }]);
});

test('an edited entry shows what it said before, newest first', async () => {
  const patient = await newPatient(api, { entries: [dose] });

  await patient.phone.push(record('entry', { ...dose, note: 'With jam' }, 2));
  await patient.phone.push(record('entry', { ...dose, note: 'With yogurt' }, 3));

  expect(await logOf(patient)).toMatchObject([
    { entry: { note: 'With yogurt' }, earlierVersions: [{ note: 'With jam' }, { note: '' }] },
  ]);
});

describe('an entry with five earlier versions', () => {
  async function rowWith(query) {
    const patient = await newPatient(api, { entries: [dose] });
    for (const revision of [2, 3, 4, 5, 6]) {
      await patient.phone.push(record('entry', { ...dose, note: `Edit ${revision}` }, revision));
    }
    return (await logOf(patient, query))[0];
  }

  test('has the newest three in its row', async () => {
    expect(await rowWith('')).toMatchObject({
      earlierVersionCount: 5,
      earlierVersions: [{ note: 'Edit 5' }, { note: 'Edit 4' }, { note: 'Edit 3' }],
    });
  });

  test('has all of them when they are asked for', async () => {
    expect((await rowWith(`allVersionsOf=${dose.id}`)).earlierVersions).toHaveLength(5);
  });
});

describe('a staff note', () => {
  async function patientWithNote() {
    const patient = await newPatient(api, { entries: [takenAt(daysAgo(1))] });
    await patient.staff.post(`${patient.path}/staff-notes`, { text: 'Reached Dana' }).expect(200);
    return patient;
  }

  test('is a signed row among the entries', async () => {
    expect(await logOf(await patientWithNote())).toMatchObject([
      { staffNote: { text: 'Reached Dana', staffName: expect.any(String), deviceTime: START } },
      { entry: { kind: 'dose' } },
    ]);
  });

  test('has a filter of its own', async () => {
    expect(await logOf(await patientWithNote(), 'filter=staff_notes')).toMatchObject([
      { staffNote: {} },
    ]);
  });

  test.each(['log.csv', 'summary'])('is left out of /%s', async (route) => {
    const { staff, path } = await patientWithNote();

    expect((await staff.get(`${path}/${route}`).expect(200)).text).not.toContain('Dana');
  });
});

test('the summary has an old reaction with its treatment', async () => {
  const reaction = reactionAt(daysAgo(90), { actionsDone: [actionDoneAt(daysAgo(90))] });
  const { staff, path } = await newPatient(api, {
    entries: [reaction, ...dailyDoses(80, daysAgo(0))],
  });

  expect((await staff.read(`${path}/summary`)).html).toContain('Gave Cetirizine 5 mg');
});

test('the summary says when the family last synced', async () => {
  const report = { lastSyncAt: '2026-12-01T12:00:00.000Z' };
  const { staff, path } = await newPatient(api, { entries: [] }, report);

  expect((await staff.read(`${path}/summary`)).html).toContain('last synced Dec 1, 2026');
});

test('a removed entry stays in the clinic’s log, marked so', async () => {
  const patient = await newPatient(api, { entries: [removed(dose)] });

  expect(await logOf(patient)).toMatchObject([{ entry: { removedAt: dose.createdAt } }]);
});

test('a note that was added days later stands with its entry', async () => {
  const earlier = takenAt(daysAgo(5));
  const note = noteAddedAt(daysAgo(0), earlier, 'Spat some out');
  const patient = await newPatient(api, { entries: [earlier, note] });

  expect(await logOf(patient, 'to=2027-02-25')).toMatchObject([
    { entry: earlier, addedNotes: [note] },
  ]);
});

test('a sibling’s entries are not in the log', async () => {
  const patient = await newPatient(api);

  await patient.phone.push(...recordsOf(aChart({ patient: THEO, entries: [dose] })));

  expect(await pulled(patient.phone, 'entry')).toHaveLength(1);
  expect(await logOf(patient)).toEqual([]);
});

test.each([
  ['filter=all', ['reaction', 'dose', 'deferral', 'missed']],
  ['filter=doses', ['dose']],
  ['filter=missed', ['missed']],
  ['from=2027-02-26&to=2027-02-27', ['dose', 'deferral']],
])('the log for %s holds %j', async (query, kinds) => {
  const rows = await logOf(await newPatient(api, { entries: oneOfEach }), query);

  expect(rows.map(({ entry }) => entry.kind)).toEqual(kinds);
});

test('the second page goes on where the first ends', async () => {
  const entries = dailyDoses(52, daysAgo(0));
  const { staff, path } = await newPatient(api, { entries });

  expect(await staff.read(`${path}/log?page=2`)).toMatchObject({
    rows: [{ entry: entries[1] }, { entry: entries[0] }],
    total: 52,
  });
});

test('the chart follows the amounts taken', async () => {
  const { staff, path } = await newPatient(api, {
    entries: [takenAt(daysAgo(1), { takenMg: 10 }), dose],
  });

  const { graphs } = await staff.read(`${path}/chart`);

  expect(graphs[0].points.map(({ amount }) => amount)).toEqual([10, 20]);
});

test('the chart of a period has the doses of its first and last day', async () => {
  const doses = [4, 3, 2, 1].map((days) => takenAt(daysAgo(days), { takenMg: days }));
  const { staff, path } = await newPatient(api, { entries: doses });

  const { graphs } = await staff.read(`${path}/chart?from=${doses[1].day}&to=${doses[2].day}`);

  expect(graphs[0].points.map(({ amount }) => amount)).toEqual([3, 2]);
});

test.each([
  ['before today’s dose', [], { dosedDays: 8, totalDays: 9 }],
  ['after it', [dose], { dosedDays: 9, totalDays: 10 }],
  [
    'after it was logged on two phones',
    [dose, takenAt(daysAgo(0))],
    { dosedDays: 9, totalDays: 10 },
  ],
])('the days dosed are counted %s', async (_when, today, adherence) => {
  const patient = await newPatient(api, { entries: [...dailyDoses(8, daysAgo(2)), ...today] });

  expect((await patient.read()).adherence).toEqual(adherence);
});

describe('the CSV', () => {
  async function exported(facts, query = '') {
    const { staff, path } = await newPatient(api, facts);
    const response = await staff.get(`${path}/log.csv?${query}`).expect(200);
    return { headers: response.headers, rows: parse(response.text, { bom: true, columns: true }) };
  }

  test('follows the filter, and is not cut to a page', async () => {
    const { rows } = await exported(
      { entries: [...dailyDoses(60, daysAgo(0)), reactionAt(daysAgo(1))] },
      'filter=doses',
    );

    expect(rows).toHaveLength(60);
  });

  test('downloads under a plain name, whatever the patient is called', async () => {
    const { headers } = await exported({ patient: { name: 'Inês "Nês"; 李' } });

    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename=smidgen-log-ines-nes-2027-03-01.csv',
    });
  });
});
