import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Typed extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

/** A `TextField` whose value, error and focus belong to a react-hook-form form. */
export function FormTextField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Typed, Parsed>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...rest}
        />
      )}
    />
  );
}
