import { dayOf, doseOn, type Dose } from '@smidgen/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDoseDraft, wasFormShown } from '../dose-draft';

/** A dose that someone else logged for the form's day while the form was open. */
export function useArrivedDose(defaultTime: Date): Dose | null {
  const { chart, form } = useDoseDraft();
  const [entriesAtOpening] = useState(chart.entries);
  const day = dayOf(useWatch({ control: form.control, name: 'givenAt' }) ?? defaultTime);
  if (!wasFormShown(form) || doseOn(entriesAtOpening, day)) return null;
  return doseOn(chart.entries, day) ?? null;
}
