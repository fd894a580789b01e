import {
  STANDARD_PROTOCOL,
  deferRuleSchema,
  protocolSchema,
  reduceRuleSchema,
  stepSchema,
  type DecimalMark,
  type DosingRule,
  type Protocol,
  type Step,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import { z } from 'zod';
import {
  typedDose,
  typedDoseOf,
  typedWholeNumber,
  type TypedDose,
} from '../../forms/typed-numbers';

interface StepValues extends Omit<Step, 'doseMg' | 'minDays'> {
  doseMg: TypedDose;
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

export function stepFormSchema(decimalMark: DecimalMark): z.ZodType<Step, StepValues> {
  return stepSchema.extend({
    doseMg: typedDose(decimalMark).pipe(stepSchema.shape.doseMg),
    minDays: typedWholeNumber('days').pipe(stepSchema.shape.minDays),
  });
}

export function protocolFormSchema(decimalMark: DecimalMark): z.ZodType<Protocol, ProtocolValues> {
  return protocolSchema.extend({
    steps: z.array(stepFormSchema(decimalMark)),
    rules: z.array(ruleFormSchema),
    watchMinutes: typedWholeNumber('minutes').pipe(protocolSchema.shape.watchMinutes),
    restMinutes: typedWholeNumber('minutes').pipe(protocolSchema.shape.restMinutes),
  });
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
    steps: protocol.steps.map((step) => ({
      ...step,
      doseMg: typedDoseOf(step.doseMg, decimalMark),
      minDays: String(step.minDays),
    })),
    rules: protocol.rules.map(ruleValues),
    watchMinutes: String(protocol.watchMinutes),
    restMinutes: String(protocol.restMinutes),
  };
}

/** It takes what seldom changes from the step before, but never the dose or its measure. */
export function newStep(previous?: StepValues): StepValues {
  return {
    id: nanoid(),
    food: previous?.food ?? '',
    doseMg: { text: '', unit: previous?.doseMg.unit ?? 'mg' },
    minDays: previous?.minDays ?? '14',
    route: previous?.route ?? 'oral',
    measure: '',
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
