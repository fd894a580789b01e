import type { ReactElement, SyntheticEvent } from 'react';
import { useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

/** A limit makes the browser take four digits for the year, not six. */
export const LAST_DAY = '2199-12-31';

type Props = FieldProps & { name: string };

export function DayField(props: Props): ReactElement {
  return <PickerField {...props} type="date" max={LAST_DAY} />;
}

export function TimeField(props: Props): ReactElement {
  return <PickerField {...props} type="time" />;
}

/** Its value is null while it is empty. A half-typed one is not empty, so it is refused. */
function PickerField({
  name,
  type,
  max,
  ...rest
}: Props & { type: 'date' | 'time'; max?: string }): ReactElement {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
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
          type={type}
          max={max}
          value={value ?? ''}
          onChange={read}
          onKeyUp={read}
        />
      )}
    </Field>
  );
}
