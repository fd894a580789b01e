import type { Day } from '@smidgen/core';
import type { ReactElement, SyntheticEvent } from 'react';
import { useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

/** A limit makes the browser take four digits for the year, not six. */
export const LAST_DAY = '2199-12-31';

/** Its value is null while it is empty. A half-typed date is not empty, so it is refused. */
export function DayField({ name, ...rest }: FieldProps & { name: string }): ReactElement {
  const { field, fieldState } = useController<Record<string, Day | null>>({ name });
  const { value, onChange, ...input } = field;

  function read({ currentTarget: box }: SyntheticEvent<HTMLInputElement>): void {
    const isEmpty = box.value === '' && !box.validity.badInput;
    onChange(isEmpty ? null : box.value);
  }

  return (
    <Field {...rest} error={fieldState.error?.message}>
      {(control) => (
        <input
          {...control}
          {...input}
          type="date"
          max={LAST_DAY}
          value={value ?? ''}
          onChange={read}
          onKeyUp={read}
        />
      )}
    </Field>
  );
}
