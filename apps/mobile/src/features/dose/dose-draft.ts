import {
  amountFieldsSchema,
  type DecimalMark,
  type DoseFormResult,
  type DoseFormValues,
  type FoodAmount,
  type PatientChart,
} from '@smidgen/core';
import { createContext, use } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Decide, Outcome } from '../../store';

/** What was typed for a dose. It outlives each screen, so a check that lapses loses none of it. */
interface DoseDraft {
  /** Frozen from the save on, so that a screen does not change while it slides away. */
  chart: PatientChart;
  form: UseFormReturn<DoseFormValues, unknown, DoseFormResult>;
  /** A refusal stays on the screen. */
  saveAndLeave: (decide: Decide, savedMessage: string) => Promise<Outcome>;
}

export const DoseDraftContext = createContext<DoseDraft | null>(null);

export function useDoseDraft(): DoseDraft {
  const draft = use(DoseDraftContext);
  if (!draft) throw new Error('useDoseDraft works only inside DoseDraftProvider.');
  return draft;
}

/** Whether an amount has been on screen, so that someone may have measured it. */
export function wasFormShown(form: DoseDraft['form']): boolean {
  return form.getValues('amounts').length > 0;
}

/** What the form was last filled in with, if it has been on screen. */
export function offeredAmounts(
  form: DoseDraft['form'],
  mark: DecimalMark,
): FoodAmount[] | undefined {
  if (!wasFormShown(form)) return undefined;
  const fields = form
    .getValues('amounts')
    .map((field) => ({ ...field, text: field.prefilledText }));
  return amountFieldsSchema(mark).safeParse(fields).data;
}
