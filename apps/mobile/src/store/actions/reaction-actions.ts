import {
  discardReaction,
  endReaction,
  isDraftOver,
  logIdleDraft,
  logReaction,
  withoutActions,
  type OpenReaction,
  type ReactionEnding,
} from '@smidgen/core';
import { DONE, type Outcome } from '../outcome';
import { patientIn } from '../root-state';
import type { StoreContext } from '../store-context';
import type { LocalActions } from './local-actions';
import type { Decide, RecordActions } from './record-actions';

/** The guide shows its draft, so that it never waits for storage. These carry the draft to the log. */
export interface ReactionActions {
  changeReaction: (patientId: string, draft: OpenReaction | null) => Promise<Outcome>;
  endReaction: (patientId: string, open: OpenReaction, ending: ReactionEnding) => Promise<Outcome>;
  discardReaction: (patientId: string, open: OpenReaction) => Promise<Outcome>;
  /** Tries again whatever could not be logged, and saves the drafts that have lapsed. */
  logIdleReactions: () => Promise<void>;
}

export function createReactionActions(
  { state, services }: StoreContext,
  { record, setPatientLocal }: Pick<RecordActions & LocalActions, 'record' | 'setPatientLocal'>,
): ReactionActions {
  function draftOf(patientId: string): OpenReaction | null {
    return state.getState().locals[patientId]?.openReaction ?? null;
  }

  function isOver(patientId: string, draft: OpenReaction): boolean {
    const patient = patientIn(state.getState(), patientId);
    return isDraftOver(draft, patient?.chart.entries ?? [], services.clock.now());
  }

  async function log(patientId: string, decide: typeof logReaction): Promise<Outcome> {
    const draft = draftOf(patientId);
    if (!draft) return DONE;

    const wasOver = isOver(patientId, draft);
    const outcome = await record(patientId, (chart, context) => decide(chart, draft, context));
    const wasTouchedMeanwhile = draftOf(patientId) !== draft;
    if (!outcome.ok || wasTouchedMeanwhile) return outcome;

    if (wasOver) return setPatientLocal(patientId, { openReaction: null });
    const hasSteps = draft.actionsDone.length > 0;
    return hasSteps ? setPatientLocal(patientId, { openReaction: withoutActions(draft) }) : DONE;
  }

  async function close(patientId: string, decide: Decide): Promise<Outcome> {
    const outcome = await record(patientId, decide);
    if (outcome.ok) await setPatientLocal(patientId, { openReaction: null });
    return outcome;
  }

  return {
    async changeReaction(patientId, draft) {
      // A draft that is only just over must be saved before the next reaction takes its place.
      const earlier = draftOf(patientId);
      if (earlier && isOver(patientId, earlier)) void log(patientId, logIdleDraft);

      const outcomes = await Promise.all([
        setPatientLocal(patientId, { openReaction: draft }),
        log(patientId, logReaction),
      ]);
      return outcomes.find(({ ok }) => !ok) ?? DONE;
    },

    endReaction: (patientId, open, ending) =>
      close(patientId, (chart, context) => endReaction(chart, { open, ...ending }, context)),

    discardReaction: (patientId, open) =>
      close(patientId, (chart, context) => discardReaction(chart, open.id, context)),

    async logIdleReactions() {
      const patientIds = Object.keys(state.getState().locals);
      await Promise.all(patientIds.map((patientId) => log(patientId, logIdleDraft)));
    },
  };
}
