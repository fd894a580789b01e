import { activeTreatment, joinFacts } from '@smidgen/core';
import type { ReactElement } from 'react';
import { DisclaimerLine, Group, Row, Screen, useLeaveTabs } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useShortName } from '../../hooks/use-short-name';
import { useManualSync } from '../../hooks/use-manual-sync';
import { useChart } from '../../store';
import { BlockBanner } from '../dose/blocks/BlockBanner';
import { Shortcuts } from '../today/Shortcuts';
import { StepChanges } from './StepChanges';
import { PlanProgress } from './PlanProgress';

export function PlanScreen(): ReactElement {
  const chart = useChart();
  const name = useShortName();
  const leaveTabs = useLeaveTabs();
  const open = useOpenScreen();
  const syncNow = useManualSync();
  const treatment = activeTreatment(chart);

  return (
    <Screen
      title="Plan"
      subtitle={joinFacts(name, treatment?.protocol.name)}
      onBack={leaveTabs}
      onRefresh={syncNow}
    >
      {treatment ? (
        <PlanProgress treatment={treatment} />
      ) : (
        <BlockBanner block={{ kind: 'no_plan' }} />
      )}
      {treatment?.mode === 'standard' && <StepChanges treatment={treatment} />}
      <Group>
        {treatment && (
          <Row
            icon="shield-checkmark-outline"
            title="Dosing rules"
            onPress={() => open('dosing-rules')}
          />
        )}
        <Row
          icon="call-outline"
          title={treatment?.clinic?.name ?? 'Allergist and next visit'}
          onPress={() => open('allergist')}
        />
        <Row icon="person-outline" title="Edit patient" onPress={() => open('edit')} />
      </Group>
      <Shortcuts />
      <DisclaimerLine />
    </Screen>
  );
}
