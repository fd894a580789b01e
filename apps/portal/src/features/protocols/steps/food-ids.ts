import {
  STANDARD_PROTOCOL,
  foldName,
  hasDistinctIds,
  type Step,
  type StepFood,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import { foodsIn } from '../ladders';
import type { FoodValues } from './food-form';

// A food's doses, its days with no dose and its graph all follow its id.

interface TypedStep {
  foods: FoodValues[];
}

type NamedFood = Pick<StepFood, 'id' | 'name'>;

/** A food under a name that is new to the protocol. Only staff know if it is still that allergen. */
interface Renaming {
  stepIndex: number;
  foodIndex: number;
  food: FoodValues;
  formerName: string;
}

/** In a new protocol, peanut is the same food as it is for a patient who comes from standard mode. */
function knownFoods(savedSteps: Step[]): NamedFood[] {
  return foodsIn(savedSteps.length > 0 ? savedSteps : STANDARD_PROTOCOL.steps);
}

/** One for each new name, where it first appears. */
export function renamings(steps: TypedStep[], savedSteps: Step[]): Renaming[] {
  const known = knownFoods(savedSteps);
  const seenNames = new Set(known.map(({ name }) => foldName(name)));
  const latestNames = new Map(known.map(({ id, name }) => [id, name]));
  const found: Renaming[] = [];

  for (const [stepIndex, { foods }] of steps.entries()) {
    for (const [foodIndex, food] of foods.entries()) {
      const name = foldName(food.name);
      if (name === '') continue;
      const formerName = latestNames.get(food.id);
      if (formerName && !seenNames.has(name))
        found.push({ stepIndex, foodIndex, food, formerName });
      seenNames.add(name);
      latestNames.set(food.id, food.name);
    }
  }
  return found;
}

/** Gives foods of one name one id. A saved food's id comes first. */
export function withSharedFoodIds<Values extends TypedStep>(
  steps: Values[],
  savedSteps: Step[],
): Values[] {
  const idsByName = new Map(knownFoods(savedSteps).map(({ id, name }) => [foldName(name), id]));
  const renamed = renamings(steps, savedSteps);

  function idForNewName(food: FoodValues): string {
    const renaming = renamed.find((it) => it.food === food);
    if (!renaming) return food.id;
    const formerId = idsByName.get(foldName(renaming.formerName));
    return formerId && food.renameAnswer === 'same' ? formerId : nanoid();
  }

  return steps.map((step) => {
    const foods = step.foods.map((food) => {
      const name = foldName(food.name);
      const id = idsByName.get(name) ?? idForNewName(food);
      idsByName.set(name, id);
      return { ...food, id };
    });
    return hasDistinctIds(foods) ? { ...step, foods } : step;
  });
}
