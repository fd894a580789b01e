import {
  aChart,
  aClinicPlan,
  aStandardPlan,
  at,
  deferredAt,
  entryBaseAt,
  pausedAt,
  reactionAt,
  removed,
  resumedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { doseGate } from './gate';

const endedLink = aClinicPlan({ unlinkedAt: '2027-01-04T12:00:00.000Z' });

const BLOCKS_IN_ORDER = [
  ['locked', { unlockedSince: null }],
  ['already_taken', { entries: [takenAt(at('Tue 00:10'))] }],
  ['reaction_open', { reactionOpen: true }],
  ['log_unreadable', { logUnreadable: true }],
  ['no_plan', { clinicPlan: endedLink }],
  ['paused', { entries: [pausedAt(at('Tue 07:00'))] }],
  ['on_hold', { entries: [reactionAt(at('Mon 23:30'), { tier: 'moderate' })] }],
  ['deferred', { entries: [deferredAt(at('Tue 07:30'))] }],
  ['too_soon', { entries: [takenAt(at('Mon 23:00'))] }],
];

test.each(BLOCKS_IN_ORDER.map(([kind], index) => [kind, BLOCKS_IN_ORDER.slice(index)]))(
  '%s wins over every block below it',
  (kind, blocks) => {
    const facts = blocks.map(([, fact]) => fact);
    const entries = facts.flatMap((fact) => fact.entries ?? []);

    expect(doseGate(aChart(Object.assign({}, ...facts, { entries })), at('Tue 08:00')).kind).toBe(
      kind,
    );
  },
);

test('the gate opens again on the day after a dose', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 19:00'))] });

  expect(doseGate(chart, at('Tue 07:00')).kind).toBe('open');
});

test('a dose at 23:55 makes 00:05 too soon, until 11:55', () => {
  const chart = aChart({ entries: [takenAt(at('Mon 23:55'))] });

  expect(doseGate(chart, at('Tue 00:05'))).toEqual({ kind: 'too_soon', until: at('Tue 11:55') });
});

test('an extra dose starts the 12 hours again', () => {
  const extra = {
    ...entryBaseAt(at('Mon 22:00')),
    kind: 'extra_dose',
    circumstance: 'second_dose',
  };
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

test('a resume ends a pause', () => {
  const chart = aChart({ entries: [pausedAt(at('Mon 09:00')), resumedAt(at('Sat 09:00'))] });

  expect(doseGate(chart, at('Sat 19:00')).kind).toBe('open');
});

test('a resume does not end a later pause', () => {
  const entries = [
    pausedAt(at('Mon 09:00')),
    resumedAt(at('Tue 09:00')),
    pausedAt(at('Tue 10:00')),
  ];

  expect(doseGate(aChart({ entries }), at('Tue 19:00')).kind).toBe('paused');
});

test('a pause holds on a phone whose clock is days behind', () => {
  const chart = aChart({ entries: [pausedAt(at('Fri 09:00'))] });

  expect(doseGate(chart, at('Mon 19:00')).kind).toBe('paused');
});

test.each([
  ['dose', takenAt(at('Thu 19:00'))],
  ['deferral', deferredAt(at('Thu 19:00'))],
  ['reaction', reactionAt(at('Thu 19:00'), { tier: 'severe' })],
])('a %s dated more than a day ahead blocks nothing', (_, entry) => {
  const chart = aChart({ addedAt: at('Mon 08:00'), entries: [entry] });

  expect(doseGate(chart, at('Mon 19:00')).kind).toBe('open');
});

test('a standard step from before a clinic link does not come back on unlinking', () => {
  const chart = aChart({ clinicPlan: endedLink, standardPlan: aStandardPlan() });

  expect(doseGate(chart, at('Thu 19:00')).kind).toBe('no_plan');
});

test('a standard step chosen after unlinking is the plan', () => {
  const standardPlan = aStandardPlan({ followsLinkId: endedLink.linkId });
  const chart = aChart({ clinicPlan: endedLink, standardPlan });

  expect(doseGate(chart, at('Thu 19:00'))).toMatchObject({ plan: { mode: 'standard' } });
});
