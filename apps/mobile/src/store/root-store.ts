import { recordDeferral } from '@smidgen/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAccountActions, type AccountActions } from './actions/account-actions';
import { createLinkActions, type LinkActions } from './actions/link-actions';
import { createLocalActions, type LocalActions } from './actions/local-actions';
import { createReactionActions, type ReactionActions } from './actions/reaction-actions';
import { createPhoneActions, type PhoneActions } from './actions/phone-actions';
import { createRecordActions, type RecordActions } from './actions/record-actions';
import {
  createSubscriptionActions,
  type SubscriptionActions,
} from './actions/subscription-actions';
import { createSyncActions, type SyncActions } from './actions/sync-actions';
import { INITIAL_STATE, type RootState } from './root-state';
import { VersionedStorage } from '../storage/versioned-storage';
import { PREFERENCES } from '../storage/names';
import { preferencesSchema } from '../storage/stored-values';
import { createQueue } from './queue';
import { resumeSession } from './sign-in';
import type { StoreContext, StoreServices } from './store-context';

export type Actions = AccountActions &
  LinkActions &
  LocalActions &
  PhoneActions &
  ReactionActions &
  RecordActions &
  SubscriptionActions &
  SyncActions;

export interface RootStore extends Omit<StoreApi<RootState>, 'setState'> {
  /** Reads what the first screen needs. It never rejects: see `RootState.storage`. */
  open: () => Promise<void>;
  actions: Actions;
}

/** The store sets no timers and does nothing unasked. `keepUpToDate` is what drives it. */
export function createRootStore(services: StoreServices): RootStore {
  const state = createStore<RootState>(() => INITIAL_STATE);
  let storage: VersionedStorage | undefined;
  const context: StoreContext = {
    services,
    state,
    writeQueue: createQueue(),
    openStorage: async () =>
      (storage ??= await VersionedStorage.open(services.storage, services.errors)),
    session: null,
  };

  const records = createRecordActions(context);
  const local = createLocalActions(context);
  const subscription = createSubscriptionActions(context);
  const account = createAccountActions(context, subscription.refreshSubscription);
  const actions = {
    ...records,
    ...subscription,
    ...account,
    ...createLinkActions(context),
    ...local,
    ...createReactionActions(context, { ...records, ...local }),
    ...createPhoneActions(context),
    ...createSyncActions(context, { ...records, ...subscription, ...account }),
  };

  async function readPreferences(): Promise<void> {
    const preferences = await (await context.openStorage()).read(PREFERENCES, preferencesSchema);
    if (preferences) state.setState({ preferences });
  }

  /** The app may have been closed on the questions, after a "yes" that defers. */
  async function recordUnfinishedChecks(): Promise<void> {
    for (const [patientId, { safetyCheck }] of Object.entries(state.getState().locals)) {
      if (safetyCheck?.deferralId) await actions.record(patientId, recordDeferral);
    }
  }

  async function open(): Promise<void> {
    try {
      await context.writeQueue(readPreferences);
      const account = await resumeSession(context);
      if (account) {
        await actions.logIdleReactions();
        await recordUnfinishedChecks();
        await actions.updateLog();
      }
      state.setState({ account, storage: 'open' });
    } catch (error) {
      services.errors.report('start', error);
      state.setState({ storage: 'unreadable' });
    }
  }

  const { getState, getInitialState, subscribe } = state;
  return { getState, getInitialState, subscribe, open, actions };
}
