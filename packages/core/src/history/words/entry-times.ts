import type { Entry, Instant } from '../../model';
import { dayAtOffset, type Formats } from '../../time';

// All of an entry's times read as the clock did where it was made, so travel changes none.

/** When it happened, as "7:04 PM". */
export function entryTime({ deviceTime, utcOffsetMinutes }: Entry, formats: Formats): string {
  return formats.timeAt(deviceTime, utcOffsetMinutes);
}

/** As "Jan 7, 2027 at 7:04 PM". */
export function fullTime(instant: Instant, entry: Entry, formats: Formats): string {
  const day = dayAtOffset(instant, entry.utcOffsetMinutes);
  return `${formats.date(day)} at ${formats.timeAt(instant, entry.utcOffsetMinutes)}`;
}

/** As "7:04 PM", with the date only where it is not the entry's day. */
export function shortTime(
  instant: Instant,
  entry: Pick<Entry, 'day' | 'utcOffsetMinutes'>,
  formats: Formats,
): string {
  const day = dayAtOffset(instant, entry.utcOffsetMinutes);
  const time = formats.timeAt(instant, entry.utcOffsetMinutes);
  return day === entry.day ? time : `${formats.shortDate(day)}, ${time}`;
}

/** For a sentence: "at 7:04 PM", or on another day than the entry's, "on Jan 8 at 7:04 AM". */
export function atTime(instant: Instant, entry: Entry, formats: Formats): string {
  const day = dayAtOffset(instant, entry.utcOffsetMinutes);
  const time = `at ${formats.timeAt(instant, entry.utcOffsetMinutes)}`;
  return day === entry.day ? time : `on ${formats.shortDate(day)} ${time}`;
}
