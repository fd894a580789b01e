import {
  aChart,
  anAmount,
  at,
  contextAt,
  deferredAt,
  missedAt,
  pausedAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { instantOf } from '../../time';
import { addNote, canEdit, editDose, removeEntry } from './editing';

const dose = takenAt(at('Tue 08:00'));
const entryOf = (decision) => decision.changes[0].data;

function edit(entries, changes, now = at('Tue 09:00')) {
  const { id, deviceTime } = entries.at(-1);
  const unchanged = {
    entryId: id,
    amounts: [anAmount(20)],
    givenAt: new Date(deviceTime),
    note: '',
  };
  return editDose(aChart({ entries }), { ...unchanged, ...changes }, contextAt(now));
}

test.each([
  ['Wed 07:59', true],
  ['Wed 08:00', false],
])('an entry made on Tuesday at 08:00 can be edited at %s: %s', (time, allowed) => {
  expect(canEdit(dose, at(time))).toBe(allowed);
});

test('an edit of a dose that another phone has deleted says so', () => {
  expect(edit([removed(dose)], {}).message).toMatch(/was deleted/);
});

test('the 24 hours run from when the entry was made, not from the dose', () => {
  const backdated = takenAt(at('Mon 09:00'), { createdAt: instantOf(at('Tue 08:00')) });

  expect(canEdit(backdated, at('Tue 20:00'))).toBe(true);
});

test.each([missedAt(at('Tue 08:00')), pausedAt(at('Tue 08:00'))])(
  'a $kind entry cannot be edited',
  (entry) => {
    expect(canEdit(entry, at('Tue 09:00'))).toBe(false);
  },
);

test('a lowered amount makes the dose reduced and marks it edited', () => {
  expect(entryOf(edit([dose], { amounts: [anAmount(12)] }))).toMatchObject({
    status: 'reduced',
    editedAt: instantOf(at('Tue 09:00')),
  });
});

test('a dose that fell in another phone’s deferral can be moved to its true time', () => {
  const decision = edit([deferredAt(at('Mon 19:00')), dose], { givenAt: at('Tue 07:30') });

  expect(entryOf(decision).deviceTime).toBe(instantOf(at('Tue 07:30')));
});

test('correcting an amount that was too high takes its flag away', () => {
  const mistyped = takenAt(at('Tue 08:00'), { takenMg: 200, flags: ['above_advised'] });

  expect(entryOf(edit([mistyped], { amounts: [anAmount(20)] })).flags).toEqual([]);
});

test('an edit cannot move a dose onto a day that has one', () => {
  const decision = edit([takenAt(at('Mon 08:00')), dose], { givenAt: at('Mon 22:00') });

  expect(decision).toMatchObject({ ok: false, field: 'givenAt' });
});

test('a time edited after travel keeps the day of the place where the dose was given', () => {
  const inLosAngeles = takenAt(at('Mon 22:00', 'America/Los_Angeles'));

  expect(entryOf(edit([inLosAngeles], { givenAt: at('Tue 00:45') })).day).toBe('2027-01-04');
});

test('a dose logged while the clock was two days ahead can be moved to its true time', () => {
  const decision = edit([takenAt(at('Thu 08:00'))], { givenAt: at('Tue 08:00') });

  expect(entryOf(decision).day).toBe('2027-01-05');
});

test('a dose flagged for a clock that was ahead can go back some days, and loses the flag', () => {
  const redated = takenAt(at('Thu 08:00'), { flags: ['clock_ahead'] });

  const decision = edit([redated], { givenAt: at('Mon 19:00') }, at('Thu 09:00'));

  expect(entryOf(decision)).toMatchObject({ day: '2027-01-04', flags: [] });
});

test('a dose that was logged late can be moved within its Missed day', () => {
  const late = takenAt(at('Mon 19:00'), { createdAt: instantOf(at('Tue 20:00')) });

  const decision = edit(
    [missedAt(at('Mon 23:00')), late],
    { givenAt: at('Mon 18:00') },
    at('Wed 09:00'),
  );

  expect(entryOf(decision).flags).toEqual(['logged_late']);
});

test('neither of a day’s two entries can be deleted, so that two phones never delete both', () => {
  const chart = aChart({ entries: [dose, takenAt(at('Tue 08:05'))] });

  expect(removeEntry(chart, dose.id, contextAt(at('Tue 09:00'))).message).toContain(
    'It was one dose',
  );
});

test('a deleted entry is kept and marked removed', () => {
  const decision = removeEntry(aChart({ entries: [dose] }), dose.id, contextAt(at('Tue 09:00')));

  expect(entryOf(decision)).toEqual({ ...dose, removedAt: instantOf(at('Tue 09:00')) });
});

test('an entry cannot be deleted after 24 hours', () => {
  const decision = removeEntry(aChart({ entries: [dose] }), dose.id, contextAt(at('Wed 09:00')));

  expect(decision.message).toContain('You can still add a note to an old entry.');
});

test('an added note is a record of its own', () => {
  const input = { entryId: dose.id, note: 'Ate only half' };

  const note = entryOf(addNote(aChart({ entries: [dose] }), input, contextAt(at('Fri 09:00'))));

  expect(note).toMatchObject({ kind: 'added_note', ...input });
});
