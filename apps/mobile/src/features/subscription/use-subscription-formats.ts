import { dayOf, type BillingPlan, type Instant, type Subscription } from '@smidgen/core';
import { useServices } from '../../services/context';
import { useFormats } from '../../services/use-formats';

const PERIODS: Record<BillingPlan, string> = { monthly: 'month', yearly: 'year' };

interface SubscriptionFormats {
  /** $4.99 a month */
  price: (plan: BillingPlan) => string;
  date: (instant: Instant) => string;
}

export function useSubscriptionFormats({ prices }: Subscription): SubscriptionFormats {
  const { locale } = useServices().locale;
  const formats = useFormats();
  const money = new Intl.NumberFormat(locale, { style: 'currency', currency: prices.currency });

  return {
    price: (plan) => `${money.format(prices[plan])}\u00a0a\u00a0${PERIODS[plan]}`,
    date: (instant) => formats.date(dayOf(new Date(instant))).replaceAll(' ', '\u00a0'),
  };
}
