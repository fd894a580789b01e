import {
  EPINEPHRINE_SITES,
  STANDARD_CALL,
  STANDARD_EPINEPHRINE,
  STANDARD_SECOND_DOSE,
} from '../clinical';
import type { ActionPlan, Medication, MedicationKind, PlanAction, TierLevel } from '../model';
import { MEDICATION_ROUTE_LABELS } from './labels';
import { givenText, medicationDoseText, medicationText } from './medication-text';
import { medicationForAction } from './medications';

/** An action of the plan, with one patient's medicine filled in. */
export interface GuideStep {
  id: string;
  role: PlanAction['role'] | 'epinephrine';
  title: string;
  /** Which medicine and how, or that none is recorded. Empty where there is nothing to say. */
  medicine: string;
  detail: string;
  medicationKind: MedicationKind | null;
  /** What the log says once the step is done. */
  logText: string;
}

// These ids are the same in every tier and plan, so epinephrine that was given stays given when
// the tier rises or a new plan arrives.
const EPINEPHRINE_ID = 'guide-epinephrine';
const CALL_ID = 'guide-call';
const SECOND_DOSE_ID = 'guide-second-dose';

const givesEpinephrine = (action: PlanAction): boolean =>
  action.role === 'medication' && action.medicationKind === 'epinephrine';
const isCall = (action: PlanAction): boolean => action.role === 'emergency_call';
const isSecondDose = (action: PlanAction): boolean => action.role === 'second_epinephrine';

/** `medications` are in the order of `medicationsOf`: the first of a kind is the one in force. */
export function guideSteps(
  plan: ActionPlan,
  tier: TierLevel,
  medications: Medication[],
): GuideStep[] {
  const planned = plan.tiers[tier].actions;
  const actions = tier === 'severe' ? withEmergencyActions(planned) : planned;
  const firstDose = actions.find(givesEpinephrine);
  const epinephrine = medicationForAction(firstDose ?? STANDARD_EPINEPHRINE, medications);

  return actions.map((action) => {
    if (action === firstDose) return epinephrineStep(action, epinephrine);
    if (action === actions.find(isSecondDose)) return secondDoseStep(action, epinephrine);
    if (action === actions.find(isCall)) return callStep(action);
    if (action.role === 'medication' || isSecondDose(action)) {
      return medicationStep(action, medicationForAction(action, medications));
    }
    return instructionStep(action);
  });
}

/** Epinephrine and the call come first, and the second dose is there, whatever the plan says. */
function withEmergencyActions(actions: PlanAction[]): PlanAction[] {
  const epinephrine = actions.find(givesEpinephrine) ?? STANDARD_EPINEPHRINE;
  const call = actions.find(isCall) ?? STANDARD_CALL;
  const rest = actions.filter((action) => action !== epinephrine && action !== call);
  const lacking = rest.some(isSecondDose) ? [] : [STANDARD_SECOND_DOSE];
  return [epinephrine, call, ...lacking, ...rest];
}

function instructionStep({ id, text, detail }: PlanAction): GuideStep {
  return {
    id,
    role: 'instruction',
    title: text,
    medicine: '',
    detail,
    medicationKind: null,
    logText: text,
  };
}

function callStep(action: PlanAction): GuideStep {
  return {
    ...instructionStep(action),
    id: CALL_ID,
    role: 'emergency_call',
    logText: 'Called emergency services',
  };
}

function medicationStep(action: PlanAction, medication: Medication | null): GuideStep {
  const { medicationKind } = action;
  const step: GuideStep = { ...instructionStep(action), role: 'medication', medicationKind };
  if (medication) {
    return {
      ...step,
      medicine: `${medicationText(medication)}, ${routeText(medication)}`,
      logText: givenText(medication),
    };
  }
  const kindIsKnown = medicationKind !== null && medicationKind !== 'other';
  return {
    ...step,
    medicine: 'Only if prescribed. None is recorded here.',
    logText: kindIsKnown ? `Gave the ${medicationKind}` : action.text,
  };
}

/** The title is always the app's own, so that it carries the dose. A clinic's words follow it. */
function epinephrineStep(action: PlanAction, medication: Medication | null): GuideStep {
  const clinicText = action.text === STANDARD_EPINEPHRINE.text ? '' : action.text;
  return {
    id: EPINEPHRINE_ID,
    role: 'epinephrine',
    title: `Use ${epinephrineText(medication)} now`,
    medicine: medication ? `${medication.name}, ${siteText(medication, 'first')}` : '',
    detail: [clinicText, action.detail].filter(Boolean).join('\n'),
    medicationKind: 'epinephrine',
    logText: `Gave ${epinephrineText(medication)}`,
  };
}

function secondDoseStep(action: PlanAction, medication: Medication | null): GuideStep {
  return {
    id: SECOND_DOSE_ID,
    role: 'second_epinephrine',
    title: action.text,
    medicine: medication ? `${medicationText(medication)}, ${siteText(medication, 'second')}` : '',
    detail: action.detail,
    medicationKind: 'epinephrine',
    logText: `Gave a second dose of ${epinephrineText(medication)}`,
  };
}

function epinephrineText(medication: Medication | null): string {
  return medication ? `epinephrine ${medicationDoseText(medication)}` : 'epinephrine';
}

function routeText(medication: Medication): string {
  return MEDICATION_ROUTE_LABELS[medication.route].toLowerCase();
}

function siteText(medication: Medication, dose: 'first' | 'second'): string {
  const { route } = medication;
  if (route === 'injection' || route === 'nasal') return EPINEPHRINE_SITES[route][dose];
  return routeText(medication);
}
