import type { Credentials, PasswordChange, ResetConfirmation, SignedIn } from '@smidgen/core';
import { DONE, outcomeOf, type Outcome } from '../outcome';
import { beginSession, endSession, eraseAccount, whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';

export interface AccountActions {
  signUp: (credentials: Credentials) => Promise<Outcome>;
  signIn: (credentials: Credentials) => Promise<Outcome>;
  signOut: () => Promise<Outcome>;
  requestPasswordReset: (email: string) => Promise<Outcome>;
  confirmPasswordReset: (confirmation: ResetConfirmation) => Promise<Outcome>;
  changePassword: (change: PasswordChange) => Promise<Outcome>;
  deleteAccount: (password: string) => Promise<Outcome>;
}

export function createAccountActions(
  context: StoreContext,
  refreshSubscription: () => Promise<Outcome>,
): AccountActions {
  const { api } = context.services;

  async function enter(signedIn: SignedIn): Promise<void> {
    const session = await beginSession(context, signedIn);
    // Asked before the first screen shows, so that a subscriber never sees the lock flash by.
    await refreshSubscription();
    if (session.isCurrent) context.state.setState({ account: signedIn.account, storage: 'open' });
  }

  return {
    signUp: (credentials) => outcomeOf(api.signUp(credentials).then(enter)),
    signIn: (credentials) => outcomeOf(api.signIn(credentials).then(enter)),
    requestPasswordReset: (email) => outcomeOf(api.requestPasswordReset(email)),
    confirmPasswordReset: (confirmation) => outcomeOf(api.confirmPasswordReset(confirmation)),

    signOut: () =>
      whileSignedIn(context, async (session) => {
        await endSession(context, session, null);
        return DONE;
      }),

    changePassword: (change) =>
      whileSignedIn(context, async ({ server }) => {
        await server.changePassword(change);
        return DONE;
      }),

    deleteAccount: (password) =>
      whileSignedIn(context, async (session) => {
        await session.server.deleteAccount(password);
        await eraseAccount(context, session, null);
        return DONE;
      }),
  };
}
