import type { Step, StepFood } from '@smidgen/core';

/** A food is listed once for each step that has it. */
export function foodsIn(steps: Step[]): StepFood[] {
  return steps.flatMap(({ foods }) => foods);
}

interface FoodLadder extends Pick<StepFood, 'id' | 'name'> {
  /** Its amounts, step after step. */
  ladder: StepFood[];
}

export function foodLadders(steps: Step[]): FoodLadder[] {
  const foods = foodsIn(steps);
  const names = new Map(foods.map(({ id, name }) => [id, name]));
  return [...names].map(([id, name]) => ({ id, name, ladder: foods.filter((it) => it.id === id) }));
}
