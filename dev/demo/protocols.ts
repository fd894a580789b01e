import type { Protocol, Step } from '@smidgen/core';
import { aProtocol } from '../samples';

function stepsOf(food: string, dosesMg: number[], facts: Partial<Step> = {}): Step[] {
  return dosesMg.map((doseMg, index) => ({
    id: `step-${index + 1}`,
    food,
    doseMg,
    minDays: 14,
    route: 'oral',
    measure: '',
    notes: '',
    ...facts,
  }));
}

export const PEANUT_LADDER = aProtocol();

/** The doses are those of a Canadian clinic's published ladder. */
export const CANADIAN_LADDER = aProtocol({
  name: 'Peanut, 1 to 300 mg',
  steps: stepsOf('Peanut', [1, 2.5, 5, 10, 20, 40, 80, 120, 160, 240, 300], {
    notes: '14 to 28 days on this step',
  }),
});

/** The last three are published maintenance doses (PMC7421796). The rest are made up. */
export const SUBLINGUAL_PEANUT = aProtocol({
  name: 'Sublingual peanut',
  steps: stepsOf('Peanut', [0.0001, 0.00025, 0.0025, 0.025, 0.1, 0.5, 1.386, 2, 3.7], {
    route: 'sublingual',
  }),
});

export function ladderOf(food: string): Protocol {
  const dosesMg = PEANUT_LADDER.steps.map(({ doseMg }) => doseMg);
  return aProtocol({ name: `${food} ladder`, steps: stepsOf(food, dosesMg) });
}
