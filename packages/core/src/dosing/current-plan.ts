import {
  LAST_STANDARD_STEP_NUMBER,
  STANDARD_NO_EXERCISE_MINUTES,
  STANDARD_PROTOCOL,
  standardStepNumber,
} from '../clinical/standard-protocol';
import type { Chart, ClinicContact, Day, Protocol, Step, StepCopy } from '../model';
import { dayOf, daysBetween } from '../time';

export type PlanMode = 'clinic' | 'standard';

/** A step with the number that people call it by. */
export type NumberedStep = Step & { number: number | null };

/** The plan in force, whoever set it. */
export interface Plan {
  mode: PlanMode;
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

function onStep(plan: Omit<Plan, 'step'>, stepId: string): Plan | null {
  const step = plan.steps.find(({ id }) => id === stepId);
  return step ? { ...plan, step } : null;
}

/** Null after an unlink, until a new plan is chosen. */
export function currentPlan(chart: Pick<Chart, 'clinicPlan' | 'standardPlan'>): Plan | null {
  const { clinicPlan, standardPlan } = chart;

  if (clinicPlan && clinicPlan.unlinkedAt === null) {
    const { clinic, protocol, stepId, stepSince } = clinicPlan;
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

export function stepCopy({ number, food, doseMg, route }: NumberedStep): StepCopy {
  return { number, food, plannedMg: doseMg, route };
}

export function stepName(number: number | null): string {
  return number === null ? 'Maintenance' : `Step\u00a0${number}`;
}

/** The first day on a step is day 1. */
export function dayOnStep(plan: Plan, now: Date): number {
  return Math.max(1, daysBetween(plan.stepSince, dayOf(now)) + 1);
}
