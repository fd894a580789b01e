import { TZDate } from '@date-fns/tz';
import { parse } from 'date-fns/parse';

// Times such as "Tue 19:00", in the week that begins on Monday 4 January 2027.

function inWeekOf(monday: Date, weekdayAndTime: string): Date {
  return parse(weekdayAndTime, 'EEE HH:mm', monday, { weekStartsOn: 1 });
}

export function at(weekdayAndTime: string, timeZone = 'America/New_York'): Date {
  return inWeekOf(new TZDate(2027, 0, 4, timeZone), weekdayAndTime);
}

/** In this machine's zone, which is the phone's in tests and screenshots. */
export function local(weekdayAndTime: string): Date {
  return inWeekOf(new Date(2027, 0, 4), weekdayAndTime);
}
