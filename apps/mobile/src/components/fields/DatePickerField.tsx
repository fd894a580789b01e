import { dayOf } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/context';
import type { DateTimePickerProps } from '../../services/device/DateTimePicker';
import { useFormats } from '../../services/use-formats';
import type { InputFieldProps } from './Field';
import { PickerField } from './PickerField';

type PickerProps = Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'>;

interface DatePickerFieldProps extends InputFieldProps, PickerProps {
  value: Date | null;
  startOpen?: boolean;
}

export function DatePickerField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  startOpen = false,
  ...field
}: DatePickerFieldProps): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const formats = useFormats();
  const [open, setOpen] = useState(startOpen);

  function textOf(date: Date): string {
    if (mode === 'date') return formats.date(dayOf(date));
    if (mode === 'time') return formats.time(date);
    return `${formats.relativeDay(dayOf(date), clock.now())}, ${formats.time(date)}`;
  }

  return (
    <PickerField
      {...field}
      text={value ? textOf(value) : undefined}
      placeholder={mode === 'date' ? 'Choose a date' : 'Choose a time'}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      open={open}
      onPress={() => setOpen(!open)}
    >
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
    </PickerField>
  );
}
