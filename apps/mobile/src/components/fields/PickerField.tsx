import { SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';
import { Field, RowField, useBoxStyles, type InputFieldProps } from './Field';

interface PickerFieldProps extends InputFieldProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  open: boolean;
  onPress: () => void;
  /** The picker. */
  children: ReactNode;
}

/** Shows a picked value, and opens its picker when tapped. */
export function PickerField({
  text,
  placeholder,
  icon,
  open,
  onPress,
  asRow,
  children,
  ...field
}: PickerFieldProps): ReactElement {
  const boxStyles = useBoxStyles();

  function press(): void {
    Keyboard.dismiss();
    onPress();
  }

  if (asRow) {
    return (
      <RowField
        {...field}
        accessibilityLabel={field.label}
        value={text}
        placeholder={placeholder}
        expanded={open}
        onPress={press}
      >
        {children}
      </RowField>
    );
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={text ?? placeholder}
        aria-expanded={open}
        onPress={press}
        style={[boxStyles.box, open && boxStyles.active, Boolean(field.error) && boxStyles.invalid]}
      >
        <Text color={text ? 'text' : 'quiet'} style={styles.value}>
          {text ?? placeholder}
        </Text>
        <Icon name={open ? 'chevron-up' : icon} color="quiet" />
      </Touchable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACE.sm } });
