import { TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';
import type { PressHandler } from './use-single-press';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: PressHandler;
  /** Without the tinted circle. */
  bare?: boolean;
}

export function IconButton({ icon, label, onPress, bare }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, !bare && styles.tinted]}>
      <Icon name={icon} size={22} color="text" />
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
