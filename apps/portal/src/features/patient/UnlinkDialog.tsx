import type { LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { unlinkPatient } from '../../api/patients';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';

export function UnlinkDialog({
  patient,
  onClose,
}: {
  patient: LinkedPatient;
  onClose: () => void;
}): ReactElement {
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
