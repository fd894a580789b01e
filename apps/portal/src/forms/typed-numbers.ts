import {
  formatNumber,
  fromMg,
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

/** Anything but digits becomes NaN, which the rule that follows refuses in its own words. */
export const typedWholeNumber = z
  .string()
  .trim()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN));
