import { z } from 'zod';
import { asciiDigits } from '../amounts';
import { instantSchema } from '../model';

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const newPasswordSchema = z
  .string('Choose a password.')
  .min(12, 'Use at least 12 characters. A few words work well.')
  .max(128, 'Use at most 128 characters.');

const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(128, 'A password has at most 128 characters.');

const MAILED_CODE_MESSAGE = 'Enter the 8 digits from the email.';

const mailedCodeSchema = z
  .string(MAILED_CODE_MESSAGE)
  .overwrite((code) => asciiDigits(code).replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, MAILED_CODE_MESSAGE);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof signInSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) });
export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmSchema = z.object({
  email: emailSchema,
  code: mailedCodeSchema,
  password: newPasswordSchema,
});
export type ResetConfirmation = z.infer<typeof resetConfirmSchema>;

/** The server asks for a patient's date of birth while the account's email is unconfirmed. */
export const familyResetSchema = resetConfirmSchema.extend({
  birthDate: z.iso.date('Choose the date of birth.').optional(),
});
export type FamilyReset = z.infer<typeof familyResetSchema>;

export const changeEmailSchema = z.object({ email: emailSchema, password: passwordSchema });
export type EmailChange = z.infer<typeof changeEmailSchema>;

export const confirmEmailSchema = z.object({ email: emailSchema, code: mailedCodeSchema });
export type EmailConfirmation = z.infer<typeof confirmEmailSchema>;

export const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof changePasswordSchema>;

export const deleteAccountSchema = z.object({ password: passwordSchema });

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmedAt: instantSchema.nullable().default(null),
  createdAt: instantSchema,
  disclaimerAcceptedAt: instantSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

/** The answer to sign-up and sign-in. */
export const signedInSchema = tokensSchema.extend({ account: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** The body of every refusal. `field` names the input at fault, where there is one. */
export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
