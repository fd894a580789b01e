import { dayOf, shiftDay, type Appointment, type Formats } from '@smidgen/core';

export const NO_DOSE_ON_VISIT_DAY = 'No dose at home that day';

/** Next visit Tuesday, 10:00 AM */
export function nextVisitTitle(
  { day, timeOfDay }: Appointment,
  formats: Formats,
  now: Date,
): string {
  const relativeDay = formats.relativeDay(day, now);
  const dayText = day <= shiftDay(dayOf(now), 1) ? relativeDay.toLowerCase() : relativeDay;
  return `Next visit ${dayText}${timeOfDay ? `, ${formats.timeOfDay(timeOfDay)}` : ''}`;
}
