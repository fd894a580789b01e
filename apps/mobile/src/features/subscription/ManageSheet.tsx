import type { Subscription, SubscriptionChange } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Button, ErrorNotice, SaveButton, Sheet, useToast } from '../../components';
import { useActions } from '../../store';
import { BillingPlanChoice } from './BillingPlanChoice';
import { KEEP_TREATING } from './subscription-words';

const CANCEL_WARNING =
  'Logging locks at once for all your patients, and reminders stop. History and the Reaction Guide stay open.';

interface ManageSheetProps {
  subscription: Subscription;
  onClose: () => void;
}

export function ManageSheet({ subscription, onClose }: ManageSheetProps): ReactElement {
  const { manageSubscription } = useActions();
  const toast = useToast();
  const [plan, setPlan] = useState(subscription.plan);
  const [isCancelling, setIsCancelling] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function apply(change: SubscriptionChange, confirmation: string): Promise<void> {
    const outcome = await manageSubscription(change);
    if (!outcome.ok) return setError(outcome.message);
    onClose();
    toast(confirmation);
  }

  function askToCancel(): void {
    setError(null);
    setIsCancelling(true);
  }

  if (isCancelling) {
    const message = `${CANCEL_WARNING}\n\n${KEEP_TREATING}`;
    return (
      <Sheet visible title="Cancel your subscription?" message={message} onClose={onClose}>
        <SaveButton
          label="Cancel and lock logging"
          error={error}
          variant="tint"
          onPress={() => apply({ action: 'cancel' }, 'Subscription cancelled')}
        />
        <Button label="Keep subscription" onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet visible title="Manage subscription" onClose={onClose}>
      <BillingPlanChoice
        label="Plan for your next payment"
        subscription={subscription}
        value={plan}
        onChange={setPlan}
      />
      <ErrorNotice message={error} />
      {plan !== null && plan !== subscription.plan && (
        <Button
          label={`Switch to ${plan}`}
          onPress={() => apply({ action: 'switch', plan }, `Switched to the ${plan} plan`)}
        />
      )}
      {subscription.state !== 'cancelled' && (
        <Button label="Cancel subscription" variant="tint" onPress={askToCancel} />
      )}
    </Sheet>
  );
}
