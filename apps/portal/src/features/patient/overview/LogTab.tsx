import type { ReactElement } from 'react';
import { Stack } from '../../../components/layout/Layout';
import { DoseGraphCard } from '../../log/DoseGraphCard';
import { PatientLog } from '../../log/PatientLog';
import { usePatient } from '../use-patient';
import { AlertsCard } from './AlertsCard';
import { OverallCard } from './OverallCard';
import styles from './LogTab.module.css';
import { ReadinessCard } from './ReadinessCard';
import { StepCard } from './StepCard';

/** The log, with what needs review above it and the patient's progress beside it. */
export function LogTab(): ReactElement {
  const patient = usePatient();
  return (
    <>
      <AlertsCard patient={patient} />
      <div className={styles.overview}>
        <div className={styles.side}>
          <StepCard patient={patient} />
          <ReadinessCard patient={patient} />
          <OverallCard patient={patient} />
        </div>
        <Stack>
          <DoseGraphCard linkId={patient.linkId} />
          <PatientLog patient={patient} />
        </Stack>
      </div>
    </>
  );
}
