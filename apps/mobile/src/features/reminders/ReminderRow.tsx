import type { Reminder } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Switch, Text, Touchable } from '../../components';
import { useFormats } from '../../services/use-formats';

interface ReminderRowProps {
  reminder: Reminder;
  detail: string;
  onEdit: () => void;
  onToggle: (enabled: boolean) => Promise<void>;
}

export function ReminderRow({
  reminder,
  detail,
  onEdit,
  onToggle,
}: ReminderRowProps): ReactElement {
  const time = useFormats().timeOfDay(reminder.timeOfDay);
  // Some languages put AM and PM before the digits.
  const [before, digits, after] = time.split(/(\d+\D\d+)/);
  const color = reminder.enabled ? 'text' : 'quiet';

  return (
    <Inline gap="md">
      <Touchable
        aria-label={`Edit the ${time} reminder. ${detail}`}
        onPress={onEdit}
        style={styles.main}
      >
        <Text variant="pageTitle" color={color}>
          <Text variant="strong" color={color}>
            {before}
          </Text>
          {digits}
          <Text variant="strong" color={color}>
            {after}
          </Text>
        </Text>
        <Text variant="hint" color="quiet">
          {detail}
        </Text>
      </Touchable>
      <Switch label={`${time} reminder`} value={reminder.enabled} onChange={onToggle} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.md },
});
