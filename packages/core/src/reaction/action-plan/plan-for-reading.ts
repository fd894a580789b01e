import type { DecimalMark } from '../../amounts';
import { BODY_SYSTEM_LABELS, STANDARD_CALL, SYMPTOMS_RETURN_HOURS } from '../../clinical';
import type { ActionPlan, PatientChart, TierLevel } from '../../model';
import { actionPlanInForce } from '../guide/action-plan-in-force';
import { guideSteps, type GuideStep } from '../guide/guide-steps';
import { symptomsOfTier } from '../guide/triage';
import { symptomsText } from '../labels';
import { medicationsOf } from '../medications/medications';

/** One tier of a patient's action plan, for the screen and the page that show it outside a reaction. */
export interface TierForReading {
  steps: GuideStep[];
  /** What leads to this tier, such as "Lungs": "Wheeze; repeated cough". */
  signs: { label: string; text: string }[];
}

interface ReadingSettings {
  emergencyNumber: string;
  decimalMark: DecimalMark;
}

export function tierForReading(
  chart: PatientChart,
  tier: TierLevel,
  { emergencyNumber, decimalMark }: ReadingSettings,
): TierForReading {
  const { plan } = actionPlanInForce(chart);
  const steps = guideSteps(plan, tier, medicationsOf(chart), decimalMark);
  return {
    steps: steps.map((step) => withEmergencyNumber(step, emergencyNumber)),
    signs: [...symptomsBySystem(plan, tier), ...(tier === 'severe' ? severeRules(plan) : [])],
  };
}

/** There is no call button here to show the number. */
function withEmergencyNumber(step: GuideStep, number: string): GuideStep {
  if (step.role !== 'emergency_call') return step;
  const hasOwnWords = step.title !== STANDARD_CALL.text;
  return { ...step, title: hasOwnWords ? `${step.title} (${number})` : `Call ${number}` };
}

function symptomsBySystem(plan: ActionPlan, tier: TierLevel): TierForReading['signs'] {
  const symptoms = symptomsOfTier(plan, tier);
  return [...new Set(symptoms.map(({ system }) => system))].map((system) => {
    const ids = symptoms.filter((symptom) => symptom.system === system).map(({ id }) => id);
    const text = symptomsText(ids);
    return {
      label: BODY_SYSTEM_LABELS[system],
      text: text.charAt(0) + text.slice(1).toLowerCase(),
    };
  });
}

function severeRules({ twoSystemsAreSevere }: ActionPlan): TierForReading['signs'] {
  const several = { label: 'Several', text: 'Milder symptoms in two or more body systems' };
  const again = {
    label: 'Again',
    text: `Any symptom that returns within ${SYMPTOMS_RETURN_HOURS}\u00A0hours of epinephrine`,
  };
  return twoSystemsAreSevere ? [several, again] : [again];
}
