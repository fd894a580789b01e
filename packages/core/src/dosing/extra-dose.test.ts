import { aChart, at, deferredAt, momentAt, saved, takenAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { recentExtraDose, recordExtraDose } from './extra-dose';

function recordLastNight(chart) {
  return recordExtraDose(chart, { givenAt: at('Wed 21:00'), note: '' }, momentAt(at('Thu 08:00')));
}

test.each([
  ['second_dose', takenAt(at('Wed 08:00'))],
  ['during_deferral', deferredAt(at('Wed 19:00'), 3)],
])('an extra dose is recorded as %s by what stood at its own time', (circumstance, entry) => {
  const decision = recordLastNight(aChart({ entries: [entry] }));

  expect(decision.changes).toMatchObject([{ data: { circumstance } }]);
});

test('an extra dose is refused where it would be the day’s only one', () => {
  const chart = aChart({ entries: [takenAt(at('Thu 07:00'))] });

  expect(recordLastNight(chart).message).toContain('a dose already given');
});

test.each([
  ['Thu 08:59', true],
  ['Thu 09:00', false],
])('an extra dose at 21:00 is still recent at %s: %s', (time, isRecent) => {
  const dosed = aChart({ entries: [takenAt(at('Wed 08:00'))] });

  const chart = saved(dosed, recordLastNight(dosed));

  expect(recentExtraDose(chart, at(time)) !== null).toBe(isRecent);
});
