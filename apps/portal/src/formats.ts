import { createFormats, dayOf, type DoseRoute, type Instant, type Step } from '@smidgen/core';

const { locale } = new Intl.DateTimeFormat().resolvedOptions();
const decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';

export const formats = createFormats({ locale, decimalMark });

export const DOSE_ROUTE_LABELS: Record<DoseRoute, string> = {
  oral: 'Oral',
  sublingual: 'Sublingual',
};

/** Yesterday 6:12 PM, on the clinic's own clock. */
export function clinicTime(instant: Instant): string {
  const time = new Date(instant);
  return `${formats.relativeDay(dayOf(time), new Date())} ${formats.time(time)}`;
}

/** Peanut, oral */
export function foodText({ food, route }: Pick<Step, 'food' | 'route'>): string {
  return `${food}, ${DOSE_ROUTE_LABELS[route].toLowerCase()}`;
}

/** 20 mg (Peanut, oral) */
export function doseText(step: Step): string {
  return `${formats.amount(step.doseMg)} (${foodText(step)})`;
}
