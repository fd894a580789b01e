import { BLOCK_TITLES, currentPlan, restrictionWhileLocked, type Lock } from '@smidgen/core';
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
  Group,
  Inline,
  Screen,
  Text,
} from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useSyncOnPull } from '../../hooks/use-sync-on-pull';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { BLOCK_LOOKS, blockMessage } from '../dose/block-words';
import { CallClinicButton } from '../dose/CallClinicButton';
import { DeletePatientButton } from '../patients/DeletePatientButton';
import { UnlinkRow } from '../patients/UnlinkRow';
import { KEEP_TREATING, LOCK_REASONS } from './subscription-words';

const AFTER_A_BREAK = 'After two days with no dose, call them before the next.';

export function LockedPatientScreen({ lock }: { lock: Lock }): ReactElement {
  const router = useRouter();
  const open = useOpenPage();
  const chart = useChart();
  const formats = useFormats();
  const now = useNow();
  const syncOnPull = useSyncOnPull();
  const [isExplaining, setIsExplaining] = useState(false);
  const { patient } = chart;
  const clinic = currentPlan(chart)?.clinic;
  const block = restrictionWhileLocked(chart, now);

  function openSubscription(): void {
    setIsExplaining(false);
    router.navigate('/subscription');
  }

  return (
    <Screen title={patient.name} actions={<Avatar name={patient.name} />} onRefresh={syncOnPull}>
      {block && (
        <Banner
          large
          {...BLOCK_LOOKS[block.kind]}
          title={BLOCK_TITLES[block.kind]}
          message={blockMessage(block, formats, now)}
        >
          <CallClinicButton variant="card" />
        </Banner>
      )}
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
          onPress={() => open('history')}
        />
        <Button
          label="Reaction"
          icon="medkit"
          variant="dangerTint"
          style={styles.half}
          onPress={() => open('reaction')}
        />
      </Inline>

      <Banner
        large
        tone="caution"
        icon="notifications-off"
        title="Reminders have stopped"
        message={block ? undefined : `${KEEP_TREATING} ${AFTER_A_BREAK}`}
      />
      {clinic && (
        <Group>
          <UnlinkRow clinicName={clinic.name} />
        </Group>
      )}
      <DeletePatientButton />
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
