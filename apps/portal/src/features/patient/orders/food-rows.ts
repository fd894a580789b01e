import { isSameDose, type ClinicPlan, type StepFood } from '@smidgen/core';
import { chosenFoods, currentFoods, foodsOnStep, type FoodChoices } from './step-form';

/** A food follows the step, stays as it is now, or is given no more. */
type FoodChoice = 'follow' | 'keep' | 'drop';

interface FoodOption {
  value: FoodChoice;
  label: string;
}

interface FoodRow {
  id: string;
  name: string;
  from: StepFood | undefined;
  to: StepFood | undefined;
  choice: FoodChoice;
  options: FoodOption[];
}

const option = (value: FoodChoice, label: string): FoodOption => ({ value, label });

function optionsFor(current: StepFood | undefined, onStep: StepFood | undefined): FoodOption[] {
  if (!current) return [option('follow', 'Add'), option('keep', 'Not now')];
  if (!onStep) return [option('keep', 'Keep'), option('follow', 'Drop')];
  if (isSameDose({ foods: [current] }, { foods: [onStep] })) {
    return [option('follow', 'Keep'), option('drop', 'Drop')];
  }
  return [option('follow', 'Move'), option('keep', 'Keep'), option('drop', 'Drop')];
}

function choiceOf({ keptFoodIds, droppedFoodIds }: FoodChoices, foodId: string): FoodChoice {
  if (keptFoodIds.includes(foodId)) return 'keep';
  return droppedFoodIds.includes(foodId) ? 'drop' : 'follow';
}

/** A row for each food that the patient has now, that the step has, or that staff added. */
export function foodRows(plan: ClinicPlan, stepId: string, choices: FoodChoices): FoodRow[] {
  const current = currentFoods(plan);
  const onStep = foodsOnStep(plan, stepId);
  const chosen = chosenFoods(plan, { stepId, ...choices });
  const names = new Map([...current, ...onStep, ...chosen].map(({ id, name }) => [id, name]));

  return [...names].map(([id, name]) => {
    const isThisFood = (food: StepFood): boolean => food.id === id;
    const from = current.find(isThisFood);
    const options = optionsFor(from, onStep.find(isThisFood));
    return { id, name, from, to: chosen.find(isThisFood), choice: choiceOf(choices, id), options };
  });
}

/** Any other choice for a food that staff added takes it off again. */
export function withFoodChoice(
  { keptFoodIds, droppedFoodIds, addedLadders }: FoodChoices,
  foodId: string,
  choice: FoodChoice,
): FoodChoices {
  function listedIf(isListed: boolean, foodIds: string[]): string[] {
    const others = foodIds.filter((id) => id !== foodId);
    return isListed ? [...others, foodId] : others;
  }
  return {
    keptFoodIds: listedIf(choice === 'keep', keptFoodIds),
    droppedFoodIds: listedIf(choice === 'drop', droppedFoodIds),
    addedLadders: addedLadders.filter(([first]) => first?.id !== foodId),
  };
}

export function withAddedFood(choices: FoodChoices, ladder: StepFood[]): FoodChoices {
  const others = withFoodChoice(choices, ladder[0]?.id ?? '', 'follow');
  return { ...others, addedLadders: [...others.addedLadders, ladder] };
}
