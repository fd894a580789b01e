import {
  ILLNESS_HALVES,
  LONG_AGO,
  THREE_FOOD_STEP,
  aChart,
  aClinicPlan,
  aFood,
  aMeasure,
  aProtocol,
  aStepCopy,
  aThreeFoodProtocol,
  acknowledgedAt,
  anAmount,
  at,
  contextAt,
  deferredAt,
  extraDoseAt,
  lowerDoseAt,
  missedAt,
  nextVisitSetAt,
  pausedAt,
  reactionAt,
  resumedAt,
  saved,
  stepChangedAt,
  takenAt,
  withCheck,
} from '@smidgen/dev/samples';
import { addSeconds, subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { plannedAmount } from '../../amounts';
import { weekStatuses } from '../status/day-status';
import { doseFlags } from './dose-flags';
import { logDose, recordGivenDose, recordOfficeDose } from './log-dose';

const entryOf = (decision) => decision.changes[0].data;
const twentyMg = { amounts: [anAmount(20)], note: '', isConfirmed: false };

const flagsOf = (chart, decision) =>
  doseFlags(saved(chart, decision), at('Sun 20:00')).get(entryOf(decision).id);

const stepDownAt = (time) =>
  stepChangedAt(time, { from: aStepCopy(5, { plannedMg: 40 }), to: aStepCopy(4) });
const ON_STEP_FIVE = { stepNumber: 5, foods: [{ plannedMg: 40 }] };

describe('after the safety check', () => {
  const now = at('Thu 19:00');

  function log({ yes = [], entries = [], protocol = aProtocol(), checkedAt = now, ...input }) {
    const chart = aChart({ clinicPlan: aClinicPlan({ protocol }), entries });
    const dose = { ...twentyMg, givenAt: now, ...input };
    return logDose(withCheck(chart, checkedAt, ...yes), dose, contextAt(now));
  }

  test('a dose says who logged it, in which zone and after how many questions', () => {
    const context = { ...contextAt(now), authorName: 'Dad', timeZone: 'America/New_York' };

    const decision = logDose(withCheck(aChart(), now), { ...twentyMg, givenAt: now }, context);

    expect(entryOf(decision)).toMatchObject({
      authorName: 'Dad',
      timeZone: 'America/New_York',
      questionCount: 5,
    });
  });

  test('a quantity that was typed for another measure is refused', () => {
    const mixA = aFood({ plannedMg: 10, measure: aMeasure(2, 'mL', 'mix A') });

    expect(log({ amounts: [plannedAmount(mixA)] }).message).toContain('The plan has changed');
  });

  function logThreeFoods(amountsMg, yes = [], isConfirmed = false) {
    const amounts = THREE_FOOD_STEP.foods.map((food, index) => anAmount(amountsMg[index], food));
    return log({ protocol: aThreeFoodProtocol(), amounts, yes, isConfirmed });
  }

  test('a lowered dose is not called reduced if one food was above the step', () => {
    expect(entryOf(logThreeFoods([1200, 11.7, 200], ['illness'], true)).status).toBe('taken');
  });

  test.each([
    [[240, 25, 400], [], 'taken'],
    [[240, 0, 400], [], 'partial'],
    [[240, 25, 200], [], 'partial'],
    [[120, 11.7, 200], ['illness'], 'reduced'],
  ])('three foods given as %j mg, with "yes" to %j, are %s', (amountsMg, yes, status) => {
    expect(entryOf(logThreeFoods(amountsMg, yes)).status).toBe(status);
  });

  test.each([
    [[0, 0, 0], 'more than zero'],
    [[0, 26, 400], 'more than the advised'],
  ])('three foods given as %j mg are refused', (amountsMg, cause) => {
    expect(logThreeFoods(amountsMg).message).toContain(cause);
  });

  test('a dose keeps its instant, its day and its offset', () => {
    expect(entryOf(log({}))).toMatchObject({
      deviceTime: '2027-01-08T00:00:00.000Z',
      day: '2027-01-07',
      utcOffsetMinutes: -300,
    });
  });

  test('a reduced dose records the advice and its reason', () => {
    expect(entryOf(log({ yes: ['illness'], amounts: [anAmount(10)] }))).toMatchObject({
      status: 'reduced',
      foods: [{ plannedMg: 20, advisedMg: 10 }],
      reasons: [ILLNESS_HALVES],
    });
  });

  test('an amount below the advised one is saved as reduced', () => {
    expect(entryOf(log({ amounts: [anAmount(15)] }))).toMatchObject({
      status: 'reduced',
      flags: [],
    });
  });

  test('an amount above the advised one is flagged once it is confirmed', () => {
    const decision = log({ yes: ['illness'], amounts: [anAmount(20)], isConfirmed: true });

    expect(entryOf(decision).flags).toEqual(['above_advised']);
  });

  test.each([
    [
      'an unconfirmed amount above the advice',
      { amounts: [anAmount(21)] },
      'more than the advised',
    ],
    ['an unconfirmed tenth of the advice', { amounts: [anAmount(2)] }, 'far less'],
    [
      'a lapsed check that said to reduce',
      { yes: ['illness'], checkedAt: at('Thu 18:00') },
      'out of date',
    ],
    [
      'the full amount, after an order that just came',
      { entries: [lowerDoseAt(now)] },
      'more than the advised',
    ],
    ['a check that has lapsed', { checkedAt: at('Thu 18:00') }, 'safety check is out of date'],
    ['a check that said to defer', { yes: ['asthma'] }, 'deferred'],
    ['a dose already logged', { entries: [takenAt(at('Thu 08:00'))] }, 'already logged'],
    ['a time still to come', { givenAt: at('Thu 19:01') }, 'still to come'],
    ['a time over 24 hours ago', { givenAt: at('Wed 18:59') }, 'past 24 hours'],
  ])('a dose with %s is refused', (_, input, cause) => {
    expect(log(input)).toMatchObject({ ok: false, message: expect.stringContaining(cause) });
  });

  test('a dose dated yesterday takes nothing from today’s answers', () => {
    const decision = log({ yes: ['illness'], givenAt: at('Wed 19:10') });

    expect(entryOf(decision)).toMatchObject({
      foods: [{ advisedMg: 20 }],
      reasons: [],
      flags: ['unchecked'],
    });
  });

  test('a dose dated before a change of step copies the earlier step', () => {
    const entries = [stepDownAt(at('Thu 12:00'))];

    expect(entryOf(log({ entries, givenAt: at('Thu 08:00') }))).toMatchObject(ON_STEP_FIVE);
  });

  test('a plan with no questions lets the dose go ahead', () => {
    expect(log({ protocol: aProtocol({ rules: [] }) }).ok).toBe(true);
  });

  test('a lower dose records which of them it was', () => {
    const decision = log({ entries: [lowerDoseAt(at('Thu 09:00'))], amounts: [anAmount(10)] });

    expect(entryOf(decision).lowerDose).toEqual({ percentOfDose: 50, doseNumber: 1, doseCount: 2 });
  });
});

describe('a dose already given', () => {
  const now = at('Thu 08:00');
  const twoMissed = [missedAt(at('Tue 12:00')), missedAt(at('Wed 12:00'))];

  function recordLastNight(chart, input = {}) {
    return recordGivenDose(
      chart,
      { ...twentyMg, givenAt: at('Wed 19:10'), ...input },
      contextAt(now),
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
    ['after a break', [takenAt(subDays(at('Wed 19:00'), 4))], ['during_hold']],
    ['on a day that was marked Missed', [missedAt(at('Wed 23:00'))], ['logged_late']],
  ])('%s is saved, marked as unchecked and flagged to match', (_, entries, flags) => {
    const chart = aChart({ entries });

    expect(flagsOf(chart, recordLastNight(chart))).toEqual(['unchecked', ...flags]);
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
    const acknowledgement = acknowledgedAt(at('Thu 07:59'));

    expect(recordLastNight(aChart({ entries: [...twoMissed, acknowledgement] })).ok).toBe(true);
  });

  test('is not flagged for a break where the earlier doses can’t be read', () => {
    const chart = aChart({ addedAt: new Date(LONG_AGO), phone: { logUnreadable: true } });

    expect(entryOf(recordLastNight(chart)).flags).toEqual(['unchecked']);
  });

  test('copies the step that applied at its time', () => {
    const chart = aChart({ entries: [stepDownAt(at('Thu 07:00'))] });

    expect(entryOf(recordLastNight(chart))).toMatchObject(ON_STEP_FIVE);
  });

  test('needs a confirmation for the full amount just after a check said to reduce', () => {
    const chart = aChart({ clinicPlan: aClinicPlan() });
    const checked = withCheck(chart, at('Wed 19:00'), 'illness');

    expect(recordLastNight(checked).message).toContain('more than the advised');
  });

  test('takes the reduced amount as advised, hours after the check said so', () => {
    const checked = withCheck(aChart({ clinicPlan: aClinicPlan() }), at('Wed 17:00'), 'illness');

    expect(entryOf(recordLastNight(checked, { amounts: [anAmount(10)] }))).toMatchObject({
      foods: [{ advisedMg: 10 }],
      reasons: [ILLNESS_HALVES],
    });
  });

  test.each([
    ['Thu 19:05', 'Wed 19:00', true],
    ['Thu 22:59', 'Wed 00:00', true],
    ['Thu 19:05', 'Tue 23:59', false],
    ['Thu 23:00', 'Wed 19:00', false],
  ])('with Wednesday Missed at 23:00, at %s can be dated %s: %s', (time, givenAt, isAllowed) => {
    const chart = aChart({ entries: [missedAt(at('Wed 23:00'))] });
    const dose = { ...twentyMg, givenAt: at(givenAt) };

    expect(recordGivenDose(chart, dose, contextAt(at(time))).ok).toBe(isAllowed);
  });

  test('is flagged just after a check said to defer', () => {
    const checked = withCheck(aChart(), at('Wed 19:00'), 'illness');

    expect(entryOf(recordLastNight(checked))).toMatchObject({
      flags: ['unchecked', 'told_to_defer'],
      reasons: [{ trigger: 'illness' }],
    });
  });

  const halfPast = (time) => addSeconds(at(time), 30);

  test.each([
    ['a deferral ended', [deferredAt(halfPast('Wed 16:10'), 3)]],
    ['a pause ended', [pausedAt(at('Wed 09:00')), resumedAt(halfPast('Wed 19:10'))]],
    ['12 hours were up', [extraDoseAt(halfPast('Wed 07:10'))]],
    ['its own reaction started', [reactionAt(at('Wed 19:10'), { tier: 'severe' })]],
  ])('gets no flag when it is timed to the minute in which %s', (_, entries) => {
    const chart = aChart({ entries });

    expect(flagsOf(chart, recordLastNight(chart))).toEqual(['unchecked']);
  });
});

describe('a dose given at the clinic', () => {
  const visit = nextVisitSetAt(at('Wed 09:00'), { day: '2027-01-07', timeOfDay: '10:00' });

  function record(chart, input = {}) {
    return recordOfficeDose(
      chart,
      { givenAt: at('Thu 10:05'), ...input },
      contextAt(at('Thu 12:00')),
    );
  }

  test('is the step’s full dose, unless amounts are given', () => {
    expect(entryOf(record(aChart({ entries: [visit] })))).toMatchObject({
      place: 'clinic',
      foods: [{ takenMg: 20 }],
    });
  });

  test.each([
    ['in a deferral', deferredAt(at('Wed 19:00'))],
    ['in a pause', pausedAt(at('Wed 19:00'))],
    ['in a hold', reactionAt(at('Wed 19:00'), { tier: 'severe' })],
    ['above a lower dose', lowerDoseAt(at('Wed 19:00'))],
  ])('is not flagged %s', (_, entry) => {
    const chart = aChart({ entries: [visit, entry] });

    expect(flagsOf(chart, record(chart))).toEqual([]);
  });

  test('is not flagged above the step’s dose', () => {
    const decision = record(aChart(), { amounts: [anAmount(40)], isConfirmed: true });

    expect(entryOf(decision).flags).toEqual([]);
  });
});
