import Big from 'big.js';
import type { DosedFood, QuantityMeasure, StepFood } from '../model';

/** So much of one food: planned, advised or given. */
export interface FoodAmount {
  food: StepFood;
  /** Of protein. Zero for a food that was left out. */
  mg: number;
  /** The same amount in the unit of the food's measure. Null where it is known only in mg. */
  quantity: number | null;
}

/** Null for a food with no measure, or with one in free text. */
export function quantityMeasureOf({ measure }: StepFood): QuantityMeasure | null {
  return measure?.kind === 'quantity' ? measure : null;
}

/** Empty for a food with no measure in free text. */
export function textMeasureOf({ measure }: StepFood): string {
  return measure?.kind === 'text' ? measure.text : '';
}

export function plannedAmount(food: StepFood): FoodAmount {
  return { food, mg: food.plannedMg, quantity: quantityMeasureOf(food)?.quantity ?? null };
}

/** The full dose of a step, or of the step that a dose was given on. */
export function plannedAmounts({ foods }: { foods: StepFood[] }): FoodAmount[] {
  return foods.map(plannedAmount);
}

export function plannedMgOf({ foods }: { foods: StepFood[] }): number[] {
  return foods.map(({ plannedMg }) => plannedMg);
}

/** An entry keeps its advice in mg alone. */
export function advisedAmounts({ foods }: { foods: DosedFood[] }): FoodAmount[] {
  return foods.map((food) => ({ food, mg: food.advisedMg, quantity: null }));
}

export function takenAmounts({ foods }: { foods: DosedFood[] }): FoodAmount[] {
  return foods.map((food) => ({ food, mg: food.takenMg, quantity: food.takenQuantity }));
}

const SIGNIFICANT_DIGITS = 3;

function decimalsOf(value: number): number {
  return Big(value).toFixed().split('.')[1]?.length ?? 0;
}

/**
 * Scales the clinic's own pair of figures. The result is rounded to 0.1 mg, or finer where it
 * takes that to keep three digits, or all the digits of the planned dose.
 */
export function quantityToMg(
  quantity: number,
  measure: QuantityMeasure,
  plannedMg: number,
): number {
  const exact = Big(plannedMg).times(quantity).div(measure.quantity);
  const decimals = Math.max(1, SIGNIFICANT_DIGITS - 1 - exact.e, decimalsOf(plannedMg));
  return exact.round(decimals, Big.roundHalfUp).toNumber();
}
