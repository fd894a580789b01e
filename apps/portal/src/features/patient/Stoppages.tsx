import { firstName, type LinkedPatient } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { IoCloudOfflineOutline, IoHandLeft, IoPauseCircle } from 'react-icons/io5';
import { actOnPatient } from '../../api/patients';
import { DialogButton } from '../../components/DialogButton';
import { Notice } from '../../components/Notice';
import { formats } from '../../formats';
import { NoteDialog } from './NoteDialog';

interface DialogProps {
  patient: LinkedPatient;
  onClose: () => void;
}

/** What stops dosing now, or stops the clinic's word from counting. It shows above every tab. */
export function Stoppages({ patient }: { patient: LinkedPatient }): ReactElement {
  const { hold, pause } = patient;
  return (
    <>
      {hold && (
        <Notice
          tone="danger"
          icon={IoHandLeft}
          title={`On hold: ${hold.label.toLowerCase()}`}
          action={
            <DialogButton label="Release hold" variant="outlined">
              {(close) => <ReleaseDialog patient={patient} hold={hold} onClose={close} />}
            </DialogButton>
          }
        >
          The app tells the family to contact you before the next dose.
        </Notice>
      )}
      {pause && (
        <Notice
          tone="warning"
          icon={IoPauseCircle}
          title={`Dosing paused since ${formats.when(pause.since, new Date())}`}
          action={
            <DialogButton label="Resume dosing" variant="outlined">
              {(close) => <ResumeDialog patient={patient} onClose={close} />}
            </DialogButton>
          }
        >
          {pause.note}
        </Notice>
      )}
      {!patient.phoneHasCurrentPlan && (
        <Notice tone="caution" icon={IoCloudOfflineOutline}>
          The phone gets the latest change when the app next syncs. Call the family if it can’t
          wait.
        </Notice>
      )}
    </>
  );
}

function nextDoseWords({ step }: LinkedPatient): string {
  const dose = `${step.food} ${formats.amount(step.plannedMg)}`;
  return `The next dose will be ${dose}. To restart lower, change the step first.`;
}

export function PauseDialog({ patient, onClose }: DialogProps): ReactElement {
  return (
    <NoteDialog
      title={`Pause dosing for ${firstName(patient.name)}?`}
      description="Once the phone has synced, the app tells the family not to dose until you resume."
      submitLabel="Pause dosing"
      onSubmit={(body) => actOnPatient(patient.linkId, 'pause', body)}
      onClose={onClose}
    />
  );
}

function ResumeDialog({ patient, onClose }: DialogProps): ReactElement {
  return (
    <NoteDialog
      title={`Resume dosing for ${firstName(patient.name)}?`}
      description={nextDoseWords(patient)}
      submitLabel="Resume dosing"
      onSubmit={(body) => actOnPatient(patient.linkId, 'resume', body)}
      onClose={onClose}
    />
  );
}

function ReleaseDialog({
  patient,
  hold,
  onClose,
}: DialogProps & { hold: { holdKeys: string[] } }): ReactElement {
  // A hold that arrives while the dialog is open was not seen, so it is not released.
  const [holdKeys] = useState(hold.holdKeys);
  return (
    <NoteDialog
      title={`Release the hold for ${firstName(patient.name)}?`}
      description={nextDoseWords(patient)}
      submitLabel="Release hold"
      onSubmit={({ note }) => actOnPatient(patient.linkId, 'release-hold', { note, holdKeys })}
      onClose={onClose}
    />
  );
}
