import { z } from 'zod';
import { asciiDigits } from '../amounts';
import { LIMITS, requiredText, type Instant } from '../model';
import { emailSchema } from '../wire';
import type { StaffMember } from './staff';

export const PHONE_MESSAGE = 'Enter a phone number that can be dialed, like (555) 010-0142.';

/** People tap it to call, so it holds nothing but one number. */
export const phoneSchema = z
  .string(PHONE_MESSAGE)
  .trim()
  .overwrite(asciiDigits)
  .regex(/^\+?[\d ().-]{7,30}$/, PHONE_MESSAGE)
  .refine((phone) => /^\d{7,15}$/.test(phone.replace(/\D/g, '')), PHONE_MESSAGE);

/** An NPI passes the Luhn check once it follows 80840, the card prefix for US health care. */
function hasValidCheckDigit(npi: string): boolean {
  const digitsFromRight = [...`80840${npi}`].reverse().map(Number);
  const weighted = digitsFromRight.map((digit, place) => (place % 2 === 1 ? digit * 2 : digit));
  const sum = weighted.reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return sum % 10 === 0;
}

export const npiSchema = z
  .string('Enter the clinic’s NPI.')
  .overwrite((npi) => asciiDigits(npi).replace(/[\s-]/g, ''))
  .regex(/^\d{10}$/, { error: 'An NPI has 10 digits.', abort: true })
  .refine(hasValidCheckDigit, 'This NPI fails its check digit. Look for a typing mistake.');

/** Empty or null means that no alert is mailed. */
const alertEmailSchema = z
  .string()
  .nullable()
  .transform((text) => text?.trim() || null)
  .pipe(emailSchema.nullable());

export const clinicDetailsSchema = z.object({
  name: requiredText(LIMITS.nameCharacters, 'Enter the clinic’s name.'),
  phone: phoneSchema,
  /** Left out, it stays as it is. */
  alertEmail: alertEmailSchema.optional(),
});
export type ClinicDetails = z.infer<typeof clinicDetailsSchema>;

export const newClinicSchema = clinicDetailsSchema.extend({ npi: npiSchema });
export type NewClinic = z.infer<typeof newClinicSchema>;

export interface ClinicAndStaff {
  clinic: NewClinic;
  staff: StaffMember[];
}

export interface RestoreCheck {
  /** When the server was restored from a backup. Null once an admin has checked the clinic. */
  restoredAt: Instant | null;
}
