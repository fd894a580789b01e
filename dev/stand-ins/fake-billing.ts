import type { BillingPlan, Subscription, SubscriptionState } from '@smidgen/core';
import type { Billing } from '@smidgen/mobile/src/services/api/billing';
import type { Clock } from '@smidgen/mobile/src/services/device/clock';
import { addMonths } from 'date-fns/addMonths';

export interface FakeBilling extends Billing {
  /** Returns this state from now on. Null hands the calls back to the real Billing. */
  setState: (state: SubscriptionState | null, details?: Partial<Subscription>) => void;
  failing: boolean;
  delayMs: number;
}

export function createFakeBilling(real: Billing, clock: Clock): FakeBilling {
  let faked: Subscription | null = null;

  async function answer(
    askReal: () => Promise<Subscription>,
    change = (subscription: Subscription): Subscription => subscription,
  ): Promise<Subscription> {
    if (billing.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
    if (billing.failing) throw new Error('Billing failed');
    if (!faked) return askReal();
    faked = change(faked);
    return faked;
  }

  const billing: FakeBilling = {
    failing: false,
    delayMs: 0,
    setState(state, details) {
      faked = state && { ...subscriptionIn(state, 'monthly', clock.now()), ...details };
    },
    getState: () => answer(() => real.getState()),
    restore: () => answer(() => real.restore()),
    startTrial: (plan) =>
      answer(
        () => real.startTrial(plan),
        () => subscriptionIn('trial', plan, clock.now()),
      ),
    manage: (change) =>
      answer(
        () => real.manage(change),
        (subscription) =>
          change.action === 'switch'
            ? { ...subscription, plan: change.plan }
            : {
                ...subscription,
                state: 'cancelled',
                unlockedSince: null,
                lockedSince: clock.now().toISOString(),
              },
      ),
  };
  return billing;
}

function subscriptionIn(state: SubscriptionState, plan: BillingPlan, now: Date): Subscription {
  const isUnlocked = state === 'trial' || state === 'active';
  const periodEnd = state === 'past_due' ? now : addMonths(now, 1);
  return {
    state,
    plan: state === 'none' ? null : plan,
    renewsAt: state === 'none' ? null : periodEnd.toISOString(),
    unlockedSince: isUnlocked ? now.toISOString() : null,
    lockedSince: isUnlocked || state === 'none' ? null : now.toISOString(),
    trialAvailable: state === 'none',
    prices: { currency: 'USD', monthly: 4.99, yearly: 49.99 },
    billingContact: 'billing@example.com',
  };
}
