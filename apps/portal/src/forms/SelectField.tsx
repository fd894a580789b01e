import type { ReactElement, Ref } from 'react';
import { useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

export interface Option {
  value: string;
  label: string;
}

export function optionsOf(labels: Record<string, string>): Option[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

interface SelectProps<Picked extends Option> extends FieldProps {
  options: Picked[];
  value: string | undefined;
  error?: string;
  ref?: Ref<HTMLSelectElement>;
  onPick: (option: Picked) => void;
}

/** Reads "Choose…" while its value is none of the options. */
export function Select<Picked extends Option>({
  options,
  value,
  ref,
  onPick,
  ...field
}: SelectProps<Picked>): ReactElement {
  const isChosen = options.some((option) => option.value === value);

  function pick(pickedValue: string): void {
    const picked = options.find((option) => option.value === pickedValue);
    if (picked) onPick(picked);
  }

  return (
    <Field {...field}>
      {(control) => (
        <select
          {...control}
          ref={ref}
          value={isChosen ? value : ''}
          onChange={(event) => pick(event.target.value)}
        >
          {!isChosen && <option value="">Choose…</option>}
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

interface SelectFieldProps extends FieldProps {
  name: string;
  options: Option[];
  onPick?: (value: string) => void;
}

/** A `Select` for one value of the surrounding form. */
export function SelectField({ name, onPick, ...select }: SelectFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value, onChange } = field;

  function pick(option: Option): void {
    onChange(option.value);
    onPick?.(option.value);
  }

  return (
    <Select {...select} ref={ref} value={value} error={fieldState.error?.message} onPick={pick} />
  );
}
