import { joinFacts, type LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { formats } from '../../formats';
import { ContactDialog } from './ContactDialog';

/** The line under the patient's name: who they are, and whom to call. */
export function PatientDetails({ patient }: { patient: LinkedPatient }): ReactElement {
  const { birthDate, nameInApp, chartNumber, parentName, parentPhone } = patient;
  const facts = [
    nameInApp && `“${nameInApp}” in the family’s app`,
    `Born ${formats.date(birthDate)}`,
    chartNumber && `Chart\u00a0${chartNumber}`,
    parentName,
  ];

  return (
    <>
      {joinFacts(...facts)}
      {parentName && parentPhone ? ', ' : ' · '}
      {parentPhone ? (
        <a className="one-line" href={`tel:${parentPhone.replace(/[^\d+]/g, '')}`}>
          {parentPhone}
        </a>
      ) : (
        <DialogButton label="Add a parent’s phone" variant="link">
          {(close) => <ContactDialog patient={patient} onClose={close} />}
        </DialogButton>
      )}
    </>
  );
}
