import {
  aChart,
  at,
  deferredAt,
  pausedAt,
  reactionAt,
  removed,
  saved,
  takenAt,
  unlinkedAt,
  withHoldCleared,
} from '@smidgen/dev/samples';
import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { saveEntries } from '../../model';
import { instantOf } from '../../time';
import { dayStatuses } from '../status/day-status';
import { activeHold } from './holds';

const moderate = reactionAt(at('Mon 19:20'), { tier: 'moderate' });

test.each(['moderate', 'severe', 'epinephrine'])('%s puts dosing on hold', (holdCause) => {
  const chart = aChart({ entries: [reactionAt(at('Mon 19:20'), { holdCause })] });

  expect(activeHold(chart, at('Tue 19:00'))).toMatchObject({ cause: holdCause });
});

test('a mild reaction does not put dosing on hold', () => {
  expect(
    activeHold(aChart({ entries: [reactionAt(at('Mon 19:20'))] }), at('Tue 19:00')),
  ).toBeNull();
});

test('deleting a reaction does not lift its hold', () => {
  expect(activeHold(aChart({ entries: [removed(moderate)] }), at('Tue 19:00'))).not.toBeNull();
});

test('a reaction that was joined twice can be cleared', () => {
  const second = removed({ ...moderate, id: 'second', duplicateOf: moderate.id });
  const third = removed({ ...moderate, id: 'third', duplicateOf: second.id });

  const chart = withHoldCleared(aChart({ entries: [moderate, second, third] }), at('Tue 10:00'));

  expect(activeHold(chart, at('Tue 19:00'))).toBeNull();
});

test('a clearance lifts a hold', () => {
  const chart = withHoldCleared(aChart({ entries: [moderate] }), at('Tue 10:00'));

  expect(activeHold(chart, at('Tue 19:00'))).toBeNull();
});

test('a clearance does not cover an earlier reaction that arrives later from another phone', () => {
  const chart = withHoldCleared(aChart({ entries: [moderate] }), at('Tue 10:00'));

  const synced = saved(chart, saveEntries(reactionAt(at('Mon 23:00'), { tier: 'severe' })));

  expect(activeHold(synced, at('Tue 19:00'))).toMatchObject({ cause: 'severe' });
});

test('a cleared reaction holds again when it is edited to something worse', () => {
  const chart = withHoldCleared(aChart({ entries: [moderate] }), at('Tue 10:00'));

  const edited = saved(chart, saveEntries({ ...moderate, holdCause: 'epinephrine' }));

  expect(activeHold(edited, at('Tue 19:00'))).toMatchObject({ cause: 'epinephrine' });
});

test('unlinking turns a pause into a hold', () => {
  const unlink = unlinkedAt(at('Tue 09:00'), { wasPaused: true });
  const chart = aChart({ entries: [pausedAt(at('Mon 09:00')), unlink] });

  expect(activeHold(chart, at('Tue 19:00'))).toMatchObject({ cause: 'unlinked_while_paused' });
});

test.each([
  ['Thu 23:59', null],
  ['Fri 00:00', { cause: 'no_dose', since: '2027-01-05', keys: [], foods: [] }],
])('with the last dose on Monday, the hold at %s is %j', (time, hold) => {
  expect(activeHold(aChart({ entries: [takenAt(at('Mon 19:00'))] }), at(time))).toEqual(hold);
});

test('three deferred days are a hold too', () => {
  const deferrals = ['Tue 08:00', 'Wed 08:00', 'Thu 08:00'].map((time) => deferredAt(at(time)));
  const chart = aChart({ entries: [takenAt(at('Mon 08:00')), ...deferrals] });

  expect(activeHold(chart, at('Fri 09:00'))).toMatchObject({ cause: 'no_dose' });
});

test('the three days count from adding the patient', () => {
  const chart = aChart({ addedAt: at('Mon 10:00') });

  expect(activeHold(chart, at('Fri 09:00'))).toMatchObject({ since: '2027-01-05' });
});

test('the three days count again from a clearance', () => {
  const chart = withHoldCleared(aChart({ entries: [moderate] }), at('Wed 10:00'));

  expect(activeHold(chart, at('Sun 09:00'))).toMatchObject({ since: '2027-01-07' });
});

test('"We kept dosing" clears a hold for empty days', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 19:00'))] });

  expect(
    activeHold(withHoldCleared(chart, at('Sat 10:00'), 'kept_dosing'), at('Sat 19:00')),
  ).toBeNull();
});

test('the day of "We kept dosing" counts toward the next hold', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 19:00'))] });

  const kept = withHoldCleared(chart, at('Fri 10:00'), 'kept_dosing');

  expect(activeHold(kept, addDays(at('Fri 10:00'), 3))).toMatchObject({ since: '2027-01-08' });
});

test('a second "We kept dosing" covers the day of the first', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 19:00'))] });
  const weekLater = addDays(at('Fri 10:00'), 7);

  const kept = withHoldCleared(
    withHoldCleared(chart, at('Fri 10:00'), 'kept_dosing'),
    weekLater,
    'kept_dosing',
  );

  expect(dayStatuses(kept, weekLater)('2027-01-08')).toBe('kept_dosing');
});

test('"We kept dosing" does not clear a reaction', () => {
  const chart = aChart({ unlockedSince: instantOf(at('Sat 09:00')), entries: [moderate] });

  expect(() => withHoldCleared(chart, at('Sat 10:00'), 'kept_dosing')).toThrow(
    'Only your allergist',
  );
});

const dosedInHold = takenAt(at('Fri 19:00'), { flags: ['unchecked', 'during_hold'] });

test('a dose given during a break’s hold does not lift it', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 19:00')), dosedInHold] });

  expect(activeHold(chart, at('Sat 19:00'))).toMatchObject({ cause: 'dosed_after_break' });
});

test('a clearance lifts the hold that such a dose left standing', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 19:00')), dosedInHold] });

  expect(activeHold(withHoldCleared(chart, at('Sat 10:00')), at('Sat 19:00'))).toBeNull();
});

test('another phone’s doses show that there was no break, and lift that hold', () => {
  const chart = aChart({ entries: [takenAt(at('Thu 19:00')), dosedInHold] });

  expect(activeHold(chart, at('Sat 19:00'))).toBeNull();
});
