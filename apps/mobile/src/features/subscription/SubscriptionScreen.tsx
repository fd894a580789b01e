import type { BillingPlan, Subscription } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  Column,
  ErrorNotice,
  Failure,
  Group,
  GroupLabel,
  Row,
  SaveButton,
  Screen,
  Text,
} from '../../components';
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
    <SaveButton label="Start free month" error={error} onPress={() => startTrial(plan)} />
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
      <Button label="Restore subscription" variant="text" onPress={restore} />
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
      <Card>
        <GroupLabel>How to pay</GroupLabel>
        <Column gap="xs">
          <Text>The app takes no payments. Contact:</Text>
          <Text selectable weight={600} color="action" maxFontSizeMultiplier={1.5}>
            {subscription.billingContact}
          </Text>
        </Column>
      </Card>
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
