const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*';

const UNBREAKABLE_PHRASES = [
  '\\d (mg|mcg|g|mL|tsp|drops?|puffs?|doses?|minutes?|hours?|days?)\\b',
  '([Ss]tep|vial) (?=\\d)',
  // A letter that names a mixture, as in "mix B".
  '[a-z] (?=[A-HJ-Z]\\b)',
  'Dr\\. ',
  `${MONTH} (?=\\d\\d?\\b)`,
  `\\d (?=${MONTH})`,
  '\\b\\d of (?=\\d\\b)',
  ' × ',
  ' ·',
];
const UNBREAKABLE = new RegExp(UNBREAKABLE_PHRASES.join('|'), 'g');

/** Stops a line from breaking inside an amount, a date or a short name, also in words that someone typed. */
export function keepTogether(text: string): string {
  return text.replace(UNBREAKABLE, (phrase) => phrase.replaceAll(' ', '\u00a0'));
}
