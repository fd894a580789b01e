import {
  SYMPTOMS,
  TIER_LEVELS,
  actionPlanSchema,
  symptomTier,
  type ActionPlan,
  type Tier,
  type TierLevel,
} from '@smidgen/core';
import { z } from 'zod';

const tierLevelSchema = z.enum(TIER_LEVELS);

/** The form asks for each symptom's tier, so that none can be in two tiers, or in none. */
const valuesSchema = actionPlanSchema.omit({ tiers: true }).extend({
  symptomTiers: z.record(z.string(), tierLevelSchema),
  actions: z.record(tierLevelSchema, actionPlanSchema.shape.tiers.shape.mild.shape.actions),
});
export type ActionPlanValues = z.infer<typeof valuesSchema>;

export function actionPlanOf({ symptomTiers, actions, ...rest }: ActionPlanValues): ActionPlan {
  const tier = (level: TierLevel): Tier => ({
    symptoms: SYMPTOMS.map(({ id }) => id).filter((id) => symptomTiers[id] === level),
    actions: actions[level],
  });
  return {
    ...rest,
    tiers: { mild: tier('mild'), moderate: tier('moderate'), severe: tier('severe') },
  };
}

export const actionPlanFormSchema = valuesSchema.transform(actionPlanOf);

export function actionPlanValues(plan: ActionPlan): ActionPlanValues {
  const { mild, moderate, severe } = plan.tiers;
  return {
    name: plan.name,
    twoSystemsAreSevere: plan.twoSystemsAreSevere,
    symptomTiers: Object.fromEntries(SYMPTOMS.map(({ id }) => [id, symptomTier(plan, id)])),
    actions: { mild: mild.actions, moderate: moderate.actions, severe: severe.actions },
  };
}
