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
  [20, aMeasure(2, 'mL', '', 0.1), 'exact', 10, 1, 10],
  [25, aMeasure(1.5, 'mL', '', 0.05), 'exact', 12.5, 0.75, 12.5],
  [25, aMeasure(1.5, 'mL', '', 0.1), 'rounded_down', 12.5, 0.7, 11.7],
  [240, aMeasure(3, 'piece', '', 0.5), 'exact', 120, 1.5, 120],
  [80, aMeasure(1, 'piece', '', 1), 'too_small', 40, null, 40],
  [0.025, aMeasure(3, 'drop', '', 1), 'rounded_down', 0.0125, 1, 0.00833],
  [20, { kind: 'text', text: '2 mL' }, 'mg_only', 10, null, 10],
])(
  'half of %d mg, measured as %j, is %s: %d mg becomes a quantity of %s, or %d mg',
  (plannedMg, measure, measuring, targetMg, quantity, mg) => {
    const half = reducedAmount(aFood({ plannedMg, measure }), 50);

    expect(half).toMatchObject({ measuring, targetMg, quantity, mg });
  },
);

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
