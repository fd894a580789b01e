import {
  aChart,
  aClinicPlan,
  aStandardPlan,
  anAmount,
  at,
  contextAt,
  deferredAt,
  missedAt,
  nextVisitSetAt,
  reactionAt,
  saved,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { activeTreatment } from './active-treatment';
import { editDose } from '../logging/editing';
import { recordStepDown, recordUpDose, upDoseStatus } from './standard-steps';
import { nextVisit } from '../blocks/visits';
import { tooSoonUntil } from '../blocks/waits';

const now = at('Thu 11:00');
const fourteenDaysIn = (facts = {}) =>
  aChart({ standardPlan: aStandardPlan({ stepSince: '2026-12-24' }), ...facts });
const statusOf = (chart) => upDoseStatus(chart, activeTreatment(chart), now);
const dosesOf = (chart) => chart.entries.filter(({ kind }) => kind === 'dose');

function upDose(chart, toStepId = 'standard-5') {
  return recordUpDose(chart, { toStepId, givenAt: at('Thu 10:00'), note: '' }, contextAt(now));
}

const stepDown = (chart, toStepId) => recordStepDown(chart, { toStepId, note: '' }, contextAt(now));

test('an up-dose waits until 14 days have passed on the step', () => {
  const chart = aChart({ standardPlan: aStandardPlan({ stepSince: '2026-12-25' }) });

  expect(statusOf(chart)).toEqual({ kind: 'waiting', from: '2027-01-08', afterReaction: false });
});

test('a moderate reaction starts the 14 days again', () => {
  const chart = fourteenDaysIn({ entries: [reactionAt(at('Tue 19:00'), { tier: 'moderate' })] });

  expect(statusOf(chart)).toEqual({ kind: 'waiting', from: '2027-01-19', afterReaction: true });
});

test('a mild reaction does not start the 14 days again', () => {
  expect(statusOf(fourteenDaysIn({ entries: [reactionAt(at('Tue 19:00'))] })).kind).toBe('ready');
});

test('maintenance has no step above it', () => {
  const chart = aChart({ standardPlan: aStandardPlan({ stepId: 'standard-maintenance' }) });

  expect(statusOf(chart).kind).toBe('top_step');
});

test('an up-dose moves the patient up one step from that day', () => {
  const chart = saved(fourteenDaysIn(), upDose(fourteenDaysIn()));

  expect(activeTreatment(chart)).toMatchObject({
    step: { foods: [{ plannedMg: 40 }] },
    stepSince: '2027-01-07',
  });
});

test('an up-dose is that day’s dose', () => {
  const chart = saved(fourteenDaysIn(), upDose(fourteenDaysIn()));

  expect(dosesOf(chart)).toMatchObject([
    { foods: [{ takenMg: 40 }], place: 'clinic', flags: ['up_dose'] },
  ]);
});

test('an up-dose adds no dose to a day that has one', () => {
  const dosed = fourteenDaysIn({ entries: [takenAt(at('Thu 08:00'))] });

  expect(dosesOf(saved(dosed, upDose(dosed)))).toMatchObject([{ foods: [{ takenMg: 20 }] }]);
});

test('an up-dose after a dose at home starts the 12 hours again', () => {
  const dosed = fourteenDaysIn({ entries: [takenAt(at('Thu 08:00'))] });
  const givenAt = at('Thu 15:00');

  const decision = recordUpDose(
    dosed,
    { toStepId: 'standard-5', givenAt, note: '' },
    contextAt(givenAt),
  );

  expect(tooSoonUntil(saved(dosed, decision), givenAt)).toEqual(at('Fri 03:00'));
});

test('an up-dose whose time is corrected is not too soon after itself', () => {
  const chart = saved(fourteenDaysIn(), upDose(fourteenDaysIn()));
  const input = {
    entryId: dosesOf(chart)[0].id,
    amounts: [anAmount(40)],
    givenAt: at('Thu 09:30'),
    note: '',
  };

  const edited = saved(chart, editDose(chart, input, contextAt(now)));

  expect(dosesOf(edited)[0].flags).toEqual(['up_dose']);
});

test.each([
  ['no dose', []],
  ['a dose at home', [takenAt(at('Thu 08:00'))]],
])('an up-dose on a visit day with %s ends that visit', (_, doses) => {
  const visit = nextVisitSetAt(at('Thu 07:00'), { day: '2027-01-07', timeOfDay: '10:00' });
  const chart = fourteenDaysIn({ entries: [visit, ...doses] });

  expect(nextVisit(saved(chart, upDose(chart)), now)).toBeNull();
});

test('yesterday morning’s up-dose can be recorded while its day reads Missed', () => {
  const chart = fourteenDaysIn({ entries: [missedAt(at('Thu 23:00'))] });
  const input = { toStepId: 'standard-5', givenAt: at('Thu 10:00'), note: '' };

  const decision = recordUpDose(chart, input, contextAt(at('Fri 19:00')));

  expect(dosesOf(saved(chart, decision))).toMatchObject([{ day: '2027-01-07' }]);
});

test('an up-dose cannot be dated before the 14 days were up', () => {
  const input = { toStepId: 'standard-5', givenAt: at('Wed 15:00'), note: '' };

  expect(recordUpDose(fourteenDaysIn(), input, contextAt(now))).toMatchObject({ field: 'givenAt' });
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

  expect(activeTreatment(saved(held, stepDown(held, 'standard-2'))).step.foods).toMatchObject([
    { plannedMg: 6 },
  ]);
});

test('a step down cannot go up', () => {
  expect(stepDown(aChart(), 'standard-5').message).toBe('Choose a lower step.');
});
