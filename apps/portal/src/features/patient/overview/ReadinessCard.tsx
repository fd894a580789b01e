import { countOf, type LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Card } from '../../../components/cards/Card';
import { FactList } from '../../../components/cards/FactList';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { appointmentText, patientNow } from '../../../patient-time';
import { NextVisitDialog } from '../orders/NextVisitDialog';
import { fullDosesText, symptomsCountText } from '../patient-words';

export function ReadinessCard({ patient }: { patient: LinkedPatient }): ReactElement {
  const { readiness, dayOnStep, nextVisit, alerts } = patient;
  const { largerDoses } = readiness;
  const nextVisitButton = (
    <DialogButton
      label={nextVisit ? appointmentText(nextVisit, patientNow(patient)) : 'Set a day'}
      variant="link"
    >
      {(close) => <NextVisitDialog patient={patient} onClose={close} />}
    </DialogButton>
  );

  return (
    <Card
      title={`On this step, ${countOf(dayOnStep, 'day')}`}
      hint={alerts.find(({ kind }) => kind === 'step_complete')?.label}
    >
      <FactList
        facts={[
          { label: 'Full doses', value: fullDosesText(readiness) },
          ...(largerDoses > 0 ? [{ label: 'Above the step', value: largerDoses }] : []),
          { label: 'Reduced or partial', value: readiness.smallerDoses },
          { label: 'Days with none logged', value: readiness.daysWithNoDose },
          { label: 'Doses with symptoms', value: symptomsCountText(readiness) },
          { label: 'Next visit', value: nextVisitButton },
        ]}
      />
    </Card>
  );
}
