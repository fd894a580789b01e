import { BLOCK_TITLES, type Lock } from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  ConfirmSheet,
  DisclaimerLine,
  Inline,
  Screen,
  Text,
} from '../../components';
import { useActions, useChart } from '../../store';
import { KEEP_TREATING, LOCK_REASONS } from './subscription-words';

export function LockedPatientScreen({ lock }: { lock: Lock }): ReactElement {
  const router = useRouter();
  const { patient } = useChart();
  const { syncNow } = useActions();
  const [isExplaining, setIsExplaining] = useState(false);

  function openSubscription(): void {
    setIsExplaining(false);
    router.push('/subscription');
  }

  return (
    <Screen title={patient.name} actions={<Avatar name={patient.name} />} onRefresh={syncNow}>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="title">
            Logging is locked
          </Text>
          <Text color="quiet">{LOCK_REASONS[lock]} History and the Reaction Guide stay open.</Text>
        </Column>
        <Button label="See subscription" onPress={openSubscription} />
        <Button
          label="Log dose"
          icon="lock-closed"
          variant="quiet"
          accessibilityHint="Locked. Explains why."
          onPress={() => setIsExplaining(true)}
        />
      </Card>

      <Inline wrap>
        <Button
          label="History"
          icon="stats-chart-outline"
          variant="tint"
          style={styles.half}
          onPress={() => router.navigate(`/patients/${patient.id}/history`)}
        />
        <Button
          label="Reaction"
          icon="medkit"
          variant="dangerTint"
          style={styles.half}
          onPress={() => router.push(`/patients/${patient.id}/reaction`)}
        />
      </Inline>

      <Banner
        large
        tone="caution"
        icon="notifications-off"
        title="Reminders have stopped"
        message={KEEP_TREATING}
      />
      <DisclaimerLine />

      <ConfirmSheet
        visible={isExplaining}
        title={BLOCK_TITLES.locked}
        message={`${LOCK_REASONS[lock]} Until it’s unlocked, write each dose down somewhere safe.`}
        confirmLabel="See subscription"
        cancelLabel="Not now"
        onConfirm={openSubscription}
        onClose={() => setIsExplaining(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
