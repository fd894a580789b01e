import type { PhoneList } from '@smidgen/core';
import { AccountStorage } from '../../storage/account-storage';
import { ACCOUNTS, signedOutName } from '../../storage/names';
import { signedOutSchema, type SignedOut } from '../../storage/stored-values';
import type { VersionedStorage } from '../../storage/versioned-storage';
import { DONE, handleActionError, outcomeOf, type Outcome } from '../outcome';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';

/** An account's records that stayed on this phone after a sign-out. */
export interface KeptCopy extends SignedOut {
  accountId: string;
  unsentCount: number;
}

/** The account's phones, and what this one keeps. */
export interface PhoneActions {
  listPhones: () => Promise<Outcome<PhoneList>>;
  signOutOtherPhone: (phoneId: string) => Promise<Outcome>;
  /** An empty name says that the user would rather not give one. */
  setPhoneName: (name: string) => Promise<Outcome>;
  listKeptCopies: () => Promise<Outcome<{ copies: KeptCopy[] }>>;
  removeKeptCopy: (accountId: string) => Promise<Outcome>;
}

async function readKeptCopy(storage: VersionedStorage, accountId: string): Promise<KeptCopy> {
  const account = await AccountStorage.open(storage, accountId);
  for (const patient of account.patients.values()) {
    await patient.read(patient.unloadedBucketNames());
  }
  const unsentCount = account.unsynced().length + account.pendingDeletions().length;
  const signedOut = await storage.read(signedOutName(accountId), signedOutSchema);
  return { accountId, unsentCount, email: '', wasForced: false, ...signedOut };
}

export function createPhoneActions(context: StoreContext): PhoneActions {
  const { services, writeQueue, openStorage } = context;

  async function readKeptCopies(): Promise<Outcome<{ copies: KeptCopy[] }>> {
    const storage = await openStorage();
    const ids = storage.folders(ACCOUNTS).filter((id) => id !== context.session?.accountId);
    return { ok: true, copies: await Promise.all(ids.map((id) => readKeptCopy(storage, id))) };
  }

  async function removeUnlessSignedIn(accountId: string): Promise<void> {
    if (accountId === context.session?.accountId) return;
    await AccountStorage.erase(await openStorage(), accountId);
  }

  return {
    listPhones: () =>
      whileSignedIn<PhoneList>(context, async ({ server }) => ({
        ok: true,
        ...(await server.listPhones()),
      })),

    signOutOtherPhone: (phoneId) =>
      whileSignedIn(context, async (session) => {
        await session.server.signOutPhone(phoneId);
        session.requestSync();
        return DONE;
      }),

    setPhoneName: (name) =>
      whileSignedIn(context, async (session) => {
        await session.write(() => session.storage.savePhoneName(name));
        session.requestSync();
        return DONE;
      }),

    listKeptCopies: () =>
      writeQueue(readKeptCopies).catch((error) => handleActionError(services.errors, error)),

    removeKeptCopy: (accountId) =>
      outcomeOf(
        services.errors,
        writeQueue(() => removeUnlessSignedIn(accountId)),
      ),
  };
}
