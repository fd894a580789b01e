import { createFormats } from '@smidgen/core';

export const US_FORMATS = createFormats({ locale: 'en-US', decimalMark: '.' });

/** The text with ordinary spaces for its no-break ones, as a test would type it. */
export function plain(text: string): string {
  return text.replaceAll('\u00a0', ' ');
}
