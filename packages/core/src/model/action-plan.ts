import { z } from 'zod';
import { idSchema, optionalText, requiredText } from './fields';
import { LIMITS } from './limits';
import { MEDICATION_KINDS } from './medication';

/** From least to most serious. */
export const TIER_LEVELS = ['mild', 'moderate', 'severe'] as const;
export type TierLevel = (typeof TIER_LEVELS)[number];

export const planActionSchema = z.object({
  id: idSchema,
  text: requiredText(LIMITS.sentenceCharacters, 'Say what to do.'),
  detail: optionalText(LIMITS.sentenceCharacters),
  /** The guide knows the emergency steps by their role, never by their wording. */
  role: z.enum(['instruction', 'medication', 'emergency_call', 'second_epinephrine']),
  /** Tied by kind, so that one plan serves many patients, each with their own medicine. */
  medicationKind: z.enum(MEDICATION_KINDS).nullable(),
  /** In a patient's own plan, picks one of several medicines of that kind. */
  medicationId: idSchema.nullable(),
});
export type PlanAction = z.infer<typeof planActionSchema>;

const tierSchema = z.object({
  /** Ids from the standard list of symptoms. */
  symptoms: z.array(idSchema).max(100),
  actions: z
    .array(planActionSchema)
    .min(1, 'Add at least one action.')
    .max(LIMITS.actionsPerTier, `A tier holds at most ${LIMITS.actionsPerTier} actions.`),
});
export type Tier = z.infer<typeof tierSchema>;

export const actionPlanSchema = z.object({
  name: requiredText(LIMITS.nameCharacters, 'Enter a name for the action plan.'),
  twoSystemsAreSevere: z.boolean(),
  tiers: z.object({ mild: tierSchema, moderate: tierSchema, severe: tierSchema }),
});
export type ActionPlan = z.infer<typeof actionPlanSchema>;
