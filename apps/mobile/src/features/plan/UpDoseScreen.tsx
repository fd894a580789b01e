import { countOf, currentPlan, upDoseStatus } from '@smidgen/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Screen, useGoBack } from '../../components';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { BlockedScreen } from '../dose/BlockedScreen';
import { Verdict } from '../dose/Verdict';
import { UpDoseForm } from './UpDoseForm';

export function UpDoseScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const formats = useFormats();
  const goBack = useGoBack();
  const now = useNow();
  const plan = currentPlan(chart);
  const toPlanTab = <Redirect href={`/patients/${chart.patient.id}/plan`} />;
  if (plan?.mode !== 'standard') return toPlanTab;

  const status = upDoseStatus(chart, plan, now);
  if (status.kind === 'top_step') return toPlanTab;
  if (status.kind === 'blocked') return <BlockedScreen block={status.block} />;
  if (status.kind === 'ready') {
    return <UpDoseForm chart={chart} save={save} from={plan.step} to={status.next} />;
  }

  const days = countOf(plan.step.minDays, 'day');
  const reason = status.afterReaction
    ? `A reaction started the ${days} on this step again.`
    : `Each step lasts ${days} or more.`;

  return (
    <Screen
      title="Record an up-dose"
      subtitle={chart.patient.name}
      footer={<Button label="OK" variant="tint" onPress={goBack} />}
    >
      <Verdict
        tone="tint"
        icon="calendar-outline"
        title={`Not before ${formats.longDate(status.from)}`}
        message={`${reason} Your allergist decides when to go up, and gives that dose in the clinic.`}
      />
    </Screen>
  );
}
