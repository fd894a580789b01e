import { listedReminders, type Reminder } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Screen, Sheet } from '../../components';
import { useShortName } from '../../hooks/use-short-name';
import { useServices } from '../../services/context';
import { useChart } from '../../store';
import { useScheduling } from './scheduling/NotificationsProvider';
import { ExactAlarmSheet, HAS_EXACT_ALARM_SETTING } from './ExactAlarmSheet';
import { FirstReminderForm } from './FirstReminderForm';
import { LateRemindersHelp } from './LateRemindersHelp';
import { NextReminder } from './NextReminder';
import { ReminderForm } from './ReminderForm';
import { ReminderList } from './ReminderList';
import { useNotificationPermission } from './use-notification-permission';

type OpenSheet = { kind: 'form'; reminder?: Reminder } | { kind: 'exact_alarms' };

export function RemindersScreen(): ReactElement {
  const { notifier } = useServices();
  const chart = useChart();
  const patientName = useShortName();
  const isDenied = useNotificationPermission({ ask: true }) === 'denied';
  const { hasFailed, reschedule } = useScheduling();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const hasReminders = listedReminders(chart).length > 0;

  function offerExactAlarms(): void {
    if (HAS_EXACT_ALARM_SETTING && !isDenied) setSheet({ kind: 'exact_alarms' });
  }

  return (
    <Screen title="Reminders" subtitle={patientName}>
      {isDenied && (
        <Banner
          tone="caution"
          icon="notifications-off"
          title="Reminders are off — enable in settings"
          trailingIcon="open-outline"
          onPress={notifier.openSettings}
        />
      )}
      {hasFailed && !isDenied && (
        <Banner
          tone="caution"
          icon="alert-circle"
          title="Some reminders could not be set"
          message="The phone refused them, so a reminder or an alert may not arrive. If this goes on, restart the phone."
        >
          <Button variant="card" label="Try again" onPress={reschedule} />
        </Banner>
      )}
      {hasReminders && !isDenied && !hasFailed && <NextReminder />}
      {hasReminders ? (
        <ReminderList
          onEdit={(reminder) => setSheet({ kind: 'form', reminder })}
          onAdd={() => setSheet({ kind: 'form' })}
        />
      ) : (
        <FirstReminderForm onSaved={offerExactAlarms} />
      )}
      <LateRemindersHelp />
      {sheet?.kind === 'form' && (
        <Sheet
          visible
          title={sheet.reminder ? 'Edit reminder' : 'New reminder'}
          onClose={closeSheet}
        >
          <ReminderForm reminder={sheet.reminder} onDone={closeSheet} />
        </Sheet>
      )}
      {sheet?.kind === 'exact_alarms' && <ExactAlarmSheet onClose={closeSheet} />}
    </Screen>
  );
}
