import { countOf, activeTreatment, upDoseStatus } from '@smidgen/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen, useGoBack } from '../../components';
import { patientHref } from '../../hooks/patient-routes';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useShortName } from '../../hooks/use-short-name';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { BlockedScreen } from '../dose/blocks/BlockedScreen';
import { UpDoseForm } from './UpDoseForm';

export function UpDoseScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const formats = useFormats();
  const name = useShortName();
  const goBack = useGoBack();
  const now = useNow();
  const treatment = activeTreatment(chart);
  const toPlanTab = <Redirect href={patientHref(chart.patient.id, 'plan')} />;
  if (treatment?.mode !== 'standard') return toPlanTab;

  const status = upDoseStatus(chart, treatment, now);
  if (status.kind === 'top_step') return toPlanTab;
  if (status.kind === 'blocked') return <BlockedScreen block={status.block} />;
  if (status.kind === 'ready') {
    return <UpDoseForm chart={chart} save={save} from={treatment.step} to={status.next} />;
  }

  const days = countOf(treatment.step.minDays, 'day');
  const reason = status.afterReaction
    ? `A reaction started the ${days} on this step again.`
    : `Each step lasts ${days} or more.`;

  return (
    <Screen
      title="Up-dose"
      subtitle={name}
      footer={<Button label="OK" variant="tint" onPress={goBack} />}
    >
      <Empty
        picture="calendar"
        title={`Not before\n${formats.longDate(status.from)}`}
        message={`${reason} Your allergist decides when to go up, and gives that dose in the clinic.`}
      />
    </Screen>
  );
}
