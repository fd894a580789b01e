import {
  aChart,
  aClinicPlan,
  aStepCopy,
  at,
  clearedAt,
  deferredAt,
  extraDoseAt,
  reactionAt,
  removed,
  takenAt,
  visitAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { sinceLastDose } from './since-last-dose';

const monday = takenAt(at('Mon 19:00'));

test.each([
  ['Tue 12:59', 'short'],
  ['Tue 13:00', 'ordinary'],
  ['Wed 19:00', 'ordinary'],
  ['Wed 19:01', 'long'],
])('after a dose on Monday at 19:00, the spacing at %s is %s', (time, spacing) => {
  expect(sinceLastDose(aChart({ entries: [monday] }), at(time)).spacing).toBe(spacing);
});

test.each([
  ['kept_dosing', 'not_logged'],
  ['allergist_cleared', 'long'],
])('after three empty days and a clearance of the kind %s, the spacing is %s', (basis, spacing) => {
  const clearance = clearedAt(at('Fri 18:00'), basis);
  const chart = aChart({ entries: [monday, clearance] });

  expect(sinceLastDose(chart, at('Fri 19:00')).spacing).toBe(spacing);
});

test('an extra dose is the last dose', () => {
  const extra = extraDoseAt(at('Mon 23:00'));

  expect(sinceLastDose(aChart({ entries: [monday, extra] }), at('Tue 16:00'))).toMatchObject({
    lastDose: extra,
    spacing: 'short',
  });
});

test('it lists the reactions and deferrals since, and no earlier or deleted ones', () => {
  const since = [reactionAt(at('Mon 19:20')), deferredAt(at('Tue 18:00'))];
  const others = [deferredAt(at('Mon 12:00'), 3), removed(reactionAt(at('Mon 20:00')))];

  const { events } = sinceLastDose(
    aChart({ entries: [monday, ...since, ...others] }),
    at('Wed 19:00'),
  );

  expect(events).toEqual(since);
});

test.each([
  ['reacted', true],
  ['tolerated', false],
])('after a visit with the outcome %s, it tells of a reaction: %s', (outcome, isTold) => {
  const dose = takenAt(at('Tue 10:00'), { place: 'clinic' });
  const entries = [dose, visitAt(at('Tue 10:00'), { outcome, doseId: dose.id })];

  expect(sinceLastDose(aChart({ entries }), at('Wed 19:00')).reactedAtClinic).toBe(isTold);
});

const onStepSix = takenAt(at('Mon 19:00'), { step: aStepCopy(6, { plannedMg: 80 }) });

test.each([
  ['is told before the next dose at home', { entries: [onStepSix] }, true],
  ['is not told after that dose', { entries: [onStepSix, takenAt(at('Tue 19:00'))] }, false],
  [
    'that came with a clinic’s link is told',
    { entries: [onStepSix], clinicPlan: aClinicPlan() },
    true,
  ],
])('a change of step %s', (_name, facts, isTold) => {
  expect(sinceLastDose(aChart(facts), at('Wed 19:00')).stepChange !== null).toBe(isTold);
});
