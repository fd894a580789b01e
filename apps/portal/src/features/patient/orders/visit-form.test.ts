import { dayOf, instantOf, patientRow, stepReadiness } from '@smidgen/core';
import {
  aChart,
  aClinicPlan,
  dailyDoses,
  local,
  lowerDoseAt,
  nextVisitSetAt,
  pausedAt,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { visitValues } from './visit-form';

const NOW = local('Thu 16:00');
const loggedByFamily = takenAt(local('Thu 10:05'), { place: 'clinic' });

function formFor(entries) {
  const chart = aChart({ clinicPlan: aClinicPlan(), entries });
  const link = {
    ...chart.patient,
    lastSeenAt: instantOf(NOW),
    reviewMarks: {},
    nextFollowUpOn: null,
  };
  const row = patientRow({ link, chart, counters: new Map() }, NOW);
  const readiness = stepReadiness(chart, { firstOpenDay: dayOf(NOW) });
  return visitValues({ ...row, chart, plan: chart.clinicPlan, readiness }, NOW);
}

test('after doses at home, the form starts on the step above', () => {
  expect(formFor(dailyDoses(9, local('Wed 19:00'))).stepId).toBe('step-5');
});

test.each([
  ['a hold', reactionAt(local('Wed 19:30'), { tier: 'moderate' })],
  ['a pause', pausedAt(local('Thu 09:00'))],
  ['a lower dose', lowerDoseAt(local('Thu 09:00'))],
])('in %s, the form starts on the current step', (_case, setback) => {
  expect(formFor([...dailyDoses(9, local('Wed 19:00')), setback]).stepId).toBe('step-4');
});

test('the family’s record of a first visit’s dose does not move the form up a step', () => {
  expect(formFor([loggedByFamily]).stepId).toBe('step-4');
});

test('the form takes the time of the office dose that the family logged', () => {
  expect(formFor([loggedByFamily]).at).toBe('2027-01-07T10:05');
});

test('yesterday’s unrecorded visit is not dated today', () => {
  const planned = nextVisitSetAt(local('Mon 09:00'), { day: '2027-01-06', timeOfDay: '10:00' });

  expect(formFor([planned]).at).toBe('');
});
