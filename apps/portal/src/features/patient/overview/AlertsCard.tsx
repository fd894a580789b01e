import { dayOf, type FollowUp, type LinkedPatient, type PatientAlert } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { actOnPatient } from '../../../api/patient-changes';
import { Button } from '../../../components/buttons/Button';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { Failure } from '../../../components/feedback/Notice';
import { useToast } from '../../../components/feedback/Toast';
import { Row } from '../../../components/layout/Layout';
import { Hint } from '../../../components/layout/Text';
import { Badge } from '../../../components/status/Badge';
import { dayText, patientNow } from '../../../patient-time';
import { ALERT_TONES } from '../../patients/status-looks';
import { ReviewDialog } from '../notes/StaffNoteDialogs';
import styles from './AlertsCard.module.css';

/** What each alert means. Null for one that has its own place on the page. */
const ALERT_HINTS: Record<PatientAlert['kind'], string | null> = {
  unreadable: null,
  hold: null,
  reaction: 'The details are in the log.',
  crossed_order: 'Given in a pause, on a visit day or above the order. The log flags it.',
  double_dose: 'Ask the family whether both were given.',
  excess_dose: 'The family confirmed the larger amount. The log flags it.',
  against_advice: 'Given in a hold, in a deferral or too soon. The log flags it.',
  late_vomiting: 'Vomiting or diarrhea, 2 to 8 hours after a dose.',
  frequent_symptoms: 'Weigh this before the next step.',
  missed: 'No dose was logged by the day’s deadline.',
  deferred: 'The log has the reasons.',
  hold_lifted: 'The app lifted the hold on their word. Pause dosing if that is not right.',
  follow_up: null,
  visit_passed: 'Record the visit, or set another day.',
  locked: 'The family can log reactions but no doses, and gets no reminders.',
  no_sync: 'A phone may hold doses for those days, so they read Unknown.',
  paused: null,
  lower_dose: null,
  step_complete: null,
};

/** All that waits for staff: alerts, and follow-ups that are due or still to come. */
export function AlertsCard({ patient }: { patient: LinkedPatient }): ReactElement | null {
  const alerts = patient.alerts.filter(({ kind }) => ALERT_HINTS[kind] !== null);
  if (alerts.length + patient.followUps.length === 0) return null;

  return (
    <ul className={styles.alerts} aria-label="Needs attention">
      {alerts.map((alert) => (
        <AlertItem key={alert.kind} patient={patient} alert={alert} />
      ))}
      {patient.followUps.map((followUp) => (
        <FollowUpItem key={followUp.id} patient={patient} followUp={followUp} />
      ))}
    </ul>
  );
}

function AlertItem({
  patient,
  alert,
}: {
  patient: LinkedPatient;
  alert: PatientAlert;
}): ReactElement {
  return (
    <li className={styles.alert}>
      <Row gap="md">
        <Badge tone={ALERT_TONES[alert.tone]}>{alert.label}</Badge>
        <Hint>{ALERT_HINTS[alert.kind]}</Hint>
      </Row>
      {alert.reviewKeys.length > 0 && (
        <DialogButton label="Mark reviewed" icon={IoCheckmark}>
          {(close) => <ReviewDialog patient={patient} alert={alert} onClose={close} />}
        </DialogButton>
      )}
    </li>
  );
}

function FollowUpItem({
  patient,
  followUp: { id, text, staffName, followUpOn },
}: {
  patient: LinkedPatient;
  followUp: FollowUp;
}): ReactElement {
  const toast = useToast();
  const finish = useMutation({
    mutationFn: () => actOnPatient(patient.linkId, 'follow-up-done', { noteId: id }),
    onSuccess: () => toast('Follow-up done'),
  });
  const isDue = followUpOn <= dayOf(patientNow(patient));

  return (
    <li className={styles.alert}>
      <Row gap="md">
        <Badge tone={isDue ? 'clinic' : 'neutral'}>
          {isDue ? 'Follow-up due' : 'Follow up'} {dayText(followUpOn)}
        </Badge>
        {text && <p>{text}</p>}
        <Hint>{staffName}</Hint>
        <Failure message={finish.error?.message} />
      </Row>
      <Button icon={IoCheckmark} disabled={finish.isPending} onClick={() => finish.mutate()}>
        Mark done
      </Button>
    </li>
  );
}
