const SIGNS = new Map([
  ['1/2', '½'],
  ['1/3', '⅓'],
  ['2/3', '⅔'],
  ['1/4', '¼'],
  ['3/4', '¾'],
  ['1/8', '⅛'],
  ['3/8', '⅜'],
  ['5/8', '⅝'],
  ['7/8', '⅞'],
]);

/** The parts that pieces are cut into, and that measuring spoons come in. */
const DENOMINATORS = [1, 2, 3, 4, 8, 16, 32, 64];

/** A third is stored as 0.333333. */
const TOLERANCE = 0.000002;

/** Writes 1½ as 1 1/2. */
export function spellFractions(text: string): string {
  let spelled = text;
  for (const [fraction, sign] of SIGNS) spelled = spelled.replace(sign, ` ${fraction}`);
  return spelled;
}

/** As 1½ or 1/16. Null for a value that is no everyday fraction. */
export function formatFraction(value: number): string | null {
  const denominator = DENOMINATORS.find(
    (candidate) => Math.abs(Math.round(value * candidate) / candidate / value - 1) < TOLERANCE,
  );
  if (denominator === undefined) return null;

  const parts = Math.round(value * denominator);
  if (denominator === 1) return String(parts);

  const whole = Math.floor(parts / denominator);
  const fraction = `${parts % denominator}/${denominator}`;
  const sign = SIGNS.get(fraction);
  if (whole === 0) return sign ?? fraction;
  return sign ? `${whole}${sign}` : `${whole}\u00a0${fraction}`;
}
