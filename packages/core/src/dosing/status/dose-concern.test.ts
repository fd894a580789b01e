import {
  aChart,
  at,
  deferredAt,
  extraDoseAt,
  nextVisitSetAt,
  pausedAt,
  reactionAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { doseConcern, recentUnplannedDose } from './dose-concern';

const dose = takenAt(at('Wed 21:00'));
const deferral = deferredAt(at('Wed 17:00'), 24);

test.each([
  ['in another phone’s deferral', [deferral, dose]],
  ['in a pause', [pausedAt(at('Wed 17:00')), dose]],
  ['in a hold', [reactionAt(at('Wed 17:00'), { tier: 'severe' }), dose]],
  ['on a visit day', [nextVisitSetAt(at('Tue 09:00'), { day: dose.day, timeOfDay: null }), dose]],
  ['after a Defer result', [{ ...dose, flags: ['told_to_defer'] }]],
])('a dose %s is unplanned', (_, entries) => {
  expect(recentUnplannedDose(aChart({ entries }), at('Wed 21:30')).id).toBe(dose.id);
});

test('a deferral that begins after a dose does not make it unplanned', () => {
  const chart = aChart({ entries: [dose, deferredAt(at('Wed 21:15'), 24)] });

  expect(recentUnplannedDose(chart, at('Wed 21:30'))).toBeNull();
});

test.each([
  ['Thu 08:59', true],
  ['Thu 09:00', false],
])('an unplanned dose at 21:00 is still recent at %s: %s', (time, isRecent) => {
  const chart = aChart({ entries: [deferral, dose] });

  expect(recentUnplannedDose(chart, at(time)) !== null).toBe(isRecent);
});

test('an extra dose is no second dose once the day’s other entry is deleted', () => {
  const extra = extraDoseAt(at('Wed 21:30'));

  expect(doseConcern(aChart({ entries: [removed(dose), extra] }), at('Wed 22:00'))).toBeNull();
});
