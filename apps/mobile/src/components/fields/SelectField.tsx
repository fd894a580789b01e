import { useState, type ReactElement } from 'react';
import { ChoiceList, type ChoiceProps } from './ChoiceList';
import type { InputFieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from '../screen/Sheet';

interface SelectFieldProps<Value> extends ChoiceProps<Value>, InputFieldProps {
  label: string;
}

/** One of many options, picked in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);

  function pick(picked: Value): void {
    setOpen(false);
    onChange(picked);
  }

  return (
    <PickerField
      {...field}
      text={options.find((option) => option.value === value)?.label}
      placeholder="Choose"
      icon="chevron-down"
      open={open}
      onPress={() => setOpen(true)}
    >
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <ChoiceList options={options} value={value} onChange={pick} />
      </Sheet>
    </PickerField>
  );
}
