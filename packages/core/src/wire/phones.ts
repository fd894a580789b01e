import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import { LIMITS, instantSchema, requiredText, type Instant } from '../model';

/** After this long a phone has probably been lost or replaced. */
export const PHONE_IN_USE_DAYS = 30;

export function isPhoneInUse(lastUsedAt: Instant, now: Date): boolean {
  return new Date(lastUsedAt) > subDays(now, PHONE_IN_USE_DAYS);
}

/** The answer to "Who uses this phone?". */
export const phoneNameSchema = z.object({
  name: requiredText(LIMITS.nameCharacters, 'Enter a name.'),
});

const signedInPhoneSchema = z.object({
  id: z.string(),
  /** Empty until its user has said who they are. */
  name: z.string(),
  isThisPhone: z.boolean(),
  signedInAt: instantSchema,
  lastSyncAt: instantSchema.nullable(),
});
export type SignedInPhone = z.infer<typeof signedInPhoneSchema>;

/** The answer to `GET /phones`. */
export const phoneListSchema = z.object({ phones: z.array(signedInPhoneSchema) });
export type PhoneList = z.infer<typeof phoneListSchema>;

/** "Dad’s phone", or `unnamed` where nobody has said who uses it. */
export function phoneLabel(name: string, unnamed: string): string {
  return name === '' ? unnamed : `${name}’s phone`;
}
