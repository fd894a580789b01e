import { syncAccount } from '../../sync/sync-account';
import { asPending } from '../disk/stored-record';
import { DONE, refusalOf, type Outcome } from '../outcome';
import type { Session } from '../session';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';

export interface SyncActions {
  /** Resolves when a sync that began after the call has ended. */
  syncRecords: () => Promise<Outcome>;
  /** Syncs the records, and asks Billing for the subscription too. */
  syncNow: () => Promise<Outcome>;
  /** Sends again all that needs attention. */
  retryRefused: () => Promise<Outcome>;
}

interface OtherActions {
  refreshSubscription: () => Promise<Outcome>;
  recordMissedDays: () => Promise<Outcome>;
}

export function createSyncActions(context: StoreContext, others: OtherActions): SyncActions {
  /** One sync runs at a time, and all who ask meanwhile share the next. */
  const waiting = new WeakMap<Session, Promise<Outcome>>();

  async function run(session: Session): Promise<Outcome> {
    waiting.delete(session);
    session.showSyncStatus({ syncing: true });
    try {
      await syncAccount(context, session);
      await others.recordMissedDays();
      session.showSyncStatus({ syncing: false, failure: null });
      return DONE;
    } catch (error) {
      session.showSyncStatus({ syncing: false, failure: refusalOf(error).message });
      throw error;
    }
  }

  function syncRecords(): Promise<Outcome> {
    return whileSignedIn(context, (session) => {
      const next = waiting.get(session) ?? session.syncQueue(() => run(session));
      waiting.set(session, next);
      return next;
    });
  }

  return {
    syncRecords,

    async syncNow() {
      const [outcome] = await Promise.all([syncRecords(), others.refreshSubscription()]);
      return outcome;
    },

    retryRefused: () =>
      whileSignedIn(context, async (session) => {
        const { folder } = session;
        await session.write(() => folder.saveEach(folder.unsynced().map(asPending)));
        return syncRecords();
      }),
  };
}
