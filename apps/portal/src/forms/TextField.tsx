import type { ComponentProps, ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Field, useFieldError, type FieldProps } from './Field';

type InputProps = Pick<
  ComponentProps<'input'>,
  'type' | 'inputMode' | 'autoComplete' | 'autoFocus' | 'readOnly' | 'list'
>;

interface Props extends FieldProps {
  name: string;
  placeholder?: string;
}

export function TextField({
  name,
  label,
  hideLabel,
  hint,
  suffix,
  ...input
}: Props & InputProps): ReactElement {
  const { register } = useFormContext();
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      suffix={suffix}
      error={useFieldError(name)}
    >
      {(control) => <input autoComplete="off" {...input} {...control} {...register(name)} />}
    </Field>
  );
}

/** Grows with its text. */
export function LongTextField({ name, placeholder, ...field }: Props): ReactElement {
  const { register } = useFormContext();
  return (
    <Field {...field} error={useFieldError(name)}>
      {(control) => <textarea placeholder={placeholder} {...control} {...register(name)} />}
    </Field>
  );
}
