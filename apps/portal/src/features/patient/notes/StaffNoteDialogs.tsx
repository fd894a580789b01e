import { zodResolver } from '@hookform/resolvers/zod';
import {
  firstName,
  isEmptyStaffNote,
  newStaffNoteSchema,
  staffNoteFieldsSchema,
  type PatientAlert,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { actOnPatient } from '../../../api/patient-changes';
import { useToast } from '../../../components/feedback/Toast';
import { DayField } from '../../../forms/DayField';
import { FormDialog } from '../../../forms/FormDialog';
import { LongTextField } from '../../../forms/TextField';
import type { PatientDialogProps } from '../patient-dialog';

const defaultValues = { text: '', followUpOn: null };

function StaffNoteFields({ label }: { label: string }): ReactElement {
  return (
    <>
      <LongTextField name="text" label={label} />
      <DayField
        name="followUpOn"
        label="Follow up on (optional)"
        hint="That day, the patient comes back under Needs review."
      />
    </>
  );
}

export function StaffNoteDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const toast = useToast();
  const [requestId] = useState(() => nanoid());
  const form = useForm({ defaultValues, resolver: zodResolver(newStaffNoteSchema) });

  return (
    <FormDialog
      title={`Add a note on ${firstName(patient.name)}`}
      description="It goes into the log with your name. Only staff see it: it is never sent to the family."
      submitLabel="Save note"
      form={form}
      onSubmit={async (note) => {
        await actOnPatient(patient.linkId, 'staff-notes', note, requestId);
        toast('Note saved');
      }}
      onClose={onClose}
    >
      <StaffNoteFields label="Staff note" />
    </FormDialog>
  );
}

export function ReviewDialog({
  patient,
  alert: latestAlert,
  onClose,
}: PatientDialogProps & { alert: PatientAlert }): ReactElement {
  const toast = useToast();
  const [requestId] = useState(() => nanoid());
  // What arrives while the dialog is open was not seen, so it is not marked.
  const [{ label, reviewKeys }] = useState(latestAlert);
  const form = useForm({ defaultValues, resolver: zodResolver(staffNoteFieldsSchema) });

  return (
    <FormDialog
      title={label}
      description="Once reviewed, it leaves the list for all staff. The family never sees a staff note."
      submitLabel="Mark reviewed"
      form={form}
      onSubmit={async (note) => {
        const staffNote = isEmptyStaffNote(note) ? null : note;
        await actOnPatient(patient.linkId, 'reviews', { reviewKeys, staffNote }, requestId);
        toast('Marked reviewed');
      }}
      onClose={onClose}
    >
      <StaffNoteFields label="Staff note (optional)" />
    </FormDialog>
  );
}
