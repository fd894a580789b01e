import { undoableVisit, type LinkedPatient } from '@smidgen/core';
import { useState, type ComponentType, type ReactElement } from 'react';
import {
  IoArrowDown,
  IoArrowUndoOutline,
  IoCalendarOutline,
  IoCreateOutline,
  IoPauseCircleOutline,
  IoSwapVertical,
  IoUnlinkOutline,
} from 'react-icons/io5';
import { MenuButton, type MenuItem } from '../../components/buttons/MenuButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { PrintSummaryButton } from '../log/PrintSummaryButton';
import { patientNow } from '../../patient-time';
import { ContactDialog } from './ContactDialog';
import { StaffNoteDialog } from './notes/StaffNoteDialogs';
import { ChangeStepDialog } from './orders/ChangeStepDialog';
import { LowerDoseDialog } from './orders/LowerDoseDialog';
import { NextVisitDialog } from './orders/NextVisitDialog';
import { PauseDialog } from './orders/PauseDialog';
import { RecordVisitDialog } from './orders/RecordVisitDialog';
import { UndoVisitDialog } from './orders/UndoVisitDialog';
import type { PatientDialogProps } from './patient-dialog';
import { UnlinkDialog } from './UnlinkDialog';

interface Action extends Omit<MenuItem, 'onSelect'> {
  Dialog: ComponentType<PatientDialogProps>;
  appliesTo?: (patient: LinkedPatient) => boolean;
}

const MORE_ACTIONS: Action[] = [
  { label: 'Change step', icon: IoSwapVertical, Dialog: ChangeStepDialog },
  { label: 'Lower the dose', icon: IoArrowDown, Dialog: LowerDoseDialog },
  {
    label: 'Pause dosing',
    icon: IoPauseCircleOutline,
    Dialog: PauseDialog,
    appliesTo: ({ pause }) => pause === null,
  },
  { label: 'Set next visit', icon: IoCalendarOutline, Dialog: NextVisitDialog },
  {
    label: 'Undo last visit',
    icon: IoArrowUndoOutline,
    Dialog: UndoVisitDialog,
    appliesTo: (patient) => undoableVisit(patient.chart, patientNow(patient)) !== null,
  },
  { label: 'Edit details', icon: IoCreateOutline, Dialog: ContactDialog },
  { label: 'Unlink', icon: IoUnlinkOutline, Dialog: UnlinkDialog, destructive: true },
];

export function PatientActions({ patient }: { patient: LinkedPatient }): ReactElement {
  const [open, setOpen] = useState<Action | null>(null);
  const items = MORE_ACTIONS.filter(({ appliesTo }) => appliesTo?.(patient) ?? true).map(
    (action) => ({ ...action, onSelect: () => setOpen(action) }),
  );

  return (
    <>
      <DialogButton label="Add a note">
        {(close) => <StaffNoteDialog patient={patient} onClose={close} />}
      </DialogButton>
      <PrintSummaryButton patient={patient} />
      <MenuButton label="More" items={items} />
      <DialogButton label="Record visit" variant="main">
        {(close) => <RecordVisitDialog patient={patient} onClose={close} />}
      </DialogButton>
      {open && <open.Dialog patient={patient} onClose={() => setOpen(null)} />}
    </>
  );
}
