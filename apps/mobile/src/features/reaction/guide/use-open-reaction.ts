import {
  actionPlanInForce,
  currentReaction,
  entryOfReaction,
  isDraftOver,
  joinDraft,
  regraded,
  wasEnded,
  wasAbandoned,
  withEntry,
  withoutActions,
} from '@smidgen/core';
import type { OpenReaction, Reaction, ReactionEnding } from '@smidgen/core';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/context';
import { useNow } from '../../../services/use-now';
import { useActions, useChart, usePatientLocal, type Outcome } from '../../../store';

interface OpenReactionState {
  open: OpenReaction | null;
  /** It stays on screen for a while, since whoever is with the child may still need its steps. */
  wasEndedElsewhere: boolean;
  /** The reaction that was on screen was left untouched for too long, and is in the log. */
  wasSavedUntouched: boolean;
  /** The last change is on screen, but could not be written. */
  isUnsaved: boolean;
  /** The entry of the reaction that was just ended here, until another begins. */
  saved: Reaction | undefined;
  change: (open: OpenReaction | null) => void;
  end: (open: OpenReaction, ending: ReactionEnding) => Promise<Outcome>;
  discard: (open: OpenReaction) => Promise<Outcome>;
  startOver: () => void;
}

/** The reaction in progress for the route's patient, on this phone or another. */
export function useOpenReaction(): OpenReactionState {
  const { patient, entries } = useChart();
  const { haptics, newId } = useServices();
  const actions = useActions();
  const now = useNow();
  const draft = usePatientLocal(patient.id).openReaction;
  const [isUnsaved, setIsUnsaved] = useState(false);
  const [closedId, setClosedId] = useState<string | null>(null);
  const [shown, setShown] = useState<OpenReaction | null>(null);

  const current = currentReaction(draft, entries, now);
  if (current && current.id !== shown?.id) setShown(withoutActions(current));
  useJoinedDraft(draft, current);

  const endedEntryOf = (id: string | null | undefined): Reaction | undefined => {
    const entry = id ? entryOfReaction(entries, id) : undefined;
    return entry && wasEnded(entry) ? entry : undefined;
  };
  const closedHere = endedEntryOf(closedId);
  const endedElsewhere = current || closedId ? undefined : endedEntryOf(shown?.id);
  const lastShown = draft?.id === shown?.id ? draft : shown;
  const kept = endedElsewhere && lastShown && withEntry(lastShown, endedElsewhere);
  const open = current ?? (kept && !wasAbandoned(kept, now) ? kept : null);
  const shownEntry = shown && entryOfReaction(entries, shown.id);
  const hasLaterOne = closedHere && current && current.startedAt > closedHere.deviceTime;

  /** A deletion stands, so a reaction that another phone deleted goes on as a new entry. */
  function savable(reaction: OpenReaction): OpenReaction {
    const wasDeleted = reaction.id === endedElsewhere?.id && endedElsewhere.removedAt !== null;
    return wasDeleted ? { ...reaction, id: newId() } : reaction;
  }

  async function change(next: OpenReaction | null): Promise<void> {
    const outcome = await actions.changeReaction(patient.id, next && savable(next));
    setIsUnsaved(!outcome.ok);
  }

  async function close({ id }: OpenReaction, closing: Promise<Outcome>): Promise<Outcome> {
    setClosedId(id);
    const outcome = await closing;
    if (outcome.ok) haptics.success();
    else setClosedId(null);
    return outcome;
  }

  function end(reaction: OpenReaction, ending: ReactionEnding): Promise<Outcome> {
    const ended = savable(reaction);
    return close(ended, actions.endReaction(patient.id, ended, ending));
  }

  return {
    open: open && regraded(open, entries),
    wasEndedElsewhere: open !== null && current === null,
    wasSavedUntouched: open === null && shownEntry?.removedAt === null,
    isUnsaved,
    saved: closedHere?.removedAt === null && !hasLaterOne ? closedHere : undefined,
    change: (next) => void change(next),
    end,
    discard: (reaction) => close(reaction, actions.discardReaction(patient.id, reaction)),
    startOver() {
      setClosedId(null);
      setShown(null);
    },
  };
}

/** A draft that has joined another phone's reaction takes its id, so that the two end as one. */
function useJoinedDraft(draft: OpenReaction | null, current: OpenReaction | null): void {
  const chart = useChart();
  const { changeReaction } = useActions();
  const now = useNow();
  const { patient, entries } = chart;
  const { plan } = actionPlanInForce(chart);
  const isUnlogged =
    draft && !entryOfReaction(entries, draft.id) && !isDraftOver(draft, entries, now);
  const joined = isUnlogged && current ? entryOfReaction(entries, current.id) : undefined;

  useEffect(() => {
    if (draft && joined) void changeReaction(patient.id, joinDraft(draft, joined, plan));
  }, [changeReaction, draft, joined, patient.id, plan]);
}
