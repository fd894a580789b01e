import {
  aChart,
  aClinicPlan,
  aStepCopy,
  at,
  deferredAt,
  reactionAt,
  reducedAt,
  removed,
  stepChangedAt,
  visitAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { newStepToday } from './new-step';

const stepUp = stepChangedAt(at('Thu 10:00'));
const newStepOf = (entries, stepId = 'step-5') =>
  newStepToday(aChart({ clinicPlan: aClinicPlan({ stepId }), entries }), at('Thu 18:30'));

test('a step up is news on its day', () => {
  expect(newStepOf([stepUp])).toMatchObject({ to: { number: 5 }, isMaintenance: false });
});

test('the plan’s last step is maintenance', () => {
  const toLast = { ...stepUp, to: aStepCopy(11, { plannedMg: 300 }) };

  expect(newStepOf([toLast], 'step-11').isMaintenance).toBe(true);
});

test.each([
  ['yesterday’s step', [stepChangedAt(at('Wed 10:00'))]],
  ['a step down', [{ ...stepUp, from: aStepCopy(6, { plannedMg: 80 }) }]],
  ['a step that was undone', [removed(stepUp)]],
  [
    'the way back from an undone visit',
    [stepUp, visitAt(at('Thu 09:00'), { removedAt: stepUp.createdAt })],
  ],
  ['a step that a reaction followed', [stepUp, reactionAt(at('Thu 12:00'))]],
  ['a step on a day of deferring', [stepUp, deferredAt(at('Thu 17:00'))]],
  ['a step whose dose was halved for illness', [stepUp, reducedAt(at('Thu 17:00'))]],
])('%s is not cheered', (_, entries) => {
  expect(newStepOf(entries)).toBeNull();
});
