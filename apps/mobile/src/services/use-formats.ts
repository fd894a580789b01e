import { createFormats, type Formats } from '@smidgen/core';
import { useServices } from './context';
import type { LocaleSettings } from './locale';

// Hermes is slow to build a date formatter, so every screen and row shares one set.
const formatsByLocale = new WeakMap<LocaleSettings, Formats>();

export function useFormats(): Formats {
  return formatsFor(useServices().locale);
}

function formatsFor(locale: LocaleSettings): Formats {
  const formats = formatsByLocale.get(locale) ?? createFormats(locale);
  formatsByLocale.set(locale, formats);
  return formats;
}
