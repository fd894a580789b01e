import {
  isEqual,
  type Account,
  type Credentials,
  type EmailChange,
  type EmailConfirmation,
  type FamilyReset,
  type PasswordChange,
  type SignedIn,
} from '@smidgen/core';
import type { AccountApi } from '../../services/api/client';
import { ApiError } from '../../services/api/error';
import { SIGNED_IN } from '../../storage/names';
import { DONE, outcomeOf, type Outcome } from '../outcome';
import { beginSession, endSession, eraseAccount, whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';

export interface AccountActions {
  signUp: (credentials: Credentials) => Promise<Outcome>;
  signIn: (credentials: Credentials) => Promise<Outcome>;
  signOut: (options?: { removeCopy: boolean }) => Promise<Outcome>;
  requestPasswordReset: (email: string) => Promise<Outcome>;
  confirmPasswordReset: (reset: FamilyReset) => Promise<Outcome>;
  changePassword: (change: PasswordChange) => Promise<Outcome>;
  /** Reads the account, which another phone may have changed, and reports an accepted disclaimer. */
  refreshAccount: () => Promise<Outcome>;
  /** Mails a code to the account's own address. */
  sendEmailCode: () => Promise<Outcome>;
  /** Mails a code to the new address. `confirmEmail` makes the change. */
  requestEmailChange: (change: EmailChange) => Promise<Outcome>;
  confirmEmail: (confirmation: EmailConfirmation) => Promise<Outcome>;
  deleteAccount: (password: string) => Promise<Outcome>;
}

const PASSWORD_UNKNOWN =
  'The server didn’t answer, so your password may or may not have changed. Check your connection. It’s safe to try again.';

export function createAccountActions(
  context: StoreContext,
  refreshSubscription: () => Promise<Outcome>,
): AccountActions {
  const { api, errors } = context.services;

  async function finishSignIn(signedIn: SignedIn): Promise<void> {
    const session = await beginSession(context, signedIn);
    // Asked before the first screen shows, so that a subscriber never sees the lock flash by.
    await refreshSubscription();
    if (session.isCurrent) context.state.setState({ account: signedIn.account, storage: 'open' });
  }

  function askServer(call: (server: AccountApi) => Promise<void>): Promise<Outcome> {
    return whileSignedIn(context, async ({ server }) => {
      await call(server);
      return DONE;
    });
  }

  function updateAccount(call: (server: AccountApi) => Promise<Account>): Promise<Outcome> {
    return whileSignedIn(context, async (session) => {
      const account = await call(session.server);
      await session.write(async () => {
        if (!isNewer(account, context.state.getState().account)) return;
        await (await context.openStorage()).write(SIGNED_IN + account.id, account);
        context.state.setState({ account });
      });
      return DONE;
    });
  }

  return {
    signUp: (credentials) => outcomeOf(errors, api.signUp(credentials).then(finishSignIn)),
    signIn: (credentials) => outcomeOf(errors, api.signIn(credentials).then(finishSignIn)),
    requestPasswordReset: (email) => outcomeOf(errors, api.requestPasswordReset(email)),
    confirmPasswordReset: (reset) =>
      outcomeOf(
        errors,
        sendNewPassword(() => api.confirmPasswordReset(reset)),
      ),

    signOut: (options) =>
      whileSignedIn(context, async (session) => {
        if (options?.removeCopy) await eraseAccount(context, session, null);
        else await endSession(context, session, { wasForced: false });
        return DONE;
      }),

    changePassword: (change) =>
      askServer((server) => sendNewPassword(() => server.changePassword(change))),
    sendEmailCode: () => askServer((server) => server.sendEmailCode()),
    requestEmailChange: (change) => askServer((server) => server.requestEmailChange(change)),
    confirmEmail: (confirmation) => updateAccount((server) => server.confirmEmail(confirmation)),

    refreshAccount: () =>
      updateAccount((server) => {
        const { account, preferences } = context.state.getState();
        const isUnreported = preferences.disclaimerAcceptedAt && !account?.disclaimerAcceptedAt;
        return isUnreported ? server.acceptDisclaimer() : server.getAccount();
      }),

    deleteAccount: (password) =>
      whileSignedIn(context, async (session) => {
        await session.server.deleteAccount(password);
        await eraseAccount(context, session, null);
        return DONE;
      }),
  };
}

/** A slow answer must not undo an email that was confirmed or changed meanwhile. */
function isNewer(answer: Account, known: Account | null): boolean {
  if (isEqual(answer, known)) return false;
  return (answer.emailConfirmedAt ?? '') >= (known?.emailConfirmedAt ?? '');
}

async function wasAnswered(request: Promise<void>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.failure === 'unreachable') return false;
    throw error;
  }
}

/** With no answer, the change may have happened. A repeat is harmless, and finds out. */
async function sendNewPassword(send: () => Promise<void>): Promise<void> {
  if (await wasAnswered(send())) return;
  if (await wasAnswered(send())) return;
  throw new ApiError('unreachable', PASSWORD_UNKNOWN);
}
