import {
  dayOf,
  isEqual,
  joinFacts,
  nextDose,
  nextDoseAdvice,
  plannedMgOf,
  shiftDay,
  type ActiveTreatment,
  type Dose,
  type NextDose,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Column, GroupLabel } from '../../../components';
import { useChart } from '../../../store';
import { stepPosition } from '../../plan/step-words';
import { FoodRows } from './DoseFigures';

function isTomorrow(next: NextDose, now: Date): boolean {
  return next.kind === 'at'
    ? dayOf(next.time) === shiftDay(dayOf(now), 1)
    : next.kind === 'tomorrow';
}

interface NextDosePreviewProps {
  treatment: ActiveTreatment;
  dose: Dose;
  now: Date;
}

/** What to give next at home, after a dose at the clinic or a change of step. */
export function NextDosePreview({
  treatment,
  dose,
  now,
}: NextDosePreviewProps): ReactElement | null {
  const chart = useChart();
  const isSameStep = isEqual(plannedMgOf(dose), plannedMgOf(treatment.step));
  if (dose.place === 'home' && isSameStep) return null;

  const { amounts, lowerDose } = nextDoseAdvice(chart, treatment, now);
  const when = isTomorrow(nextDose(chart, now), now) ? 'From tomorrow' : 'Next at home';
  return (
    <Column gap="sm">
      <GroupLabel>{joinFacts(when, lowerDose ? 'Lower dose' : stepPosition(treatment))}</GroupLabel>
      <FoodRows amounts={amounts} />
    </Column>
  );
}
