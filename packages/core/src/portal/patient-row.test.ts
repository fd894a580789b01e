import { TZDate } from '@date-fns/tz';
import {
  aChart,
  aClinicPlan,
  aProtocol,
  acknowledgedAt,
  deferredAt,
  lowerDoseAt,
  missedAt,
  nextVisitSetAt,
  openReactionAt,
  pausedAt,
  reactionAt,
  resumedAt,
  takenAt,
  visitAt,
  visitCancelledAt,
} from '@smidgen/dev/samples';
import { addDays, addHours, addMilliseconds, addMinutes, subHours } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayOf, instantOf, shiftDay } from '../time';
import { expiringPatientRow, patientRow } from './patient-row';

const timeZone = 'America/New_York';
const MORNING = new TZDate('2027-03-01T08:00:00-05:00', timeZone);

function aLinkedChart(entries, plan = {}) {
  const chart = aChart({ clinicPlan: aClinicPlan(plan), entries });
  const link = {
    ...chart.patient,
    timeZone,
    lastSeenAt: instantOf(MORNING),
    reviewMarks: {},
    chartNumber: '',
    nextFollowUpOn: null,
  };
  return { link, chart, counters: new Map(entries.map(({ id }, index) => [id, index + 1])) };
}

test('an ordinary row holds until the patient’s midnight', () => {
  const { validUntil } = expiringPatientRow(aLinkedChart([takenAt(MORNING)]), MORNING);

  expect(instantOf(validUntil)).toBe('2027-03-02T05:00:00.000Z');
});

test('a row expires by the end of a deferral', () => {
  const patient = aLinkedChart([deferredAt(subHours(MORNING, 21), 24)]);

  const { row, validUntil } = expiringPatientRow(patient, MORNING);

  expect(row.today).toBe('deferred');
  expect(validUntil.getTime()).toBeGreaterThan(addHours(MORNING, 1).getTime());
  expect(validUntil.getTime()).toBeLessThanOrEqual(addHours(MORNING, 3).getTime());
});

test.each([
  ['since the last sync', 0, ['no_sync']],
  ['before the last sync', -2, ['no_sync', 'lower_dose']],
])('a restart rule counts only the days known to be empty, here those %s', (_when, days, kinds) => {
  const protocol = aProtocol({ restartRules: [{ afterDays: 1, percentOfDose: 50, doseCount: 2 }] });
  const patient = aLinkedChart([takenAt(addDays(MORNING, days))], { protocol });

  const { alerts } = patientRow(patient, addDays(MORNING, 3));

  expect(alerts.map(({ kind }) => kind)).toEqual(kinds);
});

test('a pause leaves the days before it that have not synced as Unknown', () => {
  const patient = aLinkedChart([takenAt(MORNING), pausedAt(addDays(MORNING, 5))]);

  const { lastSevenDays } = patientRow(patient, addDays(MORNING, 6));

  expect(lastSevenDays.map(({ status }) => status).join(' ')).toBe(
    'taken unknown unknown unknown unknown held held',
  );
});

test.each([
  ['days that have not synced', 0, 'unknown'],
  ['a known hold', -5, 'held'],
])('a reaction at a visit after %s leaves today as $2', (_before, days, today) => {
  const visitTime = addDays(MORNING, 6);
  const dose = takenAt(visitTime, { place: 'clinic' });
  const visit = visitAt(visitTime, { outcome: 'reacted', doseId: dose.id });
  const patient = aLinkedChart([takenAt(addDays(MORNING, days)), dose, visit]);

  expect(patientRow(patient, visitTime).today).toBe(today);
});

const EVENTS = [
  (time) => takenAt(time),
  (time) => takenAt(time, { takenMg: 40 }),
  (time) => missedAt(time),
  (time) => deferredAt(time, 3),
  (time) => deferredAt(time, 48),
  (time) => reactionAt(time, { tier: 'moderate' }),
  (time) => pausedAt(time),
  (time) => ({ ...pausedAt(time), resumesOn: shiftDay(dayOf(time), 1) }),
  (time) => resumedAt(time),
  (time) => openReactionAt(time),
  (time) => lowerDoseAt(time),
  (time) => nextVisitSetAt(time, { day: dayOf(MORNING), timeOfDay: '14:00' }),
  (time) => visitAt(time, { outcome: 'not_dosed' }),
  (time) => visitCancelledAt(time),
  (time) => acknowledgedAt(time),
];
const entries = fc
  .tuple(fc.constantFrom(...EVENTS), fc.integer({ min: -96 * 60, max: 48 * 60 }))
  .map(([entryAt, minutes]) => entryAt(addMinutes(MORNING, minutes)));

test('the rules give the same row at any time before it expires', () => {
  const staysTrue = fc.property(fc.array(entries), fc.nat(100), (log, percent) => {
    const patient = aLinkedChart(log);
    const { row, validUntil } = expiringPatientRow(patient, MORNING);
    const lastMs = validUntil.getTime() - MORNING.getTime() - 1;

    expect(patientRow(patient, addMilliseconds(MORNING, (lastMs * percent) / 100))).toEqual(row);
  });
  fc.assert(staysTrue, { seed: 7, numRuns: 150, unbiased: true });
});
