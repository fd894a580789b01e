import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useSinglePress, type PressHandler } from './use-single-press';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button, unless given another role, that dims under the finger. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactElement {
  const { press } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
