import {
  foldName,
  isEqual,
  plannedAmount,
  quantityMeasureOf,
  quantityToMg,
  type QuantityMeasure,
  type Step,
  type StepFood,
} from '@smidgen/core';
import { formats } from '../../../formats';
import { foodsIn } from '../ladders';

/** Clinics round their quantities, so ratios this close count as the same. */
const TOLERANCE = 0.05;

interface MeasuredFood {
  stepNumber: number;
  food: StepFood;
  measure: QuantityMeasure;
}

function measuredFoods(steps: Step[]): MeasuredFood[] {
  return steps.flatMap(({ foods }, index) =>
    foods.flatMap((food) => {
      const measure = quantityMeasureOf(food);
      return measure ? { stepNumber: index + 1, food, measure } : [];
    }),
  );
}

function isSamePreparation(a: MeasuredFood, b: MeasuredFood): boolean {
  const isSameName = foldName(a.measure.preparation) === foldName(b.measure.preparation);
  return a.food.id === b.food.id && a.measure.unit === b.measure.unit && isSameName;
}

function hasSameRatio(a: MeasuredFood, b: MeasuredFood): boolean {
  const mgPerUnit = ({ food, measure }: MeasuredFood): number => food.plannedMg / measure.quantity;
  return Math.abs(mgPerUnit(a) / mgPerUnit(b) - 1) <= TOLERANCE;
}

/** The one that most of the others agree with. Of several, the first. */
function mostTypical(group: MeasuredFood[]): MeasuredFood | undefined {
  const votes = group.map((one) => group.filter((other) => hasSameRatio(other, one)).length);
  return group[votes.indexOf(Math.max(...votes))];
}

/** Steps whose mg of protein for each unit differs from the rest of the same preparation. */
export function oddRatios(saved: Step[], edited: Step[]): string[] {
  const savedFoods = foodsIn(saved);
  const wasSaved = ({ food }: MeasuredFood): boolean => savedFoods.some((it) => isEqual(it, food));
  const all = measuredFoods(edited);

  return all.flatMap((one) => {
    const typical = mostTypical(all.filter((other) => isSamePreparation(one, other)));
    // A difference that is already saved was confirmed then.
    if (!typical || hasSameRatio(one, typical) || (wasSaved(one) && wasSaved(typical))) return [];

    const measure = formats.measure(plannedAmount(one.food));
    const expectedMg = quantityToMg(one.measure.quantity, typical.measure, typical.food.plannedMg);
    return `Step ${one.stepNumber} has ${measure} as ${formats.amount(one.food.plannedMg)}. By step ${typical.stepNumber}’s figures it would hold ${formats.amount(expectedMg)}.`;
  });
}
