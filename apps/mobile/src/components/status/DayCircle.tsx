import type { DayStatus, ReactionLevel } from '@smidgen/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { IconCircle } from '../basics/Circle';
import { themedStyles, useColors } from '../basics/theme';
import { STATUS_LOOKS } from './status-looks';

const SIZES = { regular: 32, small: 28 };

/** A moderate or a severe reaction is serious. */
type ReactionMarkKind = 'mild' | 'serious';

interface DayCircleProps {
  status: DayStatus;
  reaction?: ReactionMarkKind;
  size?: keyof typeof SIZES;
}

/** A day's status as a shape. Screen readers skip it, so whatever holds it must say the status. */
export function DayCircle({ status, reaction, size = 'regular' }: DayCircleProps): ReactElement {
  const styles = useStyles();
  const { icon, tone } = STATUS_LOOKS[status];
  const width = SIZES[size];

  return (
    <View aria-hidden style={{ width, height: width }}>
      {icon ? (
        <IconCircle icon={icon} tone={tone} size={width} />
      ) : (
        <View style={[styles.due, { borderRadius: width / 2 }]} />
      )}
      {reaction && (
        <View style={styles.corner}>
          <ReactionMark kind={reaction} />
        </View>
      )}
    </View>
  );
}

/** An amber ring for a mild reaction and a red triangle for a serious one. */
export function ReactionMark({ kind }: { kind: ReactionMarkKind }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={14} height={14}>
      {kind === 'mild' ? (
        <Circle cx={7} cy={7} r={4.5} fill={colors.card} stroke={colors.caution} strokeWidth={2} />
      ) : (
        <Path
          d="M7 0.5L13.5 12.5H0.5z"
          fill={colors.emergency}
          stroke={colors.card}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

const useStyles = themedStyles((colors) => ({
  due: { flex: 1, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.action },
  corner: { position: 'absolute', top: -4, right: -5 },
}));

export function reactionMarkOf(level: ReactionLevel): ReactionMarkKind {
  return level === 'mild' ? 'mild' : 'serious';
}
