import { subHours } from 'date-fns/subHours';
import { SYMPTOMS_RETURN_HOURS } from '../../clinical';
import type { ActionDone, ActionPlan, Entry, OpenReaction } from '../../model';
import { instantOf, type Formats } from '../../time';
import { epinephrineDoses, inOrderDone, reactionsIn } from './current-reaction';

/** What was given in other reactions in the day up to `time`, oldest first. */
export function recentMedicines(entries: Entry[], time: Date, reactionId?: string): ActionDone[] {
  const since = instantOf(subHours(time, SYMPTOMS_RETURN_HOURS));
  const given = reactionsIn(entries)
    .filter(({ id, removedAt }) => id !== reactionId && removedAt === null)
    .flatMap(({ actionsDone }) => actionsDone)
    .filter(({ medicationKind, doneAt }) => medicationKind !== null && doneAt > since);
  return inOrderDone(given.filter(({ doneAt }) => doneAt <= instantOf(time)));
}

export function medicineLines(actionsDone: ActionDone[], formats: Formats, now: Date): string[] {
  return actionsDone
    .filter(({ medicationKind }) => medicationKind !== null)
    .map(({ text, doneAt }) => `${text}, ${formats.when(doneAt, now)}`);
}

/** The plan that grades a new symptom after those medicines. After epinephrine, each is severe. */
export function planAfter(given: ActionDone[], plan: ActionPlan): ActionPlan {
  if (epinephrineDoses(given).length === 0) return plan;
  const { mild, moderate, severe } = plan.tiers;
  return {
    ...plan,
    tiers: { mild: { ...mild, symptoms: [] }, moderate: { ...moderate, symptoms: [] }, severe },
  };
}

/** The same goes for symptoms that were graded before this phone heard of the epinephrine. */
export function regraded(open: OpenReaction, entries: Entry[]): OpenReaction {
  const givenBefore = recentMedicines(entries, new Date(open.startedAt), open.id);
  const isSevere = open.tierReached !== null && epinephrineDoses(givenBefore).length > 0;
  return isSevere ? { ...open, tierReached: 'severe' } : open;
}
