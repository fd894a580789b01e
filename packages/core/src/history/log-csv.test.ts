import { TZDate } from '@date-fns/tz';
import { entryBaseAt, reactionAt, removed, takenAt } from '@smidgen/dev/samples';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { logCsv } from './log-csv';
import { logItems } from './log-items';

const evening = (zone = 'America/New_York') => new TZDate(2027, 0, 7, 19, 4, zone);
const LATER = '2027-01-08T00:31:00.000Z';

function csvOf(entries, { name = 'Maya', serverTime = null } = {}) {
  const items = logItems(entries, new Date('2027-02-01'), 'clinic');
  return logCsv({
    patient: { name, birthDate: '2019-09-14' },
    items,
    serverTimeOf: () => serverTime,
  });
}

const rowsOf = (entries, options) => parse(csvOf(entries, options), { bom: true, columns: true });

test('a dose is a row with its step and amounts', () => {
  expect(rowsOf([takenAt(evening(), { status: 'reduced', takenMg: 0.025 })])).toMatchObject([
    {
      Patient: 'Maya',
      Day: '2027-01-07',
      Entry: 'Reduced',
      Step: '4',
      Food: 'Peanut',
      'Planned mg': '20',
      'Taken mg': '0.025',
    },
  ]);
});

test.each([
  ['America/New_York', '2027-01-07T19:04:00-05:00'],
  ['America/St_Johns', '2027-01-07T19:04:00-03:30'],
  ['Asia/Kolkata', '2027-01-07T19:04:00+05:30'],
  ['Europe/London', '2027-01-07T19:04:00+00:00'],
])('a time in %s reads %s', (zone, time) => {
  expect(rowsOf([takenAt(evening(zone))])[0].Time).toBe(time);
});

test('the server’s time has the entry’s offset too', () => {
  const [row] = rowsOf([takenAt(evening())], { serverTime: LATER });

  expect(row['Server time']).toBe('2027-01-07T19:31:00-05:00');
});

test('an edited entry is marked', () => {
  expect(rowsOf([takenAt(evening(), { editedAt: LATER })])).toMatchObject([
    { Flags: 'Edited', 'Edited at': '2027-01-07T19:31:00-05:00' },
  ]);
});

test('a removed dose does not read as taken', () => {
  expect(rowsOf([removed(takenAt(evening()))])[0].Entry).toBe('Removed (Taken)');
});

test('a reaction lists each step with its time', () => {
  const actionsDone = [
    { actionId: 'call', text: 'Called 911', medicationKind: null, doneAt: LATER },
  ];

  const [row] = rowsOf([reactionAt(evening(), { actionsDone })]);

  expect(row['Steps done']).toBe('2027-01-07T19:31:00-05:00 Called 911');
});

test('an added note stands in its entry’s row', () => {
  const dose = takenAt(evening());
  const note = {
    ...entryBaseAt(evening()),
    kind: 'added_note',
    entryId: dose.id,
    note: 'Spat some out',
  };

  expect(rowsOf([dose, note])).toMatchObject([
    { 'Added notes': '2027-01-07T19:04:00-05:00 Spat some out' },
  ]);
});

test('commas, quotes, line breaks and accents come through whole', () => {
  const note = 'Purée, then "more";\nnext line 🥜';

  expect(rowsOf([takenAt(evening(), { note })])[0].Note).toBe(note);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '＝1+1'])(
  'the text %j does not become a formula',
  (text) => {
    const rows = rowsOf([takenAt(evening(), { note: text })], { name: text });

    expect(rows).toMatchObject([{ Patient: `'${text}`, Note: `'${text}` }]);
  },
);

test('an empty log still has its byte order mark and headings', () => {
  expect(csvOf([])).toMatch(/^\uFEFF"Patient","Date of birth",/);
});
