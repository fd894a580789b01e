import { canEdit } from '../../dosing';
import { saveEntries } from '../../model';
import type { Decision, Entry, PatientChart, Reaction } from '../../model';
import { instantOf } from '../../time';
import {
  entryOfReaction,
  fromEntry,
  isStillOpen,
  openEntries,
  reactionsIn,
  wasEnded,
} from '../guide/current-reaction';
import { beganDuring, findSameReaction, wasSuperseded } from '../guide/same-reaction';
import { doseCountedTwice } from './further-dose';
import { joinedEntry } from './joined-entry';

const EMPTIED = { symptoms: [], actionsDone: [], outcome: null, note: '', openUntil: null };

/**
 * Two parents who both tick a step before their phones have synced make two entries of one
 * reaction. This moves all that one holds into the other, so that both see one list and one timer.
 * It makes one change at a time, and runs again after the sync that follows each.
 */
export function joinReactions(chart: PatientChart, now: Date): Decision {
  const { entries } = chart;
  const changed =
    joinPair(chart, unendedPair(entries), now) ??
    endSuperseded(entries, now) ??
    joinPair(chart, openEntries(entries, now).slice(0, 2), now) ??
    moveLateAdditions(chart, now) ??
    dropDoseCountedTwice(entries) ??
    joinPair(chart, finishedPair(entries, now), now);
  return saveEntries(...(changed ?? []));
}

/** One that nobody ended, with another that went on meanwhile. */
function unendedPair(entries: Entry[]): Reaction[] {
  const reactions = reactionsIn(entries);
  for (const unended of reactions.filter((reaction) => !wasEnded(reaction))) {
    const other = findSameReaction(fromEntry(unended), reactions);
    if (other) return [unended, other];
  }
  return [];
}

/** Two that are over, and went on at the same time. One that is too old to edit stays as it is. */
function finishedPair(entries: Entry[], now: Date): Reaction[] {
  const reactions = reactionsIn(entries);
  const finished = reactions.filter((it) => canEdit(it, now) && !isStillOpen(it, now));
  for (const [index, later] of finished.entries()) {
    const earlier = finished[index - 1];
    if (earlier && beganDuring(later, earlier, reactions)) return [earlier, later];
  }
  return [];
}

/** The entry that is kept, and its duplicate. Null if there is no pair. */
function joinPair(chart: PatientChart, pair: Reaction[], now: Date): Reaction[] | null {
  // In the order of their ids, so that every phone keeps the same one.
  const [kept, second] = [...pair].sort((a, b) => (a.id < b.id ? -1 : 1));
  if (!kept || !second) return null;

  const duplicate = {
    ...second,
    ...EMPTIED,
    duplicateOf: kept.id,
    removedAt: instantOf(now),
    holdCause: wasEnded(second) ? second.holdCause : second.minimumHoldCause,
  };
  return [joinedEntry(chart, kept, second, now), duplicate];
}

/** The later one may be a new emergency, in which the earlier one's steps must not pass for done. */
function endSuperseded(entries: Entry[], now: Date): Reaction[] | null {
  const reactions = reactionsIn(entries);
  const earlier = openEntries(entries, now).find((it) => wasSuperseded(it, reactions, now));
  return earlier ? [{ ...earlier, openUntil: null }] : null;
}

/** A phone that had not heard of a join may have added to the duplicate since. */
function moveLateAdditions(chart: PatientChart, now: Date): Reaction[] | null {
  const late = reactionsIn(chart.entries).find((it) => it.duplicateOf !== null && !isEmptied(it));
  const kept = late && entryOfReaction(chart.entries, late.id);
  if (!kept || kept === late) return null;
  return [joinedEntry(chart, kept, late, now), { ...late, ...EMPTIED }];
}

function dropDoseCountedTwice(entries: Entry[]): Reaction[] | null {
  for (const reaction of reactionsIn(entries)) {
    const repeat = doseCountedTwice(reaction.actionsDone);
    const actionsDone = reaction.actionsDone.filter((done) => done !== repeat);
    if (repeat) return [{ ...reaction, actionsDone }];
  }
  return null;
}

function isEmptied({ symptoms, actionsDone, outcome, note, openUntil }: Reaction): boolean {
  return symptoms.length === 0 && actionsDone.length === 0 && !outcome && !note && !openUntil;
}
