import {
  LAST_STANDARD_STEP_NUMBER,
  STANDARD_NO_EXERCISE_MINUTES,
  STANDARD_PROTOCOL,
  standardStepNumber,
} from '../../clinical/standard-protocol';
import {
  linkedPlan,
  type ClinicContact,
  type Day,
  type Entry,
  type PatientChart,
  type Protocol,
  type Step,
  type StepCopy,
} from '../../model';
import { dayOf, daysBetween } from '../../time';

export type TreatmentMode = 'clinic' | 'standard';

/** A step with the number that people call it by. */
export type NumberedStep = Step & { number: number | null };

/** The plan in force, whoever set it. */
export interface ActiveTreatment {
  mode: TreatmentMode;
  clinic: ClinicContact | null;
  protocol: Protocol;
  steps: NumberedStep[];
  step: NumberedStep;
  stepSince: Day;
  /** The 11 of "Step 4 of 11". */
  lastStepNumber: number;
  noExerciseMinutes: number;
}

export const STANDARD_STEPS: NumberedStep[] = STANDARD_PROTOCOL.steps.map((step, index) => ({
  ...step,
  number: standardStepNumber(index),
}));

/** A clinic's steps count from 1. */
export function numberedSteps(protocol: Protocol): NumberedStep[] {
  return protocol.steps.map((step, index) => ({ number: index + 1, ...step }));
}

function onStep(plan: Omit<ActiveTreatment, 'step'>, stepId: string): ActiveTreatment | null {
  const step = plan.steps.find(({ id }) => id === stepId);
  return step ? { ...plan, step } : null;
}

/** Null after an unlink, until a new plan is chosen. */
export function activeTreatment(
  chart: Pick<PatientChart, 'clinicPlan' | 'standardPlan'>,
): ActiveTreatment | null {
  const { clinicPlan, standardPlan } = chart;

  const linked = linkedPlan(chart);
  if (linked) {
    const { clinic, protocol, stepId, stepSince } = linked;
    return onStep(
      {
        mode: 'clinic',
        clinic,
        protocol,
        steps: numberedSteps(protocol),
        stepSince,
        lastStepNumber: protocol.steps.length,
        noExerciseMinutes: protocol.restMinutes,
      },
      stepId,
    );
  }

  if (standardPlan && standardPlan.followsLinkId === (clinicPlan?.linkId ?? null)) {
    return onStep(
      {
        mode: 'standard',
        clinic: null,
        protocol: STANDARD_PROTOCOL,
        steps: STANDARD_STEPS,
        stepSince: standardPlan.stepSince,
        lastStepNumber: LAST_STANDARD_STEP_NUMBER,
        noExerciseMinutes: STANDARD_NO_EXERCISE_MINUTES,
      },
      standardPlan.stepId,
    );
  }

  return null;
}

export function stepCopy({ number, foods }: NumberedStep): StepCopy {
  return { number, foods };
}

/** The step that an entry was made on, or that it moved to. */
export function stepOfEntry(entry: Entry): StepCopy | null {
  if (entry.kind === 'dose') return { number: entry.stepNumber, foods: entry.foods };
  if (entry.kind === 'step_change') return entry.to;
  return 'step' in entry ? entry.step : null;
}

/** Whether a step has less of any food than the other step has. */
export function isLowerStep(step: StepCopy, other: StepCopy): boolean {
  return step.foods.some(({ id, plannedMg }) =>
    other.foods.some((food) => food.id === id && plannedMg < food.plannedMg),
  );
}

export function stepName(number: number | null): string {
  return number === null ? 'Maintenance' : `Step\u00a0${number}`;
}

/** The first day on a step is day 1. */
export function dayOnStep(treatment: ActiveTreatment, now: Date): number {
  return Math.max(1, daysBetween(treatment.stepSince, dayOf(now)) + 1);
}
