import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from './Text';
import { useColors } from './theme';

const SIZE = 96;
const STROKE = 8;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface StepRingProps {
  /** Null on maintenance. */
  step: number | null;
  /** The number of the last step. */
  total: number;
}

export function StepRing({ step, total }: StepRingProps): ReactElement {
  const colors = useColors();
  const share = step === null ? 1 : step / total;

  return (
    <View
      accessible
      role="img"
      aria-label={step === null ? 'Maintenance' : `Step ${step} of ${total}`}
      style={styles.frame}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} fill="none" stroke={colors.tintEdge} />
        <Circle
          {...RING}
          fill="none"
          stroke={colors.action}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * share, CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant="strong" weight={700} allowFontScaling={false}>
        {step === null ? 'Ongoing' : `Step ${step}`}
      </Text>
      <Text variant="fine" color="quiet" allowFontScaling={false}>
        {step === null ? 'dose' : `of ${total}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
