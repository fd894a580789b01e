import { addMinutes } from 'date-fns/addMinutes';
import { SECOND_DOSE_MINUTES } from '../../clinical';
import { entriesInForce } from '../../dosing/log';
import type { ActionDone, Entry, OpenReaction, PatientChart, Reaction } from '../../model';
import { instantOf } from '../../time';
import { tickIdOf } from './reaction-action';
import { findSameReaction, wasAbandoned, wasSuperseded } from './same-reaction';
import { highestTier } from './triage';

export function reactionsIn(entries: Entry[]): Reaction[] {
  return entries.filter((entry) => entry.kind === 'reaction');
}

/**
 * The entry of a reaction that the guide has logged, also where it has since ended or been deleted.
 * Where it was joined with another phone's, that is the entry that was kept.
 */
export function entryOfReaction(entries: Entry[], id: string): Reaction | undefined {
  const reactions = reactionsIn(entries);
  const own = reactions.findLast((reaction) => reaction.id === id);
  return reactions.findLast((reaction) => reaction.id === own?.duplicateOf) ?? own;
}

/** Someone ended or deleted it. One that only ran out of time was never ended. */
export function wasEnded({ openUntil, removedAt }: Reaction): boolean {
  return openUntil === null || removedAt !== null;
}

/** Untouched for so long that whoever opens the guide now is facing a new reaction. */
export function hasLapsed({ openUntil }: Pick<Reaction, 'openUntil'>, now: Date): boolean {
  return openUntil !== null && openUntil <= instantOf(now);
}

export function isStillOpen(reaction: Reaction, now: Date): boolean {
  return !wasEnded(reaction) && !hasLapsed(reaction, now);
}

/**
 * The reaction that the patient is having, on this phone or another. A draft that is over
 * counts until it is in the log, since until then nothing else would hold dosing.
 */
export function openReactionOf(chart: PatientChart, now: Date): OpenReaction | null {
  const draft = chart.phone?.reactionDraft ?? null;
  const isUnlogged = draft !== null && !entryOfReaction(chart.entries, draft.id);
  return currentReaction(draft, chart.entries, now) ?? (isUnlogged ? draft : null);
}

/** The reaction that the guide continues: this phone's draft, with what the log knows of it. */
export function currentReaction(
  draft: OpenReaction | null,
  entries: Entry[],
  now: Date,
): OpenReaction | null {
  const logged = draft ? entryOfReaction(entries, draft.id) : undefined;
  if (draft && logged && !wasEnded(logged)) {
    const own = withEntry(draft, logged);
    if (!hasLapsed(own, now)) return own;
  }

  const other = openEntries(entries, now).sort(byLastTouch).at(-1);
  if (!draft || logged || isDraftOver(draft, entries, now)) return other ? fromEntry(other) : null;
  if (other && wasAbandoned(other, new Date(draft.startedAt))) {
    // This may be a new emergency: it takes the earlier one's level, but none of its steps as done.
    return { ...draft, tierReached: highestTier(draft.tierReached, other.tier) };
  }
  // Two parents who open the guide at once are in one reaction, and each must see what the other gave.
  const theirs = other ?? findSameReaction(draft, reactionsIn(entries));
  return theirs ? withEntry(draft, theirs) : draft;
}

/** Whoever opens the guide now is facing a new reaction. */
export function isDraftOver(draft: OpenReaction, entries: Entry[], now: Date): boolean {
  if (hasLapsed(draft, now)) return true;
  if (!wasAbandoned(draft, now) || entryOfReaction(entries, draft.id)) return false;

  const hasEnded = endedByOtherParent(draft, entries) !== undefined;
  return hasEnded || wasSuperseded(draft, reactionsIn(entries), now);
}

/** For a draft with nothing logged: the other parent's record of it, if that has ended. */
export function endedByOtherParent(draft: OpenReaction, entries: Entry[]): Reaction | undefined {
  return findSameReaction(draft, reactionsIn(entries).filter(wasEnded));
}

export function openEntries(entries: Entry[], now: Date): Reaction[] {
  const open = reactionsIn(entries).filter((reaction) => isStillOpen(reaction, now));
  return reactionsIn(entriesInForce(open, now));
}

/** The one touched last comes last. */
export function byLastTouch(
  a: Pick<Reaction, 'openUntil'>,
  b: Pick<Reaction, 'openUntil'>,
): number {
  return (a.openUntil ?? '').localeCompare(b.openUntil ?? '');
}

export function inOrderDone(actionsDone: ActionDone[]): ActionDone[] {
  return [...actionsDone].sort((a, b) => a.doneAt.localeCompare(b.doneAt));
}

export function fromEntry(entry: Reaction): OpenReaction {
  return {
    id: entry.id,
    startedAt: entry.deviceTime,
    startedElsewhere: true,
    openUntil: entry.openUntil ?? entry.deviceTime,
    symptoms: entry.symptoms,
    recordedSymptoms: entry.symptoms,
    tierReached: entry.tier,
    actionsDone: entry.actionsDone,
    undoneTickIds: [],
    dialerOpenedAt: entry.dialerOpenedAt,
  };
}

/** The draft's changes on top of the entry, which may hold another phone's. */
export function withEntry(draft: OpenReaction, entry: Reaction): OpenReaction {
  const logged = fromEntry(entry);
  const pickedElsewhere = entry.symptoms.filter((id) => !draft.recordedSymptoms.includes(id));
  const kept = entry.actionsDone.filter((done) => !draft.undoneTickIds.includes(tickIdOf(done)));
  const keptIds = kept.map(({ actionId }) => actionId);
  const added = draft.actionsDone.filter(({ actionId }) => !keptIds.includes(actionId));
  return {
    ...logged,
    startedElsewhere: draft.startedElsewhere || draft.id !== entry.id,
    openUntil: draft.openUntil > logged.openUntil ? draft.openUntil : logged.openUntil,
    symptoms: [...new Set([...draft.symptoms, ...pickedElsewhere])],
    recordedSymptoms: [...new Set([...entry.symptoms, ...draft.recordedSymptoms])],
    tierReached: highestTier(draft.tierReached, entry.tier),
    actionsDone: inOrderDone([...kept, ...added]),
    undoneTickIds: draft.undoneTickIds,
    dialerOpenedAt: entry.dialerOpenedAt ?? draft.dialerOpenedAt,
  };
}

export function epinephrineDoses(actionsDone: ActionDone[]): ActionDone[] {
  return actionsDone.filter(({ medicationKind }) => medicationKind === 'epinephrine');
}

/** When the wait for a second dose of epinephrine ends. Null unless exactly one was given. */
export function secondDoseDueAt(open: OpenReaction): Date | null {
  const [first, second] = epinephrineDoses(open.actionsDone);
  return first && !second ? addMinutes(first.doneAt, SECOND_DOSE_MINUTES) : null;
}

/** When to sound the second-dose notification. Null where none is ahead. */
export function secondDoseAlertAt(chart: PatientChart, now: Date): Date | null {
  const open = openReactionOf(chart, now);
  const dueAt = open && secondDoseDueAt(open);
  return dueAt && dueAt > now ? dueAt : null;
}
