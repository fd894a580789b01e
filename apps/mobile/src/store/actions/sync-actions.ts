import type { Conflict } from '@smidgen/core';
import { syncAccount } from '../../sync/sync-account';
import type { AccountStorage } from '../../storage/account-storage';
import { asPending } from '../../storage/stored-record';
import { DONE, refusalOf, type Outcome } from '../outcome';
import type { Session } from '../session';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';

export interface SyncActions {
  /** Resolves when a sync that began after the call has ended. */
  syncRecords: () => Promise<Outcome>;
  /** The same, but resolves as soon as that sync has pulled. */
  pullNow: () => Promise<Outcome>;
  /** Syncs the records, and reads the subscription and the account again. */
  syncNow: () => Promise<Outcome>;
  /** Sends again all that needs attention. */
  retryRefused: () => Promise<Outcome>;
  dismissConflict: (conflict: Conflict) => Promise<Outcome>;
  /** Ends the hold that follows a restore from backup. */
  confirmClinicContacted: (patientId: string) => Promise<Outcome>;
}

interface QueuedSync {
  pulled: Promise<Outcome>;
  ended: Promise<Outcome>;
}

interface OtherActions {
  refreshAccount: () => Promise<Outcome>;
  refreshSubscription: () => Promise<Outcome>;
  updateLog: () => Promise<Outcome>;
}

export function createSyncActions(context: StoreContext, others: OtherActions): SyncActions {
  /** One sync runs at a time, and calls made meanwhile share the next one. */
  const waiting = new WeakMap<Session, QueuedSync>();

  async function run(session: Session, onPulled: () => void): Promise<Outcome> {
    waiting.delete(session);
    session.setSyncStatus({ syncing: true });
    try {
      await syncAccount(session, context.services, onPulled);
      await others.updateLog();
      session.setSyncStatus({ syncing: false, failure: null });
      return DONE;
    } catch (error) {
      session.setSyncStatus({ syncing: false, failure: refusalOf(error).message });
      throw error;
    }
  }

  function queueSync(session: Session): QueuedSync {
    let onPulled = (): void => {};
    const pulled = new Promise<Outcome>((resolve) => {
      onPulled = () => resolve(DONE);
    });
    const ended = session.syncQueue(() =>
      whileSignedIn(context, () => run(session, onPulled), session),
    );
    return { pulled: Promise.race([pulled, ended]), ended };
  }

  function awaitNextSync(stage: keyof QueuedSync): Promise<Outcome> {
    return whileSignedIn(context, (session) => {
      const next = waiting.get(session) ?? queueSync(session);
      waiting.set(session, next);
      return next[stage];
    });
  }

  const syncRecords = (): Promise<Outcome> => awaitNextSync('ended');

  function changeStorage(change: (storage: AccountStorage) => Promise<void>): Promise<Outcome> {
    return whileSignedIn(context, async (session) => {
      await session.write(() => change(session.storage));
      return DONE;
    });
  }

  return {
    syncRecords,
    pullNow: () => awaitNextSync('pulled'),

    async syncNow() {
      const [outcome] = await Promise.all([
        syncRecords(),
        others.refreshSubscription(),
        others.refreshAccount(),
      ]);
      // The sync may have ended before Billing answered.
      await others.updateLog();
      return outcome;
    },

    retryRefused: () =>
      whileSignedIn(context, async (session) => {
        const { storage } = session;
        await session.write(() => storage.saveEach(storage.unsynced().map(asPending)));
        return syncRecords();
      }),

    dismissConflict: ({ partName, replaced }) =>
      changeStorage(async (storage) => {
        const stored = storage.find(replaced);
        const conflicts = stored?.conflicts?.filter((conflict) => conflict.partName !== partName);
        if (stored) await storage.saveEach([{ ...stored, conflicts }]);
      }),

    confirmClinicContacted: (patientId) =>
      changeStorage((storage) => {
        const { restoreChanges, restoreHoldEnds } = storage.progress;
        const now = context.services.clock.now().toISOString();
        return storage.saveProgress({
          restoreChanges: { ...restoreChanges, [patientId]: [] },
          restoreHoldEnds: { ...restoreHoldEnds, [patientId]: now },
        });
      }),
  };
}
