import type { Day, PatientFormValues } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Card, DayField, FormTextField, useField } from '../../components';
import { WeightField } from './WeightField';

export function PatientFields({ today }: { today: Day }): ReactElement {
  const { control } = useFormContext<PatientFormValues>();
  const birthDate = useField(control, 'birthDate');
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <DayField label="Date of birth" latest={today} {...birthDate} />
      <WeightField />
    </Card>
  );
}
