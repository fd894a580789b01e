import { enabledReminders } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useChart } from '../../store';
import { useScheduling } from './scheduling/NotificationsProvider';
import { useNotificationPermission } from './use-notification-permission';

type RemindersProblem = 'denied' | 'not_scheduled';

const MESSAGES: Record<RemindersProblem, string> = {
  denied: 'Allow notifications to get them, and the missed-dose alert.',
  not_scheduled: 'The phone refused to set them. Open Reminders to try again.',
};

/** Why a reminder that is on will not arrive. Reminders sync, but each phone schedules its own. */
export function useRemindersProblem(): RemindersProblem | null {
  const chart = useChart();
  const permission = useNotificationPermission({ ask: false });
  const { hasFailed } = useScheduling();

  if (enabledReminders(chart).length === 0) return null;
  if (permission === 'denied') return 'denied';
  return hasFailed ? 'not_scheduled' : null;
}

export function RemindersOffBanner(): ReactElement | null {
  const open = useOpenScreen();
  const problem = useRemindersProblem();
  if (!problem) return null;

  return (
    <Banner
      tone="caution"
      icon="notifications-off"
      title="Reminders can’t reach this phone"
      message={MESSAGES[problem]}
      onPress={() => open('reminders')}
    />
  );
}
