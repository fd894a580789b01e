import { currentPlan, firstName } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useChart } from '../../store';
import { PlanForm } from './PlanForm';
import { PlanRows } from './PlanRows';

export function ChoosePlanScreen(): ReactElement {
  const chart = useChart();
  const mode = currentPlan(chart)?.mode;
  const name = firstName(chart.patient.name);

  if (mode === 'clinic') {
    return (
      <Screen title="Clinic link" subtitle={chart.patient.name}>
        <PlanRows />
      </Screen>
    );
  }

  if (mode === 'standard') {
    return (
      <PlanForm
        title="Link to a clinic"
        introduction={`The clinic’s plan takes the place of the standard one. ${name}’s history stays.`}
        startWith={{ mode: 'clinic' }}
      />
    );
  }

  return (
    <PlanForm
      title="Choose a plan"
      introduction={`${name} needs a plan before the next dose. Ask the allergist which one to follow.`}
      startWith={{ mode: null }}
    />
  );
}
