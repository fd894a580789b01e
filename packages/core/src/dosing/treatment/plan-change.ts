import type { z } from 'zod';
import { clinicPlanSchema, linkedPlan, type PatientChart } from '../../model';

/** The version of the clinic's plan that this phone has announced. */
export const seenPlanSchema = clinicPlanSchema.pick({ linkId: true, version: true });
export type SeenPlan = z.infer<typeof seenPlanSchema>;

/** The version to announce before the next dose, if the clinic has changed its plan. */
export function unseenPlan(chart: PatientChart, seen: SeenPlan | null): SeenPlan | null {
  const plan = linkedPlan(chart);
  if (!plan) return null;
  const { linkId, version } = plan;
  const seenVersion = seen?.linkId === linkId ? seen.version : 1;
  return version === seenVersion ? null : { linkId, version };
}
