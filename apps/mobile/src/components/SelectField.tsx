import { useState, type ReactElement } from 'react';
import { ChoiceList, type ChoiceProps } from './ChoiceList';
import { Field } from './Field';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value> extends ChoiceProps<Value> {
  label: string;
  placeholder?: string;
}

/** One of many options, picked in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);

  function pick(picked: Value): void {
    setOpen(false);
    onChange(picked);
  }

  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        open={open}
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <ChoiceList options={options} value={value} onChange={pick} />
      </Sheet>
    </Field>
  );
}
