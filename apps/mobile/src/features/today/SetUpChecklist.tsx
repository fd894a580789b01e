import {
  activeTreatment,
  allergistContact,
  enabledReminders,
  medicationInForce,
  medicationsOf,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Group, Row } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import {
  useEmergencyNumber,
  useIsEmergencyNumberConfirmed,
} from '../../hooks/use-emergency-number';
import { useAccount, useChart } from '../../store';
import { EmergencyNumberSheet } from '../reaction/EmergencyNumberRow';

/** Each row goes once it is done, and the list with the last of them. */
export function SetUpChecklist(): ReactElement | null {
  const chart = useChart();
  const open = useOpenScreen();
  const router = useRouter();
  const emergencyNumber = useEmergencyNumber();
  const [isCheckingNumber, setIsCheckingNumber] = useState(false);
  const needs = {
    reminder: enabledReminders(chart).length === 0,
    epinephrine: !medicationInForce(medicationsOf(chart), 'epinephrine'),
    emergencyNumber: !useIsEmergencyNumberConfirmed(),
    allergist: !activeTreatment(chart)?.clinic && !allergistContact(chart),
    email: useAccount()?.emailConfirmedAt === null,
  };
  if (!Object.values(needs).includes(true)) return null;

  return (
    <>
      <Group label="Left to set up">
        {needs.reminder && (
          <Row
            icon="alarm-outline"
            title="Set a daily reminder"
            subtitle="It turns on missed-dose alerts"
            onPress={() => open('reminders')}
          />
        )}
        {needs.epinephrine && (
          <Row
            icon="medkit-outline"
            title="Add epinephrine"
            subtitle="For the Reaction Guide’s steps"
            onPress={() => open('medications/new')}
          />
        )}
        {needs.emergencyNumber && (
          <Row
            icon="call-outline"
            title="Check the emergency number"
            subtitle={`This phone would call ${emergencyNumber}`}
            onPress={() => setIsCheckingNumber(true)}
          />
        )}
        {needs.allergist && (
          <Row
            icon="business-outline"
            title="Add your allergist"
            subtitle="Their number, and the next visit"
            onPress={() => open('allergist')}
          />
        )}
        {needs.email && (
          <Row
            icon="mail-outline"
            title="Confirm your email"
            subtitle="In case you forget your password"
            onPress={() => router.navigate('/settings/confirm-email')}
          />
        )}
      </Group>
      {isCheckingNumber && <EmergencyNumberSheet onClose={() => setIsCheckingNumber(false)} />}
    </>
  );
}
