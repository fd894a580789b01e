import { z } from 'zod';
import { asciiDigits } from '../../amounts';
import { LIMITS, lowerDoseStageSchema, noteSchema } from '../../model';
import { CHOOSE_LOWER_STEP } from '../treatment/standard-steps';

function typedWholeNumber(schema: z.ZodInt): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => Number(asciiDigits(text).replace(/[%％٪]/, '')))
    .pipe(schema);
}

export const typedPercentSchema = typedWholeNumber(lowerDoseStageSchema.shape.percentOfDose);

const typedStageSchema = z.object({
  percentOfDose: typedPercentSchema,
  doseCount: typedWholeNumber(lowerDoseStageSchema.shape.doseCount),
});

/** A lower dose is `stages` under a clinic's plan, and a step down under the standard one. */
export const clearanceFormSchema = z.object({
  isLower: z.boolean().nullable().pipe(z.boolean('Choose Yes or No.')),
  stages: z.array(typedStageSchema).max(LIMITS.lowerDoseStages),
  toStepId: z.string().min(1, CHOOSE_LOWER_STEP).nullable(),
  note: noteSchema,
});
export type ClearanceFormValues = z.input<typeof clearanceFormSchema>;
export type ClearanceFormResult = z.output<typeof clearanceFormSchema>;
