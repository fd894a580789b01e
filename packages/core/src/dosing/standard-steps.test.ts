import {
  aChart,
  aClinicPlan,
  aStandardPlan,
  at,
  deferredAt,
  momentAt,
  reactionAt,
  saved,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { currentPlan } from './current-plan';
import { editDose } from './editing';
import { recordStepDown, recordUpDose, upDoseStatus } from './standard-steps';
import { tooSoonUntil } from './waits';

const now = at('Thu 11:00');
const fourteenDaysIn = (facts = {}) =>
  aChart({ standardPlan: aStandardPlan({ stepSince: '2026-12-24' }), ...facts });
const statusOf = (chart) => upDoseStatus(chart, currentPlan(chart), now);
const dosesOf = (chart) => chart.entries.filter(({ kind }) => kind === 'dose');

function upDose(chart, toStepId = 'standard-5') {
  return recordUpDose(chart, { toStepId, givenAt: at('Thu 10:00'), note: '' }, momentAt(now));
}

const stepDown = (chart, toStepId) => recordStepDown(chart, { toStepId, note: '' }, momentAt(now));

test('an up-dose waits until 14 days have passed on the step', () => {
  const chart = aChart({ standardPlan: aStandardPlan({ stepSince: '2026-12-25' }) });

  expect(statusOf(chart)).toEqual({ kind: 'waiting', from: '2027-01-08', afterReaction: false });
});

test('a moderate reaction starts the 14 days again', () => {
  const chart = fourteenDaysIn({ entries: [reactionAt(at('Tue 19:00'), { tier: 'moderate' })] });

  expect(statusOf(chart)).toEqual({ kind: 'waiting', from: '2027-01-19', afterReaction: true });
});

test('a mild reaction does not', () => {
  expect(statusOf(fourteenDaysIn({ entries: [reactionAt(at('Tue 19:00'))] })).kind).toBe('ready');
});

test('maintenance has no step above it', () => {
  const chart = aChart({ standardPlan: aStandardPlan({ stepId: 'standard-maintenance' }) });

  expect(statusOf(chart).kind).toBe('top_step');
});

test('an up-dose moves the patient up one step from that day', () => {
  const chart = saved(fourteenDaysIn(), upDose(fourteenDaysIn()));

  expect(currentPlan(chart)).toMatchObject({ step: { doseMg: 40 }, stepSince: '2027-01-07' });
});

test('an up-dose is that day’s dose', () => {
  const chart = saved(fourteenDaysIn(), upDose(fourteenDaysIn()));

  expect(dosesOf(chart)).toMatchObject([{ takenMg: 40, flags: ['up_dose'] }]);
});

test('an up-dose adds no dose to a day that has one', () => {
  const dosed = fourteenDaysIn({ entries: [takenAt(at('Thu 08:00'))] });

  expect(dosesOf(saved(dosed, upDose(dosed)))).toMatchObject([{ takenMg: 20 }]);
});

test('an up-dose after a dose at home starts the 12 hours again', () => {
  const dosed = fourteenDaysIn({ entries: [takenAt(at('Thu 08:00'))] });

  expect(tooSoonUntil(saved(dosed, upDose(dosed)), now)).toEqual(at('Thu 22:00'));
});

test('an up-dose whose time is corrected is not too soon after itself', () => {
  const chart = saved(fourteenDaysIn(), upDose(fourteenDaysIn()));
  const input = { entryId: dosesOf(chart)[0].id, takenMg: 40, givenAt: at('Thu 09:30'), note: '' };

  const edited = saved(chart, editDose(chart, input, momentAt(now)));

  expect(dosesOf(edited)[0].flags).toEqual(['up_dose']);
});

test('an up-dose cannot be dated before the 14 days were up', () => {
  const input = { toStepId: 'standard-5', givenAt: at('Wed 15:00'), note: '' };

  expect(recordUpDose(fourteenDaysIn(), input, momentAt(now))).toMatchObject({ field: 'givenAt' });
});

test.each([
  ['that skips a step', upDose(fourteenDaysIn(), 'standard-6')],
  ['in a deferral', upDose(fourteenDaysIn({ entries: [deferredAt(at('Thu 08:00'))] }))],
  [
    'in clinic mode',
    upDose(aChart({ clinicPlan: aClinicPlan({ stepSince: '2026-01-01' }) }), 'step-5'),
  ],
])('an up-dose %s is refused', (_, decision) => {
  expect(decision.ok).toBe(false);
});

test('a step down is possible during a hold', () => {
  const held = aChart({ entries: [reactionAt(at('Wed 19:00'), { tier: 'severe' })] });

  expect(currentPlan(saved(held, stepDown(held, 'standard-2'))).step.doseMg).toBe(6);
});

test('a step down cannot go up', () => {
  expect(stepDown(aChart(), 'standard-5').message).toBe('Choose a lower step.');
});
