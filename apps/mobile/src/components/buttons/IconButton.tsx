import { TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../basics/Icon';
import { themedStyles } from '../basics/theme';
import { Touchable } from './Touchable';
import type { PressHandler } from './use-single-press';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: PressHandler;
  /** Without the tinted circle. */
  bare?: boolean;
  /** For an arrow that is tapped several times in a row. */
  immediate?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  bare,
  immediate,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      immediate={immediate}
      onPress={onPress}
      style={[styles.button, !bare && styles.tinted]}
    >
      <Icon name={icon} size={22} color={bare ? 'quiet' : 'action'} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TARGET.least,
    height: TARGET.least,
    borderRadius: TARGET.least / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.tint },
}));
