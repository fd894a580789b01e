import { STANDARD_ACTION_PLAN } from '../clinical';
import type { ActionDone, Medication, TierLevel } from '../model';
import { guideSteps, type GuideStep } from './guide-steps';
import { givenText } from './medication-text';

export type Treatment = Pick<GuideStep, 'id' | 'logText' | 'medicationKind'>;

/** What can be ticked for a reaction that is over: what its record holds, then the usual ones. */
export function treatmentChoices(medications: Medication[], recorded: ActionDone[]): Treatment[] {
  const stepsOf = (tier: TierLevel): GuideStep[] =>
    guideSteps(STANDARD_ACTION_PLAN, tier, medications);
  const usual = [
    ...stepsOf('mild').filter(({ role }) => role === 'medication'),
    ...medications.filter(({ kind }) => kind !== 'epinephrine').map(medicineTreatment),
    ...stepsOf('severe').filter(({ medicationKind }) => medicationKind === 'epinephrine'),
    ...stepsOf('severe').filter(({ role }) => role === 'emergency_call'),
  ];

  const choices = recorded.map(recordedTreatment);
  for (const choice of usual) {
    const listed = choices.some(
      ({ id, logText }) => id === choice.id || logText === choice.logText,
    );
    if (!listed) choices.push(choice);
  }
  return choices;
}

function recordedTreatment({ actionId, text, medicationKind }: ActionDone): Treatment {
  return { id: actionId, logText: text, medicationKind };
}

function medicineTreatment(medication: Medication): Treatment {
  return { id: medication.id, logText: givenText(medication), medicationKind: medication.kind };
}
