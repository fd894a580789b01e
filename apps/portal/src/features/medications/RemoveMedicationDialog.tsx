import { medicationForAction, medicationText } from '@smidgen/core';
import type { Medication, PlanAction } from '@smidgen/core';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Notice } from '../../components/feedback/Notice';
import { formats } from '../../formats';

interface Props {
  medication: Medication;
  /** The action plan's actions that give it. */
  actions: PlanAction[];
  remaining: Medication[];
  onRemove: (remaining: Medication[]) => Promise<void> | void;
  onClose: () => void;
}

export function RemoveMedicationDialog({
  medication,
  actions,
  remaining,
  onRemove,
  onClose,
}: Props): ReactElement {
  const effects = new Set(actions.map((action) => effectOn(action, remaining)));

  return (
    <ConfirmDialog
      title={`Remove ${medicationText(medication, formats.decimalMark)}?`}
      description="The Reaction Guide will no longer show it."
      confirmLabel="Remove"
      destructive
      onConfirm={() => onRemove(remaining)}
      onClose={onClose}
    >
      {effects.size > 0 && (
        <Notice tone="caution" title="The action plan gives this medication">
          {[...effects].join(' ')} Check the action plan next.
        </Notice>
      )}
    </ConfirmDialog>
  );
}

function effectOn(action: PlanAction, remaining: Medication[]): string {
  const next = medicationForAction(action, remaining);
  if (next)
    return `“${action.text}” will show ${medicationText(next, formats.decimalMark)} instead.`;
  const unless = action.medicationId === null ? ', unless the family has added their own' : '';
  return `“${action.text}” will show no dose${unless}.`;
}
