import { dayOf } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useServices } from '../services/context';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useFormats } from '../services/use-formats';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

type PickerProps = Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'>;

interface DateTimeFieldProps extends FieldProps, PickerProps {
  label: string;
  value: Date | null;
  startOpen?: boolean;
}

export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  startOpen = false,
  ...field
}: DateTimeFieldProps): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const formats = useFormats();
  const [open, setOpen] = useState(startOpen);

  function textOf(date: Date): string {
    if (mode === 'date') return formats.date(dayOf(date));
    if (mode === 'time') return formats.time(date);
    return `${formats.relativeDay(dayOf(date), clock.now())}, ${formats.time(date)}`;
  }

  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={value ? textOf(value) : undefined}
        placeholder={mode === 'date' ? 'Choose a date' : 'Choose a time'}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        open={open}
        invalid={Boolean(field.error)}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode={mode}
          label={field.label}
          value={value ?? clock.now()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
