import {
  MISSED_AFTER_HOURS,
  dayOf,
  enabledReminders,
  saveReminder,
  timeOnDay,
  todayStatus,
  type Chart,
  type Reminder,
} from '@smidgen/core';
import { addHours } from 'date-fns/addHours';
import type { ReactElement } from 'react';
import { Banner, Group, useToast } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useActions, useChart } from '../../store';
import { ReminderRow } from './ReminderRow';

export function ReminderList({ onEdit }: { onEdit: (reminder: Reminder) => void }): ReactElement {
  const chart = useChart();
  const now = useNow();
  const formats = useFormats();
  const { record } = useActions();
  const toast = useToast();
  const earliestFirst = [...chart.reminders].sort((a, b) => a.timeOfDay.localeCompare(b.timeOfDay));
  const lastEnabled = enabledReminders(chart).at(-1);

  function detailOf({ id, enabled, timeOfDay }: Reminder): string {
    if (!enabled) return 'Off';
    if (id !== lastEnabled?.id) return 'On';
    const deadline = addHours(timeOnDay(dayOf(now), timeOfDay, now), MISSED_AFTER_HOURS);
    return `Missed-dose alert at ${formats.time(deadline)}`;
  }

  async function toggle({ id, timeOfDay }: Reminder, enabled: boolean): Promise<void> {
    const outcome = await record(chart.patient.id, (latest, moment) =>
      saveReminder(latest, { id, timeOfDay, enabled }, moment),
    );
    if (!outcome.ok) toast(outcome.message, 'problem');
  }

  return (
    <>
      <Group label="Every day">
        {earliestFirst.map((reminder) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            detail={detailOf(reminder)}
            onEdit={() => onEdit(reminder)}
            onToggle={(enabled) => toggle(reminder, enabled)}
          />
        ))}
      </Group>
      <Banner message={whatToExpect(chart, now)} />
    </>
  );
}

function whatToExpect(chart: Chart, now: Date): string {
  if (enabledReminders(chart).length === 0) {
    return 'With every reminder off, there is no missed-dose alert.';
  }
  switch (todayStatus(chart, now)) {
    case 'held':
      return 'While dosing is on hold, no reminder asks for a dose.';
    case 'deferred':
      return 'Reminders stay quiet while a dose is deferred.';
    default:
      return 'Once today’s dose is logged, today’s reminders stop.';
  }
}
