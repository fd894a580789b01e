import {
  ILLNESS_DEFERS,
  aChart,
  aClinicPlan,
  aProtocol,
  aReminder,
  at,
  contextAt,
  deferredAt,
  missedAt,
  saved,
  skippedAt,
  takenAt,
  withCheck,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { instantOf } from '../../time';
import { checkGate, checkStage, unfinishedCheck } from '../advice/safety-check';
import { recordMissedDays } from '../missed/record-missed';
import { plannedNotifications } from '../notifications/notifications';
import { dayStatuses } from '../status/day-status';
import { todayStatus } from '../status/today';
import { recordDeferral, skipToday } from './deferrals';
import { removeEntry } from './editing';

const entryOf = (decision) => decision.changes[0].data;
const skip = (chart) =>
  skipToday(chart, { reason: 'travel', note: '' }, contextAt(at('Thu 19:00')));
const recorded = (chart, time) => saved(chart, recordDeferral(chart, contextAt(at(time))));
const answered = (chart, time, ...yes) => recorded(withCheck(chart, at(time), ...yes), time);
const stageAt = (chart, time) => checkStage(chart, null, at(time));

test('a deferral records all its reasons', () => {
  const chart = withCheck(aChart(), at('Thu 19:00'), 'illness', 'exercise');

  expect(entryOf(recordDeferral(chart, contextAt(at('Thu 19:00')))).reasons).toMatchObject([
    { trigger: 'illness' },
    { trigger: 'exercise' },
  ]);
});

test('a deferral that is recorded the next morning still runs from its check', () => {
  const chart = withCheck(aChart(), at('Thu 19:00'), 'illness');

  expect(entryOf(recordDeferral(chart, contextAt(at('Fri 08:00'))))).toMatchObject({
    day: '2027-01-07',
    endsAt: instantOf(at('Fri 19:00')),
  });
});

test.each([
  ['Thu 23:59', 'deferred'],
  ['Fri 00:00', 'due'],
])('after Thursday is skipped, %s reads %s', (time, status) => {
  expect(todayStatus(saved(aChart(), skip(aChart())), at(time))).toBe(status);
});

test('a skipped day keeps the illness that reduced its dose', () => {
  const chart = withCheck(aChart({ clinicPlan: aClinicPlan() }), at('Thu 19:00'), 'illness');

  expect(entryOf(skip(chart))).toMatchObject({
    skipReason: 'travel',
    reasons: [{ id: 'illness' }],
  });
});

test('skipping does not shorten the wait for a fever', () => {
  const chart = withCheck(aChart(), at('Thu 19:00'), 'illness');

  const left = recorded(saved(chart, skip(chart)), 'Thu 19:00');

  expect(todayStatus(left, at('Fri 08:00'))).toBe('deferred');
});

test('a day that has its dose can’t be skipped', () => {
  expect(skip(aChart({ entries: [takenAt(at('Thu 08:00'))] })).message).toContain('already logged');
});

test('a "yes" is recorded even if the check is left unfinished', () => {
  const answers = new Map([['asthma', true]]);
  const safetyCheck = unfinishedCheck(aChart(), answers, contextAt(at('Thu 16:00')));

  const left = recorded({ ...aChart(), phone: { safetyCheck } }, 'Thu 16:00');

  expect(left.entries).toMatchObject([{ kind: 'deferral', reasons: [{ id: 'asthma' }] }]);
});

test('a "yes" outlasts an earlier deferral for the same reason', () => {
  const chart = aChart({ entries: [deferredAt(at('Thu 08:00'))] });

  expect(todayStatus(answered(chart, 'Thu 16:00', 'illness'), at('Fri 09:00'))).toBe('deferred');
});

test('a "yes" that reduced does not defer its day once the clinic’s rule changes', () => {
  const checked = withCheck(aChart({ clinicPlan: aClinicPlan() }), at('Thu 19:00'), 'illness');
  const clinicPlan = aClinicPlan({ protocol: aProtocol({ rules: [ILLNESS_DEFERS] }) });

  expect(recorded({ ...checked, clinicPlan }, 'Fri 12:00').entries).toEqual([]);
});

describe('the deferral of a fever on Thursday at 16:00', () => {
  const maya = aChart({ reminders: [aReminder('19:00')], entries: [takenAt(at('Wed 19:00'))] });
  const deferred = answered(maya, 'Thu 16:00', 'illness');
  const deferral = deferred.entries.at(-1);
  const deleted = saved(deferred, removeEntry(deferred, deferral.id, contextAt(at('Thu 16:05'))));

  test('makes its day Deferred, and not Missed', () => {
    const friday = saved(deferred, recordMissedDays(deferred, at('Fri 08:00')));

    expect(dayStatuses(friday, at('Fri 08:00'))('2027-01-07')).toBe('deferred');
  });

  test('is taken back when the answer is changed that day', () => {
    expect(todayStatus(answered(deferred, 'Thu 18:00'), at('Thu 18:00'))).toBe('due');
  });

  test('gives way to Proceed when it is taken back', () => {
    expect(stageAt(answered(deferred, 'Thu 18:00'), 'Thu 18:00').kind).toBe('proceed');
  });

  test('stays through a "no" on the next day', () => {
    expect(todayStatus(answered(deferred, 'Fri 08:00'), at('Fri 08:00'))).toBe('deferred');
  });

  test('stays one entry when the answer is changed to a shorter wait', () => {
    expect(answered(deferred, 'Thu 16:01', 'exercise').entries.slice(1)).toMatchObject([
      { id: deferral.id, endsAt: instantOf(at('Thu 19:01')), reasons: [{ id: 'exercise' }] },
    ]);
  });

  test('keeps its end when the same answer is given again', () => {
    const again = answered(deferred, 'Thu 18:00', 'illness');

    expect(stageAt(again, 'Thu 18:00').until).toEqual(at('Fri 16:00'));
  });

  test('stays when the clinic’s rule changes to a reduction', () => {
    const linked = { ...deferred, clinicPlan: aClinicPlan() };

    expect(recordDeferral(linked, contextAt(at('Thu 17:00'))).changes).toEqual([]);
  });

  test('does not come back once it is deleted', () => {
    expect(todayStatus(recorded(deleted, 'Thu 16:06'), at('Thu 16:06'))).toBe('due');
  });

  test('leads to the questions once it is deleted', () => {
    expect(stageAt(deleted, 'Thu 16:06').kind).toBe('questions');
  });

  test('is recorded anew if the "yes" is given after its deletion', () => {
    expect(todayStatus(answered(deleted, 'Thu 16:06', 'illness'), at('Thu 16:06'))).toBe(
      'deferred',
    );
  });
});

describe('a Thursday that is skipped in London, before a flight to New York', () => {
  const entries = [skippedAt(at('Thu 09:00', 'Europe/London'))];
  const chart = aChart({ reminders: [aReminder('19:00')], entries });

  test.each([
    ['Thu 23:59', 'deferred'],
    ['Fri 00:00', 'due'],
  ])('leaves the dose at %s there %s', (time, status) => {
    expect(todayStatus(chart, at(time))).toBe(status);
  });

  test('has no notification until Friday’s reminder', () => {
    const [first] = plannedNotifications([chart], at('Thu 15:00'));

    expect(instantOf(first.at)).toBe(instantOf(at('Fri 19:00')));
  });
});

test.each([
  ['nothing else', 'open', []],
  ['a shorter wait after a late dose', 'deferred', [takenAt(at('Wed 23:50'))]],
  ['a second Missed day', 'deferred', [missedAt(at('Wed 11:00')), missedAt(at('Thu 11:00'))]],
])('a check’s own deferral on top of %s leaves the check %s', (_, kind, entries) => {
  const chart = answered(aChart({ entries }), 'Thu 11:30', 'illness');

  expect(checkGate(chart, at('Thu 11:31')).kind).toBe(kind);
});
