import {
  confirmSubscription,
  refuse,
  withFailedCall,
  type BillingPlan,
  type Subscription,
  type SubscriptionChange,
} from '@smidgen/core';
import { ApiError, unreachableError } from '../../services/api/error';
import { DONE, type Outcome } from '../outcome';
import type { Session } from '../session';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';

export interface SubscriptionActions {
  refreshSubscription: () => Promise<Outcome>;
  startTrial: (plan: BillingPlan) => Promise<Outcome>;
  manageSubscription: (change: SubscriptionChange) => Promise<Outcome>;
  restoreSubscription: () => Promise<Outcome>;
}

const NOTHING_TO_RESTORE = refuse(
  'No payment has arrived yet, and there is no cancellation to undo.',
);

export function createSubscriptionActions(context: StoreContext): SubscriptionActions {
  const { billing, clock } = context.services;

  function confirm({ storage }: Session, answer: Subscription): Promise<void> {
    return storage.saveSubscription(confirmSubscription(storage.subscription, answer, clock.now()));
  }

  function change(call: () => Promise<Subscription>): Promise<Outcome> {
    return whileSignedIn(context, async (session) => {
      const answer = await call().catch(throwAsApiError);
      await session.write(() => confirm(session, answer));
      return DONE;
    });
  }

  async function refresh(session: Session): Promise<Outcome> {
    const { storage } = session;
    const before = storage.subscription?.subscription;
    // A slow answer must not undo a newer one, such as that of a trial started meanwhile.
    const hasNewerAnswer = (): boolean => storage.subscription?.subscription !== before;
    try {
      const answer = await billing.getState();
      await session.write(async () => {
        if (!hasNewerAnswer()) await confirm(session, answer);
      });
      return DONE;
    } catch (error) {
      await session.write(async () => {
        if (!storage.subscription || hasNewerAnswer()) return;
        await storage.saveSubscription(withFailedCall(storage.subscription, clock.now()));
      });
      return throwAsApiError(error);
    }
  }

  return {
    refreshSubscription: () => whileSignedIn(context, refresh),
    startTrial: (plan) => change(() => billing.startTrial(plan)),
    manageSubscription: (request) => change(() => billing.manage(request)),
    async restoreSubscription() {
      const outcome = await change(() => billing.restore());
      return outcome.ok && context.state.getState().access.locked ? NOTHING_TO_RESTORE : outcome;
    },
  };
}

function throwAsApiError(cause: unknown): never {
  throw cause instanceof ApiError ? cause : unreachableError(cause);
}
