import { aFood, aMeasure } from '@smidgen/dev/samples';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reducedAmount, reducedDoseMg } from './reduced-dose';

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

test.each([
  [20, aMeasure(2, 'mL', '', 0.1), { targetMg: 10, quantity: 1, mg: 10, measuring: 'exact' }],
  [
    25,
    aMeasure(1.5, 'mL', '', 0.05),
    { targetMg: 12.5, quantity: 0.75, mg: 12.5, measuring: 'exact' },
  ],
  [
    25,
    aMeasure(1.5, 'mL', '', 0.1),
    { targetMg: 12.5, quantity: 0.7, mg: 11.7, measuring: 'rounded_down' },
  ],
  [
    240,
    aMeasure(3, 'piece', '', 0.5),
    { targetMg: 120, quantity: 1.5, mg: 120, measuring: 'exact' },
  ],
  [
    80,
    aMeasure(1, 'piece', '', 1),
    { targetMg: 40, quantity: null, mg: 40, measuring: 'too_small' },
  ],
  [
    0.025,
    aMeasure(3, 'drop', '', 1),
    { targetMg: 0.0125, quantity: 1, mg: 0.00833, measuring: 'rounded_down' },
  ],
  [
    20,
    { kind: 'text', text: '2 mL' },
    { targetMg: 10, quantity: null, mg: 10, measuring: 'mg_only' },
  ],
])('half of %d mg, measured as %j, is %j', (plannedMg, measure, half) => {
  expect(reducedAmount(aFood({ plannedMg, measure }), 50)).toMatchObject(half);
});

test('a reduced measure is never more than the cut allows', () => {
  const hundredths = fc.integer({ min: 1, max: 2000 });
  const property = fc.property(
    hundredths,
    hundredths,
    fc.integer({ min: 1, max: 99 }),
    (full, smallest, percent) => {
      const food = aFood({ measure: aMeasure(full / 100, 'mL', '', smallest / 100) });

      const { quantity } = reducedAmount(food, percent);

      expect(Math.round(quantity * 10_000)).toBeLessThanOrEqual(full * (100 - percent));
    },
  );
  fc.assert(property, { seed: 1 });
});
