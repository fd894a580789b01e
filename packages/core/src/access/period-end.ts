import { dayOf, inZoneOf, shiftDay, timeOnDay } from '../time';
import type { Subscription, SubscriptionState } from '../wire';

/** Nothing renews by itself, so a family needs time to arrange payment. */
export const PERIOD_WARNING_DAYS = 5;
const NOTICE_TIME_OF_DAY = '12:00';

interface PeriodEndNotice {
  at: Date;
  title: string;
  body: string;
}

/** What a family calls its running period. */
export function periodName(state: SubscriptionState): string {
  return state === 'trial' ? 'free month' : 'subscription';
}

/** The one notification before the running period ends. Null once its time has passed. */
export function periodEndNotice(
  subscription: Subscription | null,
  now: Date,
): PeriodEndNotice | null {
  if (!subscription?.renewsAt) return null;
  const { state, renewsAt } = subscription;
  if (state !== 'trial' && state !== 'active') return null;

  const lastDay = dayOf(inZoneOf(renewsAt, now));
  const at = timeOnDay(shiftDay(lastDay, -PERIOD_WARNING_DAYS), NOTICE_TIME_OF_DAY, now);
  if (at <= now) return null;
  return {
    at,
    title: `Your ${periodName(state)} ends in ${PERIOD_WARNING_DAYS} days`,
    body: 'Logging and dose reminders stop with it. Tap to see how to go on.',
  };
}
