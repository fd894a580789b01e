import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import {
  createFoodFormats,
  formatAmount,
  formatNumber,
  type DecimalMark,
  type FoodFormats,
} from '../amounts';
import type { Day, Instant } from '../model';
import { dayOf, daysBetween, inZoneOf, utcOffsetOf, wallClock } from './days';

interface FormatSettings {
  /** Any language tag. */
  locale: string;
  /** Left out, the locale decides. */
  uses24HourClock?: boolean | null;
  decimalMark: DecimalMark;
}

export interface Formats extends FoodFormats {
  decimalMark: DecimalMark;
  /** 20 mg, 25 mcg */
  amount: (mg: number) => string;
  /** 0.15, never rounded */
  number: (value: number) => string;
  /** 7:04 PM, in the date's own zone */
  time: (date: Date) => string;
  /** 7:04 PM, as the clock read where an entry was made */
  timeAt: (instant: Instant, utcOffsetMinutes: number) => string;
  /** 7:00 PM, from 19:00 */
  timeOfDay: (timeOfDay: string) => string;
  /** Thursday */
  weekday: (day: Day) => string;
  /** Thu */
  shortWeekday: (day: Day) => string;
  /** Jan 7 */
  shortDate: (day: Day) => string;
  /** Jan 7, 2027 */
  date: (day: Day) => string;
  /** Thursday, January 7 */
  longDate: (day: Day) => string;
  /** Jan 2027 */
  month: (day: Day) => string;
  /** January */
  monthName: (day: Day) => string;
  /** Today, Yesterday, Tomorrow, a weekday within six days, or else the date */
  relativeDay: (day: Day, now: Date) => string;
  /** For the middle of a sentence: 7:04 PM if it is today, or else "tomorrow at 7:04 PM" */
  when: (time: Instant | Date, now: Date) => string;
  /** just now, 2 minutes ago, 3 hours ago, 4 days ago */
  ago: (time: Instant | Date, now: Date) => string;
}

/** 1 day, 2 days. The space does not break. */
export function countOf(count: number, noun: string): string {
  return `${count}\u00a0${noun}${count === 1 ? '' : 's'}`;
}

/** 1 hour, 90 minutes */
export function formatMinutes(minutes: number): string {
  return minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : countOf(minutes, 'minute');
}

function ago(time: Instant | Date, now: Date): string {
  const minutes = differenceInMinutes(now, time);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 2) return `${formatMinutes(minutes)} ago`;
  if (hours < 48) return `${countOf(hours, 'hour')} ago`;
  // By the calendar, as people count: on Thursday, all of Monday is 3 days ago.
  const days = daysBetween(dayOf(inZoneOf(time, now)), dayOf(now));
  return `${countOf(days, 'day')} ago`;
}

const NEAR_DAYS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

const MONTH_FIRST = /^en$|-(US|CA|PH|PR)\b/;

/**
 * The app is in English, so its dates and digits are too, in the order usual for that language
 * tag. Hermes is unreliable with other tags and with the `calendar` option.
 */
export function englishLocale(languageTag: string): 'en-US' | 'en-GB' {
  return MONTH_FIRST.test(languageTag) ? 'en-US' : 'en-GB';
}

export function createFormats({ locale, uses24HourClock, decimalMark }: FormatSettings): Formats {
  // Every formatter runs in UTC on wall-clock fields, so none needs to know a zone's rules.
  function formatter(options: Intl.DateTimeFormatOptions): (wall: Date | string) => string {
    const format = new Intl.DateTimeFormat(englishLocale(locale), { ...options, timeZone: 'UTC' });
    return (wall) => format.format(new Date(wall));
  }

  const clockOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24HourClock === true) clockOptions.hourCycle = 'h23';
  if (uses24HourClock === false) clockOptions.hourCycle = 'h12';
  const formatClock = formatter(clockOptions);
  const clock = (wall: Date | string): string => formatClock(wall).replace(/\s/g, '\u00a0');

  const time = (date: Date): string => clock(wallClock(date, utcOffsetOf(date)));
  const weekday = formatter({ weekday: 'long' });
  const date = formatter({ month: 'short', day: 'numeric', year: 'numeric' });

  function relativeDay(day: Day, now: Date): string {
    const distance = daysBetween(dayOf(now), day);
    return NEAR_DAYS.get(distance) ?? (Math.abs(distance) < 7 ? weekday(day) : date(day));
  }

  function when(instant: Instant | Date, now: Date): string {
    const local = inZoneOf(instant, now);
    const distance = daysBetween(dayOf(now), dayOf(local));
    if (distance === 0) return time(local);
    const day = NEAR_DAYS.get(distance)?.toLowerCase() ?? relativeDay(dayOf(local), now);
    return `${day} at ${time(local)}`;
  }

  return {
    ...createFoodFormats(decimalMark),
    decimalMark,
    amount: (mg) => formatAmount(mg, decimalMark),
    number: (value) => formatNumber(value, decimalMark),
    time,
    timeAt: (instant, utcOffsetMinutes) => clock(wallClock(instant, utcOffsetMinutes)),
    timeOfDay: (timeOfDay) => clock(`2000-01-01T${timeOfDay}:00Z`),
    weekday,
    shortWeekday: formatter({ weekday: 'short' }),
    shortDate: formatter({ month: 'short', day: 'numeric' }),
    date,
    longDate: formatter({ weekday: 'long', month: 'long', day: 'numeric' }),
    month: formatter({ month: 'short', year: 'numeric' }),
    monthName: formatter({ month: 'long' }),
    relativeDay,
    when,
    ago,
  };
}
