import type { z } from 'zod';
import { clinicPlanSchema, type Chart } from '../model';

/** The version of the clinic's plan that this phone has announced. */
export const seenPlanSchema = clinicPlanSchema.pick({ linkId: true, version: true });
export type SeenPlan = z.infer<typeof seenPlanSchema>;

/** The version to announce before the next dose, if the clinic has changed its plan. */
export function unseenPlan({ clinicPlan }: Chart, seen: SeenPlan | null): SeenPlan | null {
  if (!clinicPlan || clinicPlan.unlinkedAt !== null) return null;
  const { linkId, version } = clinicPlan;
  const seenVersion = seen?.linkId === linkId ? seen.version : 1;
  return version === seenVersion ? null : { linkId, version };
}
