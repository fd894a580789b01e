import type { Account, EmailChange, EmailConfirmation } from '@smidgen/core';
import { hashCode, newCode, tryCode, type Recipient } from '../../auth/mailed-codes';
import { ApiError, codeNotValid, invalidInput } from '../../errors';
import { sendInBackground, type Mail } from '../../mailer';
import type { Services } from '../../services';
import { checkPassword, readAccount } from './accounts';

/** A new family has a dose to give first, and may come back to the code the next evening. */
const CODE_HOURS = 48;
const CODE_TRIES = 5;

function codeMail(to: string, code: string): Mail {
  const paragraphs = [
    'Enter this code in Smidgen’s Settings to confirm your email address:',
    code,
    `It works for the next ${CODE_HOURS} hours.`,
    'If you don’t use Smidgen, someone typed your address by mistake. You can ignore this email.',
  ];
  return { to, subject: 'Confirm your email for Smidgen', text: paragraphs.join('\n\n') };
}

function changedMail(to: string, contact: string): Mail {
  const paragraphs = [
    'Your Smidgen account has a new email address, and this one no longer signs in to it.',
    `If nobody in your family changed it, contact ${contact} right away.`,
  ];
  return { to, subject: 'Your Smidgen email was changed', text: paragraphs.join('\n\n') };
}

function emailTaken(): ApiError {
  return new ApiError(409, 'email_taken', 'This email already has an account.', 'email');
}

/** Stores a code for the address, in place of any earlier one, and returns the mail to send. */
export async function saveEmailCode(services: Services, recipient: Recipient): Promise<Mail> {
  const { code, stored } = newCode(services, recipient, CODE_HOURS * 60);
  await services.repositories.emailCodes.put(recipient.id, recipient.email, stored);
  return codeMail(recipient.email, code);
}

/** It only checks. The account keeps its address until the new one is confirmed. */
export async function checkEmailChange(
  services: Services,
  accountId: string,
  { email, password }: EmailChange,
): Promise<void> {
  await checkPassword(services, accountId, password);
  const owner = await services.repositories.accounts.findByEmail(email);
  if (owner?.id === accountId) {
    throw invalidInput('This is already your email.', 'email');
  }
  if (owner) throw emailTaken();
}

/** Confirms the account's own address, or moves the account to the new one that got the code. */
export async function confirmEmail(
  services: Services,
  accountId: string,
  { email, code }: EmailConfirmation,
): Promise<Account> {
  const { clock, repositories, settings } = services;
  const account = await readAccount(services, accountId);
  // A phone that lost the reply asks again.
  if (account.email === email && account.emailConfirmedAt) return account;

  const storedHash = await tryCode(services, repositories.emailCodes, accountId, CODE_TRIES);
  if (storedHash !== hashCode(services, { id: accountId, email }, code)) {
    throw codeNotValid('email_code_not_valid');
  }

  const emailConfirmedAt = clock.now().toISOString();
  const isSaved = await repositories.accounts.confirmEmail(accountId, email, emailConfirmedAt);
  if (!isSaved) throw emailTaken();

  // An old address that was never confirmed may be a stranger's, and is told nothing.
  if (account.emailConfirmedAt) {
    sendInBackground(services, changedMail(account.email, settings.billingContact));
  }
  return { ...account, email, emailConfirmedAt };
}
