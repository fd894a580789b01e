import type { BillingPlan, Subscription } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ErrorNotice,
  Failure,
  FinePrint,
  Group,
  Row,
  SaveButton,
  Screen,
  Text,
  Tips,
  type IconName,
} from '../../components';
import { useSubscription } from '../../store';
import { ManageSheet } from './ManageSheet';
import { BillingPlanChoice } from './BillingPlanChoice';
import { StatusHero } from './StatusHero';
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
        <StatusHero subscription={subscription} />
        <SubscriberOptions subscription={subscription} onRestore={restore} />
      </Screen>
    );
  }

  const footer = (
    <SaveButton label="Start free month" error={error} onPress={() => startTrial(plan)} />
  );
  return (
    <Screen title="Subscription" onRefresh={refresh} footer={footer}>
      <StatusHero subscription={subscription} />
      <BillingPlanChoice
        label="Choose a plan"
        subscription={subscription}
        value={plan}
        onChange={setPlan}
      />
      <Benefits />
      <FinePrint>
        To go on after the free month, you arrange payment with {subscription.billingContact}.
        History and the Reaction Guide are never locked.
      </FinePrint>
      <Button label="Restore subscription" variant="text" onPress={restore} />
    </Screen>
  );
}

interface SubscriberOptionsProps {
  subscription: Subscription;
  onRestore: () => Promise<void>;
}

function SubscriberOptions({ subscription, onRestore }: SubscriberOptionsProps): ReactElement {
  const [isManaging, setIsManaging] = useState(false);

  return (
    <>
      <Group label="How to pay">
        <Row title="Contact us to pay" subtitle="The app itself takes no payments.">
          <Text selectable weight={600} color="action" maxFontSizeMultiplier={1.5}>
            {subscription.billingContact}
          </Text>
        </Row>
      </Group>
      <Group label={`Your ${subscription.plan} plan`}>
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
      <Benefits />
      {isManaging && (
        <ManageSheet subscription={subscription} onClose={() => setIsManaging(false)} />
      )}
    </>
  );
}

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'people-outline', text: 'All your patients' },
  { icon: 'calendar-outline', text: 'The dose log' },
  { icon: 'shield-checkmark-outline', text: 'The safety check' },
  { icon: 'alarm-outline', text: 'Dose reminders' },
];

function Benefits(): ReactElement {
  return <Tips label="One subscription covers" tips={BENEFITS} />;
}
