import {
  deferredAt,
  entryBaseAt,
  missedAt,
  reactionAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { doseOfReaction, logItems } from './log-items';

const at = (time) => new Date(`2027-01-${time}`);
const NOW = at('07T20:00');
const noteOn = (entry, time) => ({ ...entryBaseAt(time), kind: 'added_note', entryId: entry.id });
const shown = (entries, reader = 'family') =>
  logItems(entries, NOW, reader).map(({ entry }) => entry);

test('the newest entry comes first', () => {
  const [monday, tuesday] = [takenAt(at('04T19:00')), takenAt(at('05T19:00'))];

  expect(shown([monday, tuesday])).toEqual([tuesday, monday]);
});

test('a day missed after midnight is listed before the next day begins', () => {
  const tuesday = takenAt(at('05T00:20'));
  const monday = missedAt(at('05T01:30'), { day: '2027-01-04' });

  expect(shown([tuesday, monday])).toEqual([tuesday, monday]);
});

test.each([
  ['dose', takenAt(at('05T18:00'))],
  ['deferral', deferredAt(at('05T18:00'))],
])('a Missed entry is hidden by a %s on its day', (_, entry) => {
  expect(shown([missedAt(at('05T12:00')), entry], 'clinic')).toEqual([entry]);
});

test('a Missed entry shows again once its day’s dose is removed', () => {
  const missed = missedAt(at('05T12:00'));

  expect(shown([missed, removed(takenAt(at('05T18:00')))])).toEqual([missed]);
});

test('a Missed entry dated after now is hidden', () => {
  expect(shown([missedAt(at('07T23:00'))], 'clinic')).toEqual([]);
});

test('only the clinic sees a removed entry', () => {
  const dose = removed(takenAt(at('05T19:00')));

  expect(shown([dose], 'family')).toEqual([]);
  expect(shown([dose], 'clinic')).toEqual([dose]);
});

test('added notes go with their entry, oldest first', () => {
  const dose = takenAt(at('02T19:00'));
  const [first, second] = [noteOn(dose, at('05T09:00')), noteOn(dose, at('06T09:00'))];

  expect(logItems([second, dose, first], NOW, 'family')).toMatchObject([
    { entry: dose, addedNotes: [first, second] },
  ]);
});

test('a note on an entry that is not shown stands alone', () => {
  const dose = removed(takenAt(at('02T19:00')));
  const note = noteOn(dose, at('05T09:00'));

  expect(shown([dose, note])).toEqual([note]);
});

test('both doses of one day are flagged', () => {
  const doses = ['04T19:00', '05T18:00', '05T19:00'].map((time) => takenAt(at(time)));

  const items = logItems(doses, NOW, 'family');

  expect(items.map((item) => item.sharesDayWithDose)).toEqual([true, true, false]);
});

test('removing one of two doses clears the flag', () => {
  const items = logItems(
    [removed(takenAt(at('05T18:00'))), takenAt(at('05T19:00'))],
    NOW,
    'clinic',
  );

  expect(items.map((item) => item.sharesDayWithDose)).toEqual([false, false]);
});

test.each([
  ['removed', removed(takenAt(at('05T19:00')))],
  ['moved past it', takenAt(at('05T20:00'))],
])('a reaction has no dose once that dose is %s', (_, dose) => {
  const reaction = reactionAt(at('05T19:20'), { doseEventId: dose.id });

  expect(doseOfReaction(reaction, [dose, reaction])).toBeUndefined();
});

test('a reaction follows a dose that was recorded after it', () => {
  const yesterday = takenAt(at('04T19:00'));
  const reaction = reactionAt(at('05T19:20'), { doseEventId: yesterday.id });
  const recordedLater = takenAt(at('05T19:00'));

  expect(doseOfReaction(reaction, [yesterday, recordedLater, reaction])).toBe(recordedLater);
});
