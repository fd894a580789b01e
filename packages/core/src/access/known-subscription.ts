import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { instantSchema } from '../model';
import { instantOf } from '../time';
import { subscriptionSchema, type Subscription } from '../wire';

const HOLDS_FOR_HOURS = 3 * 24;

/** What a phone last heard from Billing. */
export const knownSubscriptionSchema = z.object({
  subscription: subscriptionSchema,
  confirmedAt: instantSchema,
  lastCallFailed: z.boolean(),
  /** The server knows nothing of a lapse, and the days that it locked must not count as missed. */
  lapseEndedAt: instantSchema.nullable(),
});
export type KnownSubscription = z.infer<typeof knownSubscriptionSchema>;

export function lapsesAt(known: KnownSubscription): Date {
  return addHours(known.confirmedAt, HOLDS_FOR_HOURS);
}

/** Age alone is no lapse: an app that was closed for a week has not yet failed to ask. */
export function hasLapsed(known: KnownSubscription, now: Date): boolean {
  return known.lastCallFailed && now > lapsesAt(known);
}

export function confirmSubscription(
  previous: KnownSubscription | null,
  subscription: Subscription,
  now: Date,
): KnownSubscription {
  const confirmedAt = instantOf(now);
  const confirmed = { subscription, confirmedAt, lastCallFailed: false };
  if (previous && hasLapsed(previous, now)) return { ...confirmed, lapseEndedAt: confirmedAt };

  const lapseEndedAt = previous?.lapseEndedAt ?? null;
  const clockWasAhead = lapseEndedAt !== null && lapseEndedAt > confirmedAt;
  return { ...confirmed, lapseEndedAt: clockWasAhead ? confirmedAt : lapseEndedAt };
}
