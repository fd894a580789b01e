import { enabledReminders } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useChart } from '../../store';

export function ReminderInvite(): ReactElement | null {
  const chart = useChart();
  const open = useOpenPage();
  if (enabledReminders(chart).length > 0) return null;

  return (
    <Banner
      icon="alarm-outline"
      title="Set a daily reminder"
      message="It turns on missed-dose alerts."
      onPress={() => open('reminders')}
    />
  );
}
