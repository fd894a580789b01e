import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields';

/** The latest answers to the safety check. They stay on the phone that took it. */
export const safetyCheckSchema = z.object({
  checkedAt: instantSchema,
  day: daySchema,
  planKey: z.string(),
  /** The deferrals that the day already had, deleted ones included. */
  knownDeferralIds: z.array(idSchema).default([]),
  yesRuleIds: z.array(idSchema),
  /** The id under which a Defer result is saved. Null for any other result, and once it is accepted. */
  deferralId: idSchema.nullable().default(null),
  /** Whether every other question was answered "no". */
  isComplete: z.boolean().default(true),
});
export type SafetyCheck = z.infer<typeof safetyCheckSchema>;
