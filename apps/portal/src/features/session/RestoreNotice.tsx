import { dayOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { finishRestoreCheck, useRestoreCheck } from '../../api/restore-check';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Notice } from '../../components/feedback/Notice';
import { Stack } from '../../components/layout/Layout';
import { GroupLabel } from '../../components/layout/Text';
import { formats } from '../../formats';
import { useSession } from './session-context';

const CHECKS = {
  Staff:
    'Anyone whom you removed since the backup can sign in again. Remove them in Clinic and staff, and check each role.',
  Patients:
    'Unlink anyone who has left. Enter again each visit, step, pause, lower dose or release that is missing. Smidgen’s operator can tell you the time of the backup.',
  'Link codes and invitations':
    'Every open one was cancelled. Make a new code for each family that is waiting or missing from Patients, and send invitations again.',
};

/** Heads every page after a restore from backup, until an admin has checked the clinic. */
export function RestoreNotice(): ReactElement | null {
  const isAdmin = useSession().staff.role === 'admin';
  const restoredAt = useRestoreCheck().data?.restoredAt;
  if (!restoredAt) return null;

  return (
    <Notice
      tone="caution"
      title={isAdmin ? 'Please check your staff and patients' : 'Recent changes may be missing'}
      action={isAdmin && <CheckButton />}
    >
      Smidgen was restored from a backup on {formats.date(dayOf(new Date(restoredAt)))}. Orders
      given since that backup are lost, and staff and patients who had left may be back. A phone
      that had a lost order says to call you before the next dose. Any other phone goes on with the
      plan shown here.
    </Notice>
  );
}

function CheckButton(): ReactElement {
  return (
    <DialogButton label="What to check" variant="outlined">
      {(close) => (
        <ConfirmDialog
          title="Check your clinic after the restore"
          description="Families’ phones send their doses and reactions again. What the clinic did since the backup, only you can put back."
          confirmLabel="I have checked all three"
          cancelLabel="Not yet"
          onConfirm={finishRestoreCheck}
          onClose={close}
        >
          {Object.entries(CHECKS).map(([subject, advice]) => (
            <Stack key={subject} gap="xs">
              <GroupLabel>{subject}</GroupLabel>
              <p>{advice}</p>
            </Stack>
          ))}
        </ConfirmDialog>
      )}
    </DialogButton>
  );
}
