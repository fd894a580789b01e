import { startOfMinute } from 'date-fns/startOfMinute';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import { EDITING_CLOSED, editableEntry, newEntryBase } from '../dosing';
import {
  REACTION_OUTCOMES,
  actionDoneSchema,
  idSchema,
  noteSchema,
  refuse,
  saveEntries,
  type ActionPlan,
  type Chart,
  type Decision,
  type Dose,
  type Entry,
  type Instant,
  type Moment,
  type Reaction,
  type Refusal,
  type TierLevel,
} from '../model';
import { dayAtOffset, instantOf } from '../time';
import { actionPlanInForce } from './action-plan-in-force';
import { holdCauseOf, mostSeriousHoldCause } from './hold-cause';
import { isReactionOpen, tierOf, type OpenReaction } from './open-reaction';
import { highestTier, triage } from './triage';

/** Shorter than `RECENT_DAYS`, so that the chart holds the dose before the reaction. */
const PAST_REACTION_DAYS = 14;

const NO_SYMPTOMS = refuse('Pick at least one symptom.', 'symptoms');

export const reactionEndingSchema = z.object({
  outcome: z.enum(REACTION_OUTCOMES).nullable(),
  note: noteSchema,
});
export type ReactionEnding = z.infer<typeof reactionEndingSchema>;

export const pastReactionSchema = reactionEndingSchema.extend({
  startedAt: z.date(),
  symptoms: z.array(idSchema),
  actionsDone: z.array(actionDoneSchema),
});
export type PastReaction = z.infer<typeof pastReactionSchema>;

/** `entries` are oldest first. */
export function doseBefore(entries: Entry[], time: Instant): Dose | undefined {
  return entries
    .filter((entry) => entry.kind === 'dose')
    .findLast((dose) => dose.removedAt === null && dose.deviceTime <= time);
}

/** Ending the same reaction again saves nothing. */
export function endReaction(
  chart: Chart,
  { open, ...ending }: ReactionEnding & { open: OpenReaction },
  moment: Moment,
): Decision {
  if (!isReactionOpen(open, chart.entries)) return saveEntries();

  const tier = tierOf(open, actionPlanInForce(chart).plan);
  if (!tier) return NO_SYMPTOMS;

  const { id, symptoms, actionsDone } = open;
  const base = newEntryBase(chart.patient.id, moment, new Date(open.startedAt));
  return saveReaction(chart, {
    ...base,
    ...ending,
    id,
    symptoms,
    tier,
    actionsDone,
    holdCause: null,
  });
}

export function recordPastReaction(chart: Chart, input: PastReaction, moment: Moment): Decision {
  const tier = pastReactionTier(actionPlanInForce(chart).plan, input.symptoms);
  if (!tier) return NO_SYMPTOMS;

  const badTime = timesRefusal(input, earliestReactionStart(moment.now), moment.now);
  if (badTime) return badTime;

  const { startedAt, ...facts } = input;
  const base = newEntryBase(chart.patient.id, moment, startedAt);
  return saveReaction(chart, { ...base, ...facts, tier, holdCause: null });
}

export function editReaction(
  chart: Chart,
  { entryId, ...input }: PastReaction & { entryId: string },
  { now }: Moment,
): Decision {
  const stored = editableEntry(chart, entryId, now);
  if (stored?.kind !== 'reaction') return refuse(EDITING_CLOSED);

  const tier = pastReactionTier(actionPlanInForce(chart).plan, input.symptoms, stored);
  if (!tier) return NO_SYMPTOMS;

  const badTime = timesRefusal(input, earliestReactionStart(now, stored), now);
  if (badTime) return badTime;

  const { startedAt, ...facts } = input;
  return saveReaction(chart, {
    ...stored,
    ...facts,
    tier,
    deviceTime: instantOf(startedAt),
    day: dayAtOffset(startedAt, stored.utcOffsetMinutes),
    editedAt: instantOf(now),
  });
}

/** An edit can correct symptoms, but keeps a tier that the guide reached beyond its symptoms. */
export function pastReactionTier(
  plan: ActionPlan,
  symptoms: string[],
  stored?: Reaction,
): TierLevel | null {
  const wentBeyondSymptoms = stored && stored.tier !== triage(plan, stored.symptoms)?.tier;
  return highestTier(triage(plan, symptoms)?.tier, wentBeyondSymptoms ? stored.tier : null);
}

export function earliestReactionStart(now: Date, stored?: Reaction): Date {
  const limit = subDays(now, PAST_REACTION_DAYS);
  return stored && stored.deviceTime < instantOf(limit) ? new Date(stored.deviceTime) : limit;
}

function timesRefusal(input: PastReaction, earliest: Date, now: Date): Refusal | null {
  if (input.startedAt > now) return refuse('The start can’t be in the future.', 'startedAt');
  if (input.startedAt < earliest) {
    return refuse(`Choose a start in the last ${PAST_REACTION_DAYS} days.`, 'startedAt');
  }

  const doneTimes = input.actionsDone.map(({ doneAt }) => new Date(doneAt));
  if (doneTimes.some((time) => time > now)) {
    return refuse('A treatment can’t be in the future.', 'actionsDone');
  }
  // The pickers show no seconds.
  if (doneTimes.some((time) => time < startOfMinute(input.startedAt))) {
    return refuse('A treatment can’t come before the reaction started.', 'actionsDone');
  }
  return null;
}

function saveReaction(chart: Chart, reaction: Omit<Reaction, 'kind' | 'doseEventId'>): Decision {
  return saveEntries({
    ...reaction,
    kind: 'reaction',
    doseEventId: doseBefore(chart.entries, reaction.deviceTime)?.id ?? null,
    actionsDone: [...reaction.actionsDone].sort((a, b) => a.doneAt.localeCompare(b.doneAt)),
    holdCause: mostSeriousHoldCause(reaction.holdCause, holdCauseOf(reaction)),
  });
}
