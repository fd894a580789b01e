import {
  confirmSubscription,
  refuse,
  type BillingPlan,
  type Subscription,
  type SubscriptionChange,
} from '@smidgen/core';
import { ApiError, UNREACHABLE_MESSAGE } from '../../services/api-error';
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

  function confirm({ folder }: Session, answer: Subscription): Promise<void> {
    return folder.saveSubscription(confirmSubscription(folder.subscription, answer, clock.now()));
  }

  function change(call: () => Promise<Subscription>): Promise<Outcome> {
    return whileSignedIn(context, async (session) => {
      const answer = await call().catch(failInWords);
      await session.write(() => confirm(session, answer));
      return DONE;
    });
  }

  async function refresh(session: Session): Promise<Outcome> {
    const { folder } = session;
    const before = folder.subscription?.subscription;
    // A slow answer must not undo a newer one, such as that of a trial started meanwhile.
    const isOvertaken = (): boolean => folder.subscription?.subscription !== before;
    try {
      const answer = await billing.getState();
      await session.write(async () => {
        if (!isOvertaken()) await confirm(session, answer);
      });
      return DONE;
    } catch (error) {
      await session.write(async () => {
        if (!folder.subscription || isOvertaken()) return;
        await folder.saveSubscription({ ...folder.subscription, lastCallFailed: true });
      });
      return failInWords(error);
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

function failInWords(cause: unknown): never {
  throw cause instanceof ApiError
    ? cause
    : new ApiError('temporary', UNREACHABLE_MESSAGE, { cause });
}
