import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAccountActions, type AccountActions } from './actions/account-actions';
import { createLinkActions, type LinkActions } from './actions/link-actions';
import { createLocalActions, type LocalActions } from './actions/local-actions';
import { createRecordActions, type RecordActions } from './actions/record-actions';
import {
  createSubscriptionActions,
  type SubscriptionActions,
} from './actions/subscription-actions';
import { createSyncActions, type SyncActions } from './actions/sync-actions';
import { INITIAL_STATE, type AppState } from './app-state';
import { Disk } from './disk/disk';
import { PREFERENCES } from './disk/names';
import { preferencesSchema } from './disk/stored-values';
import { createQueue } from './queue';
import { resumeSession } from './sign-in';
import type { StoreContext, StoreServices } from './store-context';

export type Actions = AccountActions &
  LinkActions &
  LocalActions &
  RecordActions &
  SubscriptionActions &
  SyncActions;

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  /** Reads what the first screen needs. It never rejects: see `AppState.storage`. */
  open: () => Promise<void>;
  actions: Actions;
}

/** The store sets no timers and does nothing unasked. `keepUpToDate` is what drives it. */
export function createAppStore(services: StoreServices): AppStore {
  const state = createStore<AppState>(() => INITIAL_STATE);
  let disk: Disk | undefined;
  const context: StoreContext = {
    services,
    state,
    writeQueue: createQueue(),
    openDisk: async () => (disk ??= await Disk.open(services.storage)),
    session: null,
  };

  const records = createRecordActions(context);
  const subscription = createSubscriptionActions(context);
  const actions = {
    ...records,
    ...subscription,
    ...createAccountActions(context, subscription.refreshSubscription),
    ...createLinkActions(context),
    ...createLocalActions(context),
    ...createSyncActions(context, { ...records, ...subscription }),
  };

  async function readPreferences(): Promise<void> {
    const preferences = await (await context.openDisk()).read(PREFERENCES, preferencesSchema);
    if (preferences) state.setState({ preferences });
  }

  async function open(): Promise<void> {
    try {
      await context.writeQueue(readPreferences);
      const account = await resumeSession(context);
      if (account) await actions.recordMissedDays();
      state.setState({ account, storage: 'open' });
    } catch {
      state.setState({ storage: 'unreadable' });
    }
  }

  const { getState, getInitialState, subscribe } = state;
  return { getState, getInitialState, subscribe, open, actions };
}
