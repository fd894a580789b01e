import Big from 'big.js';
import { formatNumber, parseAmount, type DecimalMark, type ParsedAmount } from '../amounts';
import { patientSchema } from '../model';

export const WEIGHT_UNITS = ['lb', 'kg'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_IN: Record<WeightUnit, string> = { lb: '0.45359237', kg: '1' };

const RANGES: Record<WeightUnit, string> = { lb: '5 to 660 lb', kg: '2 to 300 kg' };

const TYPED_UNITS: Record<WeightUnit, RegExp> = {
  lb: /(lb|pound)s?\.?$/i,
  kg: /(kg|kilo|kilogram)s?\.?$/i,
};

/** The United States with its territories, Liberia and Myanmar. */
const POUND_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'LR', 'MM'];

export function weightUnitFor(region: string | null): WeightUnit {
  return region !== null && POUND_REGIONS.includes(region) ? 'lb' : 'kg';
}

/** To the gram, so that a weight in pounds reads back as it was typed. */
function weightToKg(weight: number, unit: WeightUnit): number {
  return Big(weight).times(KG_IN[unit]).round(3).toNumber();
}

export function weightFromKg(weightKg: number, unit: WeightUnit): number {
  return Big(weightKg).div(KG_IN[unit]).round(1).toNumber();
}

/** 12.7 kg (28 lb). Medicines are dosed by the first, and many parents know only the second. */
export function weightText(weightKg: number, decimalMark: DecimalMark): string {
  const inUnit = (unit: WeightUnit): string =>
    `${formatNumber(weightFromKg(weightKg, unit), decimalMark)}\u00a0${unit}`;
  return `${inUnit('kg')} (${inUnit('lb')})`;
}

/** Returns kg. A unit typed after the number wins over the one that the field shows. */
export function parseWeight(
  text: string,
  fieldUnit: WeightUnit,
  decimalMark: DecimalMark,
): ParsedAmount {
  const unit = WEIGHT_UNITS.find((typed) => TYPED_UNITS[typed].test(text)) ?? fieldUnit;
  const weight = parseAmount(text.replace(TYPED_UNITS[unit], ''), { unit, decimalMark });
  if (!weight.ok) return weight;

  const weightKg = weightToKg(weight.value, unit);
  return patientSchema.shape.weightKg.safeParse(weightKg).success
    ? { ok: true, value: weightKg }
    : { ok: false, message: `Enter a weight from ${RANGES[unit]}.` };
}
