import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChoiceList';
import { Field } from './Field';
import { Inline } from './Layout';

/** A few short options side by side. They wrap when they don't fit. */
export function SegmentedChoice<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <Inline role="radiogroup" aria-label={field.label} wrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          />
        ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1 } });
