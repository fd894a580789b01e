import { holdsIn } from '../dosing/holds';
import type { Dose, Entry, HoldCause, TierLevel } from '../model';

/** A reaction's cause of a hold, or else its tier. */
export type ReactionGrade = TierLevel | HoldCause;

/** Stored beside an entry, so that a query finds those that matter and needs no rules. */
export interface EntryTags {
  /** What a clearance must list to lift the hold that the entry began. */
  holdKey: string | null;
  /** Set on a reaction that staff should review. */
  reactionGrade: ReactionGrade | null;
  /** A dose that raises no need by itself. */
  isRoutine: boolean;
}

export function isExcessive({ takenMg, advisedMg }: Dose): boolean {
  return takenMg > advisedMg;
}

function reactionGradeOf(entry: Entry): ReactionGrade | null {
  if (entry.kind !== 'reaction') return null;
  // A removed reaction counts only if it began a hold.
  return entry.holdCause ?? (entry.removedAt === null ? entry.tier : null);
}

function isRoutine(entry: Entry): boolean {
  if (entry.kind !== 'dose' || entry.removedAt !== null) return false;
  return entry.flags.length === 0 && !isExcessive(entry);
}

export function entryTags(entry: Entry): EntryTags {
  const [hold] = holdsIn([entry]);
  return {
    holdKey: hold?.key ?? null,
    reactionGrade: reactionGradeOf(entry),
    isRoutine: isRoutine(entry),
  };
}
