import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { instantSchema, type Instant } from '../model';
import { instantOf } from '../time';
import { subscriptionSchema, type Subscription } from '../wire';

const GRACE_HOURS = 3 * 24;

/** What a phone last heard from Billing. */
export const knownSubscriptionSchema = z
  .object({
    subscription: subscriptionSchema,
    confirmedAt: instantSchema,
    /** The first call that failed since Billing last answered. */
    firstFailedAt: instantSchema.nullable().default(null),
    /** A call failed after the 3 days too, so someone opened the app and found it locked. */
    wasFoundLocked: z.boolean().default(false),
    /** Release 1.0 stored this in place of those two. */
    lastCallFailed: z.boolean().optional(),
    /** The server knows nothing of a lapse, and the days that it locked must not count as missed. */
    lapseEndedAt: instantSchema.nullable(),
  })
  .transform(({ lastCallFailed, ...known }) =>
    lastCallFailed ? { ...known, firstFailedAt: known.confirmedAt, wasFoundLocked: true } : known,
  );
export type KnownSubscription = z.infer<typeof knownSubscriptionSchema>;

/** Null until a call fails: an app that was closed for a week has not yet tried to ask. */
export function lapsesAt({ firstFailedAt }: KnownSubscription): Date | null {
  return firstFailedAt === null ? null : addHours(firstFailedAt, GRACE_HOURS);
}

export function hasLapsed(known: KnownSubscription, now: Date): boolean {
  const lapse = lapsesAt(known);
  return lapse !== null && now > lapse;
}

/** A time in the future was stored while the phone's clock was ahead. */
function notAfter(time: Instant | null, now: Date): Instant | null {
  return time !== null && new Date(time) > now ? instantOf(now) : time;
}

export function withFailedCall(known: KnownSubscription, now: Date): KnownSubscription {
  const firstFailedAt = notAfter(known.firstFailedAt, now) ?? instantOf(now);
  return { ...known, firstFailedAt, wasFoundLocked: hasLapsed(known, now) };
}

export function confirmSubscription(
  previous: KnownSubscription | null,
  subscription: Subscription,
  now: Date,
): KnownSubscription {
  const confirmedAt = instantOf(now);
  const confirmed = { subscription, confirmedAt, firstFailedAt: null, wasFoundLocked: false };
  // A lapse that began and ended with the app closed kept nobody from logging.
  const endsLock = previous?.wasFoundLocked && hasLapsed(previous, now);
  if (endsLock) return { ...confirmed, lapseEndedAt: confirmedAt };
  return { ...confirmed, lapseEndedAt: notAfter(previous?.lapseEndedAt ?? null, now) };
}
