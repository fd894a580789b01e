import { TIER_LABELS, actionPlanInForce } from '@smidgen/core';
import type { ActionPlanInForce, TierLevel } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Button, DisclaimerLine, Group, Row, Screen, SegmentedChoice } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useShortName } from '../../hooks/use-short-name';
import { useManualSync } from '../../hooks/use-manual-sync';
import { useChart } from '../../store';
import { NoEpinephrineNotice } from '../medications/MedicationNotices';
import { EmergencyNumberRow } from '../reaction/EmergencyNumberRow';
import { ShareActionPlanButton } from './ShareActionPlanButton';
import { TierDetails } from './TierDetails';

const TIERS = [
  { value: 'severe', label: TIER_LABELS.severe, tone: 'danger' },
  { value: 'moderate', label: TIER_LABELS.moderate },
  { value: 'mild', label: TIER_LABELS.mild },
] as const;

export function ActionPlanScreen(): ReactElement {
  const chart = useChart();
  const open = useOpenScreen();
  const syncNow = useManualSync();
  const name = useShortName();
  const [tier, setTier] = useState<TierLevel>('severe');
  const inForce = actionPlanInForce(chart);

  return (
    <Screen
      title="Action plan"
      subtitle={`${name} · ${inForce.source === 'standard' ? 'Standard plan' : inForce.clinicName}`}
      actions={<ShareActionPlanButton />}
      onRefresh={syncNow}
      footer={
        <Button
          label="Open the Reaction Guide"
          variant="dangerTint"
          size="guide"
          icon="medkit"
          onPress={() => open('reaction')}
        />
      }
    >
      <SegmentedChoice accessibilityLabel="Level" options={TIERS} value={tier} onChange={setTier} />
      <TierDetails tier={tier} />
      <NoEpinephrineNotice />
      <Group>
        <Row
          icon="document-text-outline"
          title={inForce.plan.name}
          subtitle={planSourceText(inForce)}
        />
        <EmergencyNumberRow />
      </Group>
      <DisclaimerLine />
    </Screen>
  );
}

function planSourceText(inForce: ActionPlanInForce): string {
  switch (inForce.source) {
    case 'clinic':
      return `Set by ${inForce.clinicName}`;
    case 'former_clinic':
      return `From ${inForce.clinicName}, your former clinic. It applies until you choose a new plan.`;
    case 'standard':
      return 'Smidgen’s general plan. If your allergist gave you one, follow theirs.';
  }
}
