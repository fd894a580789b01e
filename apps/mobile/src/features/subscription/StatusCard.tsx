import type { Subscription } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Badge, Card, Column, Divider, Text } from '../../components';
import { useNow } from '../../services/use-now';
import { useAccess } from '../../store';
import { Benefits } from './Benefits';
import { LOCK_REASONS, PLAN_LABELS, stateLabel } from './subscription-words';
import { useSubscriptionFormats } from './use-subscription-formats';

export function StatusCard({ subscription }: { subscription: Subscription }): ReactElement {
  const access = useAccess();
  const sentence = useStatusSentence(subscription);
  const { plan, trialAvailable } = subscription;
  const hasLapsed = access.locked && !trialAvailable;

  return (
    <Card tone={hasLapsed ? 'plain' : 'tint'}>
      {!trialAvailable && (
        <Badge
          label={stateLabel(access)}
          tone={hasLapsed ? 'caution' : 'action'}
          icon={hasLapsed ? 'lock-closed' : 'checkmark'}
        />
      )}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {plan ? `${PLAN_LABELS[plan]} plan` : 'Your first month is free'}
        </Text>
        <Text color="quiet">{sentence}</Text>
      </Column>
      {!hasLapsed && <Divider />}
      {!hasLapsed && <Benefits />}
    </Card>
  );
}

function useStatusSentence(subscription: Subscription): string {
  const { lock } = useAccess();
  const { price, date } = useSubscriptionFormats(subscription);
  const now = useNow();
  const { state, plan, renewsAt } = subscription;

  if (state === 'none' || !plan || !renewsAt) return 'No card needed. Nothing is charged.';
  if (lock === 'unconfirmed') return LOCK_REASONS.unconfirmed;

  switch (state) {
    case 'trial':
      return `Free until ${date(renewsAt)}, then ${price(plan)}.`;
    case 'active':
      return `Renews on ${date(renewsAt)}, at ${price(plan)}.`;
    case 'past_due':
      return `Your last period ended on ${date(renewsAt)}. To go on, it’s ${price(plan)}.`;
    case 'cancelled':
      if (new Date(renewsAt) > now) return `You can restore it until ${date(renewsAt)}.`;
      return `Your last period ended on ${date(renewsAt)}. To start again, it’s ${price(plan)}.`;
  }
}
