import type { DecimalMark } from './format-amount';

export interface AmountOptions {
  /** The unit that the field shows, and that the value comes back in. The default is mg. */
  unit?: string;
  decimalMark?: DecimalMark;
}

export type ParsedAmount = { ok: true; value: number } | { ok: false; message: string };

const UNIT_SPELLINGS = new Map([
  ['µg', 'mcg'],
  ['μg', 'mcg'],
  ['ug', 'mcg'],
]);

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_DIGITS = 12;

const failure = (message: string): ParsedAmount => ({ ok: false, message });

function sameUnit(typed: string, unit: string): boolean {
  const singular = typed.toLowerCase().replace(/s$/, '');
  return (UNIT_SPELLINGS.get(singular) ?? singular) === unit.toLowerCase();
}

/** Reads an amount as people type it, and never guesses where it could mean two things. */
export function parseAmount(text: string, options: AmountOptions = {}): ParsedAmount {
  const { unit = 'mg', decimalMark = '.' } = options;
  const typed = text.trim();
  if (typed === '') return failure(`Enter an amount in ${unit}.`);

  const typedUnit = /[a-zµμ]+$/i.exec(typed)?.[0] ?? '';
  const figure = typed.slice(0, typed.length - typedUnit.length).trim();

  if (/^[-−–]/.test(figure)) return failure('The amount can’t be negative.');
  if (!PLAIN.test(figure)) {
    return failure(`Use only digits and one decimal mark, like 1${decimalMark}5 or 1000.`);
  }
  if (typedUnit !== '' && !sameUnit(typedUnit, unit)) {
    return failure(`This field is in ${unit}, not ${typedUnit}.`);
  }

  const digits = figure.replace(/[.,]/, '');
  const value = Number(figure.replace(',', '.'));
  if (digits.length > MAX_DIGITS) return failure('That number has too many digits.');
  if (COULD_BE_THOUSANDS.test(figure) && !figure.includes(decimalMark)) {
    const asDecimal = String(value).replace('.', decimalMark);
    return failure(`Is that ${asDecimal} or ${digits}? Type the one that you mean.`);
  }
  if (value === 0) return failure('The amount must be more than zero.');

  return { ok: true, value };
}
