import { startOfMinute } from 'date-fns/startOfMinute';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import { EDITING_CLOSED, editableEntry, newEntryBase } from '../../dosing';
import { actionDoneSchema, idSchema, refuse } from '../../model';
import type {
  ActionDone,
  Decision,
  PatientChart,
  Reaction,
  Refusal,
  RuleContext,
  TierLevel,
} from '../../model';
import { dayAtOffset, instantOf } from '../../time';
import { actionPlanInForce } from '../guide/action-plan-in-force';
import { epinephrineDoses } from '../guide/current-reaction';
import { SECOND_DOSE_ID } from '../guide/guide-steps';
import { tierOf } from '../guide/open-reaction';
import { recentMedicines } from '../guide/recent-medicines';
import { holdCauseOf, mostSeriousHoldCause } from './hold-cause';
import { NO_SYMPTOMS, reactionEndingSchema, saveReaction } from './save-reaction';

/** Shorter than `RECENT_DAYS`, so that the chart holds the dose before the reaction. */
const PAST_REACTION_DAYS = 14;

export const pastReactionSchema = reactionEndingSchema.extend({
  startedAt: z.date(),
  symptoms: z.array(idSchema),
  actionsDone: z.array(actionDoneSchema.extend({ medicationId: idSchema.nullable() })),
});
export type PastReaction = z.infer<typeof pastReactionSchema>;

export function recordPastReaction(
  chart: PatientChart,
  input: PastReaction,
  context: RuleContext,
): Decision {
  const tier = pastReactionTier(chart, input);
  if (!tier) return NO_SYMPTOMS;

  const badTime = timesRefusal(input, earliestReactionStart(context.now), context.now);
  if (badTime) return badTime;

  const { startedAt, ...facts } = input;
  return saveReaction(chart, {
    ...newEntryBase(chart.patient.id, context, startedAt),
    ...facts,
    tier,
    holdCause: holdCauseOf({ ...facts, tier }),
    minimumHoldCause: null,
    openUntil: null,
    dialerOpenedAt: null,
    duplicateOf: null,
  });
}

export function editReaction(
  chart: PatientChart,
  { entryId, ...input }: PastReaction & { entryId: string },
  { now }: RuleContext,
): Decision {
  const stored = editableEntry(chart, entryId, now);
  if (stored?.kind !== 'reaction') return refuse(EDITING_CLOSED);

  const tier = pastReactionTier(chart, input, stored);
  if (!tier) return NO_SYMPTOMS;

  const badTime = timesRefusal(input, earliestReactionStart(now, stored), now);
  if (badTime) return badTime;

  const { startedAt, ...facts } = input;
  return saveReaction(chart, {
    ...stored,
    ...facts,
    tier,
    holdCause: mostSeriousHoldCause(stored.holdCause, holdCauseOf({ ...facts, tier })),
    openUntil: null,
    deviceTime: instantOf(startedAt),
    day: dayAtOffset(startedAt, stored.utcOffsetMinutes),
    editedAt: instantOf(now),
  });
}

/** An edit can correct the symptoms of `stored`, and never lowers the level that it reached. */
export function pastReactionTier(
  chart: PatientChart,
  { startedAt, symptoms }: Pick<PastReaction, 'startedAt' | 'symptoms'>,
  stored?: Reaction,
): TierLevel | null {
  const givenBefore = recentMedicines(chart.entries, startedAt, stored?.id);
  if (symptoms.length > 0 && epinephrineDoses(givenBefore).length > 0) return 'severe';

  const recorded = { recordedSymptoms: stored?.symptoms ?? [], tierReached: stored?.tier ?? null };
  return tierOf({ symptoms, ...recorded }, actionPlanInForce(chart).plan);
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
  return secondDoseRefusal(input.actionsDone);
}

function secondDoseRefusal(actionsDone: ActionDone[]): Refusal | null {
  const doses = epinephrineDoses(actionsDone);
  const second = doses.find(({ actionId }) => actionId === SECOND_DOSE_ID);
  if (!second) return null;

  const others = doses.filter((dose) => dose !== second);
  if (others.length === 0) return refuse('Tick the first dose of epinephrine too.', 'actionsDone');
  if (others.some(({ doneAt }) => doneAt <= second.doneAt)) return null;
  return refuse('The second dose of epinephrine can’t come before the first.', 'actionsDone');
}
