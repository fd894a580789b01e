import { expect, test } from 'vitest';
import { formatAmount, toMg } from './format-amount';

test.each([
  [0.5, '0.5 mg'],
  [0.1, '0.1 mg'],
  [1.386, '1.386 mg'],
  [2000, '2000 mg'],
  [0.025, '25 mcg'],
  [0.057, '57 mcg'],
  [0.0001, '0.1 mcg'],
])('%d mg shows as %s, on one line', (mg, text) => {
  expect(formatAmount(mg)).toBe(text.replace(' ', '\u00a0'));
});

test('an amount takes the decimal mark of the locale', () => {
  expect(formatAmount(1.386, ',')).toBe('1,386\u00a0mg');
});

test('mcg become mg with no float error', () => {
  expect(toMg(4.1, 'mcg')).toBe(0.0041);
});
