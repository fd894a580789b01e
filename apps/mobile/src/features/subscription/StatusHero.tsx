import {
  dayOf,
  daysBetween,
  type BillingPlan,
  type Instant,
  type Subscription,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import {
  Badge,
  Group,
  Hero,
  HillsHero,
  Ring,
  RingText,
  Row,
  Text,
  TextBesidePicture,
} from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useAccess } from '../../store';
import { KEEP_TREATING, LOCK_REASONS, stateLabel } from './subscription-words';
import { useSubscriptionFormats } from './use-subscription-formats';

const PERIOD_DAYS: Record<BillingPlan, number> = { monthly: 31, yearly: 366 };

interface PeriodProps {
  subscription: Subscription;
  plan: BillingPlan;
  endsAt: Instant;
}

export function StatusHero({ subscription }: { subscription: Subscription }): ReactElement {
  const { plan, renewsAt } = subscription;
  if (plan && renewsAt)
    return <PeriodHero subscription={subscription} plan={plan} endsAt={renewsAt} />;

  return (
    <HillsHero>
      <Text role="heading" variant="title">
        {'Your first month is\u00a0free'}
      </Text>
      <Text variant="hint">No card is needed.</Text>
    </HillsHero>
  );
}

function PeriodHero(period: PeriodProps): ReactElement {
  const access = useAccess();
  const { headline, detail } = usePeriodWords(period);
  const { locked } = access;

  return (
    <Hero tone={locked ? 'caution' : 'tint'}>
      <TextBesidePicture picture={!locked && <DaysLeft {...period} />}>
        <Badge
          label={stateLabel(access)}
          tone={locked ? 'caution' : 'action'}
          icon={locked ? 'lock-closed' : 'checkmark'}
        />
        <Text role="heading" variant="title">
          {headline}
        </Text>
      </TextBesidePicture>
      <Text>{detail}</Text>
      {locked && (
        <Group>
          <Row
            icon="notifications-off"
            tone="caution"
            title="Logging and reminders are off"
            subtitle={KEEP_TREATING}
          />
        </Group>
      )}
    </Hero>
  );
}

function DaysLeft({ subscription, plan, endsAt }: PeriodProps): ReactElement {
  const days = Math.max(0, daysBetween(dayOf(useNow()), dayOf(new Date(endsAt))));
  const caption = days === 1 ? 'day left' : 'days left';
  const periodDays = PERIOD_DAYS[subscription.state === 'trial' ? 'monthly' : plan];

  return (
    <Ring progress={Math.min(1, days / periodDays)} label={`${days} ${caption}`}>
      <RingText value={String(days)} caption={caption} />
    </Ring>
  );
}

function usePeriodWords({ subscription, plan, endsAt }: PeriodProps): {
  headline: string;
  detail: string;
} {
  const { lock } = useAccess();
  const { price, date } = useSubscriptionFormats(subscription);
  const endTime = useFormats().time(new Date(endsAt));
  const hasEnded = new Date(endsAt) <= useNow();

  if (lock === 'unconfirmed') {
    return { headline: 'Go online to unlock', detail: LOCK_REASONS.unconfirmed };
  }
  if (hasEnded) {
    return { headline: `Ended on ${date(endsAt)}`, detail: `To go on, it’s ${price(plan)}.` };
  }
  if (lock === 'cancelled') {
    return {
      headline: 'You cancelled',
      detail: `You can restore it until ${date(endsAt)}, at no cost.`,
    };
  }
  return {
    headline: `${subscription.state === 'trial' ? 'Free' : 'Paid'} until ${date(endsAt)}`,
    detail: `Nothing renews by itself, so logging and reminders stop that day at ${endTime}. To go on, it’s ${price(plan)}.`,
  };
}
