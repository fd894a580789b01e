import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Group } from '../cards/Group';
import { Icon } from '../basics/Icon';
import { Column } from '../basics/Layout';
import { Hint, Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

/** Radio rows in a card. */
export function ChoiceList<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        <Group>
          {options.map((option) => (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={styles.row}
            >
              {option.value === value ? (
                <Icon name="radio-button-on" size={24} color="action" />
              ) : (
                <Icon name="radio-button-off" size={24} color="outline" />
              )}
              <Column fill>
                <Text variant="strong">{option.label}</Text>
                {Boolean(option.hint) && <Hint>{option.hint}</Hint>}
              </Column>
            </Touchable>
          ))}
        </Group>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.button,
    paddingVertical: SPACE.md,
  },
});
