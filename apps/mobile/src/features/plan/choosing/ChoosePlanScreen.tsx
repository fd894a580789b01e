import { activeTreatment } from '@smidgen/core';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { patientHref } from '../../../hooks/patient-routes';
import { useShortName } from '../../../hooks/use-short-name';
import { useChart } from '../../../store';
import { PlanForm } from './PlanForm';

export function ChoosePlanScreen(): ReactElement {
  const chart = useChart();
  // Saving changes the mode, and the screen must stay as it is while it slides away.
  const [mode] = useState(activeTreatment(chart)?.mode);
  const name = useShortName();

  if (mode === 'clinic') return <Redirect href={patientHref(chart.patient.id, 'edit')} />;

  if (mode === 'standard') {
    return (
      <PlanForm
        title="Link to a clinic"
        question="Has your clinic given you a code?"
        introduction={`The clinic’s plan takes the place of the standard one. ${name}’s history stays.`}
        startWith={{ mode: 'clinic' }}
      />
    );
  }

  return (
    <PlanForm
      title="Choose a plan"
      question="Which plan comes next?"
      introduction={`${name} needs a plan before the next dose. Ask the allergist which one to follow.`}
      startWith={{ mode: null }}
    />
  );
}
