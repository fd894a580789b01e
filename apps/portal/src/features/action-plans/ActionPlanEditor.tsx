import { TIER_LEVELS, type ActionPlan, type Medication } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/cards/Card';
import { Editor } from '../../forms/Editor';
import { TextField } from '../../forms/TextField';
import { actionPlanFormSchema, actionPlanValues } from './action-plan-form';
import { SymptomsCard } from './SymptomsCard';
import { TierCard } from './TierCard';

interface Props {
  plan: ActionPlan;
  version: number;
  hint: string;
  action?: ReactNode;
  /** A reusable plan has none: it ties its actions to kinds of medicine. */
  medications?: Medication[];
  onSave: (plan: ActionPlan, version: number) => Promise<{ version: number }>;
}

export function ActionPlanEditor({
  plan,
  version,
  hint,
  action,
  medications = [],
  onSave,
}: Props): ReactElement {
  return (
    <Editor
      latest={{ version, values: actionPlanValues(plan) }}
      toValues={actionPlanValues}
      schema={actionPlanFormSchema}
      onSave={onSave}
    >
      <Card title="Action plan" hint={hint} action={action}>
        <TextField name="name" label="Name" />
      </Card>
      <SymptomsCard />
      {TIER_LEVELS.map((tier) => (
        <TierCard key={tier} tier={tier} medications={medications} />
      ))}
    </Editor>
  );
}
