import { addHours } from 'date-fns/addHours';
import type { Change, Instant } from '../model';
import { instantOf } from '../time';
import type { SubscriptionState } from '../wire';
import { hasLapsed, lapsesAt, type KnownSubscription } from './known-subscription';
import { PERIOD_WARNING_DAYS } from './period-end';

const LAPSE_WARNING_HOURS = 2 * 24;

/** Why logging is locked. `unconfirmed` means that Billing has not answered for too long. */
export type Lock = 'none' | 'past_due' | 'cancelled' | 'unconfirmed';

interface AccessWarning {
  kind: 'period_ending' | 'unconfirmed';
  endsAt: Instant;
}

export interface Access {
  state: SubscriptionState;
  locked: boolean;
  lock: Lock | null;
  /** Since when this phone has allowed logging without a break. Null while it is locked. */
  unlockedSince: Instant | null;
  /** When the lock that ends at `unlockedSince` began. Null where Billing knows of no such lock. */
  lockedSince: Instant | null;
  warning: AccessWarning | null;
}

function lockedBy(lock: Lock, lockedSince: Instant | null): Access {
  const state = lock === 'unconfirmed' ? 'none' : lock;
  return { state, locked: true, lock, unlockedSince: null, lockedSince, warning: null };
}

export const UNCONFIRMED_ACCESS = lockedBy('unconfirmed', null);

export function accessAt(known: KnownSubscription | null, now: Date): Access {
  if (known === null || hasLapsed(known, now)) return UNCONFIRMED_ACCESS;

  const { state, lockedSince } = known.subscription;
  if (state !== 'trial' && state !== 'active') return lockedBy(state, lockedSince);

  const since = unlockedSince(known);
  return {
    state,
    locked: false,
    lock: null,
    unlockedSince: since,
    lockedSince: since === known.subscription.unlockedSince ? lockedSince : null,
    warning: warningAt(known, now),
  };
}

function unlockedSince({ subscription, confirmedAt, lapseEndedAt }: KnownSubscription): Instant {
  const since = subscription.unlockedSince ?? confirmedAt;
  return lapseEndedAt !== null && lapseEndedAt > since ? lapseEndedAt : since;
}

function warningAt(known: KnownSubscription, now: Date): AccessWarning | null {
  const lapse = lapsesAt(known);
  if (lapse && lapse <= addHours(now, LAPSE_WARNING_HOURS)) {
    return { kind: 'unconfirmed', endsAt: instantOf(lapse) };
  }

  const { renewsAt } = known.subscription;
  if (renewsAt && new Date(renewsAt) <= addHours(now, PERIOD_WARNING_DAYS * 24)) {
    return { kind: 'period_ending', endsAt: renewsAt };
  }

  return null;
}

/** The Reaction Guide is never locked, and a Missed entry from inside a lock must be corrected. */
export function savesWhileLocked(change: Change): boolean {
  return (
    change.type === 'entry' && (change.data.kind === 'reaction' || change.data.kind === 'missed')
  );
}
