import { LIMITS, medicationText, type Medication } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoAdd, IoCreateOutline, IoMedkitOutline, IoTrashOutline } from 'react-icons/io5';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DialogButton } from '../../components/DialogButton';
import { Notice } from '../../components/Notice';
import { isSuperseded, withMedicationAdded } from './medication-list';
import { MedicationDialog } from './MedicationDialog';
import { MedicationRow } from './MedicationRow';

interface Props {
  medications: Medication[];
  onChange: (medications: Medication[]) => Promise<void> | void;
}

export function MedicationsCard({ medications, onChange }: Props): ReactElement {
  const hasEpinephrine = medications.some(({ kind }) => kind === 'epinephrine');

  return (
    <Card
      title="Medications"
      hint="As prescribed. The Reaction Guide shows these names and doses, ahead of any that the family adds."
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
                  <ConfirmDialog
                    title={`Remove ${medicationText(medication)}?`}
                    description="The Reaction Guide will no longer name it."
                    confirmLabel="Remove"
                    destructive
                    onConfirm={() => onChange(medications.toSpliced(index, 1))}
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
