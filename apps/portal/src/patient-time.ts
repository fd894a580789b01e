import { TZDate } from '@date-fns/tz';
import { dayOf, daysBetween, type Appointment, type Day, type PatientRow } from '@smidgen/core';
import { formats } from './formats';

/** "Today" is the patient's own, wherever the clinic is. */
export function patientNow({ timeZone }: Pick<PatientRow, 'timeZone'>): Date {
  return new TZDate(Date.now(), timeZone);
}

/** Tue Jan 12. Half a year or more away, Tue Jul 20, 2027. */
export function dayText(day: Day): string {
  const isFarOff = Math.abs(daysBetween(dayOf(new Date()), day)) > 180;
  const date = isFarOff ? formats.date(day) : formats.shortDate(day);
  return `${formats.shortWeekday(day)} ${date}`.replaceAll(' ', '\u00a0');
}

/** Today, 10:00 AM; or Tue Jan 12 */
export function appointmentText({ day, timeOfDay }: Appointment, now: Date): string {
  const dayWords = day === dayOf(now) ? 'Today' : dayText(day);
  return timeOfDay ? `${dayWords}, ${formats.timeOfDay(timeOfDay)}` : dayWords;
}
