import Big from 'big.js';
import { asciiDigits } from './digits';
import type { DecimalMark } from './format-amount';
import { spellFractions } from './fractions';

interface AmountOptions {
  /** The unit that the field shows, and that the value comes back in. The default is mg. */
  unit?: string;
  decimalMark?: DecimalMark;
  /** Also read 1½ and 1 1/2. */
  allowFractions?: boolean;
  allowZero?: boolean;
}

export type ParsedAmount = { ok: true; value: number } | { ok: false; message: string };

const UNIT_SPELLINGS = new Map([
  ['µg', 'mcg'],
  ['μg', 'mcg'],
  ['ug', 'mcg'],
  ['gram', 'g'],
  ['teaspoon', 'tsp'],
  ['mg of powder', 'mg'],
]);

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d{1,6})[\s-]+)?(\d{1,3})\s*\/\s*(\d{1,3})$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_DIGITS = 12;
/** Enough for 1/64. */
const FRACTION_DECIMALS = 6;

const failure = (message: string): ParsedAmount => ({ ok: false, message });

/** The digits and marks of any keyboard, as a US one has them. */
function asciiAmount(text: string, decimalMark: DecimalMark): string {
  return spellFractions(asciiDigits(text))
    .replace(/\u066b/g, decimalMark)
    .replace(/[．。]/g, '.')
    .replace(/[，\u060c]/g, ',')
    .replace(/[／⁄]/g, '/')
    .trim();
}

function unitKey(unit: string): string {
  const singular = unit.toLowerCase().replace(/s$/, '');
  return UNIT_SPELLINGS.get(singular) ?? singular;
}

function parseDecimal(figure: string, decimalMark: DecimalMark): ParsedAmount {
  if (!DECIMAL.test(figure)) {
    return failure(`Use only digits and one decimal mark, like 1${decimalMark}5 or 1000.`);
  }

  const digits = figure.replace(/[.,]/, '');
  const value = Number(figure.replace(',', '.'));
  if (digits.length > MAX_DIGITS) return failure('That number has too many digits.');
  if (COULD_BE_THOUSANDS.test(figure) && !figure.includes(decimalMark)) {
    const asDecimal = String(value).replace('.', decimalMark);
    return failure(`Is that ${asDecimal} or ${digits}? Type the one that you mean.`);
  }
  return { ok: true, value };
}

function parseFraction(figure: string): ParsedAmount {
  const [, whole = '0', numerator, denominator] = FRACTION.exec(figure) ?? [];
  // 11/2 is more likely 1 1/2 without its space than five and a half.
  if (!numerator || !denominator || Number(numerator) >= Number(denominator)) {
    return failure('Write a fraction like 1/2, or with a space, like 1 1/2.');
  }
  const value = Big(numerator).div(denominator).plus(whole).round(FRACTION_DECIMALS, Big.roundDown);
  return { ok: true, value: value.toNumber() };
}

/** Reads an amount as people type it, and never guesses where it could mean two things. */
export function parseAmount(text: string, options: AmountOptions = {}): ParsedAmount {
  const { unit = 'mg', decimalMark = '.', allowFractions = false, allowZero = false } = options;
  const typed = asciiAmount(text, decimalMark);
  if (typed === '') return failure(`Enter an amount in ${unit}.`);

  const typedUnit = /[a-zµμ]+$/i.exec(typed)?.[0] ?? '';
  const figure = typed.slice(0, typed.length - typedUnit.length).trim();
  if (/^[-−–]/.test(figure)) return failure('The amount can’t be negative.');

  const isFraction = allowFractions && figure.includes('/');
  const amount = isFraction ? parseFraction(figure) : parseDecimal(figure, decimalMark);
  if (!amount.ok) return amount;

  if (typedUnit !== '' && unitKey(typedUnit) !== unitKey(unit)) {
    return failure(`This field is in ${unit}, not ${typedUnit}.`);
  }
  if (amount.value === 0 && !allowZero) return failure('The amount must be more than zero.');
  return amount;
}
