import {
  countedDoses,
  listText,
  plannedAmounts,
  stepName,
  type ActiveTreatment,
  type Dose,
  type Formats,
  type NumberedStep,
  type SeenPlan,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useActions, useChart } from '../../../store';

interface PlanChangeNoticeProps {
  treatment: ActiveTreatment;
  change: SeenPlan;
}

function doseNews(step: NumberedStep, lastDose: Dose | undefined, formats: Formats): string {
  const planned = plannedAmounts(step);
  const before = plannedAmounts(lastDose ?? step);
  const dose = `${formats.foods(planned)} (${stepName(step.number)})`;
  if (formats.foods(before) !== formats.foods(planned)) {
    return `The full dose is now ${dose}. It was ${formats.foods(before)}.`;
  }

  const oldMeasures = before.map(formats.measure);
  const newMeasures = planned.map(formats.measure).filter((it) => it && !oldMeasures.includes(it));
  if (newMeasures.length === 0) return `The full dose is ${dose}.`;
  return `The measure has changed to ${listText(newMeasures)}. The full dose is still ${dose}.`;
}

export function PlanChangeNotice({ treatment, change }: PlanChangeNoticeProps): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const { setPatientLocal } = useActions();
  // A dose at the clinic can be of a step that the patient was never moved to.
  const lastDose = countedDoses(chart.entries).findLast(({ place }) => place === 'home');
  const news = doseNews(treatment.step, lastDose, formats);

  return (
    <Banner
      large
      tone="caution"
      icon="swap-vertical"
      title={`${treatment.clinic?.name} changed the plan`}
      message={`${news} The Plan tab has the latest rules, medications and action plan.`}
    >
      <Button
        label="Got it"
        variant="card"
        onPress={() => setPatientLocal(chart.patient.id, { seenPlan: change })}
      />
    </Banner>
  );
}
