import {
  afterLowerDoseText,
  dosingOutlook,
  lowerDoseLabel,
  orderedLowerDose,
  reductionText,
  type LinkedPatient,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoArrowDownCircle, IoHandLeft, IoPauseCircle, IoPulse } from 'react-icons/io5';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Notice } from '../../components/feedback/Notice';
import { formats } from '../../formats';
import { dayText, patientNow } from '../../patient-time';
import { EndLowerDoseDialog } from './orders/LowerDoseDialog';
import { PauseDialog } from './orders/PauseDialog';
import { ReleaseDialog, ResumeDialog } from './orders/RestartDialogs';
import { amountsText, unknownDaysCondition } from './patient-words';
import { PhoneNotice } from './PhoneNotice';

interface Props {
  patient: LinkedPatient;
}

/** Whatever makes the next dose other than the step's own. They show above every tab. */
export function PatientNotices({ patient }: Props): ReactElement {
  return (
    <>
      {patient.today === 'reaction_open' && (
        <Notice tone="danger" icon={IoPulse} title="A reaction is still open">
          The family started the Reaction Guide and has not ended it.
        </Notice>
      )}
      <HoldNotice patient={patient} />
      <PauseNotice patient={patient} />
      <LowerDoseNotice patient={patient} />
      <PhoneNotice patient={patient} />
    </>
  );
}

function HoldNotice({ patient }: Props): ReactElement | null {
  if (!patient.hold) return null;
  const cause = patient.hold.label.replace(/^./, (initial) => initial.toLowerCase());
  return (
    <Notice
      tone="danger"
      icon={IoHandLeft}
      title={`On hold: ${cause}`}
      action={
        <DialogButton label="Release hold" variant="outlined">
          {(close) => <ReleaseDialog patient={patient} onClose={close} />}
        </DialogButton>
      }
    >
      The app tells the family to contact you before the next dose.
    </Notice>
  );
}

function PauseNotice({ patient }: Props): ReactElement | null {
  const { pause } = patient;
  if (!pause) return null;
  return (
    <Notice
      tone="warning"
      icon={IoPauseCircle}
      title="Dosing is paused"
      action={
        <>
          <DialogButton label="Change" variant="outlined">
            {(close) => <PauseDialog patient={patient} onClose={close} />}
          </DialogButton>
          <DialogButton label="Resume dosing" variant="outlined">
            {(close) => <ResumeDialog patient={patient} onClose={close} />}
          </DialogButton>
        </>
      }
    >
      {pause.resumesOn && <p>No dose before {dayText(pause.resumesOn)}, when the pause ends.</p>}
      {pause.note}
    </Notice>
  );
}

function LowerDoseNotice({ patient }: Props): ReactElement | null {
  const now = patientNow(patient);
  const { advice } = dosingOutlook(patient.chart, now);
  if (!advice.lowerDose) return null;
  return (
    <Notice
      tone="clinic"
      icon={IoArrowDownCircle}
      title={`${lowerDoseLabel(advice.lowerDose)} comes next${unknownDaysCondition(patient)}: ${amountsText(advice)}`}
      action={
        orderedLowerDose(patient.chart, now) && (
          <DialogButton label="End lower dose" variant="outlined">
            {(close) => <EndLowerDoseDialog patient={patient} onClose={close} />}
          </DialogButton>
        )
      }
    >
      {reductionText(advice, formats)}. {afterLowerDoseText(advice, formats)}.
    </Notice>
  );
}
