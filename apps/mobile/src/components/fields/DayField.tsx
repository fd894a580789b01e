import { dayOf, type Day } from '@smidgen/core';
import type { ReactElement } from 'react';
import { DatePickerField } from './DatePickerField';
import type { InputFieldProps } from './Field';

interface DayFieldProps extends InputFieldProps {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
}

/** A `DatePickerField` for a calendar day. */
export function DayField({
  value,
  onChange,
  earliest,
  latest,
  ...field
}: DayFieldProps): ReactElement {
  // A date with a time and no offset is read in the phone's zone, which the pickers work in.
  return (
    <DatePickerField
      mode="date"
      value={value ? new Date(`${value}T12:00:00`) : null}
      minimumDate={earliest ? new Date(`${earliest}T00:00:00`) : undefined}
      maximumDate={latest ? new Date(`${latest}T23:59:59`) : undefined}
      onChange={(date) => onChange(dayOf(date))}
      {...field}
    />
  );
}
