import {
  THREE_FOOD_STEP,
  aChart,
  at,
  pausedAt,
  openReactionAt,
  reactionAt,
  stepChangedAt,
  aStepCopy,
  takenAt,
  reactionDraftAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { countDays } from './day-counts';
import { todayStatus } from './today';

const now = at('Thu 18:00');
const addedAt = at('Wed 08:00');
const partly = (time) => takenAt(time, { step: THREE_FOOD_STEP, takenMg: { egg: 0 } });
const atTheClinic = takenAt(at('Thu 10:00'), { place: 'clinic' });

test.each([
  ['partial', { entries: [partly(at('Thu 08:00'))] }],
  ['clinic', { entries: [atTheClinic] }],
  ['reaction_open', { entries: [atTheClinic], phone: { reactionDraft: reactionDraftAt(now) } }],
  ['locked', { unlockedSince: null }],
  ['paused', { unlockedSince: null, entries: [pausedAt(at('Thu 09:00'))] }],
])('today can be %s', (status, facts) => {
  expect(todayStatus(aChart({ addedAt, ...facts }), now)).toBe(status);
});

test('a partly given dose and one at the clinic count as days dosed', () => {
  const chart = aChart({ entries: [partly(at('Wed 08:00')), atTheClinic] });

  expect(countDays(chart, now)).toMatchObject({ days: 2, dosed: 2 });
});

const taken = takenAt(at('Thu 17:00'));
const cutToTwelve = stepChangedAt(at('Thu 09:00'), { to: aStepCopy(3, { plannedMg: 12 }) });

test.each([
  ['a pause', [taken, pausedAt(at('Thu 17:30'))], 'paused'],
  ['epinephrine', [taken, reactionAt(at('Thu 17:20'), { holdCause: 'epinephrine' })], 'held'],
  ['a reaction open on another phone', [taken, openReactionAt(at('Thu 17:20'))], 'reaction_open'],
  ['ten times the advised amount', [takenAt(at('Thu 17:00'), { takenMg: 200 })], 'call_allergist'],
  ['more than the clinic had ordered', [cutToTwelve, taken], 'call_allergist'],
  ['another 20 minutes later', [taken, takenAt(at('Thu 17:20'))], 'call_allergist'],
])('a dose with %s does not read as a plain Taken', (_, entries, status) => {
  expect(todayStatus(aChart({ addedAt, entries }), now)).toBe(status);
});

test('an overdose stops being today’s status the next morning', () => {
  const chart = aChart({ entries: [takenAt(at('Wed 19:00'), { takenMg: 200 })] });

  expect(todayStatus(chart, at('Thu 07:00'))).toBe('due');
});

test('20 minutes after a dose at 23:50, the new day is not Due', () => {
  const chart = aChart({ entries: [takenAt(at('Wed 23:50'))] });

  expect(todayStatus(chart, at('Thu 00:10'))).toBe('too_soon');
});

test('a phone that needs an update says so, and not On hold', () => {
  expect(todayStatus(aChart({ addedAt, phone: { needsUpdate: true } }), now)).toBe('needs_update');
});

test('a severe reaction holds dosing though a wrong clock dated it days ahead', () => {
  const entries = [reactionAt(at('Sun 19:00'), { tier: 'severe' })];

  expect(todayStatus(aChart({ addedAt, entries }), now)).toBe('held');
});

test('a restore that changed the plan holds the dose', () => {
  const chart = aChart({ addedAt, phone: { restoreChanges: ['plan'] } });

  expect(todayStatus(chart, now)).toBe('server_restored');
});
