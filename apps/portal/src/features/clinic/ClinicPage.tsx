import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Outlet } from 'react-router';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Page } from '../../components/layout/Page';
import { Tabs } from '../../components/layout/Tabs';
import { useSession } from '../session/session-context';
import { InviteDialog } from './InviteDialog';

const TABS = [
  { to: '.', label: 'Details and staff' },
  { to: 'audit', label: 'Audit list' },
];

export function ClinicPage(): ReactElement {
  if (useSession().staff.role !== 'admin') {
    return (
      <Page title="Clinic and staff" subtitle="Only an admin can change these.">
        <Outlet />
      </Page>
    );
  }

  return (
    <Page
      title="Clinic and staff"
      actions={
        <DialogButton label="Invite staff" variant="main" icon={IoAdd}>
          {(close) => <InviteDialog onClose={close} />}
        </DialogButton>
      }
    >
      <Tabs label="Clinic" tabs={TABS} />
      <Outlet />
    </Page>
  );
}
