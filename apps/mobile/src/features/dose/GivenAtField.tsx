import { BACKDATE_HOURS, dayOf } from '@smidgen/core';
import { subHours } from 'date-fns/subHours';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { DateTimeField } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';

/** Before this hour, people still think of it as the evening before. */
const MORNING_HOUR = 5;

interface GivenAtFieldProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, Date | null>;
  /** When the entry was made, if not now. */
  enteredAt?: Date;
  onPick?: (picked: Date, earlier: Date) => void;
}

/** The time of a dose, within the past 24 hours. Until one is picked it reads as now. */
export function GivenAtField<Typed extends FieldValues, Parsed>({
  control,
  name,
  enteredAt,
  onPick,
}: GivenAtFieldProps<Typed, Parsed>): ReactElement {
  const now = useNow();
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name });
  const time: Date = field.value ?? now;
  const dayMaySurprise = dayOf(time) !== dayOf(now) || time.getHours() < MORNING_HOUR;

  function pick(picked: Date): void {
    field.onChange(picked);
    onPick?.(picked, time);
  }

  return (
    <DateTimeField
      label="Given at"
      mode="datetime"
      value={time}
      minimumDate={subHours(enteredAt ?? now, BACKDATE_HOURS)}
      maximumDate={now}
      onChange={pick}
      hint={
        dayMaySurprise && !enteredAt
          ? `This counts for ${formats.weekday(dayOf(time))}.`
          : undefined
      }
      error={fieldState.error?.message}
    />
  );
}
