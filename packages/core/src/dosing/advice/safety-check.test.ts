import {
  ILLNESS_HALVES,
  aChart,
  aClinicPlan,
  aProtocol,
  at,
  contextAt,
  deferredAt,
  removed,
  withCheck,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { answersInForce, checkStage, completeCheck, resultInForce } from './safety-check';

// Illness halves the dose, exercise defers it for 3 hours, and asthma for 24.
const chart = aChart({ clinicPlan: aClinicPlan() });
const checkedAt = (time, ...yes) => withCheck(chart, at(time), ...yes);
const stageAt = (checked, time) => checkStage(checked, null, at(time)).kind;

test('an unanswered question is not a "no"', () => {
  expect(completeCheck(chart, new Map(), contextAt(at('Mon 16:00')))).toBeNull();
});

describe('a "no"', () => {
  test.each([
    ['Mon 16:00', 'Mon 16:29', 'proceed'],
    ['Mon 16:00', 'Mon 16:30', 'questions'],
    ['Mon 23:50', 'Tue 00:00', 'questions'],
    ['Mon 16:00', 'Mon 12:00', 'questions'],
  ])('given at %s leads, at %s, to %s', (given, time, stage) => {
    expect(stageAt(checkedAt(given), time)).toBe(stage);
  });

  test.each([
    ['the step changes', { clinicPlan: aClinicPlan({ stepId: 'step-5' }) }],
    ['the rules change', { clinicPlan: aClinicPlan({ protocol: aProtocol({ rules: [] }) }) }],
    [
      'a deferral is recorded, even a deleted one',
      { entries: [removed(deferredAt(at('Mon 16:01')))] },
    ],
  ])('lapses when %s', (_, change) => {
    expect(stageAt({ ...checkedAt('Mon 16:00'), ...change }, 'Mon 16:05')).toBe('questions');
  });
});

describe('a "yes" that reduces', () => {
  test.each([
    ['Mon 16:00', 'Mon 23:59', 'reduce'],
    ['Mon 16:00', 'Tue 00:00', undefined],
    ['Mon 23:50', 'Tue 00:10', 'reduce'],
  ])('given at %s says, at %s, %s', (given, time, kind) => {
    expect(resultInForce(checkedAt(given, 'illness'), at(time))?.kind).toBe(kind);
  });

  test('does not spare the other questions once their answers have lapsed', () => {
    expect(stageAt(checkedAt('Mon 16:00', 'illness'), 'Mon 19:00')).toBe('questions');
  });

  test('is the only answer still filled in when they are asked again', () => {
    const answers = answersInForce(checkedAt('Mon 16:00', 'illness'), at('Mon 19:00'));

    expect([...answers]).toEqual([['illness', true]]);
  });

  test('outlasts a change of plan, and follows the new step and rule', () => {
    const protocol = aProtocol({ rules: [{ ...ILLNESS_HALVES, reducePercent: 75 }] });
    const clinicPlan = aClinicPlan({ protocol, stepId: 'step-3' });

    const result = resultInForce(
      { ...checkedAt('Mon 16:00', 'illness'), clinicPlan },
      at('Mon 17:00'),
    );

    expect(result.amounts).toMatchObject([{ mg: 3 }]);
  });

  test('still stands after a short deferral from the same check', () => {
    const checked = checkedAt('Mon 16:00', 'illness', 'exercise');

    expect(resultInForce(checked, at('Mon 19:00')).kind).toBe('reduce');
  });
});
