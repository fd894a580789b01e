import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useChart } from '../../store';
import { PlanForm } from './PlanForm';

export function CorrectStepScreen(): ReactElement {
  const { patient, standardPlan } = useChart();
  if (!standardPlan) return <Redirect href={`/patients/${patient.id}/edit`} />;

  const { stepId, stepSince } = standardPlan;
  return (
    <PlanForm
      title="Correct the step"
      introduction="This is for a step that was picked by mistake. Doses that are already logged keep their amounts."
      startWith={{ mode: 'standard', stepId, stepSince }}
    />
  );
}
