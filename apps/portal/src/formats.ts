import {
  createFormats,
  dayOf,
  listText,
  type DoseRoute,
  type Instant,
  type Step,
  type StepFood,
} from '@smidgen/core';

const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();
const decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';

export const formats = createFormats({ locale, uses24HourClock: !hour12, decimalMark });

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
export function foodText({ name, route }: StepFood): string {
  return `${name}, ${DOSE_ROUTE_LABELS[route].toLowerCase()}`;
}

/** 20 mg (Peanut, oral), for each food */
export function doseText({ foods }: Step): string {
  return listText(foods.map((food) => `${formats.amount(food.plannedMg)} (${foodText(food)})`));
}
