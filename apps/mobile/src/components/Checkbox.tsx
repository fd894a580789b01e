import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  error?: string;
}

export function Checkbox({ label, checked, onChange, error }: CheckboxProps): ReactElement {
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={label}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} color="action" />
        <Text variant="strong">{label}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: TARGET.least },
});
