import {
  BLOCK_TITLES,
  activeTreatment,
  blockWhileLocked,
  doseConcern,
  type Lock,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  ButtonRow,
  Column,
  ConfirmSheet,
  DisclaimerLine,
  Group,
  Hero,
  Row,
  Screen,
  Text,
} from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useShortName } from '../../hooks/use-short-name';
import { useManualSync } from '../../hooks/use-manual-sync';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { CallAllergistButton } from '../allergist/CallAllergistButton';
import { UnreadClinicNotes } from '../allergist/UnreadClinicNotes';
import { BlockBanner } from '../dose/blocks/BlockBanner';
import { ExtraDoseAdvice } from '../dose/logging/ExtraDoseAdvice';
import { DeletePatientButton } from '../patients/DeletePatientButton';
import { UnlinkRow } from '../patients/UnlinkRow';
import { CONCERN_TITLES } from '../today/lead/dose-words';
import { LockedLowerDose } from './LockedLowerDose';
import { LOCK_REASONS } from './subscription-words';

export function LockedPatientScreen({ lock }: { lock: Lock }): ReactElement {
  const router = useRouter();
  const open = useOpenScreen();
  const chart = useChart();
  const patientName = useShortName();
  const now = useNow();
  const syncNow = useManualSync();
  const [isExplaining, setIsExplaining] = useState(false);
  const clinic = activeTreatment(chart)?.clinic;
  const block = blockWhileLocked(chart, now);
  const concern = doseConcern(chart, now);
  const explainLock = {
    accessibilityHint: 'Locked. Explains why.',
    onPress: () => setIsExplaining(true),
  };

  function openSubscription(): void {
    setIsExplaining(false);
    router.navigate('/subscription');
  }

  return (
    <Screen title={patientName} subtitle={clinic?.name} onRefresh={syncNow}>
      {concern && <ExtraDoseAdvice title={CONCERN_TITLES[concern]} />}
      {block && (
        <BlockBanner block={block}>
          <CallAllergistButton variant="card" />
        </BlockBanner>
      )}
      {!block && <LockedLowerDose />}
      <UnreadClinicNotes />
      <Hero tone={block ? 'neutral' : 'caution'}>
        <Badge label="Reminders have stopped" tone="caution" icon="notifications-off" />
        <Column gap="xs">
          <Text role="heading" variant="title">
            Logging is locked
          </Text>
          <Text>{LOCK_REASONS[lock]} History and the Reaction Guide stay open.</Text>
        </Column>
        <Button label="See subscription" onPress={openSubscription} />
        <Button
          label="Log dose"
          icon="lock-closed"
          variant="quietOnTint"
          size="small"
          {...explainLock}
        />
      </Hero>
      <ButtonRow>
        <Button label="Defer/Reduce check" variant="quiet" {...explainLock} />
        <Button
          label="Reaction"
          icon="medkit"
          variant="dangerTint"
          onPress={() => open('reaction')}
        />
      </ButtonRow>

      <Group>
        {!block && (
          <Row
            icon="heart-outline"
            title="Don’t stop treatment"
            subtitle="Keep following your allergist’s plan. After two days with no dose, call them before the next."
          />
        )}
        <Row icon="stats-chart-outline" title="History" onPress={() => open('history')} />
        {clinic && <UnlinkRow clinicName={clinic.name} />}
      </Group>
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
