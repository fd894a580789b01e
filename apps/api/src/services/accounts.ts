import { randomUUID } from 'node:crypto';
import type {
  Account,
  Credentials,
  PasswordChange,
  ResetConfirmation,
  SignedIn,
} from '@smidgen/core';
import { accountDeleted, ApiError, signedOut, wrongCredentials } from '../errors';
import type { SessionKey, StoredAccount } from '../repositories';
import { resetCodeNotValid, sendResetCode, spendResetCode } from './reset-codes';
import type { Services } from './services';
import { endSession, startSession } from './sessions';

function withoutPassword({ id, email, createdAt, disclaimerAcceptedAt }: StoredAccount): Account {
  return { id, email, createdAt, disclaimerAcceptedAt };
}

async function signedIn(services: Services, account: StoredAccount): Promise<SignedIn> {
  return { ...(await startSession(services, account.id)), account: withoutPassword(account) };
}

async function getAccount(services: Services, accountId: string): Promise<StoredAccount> {
  const account = await services.repositories.accounts.findById(accountId);
  if (!account) throw accountDeleted();
  return account;
}

async function isPasswordOf(
  services: Services,
  accountId: string,
  password: string,
): Promise<boolean> {
  const { passwordHash } = await getAccount(services, accountId);
  return services.passwords.matches(password, passwordHash);
}

function wrongPassword(field: string): ApiError {
  return new ApiError(403, 'wrong_password', 'That password is not right.', field);
}

export async function signUp(services: Services, credentials: Credentials): Promise<SignedIn> {
  const account = {
    id: randomUUID(),
    email: credentials.email,
    passwordHash: await services.passwords.hash(credentials.password),
    createdAt: services.clock.now().toISOString(),
    disclaimerAcceptedAt: null,
  };
  if (!(await services.repositories.accounts.add(account))) {
    const message = 'This email already has an account. Sign in, or reset the password.';
    throw new ApiError(409, 'email_taken', message, 'email');
  }
  return signedIn(services, account);
}

export async function signIn(services: Services, credentials: Credentials): Promise<SignedIn> {
  const account = await services.repositories.accounts.findByEmail(credentials.email);
  const matches = await services.passwords.matches(credentials.password, account?.passwordHash);
  if (!account || !matches) throw wrongCredentials();

  const answer = await signedIn(services, account);
  // A reset may have signed every phone out while the old password was being checked.
  const { passwordHash } = await getAccount(services, account.id);
  if (passwordHash !== account.passwordHash) {
    await endSession(services, answer.refreshToken);
    throw wrongCredentials();
  }
  return answer;
}

export async function acceptDisclaimer(services: Services, accountId: string): Promise<Account> {
  const account = withoutPassword(await getAccount(services, accountId));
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
  if (!(await isPasswordOf(services, accountId, currentPassword))) {
    throw wrongPassword('currentPassword');
  }
  const passwordHash = await services.passwords.hash(newPassword);
  // A reset may have signed this phone out while the old password was being checked.
  if (!(await services.repositories.accounts.setPassword(accountId, passwordHash, sessionId))) {
    throw signedOut();
  }
}

export async function requestReset(services: Services, email: string): Promise<void> {
  const { accounts, resetCodes } = services.repositories;
  const account = await accounts.findByEmail(email);
  if (account) await sendResetCode(services, resetCodes, account);
}

export async function confirmReset(
  services: Services,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  const { accounts, resetCodes } = services.repositories;
  const account = await accounts.findByEmail(email);
  if (!account || !(await spendResetCode(services, resetCodes, account, code))) {
    throw resetCodeNotValid();
  }
  await accounts.setPassword(account.id, await services.passwords.hash(password));
}

export async function deleteAccount(
  services: Services,
  accountId: string,
  password: string,
): Promise<void> {
  if (!(await isPasswordOf(services, accountId, password))) throw wrongPassword('password');
  await services.repositories.accounts.delete(accountId, services.clock.now().toISOString());
}
