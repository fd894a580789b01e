import { noteSchema } from '@smidgen/core';
import { z } from 'zod';
import { typedStageSchema } from '../../../forms/typed-numbers';

export const lowerDoseFormSchema = z.object({
  stages: z.array(typedStageSchema),
  note: noteSchema,
});
export type LowerDoseValues = z.input<typeof lowerDoseFormSchema>;

/** The portal suggests no dose of its own. */
export const EMPTY_STAGE = { percentOfDose: '', doseCount: '' };
