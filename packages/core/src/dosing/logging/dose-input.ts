import Big from 'big.js';
import { quantityMeasureOf, quantityToMg, type FoodAmount } from '../../amounts';
import { dosedFoodsSchema, refuse, type Dose, type DosedFood, type Refusal } from '../../model';
import type { DoseAdvice } from '../advice/dose-advice';

export interface DoseInput {
  /** What was given of each food. */
  amounts: FoodAmount[];
  givenAt: Date;
  note: string;
  /** The user was asked about an unusual amount, and said that it is right. */
  isConfirmed: boolean;
}

export const PLAN_CHANGED = 'The plan has changed. Please look at it again.';

/** A misplaced decimal mark gives a tenth of the amount, or less. */
const FAR_BELOW_DIVISOR = 10;

type UnusualAmount = 'above' | 'far_below';

const UNUSUAL_MESSAGES: Record<UnusualAmount, string> = {
  above: 'That is more than the advised amount.',
  far_below: 'That is far less than the advised amount.',
};

/** Why the amounts need a confirmation. Null where they don't, as for a food that was left out. */
export function unusualAmount(given: FoodAmount[], advised: FoodAmount[]): UnusualAmount | null {
  const pairs = advised.flatMap(({ food, mg: advisedMg }) =>
    given.filter((it) => it.food.id === food.id).map(({ mg }) => ({ mg, advisedMg })),
  );
  if (pairs.some(({ mg, advisedMg }) => mg > advisedMg)) return 'above';
  const isFarBelow = pairs.some(
    ({ mg, advisedMg }) => mg > 0 && Big(mg).times(FAR_BELOW_DIVISOR).lte(advisedMg),
  );
  return isFarBelow ? 'far_below' : null;
}

/** Null where no amount was entered for this food, or it was entered in another measure. */
function dosedFood({ food, mg: advisedMg }: FoodAmount, given: FoodAmount[]): DosedFood | null {
  const taken = given.find((amount) => amount.food.id === food.id);
  if (!taken) return null;

  if (taken.quantity !== null) {
    const measure = quantityMeasureOf(food);
    if (!measure || quantityToMg(taken.quantity, measure, food.plannedMg) !== taken.mg) return null;
  }
  return { ...food, advisedMg, takenMg: taken.mg, takenQuantity: taken.quantity };
}

export function doseStatus(foods: DosedFood[]): Dose['status'] {
  if (foods.length > 1 && foods.some((food) => food.takenMg < food.advisedMg)) return 'partial';
  const isAnyBelow = foods.some((food) => food.takenMg < food.plannedMg);
  const isAnyAbove = foods.some((food) => food.takenMg > food.plannedMg);
  return isAnyBelow && !isAnyAbove ? 'reduced' : 'taken';
}

/** What the amounts make of a dose: reduced below the plan, and flagged above the advice. */
export function checkAmounts(
  { amounts, isConfirmed }: DoseInput,
  advice: Pick<DoseAdvice, 'amounts' | 'place'>,
): ({ ok: true } & Pick<Dose, 'foods' | 'status' | 'flags'>) | Refusal {
  const foods = advice.amounts.flatMap((advised) => dosedFood(advised, amounts) ?? []);
  if (foods.length < Math.max(advice.amounts.length, amounts.length)) return refuse(PLAN_CHANGED);

  const problem = dosedFoodsSchema.safeParse(foods).error?.issues[0];
  if (problem) return refuse(problem.message, 'amounts');

  const unusual = unusualAmount(amounts, advice.amounts);
  if (unusual && !isConfirmed) return refuse(UNUSUAL_MESSAGES[unusual], 'amounts');

  // At the clinic, the clinic chooses the amount.
  const isFlagged = unusual === 'above' && advice.place === 'home';
  return { ok: true, foods, status: doseStatus(foods), flags: isFlagged ? ['above_advised'] : [] };
}
