import {
  countOf,
  dayOf,
  inZoneOf,
  takenAmounts,
  type FoodAmount,
  type Aftercare,
  type Dose,
  type DoseConcern,
  type Formats,
  type Intake,
} from '@smidgen/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export const CONCERN_TITLES: Record<DoseConcern, string> = {
  above_advised: 'More was given than advised',
  too_soon: 'Two doses are logged close together',
};

export const REACTED_AT_CLINIC = 'The clinic noted a reaction to it';

/** Peanut 20 mg, or 3 foods */
export function briefFoods(amounts: FoodAmount[], formats: Formats): string {
  return amounts.length === 1 ? formats.foods(amounts) : countOf(amounts.length, 'food');
}

/** Brief, unless a food's amount was not the advised one. Then each is named. */
export function givenText(dose: Dose, formats: Formats): string {
  const isAsAdvised = dose.foods.every(({ takenMg, advisedMg }) => takenMg === advisedMg);
  const amounts = takenAmounts(dose);
  return isAsAdvised ? briefFoods(amounts, formats) : formats.foods(amounts);
}

/** In another time zone, the time can fall on a different day from the one that it counts for. */
function whenGiven({ deviceTime, day }: Intake, formats: Formats, now: Date): string {
  const when = formats.when(deviceTime, now);
  const isSameDay = dayOf(inZoneOf(deviceTime, now)) === day;
  return isSameDay ? when : `${when} (counts for ${formats.weekday(day)})`;
}

/** Last dose: Peanut 20 mg, yesterday at 7:00 PM */
export function lastDoseText(last: Intake, formats: Formats, now: Date): string {
  const when = whenGiven(last, formats, now);
  if (last.kind === 'extra_dose') return `Extra dose: ${when}`;
  if (last.kind === 'step_change') return `Last dose: ${when}`;

  const place = last.place === 'clinic' ? ' at the clinic' : '';
  return `Last dose: ${givenText(last, formats)}${place}, ${when}`;
}

/** Staff who record a dose did not always give it. */
export function givenBy({ place, authorName }: Dose): string | undefined {
  return place === 'home' && authorName ? `by ${authorName}` : undefined;
}

export function minutesToWatch({ watchUntil }: Aftercare, now: Date): number {
  return differenceInMinutes(watchUntil, now, { roundingMethod: 'ceil' });
}

/** What to avoid, and until when. Empty once those times are over. */
export function restLines(
  { restUntil, noExerciseUntil }: Aftercare,
  formats: Formats,
  now: Date,
): string[] {
  const bed = formats.time(restUntil);
  const exercise = formats.time(noExerciseUntil);
  if (bed === exercise)
    return restUntil > now ? [`No bed, exercise or hot shower until ${bed}`] : [];

  return [
    ...(restUntil > now ? [`No bed until ${bed}`] : []),
    ...(noExerciseUntil > now ? [`No exercise or hot shower until ${exercise}`] : []),
  ];
}

/** Without a quantity the figure is already in mg, so only the food's name is left to say. */
export function foodLine(amount: FoodAmount, formats: Formats): string {
  return amount.quantity === null ? amount.food.name : formats.protein(amount);
}
