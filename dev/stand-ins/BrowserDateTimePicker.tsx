import type { DateTimePickerProps } from '@smidgen/mobile/src/services/device/DateTimePicker';
import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';

export const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, minimumDate, maximumDate, onChange } = props;
  const pattern = INPUT_FORMATS[mode];

  return (
    <input
      aria-label={`${label} picker`}
      type={mode === 'datetime' ? 'datetime-local' : mode}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={(event) => {
        const picked = parse(event.target.value, pattern, value);
        if (isValid(picked)) onChange(picked);
      }}
      autoFocus
      style={{ font: '18px system-ui', padding: 12, border: '1px solid gray', borderRadius: 12 }}
    />
  );
}
