import {
  BODY_SYSTEM_LABELS,
  SYMPTOMS_RETURN_HOURS,
  epinephrineDoses,
  highestTier,
  triage,
} from '@smidgen/core';
import type { ActionDone, ActionPlan, TierLevel } from '@smidgen/core';

/** Why every symptom counts as severe. Undefined unless epinephrine is among what was given. */
export function afterEpinephrineText(given: ActionDone[]): string | undefined {
  if (epinephrineDoses(given).length === 0) return undefined;
  return `Any symptom that comes within ${SYMPTOMS_RETURN_HOURS}\u00A0hours of epinephrine is severe.`;
}

/** Why the tier is higher than any one symptom suggests. Undefined where it is not. */
export function tierReason(
  plan: ActionPlan,
  symptoms: string[],
  tier: TierLevel,
  givenEarlier: ActionDone[],
): string | undefined {
  const afterEpinephrine = afterEpinephrineText(givenEarlier);
  if (afterEpinephrine && tier === 'severe') return afterEpinephrine;

  const result = triage(plan, symptoms);
  if (!result || highestTier(result.tier, tier) !== tier) return undefined;

  if (result.reason === 'two_systems') {
    const systems = result.systems.map((system) => BODY_SYSTEM_LABELS[system].toLowerCase());
    return `Symptoms in more than one body system (${systems.join(', ')}) make this severe.`;
  }
  return result.tier === tier ? undefined : `It stays ${tier}, the highest level that it reached.`;
}
