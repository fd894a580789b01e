import {
  ILLNESS_HALVES,
  LONG_AGO,
  aChart,
  aClinicPlan,
  aProtocol,
  at,
  deferredAt,
  entryBaseAt,
  missedAt,
  momentAt,
  pausedAt,
  reactionAt,
  resumedAt,
  saved,
  takenAt,
} from '@smidgen/dev/samples';
import { addSeconds } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { currentPlan } from './current-plan';
import { weekStatuses } from './day-status';
import { logDose, recordDeferral, recordGivenDose } from './log-dose';
import { completeCheck } from './safety-check';

const entryOf = (decision) => decision.changes[0].data;
const twentyMg = { takenMg: 20, note: '', confirmedAbove: false };

const STEP_FIVE = { number: 5, food: 'Peanut', plannedMg: 40, route: 'oral' };
const stepChangeFrom = (from, time) => ({
  ...entryBaseAt(time, 'clinic'),
  kind: 'step_change',
  from,
});

function checkOf(chart, yesIds, now) {
  const plan = currentPlan(chart);
  const answers = plan.protocol.rules.map(({ id }) => [id, yesIds.includes(id)]);
  return completeCheck(chart, new Map(answers), now);
}

describe('after the safety check', () => {
  const now = at('Thu 19:00');

  function log({ yes = [], entries = [], ...input }) {
    const chart = aChart({ clinicPlan: aClinicPlan(), entries });
    const dose = { ...twentyMg, givenAt: now, check: checkOf(chart, yes, now), ...input };
    return logDose(chart, dose, momentAt(now));
  }

  test('a dose keeps its instant, its day and its offset', () => {
    expect(entryOf(log({}))).toMatchObject({
      deviceTime: '2027-01-08T00:00:00.000Z',
      day: '2027-01-07',
      utcOffsetMinutes: -300,
    });
  });

  test('a reduced dose records the advice and its reason', () => {
    expect(entryOf(log({ yes: ['illness'], takenMg: 10 }))).toMatchObject({
      status: 'reduced',
      step: { plannedMg: 20 },
      advisedMg: 10,
      reasons: [ILLNESS_HALVES],
    });
  });

  test('an amount below the advised one is saved as reduced', () => {
    expect(entryOf(log({ takenMg: 15 }))).toMatchObject({ status: 'reduced', flags: [] });
  });

  test('an amount above the advised one is flagged once it is confirmed', () => {
    const decision = log({ yes: ['illness'], takenMg: 20, confirmedAbove: true });

    expect(entryOf(decision).flags).toEqual(['above_advised']);
  });

  test.each([
    ['an unconfirmed amount above the advice', { takenMg: 21 }, 'more than the advised'],
    ['no check', { check: null }, 'safety check is out of date'],
    ['a check that said to defer', { yes: ['asthma'] }, 'deferred'],
    ['a dose already logged', { entries: [takenAt(at('Thu 08:00'))] }, 'already logged'],
    ['a time still to come', { givenAt: at('Thu 19:01') }, 'still to come'],
    ['a time over 24 hours ago', { givenAt: at('Wed 18:59') }, 'past 24 hours'],
  ])('a dose with %s is refused', (_, input, cause) => {
    expect(log(input)).toMatchObject({ ok: false, message: expect.stringContaining(cause) });
  });

  test('a dose dated yesterday takes nothing from today’s answers', () => {
    const decision = log({ yes: ['illness'], givenAt: at('Wed 19:10') });

    expect(entryOf(decision)).toMatchObject({ advisedMg: 20, reasons: [], flags: ['unchecked'] });
  });

  test('a dose dated before a change of step copies the earlier step', () => {
    const entries = [stepChangeFrom(STEP_FIVE, at('Thu 12:00'))];

    expect(entryOf(log({ entries, givenAt: at('Thu 08:00') })).step).toEqual(STEP_FIVE);
  });

  test('a plan with no questions lets the dose go ahead', () => {
    const chart = aChart({ clinicPlan: aClinicPlan({ protocol: aProtocol({ rules: [] }) }) });
    const dose = { ...twentyMg, givenAt: now, check: checkOf(chart, [], now) };

    expect(logDose(chart, dose, momentAt(now)).ok).toBe(true);
  });

  test('a deferral records all its reasons', () => {
    const chart = aChart();

    const decision = recordDeferral(
      chart,
      checkOf(chart, ['illness', 'exercise'], now),
      momentAt(now),
    );

    expect(entryOf(decision)).toMatchObject({
      deferHours: 24,
      reasons: [{ trigger: 'illness' }, { trigger: 'exercise' }],
    });
  });
});

