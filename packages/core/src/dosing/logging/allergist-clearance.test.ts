import { aChart, aClinicPlan, at, contextAt, saved, takenAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { currentDoseAdvice } from '../advice/dose-advice';
import { doseGate } from '../blocks/dose-blocks';
import { recordAllergistClearance } from './allergist-clearance';
import { typedPercentSchema } from './clearance-form';

const now = at('Sat 12:00');
const entries = [takenAt(at('Mon 19:00'))];

function clear(chart, order = {}) {
  const input = { holdKeys: [], stages: [], toStepId: null, note: '', ...order };
  return recordAllergistClearance(chart, input, contextAt(now));
}

test.each([
  ['no lower dose', aClinicPlan(), {}, 20],
  ['a lower dose', aClinicPlan(), { stages: [{ percentOfDose: 50, doseCount: 2 }] }, 10],
  ['a step down', null, { toStepId: 'standard-3' }, 12],
])('a clearance with %s lifts the hold, and $3 mg is due', (_, clinicPlan, order, mg) => {
  const held = aChart({ clinicPlan, entries });

  const chart = saved(held, clear(held, order));

  const advice = currentDoseAdvice(chart, doseGate(chart, now).treatment, now);
  expect(advice.amounts).toMatchObject([{ mg }]);
});

test('a clearance’s note is saved even if the hold was lifted while it was typed', () => {
  const held = aChart({ entries });
  const lifted = saved(held, clear(held));

  expect(clear(lifted, { note: 'With food' }).changes).toMatchObject([
    { data: { note: 'With food' } },
  ]);
});

test('the hold stays where the step down is refused', () => {
  expect(clear(aChart({ entries }), { toStepId: 'standard-9' }).ok).toBe(false);
});

test.each(['50', ' 50 % ', '５０', '٥٠'])('"%s" reads as 50 percent', (text) => {
  expect(typedPercentSchema.parse(text)).toBe(50);
});

test.each(['', '0.5', '100', 'half'])('"%s" is refused as a percentage', (text) => {
  expect(typedPercentSchema.safeParse(text).error.issues[0].message).toBe(
    'Enter a whole number from 1 to 99.',
  );
});
