import type { BillingPlan, Subscription, SubscriptionChange } from '@smidgen/core';
import type { ApiClient } from './client';

/** Each call resolves to the current subscription, or rejects. */
export interface Billing {
  getState: () => Promise<Subscription>;
  startTrial: (plan: BillingPlan) => Promise<Subscription>;
  /** Switches plan, or cancels. */
  manage: (change: SubscriptionChange) => Promise<Subscription>;
  /** Reads the state again, and undoes a cancellation while its period lasts. */
  restore: () => Promise<Subscription>;
}

/** No payment processor is connected: our own API holds the state and the prices. */
export function createBilling(api: ApiClient): Billing {
  return {
    getState: () => api.account().getSubscription(),
    startTrial: (plan) => api.account().startTrial(plan),
    manage: (change) => api.account().manageSubscription(change),
    restore: () => api.account().restoreSubscription(),
  };
}
