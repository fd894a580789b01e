import {
  aChart,
  aClinicPlan,
  aStandardPlan,
  at,
  deferredAt,
  extraDoseAt,
  missedAt,
  pausedAt,
  reactionAt,
  removed,
  resumedAt,
  takenAt,
  reactionDraftAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { instantOf } from '../../time';
import { doseBlocks, doseGate, visibleBlocks } from './dose-blocks';

const endedLink = aClinicPlan({ unlinkedAt: '2027-01-04T12:00:00.000Z' });

test('every block that applies is listed, in order', () => {
  const chart = aChart({
    unlockedSince: null,
    phone: { reactionDraft: reactionDraftAt(at('Thu 18:00')) },
    clinicPlan: endedLink,
    entries: [
      reactionAt(at('Mon 23:30'), { tier: 'moderate' }),
      takenAt(at('Tue 00:10')),
      pausedAt(at('Tue 07:00')),
      deferredAt(at('Tue 07:30')),
    ],
  });

  expect(doseBlocks(chart, at('Tue 08:00')).map(({ kind }) => kind)).toEqual([
    'locked',
    'already_taken',
    'reaction_open',
    'no_plan',
    'paused',
    'on_hold',
    'deferred',
    'too_soon',
  ]);
});

test('a caller that ignores today’s dose sees the pause behind it', () => {
  const chart = aChart({ entries: [takenAt(at('Tue 06:00')), pausedAt(at('Tue 07:00'))] });

  expect(doseGate(chart, at('Tue 08:00'), ['already_taken']).kind).toBe('paused');
});

test.each([
  ['log_unreadable', { logUnreadable: true }],
  ['needs_update', { needsUpdate: true }],
])('with %s, doses that can’t be read don’t look like a break', (kind, phone) => {
  const chart = aChart({ phone, entries: [takenAt(at('Mon 19:00'))] });

  expect(doseBlocks(chart, at('Sun 08:00'))).toEqual([{ kind }]);
});

test('the gate opens again on the day after a dose', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 19:00'))] });

  expect(doseGate(chart, at('Tue 07:00')).kind).toBe('open');
});

test('a dose at 23:55 makes 00:05 too soon, until 11:55', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 23:55'))] });

  expect(doseGate(chart, at('Tue 00:05'))).toEqual({ kind: 'too_soon', until: at('Tue 11:55') });
});

test('an extra dose starts the 12 hours again', () => {
  const extra = extraDoseAt(at('Mon 22:00'));
  const chart = aChart({ entries: [takenAt(at('Mon 08:00')), extra] });

  expect(doseGate(chart, at('Tue 08:00'))).toEqual({ kind: 'too_soon', until: at('Tue 10:00') });
});

test.each([
  ['Mon 18:59', 'deferred'],
  ['Mon 19:00', 'open'],
])('after a 3-hour deferral at 16:00, the gate at %s is %s', (time, kind) => {
  const chart = aChart({ entries: [deferredAt(at('Mon 16:00'), 3)] });

  expect(doseGate(chart, at(time)).kind).toBe(kind);
});

test('a short deferral does not cut a longer one short', () => {
  const chart = aChart({ entries: [deferredAt(at('Mon 08:00')), deferredAt(at('Mon 09:00'), 3)] });

  expect(doseGate(chart, at('Mon 10:00')).until).toEqual(at('Tue 08:00'));
});

test.each([
  ['deferral', deferredAt(at('Mon 16:00'))],
  ['dose', takenAt(at('Mon 16:00'))],
])('a deleted %s blocks nothing', (_, entry) => {
  expect(doseGate(aChart({ entries: [removed(entry)] }), at('Mon 17:00')).kind).toBe('open');
});

const mondayPause = pausedAt(at('Mon 09:00'));

test.each([
  ['a resume ends a pause', [mondayPause, resumedAt(at('Sat 09:00'))], 'Sat 19:00', 'open'],
  [
    'a resume does not end a later pause',
    [mondayPause, resumedAt(at('Tue 09:00')), pausedAt(at('Tue 10:00'))],
    'Tue 19:00',
    'paused',
  ],
  ['a pause holds though the clock is behind', [pausedAt(at('Fri 09:00'))], 'Mon 19:00', 'paused'],
])('%s', (_, entries, time, kind) => {
  expect(doseGate(aChart({ entries }), at(time)).kind).toBe(kind);
});

test('a dose dated more than a day ahead blocks nothing', () => {
  const chart = aChart({ addedAt: at('Mon 08:00'), entries: [takenAt(at('Thu 19:00'))] });

  expect(doseGate(chart, at('Mon 19:00')).kind).toBe('open');
});

test('a standard step from before a clinic link does not come back on unlinking', () => {
  const chart = aChart({ clinicPlan: endedLink, standardPlan: aStandardPlan() });

  expect(doseGate(chart, at('Thu 19:00')).kind).toBe('no_plan');
});

test('a standard step chosen after unlinking is the plan', () => {
  const standardPlan = aStandardPlan({ followsLinkId: endedLink.linkId });
  const chart = aChart({ clinicPlan: endedLink, standardPlan });

  expect(doseGate(chart, at('Thu 19:00'))).toMatchObject({ treatment: { mode: 'standard' } });
});

test('a hold is told of once, without the two Missed days that led to it', () => {
  const entries = [takenAt(at('Mon 19:00')), missedAt(at('Tue 23:00')), missedAt(at('Wed 23:00'))];

  expect(visibleBlocks(aChart({ entries }), at('Fri 09:00'))).toMatchObject([{ kind: 'on_hold' }]);
});

test.each([
  ['Thu 09:00', ['locked']],
  ['Fri 09:00', ['locked', 'on_hold']],
])('with no dose since Monday and a lock from %s, Saturday shows %j', (time, kinds) => {
  const lock = { unlockedSince: null, lockedSince: at(time).toISOString() };
  const chart = aChart({ entries: [takenAt(at('Mon 19:00'))], ...lock });

  expect(visibleBlocks(chart, at('Sat 09:00')).map(({ kind }) => kind)).toEqual(kinds);
});

test('a deferral says to wait out the 12 hours after a dose that was given anyway', () => {
  const given = extraDoseAt(at('Thu 18:00'), 'during_deferral');
  const chart = aChart({ entries: [deferredAt(at('Wed 18:30')), given] });

  expect(instantOf(doseGate(chart, at('Thu 18:05')).until)).toBe(instantOf(at('Fri 06:00')));
});
