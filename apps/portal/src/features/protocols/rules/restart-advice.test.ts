import { aProtocol, plain } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { restartAdvice } from './restart-advice';

const STEP = aProtocol().steps[3];
const TERMS = {
  holdAfterDays: 4,
  restartRules: [{ afterDays: 2, percentOfDose: 50, doseCount: 3 }],
};

test.each([
  [1, 'The full 20 mg.'],
  [
    3,
    'Lower dose 1 of 3: 10 mg (1 mL of mix B). If two of the days were Missed, first “Contact your allergist before next dose”.',
  ],
  [4, 'On hold. Lower dose 1 of 3: 10 mg (1 mL of mix B), once it is released.'],
])('after %i days with no dose the family is told: %s', (days, advice) => {
  expect(plain(restartAdvice(TERMS, STEP, days))).toBe(advice);
});
