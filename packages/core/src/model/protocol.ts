import { z } from 'zod';
import {
  amountMgSchema,
  hasDistinctIds,
  idSchema,
  noteSchema,
  requiredText,
  wholeNumber,
} from './fields';
import { foodList, stepFoodSchema } from './food';
import { LIMITS } from './limits';

export const plannedFoodSchema = stepFoodSchema.extend({
  plannedMg: amountMgSchema.min(LIMITS.minDoseMg, 'The smallest dose is 0.1 mcg (0.0001 mg).'),
});

export const stepSchema = z.object({
  /** Stays the same when steps are reordered, so a patient keeps their dose. */
  id: idSchema,
  foods: foodList(plannedFoodSchema),
  minDays: wholeNumber(1, 3650),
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

/** As in "50% for 2 doses". */
export const lowerDoseStageSchema = z.object({
  percentOfDose: wholeNumber(1, 99),
  doseCount: wholeNumber(1, LIMITS.dosesPerStage),
});
export type LowerDoseStage = z.infer<typeof lowerDoseStageSchema>;

/** The lower dose that follows that many whole days with no dose. */
export const restartRuleSchema = lowerDoseStageSchema.extend({
  afterDays: wholeNumber(1, LIMITS.maxHoldAfterDays - 1),
});
export type RestartRule = z.infer<typeof restartRuleSchema>;

export const restartRulesSchema = z.array(restartRuleSchema).superRefine((rules, context) => {
  const days = rules.map(({ afterDays }) => afterDays);
  const repeated = days.findIndex((count, index) => days.indexOf(count) < index);
  if (repeated < 0) return;
  const message = 'Another rule is for this many days.';
  context.addIssue({ code: 'custom', message, path: [repeated, 'afterDays'] });
});

export const DEFAULT_HOLD_AFTER_DAYS = 3;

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
  restartRules: restartRulesSchema.default([]),
  /** This many whole days with no dose put dosing on hold. */
  holdAfterDays: wholeNumber(LIMITS.minHoldAfterDays, LIMITS.maxHoldAfterDays).default(
    DEFAULT_HOLD_AFTER_DAYS,
  ),
  watchMinutes: wholeNumber(1, 720),
  restMinutes: wholeNumber(1, 720),
});
export type Protocol = z.infer<typeof protocolSchema>;
