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
import { ApiError } from '../errors';
import type { StoredSubscription } from '../repositories';
import type { AppSettings } from '../settings';

type Stored = StoredSubscription | undefined;

const TRIAL_MONTHS = 1;
const PLAN_MONTHS: Record<BillingPlan, number> = { monthly: 1, yearly: 12 };

function monthsAfter(start: Date, months: number): Instant {
  return instantOf(addMonths(start, months, { in: tz('UTC') }));
}

function periodLasts(stored: StoredSubscription, now: Date): boolean {
  return now < new Date(stored.periodEndsAt);
}

function stateOf(stored: Stored, now: Date): SubscriptionState {
  if (!stored) return 'none';
  if (stored.cancelledAt) return 'cancelled';
  if (!periodLasts(stored, now)) return 'past_due';
  return stored.lastPaidAt ? 'active' : 'trial';
}

function unlockedSince(stored: Stored, now: Date): Instant | null {
  if (!stored || stored.cancelledAt || !periodLasts(stored, now)) return null;
  return stored.unlockedSince;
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
  if (!stored?.cancelledAt || !periodLasts(stored, now)) return stored;
  return { ...stored, cancelledAt: null, unlockedSince: now.toISOString() };
}

/** The paid period follows any time that is left, so paying early costs nothing. */
export function withPayment(stored: Stored, plan: BillingPlan, now: Date): StoredSubscription {
  const periodStart = max([now, stored?.periodEndsAt ?? now]);
  return {
    plan,
    periodEndsAt: monthsAfter(periodStart, PLAN_MONTHS[plan]),
    unlockedSince: unlockedSince(stored, now) ?? now.toISOString(),
    lastPaidAt: now.toISOString(),
    cancelledAt: null,
  };
}
