import { z } from 'zod';
import {
  MEASURE_UNIT_LABELS,
  formatNumber,
  formatQuantity,
  fromMg,
  parseAmount,
  quantityMeasureOf,
  quantityToMg,
  toMg,
  unitFor,
  usesFractions,
  type DecimalMark,
  type DoseUnit,
  type FoodAmount,
} from '../../amounts';
import {
  dosedFoodSchema,
  noteSchema,
  refuse,
  type QuantityMeasure,
  type Refusal,
  type StepFood,
} from '../../model';

/** One food's field. It keeps its own unit, so a change of plan can't alter its meaning. */
export type AmountField = { food: StepFood; text: string; prefilledText: string } & (
  { kind: 'protein'; unit: DoseUnit } | { kind: 'quantity'; unit: string; measure: QuantityMeasure }
);

export interface DoseFormValues {
  amounts: AmountField[];
  /** Null until a time is picked. */
  givenAt: Date | null;
  note: string;
}
export type DoseFormResult = Omit<DoseFormValues, 'amounts'> & { amounts: FoodAmount[] };

/** Filled in with the amount: in the unit of its measure if it has a quantity, or else as protein. */
export function amountField({ food, mg, quantity }: FoodAmount, mark: DecimalMark): AmountField {
  const measure = quantityMeasureOf(food);
  if (measure && quantity !== null) {
    const text = formatQuantity(quantity, measure.unit, mark);
    const unit = MEASURE_UNIT_LABELS[measure.unit];
    return { kind: 'quantity', food, text, prefilledText: text, unit, measure };
  }
  const unit = unitFor(mg > 0 ? mg : food.plannedMg);
  const text = formatNumber(fromMg(mg, unit), mark);
  return { kind: 'protein', food, text, prefilledText: text, unit };
}

export function isEdited(field: AmountField): boolean {
  return field.text !== field.prefilledText;
}

function amountOf(field: AmountField, value: number): FoodAmount {
  const { food } = field;
  if (field.kind === 'protein') return { food, mg: toMg(value, field.unit), quantity: null };
  return { food, mg: quantityToMg(value, field.measure, food.plannedMg), quantity: value };
}

export function readAmountField(
  field: AmountField,
  options: { decimalMark: DecimalMark; allowZero: boolean },
): { ok: true; amount: FoodAmount } | Refusal {
  const allowFractions = field.kind === 'quantity' && usesFractions(field.measure.unit);
  const typed = parseAmount(field.text, { ...options, unit: field.unit, allowFractions });
  if (!typed.ok) return typed;

  const amount = amountOf(field, typed.value);
  const problem = dosedFoodSchema.shape.takenMg.safeParse(amount.mg).error?.issues[0];
  return problem ? refuse(problem.message) : { ok: true, amount };
}

/** Reads the fields as amounts. Among several foods, 0 leaves one out. */
export function amountFieldsSchema(
  decimalMark: DecimalMark,
): z.ZodType<FoodAmount[], AmountField[]> {
  return z.array(z.custom<AmountField>()).transform((fields, context) =>
    fields.map((field, index) => {
      const read = readAmountField(field, { decimalMark, allowZero: fields.length > 1 });
      if (read.ok) return read.amount;
      context.addIssue({ code: 'custom', path: [index, 'text'], message: read.message });
      return z.NEVER;
    }),
  );
}

export function doseFormSchema(mark: DecimalMark): z.ZodType<DoseFormResult, DoseFormValues> {
  return z.object({
    amounts: amountFieldsSchema(mark),
    givenAt: z.date().nullable(),
    note: noteSchema,
  });
}

/** Whether a text means the same amount of the same food in both fields. */
function readsAlike(a: AmountField, b: AmountField): boolean {
  return a.food.id === b.food.id && a.unit === b.unit && amountOf(a, 1).mg === amountOf(b, 1).mg;
}

/**
 * The fields for those amounts, which change with an answer, an order or another time. An amount
 * that the user typed stays, as long as it still means the same.
 */
export function refillFields(
  fields: AmountField[],
  amounts: FoodAmount[],
  mark: DecimalMark,
): AmountField[] {
  const edited = fields.filter(isEdited);
  return amounts.map((amount) => {
    const field = amountField(amount, mark);
    return { ...field, text: edited.find((it) => readsAlike(it, field))?.text ?? field.text };
  });
}
