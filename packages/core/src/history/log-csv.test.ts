import { TZDate } from '@date-fns/tz';
import {
  THREE_FOOD_STEP,
  aChart,
  actionDoneAt,
  doseOutcomeAt,
  missedAt,
  noteAddedAt,
  reactionAt,
  removed,
  stepChangedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { logCsv } from './log-csv';
import { logItems } from './log-items';

const evening = (zone = 'America/New_York') => new TZDate(2027, 0, 7, 19, 4, zone);
const LATER = '2027-01-08T00:31:00.000Z';

function csvOf(entries, { name = 'Maya', serverTime = null } = {}) {
  const items = logItems(aChart({ entries }), new Date('2027-02-01'), 'clinic');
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
  const actionsDone = [actionDoneAt(new Date(LATER), { text: 'Called 911', medicationKind: null })];

  const [row] = rowsOf([reactionAt(evening(), { actionsDone })]);

  expect(row['Steps done']).toBe('2027-01-07T19:31:00-05:00 Called 911');
});

test('an added note stands in its entry’s row', () => {
  const dose = takenAt(evening());
  const note = noteAddedAt(evening(), dose, 'Spat some out');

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

test('the columns of release 1.0 come first, in their order', () => {
  const [headings] = parse(csvOf([]), { bom: true });

  expect(headings.slice(0, 18).join()).toBe(
    'Patient,Date of birth,Day,Time,Entry,Step,Food,Planned mg,Taken mg,Details,Steps done,Flags,Note,Added notes,Recorded by,Edited at,Removed at,Server time',
  );
});

test('a dose of several foods has a row for each', () => {
  expect(
    rowsOf([takenAt(evening(), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } })]),
  ).toMatchObject([
    { Entry: 'Partly given', Food: 'Peanut', 'Planned mg': '240', 'Taken mg': '240' },
    { Entry: 'Partly given', Food: 'Cashew', 'Planned mg': '25', 'Taken mg': '25' },
    { Entry: 'Partly given', Food: 'Egg', 'Planned mg': '400', 'Taken mg': '0' },
  ]);
});

test('a measured dose has its quantity beside its mg', () => {
  const [, cashew] = rowsOf([
    takenAt(evening(), { step: THREE_FOOD_STEP, takenMg: { cashew: 12.5 } }),
  ]);

  expect(cashew).toMatchObject({
    'Taken mg': '12.5',
    'Planned measure': '1.5\u00a0mL of cashew milk',
    'Taken quantity': '0.75',
    Unit: 'mL',
  });
});

test('how a dose went is in its row', () => {
  const dose = takenAt(evening());

  expect(rowsOf([dose, doseOutcomeAt(evening(), dose, 'ate_half')])).toMatchObject([
    { Entry: 'Taken', 'How it went': 'Ate about half' },
  ]);
});

test('an up-dose on a dosed day has its amount', () => {
  const upDose = stepChangedAt(evening(), { author: 'family' });

  expect(rowsOf([takenAt(evening()), upDose])[0]).toMatchObject({
    Entry: 'Up-dose',
    'Taken mg': '40',
  });
});

test.each([
  ['Dad', 'Family', takenAt(evening(), { authorName: 'Dad' })],
  ['Family', 'Family', takenAt(evening())],
  ['Smidgen', 'Smidgen', missedAt(evening())],
])('an entry recorded by %s has the source %s', (name, source, entry) => {
  expect(rowsOf([entry])).toMatchObject([{ 'Recorded by': name, Source: source }]);
});
