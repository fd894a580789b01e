import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import type { MailedCode } from '../db/repositories';
import type { Services } from '../services';
import { keyedHash } from './secrets';

const CODE_DIGITS = 8;

/** A family's account or a member of staff, with the address that a code goes to. */
export interface Recipient {
  id: string;
  email: string;
}

/** The hash covers the address, so a code counts only for the one that it was sent to. */
export function hashCode({ settings }: Services, { id, email }: Recipient, code: string): string {
  return keyedHash(`code ${id} ${email} ${code}`, settings.tokenSecret);
}

export function newCode(
  services: Services,
  recipient: Recipient,
  validMinutes: number,
): { code: string; stored: MailedCode } {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expiresAt = addMinutes(services.clock.now(), validMinutes).toISOString();
  return { code, stored: { codeHash: hashCode(services, recipient, code), expiresAt, tries: 0 } };
}

/** Counts a try, and returns the stored hash if the code has time and tries left. */
export async function tryCode(
  { clock }: Services,
  codes: { countTry(accountId: string): Promise<MailedCode | undefined> },
  accountId: string,
  maxTries: number,
): Promise<string | null> {
  const stored = await codes.countTry(accountId);
  if (!stored || stored.tries > maxTries) return null;
  return stored.expiresAt > clock.now().toISOString() ? stored.codeHash : null;
}
