import Big from 'big.js';

/** The planned dose less a percentage, rounded half up to 0.1 mg. Always 0 < reduced < planned. */
export function reducedDoseMg(plannedMg: number, reducePercent: number): number {
  if (!(plannedMg > 0)) throw new RangeError('The planned dose must be more than zero.');
  if (!(reducePercent >= 1 && reducePercent <= 99)) {
    throw new RangeError('The reduction must be from 1 to 99 percent.');
  }

  const exact = Big(100).minus(reducePercent).times(plannedMg).times('0.01');
  const rounded = exact.round(1, Big.roundHalfUp);

  // Tenths of a mg are too coarse for a tiny dose or a tiny cut: they give none of it, or all.
  if (exact.lt('0.1') || rounded.gte(plannedMg)) return exact.prec(3, Big.roundDown).toNumber();
  return rounded.toNumber();
}
