import { currentPlan, doseGate } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Button, DisclaimerLine, Inline, Screen } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useSyncOnPull } from '../../hooks/use-sync-on-pull';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { MedicationNotices } from '../medications/MedicationNotices';
import { RemindersOffBanner } from '../reminders/RemindersOffBanner';
import { AccessBanner } from '../subscription/AccessBanner';
import { SyncBanner } from '../sync-status/SyncBanner';
import { DoseCard } from './DoseCard';
import { DoseNotices } from './DoseNotices';
import { Progress } from './Progress';
import { ReminderInvite } from './ReminderInvite';
import { Shortcuts } from './Shortcuts';

/** Patient Home. */
export function TodayScreen(): ReactElement {
  const chart = useChart();
  const router = useRouter();
  const open = useOpenPage();
  const syncOnPull = useSyncOnPull();
  const now = useNow();
  const plan = currentPlan(chart);
  const gate = doseGate(chart, now);

  return (
    <Screen
      title={chart.patient.name}
      subtitle={plan ? (plan.clinic?.name ?? 'Standard plan') : 'No plan'}
      onBack={() => router.dismissTo('/')}
      actions={<Avatar name={chart.patient.name} />}
      onRefresh={syncOnPull}
    >
      <DoseNotices gate={gate} plan={plan} now={now} />
      {plan ? (
        <DoseCard gate={gate} plan={plan} now={now} />
      ) : (
        <Button
          label="Log dose"
          variant="quiet"
          icon="lock-closed"
          onPress={() => open('log-dose')}
        />
      )}
      <Inline wrap align="stretch">
        <Button
          label="Defer/Reduce check"
          variant="tint"
          onPress={() => open('check')}
          style={styles.button}
        />
        <Button
          label="Reaction"
          variant="dangerTint"
          icon="medkit"
          onPress={() => open('reaction')}
          style={styles.button}
        />
      </Inline>
      <SyncBanner />
      <AccessBanner />
      <MedicationNotices />
      <RemindersOffBanner />
      <ReminderInvite />
      <Progress plan={plan} now={now} />
      <Shortcuts />
      <DisclaimerLine />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
