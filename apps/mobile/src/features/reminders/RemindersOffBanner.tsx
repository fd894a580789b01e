import { enabledReminders } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useChart } from '../../store';
import { useNotificationPermission } from './use-notification-permission';

/** Reminders sync between phones, but each phone has to allow its own notifications. */
export function RemindersOffBanner(): ReactElement | null {
  const chart = useChart();
  const open = useOpenPage();
  const permission = useNotificationPermission({ ask: false });
  if (permission !== 'denied' || enabledReminders(chart).length === 0) return null;

  return (
    <Banner
      tone="caution"
      icon="notifications-off"
      title="Reminders can’t reach this phone"
      message="Allow notifications to get them, and the missed-dose alert."
      onPress={() => open('reminders')}
    />
  );
}
