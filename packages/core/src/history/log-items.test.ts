import {
  aChart,
  deferredAt,
  doseOutcomeAt,
  missedAt,
  noteAddedAt,
  reactionAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { logItems } from './log-items';

const at = (time) => new Date(`2027-01-${time}`);
const NOW = at('07T20:00');
const itemsOf = (entries, reader = 'family') => logItems(aChart({ entries }), NOW, reader);
const shown = (entries, reader = 'family') => itemsOf(entries, reader).map(({ entry }) => entry);
const itemOf = (entry, entries) => itemsOf(entries).find((item) => item.entry.id === entry.id);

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
  const [first, second] = [noteAddedAt(at('05T09:00'), dose), noteAddedAt(at('06T09:00'), dose)];

  expect(itemsOf([second, dose, first])).toMatchObject([
    { entry: dose, addedNotes: [first, second] },
  ]);
});

test('a note on an entry that is not shown stands alone', () => {
  const dose = removed(takenAt(at('02T19:00')));
  const note = noteAddedAt(at('05T09:00'), dose);

  expect(shown([dose, note])).toEqual([note]);
});

test('a note on a note goes with the entry too', () => {
  const dose = takenAt(at('02T19:00'));
  const first = noteAddedAt(at('05T09:00'), dose);
  const second = noteAddedAt(at('07T09:00'), first);

  expect(itemOf(dose, [dose, first, second]).addedNotes).toEqual([first, second]);
});

test('a chain of 20,000 notes stays with its entry', () => {
  const entries = [takenAt(at('02T19:00'))];
  while (entries.length <= 20_000) entries.push(noteAddedAt(at('05T09:00'), entries.at(-1)));

  expect(itemOf(entries[0], entries).addedNotes).toHaveLength(20_000);
});

test('two notes that are on each other both show', () => {
  const first = noteAddedAt(at('05T09:00'), { id: 'second' });
  const second = { ...noteAddedAt(at('06T09:00'), first), id: 'second' };

  expect(itemsOf([first, second])).toMatchObject([{ entry: first, addedNotes: [second] }]);
});

test('how a dose went is no row of its own', () => {
  const dose = takenAt(at('05T19:00'));

  expect(shown([dose, doseOutcomeAt(at('05T20:00'), dose)])).toEqual([dose]);
});

test('how a deleted dose went goes with it', () => {
  const dose = removed(takenAt(at('05T19:00')));

  expect(shown([dose, doseOutcomeAt(at('05T20:00'), dose)])).toEqual([]);
});

test('a note on the second entry of one dose moves to the entry that stays', () => {
  const kept = takenAt(at('05T19:00'));
  const duplicate = removed(takenAt(at('05T19:02'), { duplicateOf: kept.id }));
  const note = noteAddedAt(at('05T20:00'), duplicate);

  expect(itemsOf([kept, duplicate, note])).toMatchObject([{ entry: kept, addedNotes: [note] }]);
});

test('the family’s and the clinic’s record of an office dose are one row', () => {
  const families = takenAt(at('05T10:00'), { place: 'clinic' });
  const clinics = takenAt(at('05T10:05'), { place: 'clinic', author: 'clinic' });

  expect(shown([families, clinics], 'clinic')).toEqual([clinics]);
});

test('both doses of one day are flagged', () => {
  const doses = ['04T19:00', '05T18:00', '05T19:00'].map((time) => takenAt(at(time)));

  const items = itemsOf(doses);

  expect(items.map((item) => item.sharesDayWithDose)).toEqual([true, true, false]);
});

test('removing one of two doses clears the flag', () => {
  const items = itemsOf([removed(takenAt(at('05T18:00'))), takenAt(at('05T19:00'))], 'clinic');

  expect(items.map((item) => item.sharesDayWithDose)).toEqual([false, false]);
});

test.each([
  ['removed', removed(takenAt(at('05T19:00')))],
  ['moved past it', takenAt(at('05T20:00'))],
])('a reaction has no dose once that dose is %s', (_, dose) => {
  const reaction = reactionAt(at('05T19:20'), { doseEventId: dose.id });

  expect(itemOf(reaction, [dose, reaction]).intake).toBeNull();
});

test('a reaction follows a dose that was recorded after it', () => {
  const yesterday = takenAt(at('04T19:00'));
  const reaction = reactionAt(at('05T19:20'), { doseEventId: yesterday.id });
  const recordedLater = takenAt(at('05T19:00'));

  expect(itemOf(reaction, [yesterday, recordedLater, reaction]).intake).toEqual(recordedLater);
});
