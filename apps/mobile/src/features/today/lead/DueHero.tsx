import {
  afterLowerDoseText,
  currentDoseAdvice,
  lowerDoseLabel,
  reductionText,
  todayStatus,
  type ActiveTreatment,
  type DoseAdvice,
  type Formats,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Badge, Button, Hero, Inline, StatusBadge, Text } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useFormats } from '../../../services/use-formats';
import { useChart } from '../../../store';
import { MeasuringNotice } from '../../dose/MeasuringNotice';
import { DoseFigures } from './DoseFigures';

function reductionNote(advice: DoseAdvice, formats: Formats): string | undefined {
  if (!advice.reduction) return undefined;
  const isByCheck = advice.reduction.cause === 'check';
  return isByCheck ? reductionText(advice, formats) : afterLowerDoseText(advice, formats);
}

export function DueHero({
  treatment,
  now,
}: {
  treatment: ActiveTreatment;
  now: Date;
}): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const open = useOpenScreen();
  const status = todayStatus(chart, now);
  const advice = currentDoseAdvice(chart, treatment, now);
  const { amounts, lowerDose } = advice;

  const badges = (
    <Inline wrap gap="xs">
      {!(lowerDose && status === 'due') && <StatusBadge status={status} />}
      {lowerDose && <Badge tone="caution" label={lowerDoseLabel(lowerDose)} />}
    </Inline>
  );

  return (
    <Hero>
      <DoseFigures
        treatment={treatment}
        amounts={amounts}
        badges={badges}
        note={reductionNote(advice, formats)}
      />
      <MeasuringNotice advice={advice} />
      {status === 'missed' && (
        <Text>No dose is logged for today. Don’t give it near bedtime, and never double up.</Text>
      )}
      <Button label="Log dose" onPress={() => open('log-dose')} />
    </Hero>
  );
}
