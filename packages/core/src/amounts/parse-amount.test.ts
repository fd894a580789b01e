import { expect, test } from 'vitest';
import { parseAmount } from './parse-amount';

test.each([
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  ['0,025', 0.025],
  ['.5', 0.5],
  ['5.', 5],
  ['1.386', 1.386],
  ['10 mg', 10],
  ['10MG', 10],
  ['10\u00a0mg', 10],
])('"%s" reads as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'Enter an amount in mg.'],
  ['0', 'more than zero'],
  ['0,00', 'more than zero'],
  ['-2', 'can’t be negative'],
  ['1e3', 'only digits and one decimal mark'],
  ['1/2', 'only digits and one decimal mark'],
  ['1 5', 'only digits and one decimal mark'],
  ['1.2.3', 'only digits and one decimal mark'],
  ['ten', 'only digits and one decimal mark'],
  ['10 mL', 'This field is in mg, not mL.'],
  ['25 mcg', 'This field is in mg, not mcg.'],
  ['1,000', 'Is that 1 or 1000?'],
  ['1,386', 'Is that 1.386 or 1386?'],
  ['9'.repeat(400), 'too many digits'],
])('"%s" is refused with its cause', (text, cause) => {
  expect(parseAmount(text)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});

test('"1,000" is 1 where the decimal mark is the comma', () => {
  expect(parseAmount('1,000', { decimalMark: ',' })).toEqual({ ok: true, value: 1 });
});

test('"1.000" is ambiguous where the decimal mark is the comma', () => {
  expect(parseAmount('1.000', { decimalMark: ',' }).message).toContain('Is that 1 or 1000?');
});

test.each(['25 mcg', '25µg', '25 ug'])('a mcg field accepts "%s"', (text) => {
  expect(parseAmount(text, { unit: 'mcg' })).toEqual({ ok: true, value: 25 });
});

test.each([
  ['١٠', 10],
  ['١٢٫٥', 12.5],
  ['١٫٣٨٦', 1.386],
  ['۲۰', 20],
  ['१०', 10],
  ['๙', 9],
  ['１０', 10],
  ['１．５', 1.5],
  ['𝟡𝟢', 90],
])('a keyboard’s own "%s" reads as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ ok: true, value });
});

const IN_PIECES = { unit: 'pieces', allowFractions: true };

test.each([
  ['1½', 1.5],
  ['1 ½', 1.5],
  ['1 1/2', 1.5],
  ['1-1/2 pieces', 1.5],
  ['¾ piece', 0.75],
  ['1/64', 0.015625],
  ['１／２', 0.5],
  ['1,5', 1.5],
])('"%s" is %d pieces', (text, value) => {
  expect(parseAmount(text, IN_PIECES)).toEqual({ ok: true, value });
});

test.each(['11/2', '1/0', '1.5/2', '½½'])('the fraction "%s" is refused', (text) => {
  expect(parseAmount(text, IN_PIECES).message).toContain('like 1 1/2');
});
