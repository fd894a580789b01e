import { dayOf, planVisit, shiftDay } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { Columns } from '../../../components/layout/Layout';
import { DayField, TimeField } from '../../../forms/DayField';
import { BesideField } from '../../../forms/Field';
import type { PatientDialogProps } from '../patient-dialog';
import { OrderDialog } from './OrderDialog';
import { useOrder } from './use-order';
import { nextVisitFormSchema, nextVisitValues, type NextVisitValues } from './visit-form';

export function NextVisitFields(): ReactElement {
  const { setValue } = useFormContext<NextVisitValues>();
  const isPlanned = useWatch<NextVisitValues>({ name: 'nextVisit' }) !== null;

  function fillOrClear(): void {
    const options = { shouldDirty: true, shouldValidate: true };
    if (isPlanned) setValue('nextVisitTime', null, options);
    setValue('nextVisit', isPlanned ? null : shiftDay(dayOf(new Date()), 14), options);
  }

  return (
    <Columns shares={[1, 1]}>
      <DayField name="nextVisit" label="Next visit (optional)" />
      <Columns shares={[1, 1]}>
        <TimeField name="nextVisitTime" label="Time (optional)" />
        <BesideField>
          <Button onClick={fillOrClear}>{isPlanned ? 'Clear' : 'In 2 weeks'}</Button>
        </BesideField>
      </Columns>
    </Columns>
  );
}

export function NextVisitDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const order = useOrder(patient, 'next-visit');
  return (
    <OrderDialog
      title={`Next visit for ${patient.name}`}
      description="The app tells the family not to dose at home that day. Leave the day empty if no visit is planned."
      isWide
      order={order}
      schema={nextVisitFormSchema}
      defaultValues={nextVisitValues(patient.nextVisit)}
      decide={planVisit}
      submitLabel={() => 'Save'}
      savedMessage="Next visit saved"
      onClose={onClose}
    >
      <NextVisitFields />
    </OrderDialog>
  );
}
