import {
  dayOf,
  plannedAmounts,
  type Appointment,
  type PatientAlert,
  type PatientRow,
  type StepCopy,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Badge } from '../../components/status/Badge';
import { Row } from '../../components/layout/Layout';
import { RowLink, Table } from '../../components/tables/Table';
import { Hint } from '../../components/layout/Text';
import { formats } from '../../formats';
import { patientNow } from '../../patient-time';
import styles from './PatientsTable.module.css';
import { ALERT_TONES, PORTAL_STATUS_LABELS, STATUS_TONES } from './status-looks';
import { WeekStrip } from './WeekStrip';

const COLUMNS = ['Patient', 'Needs', 'Step', 'Today', 'Last 7 days', 'Last dose'];

export function PatientsTable({ patients }: { patients: PatientRow[] }): ReactElement {
  return (
    <Table label="Patients" columns={COLUMNS}>
      {patients.map((patient) => (
        <PatientCells key={patient.linkId} patient={patient} />
      ))}
    </Table>
  );
}

function PatientCells({ patient }: { patient: PatientRow }): ReactElement {
  const { name, nameInApp, chartNumber, alerts, step, nextVisit, today, lastDose } = patient;
  const now = patientNow(patient);
  return (
    <tr>
      <th scope="row">
        <RowLink to={`/patients/${patient.linkId}`}>{name}</RowLink>
        {nameInApp && <Hint>“{nameInApp}” in the app</Hint>}
        <div className={styles.identity}>
          <Hint>{formats.date(patient.birthDate)}</Hint>
          {chartNumber && <Hint>#{chartNumber}</Hint>}
        </div>
      </th>
      <td>
        <Row gap="xs">
          {alerts.map((alert) => (
            <AlertLabel key={alert.kind} alert={alert} />
          ))}
        </Row>
      </td>
      <td className={styles.step}>
        {step && <StepFoods step={step} />}
        {nextVisit && <Hint>{visitText(nextVisit, now)}</Hint>}
      </td>
      <td className={styles.today}>
        {today === 'unknown' ? (
          <Hint>{PORTAL_STATUS_LABELS[today]}</Hint>
        ) : (
          <Badge tone={STATUS_TONES[today]}>{PORTAL_STATUS_LABELS[today]}</Badge>
        )}
      </td>
      <td>{step && <WeekStrip days={patient.lastSevenDays} />}</td>
      <td>{lastDose ? <LastDose dose={lastDose} now={now} /> : step && <Hint>None yet</Hint>}</td>
    </tr>
  );
}

function StepFoods({ step }: { step: StepCopy }): ReactElement {
  return (
    <div className={styles.foods}>
      {`${step.number}\u00a0·\u00a0`}
      <ul>
        {plannedAmounts(step).map((amount) => (
          <li key={amount.food.id}>{formats.foods([amount])}</li>
        ))}
      </ul>
    </div>
  );
}

function AlertLabel({ alert }: { alert: PatientAlert }): ReactElement {
  if (alert.tone === 'quiet') return <Hint>{alert.label}</Hint>;
  return <Badge tone={ALERT_TONES[alert.tone]}>{alert.label}</Badge>;
}

function visitText({ day, timeOfDay }: Appointment, now: Date): string {
  if (day !== dayOf(now)) return `Visit ${formats.shortDate(day)}`;
  return timeOfDay ? `Visit at ${formats.timeOfDay(timeOfDay)}` : 'Visit today';
}

interface LastDoseProps {
  dose: NonNullable<PatientRow['lastDose']>;
  now: Date;
}

function LastDose({ dose, now }: LastDoseProps): ReactElement {
  const time = formats.timeAt(dose.deviceTime, dose.utcOffsetMinutes);
  return (
    <>
      {formats.relativeDay(dose.day, now)} <Hint>{time}</Hint>
    </>
  );
}
