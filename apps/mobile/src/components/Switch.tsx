import { COLORS, SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useColors } from './theme';

interface SwitchProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={value}
      onValueChange={(next) => void onChange(next)}
      hitSlop={SPACE.sm}
      trackColor={{ false: colors.outline, true: colors.action }}
      thumbColor={COLORS.light.card}
      ios_backgroundColor={colors.outline}
    />
  );
}
