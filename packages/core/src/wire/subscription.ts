import { z } from 'zod';
import { instantSchema } from '../model';

export const SUBSCRIPTION_STATES = ['none', 'trial', 'active', 'past_due', 'cancelled'] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export const BILLING_PLANS = ['monthly', 'yearly'] as const;
export type BillingPlan = (typeof BILLING_PLANS)[number];

export const subscriptionSchema = z.object({
  state: z.enum(SUBSCRIPTION_STATES),
  plan: z.enum(BILLING_PLANS).nullable(),
  /** When the current period ends, or the last one ended. Nothing renews by itself. */
  renewsAt: instantSchema.nullable(),
  /** When it last became trial or active after being neither. Null while it is neither. */
  unlockedSince: instantSchema.nullable(),
  /** When the latest lock began, whether or not it has ended. Null if there has been none. */
  lockedSince: instantSchema.nullable().default(null),
  trialAvailable: z.boolean(),
  /** In whole units of the currency, such as 4.99. */
  prices: z.object({ currency: z.string(), monthly: z.number(), yearly: z.number() }),
  billingContact: z.string(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const startTrialSchema = z.object({ plan: z.enum(BILLING_PLANS) });

export const subscriptionChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('switch'), plan: z.enum(BILLING_PLANS) }),
  z.object({ action: z.literal('cancel') }),
]);
export type SubscriptionChange = z.infer<typeof subscriptionChangeSchema>;
