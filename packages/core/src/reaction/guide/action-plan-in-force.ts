import { STANDARD_ACTION_PLAN } from '../../clinical';
import type { ActionPlan, PatientChart } from '../../model';

export type ActionPlanInForce =
  | { source: 'standard'; plan: ActionPlan }
  | { source: 'clinic' | 'former_clinic'; plan: ActionPlan; clinicName: string };

/** A former clinic's plan serves until the family chooses a new dosing plan. */
export function actionPlanInForce({
  clinicPlan,
  standardPlan,
}: Pick<PatientChart, 'clinicPlan' | 'standardPlan'>): ActionPlanInForce {
  if (!clinicPlan?.actionPlan || standardPlan?.followsLinkId === clinicPlan.linkId) {
    return { source: 'standard', plan: STANDARD_ACTION_PLAN };
  }
  return {
    source: clinicPlan.unlinkedAt === null ? 'clinic' : 'former_clinic',
    plan: clinicPlan.actionPlan,
    clinicName: clinicPlan.clinic.name,
  };
}
