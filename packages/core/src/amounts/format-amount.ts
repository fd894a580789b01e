import Big from 'big.js';

export type DecimalMark = '.' | ',';
export type DoseUnit = 'mg' | 'mcg';

/** Amounts under 0.1 mg show as mcg, where a lost zero is easier to see. */
export function unitFor(mg: number): DoseUnit {
  return mg > 0 && mg < 0.1 ? 'mcg' : 'mg';
}

export function toMg(value: number, unit: DoseUnit): number {
  return unit === 'mcg' ? Big(value).times('0.001').toNumber() : value;
}

export function fromMg(mg: number, unit: DoseUnit): number {
  return unit === 'mcg' ? Big(mg).times(1000).toNumber() : mg;
}

/** Every digit, with no exponent and no thousands mark that could pass for a decimal one. */
export function formatNumber(value: number, decimalMark: DecimalMark = '.'): string {
  return Big(value).toFixed().replace('.', decimalMark);
}

/** The space does not break, so the number and its unit stay on one line. */
export function formatAmount(mg: number, decimalMark: DecimalMark = '.'): string {
  const unit = unitFor(mg);
  return `${formatNumber(fromMg(mg, unit), decimalMark)}\u00a0${unit}`;
}
