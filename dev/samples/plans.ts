import {
  STANDARD_PROTOCOL,
  quantityMeasureOf,
  type ClinicPlan,
  type DeferRule,
  type Protocol,
  type ReduceRule,
  type StandardPlan,
  type Step,
  type StepFood,
} from '@smidgen/core';
import { CASHEW_MILK, EGG_POWDER, THREE_FOOD_STEP, aFood, aMeasure } from './foods';

export const MAYA_ID = '11111111-1111-4111-8111-111111111111';
export const THEO_ID = '22222222-2222-4222-8222-222222222222';
export const LONG_AGO = '2015-01-01T00:00:00.000Z';

export function sampleId(): string {
  return crypto.randomUUID();
}

const ILLNESS = {
  id: 'illness',
  trigger: 'illness',
  question: 'Ill, or a fever in the last 24 hours?',
} as const;

export const ILLNESS_DEFERS: DeferRule = { ...ILLNESS, outcome: 'defer', deferHours: 24 };
export const ILLNESS_HALVES: ReduceRule = { ...ILLNESS, outcome: 'reduce', reducePercent: 50 };

/** One step for each list of foods, with ids from `step-1`. */
export function stepsOf(foodsByStep: StepFood[][], notes = ''): Step[] {
  return foodsByStep.map((foods, index) => ({
    id: `step-${index + 1}`,
    foods,
    minDays: 14,
    notes,
  }));
}

export const LADDER_MG = [3, 6, 12, 20, 40, 80, 120, 160, 200, 240, 300];

/** Eleven steps of peanut. Step 4 is 20 mg, or 2 mL of mix B, and illness halves the dose. */
export function aProtocol(facts: Partial<Protocol> = {}): Protocol {
  const inMixB = (plannedMg: number): StepFood =>
    aFood({ plannedMg, measure: aMeasure(plannedMg / 10, 'mL', 'mix B') });
  return {
    ...STANDARD_PROTOCOL,
    name: 'Peanut ladder',
    steps: stepsOf(LADDER_MG.map((mg) => [inMixB(mg)])),
    rules: [ILLNESS_HALVES, ...STANDARD_PROTOCOL.rules.filter(({ id }) => id !== ILLNESS.id)],
    ...facts,
  };
}

function percentOf(food: StepFood, percent: number): StepFood {
  const full = quantityMeasureOf(food);
  const measure = full && { ...full, quantity: (full.quantity * percent) / 100 };
  return { ...food, plannedMg: (food.plannedMg * percent) / 100, measure };
}

/** Six steps. Step 4 is 3 peanut puffs, 1.5 mL of cashew milk and 0.5 g of egg powder. */
export function aThreeFoodProtocol(facts: Partial<Protocol> = {}): Protocol {
  const puffs = (count: number): StepFood =>
    aFood({ plannedMg: 80 * count, measure: aMeasure(count, 'piece', 'peanut puffs', 0.5) });
  const steps = stepsOf([
    [puffs(1.5), percentOf(CASHEW_MILK, 40), percentOf(EGG_POWDER, 40)],
    [puffs(2), percentOf(CASHEW_MILK, 60), percentOf(EGG_POWDER, 60)],
    [puffs(2.5), percentOf(CASHEW_MILK, 80), percentOf(EGG_POWDER, 80)],
    THREE_FOOD_STEP.foods,
    [puffs(4), percentOf(CASHEW_MILK, 160), percentOf(EGG_POWDER, 150)],
    [puffs(5), percentOf(CASHEW_MILK, 200), percentOf(EGG_POWDER, 200)],
  ]);
  return aProtocol({ name: 'Peanut, cashew and egg', steps, ...facts });
}

/** Riverside Allergy's plan for Maya, on step 4. */
export function aClinicPlan(facts: Partial<ClinicPlan> = {}): ClinicPlan {
  return {
    patientId: MAYA_ID,
    linkId: sampleId(),
    clinic: {
      id: '33333333-3333-4333-8333-333333333333',
      name: 'Riverside Allergy',
      phone: '+1 202 555 0142',
    },
    linkedAt: LONG_AGO,
    unlinkedAt: null,
    version: 1,
    protocol: aProtocol(),
    stepId: 'step-4',
    stepSince: '2026-12-29',
    foodAddedOn: {},
    earlierHoldLimits: [],
    restartRulesChangedAt: null,
    actionPlan: null,
    medications: [],
    ...facts,
  };
}

/** Step 4 of the standard protocol, which is 20 mg. */
export function aStandardPlan(facts: Partial<StandardPlan> = {}): StandardPlan {
  return {
    patientId: MAYA_ID,
    stepId: 'standard-4',
    stepSince: '2026-12-29',
    pickedAt: null,
    followsLinkId: null,
    ...facts,
  };
}
