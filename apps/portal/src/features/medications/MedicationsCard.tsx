import {
  LIMITS,
  MEDICATION_KIND_LABELS,
  MEDICATION_ROUTE_LABELS,
  expiryWarning,
  medicationText,
  type Medication,
} from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import {
  IoAdd,
  IoCreateOutline,
  IoMedicalOutline,
  IoMedkitOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DialogButton } from '../../components/DialogButton';
import { Notice } from '../../components/Notice';
import { Hint } from '../../components/Text';
import { formats } from '../../formats';
import { MedicationDialog } from './MedicationDialog';
import styles from './MedicationsCard.module.css';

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
              onSave={(added) => onChange([...medications, added])}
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
            <MedicationRow key={medication.id} medication={medication}>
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

function MedicationRow({
  medication,
  children,
}: {
  medication: Medication;
  children: ReactNode;
}): ReactElement {
  const { kind, route, expiresOn } = medication;
  const expiry = expiryWarning(medication, new Date())?.state;

  return (
    <li className={styles.medication}>
      <span className={styles.tile} aria-hidden>
        {kind === 'epinephrine' ? <IoMedkitOutline /> : <IoMedicalOutline />}
      </span>
      <div className={styles.words}>
        <strong>{medicationText(medication)}</strong>
        <Hint>
          {MEDICATION_KIND_LABELS[kind]} · {MEDICATION_ROUTE_LABELS[route]}
          {expiresOn && ` · Use by ${formats.date(expiresOn)}`}
        </Hint>
      </div>
      {expiry === 'expired' && <Badge tone="warning">Expired</Badge>}
      {expiry === 'expiring' && <Badge tone="caution">Expires soon</Badge>}
      <div>{children}</div>
    </li>
  );
}
