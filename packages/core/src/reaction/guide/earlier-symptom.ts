import { subHours } from 'date-fns/subHours';
import { REACTION_OPEN_HOURS } from '../../model';
import type { ActionPlan, Entry, Instant, OpenReaction } from '../../model';
import { instantOf } from '../../time';
import { reactionsIn } from './current-reaction';
import { tierOf } from './open-reaction';
import { triage } from './triage';

export interface EarlierSymptom {
  symptomId: string;
  since: Instant;
}

/**
 * A mild reaction is often saved while its symptom lasts, so the next symptom begins a new one.
 * This finds a symptom from the hours before that would make this one severe.
 */
export function earlierSymptomToAskAbout(
  open: OpenReaction,
  entries: Entry[],
  plan: ActionPlan,
): EarlierSymptom | undefined {
  if (tierOf(open, plan) === 'severe') return undefined;

  const earliest = instantOf(subHours(open.startedAt, REACTION_OPEN_HOURS));
  return reactionsIn(entries)
    .filter(({ removedAt }) => removedAt === null)
    .filter(({ deviceTime }) => earliest < deviceTime && deviceTime < open.openUntil)
    .flatMap(({ symptoms, deviceTime }) =>
      symptoms.map((symptomId) => ({ symptomId, since: deviceTime })),
    )
    .filter(({ symptomId }) => !open.recordedSymptoms.includes(symptomId))
    .findLast(({ symptomId }) => triage(plan, [...open.symptoms, symptomId])?.tier === 'severe');
}
