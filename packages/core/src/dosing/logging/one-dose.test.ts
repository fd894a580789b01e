import { aChart, at, contextAt, doseOutcomeAt, saved, takenAt } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { instantOf } from '../../time';
import { unfinishedDoseIds } from '../log';
import { todayStatus } from '../status/today';
import { removeEntry } from './editing';
import { doubleEntriesOn, recordAsOneDose, restoreLostDose } from './one-dose';

const THURSDAY = '2027-01-07';
const now = at('Thu 20:00');
const moms = takenAt(at('Thu 19:00'));
const dads = takenAt(at('Thu 19:20'));
const asOne = (...entries) => recordAsOneDose({ ...aChart(), entries }, THURSDAY, contextAt(now));

test('the later entry is marked as a duplicate of the first', () => {
  expect(asOne(moms, dads).changes).toMatchObject([
    { data: { id: dads.id, duplicateOf: moms.id, removedAt: instantOf(now) } },
  ]);
});

test('two phones that both say so leave the day Taken, in whatever order they hold the entries', () => {
  const sameMoment = takenAt(at('Thu 19:00'));
  const chart = aChart({ entries: [moms, sameMoment] });

  const synced = saved(saved(chart, asOne(moms, sameMoment)), asOne(sameMoment, moms));

  expect(todayStatus(synced, now)).toBe('taken');
});

test('an edit of a time on one phone does not change which entry stays', () => {
  const movedEarlier = { ...dads, deviceTime: instantOf(at('Thu 18:00')) };

  expect(doubleEntriesOn([movedEarlier, moms], THURSDAY).kept).toBe(moms);
});

test('the clinic’s record stays, even where it was made later', () => {
  const clinics = takenAt(at('Thu 19:30'), { place: 'clinic', author: 'clinic' });

  expect(doubleEntriesOn([moms, clinics], THURSDAY)).toEqual({ kept: clinics, duplicates: [moms] });
});

test('two records of a dose at the clinic need no answer', () => {
  const records = [moms, dads].map((dose) => ({ ...dose, place: 'clinic' }));

  expect(doubleEntriesOn(records, THURSDAY)).toBeNull();
});

test('the duplicate’s note is added to the entry that stays, once for both phones', () => {
  const noted = { ...dads, note: 'In yogurt' };

  const synced = saved(saved(aChart(), asOne(moms, noted)), asOne(noted, moms));

  expect(synced.entries.filter(({ kind }) => kind === 'added_note')).toMatchObject([
    { entryId: moms.id, note: 'In yogurt' },
  ]);
});

test('that the duplicate was spat out is said of the entry that stays', () => {
  const entries = [moms, dads, doseOutcomeAt(at('Thu 19:21'), dads, 'spat_out')];

  const chart = saved(aChart({ entries }), asOne(...entries));

  expect(unfinishedDoseIds(chart.entries)).toContain(moms.id);
});

describe('where the entry that was kept is deleted', () => {
  const merged = saved(aChart({ entries: [moms, dads] }), asOne(moms, dads));
  const deletionOn = (chart, id) => removeEntry(chart, id, contextAt(now));

  test('by a phone that knew of no duplicate, the day stays Taken', () => {
    const synced = saved(merged, deletionOn(aChart({ entries: [moms] }), moms.id));

    expect(todayStatus(saved(synced, restoreLostDose(synced)), now)).toBe('taken');
  });

  test('by a phone that knew of the duplicate, nothing comes back', () => {
    const deleted = saved(merged, deletionOn(merged, moms.id));

    expect(restoreLostDose(deleted).changes).toEqual([]);
  });
});
