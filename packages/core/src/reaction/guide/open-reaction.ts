import { addHours } from 'date-fns/addHours';
import {
  REACTION_OPEN_HOURS,
  type ActionPlan,
  type Instant,
  type OpenReaction,
  type Reaction,
  type RuleContext,
  type TierLevel,
} from '../../model';
import { instantOf } from '../../time';
import { symptomLabel } from '../labels';
import { epinephrineDoses, withEntry } from './current-reaction';
import type { GuideStep } from './guide-steps';
import { stepDoneAt, tickIdOf } from './reaction-action';
import { highestTier, triage } from './triage';

function openUntilAfter(touch: Date): Instant {
  return instantOf(addHours(touch, REACTION_OPEN_HOURS));
}

export function startReaction({ now, newId }: RuleContext): OpenReaction {
  return {
    id: newId(),
    startedAt: instantOf(now),
    startedElsewhere: false,
    openUntil: openUntilAfter(now),
    symptoms: [],
    recordedSymptoms: [],
    tierReached: null,
    actionsDone: [],
    undoneTickIds: [],
    dialerOpenedAt: null,
  };
}

export function touchReaction(open: OpenReaction, now: Date): OpenReaction {
  return { ...open, openUntil: openUntilAfter(now) };
}

/**
 * Only a new symptom is graded. The record also holds symptoms that had passed before the next
 * began, and those must not count as two body systems on another phone or in an edit.
 */
export function tierOf(
  reaction: Pick<OpenReaction, 'symptoms' | 'recordedSymptoms' | 'tierReached'>,
  plan: ActionPlan,
): TierLevel | null {
  const { symptoms, recordedSymptoms, tierReached } = reaction;
  const hasNewSymptom = symptoms.some((id) => !recordedSymptoms.includes(id));
  return hasNewSymptom ? highestTier(tierReached, triage(plan, symptoms)?.tier) : tierReached;
}

/** A draft that joins another phone's reaction. What the two parents see is graded together. */
export function joinDraft(draft: OpenReaction, entry: Reaction, plan: ActionPlan): OpenReaction {
  const together = { ...withEntry(draft, entry), recordedSymptoms: entry.symptoms };
  return { ...draft, id: entry.id, startedElsewhere: true, tierReached: tierOf(together, plan) };
}

/** A severe result is reached at once, with no further tap. */
export function addSymptom(open: OpenReaction, symptomId: string, plan: ActionPlan): OpenReaction {
  const added = { ...open, symptoms: [...new Set([...open.symptoms, symptomId])] };
  return triage(plan, added.symptoms)?.tier === 'severe' ? escalate(added) : added;
}

export function toggleSymptom(
  open: OpenReaction,
  symptomId: string,
  plan: ActionPlan,
): OpenReaction {
  if (!open.symptoms.includes(symptomId)) return addSymptom(open, symptomId, plan);
  return { ...open, symptoms: open.symptoms.filter((id) => id !== symptomId) };
}

export function passedSymptoms(open: OpenReaction): string[] {
  return open.recordedSymptoms.filter((id) => !open.symptoms.includes(id));
}

export function passedSymptomLabel(symptomId: string): string {
  return `${symptomLabel(symptomId)} (passed)`;
}

/** The symptoms that are ticked, and then those that have passed. */
export function symptomLines(open: OpenReaction): string[] {
  return [...open.symptoms.map(symptomLabel), ...passedSymptoms(open).map(passedSymptomLabel)];
}

function reach(open: OpenReaction, tierReached: TierLevel | null): OpenReaction {
  const recordedSymptoms = [...new Set([...open.recordedSymptoms, ...open.symptoms])];
  return { ...open, tierReached, recordedSymptoms };
}

export function reachSteps(open: OpenReaction, plan: ActionPlan): OpenReaction {
  return reach(open, tierOf(open, plan));
}

export function escalate(open: OpenReaction): OpenReaction {
  return reach(open, 'severe');
}

/** A second tap keeps the first time, and no dose of epinephrine is a second before the first. */
export function markStepDone(open: OpenReaction, step: GuideStep, now: Date): OpenReaction {
  const { actionsDone } = open;
  if (actionsDone.some(({ actionId }) => actionId === step.id)) return open;
  if (step.role === 'second_epinephrine' && epinephrineDoses(actionsDone).length === 0) return open;

  const done = stepDoneAt(step, now);
  const undoneTickIds = open.undoneTickIds.filter((id) => id !== tickIdOf(done));
  return { ...open, actionsDone: [...actionsDone, done], undoneTickIds };
}

/** The draft remembers the tick, which another phone may already have copied in a join. */
export function undoStep(open: OpenReaction, actionId: string): OpenReaction {
  const undone = open.actionsDone.filter((done) => done.actionId === actionId);
  return {
    ...open,
    actionsDone: open.actionsDone.filter((done) => !undone.includes(done)),
    undoneTickIds: [...open.undoneTickIds, ...undone.map(tickIdOf)],
  };
}

export function noteDialerOpened(open: OpenReaction, now: Date): OpenReaction {
  return { ...open, dialerOpenedAt: open.dialerOpenedAt ?? instantOf(now) };
}

/** A parent who only looks in on the other's reaction must not be able to erase it. */
export function canDiscard(open: OpenReaction): boolean {
  return open.actionsDone.length === 0 && !open.startedElsewhere;
}

/** Once the log has a draft's actions, the draft drops them, or it would reverse another's Undo. */
export function withoutActions(draft: OpenReaction): OpenReaction {
  return { ...draft, actionsDone: [] };
}
