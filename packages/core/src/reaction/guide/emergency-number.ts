import { z } from 'zod';
import { asciiDigits } from '../../amounts';
import { EMERGENCY_NUMBERS, FALLBACK_EMERGENCY_NUMBER } from '../../clinical';

export const emergencyNumberSchema = z
  .string()
  .overwrite((number) => asciiDigits(number).replace(/[\s().\-‐‑–]/g, ''))
  .regex(/^\+?\d{2,15}$/, 'Enter the number in digits, like 911 or 112.');

export function emergencyNumberFor(region: string | null): string {
  const code = region?.toUpperCase() ?? '';
  const row = EMERGENCY_NUMBERS.find(({ regions }) => regions.includes(code));
  return row?.number ?? FALLBACK_EMERGENCY_NUMBER;
}
