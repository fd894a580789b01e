import {
  clinicTreatment,
  plannedMgOf,
  stepsWithChoice,
  type ClinicPlan,
  type ConfirmedStep,
  type StepChoice,
  type StepFood,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import { z } from 'zod';

export type FoodChoices = Omit<StepChoice, 'stepId'>;

/** The fields that Record visit and Change step share. */
export const stepFormSchema = z.object({
  stepId: z.string().min(1, 'Choose a step.'),
  foods: z.custom<FoodChoices>(),
  endsLowerDose: z.boolean(),
});
export type StepValues = z.infer<typeof stepFormSchema>;

export function currentFoods(clinicPlan: ClinicPlan): StepFood[] {
  return clinicTreatment({ clinicPlan }).step.foods;
}

export function foodsOnStep({ protocol }: ClinicPlan, stepId: string): StepFood[] {
  return protocol.steps.find(({ id }) => id === stepId)?.foods ?? [];
}

export function chosenFoods(plan: ClinicPlan, choice: StepChoice): StepFood[] {
  const protocol = { ...plan.protocol, steps: stepsWithChoice(plan, choice, nanoid) };
  return foodsOnStep({ ...plan, protocol }, choice.stepId);
}

/** Every food follows the step, but a step down never brings back one that the patient has stopped. */
export function defaultFoodChoices(plan: ClinicPlan, stepId: string): FoodChoices {
  const stepIds = plan.protocol.steps.map(({ id }) => id);
  const isDown = stepIds.indexOf(stepId) < stepIds.indexOf(plan.stepId);
  const eatenIds = currentFoods(plan).map(({ id }) => id);
  const stoppedIds = foodsOnStep(plan, stepId)
    .map(({ id }) => id)
    .filter((id) => !eatenIds.includes(id));
  return { keptFoodIds: isDown ? stoppedIds : [], droppedFoodIds: [], addedLadders: [] };
}

export function stepValues(plan: ClinicPlan, stepId: string): StepValues {
  return { stepId, foods: defaultFoodChoices(plan, stepId), endsLowerDose: false };
}

export function confirmedStep(plan: ClinicPlan, values: StepValues): ConfirmedStep {
  const choice = { stepId: values.stepId, ...values.foods };
  return {
    ...choice,
    version: plan.version,
    fromMg: plannedMgOf({ foods: currentFoods(plan) }),
    toMg: plannedMgOf({ foods: chosenFoods(plan, choice) }),
    endsLowerDose: values.endsLowerDose,
  };
}
