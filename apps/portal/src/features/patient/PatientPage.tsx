import type { LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoPauseCircleOutline, IoUnlinkOutline } from 'react-icons/io5';
import { Outlet, useParams } from 'react-router';
import { useLinkedPatient } from '../../api/patients';
import { hasCode } from '../../api/portal-error';
import { LinkButton } from '../../components/Button';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Tabs } from '../../components/Tabs';
import { formats } from '../../formats';
import { ExportButton } from '../log/ExportButton';
import { ChangeStepDialog } from './ChangeStepDialog';
import styles from './PatientPage.module.css';
import { PauseDialog, Stoppages } from './Stoppages';
import { UnlinkDialog } from './UnlinkDialog';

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
        icon={IoUnlinkOutline}
        title="This patient isn’t linked to your clinic"
        message="The family or a colleague may have ended the link. A new link code joins them again."
        action={<LinkButton to="/patients">Go to Patients</LinkButton>}
      />
    </Page>
  );
}

function PatientFrame({ patient }: { patient: LinkedPatient }): ReactElement {
  const [initial] = patient.name.toUpperCase();

  return (
    <Page
      title={patient.name}
      tabTitle="Patient"
      subtitle={summaryOf(patient)}
      leading={
        <span className={styles.avatar} aria-hidden>
          {initial}
        </span>
      }
      actions={
        <>
          <ExportButton patient={patient} />
          <DialogButton label="Change step" variant="main">
            {(close) => <ChangeStepDialog patient={patient} onClose={close} />}
          </DialogButton>
        </>
      }
    >
      <Stoppages patient={patient} />
      <Tabs
        label="Patient"
        tabs={TABS}
        actions={
          <>
            {!patient.pause && (
              <DialogButton label="Pause dosing" variant="plain" icon={IoPauseCircleOutline}>
                {(close) => <PauseDialog patient={patient} onClose={close} />}
              </DialogButton>
            )}
            <DialogButton label="Unlink" variant="plain" icon={IoUnlinkOutline}>
              {(close) => <UnlinkDialog patient={patient} onClose={close} />}
            </DialogButton>
          </>
        }
      />
      <Outlet context={patient} />
    </Page>
  );
}

function summaryOf({
  birthDate,
  weightKg,
  lastSyncAt,
  phoneHasCurrentPlan,
}: LinkedPatient): string {
  const synced = lastSyncAt ? `synced ${formats.ago(lastSyncAt, new Date())} and ` : '';
  const plan = phoneHasCurrentPlan ? 'has the current plan' : 'doesn’t have the current plan yet';
  const weight = weightKg === null ? [] : [`${formats.number(weightKg)}\u00a0kg`];
  return [`Born ${formats.date(birthDate)}`, ...weight, `phone ${synced}${plan}`].join(' · ');
}
