import { getLink } from '@smidgen/api/src/clinic/patients/find-links';
import { logEntries } from '@smidgen/api/src/db/schema';
import {
  activeHold,
  activePause,
  dayOf,
  patientRow,
  RECENT_DOSES,
  shiftDay,
  todayStatus,
} from '@smidgen/core';
import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import {
  aChart,
  aClinicPlan,
  aStepCopy,
  clearedAt,
  dailyDoses,
  deferredAt,
  lowerDoseAt,
  missedAt,
  nextVisitSetAt,
  openReactionAt,
  pausedAt,
  reactionAt,
  removed,
  resumedAt,
  stepChangedAt,
  takenAt,
  unlinkedAt,
  visitAt,
  visitCancelledAt,
} from '@smidgen/dev/samples';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpApi } from '../harness';
import { daysAgo, newAdmin, newPatient } from './portal';

const api = setUpApi('PostgreSQL');

function clearanceAt(time, earlier) {
  const holdKeys = activeHold(aChart({ entries: earlier }), time)?.keys ?? [];
  return clearedAt(time, 'allergist_cleared', holdKeys);
}

const EVENTS = [
  (time) => takenAt(time),
  (time) => removed(takenAt(time)),
  (time) => takenAt(time, { takenMg: 40 }),
  (time) => takenAt(time, { flags: ['during_hold'] }),
  (time) => missedAt(time),
  (time) => deferredAt(time, 336),
  (time) => reactionAt(time, { tier: 'moderate' }),
  (time) => removed(reactionAt(time, { tier: 'severe' })),
  (time) => pausedAt(time),
  (time) => resumedAt(time),
  (time) => unlinkedAt(time, { wasPaused: true }),
  (time) => ({ ...pausedAt(time), resumesOn: shiftDay(dayOf(time), 20) }),
  (time) => lowerDoseAt(time),
  (time) => stepChangedAt(time, { to: aStepCopy(3, { plannedMg: 12 }) }),
  (time) => visitAt(time, { outcome: 'reacted' }),
  (time) => nextVisitSetAt(time, { day: shiftDay(dayOf(time), 10), timeOfDay: null }),
  (time) => visitCancelledAt(time),
  (time) => openReactionAt(time),
  clearanceAt,
  (time, earlier) => removed(clearanceAt(time, earlier)),
];

const histories = fc
  .uniqueArray(fc.tuple(fc.nat(60), fc.constantFrom(...EVENTS)), {
    selector: ([days]) => days,
    minLength: 1,
  })
  .map((events) => {
    const entries = [];
    for (const [days, entryAt] of events.sort(([a], [b]) => b - a))
      entries.push(entryAt(daysAgo(days), entries));
    return entries;
  });

test('from part of the log, the portal finds the same hold, pause and status as a phone with all of it', async () => {
  const staff = await newAdmin(api);
  const now = daysAgo(0, '12:00');

  const agrees = fc.asyncProperty(histories, async (entries) => {
    const chart = aChart({ clinicPlan: aClinicPlan(), entries });
    await addLinkedFamily(staff.context, [chart]);

    const patient = await staff.read(`/patients/${chart.clinicPlan.linkId}`);

    expect(patient.today).toBe(todayStatus(chart, now));
    expect(patient.pause?.id).toBe(activePause(chart, now)?.id);
    expect(new Set(patient.hold?.holdKeys)).toEqual(new Set(activeHold(chart, now)?.keys));
  });
  await fc.assert(agrees, { seed: 7, numRuns: 60 });
});

test('the list’s row is the one that the rules give for the whole log', async () => {
  const now = daysAgo(0, '12:00');

  const agrees = fc.asyncProperty(histories, fc.nat(20), async (history, daysSinceDose) => {
    const doses = dailyDoses(RECENT_DOSES + 5, daysAgo(daysSinceDose, '08:00'));
    const { staff, chart } = await newPatient(api, { entries: [...history, ...doses] });
    const link = await getLink(api.database, staff.context.clinic.id, chart.clinicPlan.linkId);
    const stored = await api.database
      .select()
      .from(logEntries)
      .where(eq(logEntries.accountId, link.accountId));
    const counters = new Map(stored.map(({ id, counter }) => [id, counter]));

    const { rows } = await staff.read('/patients');

    const linked = { link: { ...link, timeZone: 'UTC' }, chart, counters };
    expect(rows).toEqual([patientRow(linked, now)]);
  });
  await fc.assert(agrees, { seed: 7, numRuns: 40 });
});

test('a visit’s dose that was recorded twice does not bring back an old lower dose', async () => {
  const officeDoses = ['clinic', 'family'].map((author) =>
    takenAt(daysAgo(20), { author, place: 'clinic' }),
  );
  const entries = [lowerDoseAt(daysAgo(90)), ...dailyDoses(60, daysAgo(21)), ...officeDoses];
  const { staff } = await newPatient(api, { entries });

  const { rows } = await staff.read('/patients');

  expect(rows[0].alerts.map(({ kind }) => kind)).not.toContain('lower_dose');
});
