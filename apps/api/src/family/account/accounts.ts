import { randomUUID } from 'node:crypto';
import type { Account, Credentials, PasswordChange, SignedIn } from '@smidgen/core';
import { accountDeleted, ApiError, signedOut, wrongCredentials } from '../../errors';
import type { SessionKey, StoredAccount } from '../../db/repositories';
import type { Services } from '../../services';
import { endSession, startSession } from './sessions';

function withoutPassword(account: StoredAccount): Account {
  const { id, email, emailConfirmedAt, createdAt, disclaimerAcceptedAt } = account;
  return { id, email, emailConfirmedAt, createdAt, disclaimerAcceptedAt };
}

async function signInTo(services: Services, account: StoredAccount): Promise<SignedIn> {
  return { ...(await startSession(services, account.id)), account: withoutPassword(account) };
}

async function getAccount(services: Services, accountId: string): Promise<StoredAccount> {
  const account = await services.repositories.accounts.findById(accountId);
  if (!account) throw accountDeleted();
  return account;
}

export async function readAccount(services: Services, accountId: string): Promise<Account> {
  return withoutPassword(await getAccount(services, accountId));
}

function wrongPassword(field: string): ApiError {
  return new ApiError(403, 'wrong_password', 'That password is not right.', field);
}

/** For what a signed-in user must confirm with their password. */
export async function checkPassword(
  services: Services,
  accountId: string,
  password: string,
): Promise<void> {
  const { passwordHash } = await getAccount(services, accountId);
  if (!(await services.passwords.matches(password, passwordHash))) throw wrongPassword('password');
}

export async function signUp(services: Services, credentials: Credentials): Promise<SignedIn> {
  const account = {
    id: randomUUID(),
    email: credentials.email,
    emailConfirmedAt: null,
    passwordHash: await services.passwords.hash(credentials.password),
    createdAt: services.clock.now().toISOString(),
    disclaimerAcceptedAt: null,
  };
  if (!(await services.repositories.accounts.add(account))) {
    const message = 'This email already has an account. Sign in, or reset the password.';
    throw new ApiError(409, 'email_taken', message, 'email');
  }
  return signInTo(services, account);
}

export async function signIn(services: Services, credentials: Credentials): Promise<SignedIn> {
  const account = await services.repositories.accounts.findByEmail(credentials.email);
  const matches = await services.passwords.matches(credentials.password, account?.passwordHash);
  if (!account || !matches) throw wrongCredentials();

  const signedIn = await signInTo(services, account);
  // A reset may have signed every phone out while the old password was being checked.
  const { passwordHash } = await getAccount(services, account.id);
  if (passwordHash !== account.passwordHash) {
    await endSession(services, signedIn.refreshToken);
    throw wrongCredentials();
  }
  return signedIn;
}

export async function acceptDisclaimer(services: Services, accountId: string): Promise<Account> {
  const account = await readAccount(services, accountId);
  if (account.disclaimerAcceptedAt) return account;

  const disclaimerAcceptedAt = services.clock.now().toISOString();
  await services.repositories.accounts.setDisclaimerAccepted(accountId, disclaimerAcceptedAt);
  return { ...account, disclaimerAcceptedAt };
}

export async function changePassword(
  services: Services,
  { accountId, sessionId }: SessionKey,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { passwords, repositories } = services;
  const account = await getAccount(services, accountId);
  if (!(await passwords.matches(currentPassword, account.passwordHash))) {
    // A phone that lost the reply repeats the request, after the password has changed.
    if (await passwords.matches(newPassword, account.passwordHash)) return;
    throw wrongPassword('currentPassword');
  }

  const passwordHash = await passwords.hash(newPassword);
  // A reset may have signed this phone out while the old password was being checked.
  if (!(await repositories.accounts.changePassword(accountId, passwordHash, sessionId))) {
    throw signedOut();
  }
}

export async function deleteAccount(
  services: Services,
  accountId: string,
  password: string,
): Promise<void> {
  await checkPassword(services, accountId, password);
  await services.repositories.accounts.delete(accountId, services.clock.now().toISOString());
}
