import type { Access, BillingPlan, Lock } from '@smidgen/core';

export const PLAN_LABELS: Record<BillingPlan, string> = { monthly: 'Monthly', yearly: 'Yearly' };

const STATE_LABELS: Record<Access['state'] | Lock, string> = {
  none: 'Not started',
  trial: 'Free month',
  active: 'Active',
  past_due: 'Payment due',
  cancelled: 'Cancelled',
  unconfirmed: 'Not confirmed',
};

export function stateLabel({ state, lock }: Access): string {
  return STATE_LABELS[lock ?? state];
}

export const LOCK_REASONS: Record<Lock, string> = {
  none: 'You don’t have a subscription yet.',
  past_due: 'A subscription payment is due.',
  cancelled: 'Your subscription was cancelled.',
  unconfirmed: 'Smidgen can’t confirm your subscription. Connect to the internet to unlock it.',
};

export const KEEP_TREATING =
  'Don’t stop treatment because of the lock. Keep following your allergist’s plan.';
