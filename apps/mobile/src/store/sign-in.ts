import { accountSchema, openReactionOf, type Account, type SignedIn } from '@smidgen/core';
import { ApiError, signedOutError } from '../services/api/error';
import { SIGNED_OUT_STATE } from './root-state';
import { AccountStorage } from '../storage/account-storage';
import { SIGNED_IN, signedOutName } from '../storage/names';
import type { PatientLocal, SignedOut } from '../storage/stored-values';
import { handleActionError, refusalOf, type Outcome } from './outcome';
import { Session } from './session';
import type { StoreContext } from './store-context';

// The signed-in key is written after the tokens and removed before them. So wherever the app is
// killed, the stored tokens belong to the account that the key names.

/** Runs an action of the signed-in account, and signs out if the server has ended the sign-in. */
export async function whileSignedIn<Result>(
  context: StoreContext,
  action: (session: Session) => Promise<Outcome<Result>>,
  session = context.session,
): Promise<Outcome<Result>> {
  if (!session) return refusalOf(signedOutError());
  try {
    return await action(session);
  } catch (error) {
    // If storage fails here, the next call to the server gets the same error and tries again.
    if (error instanceof ApiError) await handleAuthError(context, session, error).catch(() => null);
    return handleActionError(context.services.errors, error);
  }
}

async function handleAuthError(
  context: StoreContext,
  session: Session,
  error: ApiError,
): Promise<void> {
  if (mustSignOutWait(context)) return;
  if (error.failure === 'account_deleted') await eraseAccount(context, session, error.message);
  if (error.failure === 'signed_out') await endSession(context, session, { wasForced: true });
}

/** Signing out would close the Reaction Guide, or a form with a dose that is not saved yet. */
function mustSignOutWait({ state, services }: StoreContext): boolean {
  const { patients, signOutDelays } = state.getState();
  const now = services.clock.now();
  return signOutDelays > 0 || patients.some(({ chart }) => openReactionOf(chart, now));
}

export function beginSession(context: StoreContext, signedIn: SignedIn): Promise<Session> {
  return context.writeQueue(async () => {
    const storage = await context.openStorage();
    await clearSession(context, null);
    await context.services.api.startSession(signedIn);
    await storage.write(SIGNED_IN + signedIn.account.id, signedIn.account);
    return openSession(context, signedIn.account.id);
  });
}

/** Restores the sign-in of the last run. Null if there was none. */
export function resumeSession(context: StoreContext): Promise<Account | null> {
  return context.writeQueue(async () => {
    const storage = await context.openStorage();
    const [name] = storage.names(SIGNED_IN);
    if (name === undefined) {
      // On iOS, tokens outlive the app's removal.
      await clearSession(context, null);
      return null;
    }

    const id = name.slice(SIGNED_IN.length);
    const [account] = await Promise.all([
      storage.read(name, accountSchema),
      openSession(context, id),
    ]);
    // An unreadable email address must not keep a family from its log.
    const createdAt = new Date(0).toISOString();
    return (
      account ?? { id, email: '', emailConfirmedAt: null, createdAt, disclaimerAcceptedAt: null }
    );
  });
}

/** The account's data stays on the phone, so that what is unsynced goes out at its next sign-in. */
export function endSession(
  context: StoreContext,
  session: Session,
  { wasForced }: Pick<SignedOut, 'wasForced'>,
): Promise<void> {
  return context.writeQueue(async () => {
    if (!session.isCurrent) return;
    const storage = await context.openStorage();
    const signedOut: SignedOut = {
      email: context.state.getState().account?.email ?? '',
      wasForced,
    };
    // A full disk must not keep anyone signed in.
    await storage.write(signedOutName(session.accountId), signedOut).catch(() => null);
    await clearSession(context, null);
  });
}

export function eraseAccount(
  context: StoreContext,
  session: Session,
  reason: string | null,
): Promise<void> {
  return context.writeQueue(async () => {
    const storage = await context.openStorage();
    // The sign-in goes last: after a kill, the server tells the next start to finish the job.
    await AccountStorage.erase(storage, session.accountId);
    if (session.isCurrent) await clearSession(context, reason);
  });
}

async function openSession(context: StoreContext, accountId: string): Promise<Session> {
  const storage = await AccountStorage.open(await context.openStorage(), accountId);
  const locals: Record<string, PatientLocal> = {};
  for (const patientId of storage.patients.keys()) {
    const local = await storage.readLocal(patientId);
    if (local) locals[patientId] = local;
  }
  context.session = new Session(context, accountId, storage);
  context.state.setState({ locals });
  return context.session;
}

async function clearSession(context: StoreContext, signedOutReason: string | null): Promise<void> {
  const { api, errors } = context.services;
  const storage = await context.openStorage();
  await storage.remove(storage.names(SIGNED_IN));
  context.session = null;
  context.state.setState({ ...SIGNED_OUT_STATE, signedOutReason });
  // Tokens that cannot be cleared now are never used, and the next start clears them.
  await api.endSession().catch((error) => errors.report('sign-out', error));
}
