import { z } from 'zod';
import { isLoggedDose, noteSchema, REACTION_OUTCOMES, refuse, saveEntries } from '../../model';
import type { Decision, Dose, Entry, Instant, PatientChart, Reaction } from '../../model';
import { inOrderDone } from '../guide/current-reaction';

export const NO_SYMPTOMS = refuse('Pick at least one symptom.', 'symptoms');

export const reactionEndingSchema = z.object({
  outcome: z.enum(REACTION_OUTCOMES).nullable(),
  note: noteSchema,
});
export type ReactionEnding = z.infer<typeof reactionEndingSchema>;

export type ReactionFacts = Omit<Reaction, 'kind' | 'doseEventId'>;

/** `entries` are oldest first. */
function doseBefore(entries: Entry[], time: Instant): Dose | undefined {
  return entries.filter(isLoggedDose).findLast((dose) => dose.deviceTime <= time);
}

/** Ties it to the dose before it, and puts what was done in order. */
export function reactionEntry(chart: PatientChart, reaction: ReactionFacts): Reaction {
  return {
    ...reaction,
    kind: 'reaction',
    doseEventId: doseBefore(chart.entries, reaction.deviceTime)?.id ?? null,
    actionsDone: inOrderDone(reaction.actionsDone),
  };
}

export function saveReaction(chart: PatientChart, reaction: ReactionFacts): Decision {
  return saveEntries(reactionEntry(chart, reaction));
}

export function joinNotes(...notes: string[]): string {
  return [...new Set(notes)].filter(Boolean).join('\n');
}
