import { accountSchema, type Account, type SignedIn } from '@smidgen/core';
import { ApiError, signedOutError } from '../services/api-error';
import { SIGNED_OUT_STATE } from './app-state';
import { AccountFolder } from './disk/account-folder';
import { SIGNED_IN, accountPrefix } from './disk/names';
import type { PatientLocal } from './disk/stored-values';
import { refusalOf, type Outcome } from './outcome';
import { Session } from './session';
import type { StoreContext } from './store-context';

// The signed-in key is written after the tokens and removed before them. So wherever the app is
// killed, the stored tokens belong to the account that the key names.

/** Runs an action of the signed-in account, and signs out if the server says that it is over. */
export async function whileSignedIn<Result>(
  context: StoreContext,
  action: (session: Session) => Promise<Outcome<Result>>,
): Promise<Outcome<Result>> {
  const { session } = context;
  if (!session) return refusalOf(signedOutError());
  try {
    return await action(session);
  } catch (error) {
    // If the phone fails to act on it now, the next call to the server says it again.
    if (error instanceof ApiError) await obeyServer(context, session, error).catch(() => null);
    return refusalOf(error);
  }
}

async function obeyServer(context: StoreContext, session: Session, error: ApiError): Promise<void> {
  const { failure, message } = error;
  if (failure === 'account_deleted') await eraseAccount(context, session, message);

  // Signing out would close the Reaction Guide, so it waits until the reaction has ended.
  const isReactionOpen = context.state.getState().patients.some(({ chart }) => chart.reactionOpen);
  if (failure === 'signed_out' && !isReactionOpen) await endSession(context, session, message);
}

export function beginSession(context: StoreContext, signedIn: SignedIn): Promise<Session> {
  return context.writeQueue(async () => {
    const disk = await context.openDisk();
    await forgetSignIn(context, null);
    await context.services.api.startSession(signedIn);
    await disk.write(SIGNED_IN + signedIn.account.id, signedIn.account);
    return openSession(context, signedIn.account.id);
  });
}

/** Carries on with the sign-in of the last run. Null if there was none. */
export function resumeSession(context: StoreContext): Promise<Account | null> {
  return context.writeQueue(async () => {
    const disk = await context.openDisk();
    const [name] = disk.names(SIGNED_IN);
    if (name === undefined) {
      // On iOS, tokens outlive the app's removal.
      await forgetSignIn(context, null);
      return null;
    }

    const id = name.slice(SIGNED_IN.length);
    const [account] = await Promise.all([disk.read(name, accountSchema), openSession(context, id)]);
    // An unreadable email address must not keep a family from its log.
    const createdAt = new Date(0).toISOString();
    return account ?? { id, email: '', createdAt, disclaimerAcceptedAt: null };
  });
}

/** The account's data stays on the phone, so that what is unsynced goes out at its next sign-in. */
export function endSession(
  context: StoreContext,
  session: Session,
  reason: string | null,
): Promise<void> {
  return context.writeQueue(async () => {
    if (session.isCurrent) await forgetSignIn(context, reason);
  });
}

export function eraseAccount(
  context: StoreContext,
  session: Session,
  reason: string | null,
): Promise<void> {
  return context.writeQueue(async () => {
    const disk = await context.openDisk();
    // The sign-in goes last: after a kill, the server tells the next start to finish the job.
    await disk.remove(disk.names(accountPrefix(session.accountId)));
    if (session.isCurrent) await forgetSignIn(context, reason);
  });
}

async function openSession(context: StoreContext, accountId: string): Promise<Session> {
  const folder = await AccountFolder.open(await context.openDisk(), accountId);
  const locals: Record<string, PatientLocal> = {};
  for (const patientId of folder.files.keys()) {
    const local = await folder.readLocal(patientId);
    if (local) locals[patientId] = local;
  }
  context.session = new Session(context, accountId, folder);
  context.state.setState({ locals });
  return context.session;
}

async function forgetSignIn(context: StoreContext, signedOutReason: string | null): Promise<void> {
  const disk = await context.openDisk();
  await disk.remove(disk.names(SIGNED_IN));
  context.session = null;
  context.state.setState({ ...SIGNED_OUT_STATE, signedOutReason });
  // Tokens that cannot be cleared now are never used, and the next start clears them.
  await context.services.api.endSession().catch(() => null);
}
