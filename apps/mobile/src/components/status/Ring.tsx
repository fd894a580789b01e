import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../basics/Text';
import { useColors } from '../basics/theme';

const SIZE = 96;
const STROKE = 7;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface RingProps {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader says. Without it the ring is skipped, so a caption must say the same. */
  label?: string;
  /** A food's picture or a `RingText`. */
  children?: ReactNode;
}

export function Ring({ progress, label, children }: RingProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} aria-hidden={!label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} fill={colors.card} stroke={colors.tintEdge} />
        {progress > 0 && (
          <Circle
            {...RING}
            fill="none"
            stroke={colors.action}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const MOST_CHARACTERS_IN_LARGE_TYPE = 3;

/** A short value over its caption, such as "42" and "min left". The ring can't grow, so nor do they. */
export function RingText({ value, caption }: { value: string; caption: string }): ReactElement {
  const variant = value.length > MOST_CHARACTERS_IN_LARGE_TYPE ? 'strong' : 'pageTitle';
  return (
    <>
      <Text variant={variant} weight={700} color="text" allowFontScaling={false}>
        {value}
      </Text>
      <Text variant="caption" color="quiet" allowFontScaling={false}>
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
