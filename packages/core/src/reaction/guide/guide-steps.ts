import type { DecimalMark } from '../../amounts';
import { STANDARD_CALL, STANDARD_EPINEPHRINE, STANDARD_SECOND_DOSE } from '../../clinical';
import type { ActionPlan, Medication, MedicationKind, PlanAction, TierLevel } from '../../model';
import { medicationForAction } from '../medications/medications';
import { epinephrineText, medicineWords } from './medicine-words';

/** An action of the plan, with one patient's medicine filled in. */
export interface GuideStep {
  id: string;
  role: PlanAction['role'] | 'epinephrine';
  title: string;
  /** Which medicine and how, or that none is recorded. Empty where there is nothing to say. */
  medicine: string;
  detail: string;
  medicationKind: MedicationKind | null;
  /** Null where it is not known which medicine the step gives. */
  medicationId: string | null;
  /** What the log says once the step is done. */
  logText: string;
}

// These ids are the same in every tier and plan, so epinephrine that was given stays given when
// the tier rises or a new plan arrives.
export const FIRST_DOSE_ID = 'guide-epinephrine';
export const SECOND_DOSE_ID = 'guide-second-dose';
const CALL_ID = 'guide-call';

const givesEpinephrine = (action: PlanAction): boolean =>
  action.role === 'medication' && action.medicationKind === 'epinephrine';
const isCall = (action: PlanAction): boolean => action.role === 'emergency_call';
const isSecondDose = (action: PlanAction): boolean => action.role === 'second_epinephrine';

/** `medications` are in the order of `medicationsOf`: the first of a kind is the one in force. */
export function guideSteps(
  plan: ActionPlan,
  tier: TierLevel,
  medications: Medication[],
  decimalMark: DecimalMark = '.',
): GuideStep[] {
  const planned = plan.tiers[tier].actions;
  const actions = tier === 'severe' ? withEmergencyActions(planned) : planned;
  const firstDose = actions.find(givesEpinephrine);
  const device = medicationForAction(firstDose ?? STANDARD_EPINEPHRINE, medications);

  return actions.map((action) => {
    if (action === actions.find(isCall)) return callStep(action);
    if (action === actions.find(isSecondDose)) return secondDoseStep(action, device, decimalMark);
    if (action.role !== 'medication' && !isSecondDose(action)) return instructionStep(action);

    const step = medicationStep(action, medicationForAction(action, medications), decimalMark);
    if (action === firstDose) {
      const urgentWords = tier === 'severe' && urgentEpinephrineWords(action, device, decimalMark);
      return { ...step, ...urgentWords, id: FIRST_DOSE_ID, role: 'epinephrine' };
    }
    return step.medicationKind === 'epinephrine' ? { ...step, role: 'second_epinephrine' } : step;
  });
}

/** Whether the guide shows the call button with these steps. It always does with the severe ones. */
export function needsCallButton(steps: GuideStep[]): boolean {
  return steps.some(({ role }) => role === 'epinephrine' || role === 'emergency_call');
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
    medicationId: null,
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

function medicationStep(
  action: PlanAction,
  medication: Medication | null,
  decimalMark: DecimalMark,
): GuideStep {
  const { medicationKind, medicationId } = action;
  const step: GuideStep = { ...instructionStep(action), role: 'medication', medicationKind };
  // An action's own words and a device's name may both leave out what it holds.
  const label = medicationKind === 'epinephrine' ? 'Epinephrine: ' : '';

  if (medication) {
    const { named, how, given } = medicineWords(medication, decimalMark);
    const medicine = `${label}${named}, ${how}`;
    return { ...step, medicine, medicationId: medication.id, logText: given };
  }
  const why = medicationId ? 'This medicine is no longer listed.' : 'None is recorded here.';
  const medicine = `${label}Only if prescribed. ${why}`;
  return { ...step, medicine, medicationId, logText: unlistedLogText(action) };
}

function unlistedLogText({ medicationKind, text }: PlanAction): string {
  if (medicationKind === null || medicationKind === 'other') return text;
  return medicationKind === 'epinephrine' ? 'Gave epinephrine' : `Gave the ${medicationKind}`;
}

/** A severe reaction leads with the app's own instruction. A clinic's words follow as written. */
function urgentEpinephrineWords(
  action: PlanAction,
  device: Medication | null,
  decimalMark: DecimalMark,
): Pick<GuideStep, 'title' | 'medicine' | 'detail'> {
  const clinicText = action.text === STANDARD_EPINEPHRINE.text ? '' : action.text;
  return {
    title: `Use ${epinephrineText(device, decimalMark)} now`,
    medicine: device ? `${device.name}, ${medicineWords(device, decimalMark).how}` : '',
    detail: [clinicText, action.detail].filter(Boolean).join('\n'),
  };
}

function secondDoseStep(
  action: PlanAction,
  device: Medication | null,
  decimalMark: DecimalMark,
): GuideStep {
  const words = device && medicineWords(device, decimalMark, 'second');
  return {
    id: SECOND_DOSE_ID,
    role: 'second_epinephrine',
    title: action.text,
    medicine: words ? `${words.named}, ${words.how}` : '',
    detail: action.detail,
    medicationKind: 'epinephrine',
    medicationId: device?.id ?? null,
    logText: `Gave a second dose of ${epinephrineText(device, decimalMark)}`,
  };
}
