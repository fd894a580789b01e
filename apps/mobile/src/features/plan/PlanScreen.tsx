import { currentPlan } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { DisclaimerLine, Group, Row, Screen } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useSyncOnPull } from '../../hooks/use-sync-on-pull';
import { useChart } from '../../store';
import { BeforeYouGive } from '../dose/BeforeYouGive';
import { BlockBanner } from '../dose/BlockBanner';
import { Shortcuts } from '../today/Shortcuts';
import { CurrentStepCard } from './CurrentStepCard';
import { DosingRules } from './DosingRules';
import { Ladder } from './Ladder';

export function PlanScreen(): ReactElement {
  const chart = useChart();
  const router = useRouter();
  const open = useOpenPage();
  const syncOnPull = useSyncOnPull();
  const plan = currentPlan(chart);

  return (
    <Screen
      title="Plan"
      subtitle={chart.patient.name}
      onBack={() => router.dismissTo('/')}
      onRefresh={syncOnPull}
    >
      {plan ? <CurrentStepCard plan={plan} /> : <BlockBanner block={{ kind: 'no_plan' }} />}
      <Shortcuts />
      <Group>
        <Row
          icon="person-outline"
          title="Edit patient"
          subtitle="Details and clinic link"
          onPress={() => open('edit')}
        />
      </Group>
      {plan && (
        <>
          <Ladder plan={plan} />
          <DosingRules rules={plan.protocol.rules} />
          <BeforeYouGive plan={plan} label="With every dose" />
        </>
      )}
      <DisclaimerLine />
    </Screen>
  );
}
