import { BACKDATE_HOURS, dayOf, isSmallHours } from '@smidgen/core';
import { subHours } from 'date-fns/subHours';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { DatePickerField } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';

interface GivenAtFieldProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, Date | null>;
  /** What it reads until a time is picked. The default is now. */
  defaultTime?: Date;
  /** The default is 24 hours ago. */
  earliest?: Date;
  asRow?: boolean;
}

export function GivenAtField<Typed extends FieldValues, Parsed>({
  control,
  name,
  defaultTime,
  earliest,
  asRow,
}: GivenAtFieldProps<Typed, Parsed>): ReactElement {
  const now = useNow();
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name });
  const time: Date = field.value ?? defaultTime ?? now;
  const dayMaySurprise = dayOf(time) !== dayOf(now) || isSmallHours(time);

  return (
    <DatePickerField
      label="Given at"
      mode="datetime"
      asRow={asRow}
      value={time}
      minimumDate={earliest ?? subHours(now, BACKDATE_HOURS)}
      maximumDate={now}
      onChange={field.onChange}
      hint={dayMaySurprise ? `Counts for ${formats.weekday(dayOf(time))}` : undefined}
      error={fieldState.error?.message}
    />
  );
}
