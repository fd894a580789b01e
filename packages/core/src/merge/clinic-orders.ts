import { z } from 'zod';
import { activePause } from '../dosing';
import {
  linkedPlan,
  RECENT_DAYS,
  RESTORE_CHANGES,
  type PatientChart,
  type RestoreChange,
} from '../model';
import { dayOf, shiftDay } from '../time';

/** What a clinic has ordered for a patient, as text that is only good for comparing. */
export const clinicOrdersSchema = z.record(z.enum(RESTORE_CHANGES), z.string());
export type ClinicOrders = z.infer<typeof clinicOrdersSchema>;

export function clinicOrders(chart: PatientChart, now: Date): ClinicOrders {
  const plan = linkedPlan(chart);
  const pause = activePause(chart, now);
  const entries = chart.entries.filter((entry) => entry.author === 'clinic' && !entry.removedAt);
  const lowerDose = entries.findLast((entry) => entry.kind === 'lower_dose');
  const firstRecentDay = shiftDay(dayOf(now), -RECENT_DAYS);
  const dose = entries.findLast(({ kind, day }) => kind === 'dose' && day >= firstRecentDay);
  return {
    link: plan?.linkId ?? '',
    pause: pause ? (pause.resumesOn ?? 'until resumed') : '',
    plan: JSON.stringify([
      plan?.stepId,
      plan?.protocol,
      plan?.actionPlan,
      plan?.medications,
      lowerDose?.id,
    ]),
    clinic_dose: dose?.day ?? '',
  };
}

/** A changed link changes all the rest, so it is named alone. */
export function changedOrders(before: ClinicOrders, after: ClinicOrders): RestoreChange[] {
  if (before.link !== after.link) return ['link'];
  return RESTORE_CHANGES.filter((change) => before[change] !== after[change]);
}
