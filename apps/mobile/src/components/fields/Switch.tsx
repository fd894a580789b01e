import { COLORS, SPACE } from '@smidgen/theme';
import { useState, type ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useColors } from '../basics/theme';
import { useTouchGuard } from '../buttons/touch-guard';

interface SwitchProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => Promise<void>;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  const guard = useTouchGuard(label);
  // A native switch springs back unless its value follows at once, and a save takes a moment.
  const [valueBeingSaved, setValueBeingSaved] = useState<boolean | null>(null);

  function change(next: boolean): void {
    if (!guard.acceptPress()) return;
    setValueBeingSaved(next);
    void onChange(next).finally(() => setValueBeingSaved(null));
  }

  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={valueBeingSaved ?? value}
      onTouchStart={guard.onTouchStart}
      onValueChange={change}
      hitSlop={SPACE.sm}
      trackColor={{ false: colors.outline, true: colors.action }}
      thumbColor={COLORS.light.card}
      ios_backgroundColor={colors.outline}
    />
  );
}
