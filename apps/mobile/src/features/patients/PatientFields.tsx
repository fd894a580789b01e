import type { Day, PatientFormValues } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { DayField, FormTextField } from '../../components';

export function PatientFields({ today }: { today: Day }): ReactElement {
  const { control } = useFormContext<PatientFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DayField
            label="Date of birth"
            value={field.value}
            onChange={field.onChange}
            latest={today}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="weightKg"
        label="Weight (optional)"
        unit="kg"
        inputMode="decimal"
      />
    </>
  );
}
