import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { z } from 'zod';
import { Checkbox } from '../../components';

export const confirmedSchema = z.boolean().refine(Boolean, 'Tick the box to confirm.');

interface ConfirmationBoxProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, boolean>;
  label: string;
}

export function ConfirmationBox<Typed extends FieldValues, Parsed>({
  label,
  ...input
}: ConfirmationBoxProps<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController(input);
  return (
    <Checkbox
      label={label}
      checked={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
