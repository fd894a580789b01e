import { saveReminder, type Reminder } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Row, Switch, type IconName } from '../../components';
import { useQuickSave } from '../../hooks/use-quick-save';
import { useFormats } from '../../services/use-formats';

interface ReminderRowProps {
  reminder: Reminder;
  onEdit: () => void;
}

function iconAt(timeOfDay: string): IconName {
  if (timeOfDay < '05:00' || timeOfDay >= '18:00') return 'moon-outline';
  return timeOfDay < '11:00' ? 'partly-sunny-outline' : 'sunny-outline';
}

export function ReminderRow({ reminder, onEdit }: ReminderRowProps): ReactElement {
  const { id, timeOfDay } = reminder;
  const save = useQuickSave();
  const time = useFormats().timeOfDay(timeOfDay);
  const toggle = (enabled: boolean): Promise<void> =>
    save((chart, context) => saveReminder(chart, { id, timeOfDay, enabled }, context));

  return (
    <Row
      icon={iconAt(timeOfDay)}
      tone={reminder.enabled ? 'tint' : 'neutral'}
      title={time}
      subtitle={reminder.enabled ? 'On' : 'Off'}
      accessibilityLabel={`Edit the ${time} reminder`}
      onPress={onEdit}
      trailing={<Switch label={`${time} reminder`} value={reminder.enabled} onChange={toggle} />}
    />
  );
}
