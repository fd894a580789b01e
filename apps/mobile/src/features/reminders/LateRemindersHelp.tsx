import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Group, Row, Sheet } from '../../components';
import { useServices } from '../../services/context';

export function LateRemindersHelp(): ReactElement {
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Group label="Help">
        <Row
          icon="help-buoy-outline"
          title="Reminders arriving late?"
          subtitle="Check your phone’s settings"
          onPress={() => setOpen(true)}
        />
      </Group>
      <Sheet visible={isOpen} title="Get reminders on time" onClose={() => setOpen(false)}>
        {Platform.OS === 'android' ? <AndroidAdvice /> : <IosAdvice />}
      </Sheet>
    </>
  );
}

function AndroidAdvice(): ReactElement {
  const { notifier } = useServices();
  return (
    <>
      <Group>
        <Row
          icon="alarm-outline"
          title="Alarms & reminders"
          subtitle="Allow Smidgen there, or a reminder can come up to an hour late."
        />
        <Row
          icon="battery-half-outline"
          title="Battery"
          subtitle="In Smidgen’s settings, set battery use to Unrestricted."
        />
        <Row
          icon="moon-outline"
          title="Do Not Disturb"
          subtitle="Let Smidgen through, so that an alert at night still sounds."
        />
      </Group>
      <Button label="Open Alarms & reminders" onPress={notifier.openExactAlarmSettings} />
      <Button variant="tint" label="Open Smidgen’s settings" onPress={notifier.openSettings} />
    </>
  );
}

function IosAdvice(): ReactElement {
  const { notifier } = useServices();
  return (
    <>
      <Group>
        <Row
          icon="notifications-outline"
          title="Immediate delivery"
          subtitle="In Smidgen’s settings, keep Time Sensitive Notifications and sounds on."
        />
        <Row
          icon="moon-outline"
          title="Focus and Sleep"
          subtitle="Allow Time Sensitive Notifications in each Focus, so that an alert at night still sounds."
        />
      </Group>
      <Button label="Open Smidgen’s settings" onPress={notifier.openSettings} />
    </>
  );
}
