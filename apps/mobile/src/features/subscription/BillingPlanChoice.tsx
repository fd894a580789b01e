import { BILLING_PLANS, type BillingPlan, type Subscription } from '@smidgen/core';
import type { ReactElement } from 'react';
import { ChoiceList } from '../../components';
import { PLAN_LABELS } from './subscription-words';
import { useSubscriptionFormats } from './use-subscription-formats';

interface BillingPlanChoiceProps {
  label: string;
  subscription: Subscription;
  value: BillingPlan | null;
  onChange: (plan: BillingPlan) => unknown;
}

export function BillingPlanChoice({
  subscription,
  ...choice
}: BillingPlanChoiceProps): ReactElement {
  const { price } = useSubscriptionFormats(subscription);
  const options = BILLING_PLANS.map((plan) => ({
    value: plan,
    label: PLAN_LABELS[plan],
    hint: subscription.trialAvailable ? `First month free, then ${price(plan)}` : price(plan),
  }));
  return <ChoiceList options={options} {...choice} />;
}
