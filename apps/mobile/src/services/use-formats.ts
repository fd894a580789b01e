import { createFormats, type Formats } from '@smidgen/core';
import { useServices } from './context';
import type { LocaleSettings } from './device/locale';

// Hermes is slow to build a date formatter, so every screen and row shares one set.
const formatsByLocale = new WeakMap<LocaleSettings, Formats>();

export function useFormats(): Formats {
  const { locale } = useServices();
  const formats = formatsByLocale.get(locale) ?? createFormats(locale);
  formatsByLocale.set(locale, formats);
  return formats;
}
