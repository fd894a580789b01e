import {
  clinicHoldLabel,
  currentPlan,
  dayOf,
  dayOnStep,
  daysBetween,
  type LinkedPatient,
} from '@smidgen/core';
import { and, countDistinct, eq, isNull, lte, max, min } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { logEntries } from '../../db/schema';
import { counterOf } from '../../services/sync/cursor';
import { auditView } from '../audit';
import type { StaffContext } from '../context';
import { assessPatient } from './assess-patient';
import { readCurrentChart, type CurrentChart } from './current-charts';
import { getLink, isEntryOf } from './find-links';
import { patientRow } from './patient-row';

async function readAdherence(
  database: Queryable,
  { link, now }: CurrentChart,
): Promise<LinkedPatient['adherence']> {
  const today = dayOf(now);
  const { day, kind, removedAt } = logEntries;
  const [doses] = await database
    .select({ dosedDays: countDistinct(day), firstDay: min(day), lastDay: max(day) })
    .from(logEntries)
    .where(and(isEntryOf(link), eq(kind, 'dose'), isNull(removedAt), lte(day, today)));
  if (!doses?.firstDay) return { dosedDays: 0, totalDays: 0 };

  // Today counts once it is dosed. Until then there is still time.
  const totalDays = daysBetween(doses.firstDay, today) + (doses.lastDay === today ? 1 : 0);
  return { dosedDays: doses.dosedDays, totalDays };
}

/** A pause or a release is an entry, and matters as much as the plan itself. */
function phoneHasCurrentPlan({ link, chart, counters }: CurrentChart): boolean {
  const clinicEntries = chart.entries.filter(({ author }) => author === 'clinic');
  const written = [link.planCounter, ...clinicEntries.map(({ id }) => counters.get(id) ?? 0)];
  return Math.max(...written) <= (counterOf(link.lastCursor, link) ?? 0);
}

export async function readPatient(
  { database, clinic, clock }: StaffContext,
  linkId: string,
): Promise<LinkedPatient> {
  const link = await getLink(database, clinic.id, linkId);
  const current = await readCurrentChart(database, link, clock.now());
  const plan = currentPlan(current.chart);
  if (!plan) throw new Error('A live link has no plan.');

  const assessment = assessPatient(current);
  const { hold, pause } = assessment.standing;

  return {
    ...patientRow(current, assessment),
    weightKg: link.patient.weightKg,
    plan: link.plan,
    lastSyncAt: link.lastSyncAt,
    phoneHasCurrentPlan: phoneHasCurrentPlan(current),
    dayOnStep: dayOnStep(plan, current.now),
    adherence: await readAdherence(database, current),
    hold: hold && { label: clinicHoldLabel(hold), holdKeys: hold.keys },
    pause: pause && { since: pause.deviceTime, note: pause.note },
  };
}

export async function viewPatient(context: StaffContext, linkId: string): Promise<LinkedPatient> {
  const patient = await readPatient(context, linkId);
  await auditView(context, 'viewed_patient', linkId);
  return patient;
}
