import { enabledReminders, type Chart } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useNotificationPermission } from './use-notification-permission';

/** Reminders sync between phones, but each phone has to allow its own notifications. */
export function RemindersOffBanner({ chart }: { chart: Chart }): ReactElement | null {
  const router = useRouter();
  const permission = useNotificationPermission({ ask: false });
  if (permission !== 'denied' || enabledReminders(chart).length === 0) return null;

  return (
    <Banner
      tone="caution"
      icon="notifications-off"
      title="Reminders can’t reach this phone"
      message="Allow notifications to get them, and the missed-dose alert."
      onPress={() => router.navigate(`/patients/${chart.patient.id}/reminders`)}
    />
  );
}
