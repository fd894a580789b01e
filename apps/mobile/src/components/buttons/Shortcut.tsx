import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../basics/Circle';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './use-single-press';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

/** A round icon over its label. Several share the width of an `<Inline wrap>`. */
export function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      <IconCircle icon={icon} size={TARGET.least} />
      <Text variant="hint" weight={500} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: SPACE.xs },
});
