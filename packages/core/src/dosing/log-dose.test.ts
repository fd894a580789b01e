import {
  ILLNESS_HALVES,
  aChart,
  aClinicPlan,
  at,
  deferredAt,
  entryBaseAt,
  missedAt,
  momentAt,
  pausedAt,
  reactionAt,
  saved,
  takenAt,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { currentPlan } from './current-plan';
import { weekStatuses } from './day-status';
import { logDose, recordDeferral, recordGivenDose } from './log-dose';
import { completeCheck } from './safety-check';

const entryOf = (decision) => decision.changes[0].data;
const twentyMg = { takenMg: 20, note: '', confirmedAbove: false };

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

  function recordLastNight(chart) {
    return recordGivenDose(chart, { ...twentyMg, givenAt: at('Wed 19:10') }, momentAt(now));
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

  test('copies the step that applied at its time', () => {
    const from = { number: 5, food: 'Peanut', plannedMg: 40, route: 'oral' };
    const stepDown = { ...entryBaseAt(at('Thu 07:00')), kind: 'step_change', from };

    expect(entryOf(recordLastNight(aChart({ entries: [stepDown] }))).step).toEqual(from);
  });
});
