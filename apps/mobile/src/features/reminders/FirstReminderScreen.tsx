import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Screen } from '../../components';
import { useShortName } from '../../hooks/use-short-name';
import { useChart } from '../../store';
import { ExactAlarmSheet, HAS_EXACT_ALARM_SETTING } from './ExactAlarmSheet';
import { FirstReminderForm } from './FirstReminderForm';
import { useRequestPermission } from './use-notification-permission';

/** The step between saving the first patient and their Today. */
export function FirstReminderScreen(): ReactElement {
  const { patient } = useChart();
  const patientName = useShortName();
  const router = useRouter();
  const requestPermission = useRequestPermission();
  const [offersExactAlarms, setOffersExactAlarms] = useState(false);
  const openToday = (): void => router.replace(`/patients/${patient.id}`);

  // The prompt comes after the time is chosen, when it is plain what it is for.
  async function finish(): Promise<void> {
    const permission = await requestPermission();
    if (permission === 'granted' && HAS_EXACT_ALARM_SETTING) setOffersExactAlarms(true);
    else openToday();
  }

  return (
    <Screen title="Daily reminder" subtitle={patientName} leading="none">
      <FirstReminderForm onSaved={finish} />
      <Button variant="text" label="Skip for now" onPress={openToday} />
      {offersExactAlarms && <ExactAlarmSheet onClose={openToday} />}
    </Screen>
  );
}
