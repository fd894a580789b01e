import type { StaffMember } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { changeRole, inviteAgain, removeStaff } from '../../api/clinic';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { useToast } from '../../components/feedback/Toast';
import { ROLES_HINT, ROLE_LABELS } from './roles';

export function StaffActions({ member }: { member: StaffMember }): ReactElement {
  const { id, name, email, role, invitationExpiresAt } = member;
  const toast = useToast();
  const otherRole = role === 'admin' ? 'member' : 'admin';
  const changeRoleLabel = `Make ${ROLE_LABELS[otherRole].toLowerCase()}`;

  async function invite(): Promise<void> {
    await inviteAgain(id);
    toast(`Invitation sent to ${email}`);
  }

  return (
    <>
      {invitationExpiresAt && (
        <DialogButton label="Invite again" variant="plain">
          {(close) => (
            <ConfirmDialog
              title={`Invite ${name} again?`}
              description={`A new link goes to ${email}, and the earlier one stops working.`}
              confirmLabel="Send invitation"
              onConfirm={invite}
              onClose={close}
            />
          )}
        </DialogButton>
      )}
      <DialogButton label={changeRoleLabel} variant="plain">
        {(close) => (
          <ConfirmDialog
            title={`Change the role of ${name}?`}
            description={ROLES_HINT}
            confirmLabel={changeRoleLabel}
            onConfirm={() => changeRole(id, otherRole)}
            onClose={close}
          />
        )}
      </DialogButton>
      <DialogButton label={`Remove ${name}`} variant="iconOnly" icon={IoTrashOutline}>
        {(close) => (
          <ConfirmDialog
            title={`Remove ${name}?`}
            description="They lose access at once. What they did stays in the audit list."
            confirmLabel="Remove"
            destructive
            onConfirm={() => removeStaff(id)}
            onClose={close}
          />
        )}
      </DialogButton>
    </>
  );
}
