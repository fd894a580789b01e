import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useTouchGuard } from './touch-guard';
import { useSinglePress, type PressHandler } from './use-single-press';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  onPress: PressHandler;
  /** The words that say what it does, if not its `aria-label`. When they change, it is new again. */
  purpose?: string;
  /** Takes every touch at once. For the emergency call, and for arrows that are tapped in a row. */
  immediate?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a button, unless given another role, that dims under the finger.
 * While it is new on screen it ignores touches, so that a double tap never lands on it.
 */
export function Touchable({
  onPress,
  purpose,
  immediate,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const { press } = useSinglePress(onPress);
  const guard = useTouchGuard(purpose ?? rest['aria-label'], immediate);

  return (
    <Pressable
      role="button"
      onPressIn={guard.onTouchStart}
      onPress={() => {
        if (guard.acceptPress()) press();
      }}
      style={({ pressed }) => [style, pressed && !guard.isIgnoringTouch() && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
