import {
  medicationText,
  type Medication,
  type MedicationKind,
  type PlanAction,
  type TierLevel,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { formats } from '../../formats';
import { Select } from '../../forms/SelectField';
import type { ActionPlanValues } from './action-plan-form';

/** One choice stands for an action's role and its medicine together. */
interface ActionType extends Pick<PlanAction, 'role' | 'medicationKind' | 'medicationId'> {
  value: string;
  label: string;
}

function actionType(
  label: string,
  role: PlanAction['role'],
  medicationKind: MedicationKind | null = null,
  medicationId: string | null = null,
): ActionType {
  return {
    value: [role, medicationKind, medicationId].join(),
    label,
    role,
    medicationKind,
    medicationId,
  };
}

const COMMON_TYPES = [
  actionType('Instruction', 'instruction'),
  actionType('Their antihistamine', 'medication', 'antihistamine'),
  actionType('Their inhaler', 'medication', 'inhaler'),
  actionType('Their epinephrine', 'medication', 'epinephrine'),
  actionType('Second epinephrine', 'second_epinephrine', 'epinephrine'),
  actionType('Emergency call', 'emergency_call'),
];

interface Props {
  name: `actions.${TierLevel}.${number}`;
  medications: Medication[];
}

export function ActionTypeField({ name, medications }: Props): ReactElement {
  const { control, setValue } = useFormContext<ActionPlanValues>();
  const action = useWatch({ control, name });

  const listed = [
    ...COMMON_TYPES,
    ...medications.map((it) =>
      actionType(medicationText(it, formats.decimalMark), 'medication', it.kind, it.id),
    ),
  ];
  const current = actionType(
    'A medication no longer listed',
    action.role,
    action.medicationKind,
    action.medicationId,
  );
  const isListed = listed.some(({ value }) => value === current.value);

  function pick({ role, medicationKind, medicationId }: ActionType): void {
    setValue(`${name}.role`, role, { shouldDirty: true });
    setValue(`${name}.medicationKind`, medicationKind, { shouldDirty: true });
    setValue(`${name}.medicationId`, medicationId, { shouldDirty: true });
  }

  return (
    <Select
      label="Type"
      hint={isListed ? undefined : 'The guide shows no dose for this action. Choose another type.'}
      options={isListed ? listed : [...listed, current]}
      value={current.value}
      onPick={pick}
    />
  );
}
