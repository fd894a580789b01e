import { z } from 'zod';
import type { TreatmentMode } from '../dosing';
import { daySchema, type Day } from '../model';
import { linkCodeSchema } from '../wire';
import { ageGroup, preselectedStepId } from './age';

export interface StepPick {
  stepId: string;
  stepSince: Day;
}

type PlanChoice = { mode: 'clinic'; code: string } | ({ mode: 'standard' } & StepPick);

/** As typed. Only the fields of the chosen mode are checked. */
export interface PlanFormValues {
  mode: TreatmentMode | null;
  code?: string;
  /** Empty until the user picks one. The preselected step applies meanwhile, if there is one. */
  stepId?: string;
  stepSince?: Day;
  birthDate?: string;
  birthDateConfirmed?: boolean;
}

export function emptyPlanForm(today: Day): PlanFormValues {
  return { mode: null, code: '', stepId: '', stepSince: today, birthDateConfirmed: false };
}

export function shownStepId(
  { stepId, birthDate }: Pick<PlanFormValues, 'stepId' | 'birthDate'>,
  today: Day,
): string | null {
  if (stepId) return stepId;
  return birthDate ? preselectedStepId(birthDate, today) : null;
}

export function planFormSchema(today: Day): z.ZodType<PlanChoice, PlanFormValues> {
  const clinic = z.object({ mode: z.literal('clinic'), code: linkCodeSchema });

  const standard = z
    .object({
      mode: z.literal('standard'),
      stepId: z.string(),
      stepSince: daySchema.refine((day) => day <= today, 'Choose today or an earlier day.'),
      birthDate: z.string(),
      birthDateConfirmed: z.boolean(),
    })
    .overwrite((form) => ({ ...form, stepId: shownStepId(form, today) ?? '' }))
    .refine(({ stepId }) => stepId !== '', {
      path: ['stepId'],
      error: 'Choose the step that the allergist prescribed.',
    })
    .refine(({ stepSince, birthDate }) => stepSince >= birthDate, {
      path: ['stepSince'],
      error: 'This is before the date of birth.',
    })
    .refine(
      ({ birthDate, birthDateConfirmed }) =>
        !birthDate || birthDateConfirmed || ageGroup(birthDate, today) !== 'under_one',
      { path: ['birthDateConfirmed'], error: 'Confirm the date of birth, or correct it.' },
    );

  return z.discriminatedUnion('mode', [clinic, standard], 'Choose one of these.');
}
