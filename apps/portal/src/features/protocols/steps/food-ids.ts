import { STANDARD_PROTOCOL, foldName, hasDistinctIds, type Step } from '@smidgen/core';
import { foodsIn } from '../ladders';

/**
 * Gives foods of one name one id, since a food's days with no dose and its graph follow its id.
 * A saved food's id comes first. A food that is renamed to a new name keeps its own.
 */
export function withSharedFoodIds(steps: Step[], savedSteps: Step[]): Step[] {
  // In a new protocol, peanut is the same food as it is for a patient who comes from standard mode.
  const earlierSteps = savedSteps.length > 0 ? savedSteps : STANDARD_PROTOCOL.steps;
  const knownFoods = foodsIn([...earlierSteps, ...steps]);

  return steps.map((step) => {
    const foods = step.foods.map((food) => {
      const namesake = knownFoods.find(({ name }) => foldName(name) === foldName(food.name));
      return { ...food, id: namesake?.id ?? food.id };
    });
    return hasDistinctIds(foods) ? { ...step, foods } : step;
  });
}
