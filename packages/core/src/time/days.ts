import { constructFrom } from 'date-fns/constructFrom';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { set } from 'date-fns/set';
import type { Day, Instant } from '../model';

// Core has no clock and no zone of its own. Each `Date` that it is handed carries the zone:
// a plain one on the phone, and a `TZDate` on the server.

/** The calendar day in the date's own zone. */
export function dayOf(date: Date): Day {
  // Formatting would clone the date, which on a TZDate costs more than all the rules that ask.
  const fields = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(fields).toISOString().slice(0, 10);
}

/** Use this and not `toISOString`, which on a `TZDate` writes local time with an offset. */
export function instantOf(date: Date): Instant {
  return new Date(date.getTime()).toISOString();
}

export function inZoneOf(time: Instant | Date, now: Date): Date {
  return constructFrom(now, time);
}

/** Minutes east of UTC. */
export function utcOffsetOf(date: Date): number {
  return 0 - date.getTimezoneOffset();
}

/** A date whose UTC fields read as the clock on the wall did at that offset. */
export function wallClock(time: Instant | Date, utcOffsetMinutes: number): Date {
  return new Date(new Date(time).getTime() + utcOffsetMinutes * millisecondsInMinute);
}

export function dayAtOffset(time: Instant | Date, utcOffsetMinutes: number): Day {
  return wallClock(time, utcOffsetMinutes).toISOString().slice(0, 10);
}

/** Midnight at the start of the day, in a place with that offset. */
export function startOfDayAt(day: Day, utcOffsetMinutes: number): Instant {
  return new Date(Date.parse(day) - utcOffsetMinutes * millisecondsInMinute).toISOString();
}

// A day on its own parses as UTC, where every day has 24 hours.
export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * millisecondsInDay).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Both ends included. Empty where `last` is before `first`. */
export function daysFromTo(first: Day, last: Day): Day[] {
  const length = Math.max(0, daysBetween(first, last) + 1);
  return Array.from({ length }, (_, index) => shiftDay(first, index));
}

/** A time that a clock change skips comes just after it; one that it repeats comes once. */
export function timeOnDay(day: Day, timeOfDay: string, now: Date): Date {
  const fields = new Date(`${day}T${timeOfDay}:00Z`);
  return set(inZoneOf(fields, now), {
    year: fields.getUTCFullYear(),
    month: fields.getUTCMonth(),
    date: fields.getUTCDate(),
    hours: fields.getUTCHours(),
    minutes: fields.getUTCMinutes(),
  });
}

export const DAY_HAS_PASSED = 'Choose today or a later day.';
