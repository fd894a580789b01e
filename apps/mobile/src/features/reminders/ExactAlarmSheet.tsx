import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet } from '../../components';
import { useServices } from '../../services/context';

/** Only Android delays an app's notifications until a setting allows exact ones. */
export const HAS_EXACT_ALARM_SETTING = Platform.OS === 'android';

/** Offered once, when the first reminder is saved. The help on Reminders leads there later. */
export function ExactAlarmSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { notifier } = useServices();

  async function openSetting(): Promise<void> {
    await notifier.openExactAlarmSettings();
    onClose();
  }

  return (
    <Sheet
      visible
      title="Get it on time"
      message="Android can hold a reminder or an alert back for up to an hour. Allow Smidgen under Alarms & reminders, and each comes on time."
      onClose={onClose}
    >
      <Button label="Open Alarms & reminders" onPress={openSetting} />
      <Button variant="text" label="Not now" onPress={onClose} />
    </Sheet>
  );
}
