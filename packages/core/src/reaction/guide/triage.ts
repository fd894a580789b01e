import { ALWAYS_SEVERE_SYSTEMS, SYMPTOMS, type BodySystem, type Symptom } from '../../clinical';
import type { ActionPlan, TierLevel } from '../../model';

export const TIERS_SEVERE_FIRST: readonly TierLevel[] = ['severe', 'moderate', 'mild'];

type Triage =
  | { tier: TierLevel; reason: 'symptom'; symptomId: string }
  | { tier: 'severe'; reason: 'two_systems'; systems: BodySystem[] };

export function highestTier(...tiers: (TierLevel | null | undefined)[]): TierLevel | null {
  return TIERS_SEVERE_FIRST.find((tier) => tiers.includes(tier)) ?? null;
}

/** A symptom that the plan does not place is severe. */
export function symptomTier(plan: ActionPlan, symptomId: string): TierLevel {
  const symptom = SYMPTOMS.find(({ id }) => id === symptomId);
  if (!symptom || ALWAYS_SEVERE_SYSTEMS.includes(symptom.system)) return 'severe';

  const placed = TIERS_SEVERE_FIRST.find((tier) => plan.tiers[tier].symptoms.includes(symptomId));
  return placed ?? 'severe';
}

export function symptomsOfTier(plan: ActionPlan, tier: TierLevel): Symptom[] {
  return SYMPTOMS.filter(({ id }) => symptomTier(plan, id) === tier);
}

/** Null with no symptoms. */
export function triage(plan: ActionPlan, symptomIds: string[]): Triage | null {
  const worst = worstSymptom(plan, symptomIds);
  if (worst?.tier === 'severe' || !plan.twoSystemsAreSevere) return worst;

  const picked = SYMPTOMS.filter(({ id }) => symptomIds.includes(id));
  const systems = [...new Set(picked.map(({ system }) => system))];
  return systems.length >= 2 ? { tier: 'severe', reason: 'two_systems', systems } : worst;
}

function worstSymptom(plan: ActionPlan, symptomIds: string[]): Triage | null {
  for (const tier of TIERS_SEVERE_FIRST) {
    const symptomId = symptomIds.find((id) => symptomTier(plan, id) === tier);
    if (symptomId) return { tier, reason: 'symptom', symptomId };
  }
  return null;
}
