import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { ApiError } from '../errors';
import type { ResetCodeRepository } from '../repositories';
import { sendInBackground, type Mail } from './mailer';
import { keyedHash } from './secrets';
import type { Services } from './services';

const CODE_DIGITS = 8;
const CODE_MINUTES = 15;
const MAX_TRIES = 5;

/** A family's account or a member of staff. */
interface Login {
  id: string;
  email: string;
}

function hashCode({ settings }: Services, login: Login, code: string): string {
  return keyedHash(`reset ${login.id} ${code}`, settings.tokenSecret);
}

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
  login: Login,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expiresAt = addMinutes(services.clock.now(), CODE_MINUTES).toISOString();
  await codes.put(login.id, { codeHash: hashCode(services, login, code), expiresAt, tries: 0 });
  sendInBackground(services, resetMail(login.email, code));
}

/** True once for the right code, while it has time and tries left. */
export async function spendResetCode(
  services: Services,
  codes: ResetCodeRepository,
  login: Login,
  code: string,
): Promise<boolean> {
  const stored = await codes.countTry(login.id);
  if (!stored || stored.tries > MAX_TRIES) return false;
  if (stored.expiresAt <= services.clock.now().toISOString()) return false;
  return codes.spend(login.id, hashCode(services, login, code));
}

export function resetCodeNotValid(): ApiError {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return new ApiError(400, 'reset_code_not_valid', message, 'code');
}
