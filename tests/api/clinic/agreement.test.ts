import { findLinks } from '@smidgen/api/src/portal/patients/find-links';
import { rankPatients } from '@smidgen/api/src/portal/patients/rank-patients';
import { activeHold, activePause, todayStatus } from '@smidgen/core';
import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import {
  aChart,
  aClinicPlan,
  deferredAt,
  entryBaseAt,
  missedAt,
  pausedAt,
  reactionAt,
  removed,
  resumedAt,
  takenAt,
} from '@smidgen/dev/samples';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpApi } from '../harness';
import { daysAgo, linkPatient, newAdmin } from './portal';

const api = setUpApi('PostgreSQL');

function clearanceAt(time, earlier) {
  const holdKeys = activeHold(aChart({ entries: earlier }), time)?.keys ?? [];
  return { ...entryBaseAt(time), kind: 'clearance', basis: 'allergist_cleared', holdKeys };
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
  (time) => ({ ...entryBaseAt(time), kind: 'unlink', clinicName: 'Hillside', wasPaused: true }),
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
    expect(patient.pause?.since).toBe(activePause(chart, now)?.deviceTime);
    expect(new Set(patient.hold?.holdKeys)).toEqual(new Set(activeHold(chart, now)?.keys));
  });
  await fc.assert(agrees, { seed: 7, numRuns: 60 });
});

test('a patient is ranked by the needs that their own page shows', async () => {
  const staff = await newAdmin(api);
  const doseDays = fc.array(fc.integer({ min: -3, max: 20 }), { maxLength: 20, size: 'max' });

  const agrees = fc.asyncProperty(histories, doseDays, async (history, days) => {
    const doses = days.map((day, index) => takenAt(daysAgo(day, `08:${10 + index}`)));
    const { chart, read } = await linkPatient(api, staff, { entries: [...history, ...doses] });
    const links = await findLinks(api.database, staff.context.clinic.id, [chart.clinicPlan.linkId]);

    const [{ needs }] = await rankPatients(api.database, links, api.now);

    expect(needs).toEqual((await read()).needs);
  });
  await fc.assert(agrees, { seed: 7, numRuns: 60 });
});
