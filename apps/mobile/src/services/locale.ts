import { getCalendars, getLocales } from 'expo-localization';

export interface LocaleSettings {
  /** A language tag, such as en-US. */
  locale: string;
  /** The phone's region setting, such as US. It is not where the phone is. */
  region: string | null;
  decimalMark: '.' | ',';
  uses24HourClock: boolean;
  /** An IANA name, such as America/New_York. */
  timeZone: string;
}

export function readDeviceLocale(): LocaleSettings {
  const [{ languageTag, regionCode, decimalSeparator }] = getLocales();
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return {
    locale: languageTag,
    region: regionCode,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24hourClock === true,
    timeZone: timeZone ?? 'UTC',
  };
}
