import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from './Field';
import { Icon } from '../basics/Icon';
import { Column } from '../basics/Layout';
import { Hint, Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

interface CheckboxProps {
  label: string;
  /** Quiet text under the label. */
  description?: string;
  value: boolean | undefined;
  onChange: (checked: boolean) => unknown;
  error?: string;
}

export function Checkbox({
  label,
  description,
  value: checked = false,
  onChange,
  error,
}: CheckboxProps): ReactElement {
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={label}
        accessibilityHint={description}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} color="action" />
        <Column fill style={styles.words}>
          <Text variant="strong">{label}</Text>
          {description !== undefined && <Hint>{description}</Hint>}
        </Column>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, minHeight: TARGET.least, paddingVertical: SPACE.sm },
  // Centres the label's first line on the box.
  words: { paddingTop: 2 },
});
