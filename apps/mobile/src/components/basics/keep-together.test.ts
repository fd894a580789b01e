import { expect, test } from 'vitest';
import { keepTogether } from './keep-together';

test.each([
  ['Give 2 mL for 3 days', ['Give', '2 mL', 'for', '3 days']],
  ['Tuesday, December 29', ['Tuesday,', 'December 29']],
  ['Tuesday 29 December', ['Tuesday', '29 December']],
  ['1 × 20 mg + 1 × 100 mg', ['1 × 20 mg', '+', '1 × 100 mg']],
  ['Maya · Severe', ['Maya ·', 'Severe']],
  ['1.2 mL of mix B', ['1.2 mL', 'of', 'mix B']],
  ['4 drops of vial 3', ['4 drops', 'of', 'vial 3']],
  ['Step 4, by Dr. Rao', ['Step 4,', 'by', 'Dr. Rao']],
  ['December 2026', ['December', '2026']],
  ['Lower dose 1 of 2', ['Lower', 'dose', '1 of 2']],
  ['3 good days', ['3', 'good', 'days']],
])('"%s" can break only into %j', (text, pieces) => {
  const unbroken = pieces.map((piece) => piece.replaceAll(' ', '\u00a0'));

  expect(keepTogether(text).split(' ')).toEqual(unbroken);
});
