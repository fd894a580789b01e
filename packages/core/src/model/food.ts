import { z } from 'zod';
import { amountMgSchema, hasDistinctIds, idSchema, optionalText, requiredText } from './fields';
import { LIMITS, TOO_MANY } from './limits';

const DOSE_ROUTES = ['oral', 'sublingual'] as const;
export type DoseRoute = (typeof DOSE_ROUTES)[number];

export const MEASURE_UNITS = ['mL', 'g', 'mg_powder', 'tsp', 'drop', 'piece'] as const;
export type MeasureUnit = (typeof MEASURE_UNITS)[number];

const quantitySchema = z
  .number('Enter a quantity.')
  .positive('The quantity must be more than zero.')
  .max(LIMITS.maxQuantity, `The quantity can be at most ${LIMITS.maxQuantity}.`);

/** How much of a preparation holds the planned mg of protein, by the clinic's own figures. */
export const quantityMeasureSchema = z.object({
  kind: z.literal('quantity'),
  quantity: quantitySchema,
  unit: z.enum(MEASURE_UNITS),
  /** What is measured, such as "mix B". */
  preparation: optionalText(LIMITS.nameCharacters),
  /** A reduced quantity is rounded down to a multiple of this. */
  smallestQuantity: quantitySchema,
});
export type QuantityMeasure = z.infer<typeof quantityMeasureSchema>;

/** Free text, such as "3 × 1 mg capsules". It is never converted. */
export const textMeasureSchema = z.object({
  kind: z.literal('text'),
  text: requiredText(LIMITS.sentenceCharacters, 'Say what the family measures.'),
});

const measureSchema = z.discriminatedUnion('kind', [quantityMeasureSchema, textMeasureSchema]);
export type Measure = z.infer<typeof measureSchema>;

/** The id of the standard protocol's food, and of every food that was stored in format 1. */
export const DEFAULT_FOOD_ID = 'food-1';

export const stepFoodSchema = z.object({
  /** The same for one allergen on every step, whatever it is called or served as there. */
  id: idSchema,
  name: requiredText(LIMITS.nameCharacters, 'Enter the food.'),
  plannedMg: amountMgSchema,
  route: z.enum(DOSE_ROUTES),
  measure: measureSchema.nullable(),
});
export type StepFood = z.infer<typeof stepFoodSchema>;

export const dosedFoodSchema = stepFoodSchema.extend({
  /** The planned amount, or less where a rule or an order reduced it. */
  advisedMg: amountMgSchema,
  /** Zero for a food that was left out. */
  takenMg: z.union([z.literal(0), amountMgSchema], 'Enter an amount.'),
  /** In the measure's unit. Null where the amount was entered in mg. */
  takenQuantity: z.union([z.literal(0), quantitySchema], 'Enter a quantity.').nullable(),
});
export type DosedFood = z.infer<typeof dosedFoodSchema>;

/** The foods that are given together, as one dose. */
export function foodList<Food extends z.ZodType<{ id: string }>>(food: Food): z.ZodArray<Food> {
  return z
    .array(food)
    .min(1, 'Add at least one food.')
    .max(LIMITS.foodsPerStep, TOO_MANY.foods)
    .refine(hasDistinctIds, 'A food is listed twice.');
}

export const dosedFoodsSchema = foodList(dosedFoodSchema).refine(
  (foods) => foods.some(({ takenMg }) => takenMg > 0),
  'The amount must be more than zero.',
);
