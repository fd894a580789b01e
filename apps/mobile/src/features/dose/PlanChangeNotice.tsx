import { latestDose, stepName, type Plan, type SeenPlan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useActions, useChart } from '../../store';

interface PlanChangeNoticeProps {
  plan: Plan;
  change: SeenPlan;
}

export function PlanChangeNotice({ plan, change }: PlanChangeNoticeProps): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const { setPatientLocal } = useActions();
  const { number, food, doseMg } = plan.step;
  const before = latestDose(chart.entries, useNow())?.step;

  const dose = `${food} ${formats.amount(doseMg)} (${stepName(number)})`;
  const news =
    before && (before.plannedMg !== doseMg || before.food !== food)
      ? `The dose is now ${dose}. It was ${before.food} ${formats.amount(before.plannedMg)}.`
      : `The dose is ${dose}.`;

  return (
    <Banner
      large
      tone="caution"
      icon="swap-vertical"
      title={`${plan.clinic?.name} changed the plan`}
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
