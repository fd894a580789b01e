import {
  STANDARD_PROTOCOL,
  type ClinicPlan,
  type DeferRule,
  type Protocol,
  type ReduceRule,
  type StandardPlan,
} from '@smidgen/core';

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

/** Eleven steps, with ids from `step-1`. Step 4 is 20 mg, and illness halves the dose. */
export function aProtocol(facts: Partial<Protocol> = {}): Protocol {
  return {
    name: 'Peanut ladder',
    steps: [3, 6, 12, 20, 40, 80, 120, 160, 200, 240, 300].map((doseMg, index) => ({
      id: `step-${index + 1}`,
      food: 'Peanut',
      doseMg,
      minDays: 14,
      route: 'oral',
      measure: `${doseMg / 10} mL of mix B`,
      notes: '',
    })),
    rules: [ILLNESS_HALVES, ...STANDARD_PROTOCOL.rules.filter(({ id }) => id !== ILLNESS.id)],
    watchMinutes: 60,
    restMinutes: 120,
    ...facts,
  };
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
