import {
  MEASURE_UNIT_LABELS,
  formatQuantity,
  parseAmount,
  plannedFoodSchema,
  quantityMeasureSchema,
  textMeasureSchema,
  usesFractions,
  type DecimalMark,
  type Measure,
  type MeasureUnit,
  type StepFood,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import { z } from 'zod';
import { typedDose, typedDoseOf, type TypedDose } from '../../../forms/typed-numbers';

/** It holds the fields of every kind of measure, so that switching the kind loses nothing. */
interface MeasureValues {
  unit: MeasureUnit | 'text' | 'none';
  quantity: string;
  preparation: string;
  smallestQuantity: string;
  text: string;
}

export type RenameAnswer = 'same' | 'different';

export interface FoodValues extends Omit<StepFood, 'plannedMg' | 'measure'> {
  plannedMg: TypedDose;
  measure: MeasureValues;
  /** Whether it is still the same allergen, once it has been given a new name. */
  renameAnswer?: RenameAnswer | null;
}

const NO_MEASURE: MeasureValues = {
  unit: 'none',
  quantity: '',
  preparation: '',
  smallestQuantity: '',
  text: '',
};

function measureFormSchema(decimalMark: DecimalMark): z.ZodType<Measure | null, MeasureValues> {
  const typed = z
    .custom<MeasureValues>()
    .transform(({ unit, ...values }, context): Measure | null => {
      if (unit === 'none') return null;
      if (unit === 'text') return { kind: 'text', text: values.text };

      const options = {
        unit: MEASURE_UNIT_LABELS[unit],
        decimalMark,
        allowFractions: usesFractions(unit),
      };
      function read(field: 'quantity' | 'smallestQuantity'): number {
        const amount = parseAmount(values[field], options);
        if (amount.ok) return amount.value;
        context.addIssue({ code: 'custom', message: amount.message, path: [field] });
        return z.NEVER;
      }

      const { preparation } = values;
      return {
        kind: 'quantity',
        quantity: read('quantity'),
        unit,
        preparation,
        smallestQuantity: read('smallestQuantity'),
      };
    });

  const measurable = quantityMeasureSchema.refine((it) => it.smallestQuantity <= it.quantity, {
    path: ['smallestQuantity'],
    error: 'That is more than the whole quantity.',
  });
  return typed.pipe(z.discriminatedUnion('kind', [measurable, textMeasureSchema]).nullable());
}

export function foodFormSchema(decimalMark: DecimalMark): z.ZodType<StepFood, FoodValues> {
  return plannedFoodSchema.extend({
    plannedMg: typedDose(decimalMark).pipe(plannedFoodSchema.shape.plannedMg),
    measure: measureFormSchema(decimalMark),
  });
}

function measureValues(measure: Measure | null, decimalMark: DecimalMark): MeasureValues {
  if (!measure) return NO_MEASURE;
  if (measure.kind === 'text') return { ...NO_MEASURE, unit: 'text', text: measure.text };

  const { quantity, unit, preparation, smallestQuantity } = measure;
  return {
    unit,
    quantity: formatQuantity(quantity, unit, decimalMark),
    preparation,
    smallestQuantity: formatQuantity(smallestQuantity, unit, decimalMark),
    text: '',
  };
}

export function foodValues(food: StepFood, decimalMark: DecimalMark): FoodValues {
  return {
    ...food,
    plannedMg: typedDoseOf(food.plannedMg, decimalMark),
    measure: measureValues(food.measure, decimalMark),
    renameAnswer: null,
  };
}

export function newFood(): FoodValues {
  return {
    id: nanoid(),
    name: '',
    plannedMg: { text: '', unit: 'mg' },
    route: 'oral',
    measure: NO_MEASURE,
    renameAnswer: null,
  };
}

/** The same food for another step, with every amount left to type. */
export function withoutAmounts(food: FoodValues): FoodValues {
  return {
    ...food,
    plannedMg: { ...food.plannedMg, text: '' },
    measure: { ...food.measure, quantity: '', text: '' },
  };
}
