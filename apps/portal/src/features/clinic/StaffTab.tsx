import type { StaffMember } from '@smidgen/core';
import { isPast } from 'date-fns';
import type { ReactElement } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { useClinic } from '../../api/clinic';
import { Badge } from '../../components/status/Badge';
import { Card } from '../../components/cards/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Loaded } from '../../components/feedback/Loaded';
import { ActionsCell, Table } from '../../components/tables/Table';
import { Hint } from '../../components/layout/Text';
import { useSession } from '../session/session-context';
import { ClinicDetailsDialog } from './ClinicDetailsDialog';
import { ROLE_LABELS } from './roles';
import { StaffActions } from './StaffActions';

export function StaffTab(): ReactElement {
  const me = useSession().staff;
  const isAdmin = me.role === 'admin';

  return (
    <Loaded query={useClinic()}>
      {({ clinic, staff }) => (
        <>
          <Card
            title={clinic.name}
            hint={`${clinic.phone} · NPI ${clinic.npi}`}
            action={
              isAdmin && (
                <DialogButton label="Edit details" icon={IoCreateOutline}>
                  {(close) => <ClinicDetailsDialog clinic={clinic} onClose={close} />}
                </DialogButton>
              )
            }
          >
            <p>
              {clinic.alertEmail
                ? `Epinephrine or a severe reaction mails ${clinic.alertEmail}.`
                : 'Nobody is mailed about epinephrine or a severe reaction until an admin adds an alert email.'}
            </p>
          </Card>
          <Table label="Staff" columns={['Name', 'Role', 'Status']} hasActions>
            {staff.map((member) => (
              <tr key={member.id}>
                <th scope="row">
                  <strong>{member.name}</strong>
                  {member.id === me.id && ' (you)'}
                  <Hint>{member.email}</Hint>
                </th>
                <td>{ROLE_LABELS[member.role]}</td>
                <td>
                  <Status member={member} />
                </td>
                <ActionsCell>
                  {isAdmin && member.id !== me.id && <StaffActions member={member} />}
                </ActionsCell>
              </tr>
            ))}
          </Table>
        </>
      )}
    </Loaded>
  );
}

function Status({ member }: { member: StaffMember }): ReactElement {
  if (member.invitationExpiresAt === null) return <Badge tone="good">Active</Badge>;
  if (isPast(member.invitationExpiresAt)) return <Badge tone="caution">Invitation expired</Badge>;
  return <Badge tone="tint">Invited</Badge>;
}
