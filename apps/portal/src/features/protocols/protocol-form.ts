import {
  STANDARD_PROTOCOL,
  deferRuleSchema,
  foldName,
  protocolSchema,
  reduceRuleSchema,
  restartRuleSchema,
  restartRulesSchema,
  stepSchema,
  type DecimalMark,
  type DosingRule,
  type Protocol,
  type RestartRule,
  type Step,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import { z } from 'zod';
import { typedStageSchema, typedWholeNumber } from '../../forms/typed-numbers';
import {
  foodFormSchema,
  foodValues,
  newFood,
  withoutAmounts,
  type FoodValues,
} from './steps/food-form';
import { renamings, withSharedFoodIds } from './steps/food-ids';

interface StepValues extends Omit<Step, 'foods' | 'minDays'> {
  foods: FoodValues[];
  minDays: string;
}

/** It holds both amounts, so that switching the outcome never turns hours into a percentage. */
interface RuleValues extends Pick<DosingRule, 'id' | 'trigger' | 'question' | 'outcome'> {
  deferHours?: string;
  reducePercent?: string;
}

export interface ProtocolValues {
  name: string;
  steps: StepValues[];
  rules: RuleValues[];
  restartRules: Record<keyof RestartRule, string>[];
  holdAfterDays: string;
  watchMinutes: string;
  restMinutes: string;
}

export const ruleFormSchema = z.discriminatedUnion('outcome', [
  deferRuleSchema.extend({
    deferHours: typedWholeNumber('hours').pipe(deferRuleSchema.shape.deferHours),
  }),
  reduceRuleSchema.extend({
    reducePercent: typedWholeNumber('%').pipe(reduceRuleSchema.shape.reducePercent),
  }),
]);

export const restartRuleFormSchema = typedStageSchema.extend({
  afterDays: typedWholeNumber('days').pipe(restartRuleSchema.shape.afterDays),
});

export function stepFormSchema(decimalMark: DecimalMark): z.ZodType<Step, StepValues> {
  const foods = z.array(foodFormSchema(decimalMark)).superRefine((list, context) => {
    const names = list.map(({ name }) => foldName(name));
    const repeated = names.findIndex((name, index) => names.indexOf(name) < index);
    if (repeated < 0) return;
    context.addIssue({
      code: 'custom',
      message: 'This step already has that food.',
      path: [repeated, 'name'],
    });
  });
  return stepSchema.extend({
    foods,
    minDays: typedWholeNumber('days').pipe(stepSchema.shape.minDays),
  });
}

export function protocolFormSchema(
  decimalMark: DecimalMark,
  savedSteps: Step[],
): z.ZodType<Protocol, ProtocolValues> {
  return protocolSchema.extend({
    steps: z
      .custom<StepValues[]>()
      .superRefine((steps, context) => {
        for (const { stepIndex, foodIndex, food } of renamings(steps, savedSteps)) {
          if (food.renameAnswer) continue;
          const path = [stepIndex, 'foods', foodIndex, 'renameAnswer'];
          context.addIssue({ code: 'custom', message: 'Choose yes or no.', path });
        }
      })
      .transform((steps) => withSharedFoodIds(steps, savedSteps))
      .pipe(z.array(stepFormSchema(decimalMark))),
    rules: z.array(ruleFormSchema),
    restartRules: z.array(restartRuleFormSchema).pipe(restartRulesSchema),
    holdAfterDays: typedWholeNumber('days').pipe(protocolSchema.shape.holdAfterDays.unwrap()),
    watchMinutes: typedWholeNumber('minutes').pipe(protocolSchema.shape.watchMinutes),
    restMinutes: typedWholeNumber('minutes').pipe(protocolSchema.shape.restMinutes),
  });
}

export function stepValues(step: Step, decimalMark: DecimalMark): StepValues {
  const foods = step.foods.map((food) => foodValues(food, decimalMark));
  return { ...step, foods, minDays: String(step.minDays) };
}

function ruleValues(rule: DosingRule): RuleValues {
  return {
    ...rule,
    deferHours: rule.outcome === 'defer' ? String(rule.deferHours) : '',
    reducePercent: rule.outcome === 'reduce' ? String(rule.reducePercent) : '',
  };
}

export function protocolValues(protocol: Protocol, decimalMark: DecimalMark): ProtocolValues {
  return {
    name: protocol.name,
    steps: protocol.steps.map((step) => stepValues(step, decimalMark)),
    rules: protocol.rules.map(ruleValues),
    restartRules: protocol.restartRules.map((rule) => ({
      afterDays: String(rule.afterDays),
      percentOfDose: String(rule.percentOfDose),
      doseCount: String(rule.doseCount),
    })),
    holdAfterDays: String(protocol.holdAfterDays),
    watchMinutes: String(protocol.watchMinutes),
    restMinutes: String(protocol.restMinutes),
  };
}

export function duplicateStep(step: StepValues): StepValues {
  const foods = step.foods.map((food) => ({ ...food, renameAnswer: null }));
  return { ...step, id: nanoid(), foods };
}

/** It takes what seldom changes from the step before, but never the dose or its measure. */
export function newStep(previous?: StepValues): StepValues {
  return {
    id: nanoid(),
    foods: previous ? duplicateStep(previous).foods.map(withoutAmounts) : [newFood()],
    minDays: previous?.minDays ?? '14',
    notes: '',
  };
}

export function newRule(): RuleValues {
  return {
    id: nanoid(),
    trigger: 'other',
    question: '',
    outcome: 'defer',
    deferHours: '',
    reducePercent: '',
  };
}

export function newProtocol(decimalMark: DecimalMark): ProtocolValues {
  return { ...protocolValues(STANDARD_PROTOCOL, decimalMark), name: '', steps: [newStep()] };
}
