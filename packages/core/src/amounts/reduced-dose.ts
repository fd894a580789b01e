import Big from 'big.js';
import type { StepFood } from '../model';
import { plannedAmount, quantityMeasureOf, quantityToMg, type FoodAmount } from './food-amount';

function lessPercent(value: number, percent: number): Big {
  return Big(100).minus(percent).times(value).times('0.01');
}

/** The planned dose less a percentage, rounded half up to 0.1 mg. Always 0 < reduced < planned. */
export function reducedDoseMg(plannedMg: number, reducePercent: number): number {
  if (!(plannedMg > 0)) throw new RangeError('The planned dose must be more than zero.');
  if (!(reducePercent >= 1 && reducePercent <= 99)) {
    throw new RangeError('The reduction must be from 1 to 99 percent.');
  }

  const exact = lessPercent(plannedMg, reducePercent);
  const rounded = exact.round(1, Big.roundHalfUp);

  // Tenths of a mg are too coarse for a tiny dose or a tiny cut: they give none of it, or all.
  if (exact.lt('0.1') || rounded.gte(plannedMg)) return exact.prec(3, Big.roundDown).toNumber();
  return rounded.toNumber();
}

/** Its `mg` and `quantity` are what the family gives. */
export interface ReducedAmount extends FoodAmount {
  percentOfDose: number;
  /** By the formula, as in "Reduce to 12.5 mg". */
  targetMg: number;
  /** There is no quantity where it is `too_small` to measure, or the food is known in `mg_only`. */
  measuring: 'exact' | 'rounded_down' | 'too_small' | 'mg_only';
}

/** Scales the food's measure too, and rounds it down to what can be measured. */
export function reducedAmount(food: StepFood, reducePercent: number): ReducedAmount {
  const targetMg = reducedDoseMg(food.plannedMg, reducePercent);
  const inMg = { food, percentOfDose: 100 - reducePercent, targetMg, mg: targetMg, quantity: null };
  const measure = quantityMeasureOf(food);
  if (!measure) return { ...inMg, measuring: 'mg_only' };

  const exact = lessPercent(measure.quantity, reducePercent);
  const quantity = exact.minus(exact.mod(measure.smallestQuantity)).toNumber();
  if (quantity === 0) return { ...inMg, measuring: 'too_small' };

  const mg = quantityToMg(quantity, measure, food.plannedMg);
  return { ...inMg, mg, quantity, measuring: exact.eq(quantity) ? 'exact' : 'rounded_down' };
}

/** A share of the planned dose, up to all of it. */
export function amountAt(food: StepFood, percentOfDose: number): FoodAmount {
  return percentOfDose === 100 ? plannedAmount(food) : reducedAmount(food, 100 - percentOfDose);
}
