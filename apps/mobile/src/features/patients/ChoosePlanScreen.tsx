import { currentPlan, firstName } from '@smidgen/core';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useChart } from '../../store';
import { PlanForm } from './PlanForm';

export function ChoosePlanScreen(): ReactElement {
  const chart = useChart();
  // Saving changes the mode, and the screen must stay as it is while it slides away.
  const [mode] = useState(currentPlan(chart)?.mode);
  const name = firstName(chart.patient.name);

  if (mode === 'clinic') return <Redirect href={`/patients/${chart.patient.id}/edit`} />;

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
