import {
  entrySchema,
  isLoggedDose,
  saveEntries,
  type Day,
  type Decision,
  type Dose,
  type Entry,
  type PatientChart,
  type RuleContext,
} from '../../model';
import { instantOf } from '../../time';
import { doseOn } from '../log';

/** A sort key from fields that no edit changes, so that every phone keeps the same entry. */
function keepingOrder({ place, createdAt, id }: Dose): string {
  return `${place === 'clinic' ? 0 : 1} ${createdAt} ${id}`;
}

interface DoubleEntries {
  kept: Dose;
  duplicates: Dose[];
}

/** What "It was one dose" would do to that day. Null where there is nothing to ask. */
export function doubleEntriesOn(entries: Entry[], day: Day): DoubleEntries | null {
  const [kept, ...others] = entries
    .filter(isLoggedDose)
    .filter((dose) => dose.day === day)
    .sort((a, b) => (keepingOrder(a) < keepingOrder(b) ? -1 : 1));
  // Two records of a dose at the clinic already count as one.
  const duplicates = others.filter(({ place }) => place === 'home');
  return kept && duplicates.length > 0 ? { kept, duplicates } : null;
}

/** Every phone makes the very same entry, so the note is added once. */
function noteOf(duplicate: Dose, kept: Dose): Entry {
  return entrySchema.parse({
    ...duplicate,
    kind: 'added_note',
    id: `note-${duplicate.id}`,
    entryId: kept.id,
    editedAt: null,
  });
}

/** Two entries record one dose. The first one made stays, and the other is marked as its duplicate. */
export function recordAsOneDose(chart: PatientChart, day: Day, { now }: RuleContext): Decision {
  const double = doubleEntriesOn(chart.entries, day);
  if (!double) return saveEntries();

  const { kept, duplicates } = double;
  return saveEntries(
    ...duplicates.map((dose) => ({ ...dose, removedAt: instantOf(now), duplicateOf: kept.id })),
    ...duplicates.filter(({ note }) => note !== '').map((dose) => noteOf(dose, kept)),
  );
}

/** The duplicates of a dose that is being deleted, as plain deleted entries that never come back. */
export function detachedDuplicates(entries: Entry[], deleted: Dose): Dose[] {
  return entries
    .filter((entry) => entry.kind === 'dose')
    .filter(({ duplicateOf }) => duplicateOf !== null)
    .filter(({ duplicateOf, day }) => duplicateOf === deleted.id || day === deleted.day)
    .map((dose) => ({ ...dose, duplicateOf: null }));
}

/**
 * A phone that knew of no duplicate can delete the entry that another phone kept. Each meant one
 * entry to stay, so the duplicate comes back. It is a copy, since sync never undoes a deletion.
 */
export function restoreLostDose({ entries }: PatientChart): Decision {
  const removed = entries
    .filter((entry) => entry.kind === 'dose')
    .filter(({ removedAt }) => removedAt !== null);
  const copy = removed
    .filter(({ duplicateOf }) => removed.some(({ id }) => id === duplicateOf))
    .map((dose) => ({ ...dose, id: `restored-${dose.id}`, removedAt: null, duplicateOf: null }))
    .find(({ id, day }) => !doseOn(entries, day) && !entries.some((entry) => entry.id === id));
  return copy ? saveEntries(copy) : saveEntries();
}