describe('a dose already given', () => {
  const now = at('Thu 08:00');
  const twoMissed = [missedAt(at('Tue 12:00')), missedAt(at('Wed 12:00'))];

  function recordLastNight(chart, input = {}) {
    return recordGivenDose(
      chart,
      { ...twentyMg, givenAt: at('Wed 19:10'), check: null, ...input },
      momentAt(now),
    );
  }

  test('makes a Missed yesterday Taken and leaves today Due', () => {
    const chart = aChart({ entries: [takenAt(at('Tue 19:00')), missedAt(at('Wed 23:00'))] });

    const week = weekStatuses(saved(chart, recordLastNight(chart)), now);

    expect(week.slice(-2).map(({ status }) => status)).toEqual(['taken', 'due']);
  });

  test.each([
    ['with nothing in the way', [], []],
    ['in a pause', [pausedAt(at('Wed 09:00'))], ['during_pause']],
    ['before a pause began', [pausedAt(at('Thu 07:00'))], []],
    ['in a hold', [reactionAt(at('Tue 19:00'), { tier: 'severe' })], ['during_hold']],
    ['under 12 hours before the next', [takenAt(at('Thu 07:00'))], ['too_soon']],
  ])('%s is saved, marked as unchecked and flagged to match', (_, entries, flags) => {
    expect(entryOf(recordLastNight(aChart({ entries }))).flags).toEqual(['unchecked', ...flags]);
  });

  test.each([
    ['on a day that has one', { entries: [takenAt(at('Wed 21:00'))] }, 'already logged'],
    ['in a deferral', { entries: [deferredAt(at('Wed 18:00'), 3)] }, 'deferred at that time'],
    ['after two Missed days', { entries: twoMissed }, 'Contact your allergist'],
    ['without a subscription', { unlockedSince: null }, 'subscription'],
  ])('%s is refused', (_, facts, cause) => {
    expect(recordLastNight(aChart(facts)).message).toContain(cause);
  });

  test('is accepted once the two Missed days are acknowledged', () => {
    const acknowledgement = { ...entryBaseAt(at('Thu 07:59')), kind: 'acknowledgement' };

    expect(recordLastNight(aChart({ entries: [...twoMissed, acknowledgement] })).ok).toBe(true);
  });

  test('is not flagged for a break where the earlier doses can’t be read', () => {
    const chart = aChart({ addedAt: new Date(LONG_AGO), logUnreadable: true });

    expect(entryOf(recordLastNight(chart)).flags).toEqual(['unchecked']);
  });

  test('copies the step that applied at its time', () => {
    const chart = aChart({ entries: [stepChangeFrom(STEP_FIVE, at('Thu 07:00'))] });

    expect(entryOf(recordLastNight(chart)).step).toEqual(STEP_FIVE);
  });

  test('needs a confirmation for the full amount just after a check said to reduce', () => {
    const chart = aChart({ clinicPlan: aClinicPlan() });
    const check = checkOf(chart, ['illness'], at('Wed 19:00'));

    expect(recordLastNight(chart, { check }).message).toContain('more than the advised');
  });

  test('is flagged just after a check said to defer', () => {
    const check = checkOf(aChart(), ['illness'], at('Wed 19:00'));

    expect(entryOf(recordLastNight(aChart(), { check }))).toMatchObject({
      flags: ['unchecked', 'told_to_defer'],
      reasons: [{ trigger: 'illness' }],
    });
  });

  const halfPast = (time) => addSeconds(at(time), 30);

  test.each([
    ['a deferral ended', [deferredAt(halfPast('Wed 16:10'), 3)]],
    ['a pause ended', [pausedAt(at('Wed 09:00')), resumedAt(halfPast('Wed 19:10'))]],
    ['12 hours were up', [{ ...entryBaseAt(halfPast('Wed 07:10')), kind: 'extra_dose' }]],
    ['its own reaction started', [reactionAt(at('Wed 19:10'), { tier: 'severe' })]],
  ])('gets no flag when it is timed to the minute in which %s', (_, entries) => {
    expect(entryOf(recordLastNight(aChart({ entries }))).flags).toEqual(['unchecked']);
  });
});
