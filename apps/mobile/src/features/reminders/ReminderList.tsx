import { listedReminders, type Reminder } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Group, Row } from '../../components';
import { useChart } from '../../store';
import { ReminderRow } from './ReminderRow';

interface ReminderListProps {
  onEdit: (reminder: Reminder) => void;
  onAdd: () => void;
}

export function ReminderList({ onEdit, onAdd }: ReminderListProps): ReactElement {
  const chart = useChart();

  return (
    <Group label="Every day">
      {listedReminders(chart).map((reminder) => (
        <ReminderRow key={reminder.timeOfDay} reminder={reminder} onEdit={() => onEdit(reminder)} />
      ))}
      <Row icon="add" title="Add a reminder" onPress={onAdd} />
    </Group>
  );
}
