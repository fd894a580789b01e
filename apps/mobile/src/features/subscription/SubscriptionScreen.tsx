import type { BillingPlan, Subscription } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Banner, Button, ErrorNotice, Failure, Group, Row, Screen, Text } from '../../components';
import { useAccess, useSubscription } from '../../store';
import { ManageSheet } from './ManageSheet';
import { PlanChoice } from './PlanChoice';
import { StatusCard } from './StatusCard';
import { KEEP_TREATING } from './subscription-words';
import { useSubscriptionScreen } from './use-subscription-screen';

export function SubscriptionScreen(): ReactElement {
  const subscription = useSubscription();
  const { error, refresh, startTrial, restore } = useSubscriptionScreen();
  const [plan, setPlan] = useState<BillingPlan>('monthly');
  const errorNotice = error && <ErrorNotice message={error} />;

  if (!subscription) {
    return (
      <Screen title="Subscription" footer={errorNotice}>
        <Failure
          title="Can’t check your subscription"
          message="Connect to the internet, then try again."
          onRetry={refresh}
        />
      </Screen>
    );
  }

  if (!subscription.trialAvailable) {
    return (
      <Screen title="Subscription" onRefresh={refresh} footer={errorNotice}>
        <StatusCard subscription={subscription} />
        <SubscriberOptions subscription={subscription} onRestore={restore} />
      </Screen>
    );
  }

  const footer = (
    <>
      {errorNotice}
      <Button label="Start free month" onPress={() => startTrial(plan)} />
      <Button label="Restore subscription" variant="text" onPress={restore} />
    </>
  );
  return (
    <Screen title="Subscription" onRefresh={refresh} footer={footer}>
      <StatusCard subscription={subscription} />
      <PlanChoice
        label="Choose a plan"
        subscription={subscription}
        value={plan}
        onChange={setPlan}
      />
      <Text variant="fine" color="quiet" align="center">
        To go on after the free month, you arrange payment with {subscription.billingContact}.
        History and the Reaction Guide are never locked.
      </Text>
    </Screen>
  );
}

interface SubscriberOptionsProps {
  subscription: Subscription;
  onRestore: () => Promise<void>;
}

function SubscriberOptions({ subscription, onRestore }: SubscriberOptionsProps): ReactElement {
  const { locked } = useAccess();
  const [isManaging, setIsManaging] = useState(false);

  return (
    <>
      {locked && (
        <Banner
          tone="caution"
          icon="notifications-off"
          title="Logging and reminders are off"
          message={KEEP_TREATING}
        />
      )}
      <Group label="Payment">
        <Row icon="mail-outline" title="How to pay" subtitle="The app takes no payments. Contact:">
          <Text selectable weight={500} color="action">
            {subscription.billingContact}
          </Text>
        </Row>
      </Group>
      <Group label="Your plan">
        <Row
          icon="swap-horizontal"
          title="Manage subscription"
          subtitle={subscription.state === 'cancelled' ? 'Switch plan' : 'Switch plan, or cancel'}
          onPress={() => setIsManaging(true)}
        />
        <Row
          icon="refresh"
          title="Restore subscription"
          subtitle="After a payment or a cancellation"
          onPress={onRestore}
        />
      </Group>
      {isManaging && (
        <ManageSheet subscription={subscription} onClose={() => setIsManaging(false)} />
      )}
    </>
  );
}
