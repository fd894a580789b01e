import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from './Field';
import type { TypedDose } from './typed-numbers';

export function DoseField({ name, label }: { name: string; label: string }): ReactElement {
  const { field, fieldState } = useController<Record<string, TypedDose>>({ name });
  const { value, onChange, ...input } = field;

  return (
    <Field label={label} error={fieldState.error?.message}>
      {(control) => (
        <>
          <input
            {...control}
            {...input}
            inputMode="decimal"
            autoComplete="off"
            value={value.text}
            onChange={(event) => onChange({ ...value, text: event.target.value })}
          />
          <select
            aria-label="Unit"
            value={value.unit}
            onChange={(event) => onChange({ ...value, unit: event.target.value })}
          >
            <option>mg</option>
            <option>mcg</option>
          </select>
        </>
      )}
    </Field>
  );
}
