import type { CodeUse, ResetCodeRepository } from '../db/repositories';
import { codeNotValid } from '../errors';
import { sendInBackground, type Mail } from '../mailer';
import type { Services } from '../services';
import { hashCode, newCode, tryCode, type Recipient } from './mailed-codes';

const CODE_MINUTES = 15;
/** One IP address gets only five of these, so a stranger cannot use up the owner's code. */
const TRIES_PER_CODE = 50;

function resetMail(to: string, code: string): Mail {
  const paragraphs = [
    'Enter this code in Smidgen to choose a new password:',
    code,
    `It works once, for the next ${CODE_MINUTES} minutes.`,
    'If you didn’t ask for it, you can ignore this email. Your password has not changed.',
  ];
  return { to, subject: 'Your Smidgen reset code', text: paragraphs.join('\n\n') };
}

export async function sendResetCode(
  services: Services,
  codes: ResetCodeRepository,
  recipient: Recipient,
): Promise<void> {
  const { code, stored } = newCode(services, recipient, CODE_MINUTES);
  await codes.put(recipient.id, stored);
  sendInBackground(services, resetMail(recipient.email, code));
}

/** Refuses any code but the one that was mailed. That code passes even if it was already used. */
export async function checkResetCode(
  services: Services,
  codes: ResetCodeRepository,
  recipient: Recipient,
  code: string,
): Promise<CodeUse> {
  const codeHash = hashCode(services, recipient, code);
  const usedHash = hashCode(services, recipient, `${code} used`);
  const stored = await tryCode(services, codes, recipient.id, TRIES_PER_CODE);
  if (stored !== codeHash && stored !== usedHash) throw codeNotValid('reset_code_not_valid');
  return { codeHash, usedHash };
}

/**
 * A used code changes nothing more. It is accepted with the password that it set, since that is
 * the same request again, from someone who lost the reply.
 */
export async function checkRepeatedReset(
  { passwords }: Services,
  password: string,
  login: { passwordHash: string | null } | undefined,
): Promise<void> {
  const isRepeat = await passwords.matches(password, login?.passwordHash);
  if (!isRepeat) throw codeNotValid('reset_code_not_valid');
}
