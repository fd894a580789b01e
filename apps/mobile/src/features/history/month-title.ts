import { dayOf, firstDayOf, type Formats, type Month } from '@smidgen/core';

/** "December", with its year unless that is this one. */
export function monthTitle(month: Month, now: Date, formats: Formats): string {
  const year = month.slice(0, 4);
  const name = formats.monthName(firstDayOf(month));
  return dayOf(now).startsWith(year) ? name : `${name} ${year}`;
}
