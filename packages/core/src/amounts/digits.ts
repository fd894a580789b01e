const DIGIT = /\p{Nd}/u;
const EVERY_DIGIT = /\p{Nd}/gu;

/** Unicode lists each script's digits in a run from 0 to 9. Some runs follow one another. */
function digitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let digitsBefore = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - digitsBefore - 1))) digitsBefore += 1;
  return digitsBefore % 10;
}

/** Writes a keyboard's own digits, such as ١٠ or １０, as 10. Every number field reads through it. */
export function asciiDigits(text: string): string {
  return text.replace(EVERY_DIGIT, (digit) => String(digitValue(digit)));
}
