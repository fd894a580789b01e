import type { LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Outlet, useParams } from 'react-router';
import { useLinkedPatient } from '../../api/patients';
import { hasCode } from '../../api/portal-error';
import { LinkButton } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Tabs } from '../../components/layout/Tabs';
import { Avatar } from '../../components/status/Avatar';
import { PatientActions } from './PatientActions';
import { PatientDetails } from './PatientDetails';
import { PatientNotices } from './PatientNotices';

const TABS = [
  { to: '.', label: 'Log' },
  { to: 'protocol', label: 'Protocol' },
  { to: 'rules', label: 'Rules' },
  { to: 'action-plan', label: 'Action plan' },
  { to: 'medications', label: 'Medications' },
];

export function PatientPage(): ReactElement {
  const { linkId = '' } = useParams();
  // The key keeps one patient's data and forms from ever showing under another's name.
  return <PatientLoader key={linkId} linkId={linkId} />;
}

function PatientLoader({ linkId }: { linkId: string }): ReactElement {
  const query = useLinkedPatient(linkId);
  if (!hasCode(query.error, 'not_found')) {
    return <Loaded query={query}>{(patient) => <PatientFrame patient={patient} />}</Loaded>;
  }
  return (
    <Page title="Patient">
      <EmptyState
        picture="signpost"
        title="This patient isn’t linked to your clinic"
        message="The family or a colleague may have ended the link. A new link code joins them again."
        action={<LinkButton to="/patients">Go to Patients</LinkButton>}
      />
    </Page>
  );
}

function PatientFrame({ patient }: { patient: LinkedPatient }): ReactElement {
  return (
    <Page
      title={patient.name}
      tabTitle="Patient"
      subtitle={<PatientDetails patient={patient} />}
      leading={<Avatar name={patient.name} color={patient.color} />}
      actions={<PatientActions patient={patient} />}
    >
      <PatientNotices patient={patient} />
      <Tabs label="Patient" tabs={TABS} />
      <Outlet context={patient} />
    </Page>
  );
}
