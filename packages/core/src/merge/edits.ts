import {
  REVISIONS_PER_PART,
  isEqual,
  type Edits,
  type RecordContent,
  type SyncRecord,
} from '../wire';
import { partNames, partsOf } from './parts';
import { newTicks } from './ticks';

/**
 * The edits of a new record. Two phones can each make a record with the same id, such as one
 * change of step, and the first to arrive stays. A step or note counts as an edit, so it is merged.
 */
export function firstEdits(record: RecordContent, revision: number): Edits {
  if (record.type === 'standardPlan') return { step: [revision] };
  return record.type === 'entry' && record.data.note !== '' ? { note: [revision] } : {};
}

/**
 * The edits of `base`, plus each part that `edited` changes. Where a newer version, `current`, has
 * arrived since the edit began, a part that was copied from it is no change either.
 */
export function editsAfter(base: SyncRecord, edited: SyncRecord, current = base): Edits {
  const [before, after, now] = [partsOf(base), partsOf(edited), partsOf(current)];
  const changedParts = partNames(before, after).filter((name) =>
    [before, now].every((parts) => !isEqual(after.get(name), parts.get(name))),
  );

  const edits = { ...base.edits, ...newTicks(base, edited, changedParts) };
  for (const name of changedParts) {
    edits[name] = [...(edits[name] ?? []), edited.revision].slice(-REVISIONS_PER_PART);
  }
  return edits;
}

/** The revision that last changed a part, or 0 if none has. */
export function lastChange({ edits }: SyncRecord, partName: string): number {
  // This flag is about the amount, so it comes from the same version.
  const name = partName === 'flags/above_advised' ? 'amount' : partName;
  return edits?.[name]?.at(-1) ?? 0;
}
