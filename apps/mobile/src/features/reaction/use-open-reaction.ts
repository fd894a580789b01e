import { endReaction, isReactionOpen } from '@smidgen/core';
import type { OpenReaction, Reaction, ReactionEnding } from '@smidgen/core';
import { useState } from 'react';
import { useServices } from '../../services/context';
import { useActions, useChart, usePatientLocal, type Outcome } from '../../store';

interface OpenReactionState {
  open: OpenReaction | null;
  /** The last change is on screen, but could not be written. */
  unsaved: boolean;
  /** The entry of the reaction that was just ended here. */
  ended: Reaction | undefined;
  change: (open: OpenReaction | null) => void;
  end: (open: OpenReaction, ending: ReactionEnding) => Promise<Outcome>;
  startOver: () => void;
}

/** The reaction in progress for the route's patient, stored at each change. */
export function useOpenReaction(): OpenReactionState {
  const { patient, entries } = useChart();
  const { haptics } = useServices();
  const { record, setPatientLocal } = useActions();
  const draft = usePatientLocal(patient.id).openReaction;
  const [unsaved, setUnsaved] = useState(false);
  const [endedId, setEndedId] = useState<string | null>(null);

  async function store(openReaction: OpenReaction | null): Promise<void> {
    const outcome = await setPatientLocal(patient.id, { openReaction });
    setUnsaved(!outcome.ok);
  }

  async function end(open: OpenReaction, ending: ReactionEnding): Promise<Outcome> {
    setEndedId(open.id);
    const outcome = await record(patient.id, (chart, moment) =>
      endReaction(chart, { open, ...ending }, moment),
    );
    if (outcome.ok) {
      haptics.success();
      await store(null);
    }
    return outcome;
  }

  return {
    open: isReactionOpen(draft, entries) ? draft : null,
    unsaved,
    ended: entries.filter((entry) => entry.kind === 'reaction').find(({ id }) => id === endedId),
    change: (open) => void store(open),
    end,
    startOver: () => setEndedId(null),
  };
}
