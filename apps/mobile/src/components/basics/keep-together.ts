const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*';

const UNBREAKABLE_PHRASES = [
  '\\d (mg|mcg|g|mL|minutes?|hours?|days?)\\b',
  `${MONTH} (?=\\d)`,
  `\\d (?=${MONTH})`,
  ' × ',
  ' ·',
];
const UNBREAKABLE = new RegExp(UNBREAKABLE_PHRASES.join('|'), 'g');

/** Stops a line from breaking inside an amount or a date, also in words that someone typed. */
export function keepTogether(text: string): string {
  return text.replace(UNBREAKABLE, (phrase) => phrase.replaceAll(' ', '\u00a0'));
}
