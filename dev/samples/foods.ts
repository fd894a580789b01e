import {
  DEFAULT_FOOD_ID,
  type FoodAmount,
  type MeasureUnit,
  type QuantityMeasure,
  type StepCopy,
  type StepFood,
} from '@smidgen/core';

/** As in `aMeasure(2, 'mL', 'mix B')`. */
export function aMeasure(
  quantity: number,
  unit: MeasureUnit,
  preparation = '',
  smallestQuantity = 0.1,
): QuantityMeasure {
  return { kind: 'quantity', quantity, unit, preparation, smallestQuantity };
}

/** Peanut, 20 mg by mouth, with no measure. */
export function aFood(facts: Partial<StepFood> = {}): StepFood {
  const base = { id: DEFAULT_FOOD_ID, name: 'Peanut', plannedMg: 20 };
  return { ...base, route: 'oral', measure: null, ...facts };
}

export const PEANUT_PUFFS = aFood({
  plannedMg: 240,
  measure: aMeasure(3, 'piece', 'peanut puffs', 0.5),
});

export const CASHEW_MILK = aFood({
  id: 'cashew',
  name: 'Cashew',
  plannedMg: 25,
  measure: aMeasure(1.5, 'mL', 'cashew milk'),
});

export const EGG_POWDER = aFood({
  id: 'egg',
  name: 'Egg',
  plannedMg: 400,
  measure: aMeasure(0.5, 'g', 'egg powder', 0.01),
});

/** A step of peanut alone, as an entry keeps it. */
export function aStepCopy(number: number | null = 4, food: Partial<StepFood> = {}): StepCopy {
  return { number, foods: [aFood(food)] };
}

/** Step 4 of `aThreeFoodProtocol`. */
export const THREE_FOOD_STEP: StepCopy = {
  number: 4,
  foods: [PEANUT_PUFFS, CASHEW_MILK, EGG_POWDER],
};

export const FIVE_FOOD_STEP: StepCopy = {
  number: 4,
  foods: [
    ...THREE_FOOD_STEP.foods,
    aFood({ id: 'milk', name: 'Milk', plannedMg: 330, measure: aMeasure(10, 'mL', 'whole milk') }),
    aFood({
      id: 'sesame',
      name: 'Sesame',
      plannedMg: 250,
      measure: aMeasure(0.5, 'tsp', 'tahini', 0.25),
    }),
  ],
};

/** An amount that was typed in mg. */
export function anAmount(mg: number, food = aFood()): FoodAmount {
  return { food, mg, quantity: null };
}
