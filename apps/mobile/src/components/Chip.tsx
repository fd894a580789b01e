import { RADIUS, SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';
import type { PressHandler } from './use-single-press';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: PressHandler;
  /** A checkbox is one of several that can be on, and shows a tick. A radio is the only one. */
  role?: 'checkbox' | 'radio';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {selected && role === 'checkbox' && <Icon name="checkmark" size={16} color="text" />}
      <Text weight={selected ? 600 : 500} color="text" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: TARGET.least,
    minWidth: TARGET.button,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: {
    borderWidth: 2,
    paddingHorizontal: SPACE.md - 1,
    borderColor: colors.action,
    backgroundColor: colors.tint,
  },
}));
