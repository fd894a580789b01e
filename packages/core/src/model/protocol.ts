import { z } from 'zod';
import {
  amountMgSchema,
  idSchema,
  noteSchema,
  optionalText,
  requiredText,
  wholeNumber,
} from './fields';
import { LIMITS } from './limits';

export const DOSE_ROUTES = ['oral', 'sublingual'] as const;
export type DoseRoute = (typeof DOSE_ROUTES)[number];

export const stepSchema = z.object({
  /** Stays the same when steps are reordered, so a patient keeps their dose. */
  id: idSchema,
  food: requiredText(LIMITS.nameCharacters, 'Enter the food.'),
  doseMg: amountMgSchema.min(LIMITS.minDoseMg, 'The smallest dose is 0.1 mcg (0.0001 mg).'),
  minDays: wholeNumber(1, 3650),
  route: z.enum(DOSE_ROUTES),
  /** The household measure, such as "2 mL of mix B". It is text and is never converted. */
  measure: optionalText(LIMITS.sentenceCharacters),
  notes: noteSchema,
});
export type Step = z.infer<typeof stepSchema>;

const TRIGGERS = ['illness', 'vaccination', 'dental', 'exercise', 'asthma', 'other'] as const;
export type Trigger = (typeof TRIGGERS)[number];

const ruleBase = z.object({
  id: idSchema,
  trigger: z.enum(TRIGGERS),
  question: requiredText(LIMITS.sentenceCharacters, 'Enter the question.'),
});

export const deferRuleSchema = ruleBase.extend({
  outcome: z.literal('defer'),
  deferHours: wholeNumber(1, LIMITS.maxDeferHours),
});
export type DeferRule = z.infer<typeof deferRuleSchema>;

export const reduceRuleSchema = ruleBase.extend({
  outcome: z.literal('reduce'),
  reducePercent: wholeNumber(1, 99),
});
export type ReduceRule = z.infer<typeof reduceRuleSchema>;

export const dosingRuleSchema = z.discriminatedUnion('outcome', [
  deferRuleSchema,
  reduceRuleSchema,
]);
export type DosingRule = z.infer<typeof dosingRuleSchema>;

function hasDistinctIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

export const protocolSchema = z.object({
  name: requiredText(LIMITS.nameCharacters, 'Enter a name for the protocol.'),
  steps: z
    .array(stepSchema)
    .min(1, 'Add at least one step.')
    .max(LIMITS.stepsPerProtocol, `A protocol holds at most ${LIMITS.stepsPerProtocol} steps.`)
    .refine(hasDistinctIds, 'Two steps have the same id.'),
  rules: z
    .array(dosingRuleSchema)
    .max(LIMITS.rulesPerProtocol, `A protocol holds at most ${LIMITS.rulesPerProtocol} rules.`)
    .refine(hasDistinctIds, 'Two rules have the same id.'),
  watchMinutes: wholeNumber(1, 720),
  restMinutes: wholeNumber(1, 720),
});
export type Protocol = z.infer<typeof protocolSchema>;
