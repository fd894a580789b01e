import type { Protocol, StepFood } from '@smidgen/core';
import { LADDER_MG, aFood, aMeasure, aProtocol, aThreeFoodProtocol, stepsOf } from '../samples';

function oneFoodAt(dosesMg: number[], facts: Partial<StepFood> = {}): StepFood[][] {
  return dosesMg.map((plannedMg) => [aFood({ plannedMg, ...facts })]);
}

function inDrops(plannedMg: number, drops: number, vial: string): StepFood[] {
  return [aFood({ plannedMg, route: 'sublingual', measure: aMeasure(drops, 'drop', vial, 1) })];
}

export const PEANUT_LADDER = aProtocol();

export const THREE_FOODS = aThreeFoodProtocol({
  restartRules: [{ afterDays: 2, percentOfDose: 50, doseCount: 2 }],
  holdAfterDays: 4,
});

/** The doses are those of a Canadian clinic's published ladder. */
export const CANADIAN_LADDER = aProtocol({
  name: 'Peanut, 1 to 300 mg',
  steps: stepsOf(
    oneFoodAt([1, 2.5, 5, 10, 20, 40, 80, 120, 160, 240, 300]),
    '14 to 28 days on this step',
  ),
});

/** The last three are published maintenance doses (PMC7421796). The rest are made up. */
export const SUBLINGUAL_PEANUT = aProtocol({
  name: 'Sublingual peanut',
  steps: stepsOf(
    [
      inDrops(0.0001, 2, 'vial 1'),
      inDrops(0.00025, 5, 'vial 1'),
      inDrops(0.0025, 1, 'vial 2'),
      inDrops(0.025, 1, 'vial 3'),
      inDrops(0.1, 4, 'vial 3'),
      inDrops(0.5, 2, 'vial 4'),
      inDrops(1.386, 6, 'vial 5'),
      inDrops(2, 8, 'vial 4'),
      inDrops(3.7, 10, 'vial 6'),
    ],
    'Hold under the tongue for 2 minutes',
  ),
});

export function ladderOf(name: string): Protocol {
  return aProtocol({ name: `${name} ladder`, steps: stepsOf(oneFoodAt(LADDER_MG, { name })) });
}
