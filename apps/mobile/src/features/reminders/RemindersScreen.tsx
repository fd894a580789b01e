import { MISSED_AFTER_HOURS, countOf, type Reminder } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Banner, Empty, IconButton, Screen, Sheet } from '../../components';
import { useServices } from '../../services/context';
import { useChart } from '../../store';
import { LateRemindersHelp } from './LateRemindersHelp';
import { ReminderForm } from './ReminderForm';
import { ReminderList } from './ReminderList';
import { useNotificationPermission } from './use-notification-permission';

export function RemindersScreen(): ReactElement {
  const { notifier } = useServices();
  const { patient, reminders } = useChart();
  const permission = useNotificationPermission({ ask: true });
  const [sheet, setSheet] = useState<{ reminder?: Reminder } | null>(null);
  const add = (): void => setSheet({});
  const closeSheet = (): void => setSheet(null);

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
          title="When is the daily dose?"
          message={`You get a reminder then. If no dose is logged ${countOf(MISSED_AFTER_HOURS, 'hour')} later, you get an alert too.`}
        >
          <ReminderForm />
        </Empty>
      )}
      <LateRemindersHelp />
      {sheet && (
        <Sheet
          visible
          title={sheet.reminder ? 'Edit reminder' : 'New reminder'}
          onClose={closeSheet}
        >
          <ReminderForm reminder={sheet.reminder} onDone={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
