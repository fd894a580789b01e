import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { unlinkPatient } from '../../api/patients';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../components/feedback/Toast';
import type { PatientDialogProps } from './patient-dialog';

export function UnlinkDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const navigate = useNavigate();
  const toast = useToast();

  async function unlink(): Promise<void> {
    await unlinkPatient(patient.linkId);
    toast(`${patient.name} was unlinked`);
    await navigate('/patients', { replace: true });
  }

  return (
    <ConfirmDialog
      title={`Unlink ${patient.name}?`}
      description="The family keeps its history and Reaction Guide, and must choose a new plan before the next dose."
      confirmLabel="Unlink"
      destructive
      onConfirm={unlink}
      onClose={onClose}
    >
      <Notice tone="caution">
        Your clinic loses access at once. Export the log first if you need to keep it.
      </Notice>
    </ConfirmDialog>
  );
}
