import {
  doseOn,
  entryTime,
  recordVisit,
  takenAmounts,
  wasStepSetAfter,
  type LinkedPatient,
  type VisitOutcome,
} from '@smidgen/core';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/feedback/Notice';
import { Columns } from '../../../components/layout/Layout';
import { formats } from '../../../formats';
import { ChoiceField } from '../../../forms/ChoiceField';
import { optionsOf } from '../../../forms/SelectField';
import { TextField } from '../../../forms/TextField';
import { readinessText } from '../patient-words';
import type { PatientDialogProps } from '../patient-dialog';
import { NextVisitFields } from './NextVisitDialog';
import { FamilyNoteField, OrderDialog } from './OrderDialog';
import { StepFields } from './StepFields';
import { useOrder } from './use-order';
import { visitFormSchema, visitValues, type VisitValues } from './visit-form';

const OUTCOME_LABELS: Record<VisitOutcome, string> = {
  tolerated: 'Tolerated',
  reacted: 'Reacted, keeps old step',
  not_dosed: 'Not dosed',
};

export function RecordVisitDialog({ patient: latest, onClose }: PatientDialogProps): ReactElement {
  const order = useOrder(latest, 'visits');
  const { patient } = order;

  return (
    <OrderDialog
      title={`Record a visit for ${patient.name}`}
      description={readinessText(patient)}
      isWide
      order={order}
      schema={visitFormSchema(patient.plan)}
      defaultValues={visitValues(patient, new Date())}
      decide={recordVisit}
      submitLabel={() => 'Save visit'}
      savedMessage="Visit recorded"
      onClose={onClose}
    >
      <ChoiceField name="outcome" label="How it went" options={optionsOf(OUTCOME_LABELS)} />
      <DoseFields patient={patient} />
      <NextVisitFields />
      <FamilyNoteField />
    </OrderDialog>
  );
}

function DoseFields({ patient }: { patient: LinkedPatient }): ReactElement {
  const [outcome, at] = useWatch<VisitValues, ['outcome', 'at']>({ name: ['outcome', 'at'] });
  if (outcome === 'not_dosed') return <TextField name="at" label="Seen at" type="datetime-local" />;

  const sameDayDose = doseOn(patient.chart.entries, at.slice(0, 10));
  const wasAtHome = sameDayDose?.place === 'home';
  return (
    <>
      <StepFields patient={patient} label="Dosed on step" />
      <Columns shares={[1, 1]}>
        <TextField name="at" label="Given at" type="datetime-local" />
        <TextField name="watchedMinutes" label="Watched for" inputMode="numeric" suffix="minutes" />
      </Columns>
      {wasStepSetAfter(patient.chart, parseISO(at)) && (
        <Notice tone="caution" role="alert">
          The step was set after that time, so this visit does not change it.
        </Notice>
      )}
      {sameDayDose && (wasAtHome || sameDayDose.status !== 'taken') && (
        <Notice tone="caution" role="alert">
          The family logged {formats.dose(takenAmounts(sameDayDose))}{' '}
          {wasAtHome ? 'at home' : 'at the clinic'} that day, at {entryTime(sameDayDose, formats)}.
        </Notice>
      )}
    </>
  );
}
