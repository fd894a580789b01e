import { aChart, aClinicPlan, at, stepChangedAt, takenAt, visitAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { mayHaveBegunAtClinic } from './first-dose';

test.each([
  ['yesterday’s dose', [takenAt(at('Wed 19:00'))], true],
  ['today’s dose', [takenAt(at('Thu 08:00'))], false],
  ['a visit with no dose', [visitAt(at('Thu 10:00'), { outcome: 'not_dosed' })], false],
  ['a change of step with no visit', [stepChangedAt(at('Thu 10:00'))], false],
])('after %s, a step that began today is asked about: $2', (_, entries, isAsked) => {
  const chart = aChart({ clinicPlan: aClinicPlan({ stepSince: '2027-01-07' }), entries });

  expect(mayHaveBegunAtClinic(chart, at('Thu 18:00'))).toBe(isAsked);
});
