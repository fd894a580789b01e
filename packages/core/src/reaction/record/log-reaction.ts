import isEqual from 'fast-deep-equal';
import { newEntryBase } from '../../dosing';
import { refuse, saveEntries } from '../../model';
import type { Decision, OpenReaction, PatientChart, RuleContext } from '../../model';
import { instantOf } from '../../time';
import { actionPlanInForce } from '../guide/action-plan-in-force';
import {
  endedByOtherParent,
  entryOfReaction,
  hasLapsed,
  inOrderDone,
  isDraftOver,
  wasEnded,
  withEntry,
} from '../guide/current-reaction';
import { joinDraft, reachSteps } from '../guide/open-reaction';
import { holdAfter } from './hold-cause';
import { NO_SYMPTOMS, joinNotes, saveReaction } from './save-reaction';
import type { ReactionEnding, ReactionFacts } from './save-reaction';

/** The entry as the draft would leave it. Null while no steps were shown. */
function factsOf(
  chart: PatientChart,
  draft: OpenReaction,
  context: RuleContext,
): ReactionFacts | null {
  const stored = entryOfReaction(chart.entries, draft.id);
  const open = stored ? withEntry(draft, stored) : draft;
  if (!open.tierReached) return null;

  const facts = {
    outcome: null,
    duplicateOf: null,
    ...(stored ?? newEntryBase(chart.patient.id, context, new Date(open.startedAt))),
    id: open.id,
    symptoms: open.recordedSymptoms,
    tier: open.tierReached,
    actionsDone: open.actionsDone,
    openUntil: open.openUntil,
    dialerOpenedAt: open.dialerOpenedAt,
  };
  const hold = holdAfter(facts, stored ? [stored] : []);
  // One parent may have saved it as settled before the other saw it get worse.
  const hasNotSettled = facts.outcome === 'settled' && hold.holdCause !== stored?.holdCause;
  return { ...facts, ...hold, outcome: hasNotSettled ? null : facts.outcome };
}

/**
 * Saves each change made in the guide, from the first step done or the first call on. It opens
 * a reaction again that another phone has ended, since it is evidently still going on.
 */
export function logReaction(
  chart: PatientChart,
  draft: OpenReaction,
  context: RuleContext,
): Decision {
  const facts = factsOf(chart, draft, context);
  if (!facts) return saveEntries();

  const stored = entryOfReaction(chart.entries, draft.id);
  const hasChanged = stored
    ? !isEqual(facts, { ...stored, actionsDone: inOrderDone(stored.actionsDone) })
    : facts.actionsDone.length > 0 || facts.dialerOpenedAt !== null;
  return hasChanged ? saveReaction(chart, facts) : saveEntries();
}

/**
 * For a draft that nobody is touching: logs what a full disk or a killed app left unlogged, and
 * saves one that is over as it stands, since a parent may have had no hand free to tick.
 */
export function logIdleDraft(
  chart: PatientChart,
  draft: OpenReaction,
  context: RuleContext,
): Decision {
  const stored = entryOfReaction(chart.entries, draft.id);
  if (stored && wasEnded(stored)) return saveEntries();
  if (!isDraftOver(draft, chart.entries, context.now)) return logReaction(chart, draft, context);

  const { plan } = actionPlanInForce(chart);
  const asItStands = reachSteps(draft, plan);
  if (stored) return logReaction(chart, asItStands, context);

  const theirs = endedByOtherParent(draft, chart.entries);
  if (theirs || !hasLapsed(draft, context.now)) {
    const open = theirs ? joinDraft(draft, theirs, plan) : draft;
    return endReaction(chart, { open, outcome: null, note: '' }, context);
  }

  // Another phone may have been in this reaction too, so it is left to run out and is not ended.
  const facts = factsOf(chart, asItStands, context);
  return facts ? saveReaction(chart, facts) : saveEntries();
}

/** What another phone has already said of the ending is kept. */
export function endReaction(
  chart: PatientChart,
  { open, outcome, note }: ReactionEnding & { open: OpenReaction },
  context: RuleContext,
): Decision {
  const facts = factsOf(chart, reachSteps(open, actionPlanInForce(chart).plan), context);
  if (!facts) return NO_SYMPTOMS;

  return saveReaction(chart, {
    ...facts,
    openUntil: null,
    outcome: outcome ?? facts.outcome,
    note: joinNotes(facts.note, note),
  });
}

/**
 * For someone who was only looking. It leaves no hold, also after a Done that was undone, unless
 * the reaction had once ended with one.
 */
export function discardReaction(chart: PatientChart, id: string, { now }: RuleContext): Decision {
  const stored = entryOfReaction(chart.entries, id);
  if (!stored || wasEnded(stored)) return saveEntries();
  if (stored.actionsDone.length > 0) {
    return refuse('A step is marked as done, so this reaction can’t be discarded.');
  }
  return saveEntries({
    ...stored,
    openUntil: null,
    holdCause: stored.minimumHoldCause,
    removedAt: instantOf(now),
  });
}
