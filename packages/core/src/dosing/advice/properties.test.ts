import {
  aChart,
  aClinicPlan,
  aFood,
  aMeasure,
  aProtocol,
  at,
  contextAt,
  lowerDoseAt,
  saved,
  stepsOf,
  withCheck,
} from '@smidgen/dev/samples';
import { addDays } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MEASURE_UNITS } from '../../model';
import { amountField, amountFieldsSchema, doseFlags, logDose } from '../logging';
import { activeTreatment } from '../treatment/active-treatment';
import { currentDoseAdvice } from './dose-advice';

const measures = fc
  .tuple(
    fc.constantFrom(0.5, 1, 1.5, 3, 8, 125),
    fc.constantFrom(...MEASURE_UNITS),
    fc.constantFrom(0.01, 0.05, 0.1, 0.125, 0.333333, 0.5, 1),
  )
  .map(([quantity, unit, smallest]) => aMeasure(quantity, unit, '', smallest));

const treatments = fc.record({
  foods: fc.array(
    fc.record({
      plannedMg: fc.constantFrom(0.0025, 0.25, 1.386, 3, 25, 300, 4000),
      measure: fc.option(measures),
    }),
    { minLength: 1, maxLength: 5 },
  ),
  stages: fc.array(
    fc.record({
      percentOfDose: fc.integer({ min: 1, max: 99 }),
      doseCount: fc.integer({ min: 1, max: 2 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  illDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  decimalMark: fc.constantFrom('.', ','),
});

/** The chart after a week in which the family saves Log dose just as it is filled in. */
function weekAsAdvised({ foods, stages, illDays, decimalMark }) {
  const steps = stepsOf([foods.map((food, index) => aFood({ ...food, id: `food-${index}` }))]);
  const clinicPlan = aClinicPlan({ protocol: aProtocol({ steps }), stepId: 'step-1' });
  let chart = aChart({ clinicPlan, entries: [lowerDoseAt(at('Mon 09:00'), stages)] });

  for (let day = 0; day < 7; day += 1) {
    const now = addDays(at('Mon 19:00'), day);
    chart = withCheck(chart, now, ...(illDays.includes(day) ? ['illness'] : []));
    const advice = currentDoseAdvice(chart, activeTreatment(chart), now);
    const fields = advice.amounts.map((amount) => amountField(amount, decimalMark));
    const amounts = amountFieldsSchema(decimalMark).parse(fields);
    chart = saved(chart, logDose(chart, { amounts, givenAt: now, note: '' }, contextAt(now)));
  }
  return chart;
}

test('a dose that is saved as it was filled in is never flagged', () => {
  const property = fc.property(treatments, (treatment) => {
    expect([...doseFlags(weekAsAdvised(treatment), at('Sun 20:00')).values()].flat()).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});

test('an order runs through its stages once, whatever the measures and the illnesses', () => {
  const property = fc.property(treatments, (treatment) => {
    const ordered = treatment.stages.flatMap((it) => Array(it.doseCount).fill(it.percentOfDose));

    const given = weekAsAdvised(treatment).entries.flatMap(
      (it) => it.lowerDose?.percentOfDose ?? [],
    );

    expect(given).toEqual(ordered);
  });
  fc.assert(property, { seed: 2, numRuns: 25 });
});
