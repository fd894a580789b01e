import {
  countOf,
  treatmentProgress,
  withWholeLog,
  type ActiveTreatment,
  type Formats,
  type TreatmentProgress,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { HillsHero, Text } from '../../components';
import { useServices } from '../../services/context';
import { useFormats } from '../../services/use-formats';
import { useChart, useHistory } from '../../store';
import { StepTimeline } from './StepTimeline';
import { stepPosition } from './step-words';

function progressText({ rise, since }: TreatmentProgress, formats: Formats): string {
  if (rise) {
    const { fromMg, toMg, days } = rise;
    return `From ${formats.amount(fromMg)} to ${formats.amount(toMg)} in ${countOf(days, 'day')}`;
  }
  return since ? `Logged since ${formats.date(since)}` : 'One small dose at a time';
}

export function PlanProgress({ treatment }: { treatment: ActiveTreatment }): ReactElement {
  const formats = useFormats();
  const { clock } = useServices();
  const { entries, loading } = useHistory();
  const progress = treatmentProgress(withWholeLog(useChart(), entries), treatment, clock.now());

  return (
    <>
      <HillsHero>
        <Text variant="title">{stepPosition(treatment)}</Text>
        <Text>{loading ? '…' : progressText(progress, formats)}</Text>
      </HillsHero>
      <StepTimeline treatment={treatment} progress={progress} />
    </>
  );
}
