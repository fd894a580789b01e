import { MISSED_AFTER_HOURS, countOf, type Reminder } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Empty, IconButton, Screen } from '../../components';
import { useServices } from '../../services/context';
import { useChart } from '../../store';
import { LateRemindersHelp } from './LateRemindersHelp';
import { ReminderList } from './ReminderList';
import { ReminderSheet } from './ReminderSheet';
import { useNotificationPermission } from './use-notification-permission';

export function RemindersScreen(): ReactElement {
  const { notifier } = useServices();
  const { patient, reminders } = useChart();
  const permission = useNotificationPermission({ ask: true });
  const [sheet, setSheet] = useState<{ reminder?: Reminder } | null>(null);
  const add = (): void => setSheet({});

  return (
    <Screen
      title="Reminders"
      subtitle={patient.name}
      actions={
        reminders.length > 0 && <IconButton icon="add" label="Add a reminder" onPress={add} />
      }
    >
      {permission === 'denied' && (
        <Banner
          tone="caution"
          icon="notifications-off"
          title="Reminders are off — enable in settings"
          trailingIcon="open-outline"
          onPress={notifier.openSettings}
        />
      )}
      {reminders.length > 0 ? (
        <ReminderList onEdit={(reminder) => setSheet({ reminder })} />
      ) : (
        <Empty
          icon="notifications-outline"
          title="No reminders yet"
          message={`Pick a time for the daily dose. If none is logged ${countOf(MISSED_AFTER_HOURS, 'hour')} later, you get an alert too.`}
        >
          <Button icon="add" label="Add a reminder" onPress={add} />
        </Empty>
      )}
      <LateRemindersHelp />
      {sheet && <ReminderSheet reminder={sheet.reminder} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
