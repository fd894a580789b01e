import type { Day, FamilyReset } from '@smidgen/core';
import { checkRepeatedReset, checkResetCode, sendResetCode } from '../../auth/reset-codes';
import { limitFailures } from '../../auth/throttle';
import type { StoredAccount } from '../../db/repositories';
import { ApiError, codeNotValid } from '../../errors';
import type { Services } from '../../services';

export async function requestReset(services: Services, email: string): Promise<void> {
  const { accounts, resetCodes } = services.repositories;
  const account = await accounts.findByEmail(email);
  if (account) await sendResetCode(services, resetCodes, account);
}

/** An address that was never confirmed may be a typo, so its code alone opens no child's record. */
async function birthDatesToAskFor(
  { repositories }: Services,
  account: StoredAccount,
): Promise<Day[]> {
  if (account.emailConfirmedAt) return [];
  const stored = await repositories.records.withLock(account.id, (records) =>
    records.list(['patient']),
  );
  return stored.flatMap(({ record }) => (record.type === 'patient' ? [record.data.birthDate] : []));
}

function checkBirthDate(given: Day, birthDates: Day[]): void {
  if (birthDates.includes(given)) return;
  const message = 'No patient on this account has that date of birth.';
  throw new ApiError(400, 'wrong_birth_date', message, 'birthDate');
}

export function birthDateNeeded(): ApiError {
  const message = 'Enter the date of birth of a patient on this account.';
  return new ApiError(400, 'birth_date_needed', message, 'birthDate');
}

/** A missing date is returned and not thrown, so that it does not count as a wrong try. */
export async function confirmReset(
  services: Services,
  { email, code, password, birthDate }: FamilyReset,
): Promise<'done' | 'birth_date_needed'> {
  const { accounts, resetCodes } = services.repositories;
  const account = await accounts.findByEmail(email);
  if (!account) throw codeNotValid('reset_code_not_valid');
  const use = await checkResetCode(services, resetCodes, account, code);

  const birthDates = await birthDatesToAskFor(services, account);
  if (birthDates.length > 0) {
    if (!birthDate) return 'birth_date_needed';
    await limitFailures(services, { action: 'birth-date', account: account.id }, () =>
      checkBirthDate(birthDate, birthDates),
    );
  }

  const passwordHash = await services.passwords.hash(password);
  // Whoever holds the account from now on has shown that they read its mail.
  const emailConfirmedAt = account.emailConfirmedAt ?? services.clock.now().toISOString();
  if (!(await accounts.resetPassword(account.id, { passwordHash, emailConfirmedAt }, use))) {
    await checkRepeatedReset(services, password, await accounts.findById(account.id));
  }
  return 'done';
}
