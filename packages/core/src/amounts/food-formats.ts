import type { MeasureUnit, QuantityMeasure } from '../model';
import { listText } from '../text';
import { quantityMeasureOf, type FoodAmount } from './food-amount';
import { formatAmount, formatNumber, fromMg, unitFor, type DecimalMark } from './format-amount';
import { formatFraction } from './fractions';
import type { ReducedAmount } from './reduced-dose';

/** An amount in two parts, for large type and the smaller words after it. */
interface Figure {
  number: string;
  unit: string;
}

/** The one wording of amounts of food, for the phone, the portal and the exports. */
export interface FoodFormats {
  /** 2 mL, 1½ pieces. With no quantity, 20 mg */
  quantity: (amount: FoodAmount) => string;
  /** 2 mL of mix B, 3 peanut puffs. A text measure only at the full dose, and otherwise empty */
  measure: (amount: FoodAmount) => string;
  /** "2" and "mL of mix B". With no quantity, "20" and "mg protein" */
  figure: (amount: FoodAmount) => Figure;
  /** For a row among several foods: "0.5 g" and "egg powder", or "3" and "peanut puffs" */
  rowFigure: (amount: FoodAmount) => Figure;
  /** Peanut · 20 mg protein */
  protein: (amount: FoodAmount) => string;
  /** Peanut 20 mg. Or: Peanut 240 mg, Cashew 25 mg and no Egg */
  foods: (amounts: FoodAmount[]) => string;
  /** The same, but a lone food goes unnamed: 20 mg */
  dose: (amounts: FoodAmount[]) => string;
  /** Reduce to 10 mg */
  reduction: (amounts: ReducedAmount[]) => string;
  /** What to measure for a reduced dose, or that it can't be. Empty with no quantity measure */
  reducedMeasure: (amount: ReducedAmount) => string;
}

export const MEASURE_UNIT_LABELS: Record<MeasureUnit, string> = {
  mL: 'mL',
  g: 'g',
  mg_powder: 'mg of powder',
  tsp: 'tsp',
  drop: 'drops',
  piece: 'pieces',
};

export function usesFractions(unit: MeasureUnit): boolean {
  return unit === 'piece' || unit === 'tsp';
}

/** The number alone: 1½ of pieces and teaspoons, and 1.5 of the rest. */
export function formatQuantity(quantity: number, unit: MeasureUnit, mark: DecimalMark): string {
  const fraction = usesFractions(unit) ? formatFraction(quantity) : null;
  return fraction ?? formatNumber(quantity, mark);
}

const isSingular = (quantity: number): boolean => quantity > 0 && quantity <= 1;

function unitWords(quantity: number, unit: MeasureUnit): string {
  const label = MEASURE_UNIT_LABELS[unit];
  return isSingular(quantity) ? label.replace(/s$/, '') : label;
}

/** What follows the number, as "mL of mix B". */
function measureWords(quantity: number, measure: QuantityMeasure): string {
  const { unit, preparation } = measure;
  if (preparation === '') return unitWords(quantity, unit);
  if (unit === 'mg_powder') return `mg of ${preparation}`;
  if (unit !== 'piece') return `${unitWords(quantity, unit)} of ${preparation}`;

  // The clinic's words fit its own quantity: "3 peanut puffs" must not become "1 peanut puffs".
  const agrees = isSingular(quantity) === isSingular(measure.quantity);
  return agrees ? preparation : `${unitWords(quantity, unit)} (${preparation})`;
}

export function createFoodFormats(mark: DecimalMark): FoodFormats {
  function quantity({ food, mg, quantity: count }: FoodAmount): string {
    const unit = quantityMeasureOf(food)?.unit;
    if (!unit || count === null) return formatAmount(mg, mark);
    return `${formatQuantity(count, unit, mark)}\u00a0${unitWords(count, unit)}`;
  }

  function figure({ food, mg, quantity: count }: FoodAmount): Figure {
    const measured = quantityMeasureOf(food);
    if (measured && count !== null) {
      const number = formatQuantity(count, measured.unit, mark);
      return { number, unit: measureWords(count, measured) };
    }
    const unit = unitFor(mg);
    return { number: formatNumber(fromMg(mg, unit), mark), unit: `${unit} protein` };
  }

  function rowFigure(amount: FoodAmount): Figure {
    const measured = quantityMeasureOf(amount.food);
    if (!measured || amount.quantity === null) return { number: quantity(amount), unit: 'protein' };
    const hasSymbol = ['mL', 'g', 'tsp'].includes(measured.unit);
    return hasSymbol ? { number: quantity(amount), unit: measured.preparation } : figure(amount);
  }

  function measure(amount: FoodAmount): string {
    const { food, mg } = amount;
    if (food.measure?.kind === 'text') return mg === food.plannedMg ? food.measure.text : '';
    if (amount.quantity === null) return '';
    const { number, unit } = figure(amount);
    return `${number}\u00a0${unit}`;
  }

  function foods(amounts: FoodAmount[]): string {
    // In a list, an amount that began a line would be read with the next food.
    const space = amounts.length > 1 ? '\u00a0' : ' ';
    const given = amounts.filter(({ mg }) => mg > 0);
    const leftOut = amounts.filter(({ mg }) => mg === 0);
    // Last, since "no Milk and Egg 5 mg" would read as neither.
    return listText([
      ...given.map(({ food, mg }) => `${food.name}${space}${formatAmount(mg, mark)}`),
      ...leftOut.map(({ food }) => `no${space}${food.name}`),
    ]);
  }

  function dose(amounts: FoodAmount[]): string {
    if (amounts.length > 1) return foods(amounts);
    return listText(amounts.map(({ mg }) => formatAmount(mg, mark)));
  }

  function reducedMeasure(amount: ReducedAmount): string {
    switch (amount.measuring) {
      case 'exact':
        return measure(amount);
      case 'rounded_down':
        return `${measure(amount)}, rounded down`;
      case 'too_small':
        return `${foods([amount])} can’t be measured this way: call the clinic, or skip today`;
      case 'mg_only':
        return '';
    }
  }

  return {
    quantity,
    measure,
    figure,
    rowFigure,
    protein: ({ food, mg }) => `${food.name} · ${formatAmount(mg, mark)} protein`,
    foods,
    dose,
    reduction: (amounts) => `Reduce to ${dose(amounts.map((it) => ({ ...it, mg: it.targetMg })))}`,
    reducedMeasure,
  };
}
