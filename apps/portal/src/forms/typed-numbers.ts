import {
  asciiDigits,
  formatNumber,
  fromMg,
  lowerDoseStageSchema,
  parseAmount,
  toMg,
  unitFor,
  type DecimalMark,
  type DoseUnit,
} from '@smidgen/core';
import { z } from 'zod';

export interface TypedDose {
  text: string;
  unit: DoseUnit;
}

export function typedDoseOf(mg: number, decimalMark: DecimalMark): TypedDose {
  const unit = unitFor(mg);
  return { text: formatNumber(fromMg(mg, unit), decimalMark), unit };
}

/** Reads a typed dose as mg. */
export function typedDose(decimalMark: DecimalMark): z.ZodType<number, TypedDose> {
  return z.custom<TypedDose>().transform(({ text, unit }, context) => {
    const amount = parseAmount(text, { unit, decimalMark });
    if (amount.ok) return toMg(amount.value, unit);
    context.addIssue(amount.message);
    return z.NEVER;
  });
}

/** Reads "14", "14 d" or "14 days". All else becomes NaN, which the field's own rule refuses. */
export function typedWholeNumber(unit: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const [, digits, typedUnit = ''] = /^(\d+)\s*([a-z%]*)$/i.exec(asciiDigits(text).trim()) ?? [];
    if (unit.startsWith(typedUnit.toLowerCase())) return Number(digits);

    context.addIssue(`Enter only the number, in ${unit}.`);
    return z.NEVER;
  });
}

/** One stage of a lower dose, in an order or in a restart rule. */
export const typedStageSchema = z.object({
  percentOfDose: typedWholeNumber('%').pipe(lowerDoseStageSchema.shape.percentOfDose),
  doseCount: typedWholeNumber('doses').pipe(lowerDoseStageSchema.shape.doseCount),
});
