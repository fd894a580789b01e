import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { TIER_LEVELS } from './action-plan';
import { actionDoneSchema } from './entry';
import { idSchema, instantSchema } from './fields';

/** A reaction that nobody ends stays open this long after its last touch. */
export const REACTION_OPEN_HOURS = 6;

/**
 * A reaction in progress, as the guide shows it. Each phone keeps its own draft of one, which
 * works when the log can't be written. Its id becomes the entry's.
 */
export const openReactionSchema = z
  .object({
    id: idSchema,
    startedAt: instantSchema,
    /** This phone learned of it from the log. */
    startedElsewhere: z.boolean().default(false),
    openUntil: instantSchema.optional(),
    /** The ones that are ticked now. */
    symptoms: z.array(idSchema),
    /** Every one whose steps were shown. They stay in the record after they have passed. */
    recordedSymptoms: z.array(idSchema).optional(),
    /** The highest tier whose steps were shown. Null while symptoms are still being picked. */
    tierReached: z.enum(TIER_LEVELS).nullable(),
    actionsDone: z.array(actionDoneSchema),
    /** The ticks that were undone on this phone, by `tickIdOf`. The log may still have them. */
    undoneTickIds: z.array(idSchema).default([]),
    dialerOpenedAt: instantSchema.nullable().default(null),
  })
  // A draft of release 1.0 lacks the two optional fields.
  .transform(({ openUntil, recordedSymptoms, ...draft }) => {
    const touchedAt = draft.actionsDone.at(-1)?.doneAt ?? draft.startedAt;
    return {
      ...draft,
      openUntil: openUntil ?? addHours(touchedAt, REACTION_OPEN_HOURS).toISOString(),
      recordedSymptoms: recordedSymptoms ?? (draft.tierReached ? draft.symptoms : []),
    };
  });
export type OpenReaction = z.infer<typeof openReactionSchema>;
