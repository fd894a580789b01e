import { addHours } from 'date-fns/addHours';
import type { Change, Instant } from '../model';
import { instantOf } from '../time';
import type { SubscriptionState } from '../wire';
import { hasLapsed, lapsesAt, type KnownSubscription } from './known-subscription';

const TRIAL_WARNING_HOURS = 5 * 24;
const LAPSE_WARNING_HOURS = 2 * 24;

/** Why logging is locked. `unconfirmed` means that Billing has not answered for too long. */
export type Lock = 'none' | 'past_due' | 'cancelled' | 'unconfirmed';

interface AccessWarning {
  kind: 'trial_ending' | 'unconfirmed';
  endsAt: Instant;
}

export interface Access {
  state: SubscriptionState;
  locked: boolean;
  lock: Lock | null;
  /** Since when this phone has allowed logging without a break. Null while it is locked. */
  unlockedSince: Instant | null;
  warning: AccessWarning | null;
}

function lockedBy(lock: Lock): Access {
  const state = lock === 'unconfirmed' ? 'none' : lock;
  return { state, locked: true, lock, unlockedSince: null, warning: null };
}

export const UNCONFIRMED_ACCESS = lockedBy('unconfirmed');

export function accessAt(known: KnownSubscription | null, now: Date): Access {
  if (known === null || hasLapsed(known, now)) return UNCONFIRMED_ACCESS;

  const { state } = known.subscription;
  if (state !== 'trial' && state !== 'active') return lockedBy(state);

  return {
    state,
    locked: false,
    lock: null,
    unlockedSince: unlockedSince(known),
    warning: warningAt(known, now),
  };
}

function unlockedSince({ subscription, confirmedAt, lapseEndedAt }: KnownSubscription): Instant {
  const since = subscription.unlockedSince ?? confirmedAt;
  return lapseEndedAt !== null && lapseEndedAt > since ? lapseEndedAt : since;
}

function warningAt(known: KnownSubscription, now: Date): AccessWarning | null {
  const lapse = lapsesAt(known);
  if (known.lastCallFailed && lapse <= addHours(now, LAPSE_WARNING_HOURS)) {
    return { kind: 'unconfirmed', endsAt: instantOf(lapse) };
  }

  const { state, renewsAt } = known.subscription;
  if (state === 'trial' && renewsAt && new Date(renewsAt) <= addHours(now, TRIAL_WARNING_HOURS)) {
    return { kind: 'trial_ending', endsAt: renewsAt };
  }

  return null;
}

/** The Reaction Guide is never locked, so neither are its records. */
export function savesWhileLocked(change: Change): boolean {
  return change.type === 'entry' && change.data.kind === 'reaction';
}
