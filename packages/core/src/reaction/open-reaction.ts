import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import { SECOND_DOSE_MINUTES } from '../clinical';
import {
  TIER_LEVELS,
  actionDoneSchema,
  idSchema,
  instantSchema,
  type ActionDone,
  type ActionPlan,
  type Entry,
  type Moment,
  type TierLevel,
} from '../model';
import { instantOf } from '../time';
import type { GuideStep } from './guide-steps';
import type { Treatment } from './treatments';
import { highestTier, triage } from './triage';

const LEFT_OPEN_HOURS = 6;

/** A reaction in progress. It stays on the phone until it is ended, and its id becomes the entry's. */
export const openReactionSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  symptoms: z.array(idSchema),
  /** The highest tier whose steps were shown. Null while symptoms are still being picked. */
  tierReached: z.enum(TIER_LEVELS).nullable(),
  actionsDone: z.array(actionDoneSchema),
});
export type OpenReaction = z.infer<typeof openReactionSchema>;

export function startReaction({ now, newId }: Moment): OpenReaction {
  return {
    id: newId(),
    startedAt: instantOf(now),
    symptoms: [],
    tierReached: null,
    actionsDone: [],
  };
}

/** The app can be killed between saving the entry and clearing the draft. Such a draft has ended. */
export function isReactionOpen(draft: OpenReaction | null, entries: Entry[]): boolean {
  return draft !== null && !entries.some(({ id }) => id === draft.id);
}

/** So long ago that whoever opens the guide now may be facing a new reaction. */
export function wasLeftOpen(open: OpenReaction, now: Date): boolean {
  const lastTouched = open.actionsDone.at(-1)?.doneAt ?? open.startedAt;
  return now >= addHours(lastTouched, LEFT_OPEN_HOURS);
}

export function tierOf(open: OpenReaction, plan: ActionPlan): TierLevel | null {
  return highestTier(open.tierReached, triage(plan, open.symptoms)?.tier);
}

/** A severe result is reached at once, with no further tap. */
export function toggleSymptom(
  open: OpenReaction,
  symptomId: string,
  plan: ActionPlan,
): OpenReaction {
  if (open.symptoms.includes(symptomId)) {
    return { ...open, symptoms: open.symptoms.filter((id) => id !== symptomId) };
  }
  const added = { ...open, symptoms: [...open.symptoms, symptomId] };
  return tierOf(added, plan) === 'severe' ? escalate(added) : added;
}

export function reachSteps(open: OpenReaction, plan: ActionPlan): OpenReaction {
  return { ...open, tierReached: tierOf(open, plan) };
}

export function escalate(open: OpenReaction): OpenReaction {
  return { ...open, tierReached: 'severe' };
}

export function stepDoneAt(step: Treatment, time: Date): ActionDone {
  return {
    actionId: step.id,
    text: step.logText,
    medicationKind: step.medicationKind,
    doneAt: instantOf(time),
  };
}

/** A second tap keeps the first time. */
export function markStepDone(open: OpenReaction, step: GuideStep, now: Date): OpenReaction {
  if (open.actionsDone.some(({ actionId }) => actionId === step.id)) return open;
  return { ...open, actionsDone: [...open.actionsDone, stepDoneAt(step, now)] };
}

/** A medicine given under a lower tier's steps counts, so that nobody is told to give it twice. */
export function doneFor(
  open: OpenReaction,
  step: GuideStep,
  steps: GuideStep[],
): ActionDone | undefined {
  const own = open.actionsDone.find(({ actionId }) => actionId === step.id);
  const repeatsAnEarlierStep = steps.find(({ logText }) => logText === step.logText) !== step;
  if (own || repeatsAnEarlierStep) return own;

  const stepIds = steps.map(({ id }) => id);
  const fromLowerTiers = open.actionsDone.filter(({ actionId }) => !stepIds.includes(actionId));
  return fromLowerTiers.find(({ text }) => text === step.logText);
}

export function undoStep(open: OpenReaction, actionId: string): OpenReaction {
  return { ...open, actionsDone: open.actionsDone.filter((done) => done.actionId !== actionId) };
}

export function canDiscard(open: OpenReaction): boolean {
  return open.actionsDone.length === 0;
}

/**
 * When the wait for a second dose of epinephrine ends. Null unless exactly one was given, and in
 * a reaction that was left open long ago.
 */
export function secondDoseDueAt(open: OpenReaction, now: Date): Date | null {
  if (wasLeftOpen(open, now)) return null;
  const [first, second] = open.actionsDone.filter((done) => done.medicationKind === 'epinephrine');
  return first && !second ? addMinutes(first.doneAt, SECOND_DOSE_MINUTES) : null;
}
