import { LIMITS, actionsGiving, type ActionPlan, type Medication } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoAdd, IoCreateOutline, IoMedkitOutline, IoTrashOutline } from 'react-icons/io5';
import { Card } from '../../components/cards/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Notice } from '../../components/feedback/Notice';
import { isSuperseded, withMedicationAdded } from './medication-list';
import { MedicationDialog } from './MedicationDialog';
import { MedicationRow } from './MedicationRow';
import { RemoveMedicationDialog } from './RemoveMedicationDialog';

interface Props {
  medications: Medication[];
  /** Left out for a patient who is not linked yet. */
  actionPlan?: ActionPlan;
  onChange: (medications: Medication[]) => Promise<void> | void;
}

export function MedicationsCard({ medications, actionPlan, onChange }: Props): ReactElement {
  const hasEpinephrine = medications.some(({ kind }) => kind === 'epinephrine');

  return (
    <Card
      title="Medications"
      hint="As prescribed. The Reaction Guide uses these ahead of any that the family adds."
      action={
        <DialogButton
          label="Add medication"
          icon={IoAdd}
          disabled={medications.length >= LIMITS.medicationsPerPatient}
        >
          {(close) => (
            <MedicationDialog
              newKind={hasEpinephrine ? 'antihistamine' : 'epinephrine'}
              onSave={(added) => onChange(withMedicationAdded(medications, added))}
              onClose={close}
            />
          )}
        </DialogButton>
      }
    >
      {!hasEpinephrine && (
        <Notice tone="tint" icon={IoMedkitOutline} title="No epinephrine listed">
          Add the prescribed device, so that the family sees its dose in an emergency.
        </Notice>
      )}
      {medications.length > 0 && (
        <ul>
          {medications.map((medication, index) => (
            <MedicationRow
              key={medication.id}
              medication={medication}
              isSuperseded={isSuperseded(medication, medications)}
            >
              <DialogButton
                label={`Edit ${medication.name}`}
                variant="iconOnly"
                icon={IoCreateOutline}
              >
                {(close) => (
                  <MedicationDialog
                    medication={medication}
                    onSave={(edited) => onChange(medications.with(index, edited))}
                    onClose={close}
                  />
                )}
              </DialogButton>
              <DialogButton
                label={`Remove ${medication.name}`}
                variant="iconOnly"
                icon={IoTrashOutline}
              >
                {(close) => (
                  <RemoveMedicationDialog
                    medication={medication}
                    actions={actionPlan ? actionsGiving(medication, actionPlan, medications) : []}
                    remaining={medications.toSpliced(index, 1)}
                    onRemove={onChange}
                    onClose={close}
                  />
                )}
              </DialogButton>
            </MedicationRow>
          ))}
        </ul>
      )}
    </Card>
  );
}
