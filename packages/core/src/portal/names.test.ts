import { expect, test } from 'vitest';
import { foldName, isSameName } from './names';

test.each([
  ['Søren', 'soren'],
  ['Weiß', 'weiss'],
  ['Łucja Nguyễn', 'lucja nguyen'],
  ['  O’Neil,  Mary-Kate ', 'oneil mary kate'],
  ['李明', '李明'],
])('%s folds to %s', (name, folded) => {
  expect(foldName(name)).toBe(folded);
});

test('case, accents and word order are no difference between names', () => {
  expect(isSameName('Ortiz, José', 'jose ORTIZ')).toBe(true);
});

test.each(['Sam Ortiz', 'Samuel', 'Samantha Ortiz'])('%s differs from Samuel Ortiz', (name) => {
  expect(isSameName(name, 'Samuel Ortiz')).toBe(false);
});
