import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { patientHref } from '../../../hooks/patient-routes';
import { useChart } from '../../../store';
import { PlanForm } from './PlanForm';

export function CorrectStepScreen(): ReactElement {
  const { patient, standardPlan } = useChart();
  if (!standardPlan) return <Redirect href={patientHref(patient.id, 'edit')} />;

  const { stepId, stepSince } = standardPlan;
  return (
    <PlanForm
      title="Correct the step"
      question="Which step is right?"
      introduction="This is for a step that was picked by mistake. Doses that are already logged keep their amounts."
      startWith={{ mode: 'standard', stepId, stepSince }}
    />
  );
}
