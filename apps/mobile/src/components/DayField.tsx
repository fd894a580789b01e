import { dayOf, type Day } from '@smidgen/core';
import type { ReactElement } from 'react';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './Field';

interface DayFieldProps extends FieldProps {
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  latest?: Day;
}

/** A `DateTimeField` for a calendar day. */
export function DayField({ value, onChange, latest, ...field }: DayFieldProps): ReactElement {
  // A date with a time and no offset is read in the phone's zone, which the pickers work in.
  return (
    <DateTimeField
      mode="date"
      value={value ? new Date(`${value}T12:00:00`) : null}
      maximumDate={latest ? new Date(`${latest}T23:59:59`) : undefined}
      onChange={(date) => onChange(dayOf(date))}
      {...field}
    />
  );
}
