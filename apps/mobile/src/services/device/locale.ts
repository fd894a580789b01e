import { englishLocale } from '@smidgen/core';
import { getCalendars, getLocales } from 'expo-localization';

export interface LocaleSettings {
  /** The English nearest to the phone's language and region, such as en-US. */
  locale: string;
  /** The phone's region setting, such as US. It is not where the phone is. */
  region: string | null;
  decimalMark: '.' | ',';
  uses24HourClock: boolean;
  /** The day that a week begins on, from 0 for Sunday. */
  firstWeekday: number;
  /** An IANA name, such as America/New_York. */
  timeZone: string;
}

export function readDeviceLocale(): LocaleSettings {
  const [{ languageTag, regionCode, decimalSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
  return {
    locale: englishLocale(languageTag),
    region: regionCode,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24hourClock === true,
    // The library counts from 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
    timeZone: timeZone ?? 'UTC',
  };
}
