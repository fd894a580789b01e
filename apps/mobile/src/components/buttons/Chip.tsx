import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { themedStyles } from '../basics/theme';
import { Touchable } from './Touchable';
import type { PressHandler } from './use-single-press';

interface ChipProps {
  label: string;
  selected?: boolean;
  onPress: PressHandler;
  /** A radio is one of a choice. A button just acts. */
  role: 'radio' | 'button';
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected = false,
  onPress,
  role,
  icon,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? 'onAction' : 'action'} />}
      <Text variant="choice" color={selected ? 'onAction' : 'text'} align="center">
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
    minWidth: TARGET.least,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    // A pill while it has one line. With more, its corners stay clear of the text.
    borderRadius: TARGET.least / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
