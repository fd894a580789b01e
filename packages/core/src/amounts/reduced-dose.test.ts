import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reducedDoseMg } from './reduced-dose';

test.each([
  [20, 50, 10],
  [3, 25, 2.3],
  [0.5, 30, 0.4],
  [1.1, 50, 0.6],
  [2.3, 50, 1.2],
])('%d mg less %d percent rounds half up to %d mg', (plannedMg, percent, expected) => {
  expect(reducedDoseMg(plannedMg, percent)).toBe(expected);
});

test.each([
  [0.08, 25, 0.06],
  [0.05, 50, 0.025],
  [0.0001, 99, 0.000001],
  [1, 1, 0.99],
  [1.386, 1, 1.37],
])(
  '%d mg less %d percent is too fine for tenths and gives %d mg',
  (plannedMg, percent, expected) => {
    expect(reducedDoseMg(plannedMg, percent)).toBe(expected);
  },
);

test.each([0, 100, -5, NaN])('a cut of %d percent is an error', (percent) => {
  expect(() => reducedDoseMg(20, percent)).toThrow('from 1 to 99 percent');
});

test('a reduced dose is always above zero and below the planned one', () => {
  const plannedMg = fc
    .tuple(fc.integer({ min: 1, max: 5000 }), fc.constantFrom(1, 10, 100, 1000, 10_000))
    .map(([digits, divisor]) => digits / divisor);

  fc.assert(
    fc.property(plannedMg, fc.integer({ min: 1, max: 99 }), (planned, percent) => {
      expect(reducedDoseMg(planned, percent)).toBeGreaterThan(0);
      expect(reducedDoseMg(planned, percent)).toBeLessThan(planned);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
