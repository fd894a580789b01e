import { expect, test } from 'vitest';
import { keepTogether } from './keep-together';

test.each([
  ['Give 2 mL for 3 days', ['Give', '2 mL', 'for', '3 days']],
  ['Tuesday, December 29', ['Tuesday,', 'December 29']],
  ['Tuesday 29 December', ['Tuesday', '29 December']],
  ['1 × 20 mg + 1 × 100 mg', ['1 × 20 mg', '+', '1 × 100 mg']],
  ['Maya · Severe', ['Maya ·', 'Severe']],
  ['3 good days', ['3', 'good', 'days']],
])('"%s" can break only into %j', (text, pieces) => {
  const unbroken = pieces.map((piece) => piece.replaceAll(' ', '\u00a0'));

  expect(keepTogether(text).split(' ')).toEqual(unbroken);
});
