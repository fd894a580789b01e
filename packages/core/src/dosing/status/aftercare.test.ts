import {
  aChart,
  aClinicPlan,
  aProtocol,
  at,
  extraDoseAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { aftercare } from './aftercare';
import { activeTreatment } from '../treatment/active-treatment';

const dose = takenAt(at('Mon 08:00'));
const extra = extraDoseAt(at('Mon 19:00'));

function aftercareAt(time, facts) {
  const chart = aChart(facts);
  return aftercare(chart, activeTreatment(chart), at(time));
}

test('a standard dose is watched for 1 hour, with no bed for 2 and no exercise for 3', () => {
  expect(aftercareAt('Mon 08:05', { entries: [dose] })).toEqual({
    givenAt: at('Mon 08:00'),
    watchUntil: at('Mon 09:00'),
    restUntil: at('Mon 10:00'),
    noExerciseUntil: at('Mon 11:00'),
  });
});

test('a clinic’s protocol sets its own times', () => {
  const clinicPlan = aClinicPlan({ protocol: aProtocol({ watchMinutes: 90, restMinutes: 240 }) });

  expect(aftercareAt('Mon 08:05', { clinicPlan, entries: [dose] })).toMatchObject({
    watchUntil: at('Mon 09:30'),
    restUntil: at('Mon 12:00'),
    noExerciseUntil: at('Mon 12:00'),
  });
});

test('the times go once the last has passed', () => {
  expect(aftercareAt('Mon 11:00', { entries: [dose] })).toBeNull();
});

test('a deleted dose has no times', () => {
  expect(aftercareAt('Mon 08:05', { entries: [removed(dose)] })).toBeNull();
});

test('an extra dose starts the times again', () => {
  expect(aftercareAt('Mon 19:05', { entries: [dose, extra] }).watchUntil).toEqual(at('Mon 20:00'));
});
