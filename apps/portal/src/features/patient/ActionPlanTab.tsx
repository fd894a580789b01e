import { STANDARD_ACTION_PLAN, firstName } from '@smidgen/core';
import type { ReactElement } from 'react';
import { savePlanPart } from '../../api/patients';
import { ActionPlanEditor } from '../action-plans/ActionPlanEditor';
import { CopyFromTemplate } from '../action-plans/CopyFromTemplate';
import { ownCopyHint } from './patient-words';
import { usePatient } from './use-patient';

export function ActionPlanTab(): ReactElement {
  const { linkId, name, plan } = usePatient();
  const hint = plan.actionPlan
    ? ownCopyHint(name)
    : `${firstName(name)} has the standard plan. Saving a change makes a copy of their own.`;

  return (
    <ActionPlanEditor
      plan={plan.actionPlan ?? STANDARD_ACTION_PLAN}
      version={plan.version}
      hint={hint}
      action={<CopyFromTemplate />}
      medications={plan.medications}
      onSave={(actionPlan, version) => savePlanPart(linkId, 'action-plan', { actionPlan, version })}
    />
  );
}
