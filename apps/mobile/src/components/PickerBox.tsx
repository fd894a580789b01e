import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useBoxStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerBoxProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  open: boolean;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  open,
  invalid,
  onPress,
}: PickerBoxProps): ReactElement {
  const boxStyles = useBoxStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text ?? placeholder}
      aria-expanded={open}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[boxStyles.box, open && boxStyles.active, invalid && boxStyles.invalid]}
    >
      <Text color={text ? 'text' : 'quiet'} style={styles.value}>
        {text ?? placeholder}
      </Text>
      <Icon name={open ? 'chevron-up' : icon} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACE.sm } });
