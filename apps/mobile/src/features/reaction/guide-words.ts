import { BODY_SYSTEM_LABELS, firstName, triage } from '@smidgen/core';
import type { ActionPlan, Chart, TierLevel } from '@smidgen/core';

// A longer name would wrap in the title bar and push the emergency call off a small screen.
const NAME_CHARACTERS = 16;

export function guideSubtitle(chart: Chart | null, ...parts: (string | undefined)[]): string {
  const who = chart ? shortName(chart.patient.name) : 'Standard plan';
  return [who, ...parts].filter(Boolean).join(' · ');
}

function shortName(name: string): string {
  const letters = [...firstName(name)];
  return letters.slice(0, NAME_CHARACTERS).join('') + (letters.length > NAME_CHARACTERS ? '…' : '');
}

/** Why the tier is higher than any one symptom suggests. Undefined where it is not. */
export function tierReason(
  plan: ActionPlan,
  symptoms: string[],
  tier: TierLevel,
): string | undefined {
  const result = triage(plan, symptoms);
  if (result?.reason === 'two_systems') {
    const systems = result.systems.map((system) => BODY_SYSTEM_LABELS[system].toLowerCase());
    return `Symptoms in more than one body system (${systems.join(', ')}) make this severe.`;
  }
  if (result && result.tier !== tier) return `It stays ${tier}, the highest level that it reached.`;
  return undefined;
}
