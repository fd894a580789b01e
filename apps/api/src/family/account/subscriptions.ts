import { tz } from '@date-fns/tz';
import {
  instantOf,
  type BillingPlan,
  type Instant,
  type Subscription,
  type SubscriptionChange,
  type SubscriptionState,
} from '@smidgen/core';
import { addMonths, max } from 'date-fns';
import { ApiError } from '../../errors';
import type { StoredSubscription } from '../../db/repositories';
import type { Payment } from '../../db/schema';
import type { AppSettings } from '../../settings';

type Stored = StoredSubscription | undefined;

const TRIAL_MONTHS = 1;
const PLAN_MONTHS: Record<BillingPlan, number> = { monthly: 1, yearly: 12 };

function monthsAfter(start: Date, months: number): Instant {
  return instantOf(addMonths(start, months, { in: tz('UTC') }));
}

function isPeriodRunning(stored: StoredSubscription, now: Date): boolean {
  return now < new Date(stored.periodEndsAt);
}

function stateOf(stored: Stored, now: Date): SubscriptionState {
  if (!stored) return 'none';
  if (stored.cancelledAt) return 'cancelled';
  if (!isPeriodRunning(stored, now)) return 'past_due';
  return stored.lastPaidAt ? 'active' : 'trial';
}

export function unlockedSince(stored: Stored, now: Date): Instant | null {
  if (!stored || stored.cancelledAt || !isPeriodRunning(stored, now)) return null;
  return stored.unlockedSince;
}

export function lockedSince(stored: Stored, now: Date): Instant | null {
  if (!stored) return null;
  const { cancelledAt, periodEndsAt } = stored;
  if (cancelledAt && cancelledAt < periodEndsAt) return cancelledAt;
  return isPeriodRunning(stored, now) ? stored.lockedSince : periodEndsAt;
}

export function describeSubscription(
  stored: Stored,
  settings: AppSettings,
  now: Date,
): Subscription {
  return {
    state: stateOf(stored, now),
    plan: stored?.plan ?? null,
    renewsAt: stored?.periodEndsAt ?? null,
    unlockedSince: unlockedSince(stored, now),
    lockedSince: lockedSince(stored, now),
    trialAvailable: !stored,
    prices: settings.prices,
    billingContact: settings.billingContact,
  };
}

export function withTrial(stored: Stored, plan: BillingPlan, now: Date): StoredSubscription {
  // A phone that lost the reply asks again.
  if (stored && stateOf(stored, now) === 'trial') return { ...stored, plan };
  if (stored) throw new ApiError(409, 'trial_used', 'This account has had its free month.');

  return {
    plan,
    periodEndsAt: monthsAfter(now, TRIAL_MONTHS),
    unlockedSince: now.toISOString(),
    lockedSince: null,
    payments: [],
    lastPaidAt: null,
    cancelledAt: null,
  };
}

export function withChange(
  stored: Stored,
  change: SubscriptionChange,
  now: Date,
): StoredSubscription {
  if (!stored) {
    throw new ApiError(
      409,
      'no_subscription',
      'There is no subscription yet. Start the free month first.',
    );
  }
  if (change.action === 'switch') return { ...stored, plan: change.plan };
  return { ...stored, cancelledAt: stored.cancelledAt ?? now.toISOString() };
}

export function withCancellationUndone(stored: Stored, now: Date): Stored {
  if (!stored?.cancelledAt || !isPeriodRunning(stored, now)) return stored;
  return {
    ...stored,
    cancelledAt: null,
    unlockedSince: now.toISOString(),
    lockedSince: lockedSince(stored, now),
  };
}

function whatPaymentReplaces(stored: Stored): Payment['before'] {
  if (!stored) return null;
  const { plan, periodEndsAt, lastPaidAt, cancelledAt } = stored;
  return { plan, periodEndsAt, lastPaidAt, cancelledAt };
}

/** The paid period follows any time that is left, so paying early costs nothing. */
export function withPayment(stored: Stored, plan: BillingPlan, now: Date): StoredSubscription {
  const periodStart = max([now, stored?.periodEndsAt ?? now]);
  const payment = { plan, recordedAt: now.toISOString(), before: whatPaymentReplaces(stored) };
  return {
    plan,
    periodEndsAt: monthsAfter(periodStart, PLAN_MONTHS[plan]),
    unlockedSince: unlockedSince(stored, now) ?? now.toISOString(),
    lockedSince: lockedSince(stored, now),
    payments: [...(stored?.payments ?? []), payment],
    lastPaidAt: payment.recordedAt,
    cancelledAt: null,
  };
}

/** A cancellation that came after the payment is kept. */
export function withLastPaymentUndone(stored: Stored): Stored {
  const payment = stored?.payments.at(-1);
  if (!stored || !payment) {
    throw new ApiError(409, 'no_payment', 'This account has no payment that can be undone.');
  }
  if (!payment.before) return undefined;
  return {
    ...stored,
    ...payment.before,
    cancelledAt: payment.before.cancelledAt ?? stored.cancelledAt,
    payments: stored.payments.slice(0, -1),
  };
}
