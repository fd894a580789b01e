import { zodResolver } from '@hookform/resolvers/zod';
import { inviteStaffSchema, type StaffInvitation } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { inviteStaff } from '../../api/clinic';
import { useToast } from '../../components/feedback/Toast';
import { FormDialog } from '../../forms/FormDialog';
import { SelectField, optionsOf } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { ROLES_HINT, ROLE_LABELS } from './roles';

const BLANK: StaffInvitation = { name: '', email: '', role: 'member' };

export function InviteDialog({ onClose }: { onClose: () => void }): ReactElement {
  const toast = useToast();
  const form = useForm({ defaultValues: BLANK, resolver: zodResolver(inviteStaffSchema) });

  async function invite(invitation: StaffInvitation): Promise<void> {
    await inviteStaff(invitation);
    toast(`Invitation sent to ${invitation.email}`);
  }

  return (
    <FormDialog
      title="Invite staff"
      description="They get an email with a link to choose their password."
      submitLabel="Send invitation"
      form={form}
      onSubmit={invite}
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <TextField name="email" label="Email" type="email" />
      <SelectField name="role" label="Role" options={optionsOf(ROLE_LABELS)} hint={ROLES_HINT} />
    </FormDialog>
  );
}
