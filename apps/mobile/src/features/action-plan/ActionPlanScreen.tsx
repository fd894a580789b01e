import { TIERS_SEVERE_FIRST, actionPlanInForce, medicationsOf } from '@smidgen/core';
import type { ActionPlanInForce } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, DisclaimerLine, Group, Row, Screen } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useSyncOnPull } from '../../hooks/use-sync-on-pull';
import { useChart } from '../../store';
import { NoEpinephrineNotice } from '../medications/MedicationNotices';
import { EmergencyNumberRow } from '../reaction/EmergencyNumberRow';
import { TierCard } from './TierCard';

export function ActionPlanScreen(): ReactElement {
  const chart = useChart();
  const openPage = useOpenPage();
  const syncOnPull = useSyncOnPull();
  const inForce = actionPlanInForce(chart);
  const medications = medicationsOf(chart);

  return (
    <Screen
      title="Action plan"
      subtitle={chart.patient.name}
      onRefresh={syncOnPull}
      footer={
        <Button
          label="Open the Reaction Guide"
          variant="dangerTint"
          size="guide"
          icon="medkit"
          onPress={() => openPage('reaction')}
        />
      }
    >
      <Group>
        <Row icon="document-text-outline" title={inForce.plan.name} subtitle={whose(inForce)} />
        <EmergencyNumberRow />
      </Group>
      <NoEpinephrineNotice />
      {TIERS_SEVERE_FIRST.map((tier) => (
        <TierCard key={tier} plan={inForce.plan} tier={tier} medications={medications} />
      ))}
      <DisclaimerLine />
    </Screen>
  );
}

function whose(inForce: ActionPlanInForce): string {
  switch (inForce.source) {
    case 'clinic':
      return `Set by ${inForce.clinicName}`;
    case 'former_clinic':
      return `From ${inForce.clinicName}, your former clinic. It applies until you choose a new plan.`;
    case 'standard':
      return 'Smidgen’s general plan. If your allergist gave you one, follow theirs.';
  }
}
