import { TZDate } from '@date-fns/tz';
import {
  aChart,
  dailyDoses,
  deferredAt,
  entryBaseAt,
  missedAt,
  reactionAt,
  recordsOf,
  removed,
  takenAt,
  THEO,
} from '@smidgen/dev/samples';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { record, setUpApi, START } from '../harness';
import { daysAgo, newPatient } from './portal';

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
  const actionsDone = [
    { actionId: 'give', text: 'Cetirizine 5 mL', medicationKind: 'antihistamine', doneAt: START },
  ];
  const reaction = reactionAt(daysAgo(0, '09:22'), { doseEventId: dose.id, actionsDone });

  await patient.phone.push(record('entry', reaction));

  expect(await logOf(patient, 'filter=reactions')).toMatchObject([{ entry: reaction, dose }]);
});

test('a reaction follows the dose before it, even one that was recorded afterwards', async () => {
  const yesterdays = takenAt(daysAgo(1, '12:00'));
  const reaction = reactionAt(daysAgo(0, '09:22'), { doseEventId: yesterdays.id });
  const patient = await newPatient(api, { entries: [yesterdays, reaction] });

  await patient.phone.push(record('entry', dose));

  expect(await logOf(patient, 'filter=reactions')).toMatchObject([{ dose }]);
});

test('an edited entry shows what it said before, newest first', async () => {
  const patient = await newPatient(api, { entries: [dose] });

  await patient.phone.push(record('entry', { ...dose, note: 'With jam' }, 2));
  await patient.phone.push(record('entry', { ...dose, note: 'With yogurt' }, 3));

  expect(await logOf(patient)).toMatchObject([
    { entry: { note: 'With yogurt' }, earlierVersions: [{ note: 'With jam' }, { note: '' }] },
  ]);
});

test('a removed entry stays in the clinic’s log, marked so', async () => {
  const patient = await newPatient(api, { entries: [removed(dose)] });

  expect(await logOf(patient)).toMatchObject([{ entry: { removedAt: dose.createdAt } }]);
});

test('a note that was added days later stands with its entry', async () => {
  const earlier = takenAt(daysAgo(5));
  const note = {
    ...entryBaseAt(daysAgo(0)),
    kind: 'added_note',
    entryId: earlier.id,
    note: 'Spat some out',
  };
  const patient = await newPatient(api, { entries: [earlier, note] });

  expect(await logOf(patient, 'to=2027-02-25')).toMatchObject([
    { entry: earlier, addedNotes: [note] },
  ]);
});

test('a sibling’s entries are not in the log', async () => {
  const patient = await newPatient(api);

  await patient.phone.push(...recordsOf(aChart({ patient: THEO, entries: [dose] })));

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

  const { chart } = await staff.read(`${path}/chart`);

  expect(chart.points.map(({ amount }) => amount)).toEqual([10, 20]);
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

  test('keeps a note with a comma, a quote, a line break, an accent and a leading "=" as one text cell', async () => {
    const note = '=1+1, said "Inês"\nafter crème brûlée';

    const { rows } = await exported({ entries: [{ ...dose, note }] });

    expect(rows).toMatchObject([{ Note: `'${note}` }]);
  });

  test('gives each time with its offset', async () => {
    const { rows } = await exported({
      entries: [takenAt(new TZDate(2027, 1, 27, 19, 4, 'America/New_York'))],
    });

    expect(rows).toMatchObject([{ Time: '2027-02-27T19:04:00-05:00' }]);
  });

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
